import { newId } from '@rafta/logic/ids';
import type { BillingService, Purchase } from '@rafta/mobile/device/billing';
import { deviceStore } from '@rafta/mobile/state/deviceStore';

/** Set `nextPurchase` in the console to see how the next purchase can end otherwise. */
const steering = globalThis as { nextPurchase?: 'cancelled' | 'failed' | 'pending' };

const storeAccount = deviceStore('localStore', { purchases: [] as Purchase[] });

async function bought(): Promise<Purchase[]> {
  await storeAccount.loaded;
  return storeAccount.getState().purchases;
}

/** A store that charges nothing. dev/standIns/billing.ts confirms its receipts to the server. */
export const billing: BillingService = {
  getProducts: async () => [
    { id: 'monthly', price: '₺79,99' },
    { id: 'yearly', price: '₺599,99' },
    { id: 'lifetime', price: '₺1.499,99' },
  ],

  async purchase(productId) {
    const outcome = steering.nextPurchase;
    delete steering.nextPurchase;
    if (outcome === 'failed') throw new Error('The card was declined.');
    if (outcome === 'cancelled') return { outcome };
    const purchase = { productId, receipt: `local:${productId}:${outcome ?? 'paid'}:${newId()}` };
    storeAccount.setState({ purchases: [purchase, ...(await bought())] });
    return outcome ? { outcome } : { outcome: 'purchased', purchase };
  },

  restore: bought,
  currentEntitlement: async () => (await bought())[0] ?? null,
};
