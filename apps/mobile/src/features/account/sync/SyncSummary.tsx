import type { ToneName } from '@rafta/tokens';
import type { LucideIcon } from 'lucide-react-native';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/controls/IconButton';
import { SettingsItem } from '@/components/lists/SettingsItem';
import { useNavigation } from '@/lib/navigation';
import { useLateWork } from '@/state/lateWork';
import { useSyncStatus, type SyncStatus } from '@/state/syncStatus';
import { useFocusedStore } from '@/state/useFocusedStore';

type State = SyncStatus['phase'] | 'refused';

interface Look {
  icon: LucideIcon;
  tone: ToneName;
}

const LOOKS: Record<State, Look> = {
  synced: { icon: CloudCheck, tone: 'success' },
  syncing: { icon: CloudUpload, tone: 'neutral' },
  offline: { icon: CloudOff, tone: 'neutral' },
  failed: { icon: CloudAlert, tone: 'danger' },
  refused: { icon: CloudAlert, tone: 'warning' },
};

function stateOf({ phase, waiting, refused, hasPulled }: SyncStatus): State {
  if (refused > 0) return 'refused';
  if (phase === 'offline' || phase === 'failed') return phase;
  // A routine pull is not shown as syncing.
  return waiting > 0 || !hasPulled ? 'syncing' : 'synced';
}

/** The state of sync in one word and one icon. */
export function useSyncSummary(): Look & { state: State; label: string } {
  const { t } = useTranslation('sync');
  const ofQueue = useFocusedStore(useSyncStatus.subscribe, () => stateOf(useSyncStatus.getState()));
  const hasLateWork = useLateWork(({ found }) => found.length > 0);
  const state = hasLateWork && ofQueue !== 'failed' ? 'refused' : ofQueue;
  return { ...LOOKS[state], state, label: t(`state.${state}`) };
}

export function SyncBadge(): ReactElement {
  const { t } = useTranslation('sync');
  const navigation = useNavigation();
  const { icon, label, state } = useSyncSummary();
  return (
    <IconButton
      icon={icon}
      label={t('badge', { state: label })}
      badge={state === 'refused' || state === 'failed'}
      onPress={() => navigation.navigate('Sync')}
    />
  );
}

export function SyncRow(): ReactElement {
  const { t } = useTranslation('sync');
  const navigation = useNavigation();
  const { icon, tone, label } = useSyncSummary();
  return (
    <SettingsItem
      icon={icon}
      tone={tone}
      label={t('title')}
      value={label}
      onPress={() => navigation.navigate('Sync')}
    />
  );
}
