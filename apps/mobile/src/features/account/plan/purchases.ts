import { recordPurchase, type ProductId } from '@rafta/types/endpoints/purchases';
import { call } from '@/api/client';
import type { BillingService, Purchase } from '@/device/billing';
import { errorCode } from '@/i18n/errors';
import { currentEntitlement } from '@/state/plan';
import { setUser } from '@/state/session';

export type Outcome = 'purchased' | 'cancelled' | 'pending' | 'restored' | 'nothingToRestore';

export function storeFailed(cause: unknown): never {
  throw Object.assign(new Error('The store failed.', { cause }), { code: 'store_failed' });
}

export const hasPaid = (): boolean => currentEntitlement().plan.startsWith('pro_');

/** The plan comes from the server's reply, never from what the store told this device. */
export async function sendReceipt({ receipt }: Purchase): Promise<void> {
  await setUser(await call(recordPurchase, { body: { receipt } }));
}

export async function buy(billing: BillingService, productId: ProductId): Promise<Outcome> {
  const result = await billing.purchase(productId).catch(storeFailed);
  if (result.outcome !== 'purchased') return result.outcome;
  await sendReceipt(result.purchase).catch((cause: unknown) => {
    if (/^(receipt|purchase)_/.test(errorCode(cause))) throw cause;
    // The reader has paid, so they must hear that it is safe, and not be told to try again.
    throw Object.assign(new Error('Not recorded.', { cause }), { code: 'purchases_unavailable' });
  });
  return 'purchased';
}

/** An empty restore never removes Pro, which follows the account and not the device's store. */
export async function restore(billing: BillingService): Promise<Outcome> {
  const purchases = await billing.restore().catch(storeFailed);
  const failures: unknown[] = [];
  for (const purchase of purchases) {
    await sendReceipt(purchase).catch((error: unknown) => failures.push(error));
  }
  if (failures.length < purchases.length && hasPaid()) return 'restored';
  if (failures.length > 0) throw failures[0];
  return 'nothingToRestore';
}
