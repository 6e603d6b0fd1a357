import { locateShelf } from '@rafta/logic/shelving';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MissingFurniture } from '@/features/library/furniture/MissingFurniture';
import { OptionsButton } from '@/features/library/furniture/OptionsButton';
import { useFurnitureMenu, type Piece } from '@/features/library/furniture/useFurnitureMenu';
import { shelfName } from '@/entities/shelf/placeNames';
import { ShelfBookList } from '@/features/library/ShelfBookList';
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
  const piece: Piece = { entity: 'shelf', id: shelfId, name, onDeleted: navigation.goBack };
  return (
    <>
      <ShelfBookList
        shelfId={shelfId}
        title={name}
        within={place.bookcase.name}
        options={<OptionsButton piece={piece} onMenu={menu.open} />}
      />
      {menu.sheets}
    </>
  );
}
