import { typedNumber } from '../../books';

const UNIT = /\s?(s|sf|syf|sayfa|p|pp|pages?|adet|kez|times)\.?$/i;

/** A loop, since it runs on every cell and a pattern costs several times as much. */
export function isDigits(text: string): boolean {
  for (let at = 0; at < text.length; at++) {
    const code = text.charCodeAt(at);
    if (code < 0x30 || code > 0x39) return false;
  }
  return text !== '';
}

/** "1.024", "320 sayfa" or "320,00". NaN for anything else. */
export function readCount(text: string): number {
  if (isDigits(text)) return Number(text);
  return typedNumber(text.replace(UNIT, '').replace(/[.,]0{1,2}$/, '')) ?? NaN;
}

/** The year in "1999", "c1999" or a whole date. Null for Calibre's stand-in, the year 0101. */
export function readYear(text: string): number | null {
  if (/^0(10[01]|000)\b|^0$/.test(text)) return null;
  const whole = readCount(text);
  if (whole >= -3000 && whole < 2100) return whole;
  return Number(/(?:^|\D)(1\d{3}|20\d\d)(?!\d)/.exec(text)?.[1]);
}

export interface Rating {
  value: number;
  /** The top of the scale, where the cell says it. */
  outOf?: number;
}

const STAR = /[★⭐*]/g;
const SCORE =
  /^(\d+(?:[.,]\d+)?) ?(?:(?:\/|out of|of) ?(5|10|100))? ?(?:stars?|y[ıi]ld[ıi]z|puan)?$/i;

/** "4,5", "8/10", "4 yıldız" or "★★★★☆". */
export function readRating(text: string): Rating | null {
  if (isDigits(text)) return { value: Number(text) };
  const [, score, outOf] = SCORE.exec(text.normalize('NFKC')) ?? [];
  if (score) return { value: Number(score.replace(',', '.')), outOf: Number(outOf) || undefined };
  const isDrawn = /^[☆\s]*$/.test(text.replace(STAR, '').replaceAll('\ufe0f', ''));
  return isDrawn ? { value: text.match(STAR)?.length ?? 0, outOf: 5 } : null;
}
