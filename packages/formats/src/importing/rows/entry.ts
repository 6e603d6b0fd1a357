import type { BookDetails } from '@rafta/logic/books';
import type { Fields } from '@rafta/types';

/** Why a row gives no book. */
export type SkipCause =
  'noTitle' | 'extraCells' | 'notABook' | 'deletedThere' | 'repeatedHeader' | 'totalRow';

/** What was wrong with one cell of a row that still gives a book. */
type FlawCause =
  | 'heading'
  | 'garbled'
  | 'ambiguousNames'
  | 'isbnRounded'
  | 'isbnCheckDigit'
  | 'notAnIsbn'
  | 'badDate'
  | 'ambiguousDate'
  | 'startAfterFinish'
  | 'badNumber'
  | 'badRating'
  | 'unknownStatus'
  | 'unknownLanguage'
  | 'unknownChoice'
  | 'shortened';

export interface Problem {
  cause: SkipCause | FlawCause;
  /** The start of the text that caused it. */
  value: string;
}

export type ImportedRead = Pick<Fields<'read'>, 'startedOn' | 'finishedOn' | 'finished'>;

export type ImportedDetails = BookDetails & Pick<Fields<'book'>, 'status' | 'currentPage'>;

/** Any part may be empty. */
export type NamedPlace = Record<'room' | 'bookcase' | 'shelf', string>;

export interface ImportedBook {
  details: ImportedDetails;
  reads: ImportedRead[];
  stars: number | null;
  review: string;
  notes: string[];
  /** Facts that a book has no field for, which go into a note. Any may be empty. */
  asides: Record<'subtitle' | 'rating' | 'contributors', string>;
  place: NamedPlace | null;
  /** Whether the file says that the reader owns it. */
  owned: boolean;
}

/** What became of a row. One that counts several copies has an entry for each. */
export interface Entry {
  /** As a spreadsheet numbers it. */
  row: number;
  book: ImportedBook | null;
  problems: Problem[];
}
