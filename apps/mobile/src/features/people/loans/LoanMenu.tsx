import { editLoan, returnedOn, type Loan } from '@rafta/logic/people';
import { trash } from '@rafta/logic/trash';
import BookOpen from 'lucide-react-native/icons/book-open';
import CircleUserRound from 'lucide-react-native/icons/circle-user-round';
import Pencil from 'lucide-react-native/icons/pencil';
import Send from 'lucide-react-native/icons/send';
import Trash2 from 'lucide-react-native/icons/trash-2';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuSheet, type MenuItem } from '@/components/sheets/MenuSheet';
import type { BookSheetProps } from '@/entities/book/bookPart';
import { i18n } from '@/i18n';
import { useNavigation } from '@/lib/navigation';
import { useIsLocked } from '@/state/plan';
import { save, type EditPlan } from '@/state/save';
import { showToast } from '@/state/toasts';
import { currentToday } from '@/state/today';
import { saveWithUndo } from '@/state/undo';
import { LendSheet } from './LendSheet';
import { useSendReminder } from './useSendReminder';

/** A locked book's loan can be closed but not reopened, so it gets no undo. */
export async function markReturned(loan: Loan, locked: boolean): Promise<void> {
  const message = i18n.t('loans:returned');
  const plan: EditPlan = () => [editLoan(loan.id, returnedOn(loan, currentToday().date))];
  if (!locked) await saveWithUndo(message, plan);
  else if (await save(plan)) showToast(message, { tone: 'success' });
}

interface Props extends BookSheetProps {
  loan: Loan;
  /** Adds "Open book", for a menu outside the book's own screen. */
  inList?: boolean;
}

export function LoanMenu({ loan, book, visible, inList, onClose }: Props): ReactElement {
  const { t } = useTranslation(['loans', 'common', 'shelf']);
  const { push } = useNavigation();
  const locked = useIsLocked()(book.id);
  const sendReminder = useSendReminder();
  const [editing, setEditing] = useState(false);
  const readerId = loan.borrowerUserId;

  const items: MenuItem[] = [];
  if (loan.state === 'out') {
    items.push(
      { icon: Undo2, label: t('markReturned'), onPress: () => markReturned(loan, locked) },
      { icon: Send, label: t('nudge.action'), onPress: () => sendReminder(loan, book.title) },
      { icon: Pencil, label: t('form.edit'), disabled: locked, onPress: () => setEditing(true) },
    );
  }
  if (inList)
    items.push({
      icon: BookOpen,
      label: t('openBook'),
      onPress: () => push('Book', { bookId: book.id }),
    });
  if (readerId)
    items.push({
      icon: CircleUserRound,
      label: t('openProfile'),
      onPress: () => push('Reader', { readerId }),
    });
  items.push({
    icon: Trash2,
    label: t('remove.action'),
    destructive: true,
    onPress: () => saveWithUndo(t('remove.done'), (library) => trash(library, 'loan', loan.id)),
  });

  return (
    <>
      <MenuSheet
        visible={visible}
        title={book.title}
        message={t('shelf:lentTo', { name: loan.borrowerName })}
        items={items}
        onClose={onClose}
      />
      <LendSheet book={book} loan={loan} visible={editing} onClose={() => setEditing(false)} />
    </>
  );
}
