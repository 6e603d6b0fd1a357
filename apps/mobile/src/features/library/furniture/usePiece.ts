import {
  locateRowsIn,
  type Furniture,
  type FurniturePiece,
  type ShelfLocation,
} from '@rafta/logic/shelving';
import { useTranslation } from 'react-i18next';
import { shelfName } from '@/entities/shelf/placeNames';
import { useLibrary } from '@/state/records';

/** The parameters of a screen that works on a room, a bookcase or a shelf. */
export interface PieceParams {
  furniture: Furniture;
  furnitureId: string;
}

interface NamedPiece {
  /** Undefined once it has been deleted. */
  name: string | undefined;
  rows: ShelfLocation[];
  /** In a room, a shelf is named with its bookcase. */
  nameRow: (place: ShelfLocation) => string;
}

export function usePiece({ entity, id }: FurniturePiece): NamedPiece {
  const { t } = useTranslation('shelf');
  const library = useLibrary();
  const rows = locateRowsIn(library, { entity, id });
  const withBookcase = (place: ShelfLocation): string =>
    place.bookcase.kind === 'shelves'
      ? `${place.bookcase.name} › ${shelfName(t, place)}`
      : place.bookcase.name;
  return {
    name:
      entity === 'room' || entity === 'bookcase'
        ? library.row(entity, id)?.name
        : rows[0] && withBookcase(rows[0]),
    rows,
    nameRow: (place) => (entity === 'room' ? withBookcase(place) : shelfName(t, place)),
  };
}
