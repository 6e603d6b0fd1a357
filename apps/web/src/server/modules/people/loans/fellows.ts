import type { Person } from '@rafta/types';
import { and, eq, inArray, ne } from 'drizzle-orm';
import { groupBy, uniqBy } from 'es-toolkit';
import type { Queries } from '../../../platform/db/database';
import { readers } from '../../../platform/db/tables/account';
import { circleMembers, sharedBooks } from '../../../platform/db/tables/circles';
import { circleIdsOf } from '../circleAccess';
import { notClosed, personOf, unblockedWith } from '../visibility';

/** A reader who is in a circle with the lender. */
export interface Fellow extends Person {
  circleIds: string[];
}

export async function fellowsOf(db: Queries, lenderId: string): Promise<Fellow[]> {
  const { circleId, readerId, joinedAt } = circleMembers;
  const rows = await db
    .select({ circleId, ...personOf(readers) })
    .from(circleMembers)
    .innerJoin(readers, eq(readers.id, readerId))
    .where(
      and(
        inArray(circleId, circleIdsOf(lenderId)),
        ne(readerId, lenderId),
        notClosed(readerId),
        unblockedWith(lenderId, readerId),
      ),
    )
    .orderBy(joinedAt);
  const memberships = groupBy(rows, ({ id }) => id);
  return uniqBy(rows, ({ id }) => id).map(({ id, nickname }) => ({
    id,
    nickname,
    circleIds: (memberships[id] ?? []).map((row) => row.circleId),
  }));
}

/** Of these circles, one that the book is shared with, or failing that the loan's own, or any. */
export async function circleForLoan(
  db: Queries,
  lenderId: string,
  loan: { bookId: string; circleId: string | null },
  circleIds: readonly string[],
): Promise<string | undefined> {
  if (circleIds.length < 2) return circleIds[0];
  const listings = await db
    .select({ circleId: sharedBooks.circleId })
    .from(sharedBooks)
    .where(and(eq(sharedBooks.ownerId, lenderId), eq(sharedBooks.bookId, loan.bookId)));
  const sharing = circleIds.filter((id) => listings.some(({ circleId }) => circleId === id));
  const fitting = sharing.length > 0 ? sharing : circleIds;
  return fitting.find((id) => id === loan.circleId) ?? fitting[0];
}
