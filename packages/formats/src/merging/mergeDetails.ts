import {
  BOOK_FIELD_NAMES,
  BOOK_FIELDS,
  isEmptyValue,
  splitSeriesSuffix,
  withCompanion,
  type BookDetails,
  type BookFieldName,
} from '@rafta/logic/books';
import { maySetField } from '@rafta/logic/household';
import type { Library } from '@rafta/logic/sync';
import { isEditedSinceCreation } from '@rafta/logic/undo';
import { RECORD_KINDS, type Book } from '@rafta/types';
import { differenceBy, isEqual, pick } from 'es-toolkit';
import { isSamePublisher } from './findCopies';
import { datesAgree } from './pairReads';
import { looseKey, numbersDiffer, withSeries } from './comparing';

/** What to set, a conflict, or null where the other side adds nothing. */
type Outcome = Partial<BookDetails> | 'differs' | null;

const { defaults, schema } = RECORD_KINDS.book;

const isUnstated = (details: BookDetails, name: BookFieldName): boolean =>
  isEmptyValue(details[name]) || details[name] === (defaults as Partial<BookDetails>)[name];

/** "Print" and "owned" are mere defaults only in an imported book that stands on no shelf. */
function isGap(book: Book, name: BookFieldName, other: BookDetails): boolean {
  if (!isUnstated(book, name)) return false;
  if (name === 'pageCount') return (other.pageCount ?? 0) >= book.currentPage;
  if (name === 'format' && book.binding) return false;
  return (name !== 'format' && name !== 'ownership') || (book.sourceKey !== null && !book.shelfId);
}

function compareLists(name: BookFieldName, mine: string[], theirs: string[]): Outcome {
  const added = differenceBy(theirs, mine, looseKey);
  if (added.length === 0) return null;
  if (BOOK_FIELDS[name].type === 'names') {
    return differenceBy(mine, theirs, looseKey).length > 0 ? 'differs' : { [name]: theirs };
  }
  const all = [...mine, ...added];
  return schema.shape[name].safeParse(all).success ? { [name]: all } : 'differs';
}

function saysNoMore(book: Book, name: BookFieldName, other: BookDetails): boolean {
  const [mine, theirs] = [String(book[name]), String(other[name])];
  if (name === 'publisher') return isSamePublisher(mine, theirs);
  const isText = ['text', 'paragraph'].includes(BOOK_FIELDS[name].type);
  return isText && looseKey(splitSeriesSuffix(mine).title) === looseKey(theirs);
}

function compare(book: Book, name: BookFieldName, other: BookDetails): Outcome {
  const [mine, theirs] = [book[name], other[name]];
  if (mine === theirs || isUnstated(other, name) || isEqual(mine, theirs)) return null;
  if (isGap(book, name, other)) return pick(other, withCompanion(name));
  if (name === 'series') {
    if (numbersDiffer(book.series, other.series)) return 'differs';
    const series = withSeries(book.series, other.series);
    return isEqual(series, book.series) ? null : { series };
  }
  if (Array.isArray(mine)) return compareLists(name, mine as string[], theirs as string[]);
  if (name === 'acquiredOn' && datesAgree(book.acquiredOn, other.acquiredOn)) {
    return String(theirs).length > String(mine).length ? pick(other, [name]) : null;
  }
  return saysNoMore(book, name, other) ? null : 'differs';
}

interface MergedDetails {
  /** Overwrites nothing. */
  set: Partial<BookDetails>;
  gained: BookFieldName[];
  differing: BookFieldName[];
}

/** What another description of a book adds to it. A field that the reader emptied is no gap. */
export function mergeDetails(library: Library, book: Book, other: BookDetails): MergedDetails {
  const merged: MergedDetails = { set: {}, gained: [], differing: [] };
  for (const name of BOOK_FIELD_NAMES) {
    const outcome = compare(book, name, other);
    if (!outcome || !maySetField(book, name)) continue;
    const wasEmptied =
      isUnstated(book, name) && isEditedSinceCreation(library.record('book', book.id), name);
    if (outcome === 'differs' || wasEmptied) merged.differing.push(name);
    else {
      merged.gained.push(name);
      Object.assign(merged.set, outcome);
    }
  }
  return merged;
}
