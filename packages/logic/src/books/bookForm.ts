import { RECORD_KINDS, type Edit, type SeriesEntry } from '@rafta/types';
import { isEqual, mapValues, pick } from 'es-toolkit';
import * as z from 'zod';
import { readIsbn } from '../isbn';
import type { Library } from '../library';
import {
  BOOK_FIELD_NAMES,
  BOOK_FIELDS,
  fieldText,
  withCompanion,
  type BookDetails,
  type BookFieldName,
  type BookFieldWith,
} from './fields';
import { isPickedType, TEXT_CODECS, type PickedType } from './fieldTypes';
import { isAtHand, isGone, NOT_PARTED } from './ownership';
import { withinPageCount } from './progress';
import { tidySeries } from './series';

export type PickedFieldName = BookFieldWith<{ type: PickedType }>;
export type TypedFieldName = Exclude<BookFieldName, PickedFieldName>;

/** What the form's inputs hold. */
export type BookFormValues = Record<TypedFieldName, string> & Pick<BookDetails, PickedFieldName>;

export const isTypedField = (name: BookFieldName): name is TypedFieldName =>
  !isPickedType(BOOK_FIELDS[name].type);

const { schema, defaults } = RECORD_KINDS.book;

/** `error` is the code of the schema's rule that failed. */
export type ParsedField =
  { set: Partial<BookDetails>; error?: undefined } | { set?: undefined; error: string };

function storedValues(name: BookFieldName, input: unknown): Record<string, unknown> {
  const { type, companion } = BOOK_FIELDS[name];
  if (type === 'series') return { [name]: tidySeries(input as SeriesEntry[]) };
  if (isPickedType(type)) return { [name]: input };
  const codec = TEXT_CODECS[type];
  return {
    [name]: codec.parse(String(input)),
    ...(companion && { [companion]: codec.parseCompanion?.(String(input)) }),
  };
}

/** What one input sets, by the record's own rules. A malformed ISBN that the book already has may stay. */
export function parseBookField<Name extends BookFieldName>(
  name: Name,
  input: BookFormValues[Name],
  currentIsbn = '',
): ParsedField {
  const set: Partial<BookDetails> = {};
  for (const [field, value] of Object.entries(storedValues(name, input))) {
    const { data, error } = schema.shape[field as keyof BookDetails].safeParse(value);
    if (error) return { error: error.issues[0]?.code ?? 'custom' };
    Object.assign(set, { [field]: data });
  }
  const isMalformedIsbn = set.isbn && set.isbn !== currentIsbn && !('isbn' in readIsbn(set.isbn));
  return isMalformedIsbn ? { error: 'invalid_format' } : { set };
}

/** Each issue's message is the `error` of its field. */
export const bookFormSchema = (currentIsbn = ''): z.ZodType<BookDetails, BookFormValues> =>
  z.custom<BookFormValues>().transform((values, context) => {
    const details = {} as BookDetails;
    for (const name of BOOK_FIELD_NAMES) {
      const { set, error } = parseBookField(name, values[name], currentIsbn);
      if (error) context.addIssue({ code: 'custom', path: [name], message: error });
      Object.assign(details, set);
    }
    return details;
  });

export const bookFormValues = (book: Partial<BookDetails> = {}): BookFormValues =>
  mapValues(BOOK_FIELDS, (_, name) =>
    isTypedField(name) ? fieldText(book, name) : (book[name] ?? defaults[name]),
  ) as BookFormValues;

function changedDetails(opened: BookFormValues, saved: BookDetails): Partial<BookDetails> {
  const changed = BOOK_FIELD_NAMES.flatMap((name) => {
    const { set: before } = parseBookField(name, opened[name], opened.isbn);
    return withCompanion(name).filter((field) => !isEqual(before?.[field], saved[field]));
  });
  return pick(saved, changed);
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
  if (Object.keys(changed).length === 0) return [];
  const book = library.row('book', bookId);
  const isBack = book && isGone(book) && isAtHand({ ...book, ...changed });
  const set = { ...(isBack && NOT_PARTED), ...changed };
  const edit = { entity: 'book', entityId: bookId, set } as const;
  const currentPage = book && withinPageCount(book, changed).currentPage;
  // The reader did not type this page, and may have begun the book again on another device.
  return currentPage ? [edit, { ...edit, set: { currentPage }, housekeeping: true }] : [edit];
}
