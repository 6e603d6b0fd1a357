import { eq, sql } from 'drizzle-orm';
import { indexNickname } from '../account/nicknameIndex';
import { lockCircles } from '../circles/lockCircles';
import { dropMember } from '../circles/membership';
import { relistEveryShare } from '../circles/sharedBookIndex';
import { setSuspended } from '../community/suspension';
import type { Queries } from '../../platform/db/database';
import { readers } from '../../platform/db/tables/account';
import { circleMembers, circles } from '../../platform/db/tables/circles';
import type { Row } from './snapshot';

/** Rows of the replaced database that take more than copying, as other rows follow from them. */
export type PresentRows = Record<'readers' | 'circle_members' | 'suspensions', Row[]>;

async function resumeReaders(tx: Queries, present: PresentRows): Promise<void> {
  const held = new Set((await tx.select({ id: readers.id }).from(readers)).map(({ id }) => id));
  const suspended = new Set(present.suspensions.map((row) => row.reader_id));
  for (const { id, nickname, nickname_key: key } of present.readers) {
    if (!held.has(String(id))) continue;
    const [named] = await tx.execute<{ nickname_key: string | null }>(sql`update readers
      set nickname = ${nickname}, nickname_key = ${key}
      where id = ${id} and not exists (select 1 from readers where nickname_key = ${key})
      returning nickname_key`);
    await indexNickname(tx, String(id), named?.nickname_key ?? null);
    await setSuspended(tx, String(id), suspended.has(id));
  }
}

async function dropFormerMembers(tx: Queries, present: PresentRows, now: number): Promise<void> {
  const known = new Set(present.readers.map(({ id }) => id));
  const staying = new Set(present.circle_members.map((row) => `${row.circle_id}/${row.reader_id}`));
  for (const { circleId, readerId } of await tx.select().from(circleMembers)) {
    if (!known.has(readerId) || staying.has(`${circleId}/${readerId}`)) continue;
    const [circle] = await lockCircles(tx, eq(circles.id, circleId));
    if (circle) await dropMember(tx, circle, readerId, now);
  }
}

/** Gives readers the nicknames, suspensions, circles and shared books that they had a moment ago. */
export async function resumeStanding(
  tx: Queries,
  present: PresentRows,
  now: number,
): Promise<void> {
  await resumeReaders(tx, present);
  await dropFormerMembers(tx, present, now);
  await relistEveryShare(tx);
}
