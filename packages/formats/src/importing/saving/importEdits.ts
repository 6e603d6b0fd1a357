import { TEXT_LIMITS, type Edit } from '@rafta/types';
import { derivedId } from '@rafta/logic/ids';
import { insertionAt, orderedBooks } from '@rafta/logic/shelving';
import type { Library } from '@rafta/logic/sync';
import { clip } from '../cells/text';
import type { ImportedBook } from '../rows/entry';
import { fingerprint } from '../rows/fingerprint';
import { ShelfResolver } from './ShelfResolver';
import { idsOf, type ImportRun } from './importRun';

/** What an import writes of its own, in the reader's language: captions, and names for furniture. */
export type ImportWords = Record<keyof ImportedBook['asides'] | 'room' | 'bookcase', string>;

const ASIDES = ['subtitle', 'rating', 'contributors'] as const;

function splitIntoNotes(text: string): string[] {
  const head = clip(text, TEXT_LIMITS.note);
  return head ? [head, ...splitIntoNotes(text.slice(head.length))] : [];
}

/** A review too long for its field is kept whole, as a note. */
function writingOf(book: ImportedBook, words: ImportWords): { review: string; notes: string[] } {
  const fits = book.review.length <= TEXT_LIMITS.review;
  const asides = ASIDES.filter((name) => book.asides[name])
    .map((name) => `${words[name]}: ${book.asides[name]}`)
    .join('\n');
  return {
    review: fits ? book.review : '',
    notes: [fits ? '' : book.review, ...book.notes, asides].flatMap(splitIntoNotes),
  };
}

/** The edits of each book in turn. One book's are saved together, so none is ever half there. */
export function* importEdits(
  library: Library,
  books: readonly ImportedBook[],
  run: ImportRun,
  words: ImportWords,
): Generator<Edit[], void> {
  const nextId = idsOf(run);
  const shelves = new ShelfResolver(library, nextId, words);
  const pile = insertionAt(orderedBooks(library, null), (book) => book.shelfOrder, 0, books.length);

  for (const [nth, book] of books.entries()) {
    const { edits, ...spot } = book.place
      ? shelves.spotAt(book.place)
      : { shelfOrder: pile.orderAt(nth), edits: [] as Edit[] };
    const bookId = nextId();
    const { details, stars } = book;
    const sourceKey = fingerprint(details);
    edits.push({ entity: 'book', entityId: bookId, set: { ...details, ...spot, sourceKey } });
    for (const read of book.reads) {
      edits.push({ entity: 'read', entityId: nextId(), set: { bookId, ...read } });
    }
    const { review, notes } = writingOf(book, words);
    if (review || stars) {
      const set = { bookId, text: review, stars, updatedAt: run.startedAt };
      edits.push({ entity: 'review', entityId: derivedId('review', bookId), set });
    }
    for (const text of notes) {
      edits.push({ entity: 'note', entityId: nextId(), set: { bookId, text } });
    }
    yield edits;
  }
}
