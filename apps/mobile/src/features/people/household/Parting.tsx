import { leaveHousehold, removeHousemate } from '@rafta/types/endpoints/household';
import DoorOpen from 'lucide-react-native/icons/door-open';
import UserRoundMinus from 'lucide-react-native/icons/user-round-minus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/components/controls/IconButton';
import { Figures } from '@/components/display/Figures';
import { Notice } from '@/components/feedback/Notice';
import { SettingsGroup } from '@/components/lists/SettingsGroup';
import { SettingsItem } from '@/components/lists/SettingsItem';
import { ConfirmSheet } from '@/components/sheets/ConfirmSheet';
import { useFormat } from '@/i18n/useFormat';
import { useMyId } from '@/state/session';
import { useSyncStatus } from '@/state/syncStatus';
import { showToast } from '@/state/toasts';
import { changeMembership } from './changeMembership';
import { useBookCounts, useHousehold } from './useHousehold';

export function LeaveGroup(): ReactElement {
  const { t } = useTranslation('household');
  const [asking, setAsking] = useState(false);
  return (
    <View>
      <SettingsGroup>
        <SettingsItem
          icon={DoorOpen}
          tone="danger"
          label={t('leave.action')}
          onPress={() => setAsking(true)}
        />
      </SettingsGroup>
      <PartingSheet readerId={useMyId()} visible={asking} onClose={() => setAsking(false)} />
    </View>
  );
}

interface Leaver {
  readerId: string;
  name?: string;
}

export function RemoveMemberButton(member: Required<Leaver>): ReactElement {
  const { t } = useTranslation('household');
  const [asking, setAsking] = useState(false);
  return (
    <View>
      <IconButton
        icon={UserRoundMinus}
        label={t('remove.action', { name: member.name })}
        onPress={() => setAsking(true)}
      />
      <PartingSheet {...member} visible={asking} onClose={() => setAsking(false)} />
    </View>
  );
}

/** Warns that blocking this reader parts a household, if it does. */
export function PartingByBlock({ readerId }: Leaver): ReactElement | null {
  const { t } = useTranslation('household');
  const { members, amHost } = useHousehold();
  if (!members.some(({ id }) => id === readerId)) return null;
  return <Notice tone="warning" message={t(amHost ? 'remove.byBlock' : 'leave.byBlock')} />;
}

interface Props extends Leaver {
  visible: boolean;
  onClose: () => void;
}

function PartingSheet({ readerId, name = '', visible, onClose }: Props): ReactElement {
  const { t } = useTranslation('household');
  const { errorMessage, formatNumber } = useFormat();
  const way = readerId === useMyId() ? 'leave' : 'remove';
  const waiting = useSyncStatus((status) => status.waiting);
  const [failure, setFailure] = useState<unknown>();
  if (failure && !visible) setFailure(undefined);
  const { total, byOwner } = useBookCounts();
  const going = byOwner[readerId] ?? 0;
  const counts = [
    ['going', going],
    ['staying', total - going],
  ] as const;

  async function part(): Promise<void> {
    if (way === 'leave') await changeMembership(leaveHousehold, {});
    else await changeMembership(removeHousemate, { params: { readerId } });
    onClose();
    showToast(t(`${way}.done`, { name }));
  }

  return (
    <ConfirmSheet
      visible={visible}
      destructive
      title={t(`${way}.title`, { name })}
      message={t(`${way}.text`)}
      confirmLabel={t(`${way}.confirm`)}
      onClose={onClose}
      onConfirm={() => part().catch(setFailure)}
    >
      <Figures
        items={counts.map(([side, count]) => ({
          label: t(`${way}.${side}`, { count }),
          value: formatNumber(count),
        }))}
      />
      {waiting > 0 && <Notice message={t('unsent', { count: waiting })} />}
      {failure ? <Notice tone="danger" message={errorMessage(failure)} /> : null}
    </ConfirmSheet>
  );
}
