import { belongingsOf } from '@rafta/logic/trash';
import { LIMITS } from '@rafta/types';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '@/components/sheets/ConfirmSheet';
import { useCountsText } from '@/entities/useCountsText';
import { useNavigation } from '@/lib/navigation';
import { useLibrary, useLoaded } from '@/state/records';
import { removeBook } from '@/entities/book/removeBook';
import type { BookSheetProps } from '@/entities/book/bookPart';

export function DeleteBookSheet({ book, visible, onClose }: BookSheetProps): ReactElement {
  const { t } = useTranslation('detail');
  const navigation = useNavigation();
  const library = useLibrary();
  const counted = useLoaded();
  const things = useCountsText()(belongingsOf(library, { entity: 'book', id: book.id }));

  async function confirm(): Promise<void> {
    // Navigate away first, so that the screen is never drawn without its book.
    onClose();
    navigation.goBack();
    await removeBook(book.id);
  }

  return (
    <ConfirmSheet
      destructive
      visible={visible && counted}
      onClose={onClose}
      title={t('remove.title', { title: book.title })}
      message={t(things ? 'remove.together' : 'remove.alone', { things, days: LIMITS.trashDays })}
      confirmLabel={t('remove.action')}
      onConfirm={confirm}
    />
  );
}
