import { belongingsOf } from '@rafta/logic/reading';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '@/components/sheets/ConfirmSheet';
import { useFormat } from '@/i18n/useFormat';
import { useNavigation } from '@/lib/navigation';
import { useLibrary, useLoaded } from '@/state/records';
import { showToast } from '@/state/toasts';
import { removeBook } from '@/entities/book/removeBook';
import type { BookSheetProps } from '@/entities/book/bookPart';

export function DeleteBookSheet({ book, visible, onClose }: BookSheetProps): ReactElement {
  const { t } = useTranslation('detail');
  const { formatList } = useFormat();
  const navigation = useNavigation();
  const library = useLibrary();
  const counted = useLoaded();
  const things = formatList(
    belongingsOf(library, book.id).map(({ entity, count }) => t(`remove.${entity}`, { count })),
  );

  async function confirm(): Promise<void> {
    // Navigate away first, so that the screen is never drawn without its book.
    onClose();
    navigation.goBack();
    if (await removeBook(book.id)) showToast(t('remove.done'));
  }

  return (
    <ConfirmSheet
      destructive
      visible={visible && counted}
      onClose={onClose}
      title={t('remove.title', { title: book.title })}
      message={things ? t('remove.together', { things }) : t('remove.alone')}
      confirmLabel={t('remove.action')}
      onConfirm={confirm}
    />
  );
}
