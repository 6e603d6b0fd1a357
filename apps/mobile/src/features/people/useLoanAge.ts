import { daysOut, type Loan } from '@rafta/logic/people';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/i18n/useFormat';
import { useToday } from '@/state/today';

/** Says how long a book has been out, and since when. */
export function useLoanAge(): (loan: Pick<Loan, 'lentAt'>) => string {
  const { t } = useTranslation('loans');
  const { formatDate } = useFormat();
  const today = useToday().date;
  return (loan) => {
    const count = daysOut(loan, today);
    return count === 0 ? t('lentToday') : t('daysOut', { count, date: formatDate(loan.lentAt) });
  };
}
