import { locateRowsIn, type FurniturePiece } from '@rafta/logic/shelving';
import { sortableRows } from '@rafta/logic/sorting';
import { sumBy } from 'es-toolkit';
import ArrowDownAZ from 'lucide-react-native/icons/arrow-down-a-z';
import Package from 'lucide-react-native/icons/package';
import PackageOpen from 'lucide-react-native/icons/package-open';
import QrCode from 'lucide-react-native/icons/qr-code';
import { useTranslation } from 'react-i18next';
import type { MenuItem } from '@/components/sheets/MenuSheet';
import { useSpineItems } from '@/entities/shelf/useSpineItems';
import { useNavigation } from '@/lib/navigation';
import { useLibrary } from '@/state/records';
import { useCheckItem } from './useCheckItem';

/** Checking, sorting, packing, labels and spines, for the menu of a piece that has a use for them. */
export function useArrangingItems(piece: FurniturePiece): MenuItem[] {
  const { t } = useTranslation(['sorting', 'moving', 'labels']);
  const navigation = useNavigation();
  const library = useLibrary();
  const rows = locateRowsIn(library, piece);
  const checkItem = useCheckItem();
  const spineItems = useSpineItems(rows.flatMap(({ shelf }) => library.children('book', shelf.id)));
  const isOnePlace = piece.entity === 'shelf' || (piece.entity === 'bookcase' && rows.length === 1);
  const countIn = (places: typeof rows): number =>
    sumBy(places, ({ shelf }) => library.count('book', shelf.id));
  const inBoxes = countIn(rows.filter(({ kind }) => kind === 'box'));
  const items = [
    ['Sort', t('menu'), ArrowDownAZ, countIn(sortableRows(library, piece)) > 1],
    ['Pack', t('moving:pack.menu'), Package, countIn(rows) > inBoxes],
    ['Unpack', t('moving:unpack.menu'), PackageOpen, inBoxes > 0],
    ['Labels', t('labels:menu'), QrCode, rows.length > 0 && piece.entity !== 'shelf'],
  ] as const;
  const params = { furniture: piece.entity, furnitureId: piece.id };
  const arranging = items.flatMap(([screen, label, icon, isOffered]) =>
    isOffered ? [{ label, icon, onPress: () => navigation.navigate(screen, params) }] : [],
  );
  return [...(isOnePlace ? rows.map(checkItem) : []), ...arranging, ...spineItems];
}
