import ISBN from 'isbn3';

export type IsbnReading =
  /** `isbn` has 13 digits, whichever form was given. */
  | { kind: 'valid'; isbn: string; isbn10: string | null }
  /** Shaped like an ISBN, but it does not check out. Some books are printed with such numbers. */
  | { kind: 'doubtful'; isbn: string }
  /** The barcode of a shop's article, a magazine or sheet music. */
  | { kind: 'otherBarcode' }
  | { kind: 'malformed' };

const LABEL = /ISBN(?:[\s-]?1[03](?=[\s:]))?/;
const REMARK = /\([^()]*\)/g;
// Spaces, every dash, and the invisible marks that come along when a shop's page is copied.
const SEPARATORS = /[\s.:\-\u00ad\u200b-\u2015\u202a-\u202e\u2212]/g;
const CODE_OF_ZERO = 0x30;
const WITH_ADD_ON = /^(\d{13})(?:\d{2}|\d{5})$/;

/** The digit that must follow the first twelve of an EAN-13 barcode. */
export function checkDigitOf(digits: string): number {
  let sum = 0;
  for (let at = 0; at < 12; at++) sum += (digits.charCodeAt(at) - CODE_OF_ZERO) * (at % 2 ? 3 : 1);
  return (10 - (sum % 10)) % 10;
}

export const withCheckDigit = (twelve: string): string => twelve + checkDigitOf(twelve);

/** A whole or partly typed number without its label, remarks and separators. */
export const bareIsbn = (text: string): string =>
  text
    .normalize('NFKC')
    .toUpperCase()
    .replace(LABEL, '')
    .replace(REMARK, '')
    .replace(SEPARATORS, '');

/** Older Turkish books are listed under 979-975, a range that does not exist, for 978-975. */
function withRealPrefix(digits: string): string {
  const misfiled = digits.startsWith('979975') && withCheckDigit(digits.slice(0, 12)) === digits;
  return misfiled ? withCheckDigit(`978${digits.slice(3, 12)}`) : digits;
}

/** Reads an ISBN as it was typed, pasted or scanned. */
export function readIsbn(text: string): IsbnReading {
  const digits = bareIsbn(text).replace(WITH_ADD_ON, '$1');
  if (!/^(\d{9}[\dX]|\d{13})$/.test(digits)) return { kind: 'malformed' };
  const parsed = ISBN.parse(withRealPrefix(digits));
  if (parsed) return { kind: 'valid', isbn: parsed.isbn13, isbn10: parsed.isbn10 ?? null };
  const isBookNumber = digits.length === 10 || /^(978|979[1-9])/.test(digits);
  return isBookNumber ? { kind: 'doubtful', isbn: digits } : { kind: 'otherBarcode' };
}

/** The form in which a number is stored and compared, or null for what is no ISBN. */
export function normalIsbn(text: string): string | null {
  if (/^978\d{10}$/.test(text)) return text;
  const reading = readIsbn(text);
  return 'isbn' in reading ? reading.isbn : null;
}

/** With the hyphens that are printed on the book. */
export const formatIsbn = (isbn: string): string => ISBN.asIsbn13(isbn, true) ?? isbn;
