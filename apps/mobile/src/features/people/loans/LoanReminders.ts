import { reminderTime, type Loan } from '@rafta/logic/people';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { cancelNotification, scheduleNotification } from '@/device/notifications';
import { currentLibrary, useRows } from '@/state/records';
import { useMyId, useSession } from '@/state/session';
import { showError } from '@/state/showError';
import { useToday } from '@/state/today';

export const LOAN_CHANNEL = 'loans';

// iOS allows 64 scheduled notifications for the whole app.
const MAX_SCHEDULED = 40;

const notificationId = ({ id }: Loan): string => `loan-${id}`;

function upcoming(loans: readonly Loan[], zone: string): { loan: Loan; at: number }[] {
  return loans
    .map((loan) => ({ loan, at: reminderTime(loan, zone) ?? 0 }))
    .filter(({ at }) => at > Date.now())
    .sort((a, b) => a.at - b.at)
    .slice(0, MAX_SCHEDULED);
}

/** Schedules a local notification for each loan whose lender asked for a reminder. */
export function LoanReminders(): null {
  const { t } = useTranslation('loans');
  const loans = useRows('loan');
  const { zone } = useToday();
  const myId = useMyId();

  useEffect(() => {
    const scheduled = upcoming(loans, zone);
    for (const { loan, at } of scheduled) {
      const notification = {
        id: notificationId(loan),
        title: currentLibrary().row('book', loan.bookId)?.title ?? t('title'),
        body: t('reminder.body', { name: loan.borrowerName }),
        link: 'rafta://loans',
        channel: { id: LOAN_CHANNEL, name: t('reminder.channel') },
      };
      scheduleNotification(notification, at).catch(showError);
    }
    // Android also unmounts the app when it is merely left, and then the reminders must stay.
    return () => {
      const signedIn = useSession.getState().user?.id === myId;
      for (const { loan } of scheduled) {
        const now = signedIn && currentLibrary().row('loan', loan.id);
        const stillDue = now && upcoming([now], zone).length > 0;
        if (!stillDue) cancelNotification(notificationId(loan)).catch(showError);
      }
    };
  }, [loans, zone, myId, t]);

  return null;
}
