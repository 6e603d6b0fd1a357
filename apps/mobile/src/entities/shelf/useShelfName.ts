import { locateShelf } from '@rafta/logic/shelving';
import { useTranslation } from 'react-i18next';
import { useLibrary } from '@/state/records';
import { shelfPath } from './placeNames';

/** A shelf with its room and bookcase, or "Unplaced". */
export function useShelfName(shelfId: string | null): string {
  const { t } = useTranslation('shelf');
  return shelfPath(t, locateShelf(useLibrary(), shelfId));
}
