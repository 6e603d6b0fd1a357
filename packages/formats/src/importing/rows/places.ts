import { typedLine } from '@rafta/logic/books';
import { fold } from '@rafta/logic/text';
import { isEqual, mapValues } from 'es-toolkit';
import { containerKindOf, readPlaceCells, type NamedPlace } from '../cells/places';
import type { Entry } from './entry';
import type { RowCells } from './RowCells';

/** Where the books stand whose rows name no place. */
export type BlankPlaces = 'asAbove' | 'unplaced';

const MAX_FURNITURE_NAME = 80;
const MIN_BLANK_SHARE = 1 / 3;

/** Under the header "Koli no", "3" is the box "Koli 3". */
function boxOf(row: RowCells): string {
  const name = row.first('box');
  if (!name || containerKindOf(name)) return name;
  const word = /^k(oli|utu)/.test(fold(row.labelled('box')[0] ?? '')) ? 'Koli' : 'Box';
  return /^(\d+|[a-z])$/i.test(name) ? `${word} ${name}` : `${name} (${word})`;
}

/** From three columns, from one that holds a path, or from both. */
export function readPlace(row: RowCells): NamedPlace | null {
  const [room, bookcase, shelf] = [
    row.first('room'),
    row.first('bookcase'),
    boxOf(row) || row.first('shelf'),
  ];
  const path = row.first('place');
  if (!(room || bookcase || shelf || path)) return null;
  const names = mapValues({ room, bookcase, shelf }, typedLine);
  const { kind, ...parts } = readPlaceCells(names, typedLine(path), row.first('shelfRow'));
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

/** People name a room or bookcase only where it changes. A row with no place at all may need asking. */
export function carryPlacesDown(entries: readonly Entry[], blanks: BlankPlaces | undefined): void {
  let mustAsk = !blanks && mayBeGrouped(entries.flatMap(({ book }) => (book ? [book.place] : [])));
  let above: NamedPlace | null = null;
  for (const { book, problems } of entries) {
    if (!book) continue;
    const { place } = book;
    if (above && place && !place.room) {
      book.place = continued(place, above);
    } else if (!place && blanks === 'asAbove') {
      book.place = above;
    } else if (!place && mustAsk) {
      problems.unshift({ cause: 'ambiguousPlace', value: book.details.title });
      mustAsk = false;
    }
    above = book.place ?? above;
  }
}
