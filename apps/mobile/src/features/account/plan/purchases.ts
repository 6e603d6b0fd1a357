import type { Plan } from '@rafta/types';
import { getMe } from '@rafta/types/endpoints/account';
import { PRODUCT_IDS, type ProductId } from '@rafta/types/endpoints/purchases';
import { limitAsync } from 'es-toolkit';
import { call } from '@/api/client';
import type { BillingService } from '@/device/billing';
import { currentEntitlement } from '@/state/plan';
import { setUser } from '@/state/session';
import { closeOrders, saveOrder } from '@/state/storeOrders';
import { hasPaid, ownOrderOf, recordOrders, retryReceiptsSoon, sendReceipt } from './receipts';

export type Outcome =
  'purchased' | 'alreadyPro' | 'cancelled' | 'pending' | 'restored' | 'nothingToRestore';

/** The products that would give a reader on each plan more than they have. */
export const OFFERED: Record<Plan, readonly ProductId[]> = {
  free: PRODUCT_IDS,
  trial: PRODUCT_IDS,
  pro_sub: ['lifetime'],
  pro_life: [],
};

export function storeFailed(cause: unknown): never {
  throw Object.assign(new Error('The store failed.', { cause }), { code: 'store_failed' });
}

async function placeOrder(billing: BillingService, productId: ProductId): Promise<Outcome> {
  // The reader may have paid already, here or on another device, without this screen knowing.
  const knewOfPro = hasPaid();
  await recordOrders(billing);
  const user = await call(getMe, {});
  await setUser(user);
  const isOffered = OFFERED[currentEntitlement().plan].includes(productId);
  if (!isOffered || (hasPaid() && !knewOfPro)) return 'alreadyPro';

  // A store may answer with the purchase that it already holds, which another account paid for.
  const held = await billing.currentEntitlement().catch(storeFailed);
  if (held?.productId === productId) await ownOrderOf(held);

  // Saved first, since the app may be closed while the store takes the payment.
  const order = { userId: user.id, productId, placedAt: Date.now() };
  await saveOrder(order);
  const result = await billing.purchase(productId).catch(async (cause: unknown) => {
    await closeOrders(user.id, productId);
    return storeFailed(cause);
  });
  if (result.outcome === 'cancelled') await closeOrders(user.id, productId);
  if (result.outcome === 'purchased') {
    await saveOrder({ ...order, receipt: result.purchase.receipt });
    await sendReceipt(result.purchase);
  }
  return result.outcome;
}

export const buy = limitAsync(
  (billing: BillingService, productId: ProductId): Promise<Outcome> =>
    placeOrder(billing, productId).finally(retryReceiptsSoon),
  1,
);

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
