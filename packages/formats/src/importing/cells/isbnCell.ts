import { bareIsbn, checkDigitOf, readIsbn } from '@rafta/logic/isbn';

export type IsbnFinding =
  { isbn: string; fault?: 'isbnCheckDigit' } | { isbn: null; fault: 'isbnRounded' | 'notAnIsbn' };

/** A spreadsheet took it for a number and kept its first digits: 9,78975E+12 or 9789750000000. */
const ROUNDED = /^\d[.,]\d+E\+?\d+$|^97[89]\d{3}0{7}$/i;
/** 9.789753638029E+12 still has all thirteen digits. */
const WHOLE_WITH_EXPONENT = /^(9)[.,](\d{12})E\+?12$/i;
const BETWEEN_NUMBERS = /[;|/\n]|,(?=\s*[\dX-]{9})|(?<=[\dX-]{10})[ :]{1,3}(?=[\dX-]{10})/i;
const WRAPPING = /[.,]0{1,2}$|[[\]'"=,]/g;

function validIsbn(digits: string): string | undefined {
  const reading = readIsbn(digits);
  return reading.kind === 'valid' ? reading.isbn : undefined;
}

/** Only damage whose cause is known, and whose repair the check digit then confirms. */
function repaired(digits: string): string | undefined {
  const lostLeadingZeros = /^\d{7,9}$/.test(digits);
  if (lostLeadingZeros) return validIsbn(digits.padStart(10, '0'));
  const keptOldCheckDigit = digits.length === 13 && digits.startsWith('978');
  return keptOldCheckDigit ? validIsbn(digits.slice(3)) : undefined;
}

function examine(text: string): IsbnFinding {
  if (ROUNDED.test(text)) return { isbn: null, fault: 'isbnRounded' };
  const digits = bareIsbn(text.replace(WRAPPING, ''));
  const isbn = /^0+$/.test(digits) ? undefined : (validIsbn(digits) ?? repaired(digits));
  if (isbn) return { isbn };
  const reading = readIsbn(digits);
  return reading.kind === 'doubtful'
    ? { isbn: reading.isbn, fault: 'isbnCheckDigit' }
    : { isbn: null, fault: 'notAnIsbn' };
}

const isSound = (text: string): boolean =>
  /^978\d{3}(?!0{7})\d{7}$/.test(text) && checkDigitOf(text) === Number(text[12]);

/** The best number among a row's ISBN cells. */
export function readIsbnCells(cells: readonly string[]): IsbnFinding | undefined {
  if (cells.length === 0) return undefined;
  const sound = cells.find(isSound);
  if (sound) return { isbn: sound };
  const findings = cells
    .flatMap((cell) => cell.replace(WHOLE_WITH_EXPONENT, '$1$2').split(BETWEEN_NUMBERS, 10))
    .map(examine);
  return findings.find(({ fault }) => !fault) ?? findings.find(({ isbn }) => isbn) ?? findings[0];
}
