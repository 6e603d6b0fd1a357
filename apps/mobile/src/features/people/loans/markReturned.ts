import { editLoan, returnedOn, type Loan } from '@rafta/logic/loans';
import { i18n } from '@/i18n';
import { save } from '@/state/save';
import { showToast } from '@/state/toasts';
import { currentToday } from '@/state/today';

/** A locked book's loan can be closed but not opened again, so there it cannot be undone. */
export async function markReturned(loan: Loan, locked: boolean): Promise<void> {
  if (!(await save(() => [editLoan(loan.id, returnedOn(loan, currentToday().date))]))) return;
  const undo = {
    label: i18n.t('common:undo'),
    onPress: () => void save(() => [editLoan(loan.id, { state: 'out', returnedAt: null })]),
  };
  showToast(i18n.t('loans:returned'), { tone: 'success', action: locked ? undefined : undo });
}
