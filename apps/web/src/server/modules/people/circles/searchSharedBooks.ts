import { Column, isCloseMatch, RowMatcher, type Term } from '@rafta/logic/search';
import { and, or, sql, type SQL } from 'drizzle-orm';
import { contains, type Database } from '../../../platform/db/database';
import { sharedBooks } from '../../../platform/db/tables/circles';

export interface Listing {
  ownerId: string;
  bookId: string;
}

const { ownerId, bookId, sortKey, words, isbn } = sharedBooks;
const FIRST_BATCH = 200;
const MAX_BATCH = 5000;
const LETTERS = sql`replace(${words}, ' ', '') || coalesce(${isbn}, '')`;

/**
 * The first `count` listings that the terms find: exact hits by title, and then close ones. The
 * database only rules out what cannot fit, and the app's own matcher decides.
 */
export async function searchSharedBooks(
  db: Database,
  visible: SQL | undefined,
  terms: Term[],
  count: number,
): Promise<Listing[]> {
  const mayFit = terms.map(({ fragments }) =>
    or(...fragments.map((fragment) => contains(db, LETTERS, fragment))),
  );
  const read = (
    limit: number,
    after?: SQL,
  ): Promise<Omit<typeof sharedBooks.$inferSelect, 'circleId'>[]> =>
    db
      .selectDistinct({ sortKey, ownerId, bookId, words, isbn })
      .from(sharedBooks)
      .where(and(visible, after, ...mayFit))
      .orderBy(sortKey, ownerId, bookId)
      .limit(limit);
  if (terms.length === 0) return read(count);

  const exact: Listing[] = [];
  const close: Listing[] = [];
  let after: SQL | undefined;
  for (let size = FIRST_BATCH; exact.length < count; size = MAX_BATCH) {
    const rows = await read(size, after);
    const columns = [
      new Column(() => rows.map((row) => row.words), { weight: 1 }),
      new Column(() => rows.map((row) => row.isbn), { weight: 1, isIsbn: true }),
    ];
    const { byRow } = new RowMatcher(rows.length, columns).score(terms);
    rows.forEach((row, at) => {
      const score = byRow[at];
      if (score) (isCloseMatch(score, terms) ? close : exact).push(row);
    });
    const last = rows[size - 1];
    if (!last) break;
    after = sql`(${sortKey}, ${ownerId}, ${bookId}) > (${last.sortKey}, ${last.ownerId}, ${last.bookId})`;
  }
  return [...exact, ...close].slice(0, count);
}
