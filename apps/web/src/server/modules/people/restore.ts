import { eq, sql } from 'drizzle-orm';
import type { TransactionContext, RowsByTable } from '../../platform/context';
import type { Queries } from '../../platform/db/database';
import { readers } from '../../platform/db/tables/account';
import { circleMembers, circles } from '../../platform/db/tables/circles';
import { lockCircles } from './circleAccess';
import { dropMember } from './circles/membership';
import { reindexAllShares } from './circles/sharedBookIndex';
import { renameBorrower } from './loans/amendLoans';
import { setSuspended } from './moderation/suspension';
import { indexNickname } from './names';

async function restoreReaders(
  tx: Queries,
  replaced: RowsByTable,
  context: TransactionContext,
): Promise<void> {
  const held = new Set((await tx.select({ id: readers.id }).from(readers)).map(({ id }) => id));
  const suspended = new Set(replaced.suspensions?.map((row) => row.reader_id));
  for (const { id, nickname, nickname_key: key } of replaced.readers ?? []) {
    if (!held.has(String(id))) continue;
    const [named] = await tx.execute<{ nickname_key: string | null }>(sql`update readers
      set nickname = ${nickname}, nickname_key = ${key}
      where id = ${id} and not exists (select 1 from readers where nickname_key = ${key})
      returning nickname_key`);
    await indexNickname(tx, String(id), named?.nickname_key ?? null);
    if (named?.nickname_key)
      await renameBorrower(tx, { id: String(id), nickname: String(nickname) }, context);
    await setSuspended(tx, String(id), suspended.has(id));
  }
}

async function dropFormerMembers(
  tx: Queries,
  replaced: RowsByTable,
  context: TransactionContext,
): Promise<void> {
  const known = new Set(replaced.readers?.map(({ id }) => id));
  const staying = new Set(
    replaced.circle_members?.map((row) => `${row.circle_id}/${row.reader_id}`),
  );
  for (const { circleId, readerId } of await tx.select().from(circleMembers)) {
    if (!known.has(readerId) || staying.has(`${circleId}/${readerId}`)) continue;
    const [circle] = await lockCircles(tx, eq(circles.id, circleId));
    if (circle) await dropMember(tx, circle, readerId, context);
  }
}

/** Gives readers the nicknames, suspensions, circles and shares that they had before the restore. */
export async function restorePeople(
  tx: Queries,
  context: TransactionContext,
  replaced?: RowsByTable,
): Promise<void> {
  if (!replaced) return;
  await restoreReaders(tx, replaced, context);
  await dropFormerMembers(tx, replaced, context);
  await reindexAllShares(tx);
}
