import { partition, uniq } from 'es-toolkit';
import { formatIsbn, readIsbn } from '../isbn';

const LABEL =
  /(?:[Iİıil1|][. ]{0,2}[S5Ş][. ]{0,2}[B8]|S[. ]?B)[. ]{0,2}[NM](?:[ -]?1[03](?=[ :]))?|isbn/gi;
const LOOKALIKES: Record<string, string> = {
  O: '0',
  o: '0',
  I: '1',
  l: '1',
  S: '5',
  B: '8',
  x: 'X',
};
const LOOKALIKE_IN_NUMBER = /[\d-][OoIlSBx]+(?!\p{L})/gu;
/** The guard bars among a barcode's digits are read as quotation marks and strokes. */
const NUMBER = /\d(?:[\s.\-‐-―−~=_'"’”|]{0,3}[\dX]){9,}/g;
const OTHER_FORM =
  /e-? ?(book|kitap)|\be-?$|ebk|epub|pdf|ele[ck]troni[ck]|online|di[gj]ital|\b(set|tk|tak[ıi]m)\b/i;

function withDigitsRestored(text: string): string {
  const restored = text.replace(LOOKALIKE_IN_NUMBER, (run) =>
    run.replace(/./g, (letter) => LOOKALIKES[letter] ?? letter),
  );
  return restored === text ? text : withDigitsRestored(restored);
}

function checked(digits: string): string | undefined {
  const reading = readIsbn(digits);
  return reading.kind === 'valid' ? reading.isbn : undefined;
}

/** One telephone number in eleven has a right check digit, so ten digits need more evidence. */
function isbnIn(number: string, isLabelled: boolean): string | undefined {
  const digits = number.replace(/[^\dX]/g, '');
  if (/^97[89]/.test(digits)) return digits.length >= 13 ? checked(digits.slice(0, 13)) : undefined;
  const isbn = checked(digits.slice(0, 10));
  if (!isbn) return undefined;
  const hasOwnHyphens = number.split(' ')[0]?.slice(0, -1) === formatIsbn(isbn).slice(4, -1);
  return hasOwnHyphens || (isLabelled && digits.length === 10) ? isbn : undefined;
}

/** The digits under a barcode. Its guard bars are read as ones, and its 9 stands apart and is often missed. */
function isbnUnderBars(line: string): string[] {
  const [, left, rest = ''] =
    /^9?1{0,2}(7[89]\d{4})(\d{6,10})$/.exec(line.replace(/[^\p{L}\d]/gu, '')) ?? [];
  const readings = [0, 1, 2].flatMap((bars) => {
    const isBetweenBars = left && /^1*$/.test(rest.slice(0, bars) + rest.slice(bars + 6));
    return (isBetweenBars && checked(`9${left}${rest.slice(bars, bars + 6)}`)) || [];
  });
  return uniq(readings).length === 1 ? readings : [];
}

export const mentionsIsbn = (text: string): boolean =>
  text.search(LABEL) >= 0 || /97[589]-\d/.test(text);

/**
 * The ISBNs in recognised lines that have a right check digit, as 13 digits. No digit is ever
 * guessed from the check. A set's or an e-book's is given only where there is no other.
 */
export function printedIsbns(lines: readonly string[]): string[] {
  const parts = lines.join(' ;; ').split(LABEL);
  const found = parts.flatMap((part, at) => {
    const text = withDigitsRestored(at > 0 ? part.replace(/^[\s:]*[Oo](?=[-\d ])/, '0') : part);
    return [...text.matchAll(NUMBER)].flatMap(({ 0: number, index }) => {
      const before = text.slice(0, index);
      const isLabelled = at > 0 && /^\D{0,24}$/.test(before);
      const isbn = isbnIn(number, isLabelled);
      const lead = isLabelled ? parts[at - 1]?.split(/;;|\)/).at(-1) : '';
      const remarks = [lead, before.split(';;').at(-1), text.slice(index).split(';;')[0]];
      return isbn ? { isbn, isOtherForm: remarks.some((each) => OTHER_FORM.test(each ?? '')) } : [];
    });
  });
  if (found.length === 0) return uniq(lines.flatMap(isbnUnderBars));
  const [others, own] = partition(found, ({ isOtherForm }) => isOtherForm);
  return uniq((own.length > 0 ? own : others).map(({ isbn }) => isbn));
}
