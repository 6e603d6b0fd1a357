import type { Fields } from '@rafta/types';
import { uniqBy } from 'es-toolkit';
import { dateOf, todayAt } from '../dates';
import { isOwnersCopy } from '../plans';
import { startDayOf } from '../reading';
import { nameKey } from './names';

type NameKind = 'author' | 'topic';
type MonthKind = 'reads' | 'finishedPages' | 'sessionPages' | 'minutes';
type LifetimeKind = 'books' | 'finished' | 'seconds';

/** An amount under a name's key, under a month such as `2027-01`, or under `LIFETIME`. */
export interface Count {
  kind: NameKind | MonthKind | LifetimeKind;
  key: string;
  amount: number;
  /** How this reader spells the name. */
  label?: string | null;
}

export const LIFETIME = '';

const MONTH_LENGTH = '2027-01'.length;
const MAX_PAGES_PER_BOOK = 1500;
const MAX_SECONDS_PER_SESSION = 12 * 60 * 60;
const MAX_PAGES_PER_MINUTE = 5;

const named = (kind: NameKind, names: readonly string[]): Count[] =>
  uniqBy(
    names
      // Drop symbols, or one reader could use them to put a message in everyone's chart.
      .map((name) => name.normalize().replace(/[^\p{L}\p{N}.,'’-]+/gu, ' '))
      .filter((name) => /\p{L}/u.test(name))
      .map((name) => ({ kind, key: nameKey(name), amount: 1, label: name.trim() })),
    ({ key }) => key,
  );

const positive = (counts: Count[]): Count[] => counts.filter(({ amount }) => amount > 0);

export function countBook(book: Fields<'book'>): Count[] {
  const isCounted = isOwnersCopy(book);
  return positive([
    { kind: 'books', key: LIFETIME, amount: Number(isCounted) },
    { kind: 'finished', key: LIFETIME, amount: Number(book.status === 'finished') },
    ...(isCounted ? [...named('author', book.authors), ...named('topic', book.topics)] : []),
  ]);
}

/** A read counts in the month that it ended, unless it came in with an import. */
export function countRead(
  { finishedOn }: Fields<'read'>,
  book: Fields<'book'>,
  zone: string,
): Count[] {
  if (!finishedOn || finishedOn.length < MONTH_LENGTH) return [];
  if (book.sourceKey && finishedOn <= todayAt(Date.parse(book.addedAt), zone).date) return [];
  const key = finishedOn.slice(0, MONTH_LENGTH);
  return positive([
    { kind: 'reads', key, amount: 1 },
    { kind: 'finishedPages', key, amount: Math.min(book.pageCount ?? 0, MAX_PAGES_PER_BOOK) },
  ]);
}

export function countSession(session: Fields<'readingSession'>, zone: string): Count[] {
  const key = dateOf(startDayOf(session, zone)).slice(0, MONTH_LENGTH);
  const seconds = Math.min(session.seconds, MAX_SECONDS_PER_SESSION);
  const minutes = Math.round(seconds / 60);
  const pages = Math.min(session.toPage - session.fromPage, minutes * MAX_PAGES_PER_MINUTE);
  return positive([
    { kind: 'seconds', key: LIFETIME, amount: seconds },
    { kind: 'minutes', key, amount: minutes },
    { kind: 'sessionPages', key, amount: pages },
  ]);
}

export const countId = ({ kind, key }: { kind: string; key: string }): string => `${kind}/${key}`;

/** `added` less `removed`, with one count for each kind and key, and none of zero. */
export function netCounts(added: readonly Count[], removed: readonly Count[] = []): Count[] {
  const net = new Map<string, Count>();
  for (const count of [...added, ...removed.map((gone) => ({ ...gone, amount: -gone.amount }))]) {
    const existing = net.get(countId(count));
    if (existing) existing.amount += count.amount;
    else net.set(countId(count), { ...count });
  }
  return [...net.values()].filter(({ amount }) => amount !== 0);
}

/** Rounds a profile's total down, so that it does not move with each book. */
export function roundTotal(total: number): number {
  const step = total < 50 ? 5 : total < 1000 ? 10 : 100;
  return Math.floor(total / step) * step;
}
