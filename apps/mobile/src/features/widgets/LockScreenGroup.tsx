import Target from 'lucide-react-native/icons/target';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { Notice } from '../../components/Notice';
import { SettingsGroup } from '../../components/SettingsGroup';
import { SettingsItem } from '../../components/SettingsItem';
import { onForeground } from '../../device/foreground';
import {
  askToNotify,
  notificationsAllowed,
  openNotificationSettings,
} from '../../device/notifications';
import { GOAL_CHANNEL, useLockScreenGoal } from './lockScreenGoal';

/** iOS has a lock-screen widget instead, which the reader adds from the lock screen itself. */
export function LockScreenGroup(): ReactElement | null {
  return Platform.OS === 'android' ? <GoalNotificationGroup /> : null;
}

function GoalNotificationGroup(): ReactElement {
  const { t } = useTranslation('widgets', { keyPrefix: 'lockScreen' });
  const { on } = useLockScreenGoal();
  const [denied, setDenied] = useState(false);
  const wanted = on || denied;

  // The reader may allow or refuse notifications in the system's settings.
  useEffect(() => {
    if (!wanted) return;
    async function look(): Promise<void> {
      const allowed = await notificationsAllowed(GOAL_CHANNEL);
      setDenied(!allowed);
      useLockScreenGoal.setState({ on: allowed });
    }
    void look();
    return onForeground(() => void look());
  }, [wanted]);

  async function choose(shown: boolean): Promise<void> {
    const allowed = shown && (await askToNotify(GOAL_CHANNEL));
    useLockScreenGoal.setState({ on: allowed });
    setDenied(shown && !allowed);
  }

  return (
    <SettingsGroup title={t('title')} note={t('widgets')}>
      <SettingsItem
        icon={Target}
        label={t('goal')}
        description={t('description')}
        toggle={{ checked: on, onChange: choose }}
      >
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
