import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/controls/Button';
import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { ConfirmSheet } from '@/components/sheets/ConfirmSheet';
import { Text } from '@/components/text/Text';
import { LibraryFigures } from '@/entities/book/LibraryFigures';
import { forgetWaitingCovers, loadWaitingCovers } from '@/entities/cover/waitingCovers';
import { ExportChoices } from '@/features/transfer/exporting/ExportChoices';
import { useMyId } from '@/state/session';
import { showError } from '@/state/showError';
import { eraseDeletedAccount } from '@/state/signIn';

/** Takes the place of the whole app once its account has been deleted elsewhere. */
export function AccountDeletedScreen(): ReactElement {
  const { t } = useTranslation('account', { keyPrefix: 'deleted' });
  const userId = useMyId();
  const [confirming, setConfirming] = useState(false);
  useEffect(() => {
    void loadWaitingCovers(userId);
    return forgetWaitingCovers;
  }, [userId]);

  return (
    <Screen
      header={<Header title={t('title')} />}
      footer={<Button variant="danger" label={t('erase')} onPress={() => setConfirming(true)} />}
    >
      <Text tone="muted">{t('text')}</Text>
      <LibraryFigures />
      <ExportChoices />
      <ConfirmSheet
        destructive
        visible={confirming}
        title={t('sure')}
        message={t('final')}
        confirmLabel={t('confirm')}
        onConfirm={() => eraseDeletedAccount().catch(showError)}
        onClose={() => setConfirming(false)}
      />
    </Screen>
  );
}
