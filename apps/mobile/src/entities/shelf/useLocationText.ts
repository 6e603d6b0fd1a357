import { isShelvable, locate } from '@rafta/logic/shelving';
import { useTranslation } from 'react-i18next';
import { useOpenLoan } from '@/entities/loan/useOpenLoan';
import { useLibrary } from '@/state/records';
import { placeText } from './placeNames';
import { useCopyKind } from './useCopyKind';

/** "Salon › Pencere yanı › Raf 2, 14th from the left", or "Unplaced". A lent book says so first. */
export function useLocationText(bookId: string): string {
  const { t } = useTranslation('shelf');
  const loan = useOpenLoan(bookId);
  const place = usePlaceText(bookId);
  return loan ? `${t('lentTo', { name: loan.borrowerName })} · ${place}` : place;
}

/** The place alone, for where the loan has already been shown. A book that can have none says why. */
export function usePlaceText(bookId: string): string {
  const { t } = useTranslation('shelf');
  const library = useLibrary();
  const book = library.row('book', bookId);
  const kind = useCopyKind(book);
  if (book && !isShelvable(book)) return kind;
  return placeText(t, locate(library, bookId));
}
