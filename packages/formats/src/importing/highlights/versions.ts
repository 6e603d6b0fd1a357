import { hashOf } from '@rafta/logic/text';
import { HIGHLIGHT_LOG_LIMITS, type LoggedHighlight } from '@rafta/types';
import { stepThrough, type Steps } from '../../files';
import { clip } from '../cells/text';
import type { Highlight } from './readers/HighlightFile';
import { timeOf } from './timeOf';

// A Kindle writes a highlight again each time its ends are moved, and a note each time it is saved.

type Place = Pick<Highlight, 'isNote' | 'page' | 'from' | 'to'>;

export interface Version {
  highlight: Highlight;
  /** The text as it is compared. */
  key: string;
}

/** The version of a highlight that stands, with those that it replaces. */
export interface Passage extends Version {
  replaced: Version[];
}

/** A shorter text may well occur twice in a book. */
const MIN_DISTINCTIVE_LENGTH = 20;
const LOCATIONS_PER_BUCKET = 32;
const MAX_BUCKETS_PER_PLACE = 8;
const MAX_NEIGHBOURS_PER_BUCKET = 30;
const MAX_VERSIONS_KEPT = 50;
/** Readwise gives only where a passage starts, and a Kindle puts a note where it ends. */
const LOCATION_SLACK = 10;
const EDGE_MARKS = new Set(' .,;:!?…"\'“”‘’«»()—–-。、，');

/** Leaves out what differs between two selections or exports of one text. */
export function textKey(text: string): string {
  const spaced = text.replace(/\s\s+|[^\S ]/g, ' ');
  let [start, end] = [0, spaced.length];
  while (EDGE_MARKS.has(spaced.charAt(start))) start += 1;
  while (end > start && EDGE_MARKS.has(spaced.charAt(end - 1))) end -= 1;
  return spaced.slice(start, end) || spaced;
}

/** Undefined where the two have no kind of position in common. */
function areNear(a: Place, b: Place): boolean | undefined {
  if (a.from !== null && b.from !== null) {
    const [aEnd, bEnd] = [a.to ?? a.from, b.to ?? b.from];
    const slack = a.to === null || b.to === null ? LOCATION_SLACK : 0;
    return a.from <= bEnd + slack && b.from <= aEnd + slack;
  }
  return a.page === null || b.page === null ? undefined : Math.abs(a.page - b.page) <= 1;
}

/** For two entries with the same text. A change of font moves KOReader's pages, but not its times. */
export const isRepeat = (a: LoggedHighlight, b: LoggedHighlight): boolean =>
  a.isNote === b.isNote &&
  (a.length >= MIN_DISTINCTIVE_LENGTH ||
    areNear(a, b) !== false ||
    (a.from === null && a.time !== null && a.time === b.time));

/** Whether a text that stands at `offset` in a longer one is a version of it, and no chance match. */
export function isVersionAt(
  short: Place,
  long: Place,
  longKey: string,
  offset: number,
  length: number,
): boolean {
  if (offset < 0 || short.isNote !== long.isNote) return false;
  const isNear = areNear(short, long);
  if (length >= MIN_DISTINCTIVE_LENGTH) return isNear !== false;
  if (short.from !== null && long.from !== null && short.to !== null) return isNear === true;
  const isAtStart = offset === 0 && EDGE_MARKS.has(longKey.charAt(length));
  const isAtEnd = offset + length === longKey.length && longKey[offset - 1] === ' ';
  return isNear === true && (isAtStart || isAtEnd);
}

type Dated = Pick<LoggedHighlight, 'length' | 'time'>;

/** The later version stands, unless it is a mere fragment. With no times to go by, the longer does. */
export function replaces(a: Dated, b: Dated): boolean {
  const isFragment = 2 * Math.min(a.length, b.length) < Math.max(a.length, b.length);
  if (isFragment || !a.time || !b.time || a.time === b.time) return a.length > b.length;
  return a.time > b.time;
}

export function logEntryOf({ highlight, key }: Version): LoggedHighlight {
  const { isNote, page, from, to, date } = highlight;
  const opening = clip(key, HIGHLIGHT_LOG_LIMITS.opening);
  return {
    isNote,
    hash: hashOf(key),
    length: key.length,
    opening,
    page,
    from,
    to,
    time: timeOf(date),
  };
}

/** Finds what lies near a place without going through the whole book. */
export class PlaceIndex<Item> {
  private readonly buckets = new Map<number, Item[]>();

  add(place: Place, item: Item): void {
    for (const bucket of bucketsOf(place, 0)) {
      if (!this.buckets.get(bucket)?.push(item)) this.buckets.set(bucket, [item]);
    }
  }

  near(place: Place): Set<Item> {
    const found = new Set<Item>();
    for (const bucket of bucketsOf(place, 1)) {
      this.buckets
        .get(bucket)
        ?.slice(-MAX_NEIGHBOURS_PER_BUCKET)
        .forEach((item) => found.add(item));
    }
    return found;
  }
}

/** Locations count upward from 1, and pages downward from -1. What has neither is in bucket 0. */
function bucketsOf({ page, from, to }: Place, reach: 0 | 1): number[] {
  const buckets = page === null && from === null ? [0] : [];
  if (page !== null)
    for (let near = page - reach; near <= page + reach; near++) buckets.push(-near);
  if (from === null) return buckets;
  const bucketOf = (location: number): number =>
    1 + Math.floor(Math.max(0, location) / LOCATIONS_PER_BUCKET);
  const first = bucketOf(from - reach * LOCATION_SLACK);
  const last = Math.min(
    bucketOf((to ?? from) + reach * LOCATION_SLACK),
    first + MAX_BUCKETS_PER_PLACE,
  );
  for (let bucket = first; bucket <= last; bucket++) buckets.push(bucket);
  return buckets;
}

function areVersions(a: Version, b: Version): boolean {
  if (a.key === b.key) return isRepeat(logEntryOf(a), logEntryOf(b));
  if (a.key.length > b.key.length) return areVersions(b, a);
  return (
    areNear(a.highlight, b.highlight) !== false &&
    isVersionAt(a.highlight, b.highlight, b.key, b.key.indexOf(a.key), a.key.length)
  );
}

const datedOf = ({ highlight: { text, date } }: Version): Dated => ({
  length: text.length,
  time: timeOf(date),
});

/** One book's highlights and notes, each once, in the file's order. */
export function* lastVersions(highlights: readonly Highlight[]): Steps<Passage[]> {
  const standing = new Set<Passage>();
  const byKey = new Map<string, Passage>();
  // Readwise may hold one version with its location and another with none.
  const byOpening = new Map<string, Passage>();
  const index = new PlaceIndex<Passage>();
  yield* stepThrough(highlights, (highlight) => {
    const passage: Passage = { highlight, key: textKey(highlight.text), replaced: [] };
    const candidates = index.near(highlight);
    const opening = passage.key.slice(0, MIN_DISTINCTIVE_LENGTH);
    const alike = byKey.get(passage.key) ?? byOpening.get(opening);
    if (alike) candidates.add(alike);
    const others: Passage[] = [];
    candidates.forEach(
      (other) => standing.has(other) && areVersions(passage, other) && others.push(other),
    );

    const winner = others.find((other) => !replaces(datedOf(passage), datedOf(other)));
    if (winner) {
      if (winner.replaced.length < MAX_VERSIONS_KEPT) winner.replaced.push(passage);
      return;
    }
    for (const other of others) {
      standing.delete(other);
      passage.replaced = passage.replaced
        .concat(other, other.replaced.splice(0))
        .slice(0, MAX_VERSIONS_KEPT);
    }
    standing.add(passage);
    byKey.set(passage.key, passage);
    byOpening.set(opening, passage);
    index.add(highlight, passage);
  });
  return [...standing];
}
