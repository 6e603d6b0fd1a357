import { clamp, memoize, sortBy, sumBy } from 'es-toolkit';
import { typedSeriesNumber } from '../books';
import { shareCovered, sizeOf } from '../pictures';
import { alignments, phraseOf, type Alignment, type Phrase } from './phrases';
import type { TextLine } from './shelfReading';

/** A number in a line, and the letters that it takes up. */
interface PrintedNumber {
  value: string;
  start: number;
  end: number;
}

/** A line, ready to be compared with many books. */
export interface Lettering {
  text: string;
  phrase: Phrase;
  size: number;
  /** How far to believe what it says against a book, from 0 to 1. A second reading of a run has 0. */
  trust: number;
  numbers: PrintedNumber[];
  alignedWith: (known: Phrase) => Alignment[];
}

const USUAL_CONFIDENCE = 0.85;

function numbersIn({ words }: Phrase): PrintedNumber[] {
  const numbers: PrintedNumber[] = [];
  let offset = 0;
  for (const word of words) {
    for (const { 0: written, index } of word.matchAll(/\d+|^[ilvx]+$/g)) {
      const start = offset + index;
      const value = typedSeriesNumber(written.replaceAll('l', 'i').toUpperCase());
      if (value) numbers.push({ value, start, end: start + written.length });
    }
    offset += word.length;
  }
  return numbers;
}

export function letteringOf(lines: readonly TextLine[]): Lettering[] {
  const worthOf = ({ text, confidence = USUAL_CONFIDENCE }: TextLine): number =>
    confidence ** 3 * Math.sqrt(text.length);
  return sortBy(lines, [(line) => -worthOf(line)]).map((line, rank, ranked) => {
    const { text, corners, confidence = USUAL_CONFIDENCE } = line;
    const covered = sumBy(ranked.slice(0, rank), (better) => shareCovered(corners, better.corners));
    const phrase = phraseOf(text);
    return {
      text,
      phrase,
      size: sizeOf(corners).height,
      trust: covered > 0.6 ? 0 : clamp((confidence - 0.6) / 0.3, 0, 1),
      numbers: numbersIn(phrase),
      alignedWith: memoize((known: Phrase) => alignments(phrase, known)),
    };
  });
}
