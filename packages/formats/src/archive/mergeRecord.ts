import { maySetField } from '@rafta/logic/household';
import {
  kindOf,
  SPINE_FIELDS,
  type Book,
  type Edit,
  type Fields,
  type FieldValues,
  type SyncedRecord,
} from '@rafta/types';
import { pick } from 'es-toolkit';
import { BOOK_FIELD_NAMES, fillGaps, isEmptyValue, withinPageCount } from '@rafta/logic/books';
import { derivedId } from '@rafta/logic/ids';
import { isShelvable } from '@rafta/logic/shelving';
import { SYNC_MODEL, type Library, type RecordSource } from '@rafta/logic/sync';
import { mergeDetails, missingDates } from '../merging';

const REVIEW_FIELDS = ['feeling', 'text', 'stars'];

/** Only books and reviews have gaps. Elsewhere an empty field has a meaning, as in an open loan. */
function gapsFilled({ entity, fields }: SyncedRecord, archived: FieldValues): FieldValues {
  if (entity === 'book') {
    const book = { ...kindOf(entity).defaults, ...fields } as Fields<'book'>;
    return fillGaps(
      book,
      archived,
      BOOK_FIELD_NAMES.filter((name) => maySetField(book, name)),
    );
  }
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

const editOf = ({ entity, id }: SyncedRecord, set: FieldValues): Edit[] =>
  Object.keys(set).length > 0 ? [{ entity, entityId: id, set } as Edit] : [];

/** For a record that both sides hold: the library's values stand, and the archive only adds. */
export function mergeRecord(
  library: Library,
  held: SyncedRecord,
  archived: FieldValues,
  isRestored: (id: unknown) => boolean,
): Edit[] {
  const lostItsShelf =
    !library.row('shelf', String(held.fields.shelfId)) && isRestored(archived.shelfId);
  const set = {
    ...gapsFilled(held, archived),
    ...(lostItsShelf && pick(archived, ['shelfId', 'shelfOrder', 'packedFrom'])),
  };
  return [...editOf(held, set), ...lostTextAsNote(library, held, archived)];
}

function bookGains(library: Library, book: Book, archived: Fields<'book'>): FieldValues {
  const { set } = mergeDetails(library, book, archived);
  const takesPlace = !book.shelfId && archived.shelfId && isShelvable({ ...book, ...set });
  const takesStatus = book.status === 'want' && archived.status !== 'want';
  return {
    ...withinPageCount(book, set),
    ...(takesPlace && pick(archived, ['shelfId', 'shelfOrder'])),
    ...(takesStatus && pick(archived, ['status', 'currentPage'])),
    ...(!book.coverUrl && archived.coverUrl && pick(archived, ['coverUrl', 'coverColor'])),
    ...(!book.spineShape && archived.spineShape && pick(archived, SPINE_FIELDS)),
  };
}

/** A twin shares no past with the archived record, so its place and status are gaps too. */
export function mergeTwin(library: Library, held: SyncedRecord, fields: FieldValues): Edit[] {
  const archived = { ...kindOf(held.entity).defaults, ...fields };
  const [book, read] = [library.row('book', held.id), library.row('read', held.id)];
  if (book) return editOf(held, bookGains(library, book, archived as Fields<'book'>));
  return read ? editOf(held, missingDates(read, archived as Fields<'read'>)) : [];
}
