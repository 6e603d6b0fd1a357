import { sortByText } from '@rafta/logic/text';
import type { Circle, ShareKind } from '@rafta/types/endpoints/circles';
import { and, eq, inArray } from 'drizzle-orm';
import type { Queries } from '../../../platform/db/database';
import { readers } from '../../../platform/db/tables/account';
import {
  circleMembers,
  circles,
  shares,
  type CircleRow,
} from '../../../platform/db/tables/circles';
import { circleIdsOf } from '../circleAccess';
import { personOf, visibleTo } from '../visibility';

/** A circle as one of its members sees it. */
export async function showCircle(db: Queries, viewerId: string, row: CircleRow): Promise<Circle> {
  const members = await db
    .select(personOf(readers))
    .from(circleMembers)
    .innerJoin(readers, eq(readers.id, circleMembers.readerId))
    .where(and(eq(circleMembers.circleId, row.id), visibleTo(viewerId, readers.id)))
    .orderBy(circleMembers.joinedAt);
  const mine = await db
    .select()
    .from(shares)
    .where(and(eq(shares.ownerId, viewerId), eq(shares.circleId, row.id)));

  const roleOf = (id: string): Circle['role'] => (id === row.ownerId ? 'owner' : 'member');
  const shared = (kind: ShareKind): string[] =>
    mine.filter((share) => share.kind === kind).map(({ itemId }) => itemId);
  return {
    id: row.id,
    name: row.name,
    inviteCode: viewerId === row.ownerId ? row.inviteCode : null,
    role: roleOf(viewerId),
    members: members.map((member) => ({ ...member, role: roleOf(member.id) })),
    sharedByMe: { book: shared('book'), shelf: shared('shelf') },
  };
}

export async function circlesOf(db: Queries, readerId: string): Promise<Circle[]> {
  const rows = await db
    .select()
    .from(circles)
    .where(inArray(circles.id, circleIdsOf(readerId)));
  const sorted = sortByText(rows, ({ name }) => name ?? '');
  return Promise.all(sorted.map((row) => showCircle(db, readerId, row)));
}
