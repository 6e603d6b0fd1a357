import type { Entity, Row } from '@rafta/types';

/**
 * A reader's records as rules and screens read them. Rows and lists are in no order, and keep
 * their identity until they change, so they can key a memo.
 */
export interface Library {
  row<E extends Entity>(entity: E, id: string): Row<E> | undefined;
  rows<E extends Entity>(entity: E): readonly Row<E>[];
  /** The rows under one parent: a shelf's books, a book's notes. Books under `null` are Unplaced. */
  children<E extends Entity>(entity: E, parentId: string | null): readonly Row<E>[];
  /** How many rows there are, in all or under one parent, without listing them. */
  count(entity: Entity, parentId?: string | null): number;
  /** The ids of the books that were added first. An edit to a book costs it nothing. */
  firstBooks(count: number): readonly string[];
  /** The stamp of a note's, quote's or review's text: the `base` of an edit that starts now. */
  textStamp(entity: Entity, id: string): string;
}

/** One row's change. A new row has no `before`, and a deleted one no `after`. */
export type RowUpdate = {
  [E in Entity]: { entity: E; before: Row<E> | undefined; after: Row<E> | undefined };
}[Entity];
