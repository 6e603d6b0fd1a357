import { recordPurchase } from '@rafta/types/endpoints/purchases';
import { call } from '@/api/client';
import type { BillingService, Purchase } from '@/device/billing';
import { onForeground } from '@/device/foreground';
import { onReconnect } from '@/device/network';
import { errorCode } from '@/i18n/errors';
import { onAbort } from '@/lib/abort';
import { currentEntitlement } from '@/state/plan';
import { startRequestQueue } from '@/state/requestQueue';
import { setUser, useSession } from '@/state/session';
import { closeOrders, openOrders, type StoreOrder } from '@/state/storeOrders';

export const hasPaid = (): boolean => currentEntitlement().plan.startsWith('pro_');

const failure = (code: string, cause?: unknown): Error =>
  Object.assign(new Error('The purchase was not recorded.', { cause }), { code });

const isFinal = (error: unknown): boolean => errorCode(error).startsWith('receipt_');

const isMine = ({ userId }: StoreOrder): boolean => userId === useSession.getState().user?.id;

/**
 * Throws if another account placed the order. A pending order has no receipt yet, so the latest one
 * for that product stands for it.
 */
export async function ownOrderOf({
  productId,
  receipt,
}: Purchase): Promise<StoreOrder | undefined> {
  const orders = await openOrders();
  const order =
    orders.find((each) => each.receipt === receipt) ??
    orders.find((each) => each.productId === productId);
  if (order && !isMine(order)) throw failure('receipt_taken');
  return order;
}

/** The plan comes from the server's reply, never from what the store told this device. */
export async function sendReceipt(purchase: Purchase): Promise<void> {
  const order = await ownOrderOf(purchase);
  const close = async (): Promise<void> => order && closeOrders(order.userId, order.productId);
  try {
    await setUser(await call(recordPurchase, { body: { receipt: purchase.receipt } }));
  } catch (error) {
    if (isFinal(error)) await close();
    if (isFinal(error) || errorCode(error) === 'purchase_pending') throw error;
    // The reader has paid, so they must hear that it is safe, and not be told to pay again.
    throw order ? failure('purchases_unavailable', error) : error;
  }
  await close();
}

/** Sends the receipts of the reader's open orders. Throws while any of them may yet be accepted. */
export async function recordOrders(billing: BillingService): Promise<void> {
  for (const { productId, receipt } of (await openOrders()).filter(isMine)) {
    const purchase = receipt ? { productId, receipt } : await billing.currentEntitlement();
    if (purchase?.productId === productId) await sendUnlessRefused(purchase);
  }
}

const sendUnlessRefused = (purchase: Purchase): Promise<void> =>
  sendReceipt(purchase).catch((error: unknown) => {
    if (!isFinal(error)) throw error;
  });

let lastRenewal: string | undefined;

/** An account that never paid gets the store's purchases only by asking to restore them. */
async function recordRenewal(billing: BillingService): Promise<void> {
  const purchase = await billing.currentEntitlement();
  const hasEverPaid = hasPaid() || Boolean(useSession.getState().user?.planExpiresAt);
  if (!purchase || !hasEverPaid || (purchase.receipt === lastRenewal && hasPaid())) return;
  await sendUnlessRefused(purchase);
  lastRenewal = purchase.receipt;
}

let enqueue: (() => void) | undefined;

export const retryReceiptsSoon = (): void => enqueue?.();

/** Keeps trying until the server has every order and renewal of the signed-in reader. */
export function watchReceipts(signal: AbortSignal, billing: BillingService): void {
  const add = startRequestQueue(signal, async (job) => {
    if (job === 'renewal') return recordRenewal(billing);
    await recordOrders(billing);
    if ((await openOrders()).some(isMine)) throw failure('purchase_pending');
  });
  enqueue = () => ['orders', 'renewal'].forEach(add);
  enqueue();
  onAbort(signal, onForeground(enqueue), onReconnect(enqueue));
}
