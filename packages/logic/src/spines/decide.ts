import { maxBy } from 'es-toolkit';
import type { Proposal } from './proposals';
import type { Run } from './seenSpines';
import { areEditions } from './works';

/** Strips that were taken for a work. */
export interface Decision extends Run {
  key: string;
}

type Offer = Decision & { score: number };

/** A work's copies: their places in the stored order, and the indexes of those from elsewhere. */
export interface Copies {
  places: number[];
  others: number[];
}

interface Shelf {
  copiesOf: (key: string) => Copies;
  storedCount: number;
  /** For each strip, which spine it is on, going by the picture alone. */
  spineNumbers: readonly number[];
  /** For each strip, the cost of starting a spine at it. */
  cutCosts: readonly number[];
}

/** A named spine, or an end of the shelf: where it is in the photo and in the stored order. */
interface Landmark {
  spineNumber: number;
  places: readonly number[];
}

/** The score at which a spine is named. */
const ENOUGH = 9;
/** Added for a book that belongs on this shelf, and on each side where the stored order agrees. */
const BELONGS = 5;
const IN_ORDER = 1.5;
/** How many spines away a landmark still tells something. */
const SIGHT = 3;
/** By how much a work must beat the next. */
const LEAD = 0.7;

/** One if a spine is as far from a landmark as one of its places is, and less the more that is out. */
function agreement(spine: Landmark, landmark: Landmark, side: 1 | -1): number {
  const seen = Math.max(1, side * (landmark.spineNumber - spine.spineNumber));
  let best = 0;
  for (const place of spine.places) {
    for (const other of landmark.places) {
      const stored = side * (other - place);
      const isNear = stored > 0 && Math.max(stored, seen) <= SIGHT;
      if (isNear) best = Math.max(best, 1 / (1 + Math.abs(stored - seen)));
    }
  }
  return best;
}

/** The work that a proposal is best taken for, given the nearest spines named so far. */
function offerFor(
  { first, last, cost, fits }: Proposal,
  [left, right]: readonly (Decision | undefined)[],
  used: ReadonlyMap<string, number>,
  { copiesOf, storedCount, spineNumbers, cutCosts }: Shelf,
): Offer | undefined {
  const before = left
    ? { spineNumber: spineNumbers[left.last]!, places: copiesOf(left.key).places }
    : { spineNumber: -1, places: [-1] };
  const after = right
    ? { spineNumber: spineNumbers[right.first]!, places: copiesOf(right.key).places }
    : { spineNumber: spineNumbers.at(-1)! + 1, places: [storedCount] };

  const scored = fits.map(({ work, score, namesTitle }) => {
    const { places, others } = copiesOf(work.key);
    const spare = places.length - (used.get(work.key) ?? 0);
    if (spare <= 0) return { work, score, isOpen: namesTitle && spare + others.length > 0 };
    const order =
      agreement({ spineNumber: spineNumbers[first]!, places }, before, -1) +
      agreement({ spineNumber: spineNumbers[last]!, places }, after, 1);
    return { work, score: score + BELONGS + IN_ORDER * order, isOpen: true };
  });
  const best = maxBy(scored, ({ isOpen, score }) => (isOpen ? score : 0));
  if (!best?.isOpen) return undefined;

  const cuts =
    (left?.last === first - 1 ? 0 : cutCosts[first]!) +
    (right?.first === last + 1 ? 0 : (cutCosts[last + 1] ?? 0));
  const offer = { first, last, key: best.work.key, score: best.score - cost - cuts };
  const isRival = ({ work, score }: typeof best): boolean =>
    score > best.score - LEAD && work.key !== offer.key && !areEditions(work, best.work);
  return offer.score > ENOUGH && !scored.some(isRival) ? offer : undefined;
}

/**
 * Names the surest spine, again and again. Each one named tells where the stored order has got to,
 * which helps to name its neighbours.
 */
export function* decide(proposals: readonly Proposal[], shelf: Shelf): Generator<void, Decision[]> {
  const decided: Decision[] = [];
  const used = new Map<string, number>();
  const offers = new Map<Proposal, Offer | undefined>();
  const neighboursOf = ({ first, last }: Run): (Decision | undefined)[] => [
    decided.findLast((decision) => decision.last < first),
    decided.find((decision) => decision.first > last),
  ];

  for (let stale = proposals; ;) {
    for (const proposal of stale) {
      offers.set(proposal, offerFor(proposal, neighboursOf(proposal), used, shelf));
      yield;
    }
    const surest = maxBy([...offers.values()], (offer) => offer?.score ?? 0);
    if (!surest) return decided;
    const [left, right] = neighboursOf(surest);
    decided.splice(left ? decided.indexOf(left) + 1 : 0, 0, surest);
    used.set(surest.key, (used.get(surest.key) ?? 0) + 1);
    for (const proposal of proposals) {
      if (proposal.last >= surest.first && proposal.first <= surest.last) offers.delete(proposal);
    }
    stale = [...offers.keys()].filter(
      ({ first, last, fits }) =>
        (first > (left?.last ?? -1) && last < (right?.first ?? Infinity)) ||
        fits.some(({ work }) => work.key === surest.key),
    );
  }
}
