import { useQuery } from '@tanstack/react-query';
import { compact } from 'es-toolkit';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '@/components/sheets/ConfirmSheet';
import { Notice } from '@/components/feedback/Notice';
import { SettingsItem } from '@/components/lists/SettingsItem';
import { useWaitingCovers } from '@/entities/cover/waitingCovers';
import { useMyId } from '@/state/session';
import { showError } from '@/state/showError';
import { removeFromDevice } from '@/state/signIn';
import { accountStorage, draftKeys } from '@/state/storage';
import { useSyncStatus } from '@/state/syncStatus';
import { useTimer } from '@/state/timer';

export function RemoveFromDeviceItem(): ReactElement {
  const { t } = useTranslation('account', { keyPrefix: 'remove' });
  const [confirming, setConfirming] = useState(false);
  return (
    <>
      <SettingsItem icon={Smartphone} label={t('action')} onPress={() => setConfirming(true)} />
      <ConfirmSheet
        destructive
        visible={confirming}
        title={t('title')}
        message={t('text')}
        confirmLabel={t('confirm')}
        onConfirm={() => removeFromDevice().catch(showError)}
        onClose={() => setConfirming(false)}
      >
        <Losses />
      </ConfirmSheet>
    </>
  );
}

/** Everything of the reader's that only this device holds. */
function Losses(): ReactNode {
  const { t } = useTranslation('account', { keyPrefix: 'remove' });
  const userId = useMyId();
  const changes = useSyncStatus(({ waiting, refused }) => waiting + refused);
  const pictures = useWaitingCovers((waiting) => compact(Object.values(waiting)).length);
  const { timer } = useTimer();
  const drafts = useQuery({
    queryKey: ['draftKeys'],
    queryFn: () => draftKeys(accountStorage(userId)),
    gcTime: 0,
  });
  const losses = compact([
    changes > 0 && t('lost', { count: changes }),
    timer && t('timer', { title: timer.title }),
    drafts.data?.length && t('drafts', { count: drafts.data.length }),
    pictures > 0 && t('pictures', { count: pictures }),
  ]);
  if (losses.length === 0 && drafts.isSuccess) {
    return <Notice tone="success" message={t('nothingLost')} />;
  }
  return losses.map((loss) => <Notice key={loss} tone="danger" message={loss} />);
}
