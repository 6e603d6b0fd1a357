import type { Library } from '../library';
import type { Furniture } from './furniture';
import { locateShelf, locateShelves, type ShelfLocation } from './location';
import { orderedBookcases } from './ordered';

export interface FurniturePiece {
  entity: Furniture;
  id: string;
}

/** Every row of a room, a bookcase or a shelf, in order. A shelf includes its back row. */
export function locateRowsIn(library: Library, { entity, id }: FurniturePiece): ShelfLocation[] {
  if (entity === 'bookcase') return locateShelves(library, id);
  if (entity === 'room') {
    return orderedBookcases(library, id).flatMap((bookcase) => locateShelves(library, bookcase.id));
  }
  const bookcaseId = locateShelf(library, id)?.bookcase.id;
  const rows = bookcaseId ? locateShelves(library, bookcaseId) : [];
  return rows.filter(({ shelf, front }) => shelf.id === id || front.id === id);
}
