import { DAY_MS } from '@rafta/logic/dates';
import { updateMe } from '@rafta/types/endpoints/account';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { call } from '@/api/client';
import { onForeground } from '@/device/foreground';
import { deviceTimeZone } from '@/device/locale';
import { onReconnect } from '@/device/network';
import {
  cancelNotification,
  notificationsAllowed,
  scheduleNotification,
} from '@/device/notifications';
import { services } from '@/device/services';
import { withAbortSignal } from '@/lib/abort';
import { useEntitlement } from '@/state/plan';
import { setUser, useSession } from '@/state/session';
import { watchReceipts } from './receipts';
import { TrialEnding } from './TrialEnding';

const REMINDER_ID = 'trial-ending';

/** Reaches a reader who is away on the trial's last day, if they already allow notifications. */
function useTrialReminder(): void {
  const { t } = useTranslation('plan');
  const endsAt = useEntitlement((now) => (now.plan === 'trial' ? now.endsAt : null));
  useEffect(() => {
    if (endsAt === null) return undefined;
    const notification = {
      id: REMINDER_ID,
      title: t('ending.title', { count: 1 }),
      body: t('summary.trial'),
      link: 'rafta://pro',
      channel: { id: 'plan', name: t('current') },
    };
    let wanted = true;
    notificationsAllowed()
      .then((allowed) =>
        allowed && wanted ? scheduleNotification(notification, endsAt - DAY_MS) : null,
      )
      .catch(() => undefined);
    return () => {
      wanted = false;
      cancelNotification(REMINDER_ID).catch(() => undefined);
    };
  }, [endsAt, t]);
}

/** The librarian's days and months follow the account's zone, which follows the reader. */
async function reportTimeZone(): Promise<void> {
  const { user } = useSession.getState();
  const timeZone = deviceTimeZone();
  if (user && user.timeZone !== timeZone)
    await setUser(await call(updateMe, { body: { timeZone } }));
}

export function PlanWatcher(): ReactElement {
  const isFree = useEntitlement(({ plan }) => plan === 'free');
  useEffect(() => {
    const { billing } = services;
    return billing && withAbortSignal((signal) => watchReceipts(signal, billing));
    // When a period runs out, the store may already hold its renewal.
  }, [isFree]);
  useEffect(() => {
    const report = (): void => void reportTimeZone().catch(() => undefined);
    report();
    const stops = [onForeground(report), onReconnect(report)];
    return () => stops.forEach((stop) => stop());
  }, []);
  useTrialReminder();
  return <TrialEnding />;
}
