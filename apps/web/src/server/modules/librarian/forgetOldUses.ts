import { lte, or } from 'drizzle-orm';
import type { Job } from '../../platform/context';
import { aiUsage } from '../../platform/db/tables/librarian';
import { DAY, instantFrom } from '../../platform/services/clock';

const USES_KEPT = 60 * DAY;

export const forgetOldUses: Job = {
  name: 'forget-old-uses',
  everyMs: DAY,
  async run({ db, clock }) {
    const lapsed = lte(aiUsage.reservedUntil, instantFrom(clock));
    await db.delete(aiUsage).where(or(lapsed, lte(aiUsage.at, instantFrom(clock, -USES_KEPT))));
  },
};
