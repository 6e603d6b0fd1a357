import { memoize, minBy, pull, range, uniq } from 'es-toolkit';
import { decide, type Copies, type Decision } from './decide';
import { letteringOf, type Lettering } from './lettering';
import { phraseOf } from './phrases';
import { cutCosts, propose } from './proposals';
import { seenSpines, unpartedRuns, type SeenSpine } from './seenSpines';
import type { ShelfReading } from './shelfReading';
import { shortlists } from './shortlist';
import { workOf, type SpineCandidate, type Work } from './works';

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

/**
 * The spines of a photo, each with the candidate that it shows. `expected` is the shelf's stored
 * order. No candidate is matched twice; of equal copies the expected go first, then the earliest.
 */
export function* matchSpines<Candidate extends SpineCandidate>(
  reading: ShelfReading,
  candidates: readonly Candidate[],
  expected: readonly Candidate[] = [],
): Generator<void, SeenSpine<Candidate>[]> {
  const { strips } = reading;
  const lettering: Lettering[][] = [];
  const trigrams: Set<number>[] = [];
  for (const strip of strips) {
    const lines = letteringOf(strip);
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
  const proposals = yield* propose(strips, lettering, shortlisted);
  const decisions = yield* decide(proposals, {
    copiesOf,
    storedCount: expected.length,
    spineNumbers: unpartedRuns(strips).flatMap(({ first, last }, number) =>
      range(first, last + 1).fill(number),
    ),
    cutCosts: cutCosts(strips, lettering, proposals),
  });

  const matches = chooseCopies(decisions, copiesOf, pool);
  const named = decisions.map((decision, at) => ({ ...decision, match: matches[at]! }));
  return yield* seenSpines(reading, lettering, named);
}
