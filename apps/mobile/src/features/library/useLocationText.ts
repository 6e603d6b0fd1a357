import { locate } from '@rafta/logic/shelving';
import { useTranslation } from 'react-i18next';
import { shelfPath } from './placeNames';
import { useShelving } from './useShelving';

/** "Salon › Pencere yanı › Raf 2, 14th from the left", or "Unplaced". */
export function useLocationText(bookId: string): string {
  const { t } = useTranslation('library');
  const place = locate(useShelving(), bookId);
  const path = shelfPath(t, place);
  return place ? `${path}, ${t('fromLeft', { count: place.position, ordinal: true })}` : path;
}
