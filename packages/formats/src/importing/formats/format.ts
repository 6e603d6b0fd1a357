import type { NameStyle } from '../cells/names';
import { bookColumnsWith, type BookColumn } from '@rafta/logic/books';

/** What a column can hold besides a book's details, by the detail that it is offered after. */
const OTHER_FIELDS = {
  title: ['subtitle'],
  authors: ['surname'],
  pageCount: [
    'status',
    'currentPage',
    'stars',
    'startedOn',
    'finishedOn',
    'reads',
    'readCount',
    'review',
    'notes',
  ],
  tags: ['room', 'bookcase', 'shelf', 'place', 'owned', 'copies'],
  series: ['seriesNumber'],
  price: ['currency'],
} as const;
export type OtherField = (typeof OTHER_FIELDS)[keyof typeof OTHER_FIELDS][number];

/** What a reader can say that a column holds, in the order offered. */
export const MATCHABLE_FIELDS = bookColumnsWith<OtherField>(OTHER_FIELDS);

export type Field =
  | BookColumn
  | OtherField
  /** People who may or may not be authors, with their roles in brackets or in a column apart. */
  | 'contributors'
  | 'roles'
  /** A list that mixes statuses with the reader's own labels. */
  | 'collections'
  /** "Publisher (1999), Edition: 2, 320 pages". */
  | 'publication'
  | 'stoppedOn'
  /** Only evidence of the order of day and month. */
  | 'addedOn'
  | 'medium'
  | 'deleted';

/** What each column of a table holds, from the left. Null is left out. */
export type Columns = readonly (Field | null)[];

export interface Format {
  /** The app that writes it. A reader's own sheet has none. */
  app: string | null;
  /** Headers that together only this app writes. */
  marks: readonly string[];
  headers: Partial<Record<Field, readonly string[]>>;
  names: NameStyle;
  /** Its text may hold HTML tags and entities. */
  html?: true;
  /** It has no status, so a rating is the sign that a book was read. */
  ratedMeansRead?: true;
}
