import {
  MAX_SERIES_PER_BOOK,
  RECORD_KINDS,
  type Book,
  type BookStatus,
  type Edit,
  type Fields,
} from '@rafta/types';
import { differenceBy, isEqual, sumBy, uniqBy } from 'es-toolkit';
import {
  isAtHand,
  withCompanion,
  withinPageCount,
  type BookDetails,
  type BookFieldName,
} from '../books';
import { seriesKey } from '../collection';
import { changeOwnership } from '../copies';
import type { Today } from '../dates';
import { needsOwner } from '../household';
import { newId } from '../ids';
import type { Library } from '../library';
import { editLoan, openLoanOf, type LoanForm } from '../people';
import { changeStatus, type StatusAnswer } from '../reading';
import { isShelvable } from '../shelving';
import { fold } from '../text';
import { kindCounts, type KindCount } from '../trash';

type Day = Omit<Today, 'day'>;

/** One book's share of a bulk edit: no edits if it is already so, and null if it cannot be. */
export type BulkEdit = (library: Library, book: Book) => Edit[] | null;

export interface BulkPlan {
  edits: Edit[];
  changed: number;
  leftOut: number;
  /** Housemates' books, left out of what only an owner may do. */
  notOwn: number;
}

/** Books that have been deleted meanwhile are passed over. */
export function planBulkEdit(library: Library, ids: readonly string[], edit: BulkEdit): BulkPlan {
  const plan: BulkPlan = { edits: [], changed: 0, leftOut: 0, notOwn: 0 };
  for (const id of ids) {
    const book = library.row('book', id);
    if (!book) continue;
    const edits = edit(library, book);
    if (!edits) plan.leftOut += 1;
    else if (needsOwner(book, edits)) plan.notOwn += 1;
    else if (edits.length > 0) {
      plan.changed += 1;
      plan.edits.push(...edits);
    }
  }
  return plan;
}

export const isMixed = (books: readonly Book[], name: BookFieldName): boolean =>
  withCompanion(name).some((field) => {
    const first = books[0]?.[field];
    return books.some((book) => book[field] !== first && !isEqual(book[field], first));
  });

function setIfChanged(book: Book, set: Partial<Fields<'book'>>): Edit[] {
  const fields = Object.keys(set) as (keyof typeof set)[];
  if (fields.every((field) => isEqual(book[field], set[field]))) return [];
  return [{ entity: 'book', entityId: book.id, set: withinPageCount(book, set) }];
}

/** Sets what `parseBookField` gave for one field. */
export const setField =
  (set: Partial<BookDetails>, today: Day): BulkEdit =>
  (library, book) =>
    set.ownership ? changeOwnership(library, book, set.ownership, today) : setIfChanged(book, set);

/** A book that has a tag in another spelling keeps that one. */
export const changeTags =
  (added: readonly string[], removed: readonly string[]): BulkEdit =>
  (_, book) => {
    const staying = book.tags.filter((tag) => !removed.includes(tag));
    const tags = [...staying, ...differenceBy(uniqBy(added, fold), staying, fold)];
    const fits = RECORD_KINDS.book.schema.shape.tags.safeParse(tags).success;
    return fits ? setIfChanged(book, { tags }) : null;
  };

export const MAX_SERIES_NUMBER = 99_999;

/** Numbers the books in the order given. Each stays in its other series. */
export function numberSeries(ids: readonly string[], name: string, first: number): BulkEdit {
  const numbers = new Map(ids.map((id, index) => [id, String(first + index)]));
  const key = seriesKey(name);
  return (_, book) => {
    const series = book.series.filter((entry) => seriesKey(entry.name) !== key);
    const place = book.series.findIndex((entry) => seriesKey(entry.name) === key);
    series.splice(Math.max(0, place), 0, { name, number: numbers.get(book.id) ?? null });
    return series.length > MAX_SERIES_PER_BOOK ? null : setIfChanged(book, { series });
  };
}

export const setStatus =
  (status: BookStatus, today: Day, answer?: StatusAnswer): BulkEdit =>
  (library, book) =>
    book.status === status ? [] : changeStatus(library, book.id, status, today, answer);

/** For books that were read long ago, which must not count toward this year. */
export const finishUndated =
  (today: Day): BulkEdit =>
  (library, book) =>
    (setStatus('finished', today, 'correction')(library, book) ?? []).map((edit) =>
      edit.entity === 'read' && 'set' in edit && edit.set.finished
        ? { ...edit, set: { ...edit.set, finishedOn: null } }
        : edit,
    );

/** The book keeps its place, and each reader their own reading and writing. */
export const handTo =
  (ownerId: string): BulkEdit =>
  (_, book) =>
    isAtHand(book) ? setIfChanged(book, { ownerId, onlyMe: false }) : null;

export const canLend = (library: Library, book: Book): boolean =>
  isShelvable(book) && !openLoanOf(library, book.id);

export const lendTo =
  (loan: LoanForm): BulkEdit =>
  (library, book) =>
    canLend(library, book) ? [editLoan(newId(), { ...loan, bookId: book.id })] : null;

/** What these books hold, apart from their own reading dates. */
export const contentsOfBooks = (library: Library, books: readonly Book[]): KindCount[] =>
  kindCounts((entity) =>
    entity === 'read' ? 0 : sumBy(books, ({ id }) => library.count(entity, id)),
  );
