import { RECORD_KINDS, type Edit } from '@rafta/types';
import { isEqual, mapValues, pick } from 'es-toolkit';
import { z } from 'zod';
import { readIsbn } from '../isbn';
import type { Library } from '../library';
import {
  BOOK_FIELD_NAMES,
  BOOK_FIELDS,
  fieldText,
  type BookDetails,
  type BookFieldName,
  type BookFieldWith,
} from './fields';
import { isPickedType, TEXT_CODECS, type PickedType } from './fieldTypes';
import { withinPageCount } from './progress';

export type PickedFieldName = BookFieldWith<{ type: PickedType }>;
export type TypedFieldName = Exclude<BookFieldName, PickedFieldName>;

/** What the form's inputs hold. */
export type BookFormValues = Record<TypedFieldName, string> & Pick<BookDetails, PickedFieldName>;

export const isTypedField = (name: BookFieldName): name is TypedFieldName =>
  !isPickedType(BOOK_FIELDS[name].type);

const { schema, defaults } = RECORD_KINDS.book;

/** For each field, turns what its input holds into a valid stored value. */
const INPUT_SCHEMAS = mapValues(BOOK_FIELDS, ({ type }, name): z.ZodType => {
  const stored: z.ZodType = schema.shape[name];
  if (isPickedType(type)) return stored;
  return z
    .string()
    .transform((text): unknown => TEXT_CODECS[type].parse(text))
    .pipe(stored);
}) as { [Name in BookFieldName]: z.ZodType<BookDetails[Name], BookFormValues[Name]> };

/** The record's own rules, applied to the form. A malformed ISBN that the book already has may stay. */
export const bookFormSchema = (currentIsbn = ''): z.ZodType<BookDetails, BookFormValues> =>
  z
    .object(INPUT_SCHEMAS)
    .refine(({ isbn }) => !isbn || isbn === currentIsbn || 'isbn' in readIsbn(isbn), {
      path: ['isbn'],
      when: () => true,
    });

export const bookFormValues = (book: Partial<BookDetails> = {}): BookFormValues =>
  mapValues(BOOK_FIELDS, (_, name) =>
    isTypedField(name) ? fieldText(book, name) : (book[name] ?? defaults[name]),
  ) as BookFormValues;

function changedDetails(opened: BookFormValues, saved: BookDetails): Partial<BookDetails> {
  const isChanged = (name: BookFieldName): boolean =>
    !isEqual(INPUT_SCHEMAS[name].safeParse(opened[name]).data, saved[name]);
  return pick(saved, BOOK_FIELD_NAMES.filter(isChanged));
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
