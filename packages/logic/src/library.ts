import {
  trashEdit,
  type Model,
  type RecordSource,
  type RowReader,
  type RowUpdate as RowUpdateOf,
} from '@rafta/sync';
import type { Edit, Entity, FieldValues, Row } from '@rafta/types';

export type Rows = { [E in Entity]: Row<E> };

/** A block of rows as the search prepared it, in parts. */
export type SearchText = readonly string[];

/** A book as the index of words holds it, with its indexed fields in search form. */
export interface IndexedBook {
  id: string;
  brevity: number;
  texts: string[];
}

/** What takes every row to work out, as it was worked out before this start. */
export interface Kept {
  unplacedBooks: number;
  goneBooks: number;
  /** Read it with `keptOpening`. */
  opening(): unknown;
  searchTexts(entity: 'book' | 'quote' | 'note'): Iterable<SearchText>;
  /** The books whose title and authors may fit the query. None where it has no word to go by. */
  indexedBooks(query: string): IndexedBook[];
}

/**
 * A reader's records as rules and screens read them. `children` gives a shelf's books or a book's
 * notes; the books under `null` have no shelf. Its rows lack whatever is in the trash.
 */
export interface Library extends RowReader<Rows>, RecordSource<Entity> {
  readonly model: Model<Entity>;
  /** Only while a snapshot stands in for records that are still loading. */
  readonly kept?: Kept;
  /** The ids of the reader's own books that were added first. Cached until one comes or goes. */
  firstBooks(count: number): readonly string[];
  /** Leaves out housemates' books, as the plan's limits do. */
  ownBookCount(): number;
  /** The stamp of a note's, quote's or review's text: the `base` of an edit that starts now. */
  textStamp(entity: Entity, id: string): string;
}

export type RowUpdate = RowUpdateOf<Rows>;

/**
 * How the app deletes: the record waits in Recently deleted, with all that belongs to it. `alsoSet`
 * goes in the same change, where it is not taken for work that the deleting device had not seen.
 */
export function trash(library: Library, entity: Entity, id: string, alsoSet?: FieldValues): Edit[] {
  const record = library.row(entity, id) && library.record(entity, id);
  if (!record) return [];
  const edit = trashEdit(library.model, library, record, new Date().toISOString());
  return [{ ...edit, set: { ...edit.set, ...alsoSet } } as Edit];
}

/** For what goes as part of another action, and so is not listed in Recently deleted. */
export const autoTrash = (library: Library, entity: Entity, id: string): Edit[] =>
  trash(library, entity, id, { autoTrashed: true });
