import { randomUUID } from 'node:crypto';
import { and, eq, gt, inArray, lt, sql } from 'drizzle-orm';
import { chunk } from 'es-toolkit';
import type { Job } from '../../../platform/context';
import { MAX_ROWS_PER_STATEMENT, type Queries } from '../../../platform/db/database';
import { notices } from '../../../platform/db/tables/community';
import { bulkTransaction } from '../../../platform/jobs/bulkTransaction';
import { DAY, HOUR, instantFrom } from '../../../platform/services/clock';
import { signalReaders } from '../signals';

export type NewNotice = Pick<
  typeof notices.$inferInsert,
  'readerId' | 'kind' | 'fromId' | 'bookTitle'
>;

const NOTICE_RETENTION_MS = 90 * DAY;
/** An inbox shows no more than this, so lending one book over and over stores no more either. */
export const MAX_NOTICES = 50;

/** Puts news in readers' inboxes. Once the transaction is over, `pushSoon` sends it on. */
export async function notify(tx: Queries, now: number, ...news: NewNotice[]): Promise<void> {
  if (news.length === 0) return;
  const unsent = { at: new Date(now).toISOString(), seen: false, pushed: false };
  await tx.insert(notices).values(news.map((each) => ({ ...each, ...unsent, id: randomUUID() })));
  await signalReaders(
    tx,
    ...news.flatMap(({ readerId, fromId }) => [readerId, fromId ?? readerId]),
  );
}

export async function retractNotices(
  tx: Queries,
  { readerId, fromId, kind }: { readerId: string; fromId: string; kind?: NewNotice['kind'] },
): Promise<void> {
  await tx
    .delete(notices)
    .where(
      and(
        eq(notices.readerId, readerId),
        eq(notices.fromId, fromId),
        kind && eq(notices.kind, kind),
      ),
    );
  await signalReaders(tx, readerId, fromId);
}

export const deleteOldNotices: Job = {
  name: 'forget-old-notices',
  everyMs: HOUR,
  async run({ db, clock }) {
    const isOld = lt(notices.at, instantFrom(clock, -NOTICE_RETENTION_MS));
    await db.delete(notices).where(and(eq(notices.pushed, true), isOld));

    const { id, readerId, fromId, at } = notices;
    const place = sql`row_number() over (partition by ${readerId}, ${fromId} order by ${at} desc)`;
    const ranked = db
      .select({ id, place: place.as('place') })
      .from(notices)
      .as('ranked');
    const surplus = await db
      .select({ id: ranked.id })
      .from(ranked)
      .where(gt(ranked.place, MAX_NOTICES));
    for (const some of chunk(
      surplus.map((notice) => notice.id),
      MAX_ROWS_PER_STATEMENT,
    )) {
      await bulkTransaction(db, (tx) => tx.delete(notices).where(inArray(id, some)));
    }
  },
};
