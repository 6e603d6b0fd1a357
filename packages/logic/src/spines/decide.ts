import { maxBy } from 'es-toolkit';
import type { Proposal } from './proposals';

/** Strips that were taken for a work. */
export interface Decision {
  first: number;
  last: number;
  key: string;
}

export interface Stock {
  /** How many copies there are of a work. */
  copies: (key: string) => number;
  /** Where its copies are in the shelf's stored order. */
  places: (key: string) => readonly number[];
  shelfLength: number;
}

/** The score at which a spine is named. */
const ENOUGH = 9;
/** Added for a book that belongs on this shelf, and again for each neighbour that is its own. */
const BELONGS = 5;
const BESIDE_NEIGHBOUR = 1.5;
/** By how much a work must beat the next. */
const LEAD = 0.7;

/**
 * Names the surest spine, again and again. Each one named tells where the stored order has got to,
 * which helps to name its neighbours. `cutCosts` has the cost of ending a spine before each strip.
 */
export function* decide(
  proposals: readonly Proposal[],
  cutCosts: readonly number[],
  stock: Stock,
): Generator<void, Decision[]> {
  const decided: Decision[] = [];
  const used = new Map<string, number>();

  /** One for the very next place, and less the more books would have to lie unread between. */
  function closeness(before: readonly number[], after: readonly number[]): number {
    let nearest = Infinity;
    for (const a of before) for (const b of after) if (b > a) nearest = Math.min(nearest, b - a);
    return nearest <= 3 ? 1 / nearest : 0;
  }

  function bestFor({ first, last, cost, fits }: Proposal): Offer | undefined {
    const next = decided.findIndex((decision) => decision.first > last);
    const left = decided[(next < 0 ? decided.length : next) - 1];
    const right = decided[next];
    const before = left ? stock.places(left.key) : first < 2 ? [-1] : [];
    const atEnd = last >= cutCosts.length - 2;
    const after = right ? stock.places(right.key) : atEnd ? [stock.shelfLength] : [];

    const scored = fits.map(({ work: { key }, score, namesTitle }) => {
      const places = stock.places(key);
      const taken = used.get(key) ?? 0;
      if (taken >= places.length) {
        return { key, score, isOpen: namesTitle && taken < stock.copies(key) };
      }
      const order = closeness(before, places) + closeness(places, after);
      return { key, score: score + BELONGS + BESIDE_NEIGHBOUR * order, isOpen: true };
    });
    const best = maxBy(
      scored.filter(({ isOpen }) => isOpen),
      ({ score }) => score,
    );
    if (!best || scored.some(({ key, score }) => key !== best.key && score > best.score - LEAD)) {
      return undefined;
    }
    const cuts =
      (left?.last === first - 1 ? 0 : (cutCosts[first] ?? 0)) +
      (right?.first === last + 1 ? 0 : (cutCosts[last + 1] ?? 0));
    return { first, last, key: best.key, score: best.score - cost - cuts };
  }

  for (let open = proposals; ;) {
    let surest: Offer | undefined;
    for (const proposal of open) {
      const offer = bestFor(proposal);
      if (offer && offer.score > (surest?.score ?? ENOUGH)) surest = offer;
      yield;
    }
    if (!surest) return decided;
    const { first, last, key } = surest;
    decided.push({ first, last, key });
    decided.sort((a, b) => a.first - b.first);
    used.set(key, (used.get(key) ?? 0) + 1);
    open = open.filter((proposal) => proposal.last < first || proposal.first > last);
  }
}

type Offer = Decision & { score: number };
