import { eq, gt, sql } from 'drizzle-orm';
import { preparedQuery } from '../../../platform/db/prepared';
import type { Queries } from '../../../platform/db/database';
import { copiesRead } from '../../../platform/db/tables/catalogue';
import { libraries } from '../../../platform/db/tables/sync';
import { yieldToRequests } from '../../../platform/jobs/yieldToRequests';

const LIBRARIES_PER_PAGE = 500;

interface ChangedLibrary {
  readerId: string;
  sequence: number;
  /** How far along its sequence the catalogue has read. */
  read: number;
}

const librariesAfter = preparedQuery((db) =>
  db
    .select({
      readerId: libraries.readerId,
      sequence: libraries.sequence,
      read: copiesRead.sequence,
    })
    .from(libraries)
    .leftJoin(copiesRead, eq(copiesRead.readerId, libraries.readerId))
    .where(gt(libraries.readerId, sql.placeholder('after')))
    .orderBy(libraries.readerId)
    .limit(LIBRARIES_PER_PAGE)
    .prepare('libraries_after'),
);

/** Looks a page at a time, since one query for a few changed among many would hold up requests. */
export async function* changedLibraries(db: Queries): AsyncGenerator<ChangedLibrary> {
  for (let after: string | undefined = ''; after !== undefined;) {
    await yieldToRequests();
    const page = await librariesAfter(db).execute({ after });
    after = undefined;
    for (const { readerId, sequence, read } of page) {
      after = readerId;
      if (sequence > (read ?? 0)) yield { readerId, sequence, read: read ?? 0 };
    }
  }
}
