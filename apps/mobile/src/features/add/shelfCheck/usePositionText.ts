import { locate } from '@rafta/logic/shelving';
import { useTranslation } from 'react-i18next';
import { useLibrary } from '@/state/records';

/** "4th from the left" or "2nd from the top". A box has no positions. */
export function usePositionText(bookId: string): string {
  const { t } = useTranslation('shelf');
  const place = locate(useLibrary(), bookId);
  if (!place || place.kind === 'box') return '';
  return t(place.kind === 'pile' ? 'fromTop' : 'fromLeft', {
    count: place.position,
    ordinal: true,
  });
}
