import * as endpoints from '@rafta/types/endpoints/notices';
import { and, desc, eq, inArray, lte, or, type SQL } from 'drizzle-orm';
import { isSuspended, notClosed, unblockedWith, visibleTo } from '../visibility';
import type { Queries } from '../../../platform/db/database';
import { readers } from '../../../platform/db/tables/account';
import { notices } from '../../../platform/db/tables/community';
import { handle } from '../../../platform/http/handle';
import { signalReaders } from '../signals';
import { MAX_NOTICES } from './notify';

const LOAN_KINDS = endpoints.NOTICE_KINDS.filter((kind) => kind.startsWith('loan'));

export async function noticesFor(
  db: Queries,
  readerId: string,
  only?: SQL,
): Promise<endpoints.InboxNotice[]> {
  const { id, kind, bookTitle, at, seen, fromId } = notices;
  // A loan outlasts a suspension, and so does its news.
  const isOfLoan = and(
    inArray(kind, LOAN_KINDS),
    notClosed(fromId),
    unblockedWith(readerId, fromId),
  );
  const rows = await db
    .select({ notice: { id, kind, bookTitle, at, seen }, fromId, nickname: readers.nickname })
    .from(notices)
    .leftJoin(readers, eq(readers.id, fromId))
    .where(and(eq(notices.readerId, readerId), or(visibleTo(readerId, fromId), isOfLoan), only))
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
