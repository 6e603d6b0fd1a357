import type { Pause, SortedTables, TableChanges } from '@rafta/sync';
import type { Book } from '@rafta/types';
import { chunk, compact, sortBy } from 'es-toolkit';
import type { IndexedBook, Library } from '../library';
import { indexBooks, isIndexedAlike, wordStartsOf } from '../search';

/** A word in more books than these pages hold narrows a search too little. */
const MAX_PAGES = 16;
const BOOKS_PER_STEP = 100;

/** `place` is the book's index in the library when it was stored, which orders equal hits. */
type Stored = [place: number, brevity: number, ...texts: string[]];

export interface BookUpdate {
  before?: Book;
  after?: Book;
}

/** The index of words in a snapshot. An entry's key is a word and a book's id. */
export class KeptWords {
  readonly table = 'words';

  /** The books under the query's rarest word. May throw a `NotLoadedError`. */
  read(tables: SortedTables, query: string): IndexedBook[] {
    const ranges = wordStartsOf(query)
      .map((start) => ({ start, pages: tables.pagesOf(this.table, start).length }))
      .filter(({ pages }) => pages <= MAX_PAGES);
    // A word that leads to nothing may be a slip, which the matcher forgives among another's books.
    for (const { start } of sortBy(ranges, ['pages', (range): number => -range.start.length])) {
      const entries = tables.range(this.table, start) as [string, Stored][];
      if (entries.length === 0) continue;
      const byId = new Map(
        entries.map(([key, stored]) => [key.slice(key.indexOf(' ') + 1), stored]),
      );
      return [...byId]
        .sort(([, [one]], [, [other]]) => one - other)
        .map(([id, [, brevity, ...texts]]) => ({ id, brevity, texts }));
    }
    return [];
  }

  async changes(
    library: Library,
    updates: readonly BookUpdate[],
    pause: Pause,
  ): Promise<TableChanges> {
    const changes: TableChanges = new Map();
    const unstored = new Set<string>();
    for (const some of chunk(updates, BOOKS_PER_STEP)) {
      const changed = some.filter(({ before, after }) => !isIndexedAlike(before, after));
      for (const { book, words } of indexBooks(compact(changed.map(({ before }) => before)))) {
        for (const word of words) changes.set(`${word} ${book.id}`, undefined);
      }
      for (const { after } of changed) if (after) unstored.add(after.id);
      await pause();
    }
    if (unstored.size === 0) return changes;

    const all = library.rows('book');
    const places = [...all.keys()].filter((place) => unstored.has((all[place] as Book).id));
    for (const some of chunk(places, BOOKS_PER_STEP)) {
      indexBooks(some.map((place) => all[place] as Book)).forEach(({ book, words }, at) => {
        const stored: Stored = [some[at] as number, book.brevity, ...book.texts];
        for (const word of words) changes.set(`${word} ${book.id}`, stored);
      });
      await pause();
    }
    return changes;
  }
}
