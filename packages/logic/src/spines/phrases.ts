import { searchForm } from '../search';

/** Text as spines are matched. Spaces are only noted, since engines often lose or invent them. */
export interface Phrase {
  words: string[];
  letters: number[];
  /** For each place between letters, both ends included, whether a word starts or ends there. */
  breaks: boolean[];
  trigrams: Set<number>;
}

/** Makes one letter of those that engines confuse in a `searchForm`. Turkish ı is often read as l. */
export const mergeLookalikes = (form: string): string =>
  form.replaceAll('l', 'i').replaceAll('1', 'i').replaceAll('0', 'o');

/** How many values a trigram can take. Letters outside the Latin alphabet share them. */
export const TRIGRAMS = 1 << 18;
export const nextTrigram = (trigram: number, letter: number): number =>
  ((trigram << 6) | (letter & 63)) & (TRIGRAMS - 1);

export function phraseOf(text: string): Phrase {
  const words = searchForm(text).split(' ').filter(Boolean);
  const phrase: Phrase = { words, letters: [], breaks: [true], trigrams: new Set() };
  let trigram = 0;
  for (const word of words.map(mergeLookalikes)) {
    for (let at = 0; at < word.length; at++) {
      const letter = word.charCodeAt(at);
      trigram = nextTrigram(trigram, letter);
      if (phrase.letters.push(letter) > 2) phrase.trigrams.add(trigram);
      phrase.breaks.push(at === word.length - 1);
    }
  }
  return phrase;
}

/** A stretch of a line that reads like a stretch of a known phrase. Ends are exclusive. */
export interface Alignment {
  start: number;
  end: number;
  knownStart: number;
  knownEnd: number;
  /** Letters that agree, less those that don't, and less a little for each end inside a word. */
  score: number;
}

const RAGGED_END = 0.6;

/** Smith and Waterman's best local alignment, within letters `from` to `to` of the line. */
function bestAlignment(line: number[], from: number, to: number, known: number[]): Alignment {
  const width = known.length + 1;
  const scores = new Int16Array(width);
  // Where each cell's alignment began, as line position × width + known position.
  const origins = new Int32Array(width);
  let [score, origin, end, knownEnd] = [0, 0, 0, 0];
  for (let at = from; at < to; at++) {
    const letter = line[at];
    let diagonal = 0;
    let diagonalOrigin = 0;
    let cell = 0;
    let cellOrigin = 0;
    for (let column = 1; column < width; column++) {
      const above = scores[column]!;
      const aboveOrigin = origins[column]!;
      if (letter === known[column - 1]) {
        cell = diagonal + 1;
        cellOrigin = diagonal > 0 ? diagonalOrigin : at * width + column - 1;
        if (cell > score) {
          score = cell;
          origin = cellOrigin;
          end = at + 1;
          knownEnd = column;
        }
      } else if (diagonal >= above && diagonal >= cell) {
        cell = diagonal > 0 ? diagonal - 1 : 0;
        cellOrigin = diagonalOrigin;
      } else if (above > cell) {
        cell = above - 1;
        cellOrigin = aboveOrigin;
      } else cell--;
      scores[column] = cell;
      origins[column] = cellOrigin;
      diagonal = above;
      diagonalOrigin = aboveOrigin;
    }
  }
  return { start: Math.floor(origin / width), end, knownStart: origin % width, knownEnd, score };
}

function mayAlign(line: Phrase, known: Phrase): boolean {
  if (line.trigrams.size === 0 || known.trigrams.size === 0) return true;
  for (const trigram of line.trigrams) if (known.trigrams.has(trigram)) return true;
  return false;
}

/** Every stretch of a line that is part of a known phrase, in whatever order the words stand. */
export function alignments(line: Phrase, known: Phrase): Alignment[] {
  const least = Math.min(2, known.letters.length);

  function within(from: number, to: number): Alignment[] {
    if (to - from < least) return [];
    const found = bestAlignment(line.letters, from, to, known.letters);
    const { start, end, knownStart, knownEnd } = found;
    const [opens, closes] = [known.breaks[knownStart], known.breaks[knownEnd]];
    const raggedEnds =
      Number(!(opens && line.breaks[start])) + Number(!(closes && line.breaks[end]));
    const score = found.score - RAGGED_END * raggedEnds;
    if (score < (opens && closes ? least : 3)) return [];
    return [{ ...found, score }, ...within(from, start), ...within(end, to)];
  }

  return least > 0 && mayAlign(line, known) ? within(0, line.letters.length) : [];
}
