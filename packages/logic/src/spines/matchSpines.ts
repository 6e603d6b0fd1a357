import { memoize, minBy, pull, sortBy, sumBy, uniq } from 'es-toolkit';
import type { PhotoFault, Quad } from '../pictures';
import { decide, type Decision } from './decide';
import { letteringOf, type Lettering } from './lettering';
import { phraseOf } from './phrases';
import { propose } from './proposals';
import type { ShelfReading, Strip } from './shelfReading';
import { shortlists } from './shortlist';
import { workOf, type SpineCandidate, type Work } from './works';

export interface SeenSpine<Candidate> {
  outline: Quad;
  /** What was read on it, the largest lettering first. */
  text: string;
  match: Candidate | null;
  /** Which of the photo's shelves it is on, from the top. */
  row: number;
}

/** The cost of ending a spine where no edge shows and the text goes on. */
const CUT_COST = 3;
/** Strips that no book explains are one spine unless they are parted more clearly than this. */
const PARTED = 0.3;
/** With fewer letters, a spine that no book explains is not listed. */
const MIN_LETTERS = 5;

const trustedLetters = (lines: readonly Lettering[]): number =>
  sumBy(lines, ({ text, trust }) => trust * text.replace(/[\d\s]/g, '').length);

/** A work's copies: their places in the stored order, and the indexes of those from elsewhere. */
interface Copies {
  places: number[];
  others: number[];
}

/** Of several copies that belong on the shelf, each spine takes the one that its neighbours imply. */
function chooseCopies<Candidate>(
  decisions: readonly Decision[],
  copiesOf: (key: string) => Copies,
  pool: readonly Candidate[],
): Candidate[] {
  const anchors = decisions.flatMap(({ key }, at) => {
    const [place, ...more] = copiesOf(key).places;
    return place === undefined || more.length > 0 ? [] : { at, place };
  });
  return decisions.map(({ key }, at) => {
    const { places, others } = copiesOf(key);
    const anchor = minBy(anchors, (other) => Math.abs(other.at - at)) ?? { at: 0, place: 0 };
    const implied = anchor.place + at - anchor.at;
    const index = minBy(places, (place) => Math.abs(place - implied)) ?? others.shift()!;
    pull(places, [index]);
    return pool[index]!;
  });
}

/** The runs of strips that are spines of their own, though no book was found for them. */
function unnamedRuns(strips: readonly Strip[], decisions: readonly Decision[]): Run[] {
  const runs: Run[] = [];
  for (const [index, { parting }] of strips.entries()) {
    const run = runs.at(-1);
    if (run && parting < PARTED) run.last = index;
    else runs.push({ first: index, last: index });
  }
  return runs.filter((run) =>
    decisions.every(({ first, last }) => last < run.first || first > run.last),
  );
}

type Run = Pick<Decision, 'first' | 'last'>;

/**
 * The spines of a photo, each with the candidate that it shows. `expected` is the shelf's stored
 * order. No candidate is matched twice; of equal copies the expected go first, then the earliest.
 */
export function* matchSpines<Candidate extends SpineCandidate>(
  { strips }: ShelfReading,
  candidates: readonly Candidate[],
  expected: readonly Candidate[] = [],
): Generator<void, SeenSpine<Candidate>[]> {
  const lettering: Lettering[][] = [];
  const trigrams: Set<number>[] = [];
  for (const strip of strips) {
    const lines = letteringOf(strip.lines);
    lettering.push(lines);
    trigrams.push(new Set(lines.flatMap(({ phrase }) => [...phrase.trigrams])));
    yield;
  }

  const isExpected = new Set(expected);
  const others = candidates.filter((candidate) => !isExpected.has(candidate));
  const pool = [...expected, ...others];
  const fromShelf = yield* shortlists(trigrams, expected);
  const listed = (yield* shortlists(trigrams, others)).map((indexes, strip) => [
    ...fromShelf[strip]!,
    ...indexes.map((index) => expected.length + index),
  ]);

  const sharedPhrase = memoize(phraseOf);
  const works = new Map<number, Work>();
  const copiesOf = memoize((_key: string): Copies => ({ places: [], others: [] }));
  for (const index of uniq(listed.flat()).sort((a, b) => a - b)) {
    const work = workOf(pool[index]!, sharedPhrase);
    works.set(index, work);
    copiesOf(work.key)[index < expected.length ? 'places' : 'others'].push(index);
    yield;
  }

  const shortlisted = listed.map((indexes) => indexes.map((index) => works.get(index)!));
  const letters = lettering.map(trustedLetters);
  const cutCosts = strips.map(({ parting }, strip) => {
    const text = Math.min(letters[strip - 1] ?? 0, letters[strip]!, 8) / 8;
    return CUT_COST * (1 - parting) * text;
  });
  const decisions = yield* decide(yield* propose(strips, lettering, shortlisted), cutCosts, {
    copies: (key) => copiesOf(key).places.length + copiesOf(key).others.length,
    places: (key) => copiesOf(key).places,
    shelfLength: expected.length,
  });

  const matches = chooseCopies(decisions, copiesOf, pool);
  const runs = [
    ...decisions.map((decision, at) => ({ ...decision, match: matches[at]! })),
    ...unnamedRuns(strips, decisions).map((run) => ({ ...run, match: null })),
  ];
  return sortBy(runs, ['first']).flatMap(({ first, last, match }) => {
    const lines = lettering.slice(first, last + 1).flat();
    if (!match && trustedLetters(lines) < MIN_LETTERS) return [];
    const [left, right] = [strips[first]!, strips[last]!];
    const outline: Quad = [left.outline[0], right.outline[1], right.outline[2], left.outline[3]];
    const legible = lines.filter(({ trust, text }) => trust > 0.3 && /\p{L}{2}/u.test(text));
    const text = sortBy(legible, [({ size }) => -size]).map((line) => line.text);
    return { outline, text: text.join(' '), match, row: left.row };
  });
}

/** Why a photo gave little, if it did. One that was read well needs no advice, however it looks. */
export function shelfAdvice(
  { fault }: ShelfReading,
  spines: readonly SeenSpine<unknown>[],
): PhotoFault | 'bookless' | null {
  if (spines.length === 0) return fault ?? 'bookless';
  const named = spines.filter(({ match }) => match).length;
  return named >= 3 && named >= 0.7 * spines.length ? null : fault;
}
