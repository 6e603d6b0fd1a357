import { DAY_MS } from '@rafta/logic/dates';
import type { ProductId } from '@rafta/types/endpoints/purchases';
import { uniqBy } from 'es-toolkit';
import { deviceStore } from './deviceStore';

/** By then a store has settled or dropped a payment that was pending. */
const ORDER_TTL_MS = 30 * DAY_MS;

/** A purchase that was begun on this device, and that the server has yet to record. */
export interface StoreOrder {
  userId: string;
  productId: ProductId;
  placedAt: number;
  /** Missing until the store has taken the payment. */
  receipt?: string;
}

// Kept for the device, because its store account is shared by everyone who signs in on it.
const stored = deviceStore('storeOrders', { orders: [] as StoreOrder[] });

export async function openOrders(): Promise<StoreOrder[]> {
  await stored.loaded;
  return stored.getState().orders.filter(({ placedAt }) => Date.now() - placedAt < ORDER_TTL_MS);
}

/** Closes the reader's order for that product, or all of their orders. */
export async function closeOrders(userId: string, productId?: ProductId): Promise<void> {
  await stored.loaded;
  const isClosed = (order: StoreOrder): boolean =>
    order.userId === userId && order.productId === (productId ?? order.productId);
  stored.setState(({ orders }) => ({ orders: orders.filter((order) => !isClosed(order)) }));
}

export async function saveOrder(order: StoreOrder): Promise<void> {
  await stored.loaded;
  stored.setState(({ orders }) => ({
    orders: uniqBy([order, ...orders], ({ userId, productId }) => userId + productId),
  }));
}
