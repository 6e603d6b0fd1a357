import { fold } from '../text';
import { typedLine, typedNumber } from './typedValues';

const ROMAN_DIGITS: Record<string, number> = { i: 1, v: 5, x: 10, l: 50, c: 100, d: 500, m: 1000 };
const ROMAN = /^(?=.)m{0,3}(cm|cd|d?c{0,4})(xc|xl|l?x{0,3})(ix|iv|v?i{0,3})$/;

/** NaN for anything but a Roman numeral. */
export function romanNumber(text: string): number {
  const numeral = fold(text);
  if (!ROMAN.test(numeral)) return NaN;
  const values = [...numeral].map((letter) => ROMAN_DIGITS[letter] ?? 0);
  return values.reduce(
    (sum, value, at) => sum + (value < (values[at + 1] ?? 0) ? -value : value),
    0,
  );
}

const SOLAR_YEARS_PER_LUNAR_YEAR = 0.970224;
/** The middle of the Hijri year 0, so that a year maps to the one that holds most of it. */
const HIJRI_OFFSET = 622.06;
const RUMI_OFFSET = 584;

/** By the letters that stand beside the number. */
const CALENDARS: [marks: RegExp, toCommonEra: (year: number) => number][] = [
  [/^(|c|ca|circa|yak|ad|ce|m|ms|miladi)$/, (year) => year],
  [/^(bce?|mo|io)$/, (year) => -year],
  [/^(a?h|hicri|hijri)$/, (year) => Math.floor(year * SOLAR_YEARS_PER_LUNAR_YEAR + HIJRI_OFFSET)],
  [/^(r|rumi|mali)$/, (year) => year + RUMI_OFFSET],
];
const UNDATED = /^(nd|sd|ty|tarihsiz|undated)$/;
/** Two years further apart than this are one year in two calendars, and not a range. */
const MAX_YEAR_RANGE = 500;

/** The year that an imprint means: "1998", "1317 H.", "[1923?]" or "MCMXXIII". NaN if it means none. */
export function typedYear(text: string): number | null {
  const plain = typedNumber(text);
  if (!Number.isNaN(plain)) return plain;
  const letters = fold(text).replace(/[^\p{L}]/gu, '');
  const [first, second, third] = text.match(/\d+/g)?.map(Number) ?? [];
  if (first === undefined) {
    if (UNDATED.test(letters)) return null;
    return letters.startsWith('m') ? romanNumber(letters) : NaN;
  }
  if (second === undefined) {
    return CALENDARS.find(([marks]) => marks.test(letters))?.[1](first) ?? NaN;
  }
  if (third !== undefined || Math.min(first, second) < 1000) return NaN;
  if (Math.abs(first - second) > MAX_YEAR_RANGE) return Math.max(first, second);
  return typedYear(`${first} ${letters}`);
}

const PAGE_UNIT = /\s?(s|sf|syf|sayfa|p|pp|pages?)\.?$/i;
const BETWEEN_RUNS = /\s*\+\s*|,\s+|(?<=[a-zıİ\]])[,\s-]+/i;

/**
 * The pages numbered in Arabic figures, since progress is counted in those: "xvi+1574" gives 1574.
 * NaN for anything else.
 */
export function typedPageCount(text: string): number | null {
  if (!text.trim()) return null;
  const runs = typedLine(text).replace(PAGE_UNIT, '').split(BETWEEN_RUNS);
  const counted = runs.filter((run) => !/^\[\d+\]$/.test(run) && Number.isNaN(romanNumber(run)));
  return counted.reduce((sum, run) => sum + (typedNumber(run) ?? NaN), 0);
}

/** The text itself, where it says more than a number does. */
export function imprintText(text: string): string | null {
  const line = typedLine(text);
  return Number.isNaN(typedNumber(line.replace(PAGE_UNIT, ''))) ? line : null;
}
