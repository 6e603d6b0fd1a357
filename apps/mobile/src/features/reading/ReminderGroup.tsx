import Bell from 'lucide-react-native/icons/bell';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { SettingsGroup } from '../../components/SettingsGroup';
import { SettingsItem } from '../../components/SettingsItem';
import { TimeField } from '../../components/TimeField';
import { onForeground } from '../../device/foreground';
import {
  askToNotify,
  notificationsAllowed,
  notifiesWhileClosed,
  openNotificationSettings,
} from '../../device/notifications';
import { REMINDER_ID, useReminder } from './reminder';

export function ReminderGroup({ untitled }: { untitled?: boolean }): ReactElement {
  const { t } = useTranslation('reading', { keyPrefix: 'reminder' });
  const { on, time } = useReminder();
  const [denied, setDenied] = useState(false);
  const wanted = on || denied;

  // The reader may come back from the system's settings having allowed or refused notifications.
  useEffect(() => {
    if (!wanted) return;
    const look = (): void =>
      void notificationsAllowed(REMINDER_ID).then((allowed) => {
        setDenied(!allowed);
        if (allowed && !on) useReminder.setState({ on: true });
      });
    if (on) look();
    return onForeground(look);
  }, [wanted, on]);

  async function turn(chosen: boolean): Promise<void> {
    const allowed = chosen && (await askToNotify(REMINDER_ID));
    setDenied(chosen && !allowed);
    useReminder.setState({ on: allowed });
  }

  return (
    <SettingsGroup
      title={untitled ? undefined : t('group')}
      note={on && !notifiesWhileClosed ? t('onlyWhileOpen') : undefined}
    >
      <SettingsItem
        icon={Bell}
        label={t('title')}
        description={t('description')}
        toggle={{ checked: on, onChange: turn }}
      >
        {denied ? (
          <Notice
            tone="warning"
            title={t('deniedTitle')}
            message={t(openNotificationSettings ? 'denied' : 'deniedInBrowser')}
            action={
              openNotificationSettings
                ? { label: t('openSettings'), onPress: openNotificationSettings }
                : undefined
            }
          />
        ) : (
          on && (
            <TimeField
              label={t('time')}
              value={time}
              onChange={(chosen) => useReminder.setState({ time: chosen })}
            />
          )
        )}
      </SettingsItem>
    </SettingsGroup>
  );
}
