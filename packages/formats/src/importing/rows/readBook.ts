import { BOOK_COLUMNS, type BookColumn } from '@rafta/logic/books';
import { MAX_PAGE } from '@rafta/types';
import { readRating } from '../cells/numbers';
import { hasColumnFor, readCompanions, readDetail } from './details';
import type { ImportedBook, ImportedDetails, NamedPlace } from './entry';
import { readHistory } from './history';
import { readLabels } from './labels';
import { readPeople } from './people';
import { RowCells, type Conventions } from './RowCells';

const MAX_FURNITURE_NAME = 80;

/** Whole stars, rounded half up, and the rating as it was given where they lose something of it. */
function ratingOf(row: RowCells): { stars: number | null; original: string } {
  const text = row.first('stars');
  const rating = text ? readRating(text) : { value: 0 };
  const outOf = rating?.outOf ?? row.conventions.ratingScale;
  if (!rating || rating.value > outOf)
    return { stars: row.flag('badRating', text), original: text };
  if (rating.value === 0) return { stars: null, original: '' };
  const stars = Math.max(1, Math.round((rating.value * 5) / outOf));
  return { stars, original: stars === rating.value ? '' : `${rating.value}/${outOf}` };
}

/** From three columns, or from one that reads "Salon › Pencere yanı › Raf 2". */
function placeOf(row: RowCells): NamedPlace | null {
  const named = [row.first('room'), row.first('bookcase'), row.first('shelf')];
  const path = row.first('place');
  if (!path && !named.some(Boolean)) return null;
  const steps = path.split(/[›>/,]| [-–] /);
  const [room = '', bookcase = '', shelf = ''] = named.map((name) =>
    row.fit(name || (steps.shift() ?? ''), MAX_FURNITURE_NAME),
  );
  return { room, bookcase, shelf };
}

/** Most of a book's fields have no column in a given table, so they are the same in every row. */
interface DetailsPlan {
  blank: Partial<Record<keyof ImportedDetails, unknown>>;
  inTable: BookColumn[];
}

export function planDetails(conventions: Conventions): DetailsPlan {
  const row = new RowCells([], conventions);
  const fields = Object.fromEntries(BOOK_COLUMNS.map((name) => [name, readDetail(row, name)]));
  return {
    blank: { status: null, currentPage: 0, ...readCompanions(row), ...fields },
    inTable: BOOK_COLUMNS.filter((name) => hasColumnFor(conventions, name)),
  };
}

/** The book in a row, within every limit of the records that it will become. Null without a title. */
export function readBook(row: RowCells, { blank, inTable }: DetailsPlan): ImportedBook | null {
  const title = readDetail(row, 'title');
  if (!title) return null;
  const { credited, others } = readPeople(row);
  const { stated, tags, owned } = readLabels(row);
  const { stars, original } = ratingOf(row);
  const { status, reads } = readHistory(row, stated, stars !== null);
  const pageCount = readDetail(row, 'pageCount');
  const pageReached = row.count('currentPage', pageCount ?? MAX_PAGE);

  const known = Object.assign(credited, { title, tags, pageCount });
  const details = { ...blank };
  Object.assign(details, known, readCompanions(row));
  for (const name of inTable) if (!(name in known)) details[name] = readDetail(row, name);
  details.status = status;
  details.currentPage = (status === 'finished' ? pageCount : null) ?? pageReached ?? 0;
  return {
    details: details as ImportedDetails,
    reads,
    stars,
    review: row.all('review').join('\n\n'),
    notes: [...row.all('notes')],
    asides: { subtitle: row.first('subtitle'), rating: original, contributors: others.join(', ') },
    place: placeOf(row),
    owned,
  };
}
