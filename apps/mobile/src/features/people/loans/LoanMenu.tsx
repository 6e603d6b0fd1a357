import type { Loan } from '@rafta/logic/loans';
import BookOpen from 'lucide-react-native/icons/book-open';
import CircleUserRound from 'lucide-react-native/icons/circle-user-round';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash2 from 'lucide-react-native/icons/trash-2';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '@/components/sheets/ConfirmSheet';
import { MenuSheet, type MenuItem } from '@/components/sheets/MenuSheet';
import { useNavigation } from '@/lib/navigation';
import { useIsLocked } from '@/state/plan';
import { save } from '@/state/save';
import type { BookSheetProps } from '@/entities/book/bookPart';
import { LendSheet } from './LendSheet';
import { markReturned } from './markReturned';

interface Props extends BookSheetProps {
  loan: Loan;
  /** Offers the way to the book, where the menu is not on its screen. */
  inList?: boolean;
}

export function LoanMenu({ loan, book, visible, inList, onClose }: Props): ReactElement {
  const { t } = useTranslation(['loans', 'common', 'shelf']);
  const { push } = useNavigation();
  const locked = useIsLocked()(book.id);
  const [sheet, setSheet] = useState<'edit' | 'delete'>();
  const close = (): void => setSheet(undefined);
  const readerId = loan.borrowerUserId;

  const items: MenuItem[] = [];
  if (loan.state === 'out') {
    items.push(
      { icon: Undo2, label: t('markReturned'), onPress: () => markReturned(loan, locked) },
      { icon: Pencil, label: t('form.edit'), disabled: locked, onPress: () => setSheet('edit') },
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
    onPress: () => setSheet('delete'),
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
      <LendSheet book={book} loan={loan} visible={sheet === 'edit'} onClose={close} />
      <ConfirmSheet
        destructive
        visible={sheet === 'delete'}
        title={t('remove.title')}
        message={t('remove.text')}
        confirmLabel={t('common:delete')}
        onClose={close}
        onConfirm={() => save(() => [{ entity: 'loan', entityId: loan.id, delete: true }])}
      />
    </>
  );
}
