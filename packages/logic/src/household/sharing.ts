// What the members of a household see of each other's records. Whatever is not listed is private.
import { isLive } from '@rafta/sync';
import type { Entity, Fields, SyncedRecord } from '@rafta/types';

const TRASH = ['trashedAt', 'autoTrashed'] as const;

/** What a reader keeps of a book that they lose sight of. */
export const EDITION_FIELDS = [
  'title',
  'authors',
  'translators',
  'isbn',
  'publisher',
  'year',
  'language',
  'pageCount',
  'coverUrl',
  'coverColor',
  'topics',
  'series',
  'originalTitle',
  'edition',
  'printedYear',
  'pagination',
  'format',
  'reference',
] as const;

const COPY_FIELDS = [
  'addedAt',
  'shelfId',
  'shelfOrder',
  'packedFrom',
  'ownership',
  'binding',
  'condition',
  'signed',
  'acquiredOn',
  'acquiredFrom',
  'partedOn',
  'partedTo',
  'price',
  'currency',
  'copyNote',
  'twinClaim',
  'spineShape',
  'spineUrl',
  'spineColor',
  'spineDrawn',
] as const;

const SHARED_FIELDS: { [E in Entity]?: readonly (keyof Fields<E>)[] } = {
  room: ['name', 'order', ...TRASH],
  bookcase: ['roomId', 'name', 'order', 'kind', 'sortedBy', ...TRASH],
  shelf: ['bookcaseId', 'label', 'order', 'behindId', 'checkedAt', ...TRASH],
  roomObject: ['roomId', 'type', 'x', 'depth', ...TRASH],
  book: [...EDITION_FIELDS, ...COPY_FIELDS],
  loan: ['bookId', 'borrowerName', 'lentAt', 'dueAt', 'returnedAt', 'state', ...TRASH],
  bookPhoto: ['bookId', 'coverUrl', 'createdAt', ...TRASH],
};

export const isSharedKind = (entity: Entity): boolean => entity in SHARED_FIELDS;

export const sharedFieldsOf = (entity: Entity): readonly string[] => SHARED_FIELDS[entity] ?? [];

/** A book that was never owned tells only what its reader has read, so it is private too. */
export const isSharedBook = (book: SyncedRecord | undefined): boolean =>
  isLive(book) && !book?.fields.onlyMe && book?.fields.ownership !== 'neverOwned';

/** Only a book's owner deletes it, parts with it, hands it over or hides it. */
export const OWNER_ONLY_FIELDS: readonly (keyof Fields<'book'>)[] = [
  'ownerId',
  'onlyMe',
  'ownership',
  'partedOn',
  'partedTo',
  'mergedInto',
  'twinClaim',
  'seenAtTrash',
  ...TRASH,
];
