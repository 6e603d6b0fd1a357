import type { Book, Edit } from '@rafta/types';
import { compact, isEqual, omit, pick, sortBy } from 'es-toolkit';
import { derivedId } from '../ids';
import type { Library } from '../library';
import { endOf, isOpen, pageReached, type History, type Read } from '../reading';
import { enteredAt } from '../reading/position';
import { compareKeys } from '../text';

export interface ReadBook extends History {
  book: Book;
}

const DATES = ['startedOn', 'finishedOn', 'gaveUpOn'] as const;

const openRead = ({ reads }: Pick<History, 'reads'>): Read | undefined => reads.findLast(isOpen);

const STATUS_RANK = { want: 0, paused: 1, finished: 2, reading: 3 };

/** Whether a read was left open on one copy, and then finished on the other. */
function wasFinishedOn(other: ReadBook, copy: ReadBook, open: Read): boolean {
  const typedAt = open.typedPage > 0 ? open.typedAt : null;
  const dates = compact([open.startedOn, typedAt, ...copy.sessions.map(({ endedAt }) => endedAt)]);
  const finishedOn = other.book.status === 'finished' ? other.reads.at(-1)?.finishedOn : null;
  return dates.length > 0 && dates.every((date) => date < (finishedOn ?? '').slice(0, date.length));
}

/** When it was last read. One that is still being read sorts after every date. */
function lastRead(copy: ReadBook, other: ReadBook): string {
  const [open, last] = [openRead(copy), copy.reads.at(-1)];
  if (open) return wasFinishedOn(other, copy, open) ? '' : 'open';
  return (last && endOf(last)) ?? '';
}

/** The copy whose status and page stand: the one read last, and then the one that is further on. */
export function furtherOn(kept: ReadBook, other: ReadBook): ReadBook {
  const lead =
    compareKeys(lastRead(other, kept), lastRead(kept, other)) ||
    STATUS_RANK[other.book.status] - STATUS_RANK[kept.book.status] ||
    other.book.currentPage - kept.book.currentPage;
  return lead > 0 ? other : kept;
}

/** Either date may be unknown, or known only to the month or the year. */
const mayBeOneDate = (a: string | null, b: string | null): boolean =>
  (a ?? '').startsWith(b ?? '') || (b ?? '').startsWith(a ?? '');

function mayBeOneRead(a: Read, b: Read): boolean {
  const { startedOn, finishedOn } = withDatesOf(a, b);
  return (
    a.finished === b.finished &&
    isOpen(a) === isOpen(b) &&
    DATES.every((date) => mayBeOneDate(a[date], b[date])) &&
    !(startedOn && finishedOn && startedOn.slice(0, finishedOn.length) > finishedOn)
  );
}

/** Takes each date that the other knows more exactly. */
function withDatesOf(read: Read, other: Read): Read {
  const finer = DATES.filter((date) => (other[date] ?? '').length > (read[date] ?? '').length);
  return { ...read, ...pick(other, finer) };
}

/** One read that was tracked on both copies: it began with the earlier, and stands as `latest` says. */
function continued(read: Read, other: Read, latest: Read): Read {
  const [startedOn = null] = [read.startedOn, other.startedOn].filter(Boolean).sort();
  return { ...read, ...omit(latest, ['id', 'bookId', 'createdAt']), startedOn };
}

/** Types the page if the two copies' sessions together would give another. */
function atPage(history: History, read: Read, page: number): Read {
  const typedAt = read.typedAt ?? new Date(0).toISOString();
  if (pageReached(history, read) === page) return { ...read, typedAt };
  const last = history.sessions.reduce(
    (time, session) => Math.max(time, enteredAt(session)),
    Date.parse(typedAt),
  );
  return { ...read, typedPage: page, typedAt: new Date(last + 1).toISOString() };
}

/**
 * Gives the kept book these reads of the other's. One that both copies hold counts once, and at most
 * one stays open. They are copied, since an edit of a read names its book and would move it back.
 */
export function mergeReads(
  library: Library,
  { kept, other, leader }: Record<'kept' | 'other' | 'leader', ReadBook>,
  arriving: readonly Read[],
): { edits: Edit[]; readIds: Map<string | null, string> } {
  const bookId = kept.book.id;
  const merged = new Map(kept.reads.map((read) => [read.id, read]));
  const readIds = new Map<string | null, string>();
  // From the latest, so that a dated read finds its twin before an undated one takes it.
  for (const read of [...arriving].reverse()) {
    const id = derivedId('mergedRead', bookId, read.id);
    const unpaired = kept.reads.filter((each) => ![...readIds.values()].includes(each.id));
    const isCurrent = leader === other ? read === other.reads.at(-1) : isOpen(read);
    const open = isCurrent ? openRead({ reads: unpaired }) : undefined;
    if (isOpen(read) && !open && leader === kept) {
      const ended = kept.reads.at(-1);
      if (ended && !ended.startedOn) merged.set(ended.id, withDatesOf(ended, read));
      if (ended) readIds.set(read.id, ended.id);
      continue;
    }
    const twin = merged.has(id) ? undefined : unpaired.findLast((each) => mayBeOneRead(each, read));
    const closed = twin ? withDatesOf(twin, read) : { ...read, id, bookId };
    const result = open ? continued(open, read, leader === kept ? open : read) : closed;
    merged.set(result.id, result);
    readIds.set(read.id, result.id);
  }

  const reads = sortBy([...merged.values()], [(read): string => endOf(read) ?? '']);
  const lastId = leader.reads.at(-1)?.id ?? '';
  const current = merged.get(readIds.get(lastId) ?? lastId);
  if (current && !current.finished && (arriving.length > 0 || leader === other)) {
    const moved = other.sessions.map((each) => ({
      ...each,
      readId: readIds.get(each.readId) ?? null,
    }));
    const history = {
      reads: [...reads.filter((read) => read !== current), current],
      sessions: [...kept.sessions, ...moved],
      zone: kept.zone,
    };
    merged.set(current.id, atPage(history, current, leader.book.currentPage));
  }
  const edits = [...merged.values()]
    .filter((read) => !isEqual(read, library.row('read', read.id)))
    .map(({ id, ...set }): Edit => ({
      entity: 'read',
      entityId: id,
      set: omit(set, ['trashedAt', 'seenAtTrash']),
    }));
  return { edits, readIds };
}
