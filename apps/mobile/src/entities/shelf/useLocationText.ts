import { locate } from '@rafta/logic/shelving';
import { useTranslation } from 'react-i18next';
import { useOpenLoan } from '@/entities/loan/useOpenLoan';
import { useLibrary } from '@/state/records';
import { shelfPath } from './placeNames';

/** "Salon › Pencere yanı › Raf 2, 14th from the left", or "Unplaced". A lent book says so first. */
export function useLocationText(bookId: string): string {
  const { t } = useTranslation('shelf');
  const loan = useOpenLoan(bookId);
  const place = usePlaceText(bookId);
  return loan ? `${t('lentTo', { name: loan.borrowerName })} · ${place}` : place;
}

/** The place alone, for where the loan has already been shown. */
export function usePlaceText(bookId: string): string {
  const { t } = useTranslation('shelf');
  const place = locate(useLibrary(), bookId);
  const path = shelfPath(t, place);
  if (!place) return path;
  return `${path}, ${t('fromLeft', { count: place.position, ordinal: true })}`;
}
