import {
  canTakeShelf,
  locateShelf,
  moveBookcase,
  moveShelf,
  orderedBookcases,
  orderedRooms,
  swapShelves,
  type Furniture,
} from '@rafta/logic/shelving';
import type { Library } from '@rafta/logic/sync';
import DoorOpen from 'lucide-react-native/icons/door-open';
import LibraryBig from 'lucide-react-native/icons/library-big';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuSheet } from '@/components/sheets/MenuSheet';
import { ShelfPickerSheet } from '@/entities/shelf/ShelfPickerSheet';
import { useLibrary } from '@/state/records';
import { saveWithUndo } from '@/state/undo';

interface Destination {
  id: string;
  name: string;
  within?: string;
}

/** The other rooms for a bookcase, or the other bookcases for a shelf. */
export function destinationsOf(library: Library, entity: Furniture, id: string): Destination[] {
  const rooms = orderedRooms(library);
  if (entity === 'bookcase')
    return rooms.filter((room) => room.id !== library.row(entity, id)?.roomId);
  const place = locateShelf(library, id);
  if (place?.kind !== 'shelf') return [];
  return rooms.flatMap((room) =>
    orderedBookcases(library, room.id)
      .filter((bookcase) => bookcase.id !== place.bookcase.id && canTakeShelf(library, bookcase.id))
      .map((bookcase) => ({ ...bookcase, within: room.name })),
  );
}

interface Props {
  piece: { entity: Furniture; id: string; name: string };
  visible: boolean;
  onClose: () => void;
}

export function RelocateSheet({ piece: { entity, id, name }, ...sheet }: Props): ReactElement {
  const { t } = useTranslation('furniture');
  const library = useLibrary();
  const isShelf = entity === 'shelf';
  const move = isShelf ? moveShelf : moveBookcase;
  const items = destinationsOf(library, entity, id).map((place) => ({
    label: place.name,
    description: place.within,
    icon: isShelf ? LibraryBig : DoorOpen,
    onPress: () =>
      saveWithUndo(t('moved', { name, place: place.name }), (current) =>
        move(current, id, place.id),
      ),
  }));
  return (
    <MenuSheet
      {...sheet}
      title={t('moveTitle', { name })}
      message={isShelf ? t('toBookcaseHint') : undefined}
      items={items}
    />
  );
}

export function SwapShelfSheet({ piece: { id, name }, ...sheet }: Props): ReactElement {
  const { t } = useTranslation('furniture');
  return (
    <ShelfPickerSheet
      {...sheet}
      title={t('swapTitle', { name })}
      currentShelfId={id}
      only={({ kind }) => kind === 'shelf'}
      onPick={(otherId) =>
        otherId && saveWithUndo(t('swapped'), (library) => swapShelves(library, id, otherId))
      }
    />
  );
}
