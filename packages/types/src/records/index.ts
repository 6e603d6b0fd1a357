import type * as z from 'zod';
import { dismissal } from './dismissal';
import { highlightLog } from './highlightLog';
import { housemate, housemateWish } from './household';
import type { RecordKind } from './kind';
import { book, bookcase, bookPhoto, room, shelf } from './library';
import { loan } from './loan';
import {
  bookmark,
  earnedDay,
  goal,
  pdfPosition,
  queuedBook,
  read,
  readingSession,
  yearGoal,
} from './reading';
import { roomObject } from './roomObject';
import { savedFilter } from './savedFilter';
import { wishItem } from './wishItem';
import { note, quote, review } from './writing';

/** Every kind of record that syncs. Each stands after the kinds that it refers to. */
export const RECORD_KINDS = {
  room,
  bookcase,
  shelf,
  book,
  loan,
  dismissal,
  roomObject,
  read,
  readingSession,
  goal,
  yearGoal,
  queuedBook,
  earnedDay,
  quote,
  note,
  review,
  highlightLog,
  bookmark,
  pdfPosition,
  wishItem,
  savedFilter,
  bookPhoto,
  housemate,
  housemateWish,
} as const;

export type Entity = keyof typeof RECORD_KINDS;
export const ENTITIES = Object.keys(RECORD_KINDS) as [Entity, ...Entity[]];

/** The kinds that only the server writes. */
export const SERVER_ENTITIES = ['housemate', 'housemateWish'] as const satisfies Entity[];
export type WritableEntity = Exclude<Entity, (typeof SERVER_ENTITIES)[number]>;

export const isWritable = (entity: Entity): entity is WritableEntity =>
  !SERVER_ENTITIES.some((each) => each === entity);
export const WRITABLE_ENTITIES = ENTITIES.filter(isWritable);

/** The fields of other kinds that only the server writes. A change's values for them are ignored. */
export const SERVER_FIELDS: readonly string[] = ['fromHousemate', 'readBy', 'keptAt', 'ownDetails'];

/** The kinds whose `coverUrl` names a picture on the server. */
export const PICTURED_ENTITIES = ['book', 'bookPhoto'] as const satisfies Entity[];

export function kindOf(entity: WritableEntity): RecordKind<WritableEntity>;
export function kindOf(entity: Entity): RecordKind<Entity>;
export function kindOf(entity: Entity): RecordKind<Entity> {
  return RECORD_KINDS[entity];
}

export type Fields<E extends Entity> = z.output<(typeof RECORD_KINDS)[E]['schema']>;

/** A record as screens and rules read it. */
export type Row<E extends Entity> = Readonly<Fields<E> & { id: string }>;

export type Room = Row<'room'>;
export type Bookcase = Row<'bookcase'>;
export type Shelf = Row<'shelf'>;
export type Book = Row<'book'>;

export {
  BOOK_STATUSES,
  BOOKCASE_KINDS,
  MAX_SERIES_PER_BOOK,
  SHELF_SORTS,
  type BookcaseKind,
  type BookStatus,
  type PackedFrom,
  type SeriesEntry,
  type ShelfSort,
  type SpineShape,
} from './library';
export * from './pictures';
export { YEAR_GOAL_UNITS } from './reading';
export { HIGHLIGHT_LOG_LIMITS, type LoggedHighlight } from './highlightLog';
export { ROOM_OBJECT_TYPES, type RoomObjectType } from './roomObject';
export { TEXT_LIMITS } from './writing';
