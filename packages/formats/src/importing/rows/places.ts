import { isShelvable } from '@rafta/logic/shelving';
import { fold } from '@rafta/logic/text';
import type { Book } from '@rafta/types';
import { isEqual, mapValues } from 'es-toolkit';
import { containerKindOf, readPlaceCells, type NamedPlace } from '../cells/places';
import type { Entry } from './entry';
import type { Conventions, RowCells } from './RowCells';

/** Where the books stand whose rows name no place. */
export type BlankPlaces = 'asAbove' | 'unplaced';

const MAX_FURNITURE_NAME = 80;
const MAX_PATH_LENGTH = 300;
const MIN_BLANK_SHARE = 1 / 3;

/** Under the header "Koli no", "3" is the box "Koli 3". */
function boxOf(row: RowCells): string {
  const name = row.fit(row.first('box'), MAX_FURNITURE_NAME);
  if (!name || containerKindOf(name)) return name;
  const word = /^k(oli|utu)/.test(fold(row.labelled('box')[0] ?? '')) ? 'Koli' : 'Box';
  return /^(\d+|[a-z])$/i.test(name) ? `${word} ${name}` : `${name} (${word})`;
}

const PLACE_FIELDS = ['room', 'bookcase', 'shelf', 'box', 'place'] as const;

export const namesPlaces = ({ positions }: Conventions): boolean =>
  PLACE_FIELDS.some((field) => positions.has(field));

/** "Kindle" and "Audible" say where a book is, but are no furniture. */
export function formatInPlace(
  row: RowCells,
  { room, bookcase, shelf }: NamedPlace,
): Book['format'] | undefined {
  const format = row.conventions.choiceNamed.format(room + bookcase + shelf);
  return format === 'ebook' || format === 'audiobook' ? format : undefined;
}

/** From three columns, from one that holds a path, or from both. */
export function readPlace(row: RowCells): NamedPlace | null {
  const [room = '', bookcase = '', shelf = '', box, path = ''] = PLACE_FIELDS.map((field) =>
    row.fit(field === 'box' ? boxOf(row) : row.first(field), MAX_PATH_LENGTH),
  );
  const names = { room, bookcase, shelf: box || shelf };
  const { kind, ...parts } = readPlaceCells(names, path, row.first('shelfRow'));
  const place = mapValues(parts, (name) => row.fit(name, MAX_FURNITURE_NAME));
  if (kind) return { ...place, kind };
  return Object.values(place).some(Boolean) ? place : null;
}

/** What a place leaves unsaid, from the one above it. */
function continued(place: NamedPlace, above: NamedPlace): NamedPlace {
  const isShelfAbove = (above.kind ?? 'backRow') === 'backRow';
  if (place.bookcase || !isShelfAbove) return { ...place, room: above.room };
  return {
    ...place,
    room: above.room,
    bookcase: above.bookcase,
    shelf: place.shelf || above.shelf,
  };
}

/** A list that starts with a place and never repeats one may name each only once, above its books. */
const mayBeGrouped = (places: readonly (NamedPlace | null)[]): boolean =>
  Boolean(places[0]) &&
  places.filter((place) => !place).length >= places.length * MIN_BLANK_SHARE &&
  places.every((place, at) => !place || !isEqual(place, places[at - 1]));

/**
 * People name a room or bookcase only where it changes, sometimes in a row of its own. A book with
 * no place at all may need asking about.
 */
export function carryPlacesDown(
  entries: readonly Entry[],
  headings: ReadonlyMap<Entry, NamedPlace>,
  blanks: BlankPlaces | undefined,
): void {
  const rows = entries.filter((entry) => entry.book ?? headings.has(entry));
  const places = rows.map((entry) => entry.book?.place ?? headings.get(entry) ?? null);
  let mustAsk = !blanks && mayBeGrouped(places);
  let above: NamedPlace | null = null;
  for (const [index, { book, problems }] of rows.entries()) {
    const place = places[index];
    if (place) above = above && !place.room ? continued(place, above) : place;
    if (!book) continue;
    if (place ?? blanks === 'asAbove') book.place = above;
    else if (mustAsk && isShelvable(book.details)) {
      problems.unshift({ cause: 'ambiguousPlace', value: book.details.title });
      mustAsk = false;
    }
  }
}
