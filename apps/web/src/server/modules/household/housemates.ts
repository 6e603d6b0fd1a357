import { eq, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { Queries } from '../../platform/db/database';
import { preparedQuery } from '../../platform/db/prepared';
import { householdMembers, type HouseholdMember } from '../../platform/db/tables/household';

const membersQuery = preparedQuery((db) => {
  const { readerId, householdId, joinedAt } = householdMembers;
  const own = alias(householdMembers, 'own');
  return db
    .select({ readerId, householdId, joinedAt })
    .from(own)
    .innerJoin(householdMembers, eq(householdId, own.householdId))
    .where(eq(own.readerId, sql.placeholder('readerId')))
    .orderBy(joinedAt, readerId)
    .prepare('household_members_of');
});

/** Everyone in this reader's household, longest-standing first. Empty for one who lives alone. */
export const membersOf = (db: Queries, readerId: string): Promise<HouseholdMember[]> =>
  membersQuery(db).execute({ readerId });

export const housematesOf = async (db: Queries, readerId: string): Promise<string[]> =>
  (await membersOf(db, readerId)).map((member) => member.readerId).filter((id) => id !== readerId);
