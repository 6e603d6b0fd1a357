import Target from 'lucide-react-native/icons/target';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { Notice } from '@/components/feedback/Notice';
import { SettingsGroup } from '@/components/lists/SettingsGroup';
import { SettingsItem } from '@/components/lists/SettingsItem';
import { openNotificationSettings } from '@/device/notifications';
import { useNotificationSwitch } from '@/device/useNotificationSwitch';
import { GOAL_CHANNEL, useLockScreenGoal } from './lockScreenGoal';

/** iOS has a lock-screen widget instead, which the reader adds from the lock screen itself. */
export function LockScreenGroup(): ReactElement | null {
  return Platform.OS === 'android' ? <GoalNotificationGroup /> : null;
}

function GoalNotificationGroup(): ReactElement {
  const { t } = useTranslation('widgets', { keyPrefix: 'lockScreen' });
  const { on } = useLockScreenGoal();
  const { toggle, denied } = useNotificationSwitch(GOAL_CHANNEL, on, useLockScreenGoal.setState);

  return (
    <SettingsGroup title={t('title')} note={t('widgets')}>
      <SettingsItem icon={Target} label={t('goal')} description={t('description')} toggle={toggle}>
        {denied && (
          <Notice
            tone="warning"
            message={t('denied')}
            action={{ label: t('openSettings'), onPress: () => openNotificationSettings?.() }}
          />
        )}
      </SettingsItem>
    </SettingsGroup>
  );
}
