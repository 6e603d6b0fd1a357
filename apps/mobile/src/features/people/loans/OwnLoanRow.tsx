import { isOverdue, type Loan } from '@rafta/logic/people';
import Send from 'lucide-react-native/icons/send';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/controls/Button';
import { Divider } from '@/components/layout/Divider';
import { useFormat } from '@/i18n/useFormat';
import { useRow } from '@/state/records';
import { useToday } from '@/state/today';
import { PlainBookRow } from '../PlainBookRow';
import { LoanPills } from '../LoanPills';
import { RowButtons } from '../RowButtons';
import { useLoanAge } from '../useLoanAge';
import { useSendReminder } from './useSendReminder';

export function OwnLoanRow({
  loan,
  onPress,
}: {
  loan: Loan;
  onPress: () => void;
}): ReactElement | null {
  const { t } = useTranslation(['loans', 'shelf']);
  const { formatDate } = useFormat();
  const ageOf = useLoanAge();
  const sendReminder = useSendReminder();
  const today = useToday().date;
  const book = useRow('book', loan.bookId);
  if (!book) return null;
  const { state, borrowerName, borrowerUserId, lentAt, returnedAt } = loan;
  const when =
    state === 'out'
      ? ageOf(loan)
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
      {state === 'out' && isOverdue(loan, today) && (
        <RowButtons>
          <Button
            compact
            variant="muted"
            icon={Send}
            label={t('nudge.action')}
            onPress={() => sendReminder(loan, book.title)}
          />
        </RowButtons>
      )}
      <Divider />
    </>
  );
}
