import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { PRODUCT_IDS, type ProductId } from '@rafta/types/endpoints/purchases';
import { DAY } from '@rafta/web/server/platform/services/clock';
import type { VerifiedPurchase } from '@rafta/web/server/platform/services/index';
import { serverNow } from './serverNow';
import type { StandIn } from './standIn';

const RECEIPT = /^local:(\w+):(paid|pending):([\w-]+)$/;
const PERIODS = { monthly: 30 * DAY, yearly: 365 * DAY };

const periodFrom = (start: number, productId: ProductId): string | null =>
  productId === 'lifetime' ? null : new Date(start + PERIODS[productId]).toISOString();

const EVENTS: Record<string, (purchase: VerifiedPurchase) => Partial<VerifiedPurchase>> = {
  pay: () => ({ state: 'paid' }),
  refund: () => ({ state: 'refunded' }),
  renew: ({ expiresAt, productId }) => ({
    expiresAt: periodFrom(Date.parse(expiresAt ?? ''), productId),
  }),
};

/**
 * The store's side of the receipts that dev/app/billing.ts writes. `GET /store` lists purchases,
 * and `POST /store` with `{id, event}` pays, renews or refunds one.
 */
export const billing: StandIn = {
  start({ controls, controlsUrl, dataDir }) {
    const file = join(dataDir, 'store.json');
    const sold = JSON.parse(
      existsSync(file) ? readFileSync(file, 'utf8') : '[]',
    ) as VerifiedPurchase[];
    const keep = (): void => writeFileSync(file, JSON.stringify(sold));
    const find = (id?: string): VerifiedPurchase | undefined => sold.find((sale) => sale.id === id);

    controls.get('/store', (c) => c.json(sold));
    controls.post('/store', async (c) => {
      const { id, event } = await c.req.json<{ id: string; event: string }>();
      const [purchase, change] = [find(id), EVENTS[event]];
      if (!purchase || !change) return c.text('Send {id, event: "pay", "renew" or "refund"}.', 400);
      Object.assign(purchase, change(purchase));
      keep();
      return c.json(purchase);
    });
    controls.post('/store/verify', async (c) => {
      const [, product, state, id] = RECEIPT.exec(await c.req.text()) ?? [];
      const productId = PRODUCT_IDS.find((known) => known === product);
      if (!productId || !id) return c.json(null);
      const expiresAt = periodFrom(await serverNow(controls), productId);
      if (!find(id)) {
        sold.push({ id, productId, expiresAt, state: state === 'paid' ? state : 'pending' });
        keep();
      }
      return c.json(find(id));
    });

    return { RAFTA_LOCAL_STORE_URL: `${controlsUrl}/store` };
  },
};
