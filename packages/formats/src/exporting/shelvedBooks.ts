import type { Book } from '@rafta/types';
import {
  isShelvable,
  orderedBookcases,
  orderedBooks,
  orderedRooms,
  orderedShelves,
} from '@rafta/logic/shelving';
import type { Library } from '@rafta/logic/sync';

export interface ShelvedBooks {
  place: Record<'room' | 'bookcase' | 'shelf', string | number>;
  books: readonly Book[];
}

/** Every shelf as one would walk the home, then Unplaced and the books that need no shelf. */
export function shelvedBooks(library: Library): ShelvedBooks[] {
  const shelves = orderedRooms(library).flatMap((room) =>
    orderedBookcases(library, room.id).flatMap((bookcase) =>
      orderedShelves(library, bookcase.id).map((shelf, index) => ({
        place: { room: room.name, bookcase: bookcase.name, shelf: shelf.label || index + 1 },
        books: orderedBooks(library, shelf.id),
      })),
    ),
  );
  const nowhere = { room: '', bookcase: '', shelf: '' };
  const others = library.children('book', null).filter((book) => !isShelvable(book));
  return [...shelves, { place: nowhere, books: [...orderedBooks(library, null), ...others] }];
}
