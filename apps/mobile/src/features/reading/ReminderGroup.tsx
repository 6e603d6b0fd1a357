import Bell from 'lucide-react-native/icons/bell';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/feedback/Notice';
import { SettingsGroup } from '@/components/lists/SettingsGroup';
import { SettingsItem } from '@/components/lists/SettingsItem';
import { TimeField } from '@/components/forms/DateTimeField';
import { notifiesWhileClosed, openNotificationSettings } from '@/device/notifications';
import { useNotificationSwitch } from '@/device/useNotificationSwitch';
import { REMINDER_ID, useReminder } from './reminder';

export function ReminderGroup({ untitled }: { untitled?: boolean }): ReactElement {
  const { t } = useTranslation('reading', { keyPrefix: 'reminder' });
  const { on, time } = useReminder();
  const { toggle, denied } = useNotificationSwitch(REMINDER_ID, on, useReminder.setState);

  return (
    <SettingsGroup
      title={untitled ? undefined : t('group')}
      note={on && !notifiesWhileClosed ? t('onlyWhileOpen') : undefined}
    >
      <SettingsItem icon={Bell} label={t('title')} description={t('description')} toggle={toggle}>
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
