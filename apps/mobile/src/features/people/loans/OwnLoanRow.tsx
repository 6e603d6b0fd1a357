import type { Loan } from '@rafta/logic/people';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Divider } from '@/components/layout/Divider';
import { useFormat } from '@/i18n/useFormat';
import { useRow } from '@/state/records';
import { PlainBookRow } from '../PlainBookRow';
import { LoanPills } from '../LoanPills';

export function OwnLoanRow({
  loan,
  onPress,
}: {
  loan: Loan;
  onPress: () => void;
}): ReactElement | null {
  const { t } = useTranslation(['loans', 'shelf']);
  const { formatDate } = useFormat();
  const book = useRow('book', loan.bookId);
  if (!book) return null;
  const { state, borrowerName, borrowerUserId, lentAt, returnedAt } = loan;
  const when =
    state === 'out'
      ? t('since', { date: formatDate(lentAt) })
      : [lentAt, returnedAt].flatMap((date) => (date ? formatDate(date) : [])).join(' – ');
  return (
    <>
      <PlainBookRow
        book={book}
        lines={[t('shelf:lentTo', { name: borrowerName }), when]}
        onPress={onPress}
      >
        {state === 'out' && <LoanPills loan={loan} toMember={borrowerUserId !== null} />}
      </PlainBookRow>
      <Divider />
    </>
  );
}
