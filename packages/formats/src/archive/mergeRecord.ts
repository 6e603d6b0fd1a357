import { kindOf, type Edit, type Fields, type FieldValues, type SyncedRecord } from '@rafta/types';
import { pick } from 'es-toolkit';
import { fillGaps, isEmptyValue } from '@rafta/logic/books';
import { derivedId } from '@rafta/logic/ids';
import { SYNC_MODEL, type RecordSource } from '@rafta/logic/sync';

const REVIEW_FIELDS = ['feeling', 'text', 'stars'];

/** Only books and reviews have gaps. Elsewhere an empty field has a meaning, as in an open loan. */
function gapsFilled({ entity, fields }: SyncedRecord, archived: FieldValues): FieldValues {
  if (entity === 'book')
    return fillGaps({ ...kindOf(entity).defaults, ...fields } as Fields<'book'>, archived);
  const fills = (name: string): boolean =>
    isEmptyValue(fields[name]) && !isEmptyValue(archived[name]);
  return entity === 'review' ? pick(archived, REVIEW_FIELDS.filter(fills)) : {};
}

/** An archived text that has since been rewritten is restored as a note. */
function lostTextAsNote(source: RecordSource, held: SyncedRecord, { text }: FieldValues): Edit[] {
  const heldText = held.fields.text;
  if (!SYNC_MODEL.kinds[held.entity].protectedText || typeof text !== 'string') return [];
  if (!heldText || String(heldText).includes(text)) return [];
  const entityId = derivedId('archivedText', held.id, text);
  const { bookId, page = null } = held.fields;
  const note = { entity: 'note', entityId, set: { bookId, page, text } } as Edit;
  return source.record('note', entityId) ? [] : [note];
}

/** For a record that both sides hold: the library's values stand, and the archive only adds. */
export function mergeRecord(
  source: RecordSource,
  held: SyncedRecord,
  archived: FieldValues,
  isRestored: (id: unknown) => boolean,
): Edit[] {
  const lostItsShelf = held.fields.shelfId === null && isRestored(archived.shelfId);
  const set = {
    ...gapsFilled(held, archived),
    ...(lostItsShelf && pick(archived, ['shelfId', 'shelfOrder'])),
  };
  const filling = { entity: held.entity, entityId: held.id, set } as Edit;
  return [
    ...(Object.keys(set).length > 0 ? [filling] : []),
    ...lostTextAsNote(source, held, archived),
  ];
}
