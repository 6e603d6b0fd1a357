import { typedNumber } from '@rafta/logic/books';

const UNIT = /\s?(s|sf|syf|sayfa|p|pp|pages?|adet|kez|times)\.?$/i;

const WITH_EXPONENT = /^([1-9])[.,](\d+)E\+?(\d+)$/i;

const isDigits = (text: string): boolean => /^\d+$/.test(text);

const wholeOrNaN = (value: number): number => (Number.isInteger(value) ? value : NaN);

/** "1.024", "320 sayfa" or "320,00". NaN for anything else. */
export function readCount(text: string): number {
  if (isDigits(text)) return Number(text);
  const [, first, rest = '', exponent] = WITH_EXPONENT.exec(text) ?? [];
  // 3.82E+02 has all its digits, and 1.02E+03 has lost one.
  if (rest.length >= Number(exponent)) return wholeOrNaN(Number(`${first}.${rest}e${exponent}`));
  return typedNumber(text.replace(UNIT, '').replace(/[.,]0{1,2}$/, '')) ?? NaN;
}

/** The year in "1999", "c1999" or a whole date. Null for Calibre's stand-in, the year 0101. */
export function readYear(text: string): number | null {
  if (text[0] === '0' && /^0(10[01]|000)\b|^0$/.test(text)) return null;
  const whole = readCount(text);
  if (whole >= -3000 && whole < 2100) return whole;
  return Number(/(?:^|\D)(1\d{3}|20\d\d)(?!\d)/.exec(text)?.[1]);
}

export interface Rating {
  value: number;
  /** The top of the scale, where the cell says it. */
  outOf?: number;
}

/** "/10", "out of 5", "(1–10)" or "10 üzerinden", in a rating or in the header above it. */
export const STATED_SCALE =
  /(?:\/|\b(?:out )?of|\(|(?:\(| )[01] ?[-–]) ?(5|100?)\b\)?|\b(5|100?) [üu]zer[iİ]nden/i;

export function scaleIn(text: string): number | undefined {
  const stated = STATED_SCALE.exec(text);
  return stated ? Number(stated[1] ?? stated[2]) : undefined;
}

const STAR = /[★⭐*]/g;
const SCORE = /^\s*(\d+(?:[.,]\d+)?)\s*(?:stars?|y[ıi]ld[ıi]z|puan|[★⭐*]\ufe0f?)?$/i;

/** "4,5", "8/10", "4 yıldız" or "★★★½☆". */
export function readRating(text: string): Rating | null {
  if (isDigits(text)) return { value: Number(text) };
  const plain = text.replace(/(\d) ?½/, '$1.5').normalize('NFKC');
  const score = SCORE.exec(plain.replace(STATED_SCALE, ''))?.[1];
  if (score) return { value: Number(score.replace(',', '.')), outOf: scaleIn(plain) };
  if (!/^[★⭐*☆½\s]*$/.test(text.replaceAll('\ufe0f', ''))) return null;
  return { value: (text.match(STAR)?.length ?? 0) + (text.includes('½') ? 0.5 : 0), outOf: 5 };
}
