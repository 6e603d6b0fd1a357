import type { RowReader, RowUpdate as RowUpdateOf } from '@rafta/sync';
import type { Entity, Row } from '@rafta/types';

export type Rows = { [E in Entity]: Row<E> };

/**
 * A reader's records as rules and screens read them. `children` gives a shelf's books or a book's
 * notes; the books under `null` are Unplaced.
 */
export interface Library extends RowReader<Rows> {
  /** The ids of the books that were added first. Cached until a book is added or deleted. */
  firstBooks(count: number): readonly string[];
  /** The stamp of a note's, quote's or review's text: the `base` of an edit that starts now. */
  textStamp(entity: Entity, id: string): string;
}

export type RowUpdate = RowUpdateOf<Rows>;
