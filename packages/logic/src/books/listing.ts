import type { Book } from '@rafta/types';
import type { Library } from '../library';
import { countConditions, countValues, filterBooks, type BookFilter } from './filters';
import { goneBooks, isGone } from './ownership';
import { sectionsOf, type BookSection } from './sections';
import type { BookSort } from './sorting';

export interface ListView {
  sort: BookSort;
  reversed: boolean;
  filter: BookFilter;
}

export const FIRST_LIST_VIEW: ListView = { sort: 'added', reversed: false, filter: {} };

export const isFirstListView = ({ sort, reversed, filter }: ListView): boolean =>
  sort === FIRST_LIST_VIEW.sort && !reversed && countConditions(filter) === 0;

/** The list of all books. */
export interface BookListing {
  sort: BookSort;
  /** Missing where the sections hold only the first of them. */
  books?: readonly Book[];
  sections: BookSection[];
  count: number;
  /** How many pass the filters, whatever their status. */
  total: number;
  byStatus: Record<string, number>;
}

export function listBooks(library: Library, sorted: readonly Book[], view: ListView): BookListing {
  const { sort, reversed, filter } = view;
  const hidesGone = !filter.ownership && goneBooks(library).length > 0;
  const present = hidesGone ? sorted.filter((book) => !isGone(book)) : sorted;
  const filtered = filterBooks(library, present, { ...filter, status: undefined });
  const listed = filterBooks(library, filtered, { status: filter.status });
  const sections = sectionsOf(listed, sort, reversed);
  return {
    sort,
    books: reversed ? sections.flatMap(({ books }) => books) : listed,
    sections,
    count: listed.length,
    total: filtered.length,
    byStatus: Object.fromEntries(countValues(library, filtered, 'status')),
  };
}

/** As many small covers as fill a tablet. */
const OPENING_BOOKS = 60;

/** What it takes to draw the list's first screen. */
export function openingOf(listing: BookListing): BookListing {
  let room = OPENING_BOOKS;
  const sections = listing.sections.map((section) => {
    const books = section.books.slice(0, room);
    room -= books.length;
    return { ...section, books };
  });
  return { ...listing, books: undefined, sections };
}

/** During a start, the opening of the list in its first view. */
export const keptOpening = ({ kept }: Library): BookListing | undefined =>
  kept?.opening() as BookListing | undefined;
