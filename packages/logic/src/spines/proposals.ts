import { memoize, range, sum, uniq } from 'es-toolkit';
import { trustedLetters, type Lettering } from './lettering';
import { accountFor, likeness, type Likeness } from './likeness';
import { runAround, unpartedRuns, type Run } from './seenSpines';
import type { Strip } from './shelfReading';
import type { Work } from './works';

/** Strips side by side that may be one spine, and the works that they then look like. */
export interface Proposal extends Run {
  /** How much the edges inside it speak against that. */
  cost: number;
  fits: (Likeness & { work: Work })[];
}

const MAX_STRIPS = 5;
/** The cost of taking a clear edge for part of a spine's design. */
const EDGE_COST = 7;
const STRIP_COST = 0.2;
const MAX_COST = 9;
/** The cost of ending a spine where no edge shows, with so many letters left on either side. */
const CUT_COST = 16;
const CUT_LETTERS = 10;
/** It is far less where each side reads as a book of its own, with at least this score. */
const CUT_BETWEEN_BOOKS = 3;
const OWN_BOOK = 10;

/** Every way to take neighbouring strips for one of the works shortlisted for them. */
export function* propose(
  strips: readonly Strip[],
  lettering: readonly Lettering[][],
  shortlisted: readonly Work[][],
): Generator<void, Proposal[]> {
  const accountsOf = lettering.map((lines) =>
    memoize((work: Work) => lines.map((line) => accountFor(line, work))),
  );
  const likely: Work[][] = [];
  for (const [strip, works] of shortlisted.entries()) {
    likely.push([]);
    for (const work of works) {
      if (accountsOf[strip]!(work).some(({ found }) => found.length > 0)) likely[strip]!.push(work);
      yield;
    }
  }

  const proposals: Proposal[] = [];
  for (const [first, { row }] of strips.entries()) {
    let cost = 0;
    for (let last = first; last < first + MAX_STRIPS && strips[last]?.row === row; last++) {
      if (last > first) cost += STRIP_COST + EDGE_COST * strips[last]!.parting;
      if (cost > MAX_COST) break;
      const span = range(first, last + 1);
      const fits: Proposal['fits'] = [];
      for (const work of uniq(span.flatMap((strip) => likely[strip]!))) {
        const fit = likeness(
          span.flatMap((strip) => accountsOf[strip]!(work)),
          work,
        );
        if (fit.score > 0) fits.push({ ...fit, work });
        yield;
      }
      if (fits.length > 0) proposals.push({ first, last, cost, fits });
    }
  }
  return proposals;
}

/** For each strip, the cost of starting a spine at it. */
export function cutCosts(
  strips: readonly Strip[],
  lettering: readonly Lettering[][],
  proposals: readonly Proposal[],
): number[] {
  const runs = unpartedRuns(strips);
  const letters = lettering.map(trustedLetters);
  const books = proposals.filter(
    ({ cost, fits }) =>
      cost < EDGE_COST / 2 && fits.some(({ namesTitle, score }) => namesTitle && score > OWN_BOOK),
  );
  return strips.map(({ parting }, strip) => {
    const before = sum(letters.slice(runAround(runs, strip - 1).first, strip));
    const after = sum(letters.slice(strip, runAround(runs, strip).last + 1));
    const partsBooks =
      books.some(({ last }) => last === strip - 1) && books.some(({ first }) => first === strip);
    const share = ((1 - parting) ** 2 * Math.min(before, after, CUT_LETTERS)) / CUT_LETTERS;
    return share * (partsBooks ? CUT_BETWEEN_BOOKS : CUT_COST);
  });
}
