import {
  type Edit,
  type Entity,
  type Fields,
  type FieldValues,
  type SyncedRecord,
} from '@rafta/types';
import { pick } from 'es-toolkit';
import { withinPageCount } from '@rafta/logic/books';
import { derivedId } from '@rafta/logic/ids';
import { SYNC_MODEL, type RecordSource } from '@rafta/logic/sync';

/** The fields in which having no value is a gap, and not a choice as an open loan's return is. */
const FILLABLE: Partial<Record<Entity, string[]>> = {
  book: [
    'authors',
    'translators',
    'isbn',
    'publisher',
    'year',
    'language',
    'pageCount',
    'topics',
    'tags',
  ],
  review: ['feeling', 'text', 'stars'],
};

const isEmpty = (value: unknown): boolean =>
  value === null || value === '' || (Array.isArray(value) && value.length === 0);

function gapsFilled({ entity, fields }: SyncedRecord, archived: FieldValues): FieldValues {
  const fills = (name: string): boolean =>
    isEmpty(fields[name]) &&
    !isEmpty(archived[name]) &&
    (name !== 'pageCount' || Number(archived.pageCount) >= Number(fields.currentPage));
  const filled = pick(archived, FILLABLE[entity]?.filter(fills) ?? []);
  return entity === 'book' ? withinPageCount(fields as Fields<'book'>, filled) : filled;
}

/** Words that the library's version of a text no longer holds come back as a note. */
function lostWords(source: RecordSource, held: SyncedRecord, { text }: FieldValues): Edit[] {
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
  return [...(Object.keys(set).length > 0 ? [filling] : []), ...lostWords(source, held, archived)];
}
