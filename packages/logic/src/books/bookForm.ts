import { RECORD_KINDS, type Edit } from '@rafta/types';
import { z } from 'zod';
import { normalIsbn, readIsbn } from '../isbn';
import type { Library } from '../sync';
import { withinPageCount } from './progress';
import { listText, typedLine, typedList, typedNumber } from './typedValues';

const { shape } = RECORD_KINDS.book.schema;

const typed = <T>(
  read: (text: string) => T,
): z.ZodPipe<z.ZodString, z.ZodTransform<Awaited<T>, string>> => z.string().transform(read);

const optionalLine = (text: string): string | null => typedLine(text) || null;

const bookFields = z.object({
  title: typed(typedLine).pipe(shape.title),
  authors: typed(typedList).pipe(shape.authors),
  translators: typed(typedList).pipe(shape.translators),
  isbn: typed((text) => normalIsbn(text) ?? optionalLine(text)).pipe(shape.isbn),
  publisher: typed(optionalLine).pipe(shape.publisher),
  year: typed(typedNumber).pipe(shape.year),
  language: shape.language,
  pageCount: typed(typedNumber).pipe(shape.pageCount),
  topics: shape.topics,
  tags: typed(typedList).pipe(shape.tags),
});

/** What the reader types. */
export type BookFormValues = z.input<typeof bookFields>;
/** The fields of a book that its form sets. */
export type BookDetails = z.output<typeof bookFields>;

/** The record's own rules, applied to typed text. A number that the book already has may stay. */
export const bookFormSchema = (currentIsbn = ''): typeof bookFields =>
  bookFields.refine(({ isbn }) => !isbn || isbn === currentIsbn || 'isbn' in readIsbn(isbn), {
    path: ['isbn'],
    when: () => true,
  });

export function bookFormValues(book: Partial<BookDetails> = {}): BookFormValues {
  return {
    title: book.title ?? '',
    authors: listText(book.authors ?? []),
    translators: listText(book.translators ?? []),
    isbn: book.isbn ?? '',
    publisher: book.publisher ?? '',
    year: String(book.year ?? ''),
    language: book.language ?? null,
    pageCount: String(book.pageCount ?? ''),
    topics: book.topics ?? [],
    tags: listText(book.tags ?? []),
  };
}

function changedDetails(opened: BookFormValues, saved: BookDetails): Partial<BookDetails> {
  const changed = bookFields.keyof().options.filter((name) => {
    const before = bookFields.shape[name].safeParse(opened[name]).data;
    return JSON.stringify(before) !== JSON.stringify(saved[name]);
  });
  return Object.fromEntries(changed.map((name) => [name, saved[name]]));
}

/**
 * Sets only what the reader changed since the form opened, so that whatever another device wrote
 * to the other fields meanwhile stands.
 */
export function editBook(
  library: Library,
  bookId: string,
  opened: BookFormValues,
  saved: BookDetails,
): Edit[] {
  const changed = changedDetails(opened, saved);
  const book = library.row('book', bookId);
  const set = book ? withinPageCount(book, changed) : changed;
  return Object.keys(set).length > 0 ? [{ entity: 'book', entityId: bookId, set }] : [];
}
