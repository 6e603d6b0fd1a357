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
import { useEntitlement } from '@/state/plan';
import { setUser, useSession } from '@/state/session';
import { hasPaid, sendReceipt } from './purchases';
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

let lastReceipt: string | undefined;

/** Picks up renewals, payments that were pending, and purchases that never reached the server. */
async function reportPurchase(): Promise<void> {
  const purchase = await services.billing?.currentEntitlement();
  if (!purchase || (purchase.receipt === lastReceipt && hasPaid())) return;
  await sendReceipt(purchase);
  lastReceipt = purchase.receipt;
}

/** Sequential, since each reply replaces the whole user. A failure is retried on the next call. */
async function reportToServer(): Promise<void> {
  await reportPurchase().catch(() => undefined);
  await reportTimeZone().catch(() => undefined);
}

export function PlanWatcher(): ReactElement {
  const isFree = useEntitlement(({ plan }) => plan === 'free');
  useEffect(() => {
    void reportToServer();
    const stops = [onForeground(reportToServer), onReconnect(reportToServer)];
    return () => stops.forEach((stop) => stop());
    // When a period runs out, the store may already hold its renewal.
  }, [isFree]);
  useTrialReminder();
  return <TrialEnding />;
}
