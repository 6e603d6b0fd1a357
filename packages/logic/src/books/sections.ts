import type { Book } from '@rafta/types';
import { initialOf, surnameKey, titleKey } from '../text';
import type { BookSort } from './sorting';

export const YEARS_PER_SECTION = 10;
export const PAGES_PER_SECTION = 100;

export interface BookSection {
  /** A letter, a year, or the start of a range of years or pages. Null where the books lack the value. */
  heading: string | null;
  books: Book[];
  /** More than it holds, in a list's opening. */
  count: number;
}

const rangeStart = (value: number | null, step: number): string | null =>
  value === null ? null : String(Math.floor(value / step) * step);

const HEADINGS: Record<BookSort, (book: Book) => string | null> = {
  added: (book) => (book.acquiredOn ?? book.addedAt).slice(0, 4),
  title: (book) => initialOf(titleKey(book.title, book.language)),
  author: ({ authors: [author] }) => (author ? initialOf(surnameKey(author)) : null),
  year: (book) => rangeStart(book.year, YEARS_PER_SECTION),
  pages: (book) => rangeStart(book.pageCount, PAGES_PER_SECTION),
};

/** Splits sorted books under headings. Those that lack the sorted value stay last when reversed. */
export function sectionsOf(
  sorted: readonly Book[],
  sort: BookSort,
  reversed: boolean,
): BookSection[] {
  const headingAt = (index: number): string | null => HEADINGS[sort](sorted[index] as Book);
  const sections: BookSection[] = [];
  for (let start = 0; start < sorted.length;) {
    const heading = headingAt(start);
    // A binary search for the section's end, since a letter costs as much as a sort key.
    let [last, end] = [start, sorted.length];
    while (end - last > 1) {
      const middle = (last + end) >> 1;
      if (headingAt(middle) === heading) last = middle;
      else end = middle;
    }
    sections.push({ heading, books: sorted.slice(start, end), count: end - start });
    start = end;
  }
  if (!reversed) return sections;
  const headed = sections.filter(({ heading }) => heading !== null).reverse();
  for (const { books } of headed) books.reverse();
  return [...headed, ...sections.slice(headed.length)];
}
