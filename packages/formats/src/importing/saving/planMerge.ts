import { withCompanion, withinPageCount, type BookFieldName } from '@rafta/logic/books';
import { isMine } from '@rafta/logic/plans';
import { isOpen } from '@rafta/logic/reading';
import { isShelvable } from '@rafta/logic/shelving';
import type { Library } from '@rafta/logic/sync';
import { isEditedSinceCreation } from '@rafta/logic/undo';
import type { Book, Fields, Row } from '@rafta/types';
import { isEmptyObject, pick } from 'es-toolkit';
import { looseKey, mayClose, mergeDetails, missingDates, pairReads } from '../../merging';
import type { NamedPlace } from '../cells/places';
import type { ImportedBook, ImportedLoan, ImportedRead } from '../rows/entry';
import { standsAt } from './ShelfResolver';
import { hasNotes, noteSourcesOf, reviewTextOf, unwritten, type NoteSources } from './writing';

export type MergeField =
  | BookFieldName
  | 'status'
  | 'currentPage'
  | 'reads'
  | 'finishedOn'
  | 'stars'
  | 'review'
  | 'notes'
  | 'place'
  | 'lentTo';

export interface Difference {
  field: MergeField;
  /** The two values, where they are not in the book's own fields. */
  mine?: string;
  theirs?: string;
}

/** What a row writes besides the book's own fields. */
export interface Belongings {
  place: NamedPlace | null;
  /** One without an id is new. */
  reads: { id?: string; set: Partial<ImportedRead> }[];
  review: Partial<Pick<Fields<'review'>, 'text' | 'stars'>>;
  writing: NoteSources;
  loan: ImportedLoan | null;
}

export interface Merge extends Belongings {
  set: Partial<Fields<'book'>>;
  gains: MergeField[];
  differences: Difference[];
}

class MergePlanner {
  readonly merge: Merge;

  constructor(
    private readonly library: Library,
    private readonly book: Book,
    private readonly row: ImportedBook,
    private readonly taken: readonly MergeField[],
  ) {
    const notes = library.children('note', book.id).map(({ text }) => text);
    const writing = unwritten(noteSourcesOf(row), notes);
    this.merge = {
      set: {},
      gains: [],
      differences: [],
      place: null,
      reads: [],
      review: {},
      writing,
      loan: null,
    };
  }

  details(): void {
    const { set, gained, differing } = mergeDetails(this.library, this.book, this.row.details);
    Object.assign(this.merge.set, set);
    this.merge.gains.push(...gained);
    for (const name of differing) {
      if (this.asks(name))
        Object.assign(this.merge.set, pick(this.row.details, withCompanion(name)));
    }
  }

  place(): void {
    const { book, merge } = this;
    const { place, details } = this.row;
    if (!place || !isShelvable(details) || standsAt(this.library, book, place)) return;
    if (!isShelvable(book) && !isMine(book)) return;
    const isGap = !book.shelfId && isShelvable(book) && !this.wasEdited('shelfId');
    if (!this.settle('place', isGap)) return;
    merge.place = place;
    if (!isShelvable(book)) Object.assign(merge.set, pick(details, ['format', 'ownership']));
  }

  reading(): void {
    const { book, row, merge } = this;
    const held = this.library.children('read', book.id);
    const pairs = pairReads(held, row.reads);
    for (const [read, own] of pairs) this.completeRead(own, read);
    this.addReads(
      held,
      row.reads.filter((read) => !pairs.has(read) && !this.isImplied(read, held)),
    );

    if ((merge.set.status ?? book.status) !== 'paused') return;
    for (const [{ gaveUpOn }, own] of pairs) {
      if (!gaveUpOn || !isOpen(own)) continue;
      this.gain('reads');
      merge.reads.push({ id: own.id, set: { gaveUpOn } });
    }
  }

  private addReads(held: readonly Row<'read'>[], unpaired: readonly ImportedRead[]): void {
    const { book, row, merge } = this;
    const { status } = row.details;
    const open = held.find(isOpen);
    // The read that gives the row its status comes only with that status.
    const latest =
      status === book.status || status === 'want'
        ? undefined
        : unpaired.findLast((read) =>
            status === 'finished' ? read.finished && (!open || mayClose(open, read)) : isOpen(read),
          );
    for (const read of unpaired) {
      const contradicts = isOpen(read) && book.status === 'finished';
      if (read === latest || contradicts) continue;
      this.gain('reads');
      merge.reads.push({ set: read });
    }

    const isEarlierRead =
      status === 'finished' && !latest && held.length > 0 && book.status !== 'want';
    if (status === book.status || status === 'want' || isEarlierRead) return;
    const isGap = book.status === 'want' && !this.wasEdited('status');
    if (!this.settle('status', isGap)) return;
    merge.set.status = status;
    if (latest)
      merge.reads.push(
        open
          ? { id: open.id, set: { ...missingDates(open, latest), finished: latest.finished } }
          : { set: latest },
      );
    if (isGap && (latest?.startedOn ?? latest?.finishedOn)) this.gain('reads');
  }

  currentPage(): void {
    const { book, merge } = this;
    const { status, pageCount } = { ...pick(book, ['status', 'pageCount']), ...merge.set };
    const page = this.row.details.currentPage;
    if (status === 'finished') {
      if (merge.set.status && pageCount) merge.set.currentPage = pageCount;
      merge.set = withinPageCount({ status }, merge.set);
    } else if (merge.set.status && book.status === 'finished') {
      merge.set.currentPage = page;
    } else if (
      page &&
      status === this.row.details.status &&
      Math.min(page, pageCount ?? page) !== book.currentPage
    ) {
      if (this.settle('currentPage', book.currentPage === 0, book.currentPage, page))
        merge.set.currentPage = page;
    }
  }

  writing(): void {
    const { merge } = this;
    const [held] = this.library.children('review', this.book.id);
    const [{ stars }, text] = [this.row, reviewTextOf(this.row)];
    if (stars && stars !== held?.stars && this.settle('stars', !held?.stars, held?.stars, stars)) {
      merge.review.stars = stars;
    }
    const mine = held?.text ?? '';
    const takesReview = !mine.includes(text) && this.settle('review', !mine, mine, text);
    if (hasNotes(merge.writing)) this.gain('notes');
    if (!takesReview) return;
    merge.review.text = text;
    // The review that gives way is still the reader's words.
    if (!text.includes(mine))
      merge.writing = { ...merge.writing, notes: [mine, ...merge.writing.notes] };
  }

  loan(): void {
    const { loan } = this.row;
    if (!loan) return;
    const held = this.library.children('loan', this.book.id);
    const isKnown = held.some(
      ({ borrowerName, lentAt, state }) =>
        looseKey(borrowerName) === looseKey(loan.borrowerName) &&
        (state === 'out' || lentAt === (loan.lentAt ?? lentAt)),
    );
    const open = loan.state === 'out' ? held.find(({ state }) => state === 'out') : undefined;
    if (!isKnown && this.settle('lentTo', !open, open?.borrowerName, loan.borrowerName))
      this.merge.loan = loan;
  }

  private completeRead(own: Row<'read'>, read: ImportedRead): void {
    const set = missingDates(own, read);
    if (!isEmptyObject(set)) this.gain('reads');
    const [mine, theirs] = [set.finishedOn ?? own.finishedOn, read.finishedOn];
    if (mine && theirs && !mine.startsWith(theirs) && this.asks('finishedOn', mine, theirs))
      set.finishedOn = theirs;
    if (!isEmptyObject(set)) this.merge.reads.push({ id: own.id, set });
  }

  /** A book marked as finished has been read once, also with no read stored. */
  private isImplied(read: ImportedRead, held: readonly ImportedRead[]): boolean {
    const isBare =
      this.row.reads.length === 1 && read.finished && !read.startedOn && !read.finishedOn;
    return isBare && held.length === 0 && this.book.status === 'finished';
  }

  private wasEdited(field: string): boolean {
    return isEditedSinceCreation(this.library.record('book', this.book.id), field);
  }

  private gain(field: MergeField): void {
    if (!this.merge.gains.includes(field)) this.merge.gains.push(field);
  }

  /** Notes a difference, and says whether the reader has chosen the file's value. */
  private asks(
    field: MergeField,
    mine?: string | number | null,
    theirs?: string | number,
  ): boolean {
    const { differences } = this.merge;
    if (differences.every((known) => known.field !== field)) {
      differences.push({ field, mine: mine?.toString(), theirs: theirs?.toString() });
    }
    return this.taken.includes(field);
  }

  /** Whether the file's value is written: always into a gap, and otherwise only if chosen. */
  private settle(
    field: MergeField,
    isGap: boolean,
    mine?: string | number | null,
    theirs?: string | number,
  ): boolean {
    if (isGap) this.gain(field);
    return isGap || this.asks(field, mine, theirs);
  }
}

/** What a row adds to the book that it already is. Where they differ, the row wins only in `taken`. */
export function planMerge(
  library: Library,
  book: Book,
  row: ImportedBook,
  taken: readonly MergeField[] = [],
): Merge {
  const planner = new MergePlanner(library, book, row, taken);
  planner.details();
  planner.place();
  planner.reading();
  planner.currentPage();
  planner.writing();
  planner.loan();
  return planner.merge;
}
