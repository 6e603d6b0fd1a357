import { locateShelf } from '@rafta/logic/shelving';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MissingFurniture } from '@/features/library/furniture/MissingFurniture';
import { OptionsButton } from '@/features/library/furniture/OptionsButton';
import { useFurnitureMenu, type Piece } from '@/features/library/furniture/useFurnitureMenu';
import { shelfName } from '@/entities/shelf/placeNames';
import { ShelfBookList } from '@/features/library/ShelfBookList';
import { LendBooksSheet } from '@/features/people/loans/LendSheet';
import type { ScreenProps } from '@/lib/navigation';
import { useLibrary } from '@/state/records';

interface Params {
  shelfId: string;
}

export function ShelfScreen({ route, navigation }: ScreenProps<Params>): ReactElement {
  const { shelfId } = route.params;
  const { t } = useTranslation('shelf');
  const place = locateShelf(useLibrary(), shelfId);
  const menu = useFurnitureMenu();
  if (!place) return <MissingFurniture />;

  const name = shelfName(t, place);
  const { room, bookcase } = place;
  // A pile or a box is its one shelf, and is renamed, moved and deleted as a whole.
  const isWhole = bookcase.kind !== 'shelves';
  const piece: Piece = {
    entity: isWhole ? 'bookcase' : 'shelf',
    id: isWhole ? bookcase.id : shelfId,
    name,
    onDeleted: navigation.goBack,
  };
  return (
    <>
      <ShelfBookList
        shelfId={shelfId}
        title={name}
        LendSheet={LendBooksSheet}
        within={isWhole ? room.name : bookcase.name}
        options={<OptionsButton piece={piece} onMenu={menu.open} />}
      />
      {menu.sheets}
    </>
  );
}
