import { isAutoTrashed, isTrashed, ownersOf, type Hidden } from '@rafta/sync';
import { LIMITS, type Entity, type FieldValues, type Row } from '@rafta/types';
import { clamp } from 'es-toolkit';
import { DAY_MS } from '../dates';
import type { Library } from '../library';
import { compareKeys, fold, foldedWords } from '../text';
import { reviewOf } from '../writing';
import { trashedFrontOf } from './backRows';

/**
 * The kinds that Recently deleted lists and that expire. The others hold nothing to recover: once
 * trashed they stay hidden until they are written again, or go with what they belong to.
 */
export const TRASH_ENTITIES = [
  'room',
  'bookcase',
  'shelf',
  'book',
  'quote',
  'note',
  'review',
  'read',
  'readingSession',
  'bookmark',
  'bookPhoto',
  'loan',
  'wishItem',
  'savedFilter',
] as const satisfies Entity[];
export type TrashEntity = (typeof TRASH_ENTITIES)[number];

export const isTrashEntity = (entity: Entity): entity is TrashEntity =>
  TRASH_ENTITIES.some((listed) => listed === entity);

export interface RecordRef {
  entity: Entity;
  id: string;
}

export type RowOfKind = { [E in TrashEntity]: { entity: E; row: Row<E> } }[TrashEntity];

/** A row that the trash hides, with its kind. */
export type TrashItem = {
  [E in TrashEntity]: { entity: E; id: string; row: Hidden<Row<E>> };
}[TrashEntity];

export function trashItemOf(library: Library, { entity, id }: RecordRef): TrashItem | undefined {
  const row = isTrashEntity(entity) ? library.hiddenRow(entity, id) : undefined;
  return row && ({ entity, id, row } as TrashItem);
}

/** Every record that is itself in the trash, owners before what belongs to them. */
export const allTrashed = (library: Library): TrashItem[] =>
  TRASH_ENTITIES.flatMap((entity) =>
    library
      .hiddenRows(entity)
      .filter((row) => row.trashedAt !== null)
      .map((row) => ({ entity, id: row.id, row }) as TrashItem),
  );

/** A back row whose shelf has left the trash without it is listed by itself. */
export function isUnlisted(library: Library, { entity, id }: RecordRef): boolean {
  const record = library.record(entity, id);
  if (!record || !isAutoTrashed(record)) return false;
  return entity !== 'shelf' || trashedFrontOf(library, record) !== undefined;
}

/** What readers deleted, in the same order. It leaves out what only went along. */
export const trashItems = (library: Library): TrashItem[] =>
  allTrashed(library).filter((item) => !isUnlisted(library, item));

export const latestDeletedFirst = (items: readonly TrashItem[]): TrashItem[] =>
  items.slice().sort((a, b) => compareKeys(b.row.trashedAt ?? '', a.row.trashedAt ?? ''));

/** Rounded up, and within bounds however wrong this device's clock is. */
export function daysLeft({ row }: TrashItem, now: number): number {
  const daysPast = Math.floor((now - Date.parse(row.trashedAt ?? '')) / DAY_MS);
  return clamp(LIMITS.trashDays - daysPast, 1, LIMITS.trashDays);
}

/** The trashed records that this one belongs to, innermost first. Restoring it restores them. */
export function trashedOwners(library: Library, { entity, id }: RecordRef): TrashItem[] {
  const record = library.record(entity, id);
  const owners = record ? ownersOf(library.model, library, record) : [];
  return owners.filter(isTrashed).flatMap((owner) => trashItemOf(library, owner) ?? []);
}

/** Whether restoring it would send the book's present review to the trash. */
export const replacesReview = (library: Library, item: TrashItem): boolean =>
  item.entity === 'review' && reviewOf(library, item.row.bookId) !== undefined;

const SEARCHED_FIELDS = ['title', 'authors', 'isbn', 'name', 'label', 'text', 'borrowerName'];

/** The items that hold every word of the query. Yields after each, as there may be thousands. */
export function* searchTrash(
  items: readonly TrashItem[],
  query: string,
): Generator<void, TrashItem[]> {
  const words = foldedWords(query);
  const found: TrashItem[] = [];
  for (const item of items) {
    const fields: FieldValues = item.row;
    const text = fold(SEARCHED_FIELDS.map((field) => fields[field]).join(' '));
    if (words.every((word) => text.includes(word))) found.push(item);
    yield;
  }
  return found;
}
