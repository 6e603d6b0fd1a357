import * as endpoints from '@rafta/types/endpoints/notices';
import { and, desc, eq, lte, type SQL } from 'drizzle-orm';
import { isSuspended, visibleTo } from '../visibility';
import type { Queries } from '../../../platform/db/database';
import { readers } from '../../../platform/db/tables/account';
import { notices } from '../../../platform/db/tables/community';
import { handle } from '../../../platform/http/handle';
import { signalReaders } from '../signals';
import { MAX_NOTICES } from './notify';

export async function noticesFor(
  db: Queries,
  readerId: string,
  only?: SQL,
): Promise<endpoints.InboxNotice[]> {
  const { id, kind, bookTitle, at, seen, fromId } = notices;
  const rows = await db
    .select({ notice: { id, kind, bookTitle, at, seen }, fromId, nickname: readers.nickname })
    .from(notices)
    .leftJoin(readers, eq(readers.id, fromId))
    .where(and(eq(notices.readerId, readerId), visibleTo(readerId, fromId), only))
    .orderBy(desc(at))
    .limit(MAX_NOTICES);
  return rows.map(({ notice, fromId, nickname }) => ({
    ...notice,
    from: fromId && nickname ? { id: fromId, nickname } : null,
  }));
}

export const listNotices = handle(endpoints.listNotices, async ({ context: { db }, reader }) => ({
  notices: await noticesFor(db, reader.id),
  suspended: await isSuspended(db, reader.id),
}));

export const markNoticesSeen = handle(
  endpoints.markNoticesSeen,
  async ({ context, reader, body }) => {
    const unseen = and(eq(notices.readerId, reader.id), eq(notices.seen, false));
    const marked = await context.db
      .update(notices)
      .set({ seen: true })
      .where(and(unseen, lte(notices.at, body.upTo)))
      .returning({ id: notices.id });
    if (marked.length > 0) await signalReaders(context.db, reader.id);
  },
);
