import { clamp, memoize, sortBy, sumBy } from 'es-toolkit';
import { typedSeriesNumber } from '../books';
import { centreOf, coincide, distance, shareCovered, sizeOf } from '../pictures';
import { alignments, phraseOf, type Alignment, type Phrase } from './phrases';
import type { Strip, TextLine } from './shelfReading';

/** A number in a line, and the letters that it takes up. */
export interface PrintedNumber {
  value: string;
  start: number;
  end: number;
  /** It is all that its line says. */
  isAlone: boolean;
  /** Its line has a word for "volume". */
  isLabelled: boolean;
  /** Roman numerals at the end of a word, which may have lost the space before them. */
  endsWord: boolean;
}

/** A line, ready to be compared with many books. */
export interface Lettering {
  text: string;
  /** The best reading of the same run of text, which may be its own. */
  run: TextLine;
  phrase: Phrase;
  size: number;
  /** At the head or foot of the spine, where publishers put their names. */
  isAtEnd: boolean;
  /** How far to believe what it says against a book, from 0 to 1. A second reading of a run has 0. */
  trust: number;
  numbers: PrintedNumber[];
  alignedWith: (known: Phrase) => Alignment[];
}

const USUAL_CONFIDENCE = 0.92;
/** The share of a spine that is its head, and its foot. */
const END = 0.15;
const VOLUME_LABEL = /^\d*(cilt|kitap|vol|volume|book)(\d*|[ilvx]*)$/;

/** Of two readings of one run, the better has more of this. */
export const worthOf = ({ text, confidence = USUAL_CONFIDENCE }: TextLine): number =>
  confidence ** 3 * Math.sqrt(text.length);

function numbersIn({ words }: Phrase): PrintedNumber[] {
  const numbers: PrintedNumber[] = [];
  const isLabelled = words.some((word) => VOLUME_LABEL.test(word));
  let offset = 0;
  for (const word of words) {
    for (const { 0: written, index } of word.matchAll(/\d+|[ilvx]+$/g)) {
      const start = offset + index;
      const value = typedSeriesNumber(written.replaceAll('l', 'i').toUpperCase());
      const isAlone = words.length === 1 && written === word;
      const endsWord = index > 0 && /\D/.test(written) && !VOLUME_LABEL.test(word);
      const end = start + written.length;
      if (value) numbers.push({ value, start, end, isAlone, isLabelled, endsWord });
    }
    offset += word.length;
  }
  return numbers;
}

export function letteringOf({ lines, outline }: Strip): Lettering[] {
  const middle = centreOf(outline);
  const nearEnd = (0.5 - END) * sizeOf(outline).height;

  return sortBy(lines, [(line) => -worthOf(line)]).map((line, rank, ranked) => {
    const { text, corners, confidence = USUAL_CONFIDENCE } = line;
    const covered = sumBy(ranked.slice(0, rank), (better) => shareCovered(corners, better.corners));
    const phrase = phraseOf(text);
    return {
      text,
      run: ranked.find((other) => coincide(corners, other.corners)) ?? line,
      phrase,
      size: sizeOf(corners).height,
      isAtEnd: distance(centreOf(corners), middle) > nearEnd,
      trust: covered > 0.6 ? 0 : clamp((confidence - 0.68) / 0.27, 0, 1),
      numbers: numbersIn(phrase),
      alignedWith: memoize((known: Phrase) => alignments(phrase, known)),
    };
  });
}

export const trustedLetters = (lines: readonly Lettering[]): number =>
  sumBy(lines, ({ text, trust }) => trust * text.replace(/[\d\s]/g, '').length);
