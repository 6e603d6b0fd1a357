import type { NameStyle } from '../cells/names';
import {
  BOOK_FIELDS,
  bookColumnsWith,
  isBookColumn,
  type BookColumn,
  type FieldType,
} from '@rafta/logic/books';

/** What a column can hold besides a book's details, by the detail that it is offered after. */
const OTHER_FIELDS = {
  title: ['subtitle'],
  authors: ['surname', 'coauthors'],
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
    'kept',
  ],
  tags: [
    'room',
    'bookcase',
    'shelf',
    'shelfRow',
    'box',
    'place',
    'owned',
    'copies',
    'lentTo',
    'lentOn',
    'dueOn',
    'returned',
    'borrowedFrom',
  ],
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
  /** When it entered the other app, which stands in for the date acquired. */
  | 'addedOn'
  | 'notOwned'
  | 'formerlyOwned'
  | 'medium'
  | 'deleted';

const LIST_TYPES: readonly FieldType[] = ['names', 'tags', 'isbn'];
const LIST_FIELDS: readonly Field[] = [
  'coauthors',
  'contributors',
  'collections',
  'review',
  'notes',
  'kept',
  'notOwned',
  'status',
  'startedOn',
  'finishedOn',
  'topics',
];

export const takesSeveralColumns = (field: Field): boolean =>
  LIST_FIELDS.includes(field) ||
  (field !== 'authors' && isBookColumn(field) && LIST_TYPES.includes(BOOK_FIELDS[field].type));

/** What each column of a table holds, from the left. Null is left out. */
export type Columns = readonly (Field | null)[];

export interface Format {
  /** The app that writes it. A reader's own sheet has none. */
  app: string | null;
  /** Headers that only this app writes, alone or together as "A + B". Any one is enough. */
  marks: readonly string[];
  /** Those that a reader's own sheet may have need no mention. */
  headers: Partial<Record<Field, readonly string[]>>;
  /** Its headers that do not mean what they would in a reader's own sheet. */
  unused?: readonly string[];
  names: NameStyle;
  /** Where the authors' column is written otherwise than the other names. */
  authorNames?: NameStyle;
  /** It writes "Hobbit, The". */
  articleLast?: true;
  /** Its text may hold HTML tags and entities. */
  html?: true;
  /** Takes the app's own escapes and placeholders out of a cell. */
  cleanCell?: (cell: string) => string;
  /** It has no status, so a rating is the sign that a book was read. */
  ratedMeansRead?: true;
}
