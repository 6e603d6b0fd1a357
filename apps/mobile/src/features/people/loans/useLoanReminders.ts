import { reminderTime, type Loan } from '@rafta/logic/loans';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { cancelNotification, scheduleNotification } from '@/device/notifications';
import { currentLibrary, useRows } from '@/state/records';
import { useMyId, useSession } from '@/state/session';
import { showError } from '@/state/showError';
import { useToday } from '@/state/today';

export const LOAN_CHANNEL = 'loans';

// iOS keeps 64 waiting notifications for the whole app.
const MOST_WAITING = 40;

const noticeId = ({ id }: Loan): string => `loan-${id}`;

function upcoming(loans: readonly Loan[], zone: string): { loan: Loan; at: number }[] {
  return loans
    .map((loan) => ({ loan, at: reminderTime(loan, zone) ?? 0 }))
    .filter(({ at }) => at > Date.now())
    .sort((a, b) => a.at - b.at)
    .slice(0, MOST_WAITING);
}

/** Keeps a local notification waiting for each loan whose lender asked for one. */
export function useLoanReminders(): void {
  const { t } = useTranslation('loans');
  const loans = useRows('loan');
  const { zone } = useToday();
  const myId = useMyId();

  useEffect(() => {
    const waiting = upcoming(loans, zone);
    for (const { loan, at } of waiting) {
      const notice = {
        id: noticeId(loan),
        title: currentLibrary().row('book', loan.bookId)?.title ?? t('title'),
        body: t('reminder.body', { name: loan.borrowerName }),
        link: 'rafta://loans',
        channel: { id: LOAN_CHANNEL, name: t('reminder.channel') },
      };
      scheduleNotification(notice, at).catch(showError);
    }
    // Android also unmounts the app when it is merely left, and then the reminders must stay.
    return () => {
      const signedIn = useSession.getState().user?.id === myId;
      for (const { loan } of waiting) {
        const now = signedIn && currentLibrary().row('loan', loan.id);
        const stillDue = now && upcoming([now], zone).length > 0;
        if (!stillDue) cancelNotification(noticeId(loan)).catch(showError);
      }
    };
  }, [loans, zone, myId, t]);
}
