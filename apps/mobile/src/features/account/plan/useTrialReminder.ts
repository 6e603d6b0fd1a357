import { DAY_MS } from '@rafta/logic/reading';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import {
  cancelNotification,
  notificationsAllowed,
  scheduleNotification,
} from '@/device/notifications';
import { useEntitlement } from '@/state/plan';

const ID = 'trial-ending';

/** Reaches a reader who is away on the trial's last day, if they already allow notifications. */
export function useTrialReminder(): void {
  const { t } = useTranslation('plan');
  const endsAt = useEntitlement((now) => (now.plan === 'trial' ? now.endsAt : null));
  useEffect(() => {
    if (endsAt === null) return undefined;
    const notice = {
      id: ID,
      title: t('ending.title', { count: 1 }),
      body: t('summary.trial'),
      link: 'rafta://pro',
      channel: { id: 'plan', name: t('current') },
    };
    let wanted = true;
    notificationsAllowed()
      .then((allowed) => (allowed && wanted ? scheduleNotification(notice, endsAt - DAY_MS) : null))
      .catch(() => undefined);
    return () => {
      wanted = false;
      cancelNotification(ID).catch(() => undefined);
    };
  }, [endsAt, t]);
}
