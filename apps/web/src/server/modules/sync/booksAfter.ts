import type { Fields } from '@rafta/types';
import { and, eq, gt, sql } from 'drizzle-orm';
import type { Queries } from '../../platform/db/database';
import { records } from '../../platform/db/tables/sync';
import { yieldToRequests } from '../../platform/jobs/yieldToRequests';

const BOOKS_A_PAGE = 250;

/** A deleted book has no fields. A trashed one keeps them. */
export interface StoredBook {
  id: string;
  fields: Partial<Fields<'book'>>;
}

/** For jobs: the books that a reader wrote or deleted after a point in their sequence, in pages. */
export async function* booksAfter(
  db: Queries,
  readerId: string,
  sequence: number,
): AsyncGenerator<StoredBook[]> {
  for (;;) {
    await yieldToRequests();
    const rows = await db
      .select({ body: records.body, sequence: records.sequence })
      .from(records)
      // As an expression, the entity can't lead the engine away from the index of sequences.
      .where(
        and(
          eq(records.readerId, readerId),
          gt(records.sequence, sequence),
          sql`${records.entity} || '' = 'book'`,
        ),
      )
      .orderBy(records.sequence)
      .limit(BOOKS_A_PAGE);
    const last = rows.at(-1);
    if (!last) return;
    yield rows.map(({ body }) => JSON.parse(body) as StoredBook);
    sequence = last.sequence;
  }
}
