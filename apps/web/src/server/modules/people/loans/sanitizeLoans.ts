import type { Fields, SyncedRecord } from '@rafta/types';
import { and, eq } from 'drizzle-orm';
import { memoize } from 'es-toolkit';
import type { RecordWrite } from '../../../platform/context';
import type { Queries } from '../../../platform/db/database';
import { circleMembers, circles } from '../../../platform/db/tables/circles';
import { lockCircles } from '../circleAccess';
import { visibleTo } from '../visibility';

export type LoanFields = Fields<'loan'>;

export const UNLINKED = { circleId: null, borrowerUserId: null, acceptedAt: null };

export const loanIn = (record: SyncedRecord | undefined): LoanFields | undefined =>
  record?.entity === 'loan' && !record.deleted ? (record.fields as LoanFields) : undefined;

/** Whether it is still the same book with the same member. */
export const sameLink = (a: LoanFields | undefined, b: LoanFields | undefined): boolean =>
  (['circleId', 'borrowerUserId', 'bookId'] as const).every((field) => a?.[field] === b?.[field]);

/**
 * A lender's loans as they may be stored. Only the borrower accepts, and only a fellow member can
 * be named. A link that no longer holds is dropped rather than refused, so that a loan made offline
 * to someone who has since left stays on record under their name.
 */
export async function sanitizeLoans(
  tx: Queries,
  { readerId: lenderId, records, previous, byServer }: RecordWrite,
): Promise<SyncedRecord[]> {
  if (byServer) return [];
  const membersOf = memoize(async (circleId: string) => {
    await lockCircles(tx, eq(circles.id, circleId));
    const members = await tx
      .select()
      .from(circleMembers)
      .where(
        and(eq(circleMembers.circleId, circleId), visibleTo(lenderId, circleMembers.readerId)),
      );
    return members.map(({ readerId }) => readerId);
  });

  async function mayLink({ circleId, borrowerUserId }: LoanFields): Promise<boolean> {
    if (!circleId || !borrowerUserId || borrowerUserId === lenderId) return false;
    const members = await membersOf(circleId);
    return members.includes(lenderId) && members.includes(borrowerUserId);
  }

  const vetted: SyncedRecord[] = [];
  for (const record of records) {
    const sent = loanIn(record);
    if (!sent) continue;
    const before = loanIn(previous(record));
    let correction: Partial<LoanFields> = UNLINKED;
    if (before && sameLink(before, sent)) correction = { acceptedAt: before.acceptedAt };
    else if (await mayLink(sent)) correction = { acceptedAt: null };
    vetted.push({ ...record, fields: { ...sent, ...correction } });
  }
  return vetted;
}
