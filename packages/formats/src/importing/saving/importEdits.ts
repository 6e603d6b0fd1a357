import { insertionAt, orderedBooks } from '@rafta/logic/shelving';
import type { Library } from '@rafta/logic/sync';
import { reviewIdOf } from '@rafta/logic/writing';
import type { Edit, Fields } from '@rafta/types';
import { isEmptyObject } from 'es-toolkit';
import type { ImportedBook } from '../rows/entry';
import { idsOf, type ImportRun } from './importRun';
import { planMerge, type Belongings, type MergeField } from './planMerge';
import { ShelfResolver } from './ShelfResolver';
import { noteSourcesOf, noteTexts, reviewTextOf, type ImportWords } from './writing';

export interface ChosenRow {
  /** Among the preview's entries. */
  index: number;
  book: ImportedBook;
  /** For a row that is already here. `taken` are the differences in which the file's value wins. */
  completes?: { bookId: string; taken: readonly MergeField[] };
}

interface ImportContext {
  run: ImportRun;
  words: ImportWords;
  sourceKeyAt: (index: number) => string;
  /** The day from which a loan with no date counts. */
  today: string;
}

function belongingsOf(book: ImportedBook): Belongings {
  const [{ place, loan, stars }, text] = [book, reviewTextOf(book)];
  return {
    place,
    reads: book.reads.map((set) => ({ set })),
    review: text || stars ? { text, stars } : {},
    writing: noteSourcesOf(book),
    loan,
  };
}

/** The edits of each book in turn. One book's are saved together, so none is ever half there. */
export function* importEdits(
  library: Library,
  rows: readonly ChosenRow[],
  { run, words, sourceKeyAt, today }: ImportContext,
): Generator<Edit[], void> {
  const nextId = idsOf(run);
  const shelves = new ShelfResolver(library, nextId, words);

  function editsOf(
    bookId: string,
    fields: Partial<Fields<'book'>>,
    belongings: Belongings,
  ): Edit[] {
    const { place, reads, review, writing, loan } = belongings;
    const { edits, ...spot } = place ? shelves.spotAt(place) : { edits: [] as Edit[] };
    const set = Object.assign(fields, spot);
    if (!isEmptyObject(set)) edits.push({ entity: 'book', entityId: bookId, set });
    for (const read of reads) {
      edits.push({ entity: 'read', entityId: read.id ?? nextId(), set: { bookId, ...read.set } });
    }
    if (Object.keys(review).length > 0) {
      const written = { ...review, bookId, updatedAt: run.startedAt };
      edits.push({ entity: 'review', entityId: reviewIdOf(library, bookId), set: written });
    }
    for (const text of noteTexts(writing, words)) {
      edits.push({ entity: 'note', entityId: nextId(), set: { bookId, text } });
    }
    if (loan) {
      const lentAt =
        loan.lentAt ?? loan.returnedAt ?? (loan.dueAt && loan.dueAt < today ? loan.dueAt : today);
      edits.push({ entity: 'loan', entityId: nextId(), set: { ...loan, bookId, lentAt } });
    }
    return edits;
  }

  const pile = insertionAt(orderedBooks(library, null), (book) => book.shelfOrder, 0, rows.length);
  for (const [nth, { index, book, completes }] of rows.entries()) {
    const existing = completes && library.row('book', completes.bookId);
    if (existing) {
      // Planned afresh, since a sync may have changed the book while the reader looked at the preview.
      const merge = planMerge(library, existing, book, completes.taken);
      yield editsOf(existing.id, merge.set, merge);
    } else if (!completes) {
      const fields = {
        ...book.details,
        sourceKey: sourceKeyAt(index),
        shelfOrder: pile.orderAt(nth),
      };
      yield editsOf(nextId(), fields, belongingsOf(book));
    }
  }
}
