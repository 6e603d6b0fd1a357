import { BOOK_STATUSES, type BookStatus } from '@rafta/types';
import type { Preview } from './preview';
import type { Entry, ImportedBook } from './rows/entry';
import { isHeading } from './rows/headings';
import type { ChosenRow } from './saving/importEdits';
import type { MergeField } from './saving/planMerge';

/** Whether the file's value wins, by the field in which it differs. */
export type Verdicts = Partial<Record<MergeField, boolean>>;

/** What the reader wants of a file. What is set for one row overrides what is set for all. */
export interface Choice {
  statuses: readonly BookStatus[];
  /** What becomes of new books that the file does not mark as owned. */
  unowned: 'owned' | 'neverOwned' | 'leftOut';
  /** True adds the row as a book, even if it is already here. False leaves it out altogether. */
  byRow: ReadonlyMap<number, boolean | undefined>;
  completes: boolean;
  verdicts: Verdicts;
  verdictsByBook: ReadonlyMap<string, Verdicts>;
}

export const DEFAULT_CHOICE: Choice = {
  statuses: BOOK_STATUSES,
  unowned: 'owned',
  byRow: new Map(),
  completes: true,
  verdicts: {},
  verdictsByBook: new Map(),
};

export function isAdded({ alreadyHere }: Preview, choice: Choice, entry: Entry): boolean {
  const { book, row } = entry;
  if (!book) return false;
  const isWanted =
    choice.statuses.includes(book.details.status) && (book.owned || choice.unowned !== 'leftOut');
  return choice.byRow.get(row) ?? (isWanted && !alreadyHere.has(entry) && !isHeading(entry));
}

export const isMerged = ({ merges }: Preview, choice: Choice, entry: Entry): boolean =>
  choice.completes && merges.has(entry) && choice.byRow.get(entry.row) === undefined;

export const takesFromFile = (choice: Choice, bookId: string, field: MergeField): boolean =>
  choice.verdictsByBook.get(bookId)?.[field] ?? choice.verdicts[field] ?? false;

/** Answers for one book or, without one, for every book, replacing the answers given one by one. */
export function withVerdict(
  choice: Choice,
  field: MergeField,
  takes: boolean,
  bookId?: string,
): Choice {
  const verdictsByBook = new Map(choice.verdictsByBook);
  for (const id of bookId ? [bookId] : choice.verdictsByBook.keys()) {
    verdictsByBook.set(id, { ...verdictsByBook.get(id), [field]: takes });
  }
  return {
    ...choice,
    verdictsByBook,
    verdicts: bookId ? choice.verdicts : { ...choice.verdicts, [field]: takes },
  };
}

function withOwnership(book: ImportedBook, { unowned }: Choice): ImportedBook {
  const isNeverOwned =
    unowned === 'neverOwned' && !book.owned && book.details.ownership === 'owned';
  return isNeverOwned ? { ...book, details: { ...book.details, ownership: unowned } } : book;
}

/** The rows that add a book or change one, in the file's order. */
export function chosenRows(preview: Preview, choice: Choice): ChosenRow[] {
  const rows: ChosenRow[] = [];
  for (const [index, entry] of preview.groups.all.entries()) {
    const [{ book }, existing, merge] = [
      entry,
      preview.alreadyHere.get(entry),
      preview.merges.get(entry),
    ];
    if (!book) continue;
    if (isAdded(preview, choice, entry)) rows.push({ index, book: withOwnership(book, choice) });
    else if (existing && merge && isMerged(preview, choice, entry)) {
      const taken = merge.differences
        .map(({ field }) => field)
        .filter((field) => takesFromFile(choice, existing.id, field));
      if (merge.gains.length + taken.length > 0)
        rows.push({ index, book, completes: { bookId: existing.id, taken } });
    }
  }
  return rows;
}

/** Without the new books that there is no room for. */
export function withinRoom(rows: readonly ChosenRow[], room: number): ChosenRow[] {
  let added = 0;
  return rows.filter(({ completes }) => completes ?? ++added <= room);
}

export const newBooks = (preview: Preview, choice?: Partial<Choice>): ImportedBook[] =>
  chosenRows(preview, { ...DEFAULT_CHOICE, ...choice }).flatMap(({ book, completes }) =>
    completes ? [] : book,
  );
