import type { AppLanguage, Book } from '@rafta/types';
import {
  isShelvable,
  locateShelves,
  orderedBookcases,
  orderedBooks,
  orderedRooms,
  type ShelfLocation,
} from '@rafta/logic/shelving';
import type { Library } from '@rafta/logic/sync';
import { TABLE_WORDS } from './tableWords';

export interface ShelvedBooks {
  place: Record<'room' | 'bookcase' | 'shelf', string | number>;
  books: readonly Book[];
}

function shelfCell(
  { kind, front, shelfNumber }: ShelfLocation,
  language: AppLanguage,
): string | number {
  const name = front.label || shelfNumber;
  if (kind === 'shelf') return name;
  const word = TABLE_WORDS[language].places[kind];
  return kind === 'backRow' ? `${name}, ${word}` : word;
}

/** Every shelf as one would walk the home, then Unplaced and the books that need no shelf. */
export function shelvedBooks(library: Library, language: AppLanguage): ShelvedBooks[] {
  const shelves = orderedRooms(library).flatMap((room) =>
    orderedBookcases(library, room.id).flatMap((bookcase) =>
      locateShelves(library, bookcase.id).map((location) => ({
        place: { room: room.name, bookcase: bookcase.name, shelf: shelfCell(location, language) },
        books: orderedBooks(library, location.shelf.id),
      })),
    ),
  );
  const nowhere = { room: '', bookcase: '', shelf: '' };
  const others = library.children('book', null).filter((book) => !isShelvable(book));
  return [...shelves, { place: nowhere, books: [...orderedBooks(library, null), ...others] }];
}
