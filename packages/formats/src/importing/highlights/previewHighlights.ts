import type { Library } from '@rafta/logic/sync';
import type { Book } from '@rafta/types';
import { sortBy } from 'es-toolkit';
import type { Steps } from '../../files';
import { matchBook } from './matchBook';
import { entityFor, planHighlights, type HighlightPlan } from './planHighlights';
import type { HighlightFile } from './readers/HighlightFile';
import { sourceBooksOf, type SourceBook } from './sourceBooks';

/** A book of the file, and what importing would do with its highlights. */
export interface HighlightedBook extends HighlightPlan {
  source: SourceBook;
  /** The reader's book that takes them. Without one, an e-book is made. */
  target: Book | undefined;
  /** The target names no author, and a file that it has not met before does. */
  gainsAuthors: boolean;
  isSure: boolean;
  isChosen: boolean;
}

/** Of the dismissal that remembers a book that the reader left out. */
export const leftOutKey = ({ keys }: SourceBook): string => `highlights/${keys[0]}`;

/** Readwise lists saved posts among its books. */
export const isPost = ({ authors }: SourceBook): boolean =>
  /^@\w+ on (tw[iİ]tter|x)$/i.test(authors[0] ?? '');

/** The reader's own choice of where a book's highlights go. */
export function* withTarget(
  library: Library,
  source: SourceBook,
  target: Book | undefined,
): Steps<HighlightedBook> {
  const plan = yield* planHighlights(library, source.highlights, target?.id);
  const gainsAuthors =
    target?.authors.length === 0 &&
    source.authors.length > 0 &&
    !library
      .children('highlightLog', target.id)
      .some(({ sources }) => sources.some((key) => source.keys.includes(key)));
  return { ...plan, source, target, gainsAuthors, isSure: true, isChosen: true };
}

/** A book goes where it went last time, whatever that one is called now. */
export function* previewHighlights(
  library: Library,
  file: HighlightFile,
): Steps<HighlightedBook[]> {
  const bookIds = new Map<string, string>();
  for (const { sources, bookId } of sortBy(library.rows('highlightLog'), ['createdAt'])) {
    for (const key of sources) bookIds.set(key, bookId);
  }
  const dismissed = new Set(library.rows('dismissal').map(({ key }) => key));
  const books: HighlightedBook[] = [];
  for (const source of yield* sourceBooksOf(file)) {
    const [former] = source.keys.flatMap(
      (key) => library.row('book', bookIds.get(key) ?? '') ?? [],
    );
    const match = former ? { book: former, isSure: true } : matchBook(library.rows('book'), source);
    books.push({
      ...(yield* withTarget(library, source, match?.book)),
      isSure: match?.isSure ?? true,
      isChosen: Boolean(former) || !(dismissed.has(leftOutKey(source)) || isPost(source)),
    });
    yield;
  }
  return books;
}

export interface HighlightCounts {
  quotes: number;
  notes: number;
  /** Those that take the place of an earlier version. */
  updated: number;
  known: number;
  /** Passages that become notes for their length. */
  long: number;
}

export function countHighlights(plans: readonly HighlightPlan[]): HighlightCounts {
  const counts = { quotes: 0, notes: 0, updated: 0, known: 0, long: 0 };
  for (const { changes, known } of plans) {
    counts.known += known;
    changes.forEach(({ passage: { highlight }, outdated }) => {
      const isQuote = entityFor(highlight) === 'quote';
      if (outdated.length > 0) counts.updated += 1;
      else counts[isQuote ? 'quotes' : 'notes'] += 1;
      if (!isQuote && !highlight.isNote) counts.long += 1;
    });
  }
  return counts;
}

/** The chosen books that gain something, without those that are locked or that there is no room for. */
export function booksToSave(
  books: readonly HighlightedBook[],
  room = Infinity,
  isLocked: (bookId: string) => boolean = () => false,
): HighlightedBook[] {
  let added = 0;
  return books.filter(
    ({ isChosen, changes, target, gainsAuthors }) =>
      isChosen &&
      (changes.length > 0 || gainsAuthors) &&
      (target ? !isLocked(target.id) : ++added <= room),
  );
}
