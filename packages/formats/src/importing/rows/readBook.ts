import { BOOK_COLUMNS, splitSeriesSuffix, type BookColumn } from '@rafta/logic/books';
import { MAX_PAGE } from '@rafta/types';
import { withSeries } from '../../merging';
import { readRating } from '../cells/numbers';
import type { Format } from '../formats/format';
import { hasColumnFor, readCompanions, readDetail, readSeriesNumber } from './details';
import type { ImportedBook, ImportedDetails } from './entry';
import { readHistory } from './history';
import { readLabels, withAbandonedTag } from './labels';
import { readPeople, ROLES } from './people';
import { formatInPlace, namesPlaces, readPlace } from './places';
import { impliedOwnership, readLoan } from './possession';
import { RowCells, type Conventions } from './RowCells';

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

const ARTICLE_LAST = /^(.+), (the|an?)$/i;

/** Takes out of a title what other apps and people add to it. */
function tidyTitle(details: ImportedDetails, { app, articleLast }: Format): void {
  if (app === 'Rafta' || !(articleLast ?? details.title.endsWith(')'))) return;
  const { title, series } = splitSeriesSuffix(details.title);
  details.title = articleLast ? title.replace(ARTICLE_LAST, '$2 $1') : title;
  if (series.length > 0) details.series = withSeries(details.series, series);
}

/** A number that has no series, or that none can hold: "7D". Calibre writes 1.0 for no series. */
function volumeOf(row: RowCells): string {
  const number = row.first('seriesNumber');
  const isUsed = !number || number === '1.0' || (row.first('series') && readSeriesNumber(row));
  return isUsed ? '' : number;
}

/** Most of a book's fields have no column in a given table, so they are the same in every row. */
interface DetailsPlan {
  blank: Partial<Record<keyof ImportedDetails, unknown>>;
  inTable: BookColumn[];
  hasPlaces: boolean;
}

const READ_APART: readonly BookColumn[] = ['title', 'tags', 'pageCount', ...ROLES];

export function planDetails(conventions: Conventions): DetailsPlan {
  const row = new RowCells([], conventions);
  const fields = Object.fromEntries(BOOK_COLUMNS.map((name) => [name, readDetail(row, name)]));
  return {
    blank: { status: null, currentPage: 0, ...readCompanions(row), ...fields },
    hasPlaces: namesPlaces(conventions),
    inTable: BOOK_COLUMNS.filter(
      (name) => hasColumnFor(conventions, name) && !READ_APART.includes(name),
    ),
  };
}

/** The book in a row, within every limit of the records that it will become. Null without a title. */
export function readBook(
  row: RowCells,
  { blank, inTable, hasPlaces }: DetailsPlan,
): ImportedBook | null {
  const title = readDetail(row, 'title');
  if (!title) return null;
  const { credited, others } = readPeople(row);
  const { stated, tags, owned } = readLabels(row);
  const { stars, original } = ratingOf(row);
  const { status, reads, isStopUndated } = readHistory(row, stated, stars !== null);
  const pageCount = readDetail(row, 'pageCount');
  const pageReached = row.count('currentPage', pageCount ?? MAX_PAGE);

  const fields = { ...blank };
  Object.assign(fields, credited, readCompanions(row));
  for (const name of inTable) fields[name] = readDetail(row, name);
  const details = fields as ImportedDetails;
  details.title = title;
  details.tags = isStopUndated ? withAbandonedTag(row, tags) : tags;
  details.pageCount = pageCount;
  tidyTitle(details, row.conventions.format);
  if (details.ownership === 'owned') {
    details.ownership = impliedOwnership(row) ?? (owned === false ? 'neverOwned' : 'owned');
  }
  const place = hasPlaces ? readPlace(row) : null;
  const format = place && formatInPlace(row, place);
  if (format) details.format = format;
  details.status = status;
  details.currentPage = (status === 'finished' ? pageCount : null) ?? pageReached ?? 0;
  return {
    details,
    writtenTitle: title,
    reads,
    stars,
    review: row.all('review').join('\n\n'),
    notes: [...row.all('notes')],
    asides: {
      subtitle: row.first('subtitle'),
      volume: volumeOf(row),
      rating: original,
      contributors: others.join(', '),
    },
    kept: row.labelled('kept'),
    place: format ? null : place,
    loan: readLoan(row),
    owned: owned ?? false,
  };
}
