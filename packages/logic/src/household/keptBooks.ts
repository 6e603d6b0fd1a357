// What a reader is left with when a housemate's book goes out of their sight.
import { enteredFields, fieldStamp, markOf, type RecordSource } from '@rafta/sync';
import { ENTITIES, kindOf, type Entity, type FieldValues, type SyncedRecord } from '@rafta/types';
import { isEqual } from 'es-toolkit';
import { isSharedKind, sharedFieldsOf } from './sharing';

/** The kinds that hold one reader's own work in a book. */
export const PRIVATE_BOOK_PARTS: readonly Entity[] = ENTITIES.filter(
  (entity) =>
    !isSharedKind(entity) && kindOf(entity).references.some((each) => each.entity === 'book'),
);

/** Whether these fields of a book, or of a change to one, hold any of the reader's own work. */
export const showsOwnWork = ({ status = 'want', currentPage, tags }: FieldValues): boolean =>
  status !== 'want' || Boolean(currentPage) || (Array.isArray(tags) && tags.length > 0);

export const hasOwnWork = (source: RecordSource<Entity>, book: SyncedRecord): boolean =>
  showsOwnWork(book.fields) ||
  PRIVATE_BOOK_PARTS.some((entity) => source.referrers(entity, book.id).length > 0);

/** By field: the reader's value, and the mark of the edit whose value took its place. */
type OwnDetails = Record<string, [value: unknown, mark: string]>;

/** The value of `ownDetails` for a reader's book that gives way to a housemate's with its id. */
export function detailsToSetAside(own: SyncedRecord, shared: SyncedRecord): string {
  const { defaults } = kindOf('book');
  const mine = { ...defaults, ...enteredFields(own) };
  const theirs = { ...defaults, ...enteredFields(shared) };
  const details: OwnDetails = {};
  for (const field of sharedFieldsOf('book')) {
    if (!isEqual(mine[field], theirs[field]))
      details[field] = [mine[field], markOf(fieldStamp(shared, field))];
  }
  return JSON.stringify(details);
}

/** The values that such a book gets back: those that nobody has edited since. */
export function detailsSetAside(book: SyncedRecord): FieldValues {
  const details = JSON.parse(String(book.fields.ownDetails ?? '{}')) as OwnDetails;
  return Object.fromEntries(
    Object.entries(details)
      .filter(([field, [, mark]]) => markOf(fieldStamp(book, field)) === mark)
      .map(([field, [value]]) => [field, value]),
  );
}
