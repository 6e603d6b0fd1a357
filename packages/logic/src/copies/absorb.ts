import { TEXT_LIMITS, type Book, type Edit, type Entity, type FieldValues } from '@rafta/types';
import { chunk, pick } from 'es-toolkit';
import { derivedId } from '../ids';
import { trash, type Library } from '../library';
import { keepPdfPage, savedPdfPage } from '../pdf';
import { historyOf, isOpen } from '../reading';
import { NO_REVIEW, reviewIdOf, reviewOf, type ReviewFields } from '../writing';
import { mergeDetails, type Differences } from './mergeDetails';
import { furtherOn, mergeReads } from './mergeReading';

export interface MergeOptions {
  zone: string;
  /** The texts of the notes that keep what one book has no room for, in the reader's language. */
  describeCopy: (copy: Book, differences: Differences) => string;
  describeReview: (review: ReviewFields) => string;
}

interface Absorbed {
  book: Book;
  /** Where the book and its contents can be read. */
  source: Library;
  /** For a copy that was merged earlier: only these fields of these records are news. */
  late?: { fieldsById: ReadonlyMap<string, string[]>; leads: boolean };
}

/** A book may hold any number of these, so they change books and keep their ids. */
export const MOVED_ENTITIES = [
  'quote',
  'note',
  'highlightLog',
  'readingSession',
  'bookmark',
  'loan',
  'bookPhoto',
] as const satisfies Entity[];

const REVIEW_FIELDS = ['stars', 'feeling', 'text'] as const;

/** The ids follow from the text, so that two devices which pass on the same work write one note. */
const keepAsNotes = (bookId: string, text: string): Edit[] =>
  // A character may take two of the limit's units.
  chunk([...text], TEXT_LIMITS.note / 2).map((characters) => ({
    entity: 'note',
    entityId: derivedId('mergeNote', bookId, characters.join('')),
    set: { bookId, text: characters.join('') },
  }));

function mergeReview(
  library: Library,
  bookId: string,
  review: ReviewFields,
  { describeReview }: MergeOptions,
): Edit[] {
  const own = reviewOf(library, bookId) ?? NO_REVIEW;
  const added = REVIEW_FIELDS.filter((field) => review[field] && review[field] !== own[field]);
  if (added.length === 0) return [];
  if (added.some((field) => own[field])) return keepAsNotes(bookId, describeReview(review));
  const set = { ...pick(review, added), bookId };
  return [{ entity: 'review', entityId: reviewIdOf(library, bookId), set }];
}

const passageKey = ({ page, text }: FieldValues): string => `${String(page)}/${String(text)}`;

/** A quote or note that the book already holds word for word goes to Recently deleted. */
function moveContents(
  library: Library,
  bookId: string,
  { book, source, late }: Absorbed,
  readIds: ReadonlyMap<string | null, string>,
): Edit[] {
  return MOVED_ENTITIES.flatMap((entity) => {
    const held = new Set(library.children(entity, bookId).map(passageKey));
    return source.children(entity, book.id).flatMap((row) => {
      const isRepeat = !late && 'text' in row && held.has(passageKey(row));
      if (isRepeat) return trash(library, entity, row.id, { bookId });
      const readId = 'readId' in row && row.readId && { readId: readIds.get(row.readId) ?? null };
      const set = { bookId, ...readId };
      return { entity, entityId: row.id, set, ...(late && { housekeeping: true }) } as Edit;
    });
  });
}

/** The edits that give `into` what another copy holds: of the book itself, and of all else. */
export function absorb(
  library: Library,
  into: Book,
  absorbed: Absorbed,
  options: MergeOptions,
): Record<'book' | 'contents', Edit[]> {
  const { book, source, late } = absorbed;
  const bookId = into.id;
  const isNews = ({ id }: { id: string }): boolean => !late || late.fieldsById.has(id);
  const isNewsField = (field: string): boolean =>
    !late || Boolean(late.fieldsById.get(book.id)?.includes(field));
  const { set, differences } = mergeDetails(into, book, isNewsField);

  const kept = { book: into, ...historyOf(library, into, options.zone) };
  const other = { book, ...historyOf(source, book, options.zone) };
  const lateLeader = late?.leads ? other : kept;
  const leader = late ? lateLeader : furtherOn(kept, other);
  const arriving = other.reads.filter(
    (read) => isNews(read) || (leader === other && read === other.reads.at(-1)),
  );
  const reads = mergeReads(library, { kept, other, leader }, arriving);
  const { status, currentPage } = leader.book;
  const page = (status === 'finished' && (set.pageCount ?? into.pageCount)) || currentPage;
  if (status !== into.status) set.status = status;
  if (page !== into.currentPage) set.currentPage = page;
  if (arriving.some(isOpen) && ![0, page].includes(book.currentPage))
    differences.push('currentPage');

  const contents = [...reads.edits, ...moveContents(library, bookId, absorbed, reads.readIds)];
  if (differences.length > 0) {
    contents.push(...keepAsNotes(bookId, options.describeCopy(book, differences)));
  }
  const review = reviewOf(source, book.id);
  if (review && isNews(review)) contents.push(...mergeReview(library, bookId, review, options));

  const { coverUrl } = book;
  if (isNewsField('coverUrl') && coverUrl && into.coverUrl && coverUrl !== into.coverUrl) {
    const entityId = derivedId('mergedCover', bookId, coverUrl);
    contents.push({ entity: 'bookPhoto', entityId, set: { bookId, coverUrl } });
  }
  const position = source.children('pdfPosition', book.id).find(isNews);
  if (position && (late || savedPdfPage(library, bookId) === undefined)) {
    contents.push(...keepPdfPage(library, bookId, position.page));
  }
  const queued = source.children('queuedBook', book.id).find(isNews);
  if (queued && library.count('queuedBook', bookId) === 0) {
    const entityId = derivedId('queuedBook', bookId);
    contents.push({ entity: 'queuedBook', entityId, set: { bookId, order: queued.order } });
  }
  const isChanged = Object.keys(set).length > 0;
  return { book: isChanged ? [{ entity: 'book', entityId: bookId, set }] : [], contents };
}
