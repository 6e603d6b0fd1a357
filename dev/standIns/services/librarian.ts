import adapters from '@rafta/adapters/services';
import type {
  ServiceFactory,
  PurchaseVerifier,
  VerifiedPurchase,
} from '@rafta/web/server/platform/services/index';

const localVerifier = (storeUrl: string): PurchaseVerifier => ({
  async verify(receipt, signal) {
    const response = await fetch(`${storeUrl}/verify`, { method: 'POST', body: receipt, signal });
    return (await response.json()) as VerifiedPurchase | null;
  },
});

/** The model is reached through the real adapter, which the settings point at the stand-in. */
export const librarianServices: ServiceFactory = async (environment) => ({
  ...(await adapters(environment)),
  purchaseVerifier: localVerifier(environment.RAFTA_LOCAL_STORE_URL ?? ''),
});
