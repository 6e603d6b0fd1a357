import type { BookDetails } from '@rafta/logic/books';
import type { Fields } from '@rafta/types';
import type { ReadFacts } from '../../merging';
import type { NamedPlace } from '../cells/places';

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
  | 'futureDate'
  | 'ambiguousPlace'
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

export type ImportedRead = ReadFacts;

export type ImportedDetails = BookDetails & Pick<Fields<'book'>, 'status' | 'currentPage'>;

export type ImportedLoan = Pick<
  Fields<'loan'>,
  'borrowerName' | 'dueAt' | 'returnedAt' | 'state'
> & { lentAt: string | null };

export interface ImportedBook {
  details: ImportedDetails;
  /** With any series still in it. */
  writtenTitle: string;
  reads: ImportedRead[];
  stars: number | null;
  review: string;
  notes: string[];
  /** Facts that a book has no field for, which go into a note. Any may be empty. */
  asides: Record<'subtitle' | 'volume' | 'rating' | 'contributors', string>;
  /** The columns that the reader keeps in that note too, as "Header: text". */
  kept: readonly string[];
  loan: ImportedLoan | null;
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
