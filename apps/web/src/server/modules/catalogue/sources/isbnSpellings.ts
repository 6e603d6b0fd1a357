import { readIsbn, withCheckDigit } from '@rafta/logic/isbn';

/** Older records have only the ten digits, and older Turkish books may be filed under 979-975. */
export function isbnSpellings(isbn: string): string[] {
  const reading = readIsbn(isbn);
  if (reading.kind !== 'valid' || !reading.isbn10) return [isbn];
  const misfiled = isbn.startsWith('978975') ? [withCheckDigit(`979${isbn.slice(3, 12)}`)] : [];
  return [isbn, reading.isbn10, ...misfiled];
}
