import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '@/components/sheets/ConfirmSheet';
import { Notice } from '@/components/feedback/Notice';
import type { SheetProps } from '@/components/sheets/Sheet';
import { useFormat } from '@/i18n/useFormat';
import { deleteAccount } from '@/state/signIn';
import { showToast } from '@/state/toasts';
import { LibraryFigures } from '@/entities/book/LibraryFigures';

export function DeleteAccountSheet(sheet: Pick<SheetProps, 'visible' | 'onClose'>): ReactElement {
  const { t } = useTranslation('account', { keyPrefix: 'deletion' });
  const { errorMessage } = useFormat();
  const [failure, setFailure] = useState<unknown>(null);

  async function confirm(): Promise<void> {
    const { stillListedAtApple } = await deleteAccount();
    showToast(t(stillListedAtApple ? 'doneButApple' : 'done'));
  }

  return (
    <ConfirmSheet
      {...sheet}
      destructive
      title={t('sure')}
      message={t('final')}
      confirmLabel={t('confirm')}
      onConfirm={() => confirm().catch(setFailure)}
    >
      <LibraryFigures />
      {failure ? <Notice tone="danger" message={errorMessage(failure)} /> : null}
    </ConfirmSheet>
  );
}
