import { eq, lte } from 'drizzle-orm';
import pLimit from 'p-limit';
import type { Job } from '../../platform/context';
import { purchases } from '../../platform/db/tables/purchases';
import { HOUR, instantFrom, MINUTE } from '../../platform/services/clock';
import { applyReceipt } from './purchases';

const CHECKS_PER_RUN = 100;
const MAX_CONCURRENT_CHECKS = 10;

/** Finds renewals and refunds, whether or not the reader opens the app. */
export const recheckPurchases: Job = {
  name: 'recheck-purchases',
  everyMs: MINUTE,
  async run(context) {
    const { db, clock, log, purchaseVerifier } = context;
    if (!purchaseVerifier) return;
    const due = await db
      .select()
      .from(purchases)
      .where(lte(purchases.checkAt, instantFrom(clock)))
      .orderBy(purchases.checkAt)
      .limit(CHECKS_PER_RUN);

    async function check(purchase: (typeof due)[number]): Promise<void> {
      try {
        await applyReceipt(context, purchase);
      } catch (err) {
        // The plan stays as it is until the store answers.
        log.warn({ err }, 'purchase not checked');
        await db
          .update(purchases)
          .set({ checkAt: instantFrom(clock, HOUR) })
          .where(eq(purchases.id, purchase.id));
      }
    }
    const limitConcurrency = pLimit(MAX_CONCURRENT_CHECKS);
    await Promise.all(due.map((purchase) => limitConcurrency(check, purchase)));
  },
};
