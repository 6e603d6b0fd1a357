import {
  fieldStamp,
  isLive,
  isLiveAfter,
  isTrashed,
  MISSING_RECORD_CODES,
  Refusal,
  TRASH_FIELDS,
  type AdmissionPolicy,
  type RecordSource,
} from '@rafta/sync';
import {
  kindOf,
  LIMITS,
  type Change,
  type Entity,
  type RefusalCode,
  type SyncedRecord,
} from '@rafta/types';
import { cameFirst, mayRestoreBook, type Added } from './openBooks';

type Source = RecordSource<Entity>;

export interface PlanTerms {
  /** When Pro ended, in epoch milliseconds, or null while it is in force. */
  lapsedAt: number | null;
  /** Whether the device may still be delivering work from before the lapse. */
  inGrace: boolean;
  /** On the server: when the device's queue was last known to be empty. */
  drainedAt?: number;
}

const BOOK_LIMIT = new Refusal('book_limit', 'The free plan holds no more books.');
const BOOK_LOCKED = new Refusal('book_locked', 'The book is locked on the free plan.');
const LIBRARY_FULL = new Refusal('library_full', 'The library holds the most books that it can.');

export const PLAN_REFUSALS: readonly string[] = [BOOK_LIMIT.code, BOOK_LOCKED.code];

/**
 * Changes refused with these codes are worth sending again once the reader has Pro. 0.1.1 sent only
 * the book again, so its queues hold notes that were refused for a book which has since arrived.
 */
export const LIFTED_BY_PRO: readonly string[] = [...PLAN_REFUSALS, ...MISSING_RECORD_CODES];

const setsOnly = (change: Change, ...fields: string[]): boolean =>
  Object.keys(change.set ?? {}).every((field) => fields.includes(field));

/**
 * A locked book can be hidden or handed over, its shelf renumbered, its loan closed, and a timer that
 * was running saved.
 */
function isAllowedWhenLocked(source: Source, change: Change, lapsedAt: number): boolean {
  const isBeforeLapse = (instant: unknown): boolean => Date.parse(String(instant)) < lapsedAt;
  switch (change.entity) {
    case 'loan':
      return change.set?.state === 'returned' && setsOnly(change, 'state', 'returnedAt');
    case 'readingSession':
      return !source.record(change.entity, change.entityId) && isBeforeLapse(change.set?.startedAt);
    case 'book':
      if (setsOnly(change, 'onlyMe', 'showsReading', 'ownerId')) return true;
      if (!setsOnly(change, 'currentPage')) return setsOnly(change, 'shelfOrder');
      return source
        .referrers('readingSession', change.entityId)
        .some(
          ({ fields }) =>
            !isBeforeLapse(fields.endedAt) && fields.toPage === change.set?.currentPage,
        );
    default:
      return false;
  }
}

/** The book that a change edits, or those that its record refers to before and after it. */
function affectedBookIds(source: Source, { entity, entityId, set }: Change): string[] {
  if (entity === 'book') return [entityId];
  return kindOf(entity)
    .references.filter((reference) => reference.entity === 'book')
    .flatMap(({ field }) => [source.record(entity, entityId)?.fields[field], set?.[field]])
    .filter((id) => typeof id === 'string');
}

const addedOf = ({ id, fields }: SyncedRecord): Added => ({ id, addedAt: String(fields.addedAt) });

const ownerOf = (book: SyncedRecord | undefined): unknown => book?.fields.ownerId ?? null;

function ownerAfter(book: SyncedRecord | undefined, { set, at, id }: Change): unknown {
  const wins = set?.ownerId !== undefined && `${at}/${id}` > fieldStamp(book, 'ownerId');
  return wins ? set.ownerId : ownerOf(book);
}

export type QuotaEdit = Pick<Change, 'entity' | 'delete' | 'set'>;

/**
 * The five-book rule, and the most books of any plan, for one owner across one batch of changes.
 * Books in the trash count toward neither.
 */
export class BookQuota implements AdmissionPolicy<Entity, RefusalCode> {
  /** How many of the earliest books a batch needs to know: each deletion may open the next. */
  static earliestNeeded(changes: readonly QuotaEdit[]): number {
    const deletions = changes.filter(
      (change) => change.entity === 'book' && (change.delete || change.set?.trashedAt),
    );
    return LIMITS.freeBooks + Math.min(deletions.length, LIMITS.changesPerPush);
  }

  /** `earliest` may be empty while Pro is in force. `ownerId` is null for the reader's own books. */
  constructor(
    private readonly terms: PlanTerms,
    public bookCount: number,
    private earliest: Added[],
    readonly ownerId: string | null = null,
  ) {}

  /** A book added without Pro must not pass for one added with it, which can always be restored. */
  amend(source: Source, change: Change): Change {
    const { lapsedAt } = this.terms;
    const { entity, entityId, set, at } = change;
    const addsBook = entity === 'book' && set && !source.record(entity, entityId);
    if (!addsBook || lapsedAt === null || this.isFromBeforeLapse(change, lapsedAt)) return change;
    if (Date.parse(String(set.addedAt ?? at)) >= lapsedAt) return change;
    return { ...change, set: { ...set, addedAt: new Date(lapsedAt).toISOString() } };
  }

  check(source: Source, change: Change): Refusal<RefusalCode> | null {
    if (change.delete) return null;
    const { lapsedAt } = this.terms;
    const madeWithPro = lapsedAt === null || this.isFromBeforeLapse(change, lapsedAt);

    if (change.entity === 'book') {
      const book = source.record('book', change.entityId);
      const arrives = !book || (!this.counts(book) && isLiveAfter(book, change));
      if (arrives && ownerAfter(book, change) === this.ownerId) {
        if (this.bookCount >= LIMITS.booksPerReader) return LIBRARY_FULL;
        if (!madeWithPro && !this.hasRoomFor(book, lapsedAt)) return BOOK_LIMIT;
      }
      if (!book) return null;
    }
    if (madeWithPro || setsOnly(change, ...TRASH_FIELDS)) return null;

    const isLocked = affectedBookIds(source, change).some((id) => !this.isOpen(source, id));
    return isLocked && !isAllowedWhenLocked(source, change, lapsedAt) ? BOOK_LOCKED : null;
  }

  onAdmit(source: Source, change: Change): void {
    if (change.entity !== 'book') return;
    const id = change.entityId;
    const current = source.record('book', id);
    const willCount = isLiveAfter(current, change) && ownerAfter(current, change) === this.ownerId;
    if (this.counts(current) === willCount) return;
    if (!willCount) {
      this.bookCount -= 1;
      this.earliest = this.earliest.filter((book) => book.id !== id);
      return;
    }
    const book = current
      ? addedOf(current)
      : { id, addedAt: String(change.set?.addedAt ?? change.at) };
    const place = isTrashed(current)
      ? this.earliest.findIndex((other) => cameFirst(book, other))
      : -1;
    if (place >= 0) this.earliest.splice(place, 0, book);
    else if (this.earliest.length === this.bookCount) this.earliest.push(book);
    this.bookCount += 1;
  }

  private counts(book: SyncedRecord | undefined): boolean {
    return isLive(book) && ownerOf(book) === this.ownerId;
  }

  private isFromBeforeLapse(change: Change, lapsedAt: number): boolean {
    return this.terms.inGrace && Date.parse(change.at) < lapsedAt;
  }

  private hasRoomFor(book: SyncedRecord | undefined, lapsedAt: number): boolean {
    return book && isTrashed(book)
      ? mayRestoreBook(addedOf(book), this.bookCount, lapsedAt)
      : this.bookCount < LIMITS.freeBooks;
  }

  /** A trashed book is open if it would be once restored, so another device's work still reaches it. */
  private isOpen(source: Source, id: string): boolean {
    const open = this.earliest.slice(0, LIMITS.freeBooks);
    const book = source.record('book', id);
    if (ownerOf(book) !== this.ownerId) return true;
    // The device took it for a housemate's book.
    if (Date.parse(String(book?.fields.keptAt)) >= (this.terms.drainedAt ?? Infinity)) return true;
    if (!book || !isTrashed(book)) return open.some((other) => other.id === id);
    return open.filter((other) => cameFirst(other, addedOf(book))).length < LIMITS.freeBooks;
  }
}
