import { kindOf, LIMITS, type Change } from '@rafta/types';
import { isLive, parentIdIn, type RecordSource } from './recordStore';
import { Refusal } from './Refusal';

const setsOnly = (change: Change, ...fields: string[]): boolean =>
  Object.keys(change.set ?? {}).every((field) => fields.includes(field));

/** A locked book's shelf can be renumbered, its loan closed, and a timer that was running saved. */
function windsDown(source: RecordSource, change: Change, lapsedAt: number): boolean {
  const isBeforeLapse = (instant: unknown): boolean => Date.parse(String(instant)) < lapsedAt;
  switch (change.entity) {
    case 'loan':
      return change.set?.state === 'returned' && setsOnly(change, 'state', 'returnedAt');
    case 'readingSession':
      return !source.record(change.entity, change.entityId) && isBeforeLapse(change.set?.startedAt);
    case 'book':
      if (!setsOnly(change, 'currentPage')) return setsOnly(change, 'shelfOrder');
      return source
        .recordsUnder('readingSession', change.entityId)
        .some(
          ({ fields }) =>
            !isBeforeLapse(fields.endedAt) && fields.toPage === change.set?.currentPage,
        );
    default:
      return false;
  }
}

/** The five-book rule: counts a reader's books, and knows the first ones, as changes arrive. */
export class BookRoll {
  /** How many of the earliest books must be known: each deletion may open the next. */
  static depthFor(changes: readonly Change[]): number {
    const deletions = changes.filter((change) => change.entity === 'book' && change.delete);
    return LIMITS.freeBooks + Math.min(deletions.length, LIMITS.changesPerPush);
  }

  constructor(
    public count: number,
    private earliest: string[],
  ) {}

  /** `lapsedAt` is when Pro ended, or null while it is in force. */
  check(source: RecordSource, change: Change, lapsedAt: number | null): Refusal | null {
    if (change.delete) return null;
    const current = source.record(change.entity, change.entityId);

    if (change.entity === 'book' && !current) {
      if (this.count >= LIMITS.booksPerReader) return new Refusal('library_full');
      return lapsedAt !== null && this.count >= LIMITS.freeBooks ? new Refusal('book_limit') : null;
    }
    if (lapsedAt === null) return null;

    const open = this.earliest.slice(0, LIMITS.freeBooks);
    const isLocked = (id: string | null): boolean => id !== null && !open.includes(id);
    const touchesLockedBook =
      change.entity === 'book'
        ? isLocked(change.entityId)
        : kindOf(change.entity).parent?.entity === 'book' &&
          [current?.fields, change.set].some((fields) =>
            isLocked(parentIdIn(change.entity, fields)),
          );
    return touchesLockedBook && !windsDown(source, change, lapsedAt)
      ? new Refusal('book_locked')
      : null;
  }

  /** Call before the change is applied. */
  track(source: RecordSource, change: Change): void {
    if (change.entity !== 'book') return;
    const current = source.record('book', change.entityId);
    if (change.delete && isLive(current)) {
      this.count -= 1;
      this.earliest = this.earliest.filter((id) => id !== change.entityId);
    } else if (change.set && !current) {
      if (this.earliest.length === this.count) this.earliest.push(change.entityId);
      this.count += 1;
    }
  }
}
