import { useEffect, type ReactElement } from 'react';
import { onForeground } from '@/device/foreground';
import { onReconnect } from '@/device/network';
import { services } from '@/device/services';
import { useEntitlement } from '@/state/plan';
import { reportTimeZone } from '../reportTimeZone';
import { hasPaid, sendReceipt } from './purchases';
import { TrialEnding } from './TrialEnding';
import { useTrialReminder } from './useTrialReminder';

let lastSent: string | undefined;

/** Picks up renewals, payments that were pending, and purchases that never reached the server. */
async function reportPurchase(): Promise<void> {
  const purchase = await services.billing?.currentEntitlement();
  if (!purchase || (purchase.receipt === lastSent && hasPaid())) return;
  await sendReceipt(purchase);
  lastSent = purchase.receipt;
}

/** One after the other, as each reply is the whole account. What fails is tried again next time. */
async function catchUp(): Promise<void> {
  await reportPurchase().catch(() => undefined);
  await reportTimeZone().catch(() => undefined);
}

export function PlanWork(): ReactElement {
  const isFree = useEntitlement(({ plan }) => plan === 'free');
  useEffect(() => {
    void catchUp();
    const stops = [onForeground(catchUp), onReconnect(catchUp)];
    return () => stops.forEach((stop) => stop());
    // When a period runs out, the store may already hold its renewal.
  }, [isFree]);
  useTrialReminder();
  return <TrialEnding />;
}
