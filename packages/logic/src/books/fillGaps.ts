import type { Fields } from '@rafta/types';
import { pick } from 'es-toolkit';
import { BOOK_FIELD_NAMES, withCompanion } from './fields';
import { withinPageCount } from './progress';

type StoredBook = Fields<'book'>;

export const isEmptyValue = (value: unknown): boolean =>
  Array.isArray(value) ? value.length === 0 : (value ?? '') === '';

/**
 * The fields to set so that a book gains what `source` knows and it lacks. Nothing is overwritten,
 * and a page count below the reader's current page is left out.
 */
export function fillGaps(
  book: StoredBook,
  source: Partial<StoredBook>,
  names: readonly (keyof StoredBook)[] = BOOK_FIELD_NAMES,
): Partial<StoredBook> {
  const fills = (name: keyof StoredBook): boolean =>
    isEmptyValue(book[name]) &&
    !isEmptyValue(source[name]) &&
    (name !== 'pageCount' || (source.pageCount ?? 0) >= book.currentPage);
  return withinPageCount(book, pick(source, names.filter(fills).flatMap(withCompanion)));
}
