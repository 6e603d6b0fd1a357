import { RECORD_KINDS, SPINE_FIELDS, type Book, type Fields, type SeriesEntry } from '@rafta/types';
import { pick, unionBy } from 'es-toolkit';
import {
  BOOK_FIELD_NAMES,
  BOOK_FIELDS,
  fieldText,
  isAtHand,
  withCompanion,
  type BookFieldName,
} from '../books';
import { seriesKey } from '../collection';
import { maySetField } from '../household';
import { isShelvable } from '../shelving';
import { fold } from '../text';

type BookFields = Partial<Fields<'book'>>;

/** What the merged-away copy said that the book has no room for. */
export type Differences = (BookFieldName | 'shelfId' | 'currentPage')[];

function joinSeries(kept: readonly SeriesEntry[], other: readonly SeriesEntry[]): SeriesEntry[] {
  const all = unionBy(kept, other, ({ name, number }) => `${seriesKey(name)}#${number}`);
  const numbered = all.filter(({ number }) => number).map(({ name }) => seriesKey(name));
  return all.filter(({ name, number }) => number || !numbered.includes(seriesKey(name)));
}

/** The values that say what both copies say in a field, or null where they disagree. */
function combine(kept: Book, other: Book, name: BookFieldName): BookFields | null {
  if (name === 'tags' || name === 'topics' || name === 'series') {
    const joined =
      name === 'series'
        ? joinSeries(kept.series, other.series)
        : unionBy(kept[name], other[name], fold);
    return RECORD_KINDS.book.schema.shape[name].safeParse(joined).success
      ? { [name]: joined }
      : null;
  }
  if (name === 'ownership') return !isAtHand(kept) && isAtHand(other) ? pick(other, [name]) : null;
  if (BOOK_FIELDS[name].onceGone && isAtHand(kept)) return null;
  return fieldText(kept, name) === '' ? pick(other, withCompanion(name)) : null;
}

/** The kept book's values stand, its gaps are filled, and its lists grow. */
export function mergeDetails(
  kept: Book,
  other: Book,
  isNews: (field: string) => boolean,
): { set: BookFields; differences: Differences } {
  const set: BookFields = {};
  const differences: Differences = [];
  for (const name of BOOK_FIELD_NAMES.filter(isNews)) {
    if (['', fieldText(kept, name)].includes(fieldText(other, name))) continue;
    const combined = maySetField(kept, name) ? combine(kept, other, name) : null;
    if (!combined) differences.push(name);
    else if (fieldText(combined, name) !== fieldText(kept, name)) Object.assign(set, combined);
  }
  if (isNews('shelfId') && other.shelfId && other.shelfId !== kept.shelfId) {
    if (kept.shelfId || !isShelvable({ ...kept, ...set })) differences.push('shelfId');
    else Object.assign(set, pick(other, ['shelfId', 'shelfOrder', 'packedFrom']));
  }
  if (isNews('coverUrl') && other.coverUrl && !kept.coverUrl) {
    Object.assign(set, pick(other, ['coverUrl', 'coverColor']));
  }
  if (SPINE_FIELDS.some(isNews) && other.spineUrl && !kept.spineShape) {
    Object.assign(set, pick(other, SPINE_FIELDS));
  }
  // So that importing the same file again finds the book.
  if (other.sourceKey && !kept.sourceKey) set.sourceKey = other.sourceKey;
  return { set, differences };
}
