import { REMINDER_TIME } from '@rafta/logic/loans';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/feedback/Notice';
import { Switch } from '@/components/controls/Switch';
import { askToNotify, openNotificationSettings } from '@/device/notifications';
import { LOAN_CHANNEL } from './useLoanReminders';

interface Props {
  checked: boolean;
  onChange: (checked: boolean) => void;
}

export function RemindSwitch({ checked, onChange }: Props): ReactElement {
  const { t } = useTranslation('loans');
  const [allowed, setAllowed] = useState(true);

  async function change(remind: boolean): Promise<void> {
    onChange(remind);
    if (remind) setAllowed(await askToNotify(LOAN_CHANNEL));
  }

  return (
    <>
      <Switch
        label={t('form.remind')}
        description={t('form.remindText', { time: REMINDER_TIME })}
        checked={checked}
        onChange={change}
      />
      {checked && !allowed && (
        <Notice
          tone="warning"
          message={t('form.remindBlocked')}
          action={
            openNotificationSettings
              ? { label: t('form.openSettings'), onPress: openNotificationSettings }
              : undefined
          }
        />
      )}
    </>
  );
}
