import { contentsOfBooks } from '@rafta/logic/bulk';
import { isMine } from '@rafta/logic/plans';
import { trash } from '@rafta/logic/trash';
import { LIMITS } from '@rafta/types';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/feedback/Notice';
import { ConfirmSheet } from '@/components/sheets/ConfirmSheet';
import { useCountsText } from '@/entities/useCountsText';
import { useLibrary } from '@/state/records';
import { NotOwnNotice } from './NotOwnNotice';
import { saveBulkEdit, type BulkSheetProps } from './saveBulkEdit';

export function DeleteBooksSheet({
  books,
  onDeleted,
  ...sheet
}: BulkSheetProps & { onDeleted: () => void }): ReactElement {
  const { t } = useTranslation('selection');
  const library = useLibrary();
  const counted = sheet.visible ? books.filter(isMine) : [];
  const things = useCountsText()(contentsOfBooks(library, counted));
  const hasPdf = counted.some(({ id }) => library.count('pdfPosition', id) > 0);
  const count = counted.length;

  async function confirm(): Promise<void> {
    const undoneMessage = hasPdf ? t('remove.backWithoutPdfs') : undefined;
    const saved = await saveBulkEdit(books, (now, { id }) => trash(now, 'book', id), {
      outcome: 'deleted',
      undoneMessage,
    });
    sheet.onClose();
    if (saved) onDeleted();
  }

  return (
    <ConfirmSheet
      destructive
      {...sheet}
      title={t('remove.title', { count })}
      message={t(things ? 'remove.together' : 'remove.alone', { things, days: LIMITS.trashDays })}
      confirmLabel={t('remove.confirm', { count })}
      onConfirm={confirm}
    >
      <NotOwnNotice books={books} />
      {hasPdf && <Notice tone="warning" message={t('remove.pdfs')} />}
    </ConfirmSheet>
  );
}
