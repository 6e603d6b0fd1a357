import { countBooksIn, type ShelfLocation } from '@rafta/logic/shelving';
import type { Library } from '@rafta/logic/sync';
import type { Shelf } from '@rafta/types';
import type { TFunction } from 'i18next';

type Translate = TFunction<'shelf'>;

export const shelfName = (t: Translate, shelf: Shelf, number: number): string =>
  shelf.label || t('shelfNumber', { number });

/** "Salon › Pencere yanı › Raf 2", or "Unplaced". */
export function shelfPath(t: Translate, place: ShelfLocation | null): string {
  if (!place) return t('unplaced');
  const { room, bookcase, shelf, shelfNumber } = place;
  return [room.name, bookcase.name, shelfName(t, shelf, shelfNumber)].join(' › ');
}

export const roomCounts = (t: Translate, library: Library, roomId: string): string[] => [
  t('bookcases', { count: library.count('bookcase', roomId) }),
  t('books', { count: countBooksIn(library, 'room', roomId) }),
];
