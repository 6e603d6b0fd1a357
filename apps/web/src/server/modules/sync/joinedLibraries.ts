import { eq, sql } from 'drizzle-orm';
import type { Queries } from '../../platform/db/database';
import { preparedQuery } from '../../platform/db/prepared';
import { readers, type Reader } from '../../platform/db/tables/account';
import { libraries, type LibraryRow } from '../../platform/db/tables/sync';

export interface JoinedLibrary {
  library: LibraryRow;
  reader: Reader;
}

const ofHousehold = preparedQuery((db) =>
  db
    .select({ library: libraries, reader: readers })
    .from(libraries)
    .innerJoin(readers, eq(readers.id, libraries.readerId))
    .where(eq(libraries.householdId, sql.placeholder('householdId')))
    .orderBy(libraries.householdRank)
    .prepare('joined_libraries'),
);

/** A household's libraries, in the order in which they joined. Without a household, it asks nothing. */
export const findJoinedLibraries = async (
  db: Queries,
  householdId: string | null,
): Promise<JoinedLibrary[]> =>
  householdId === null ? [] : ofHousehold(db).execute({ householdId });
