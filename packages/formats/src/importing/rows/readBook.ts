import { MAX_PAGE } from '@rafta/types';
import { readIsbnCells } from '../cells/isbnCell';
import { readLanguage } from '../cells/languages';
import { readRating, readYear } from '../cells/numbers';
import type { ImportedBook, ImportedDetails, NamedPlace } from './entry';
import { readHistory } from './history';
import { readLabels } from './labels';
import { readPeople } from './people';
import type { RowCells } from './RowCells';

const MOST_CHARACTERS = { title: 500, publisher: 200, furniture: 80 };

function isbnOf(row: RowCells): string | null {
  const cells = row.all('isbn');
  const finding = readIsbnCells(cells);
  if (finding?.fault) row.flag(finding.fault, finding.isbn ?? cells[0] ?? '');
  return finding?.isbn ?? null;
}

function publisherOf(row: RowCells): string | null {
  const name = row.first('publisher') || row.first('publication').replace(/[(,][^]*/, '');
  return row.fit(name, MOST_CHARACTERS.publisher) || null;
}

function yearOf(row: RowCells): number | null {
  const text = row.first('year');
  const year = text ? readYear(text) : null;
  return Number.isNaN(year) ? row.flag('badNumber', text) : year;
}

function languageOf(row: RowCells): string | null {
  const text = row.first('language');
  return text ? (readLanguage(text) ?? row.flag('unknownLanguage', text)) : null;
}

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
    row.fit(name || (steps.shift() ?? ''), MOST_CHARACTERS.furniture),
  );
  return { room, bookcase, shelf };
}

/** The book in a row, within every limit of the records that it will become. Null without a title. */
export function readBook(row: RowCells): ImportedBook | null {
  const title = row.fit(row.first('title'), MOST_CHARACTERS.title);
  if (!title) return null;
  const { authors, translators, others } = readPeople(row);
  const { stated, tags, owned } = readLabels(row);
  const { stars, original } = ratingOf(row);
  const { status, reads } = readHistory(row, stated, stars !== null);
  const pageCount = row.count('pageCount', MAX_PAGE);
  const pageReached = row.count('currentPage', pageCount ?? MAX_PAGE);
  const details: ImportedDetails = {
    title,
    authors,
    translators,
    isbn: isbnOf(row),
    publisher: publisherOf(row),
    year: yearOf(row),
    language: languageOf(row),
    pageCount,
    tags,
    status,
    currentPage: (status === 'finished' ? pageCount : null) ?? pageReached ?? 0,
  };
  return {
    details,
    reads,
    stars,
    review: row.all('review').join('\n\n'),
    notes: [...row.all('notes')],
    asides: { subtitle: row.first('subtitle'), rating: original, contributors: others.join(', ') },
    place: placeOf(row),
    owned,
  };
}
