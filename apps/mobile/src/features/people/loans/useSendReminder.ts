import { isOverdue, type Loan } from '@rafta/logic/people';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/i18n/useFormat';
import { shareMessage } from '@/state/shareMessage';
import { currentToday } from '@/state/today';

/** Hands the share sheet a polite message, which the lender can reword before sending. */
export function useSendReminder(): (loan: Loan, title: string) => Promise<void> {
  const { t } = useTranslation('loans');
  const { formatDate } = useFormat();
  return (loan, title) => {
    const { borrowerName: name, lentAt, dueAt } = loan;
    const standing = isOverdue(loan, currentToday().date) ? 'overdue' : dueAt ? 'due' : 'undated';
    const text = t(`nudge.${standing}`, { name, title, date: formatDate(dueAt ?? lentAt) });
    return shareMessage(text, { copied: t('nudge.copied'), failed: t('nudge.failed') });
  };
}
