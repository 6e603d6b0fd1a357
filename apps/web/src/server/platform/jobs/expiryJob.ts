import { lte } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import type { Job } from '../context';
import { instantFrom } from '../services/clock';

/** Deletes the rows whose instant in this column has passed. */
export const expiryJob = (name: string, everyMs: number, expiresAt: PgColumn): Job => ({
  name,
  everyMs,
  async run({ db, clock }) {
    await db.delete(expiresAt.table).where(lte(expiresAt, instantFrom(clock)));
  },
});
