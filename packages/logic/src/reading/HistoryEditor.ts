import { enteredFields, fieldStamp, housekeepingIn, parseStamp } from '@rafta/sync';
import type { Book, Edit, Fields } from '@rafta/types';
import { pick } from 'es-toolkit';
import { autoTrash, trash, type Library } from '../library';
import { isOpen, nextRead, readsOf, type History, type Read } from './history';
import { enteredAt, positionOf } from './position';
import type { ReadingSession } from './sessionDays';

const HOUSEKEEPING = { housekeeping: true } as const;

const timeOf = (stamp: string): number =>
  Date.parse((housekeepingIn(stamp) ?? parseStamp(stamp)).at) || 0;

/** An instant from `earliest` on that follows every one of these sessions. */
const instantAfter = (sessions: readonly ReadingSession[], earliest = 0): string =>
  new Date(
    sessions.reduce((time, session) => Math.max(time, enteredAt(session) + 1), earliest),
  ).toISOString();

/**
 * Collects one action's edits of a book's reads and sessions, and ends them with the book's page.
 *
 * `currentPage` is a copy of the current read's position. Writing that copy is housekeeping, which
 * tells it apart from a page that a script, an import or release 0.1 set directly. Such a page is
 * first kept on the read as a typed one, so that any later correction can return to it.
 */
export class HistoryEditor implements History {
  reads: readonly Read[];
  sessions: readonly ReadingSession[];
  private edits: Edit[] = [];
  /** As entered, which may be past a mistyped page count. */
  private storedPage: number;

  constructor(
    readonly library: Library,
    public book: Book,
    readonly zone: string,
  ) {
    const record = library.record('book', book.id);
    this.storedPage = Number((record && enteredFields(record).currentPage) ?? book.currentPage);
    this.reads = readsOf(library, book, zone);
    this.sessions = library.children('readingSession', book.id);
    this.keepStoredPage();
  }

  /** The read that the book's page belongs to: the open one, or one that was just given up. */
  get current(): Read | undefined {
    const last = this.reads.at(-1);
    if (!last || last.finished) return undefined;
    return isOpen(last) || this.book.status === 'paused' ? last : undefined;
  }

  /** Follows every earlier word on the page, whatever the clock of the device that gave it. */
  nextInstant(now: number): string {
    const typedAt = Date.parse(this.current?.typedAt ?? '') || 0;
    return instantAfter(this.sessions, Math.max(now, typedAt + 1));
  }

  setBook(set: Partial<Fields<'book'>>): void {
    if (set.status) this.keepImpliedFinish();
    this.book = { ...this.book, ...set };
    this.storedPage = set.currentPage ?? this.storedPage;
    this.edits.push({ entity: 'book', entityId: this.book.id, set });
  }

  setRead(read: Read, set: Partial<Fields<'read'>>): Read {
    const earlier = this.edits.find(({ entityId }) => entityId === read.id);
    // One change in place of two, unless it has to follow a page that was assumed since.
    if (earlier && 'set' in earlier && 'bookId' in earlier.set && !('typedAt' in set))
      Object.assign(earlier.set, set);
    else
      this.edits.push({ entity: 'read', entityId: read.id, set: { bookId: read.bookId, ...set } });
    return this.remember(read, set);
  }

  /** Opens a read at page 0, unless it is already over. */
  addRead(set: Partial<Fields<'read'>> = {}): Read {
    const blank = nextRead(this.library, this.book.id, this.reads);
    this.reads = [...this.reads, blank];
    const read = this.setRead(blank, set);
    return read.finished ? read : this.assumePage(read, 0, instantAfter(this.sessions));
  }

  removeRead({ id }: Read): void {
    this.reads = this.reads.filter((read) => read.id !== id);
    this.edits = this.edits.filter(({ entityId }) => entityId !== id);
    this.add(autoTrash(this.library, 'read', id));
  }

  /** Keeps a page as if it had been typed. One that the reader did type elsewhere wins over it. */
  assumePage(read: Read, typedPage: number, typedAt: string): Read {
    const isStored =
      this.library.row('read', read.id) || this.edits.some(({ entityId }) => entityId === read.id);
    if (!isStored) this.setRead(read, {});
    const set = { typedPage, typedAt };
    this.edits.push({ entity: 'read', entityId: read.id, set, ...HOUSEKEEPING });
    return this.remember(read, set);
  }

  putSession(session: ReadingSession): void {
    const { id, ...set } = session;
    this.sessions = [...this.sessions.filter((other) => other.id !== id), session];
    this.edits.push({ entity: 'readingSession', entityId: id, set });
  }

  setLastPage(session: ReadingSession, toPage: number): void {
    this.patchSession(session, { toPage });
  }

  /** As housekeeping, so that it undoes no edit of the session's pages on another device. */
  moveFirstPage(session: ReadingSession, fromPage: number): void {
    this.patchSession(session, { fromPage }, HOUSEKEEPING);
  }

  removeSession(id: string): void {
    this.sessions = this.sessions.filter((session) => session.id !== id);
    this.add(trash(this.library, 'readingSession', id));
  }

  add(edits: readonly Edit[]): void {
    this.edits.push(...edits);
  }

  toEdits(): Edit[] {
    const currentPage = this.current ? positionOf(this, this.current).page : this.storedPage;
    if (currentPage === this.storedPage) return this.edits;
    return [
      ...this.edits,
      { entity: 'book', entityId: this.book.id, set: { currentPage }, ...HOUSEKEEPING },
    ];
  }

  private patchSession(
    { id }: ReadingSession,
    set: Partial<Fields<'readingSession'>>,
    kind?: typeof HOUSEKEEPING,
  ): void {
    this.sessions = this.sessions.map((each) => (each.id === id ? { ...each, ...set } : each));
    this.edits.push({ entity: 'readingSession', entityId: id, set, ...kind });
  }

  private remember(read: Read, set: Partial<Fields<'read'>>): Read {
    const changed = { ...read, ...this.reads.find(({ id }) => id === read.id), ...set };
    this.reads = this.reads.map((each) => (each.id === read.id ? changed : each));
    return changed;
  }

  /** A finish that only the status implies would go with that status. */
  private keepImpliedFinish(): void {
    if (this.book.status !== 'finished') return;
    const last = readsOf(this.library, this.book, this.zone).at(-1);
    const read = this.reads.find(({ id }) => id === last?.id);
    if (last?.finished && read?.finished && !this.library.row('read', read.id)?.finished) {
      this.setRead(read, pick(read, ['finished', 'finishedOn']));
    }
  }

  private keepStoredPage(): void {
    const { current: read, library, storedPage } = this;
    if (!read) return;
    if (positionOf(this, read).page === storedPage) {
      if (!read.typedAt) this.assumePage(read, 0, instantAfter([]));
      return;
    }
    const stamp = fieldStamp(library.record('book', read.bookId), 'currentPage');
    const keptAt = timeOf(fieldStamp(library.record('read', read.id), 'typedAt'));
    const isStaleCopy = read.typedAt && (housekeepingIn(stamp) || timeOf(stamp) <= keptAt);
    if (isStaleCopy) return;
    const storedElsewhere = this.sessions.filter(({ loggedAt }) => !loggedAt);
    this.assumePage(read, storedPage, instantAfter(storedElsewhere, timeOf(stamp)));
  }
}

/** The edits of one action on a book's history. A book that is gone gives none. */
export function editHistory(
  library: Library,
  bookId: string,
  zone: string,
  change: (history: HistoryEditor) => void,
): Edit[] {
  const book = library.row('book', bookId);
  if (!book) return [];
  const history = new HistoryEditor(library, book, zone);
  change(history);
  return history.toEdits();
}
