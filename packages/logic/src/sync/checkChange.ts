import { kindOf, type Change, type FieldValues } from '@rafta/types';
import { mergeFields } from './mergeFields';
import { parentIdIn, type RecordSource } from './recordStore';
import { Refusal } from './Refusal';

const isPastLastPage = ({ currentPage, pageCount }: FieldValues): boolean =>
  typeof pageCount === 'number' && Number(currentPage) > pageCount;

/** Why a well-formed change does not fit the records as they stand, if it doesn't. */
export function checkChange(source: RecordSource, change: Change): Refusal | null {
  if (change.delete) return null;
  const current = source.record(change.entity, change.entityId);
  if (current?.deleted) return new Refusal('record_deleted');

  const { schema, parent: link } = kindOf(change.entity);
  const { fields } = mergeFields(current, change);
  const missing = Object.keys(schema.shape).find((field) => !(field in fields));
  if (missing) return new Refusal('unknown_record', `A new ${change.entity} needs "${missing}".`);
  if (change.entity === 'book' && isPastLastPage(fields)) {
    return new Refusal('invalid_change', 'currentPage cannot be above pageCount.');
  }

  const parentId = parentIdIn(change.entity, change.set);
  if (!link || parentId === null) return null;
  const parent = source.record(link.entity, parentId);
  if (!parent) return new Refusal('unknown_reference');
  // Furniture goes with its room, but what was written for a book must stay recoverable.
  return parent.deleted && link.entity === 'book' ? new Refusal('record_deleted') : null;
}
