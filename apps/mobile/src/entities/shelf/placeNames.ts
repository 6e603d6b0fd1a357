import { countBooksIn, type BookLocation, type ShelfLocation } from '@rafta/logic/shelving';
import type { Library } from '@rafta/logic/sync';
import { BOOKCASE_KINDS } from '@rafta/types';
import { countBy } from 'es-toolkit';
import type { TFunction } from 'i18next';

type Translate = TFunction<'shelf'>;

/** What each kind is called in the keys of strings. */
export const NOUNS = { shelves: 'bookcase', pile: 'pile', box: 'box' } as const;
const COUNT_KEYS = { shelves: 'bookcases', pile: 'piles', box: 'boxes' } as const;

/** "Raf 2", or "Raf 2, back row". */
export function rowName(
  t: Translate,
  { kind, front, shelfNumber }: Pick<ShelfLocation, 'kind' | 'front' | 'shelfNumber'>,
): string {
  const name = front.label || t('shelfNumber', { number: shelfNumber });
  return kind === 'backRow' ? t('backRowOf', { name }) : name;
}

const isInBookcase = ({ bookcase }: ShelfLocation): boolean => bookcase.kind === 'shelves';

/** A row's name, or that of its pile or box. */
export const shelfName = (t: Translate, place: ShelfLocation): string =>
  isInBookcase(place) ? rowName(t, place) : place.bookcase.name;

/** "Salon › Pencere yanı › Raf 2", "Salon › Koli 1" or "Unplaced". */
export function shelfPath(t: Translate, place: ShelfLocation | null): string {
  if (!place) return t('unplaced');
  const row = isInBookcase(place) ? [rowName(t, place)] : [];
  return [place.room.name, place.bookcase.name, ...row].join(' › ');
}

/** A book's whole place. It ends "4th from the left", "3rd from the top" or "in Koli 1". */
export function placeText(t: Translate, place: BookLocation | null): string {
  if (!place) return t('unplaced');
  const { kind, room, bookcase, position: count } = place;
  if (kind === 'box') return `${room.name}, ${t('inBox', { name: bookcase.name })}`;
  const position = t(kind === 'pile' ? 'fromTop' : 'fromLeft', { count, ordinal: true });
  return `${shelfPath(t, place)}, ${position}`;
}

export function roomCounts(t: Translate, library: Library, roomId: string): string[] {
  const counts = countBy(library.children('bookcase', roomId), ({ kind }) => kind);
  const kinds = BOOKCASE_KINDS.filter((kind) => kind in counts);
  return [
    ...(kinds.length > 0
      ? kinds.map((kind) => t(COUNT_KEYS[kind], { count: counts[kind] }))
      : [t('bookcases', { count: 0 })]),
    t('books', { count: countBooksIn(library, 'room', roomId) }),
  ];
}
