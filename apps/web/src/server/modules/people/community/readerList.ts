import { LIFETIME, roundTotal, type Count } from '@rafta/logic/people';
import { fold } from '@rafta/logic/text';
import * as endpoints from '@rafta/types/endpoints/community';
import { and, eq, inArray } from 'drizzle-orm';
import type { Queries } from '../../../platform/db/database';
import { readerCounts } from '../../../platform/db/tables/figures';
import { handle } from '../../../platform/http/handle';
import { catchUpIfSmall } from '../figures/catchUp';
import { findReaders } from './findReaders';
import { followState } from './follows';
import { findVisible, refuseSuspended } from '../visibility';

async function totalsOf(
  db: Queries,
  readerIds: string[],
): Promise<(readerId: string) => endpoints.ReaderTotals> {
  const counts = await db
    .select()
    .from(readerCounts)
    .where(and(inArray(readerCounts.readerId, readerIds), eq(readerCounts.key, LIFETIME)));
  return (readerId) => {
    const amount = (kind: Count['kind']): number =>
      counts.find((count) => count.readerId === readerId && count.kind === kind)?.amount ?? 0;
    return {
      books: roundTotal(amount('books')),
      finished: roundTotal(amount('finished')),
      hours: roundTotal(amount('seconds') / 3600),
    };
  };
}

export const listReaders = handle(endpoints.listReaders, async ({ context, reader, query }) => {
  const { db } = context;
  await refuseSuspended(db, reader);
  await catchUpIfSmall(context);
  const wanted = fold(query.q?.trim() ?? '');
  const { page, next } = await findReaders(db, reader.id, wanted, query.cursor);
  const totals = await totalsOf(
    db,
    page.map(({ id }) => id),
  );
  return {
    readers: page.map((listed) => ({ ...listed, totals: totals(listed.id) })),
    next,
  };
});

export const getProfile = handle(endpoints.getProfile, async ({ context, reader, params }) => {
  const { db } = context;
  await refuseSuspended(db, reader);
  const shown = await findVisible(db, reader.id, params.readerId);
  await catchUpIfSmall(context);
  return {
    ...shown,
    totals: (await totalsOf(db, [shown.id]))(shown.id),
    following: await followState(db, reader.id, shown.id),
    follower: await followState(db, shown.id, reader.id),
  };
});
