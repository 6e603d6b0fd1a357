import { dayOf } from '@rafta/logic/dates';
import { endOf, isOpen } from '@rafta/logic/reading';
import type { Fields } from '@rafta/types';
import { sortBy } from 'es-toolkit';

export type ReadFacts = Pick<Fields<'read'>, 'startedOn' | 'finishedOn' | 'finished'> & {
  gaveUpOn?: string | null;
};

/** Apps are often told of one finish on different days, and few books are read twice in a fortnight. */
const MAX_DAYS_APART = 14;

/** Whether two dates can be one: either may be unknown, or known only to the month or year. */
export const datesAgree = (a: string | null, b: string | null): boolean =>
  !a || !b || a.startsWith(b) || b.startsWith(a);

const areSame = (a: string | null, b: string | null): boolean =>
  Boolean(a && b) && datesAgree(a, b);

const areClose = (a: string | null, b: string | null): boolean =>
  a?.length === 10 && b?.length === 10 && Math.abs(dayOf(a) - dayOf(b)) <= MAX_DAYS_APART;

function startsInTime({ startedOn }: ReadFacts, other: ReadFacts): boolean {
  const end = endOf(other);
  return !startedOn || !end || startedOn.slice(0, end.length) <= end;
}

/** Whether nothing in the dates of an open read and an ended one tells them apart. */
export const mayClose = (open: ReadFacts, finished: ReadFacts): boolean =>
  (datesAgree(open.startedOn, finished.startedOn) ||
    areClose(open.startedOn, finished.startedOn)) &&
  startsInTime(open, finished);

/** From the surest sign that two reads are one to the least sure. */
const SIGNS: ((a: ReadFacts, b: ReadFacts) => boolean)[] = [
  (a, b) => areSame(endOf(a), endOf(b)) || (isOpen(a) && isOpen(b)),
  (a, b) => areClose(endOf(a), endOf(b)) || areClose(a.startedOn, b.startedOn),
  (a, b) => datesAgree(endOf(a), endOf(b)) && mayClose(a, b) && mayClose(b, a),
];

const datedFirst = <Read extends ReadFacts>(reads: readonly Read[]): Read[] =>
  sortBy(reads, [({ finishedOn }) => finishedOn ?? '~', ({ startedOn }) => startedOn ?? '~']);

/** The held read that each arriving one already is. Those with dates are paired first. */
export function pairReads<Held extends ReadFacts, Arriving extends ReadFacts>(
  held: readonly Held[],
  arriving: readonly Arriving[],
): Map<Arriving, Held> {
  const pairs = new Map<Arriving, Held>();
  const free = datedFirst(held);
  for (const isSame of SIGNS) {
    for (const read of datedFirst(arriving)) {
      if (pairs.has(read)) continue;
      const match = free.find((other) => other.finished === read.finished && isSame(other, read));
      if (!match) continue;
      pairs.set(read, match);
      free.splice(free.indexOf(match), 1);
    }
  }
  return pairs;
}

/** The dates that `arriving` knows, or knows more exactly, and `held` does not. */
export function missingDates(held: ReadFacts, arriving: ReadFacts): Partial<ReadFacts> {
  const set: Partial<ReadFacts> = {};
  for (const name of ['startedOn', 'finishedOn'] as const) {
    const [mine, theirs] = [held[name], arriving[name]];
    if (theirs !== mine && theirs?.startsWith(mine ?? '')) set[name] = theirs;
  }
  const merged = { ...held, ...set };
  return startsInTime(merged, merged) ? set : {};
}
