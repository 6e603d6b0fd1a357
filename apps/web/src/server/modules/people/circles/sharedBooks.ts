import { parseQuery } from '@rafta/logic/search';
import { isLive } from '@rafta/sync';
import * as endpoints from '@rafta/types/endpoints/circles';
import { and, eq, inArray, ne, or } from 'drizzle-orm';
import { groupBy } from 'es-toolkit';
import { type Queries } from '../../../platform/db/database';
import { readers } from '../../../platform/db/tables/account';
import { circleMembers, sharedBooks } from '../../../platform/db/tables/circles';
import { records } from '../../../platform/db/tables/sync';
import { handle } from '../../../platform/http/handle';
import { findChildren, isRecord } from '../../sync/storedRecords';
import { circleIdsOf, findCircle } from '../circleAccess';
import { personOf, refuseSuspended, shownBook, visibleTo } from '../visibility';
import { searchSharedBooks, type Listing } from './searchSharedBooks';

const BOOKS_PER_PAGE = 40;

type Listed = Omit<endpoints.SharedBook, 'lent'>;

async function describe(db: Queries, listings: Listing[]): Promise<Listed[]> {
  if (listings.length === 0) return [];
  const rows = await db
    .select({ body: records.body, ...personOf(readers) })
    .from(records)
    .innerJoin(readers, eq(readers.id, records.readerId))
    .where(
      or(...listings.map(({ ownerId, bookId }) => isRecord(records, ownerId, 'book', bookId))),
    );
  const books = rows.map(({ body, ...owner }) => ({ ...shownBook(body), owner }));
  return listings.flatMap(
    ({ ownerId, bookId }) =>
      books.find(({ id, owner }) => id === bookId && owner.id === ownerId) ?? [],
  );
}

/** Says only that a book is out, never to whom. */
async function markLent(db: Queries, books: Listed[]): Promise<endpoints.SharedBook[]> {
  const out = new Set<string>();
  for (const [ownerId, theirs] of Object.entries(groupBy(books, ({ owner }) => owner.id))) {
    const loans = await findChildren(
      db,
      ownerId,
      theirs.map(({ id }) => id),
      'loan',
    );
    for (const { fields } of loans.filter(isLive)) {
      if (fields.state === 'out') out.add(`${ownerId}/${String(fields.bookId)}`);
    }
  }
  return books.map((book) => ({ ...book, lent: out.has(`${book.owner.id}/${book.id}`) }));
}

export const listSharedBooks = handle(endpoints.listSharedBooks, async (call) => {
  const {
    context: { db },
    reader,
    query,
  } = call;
  await refuseSuspended(db, reader);
  const { ownerId, circleId } = sharedBooks;
  const where = query.circleId
    ? eq(circleId, (await findCircle(db, reader.id, query.circleId)).id)
    : and(inArray(circleId, circleIdsOf(reader.id)), ne(ownerId, reader.id));
  const skipped = Number(query.cursor ?? 0);

  // Blocks are looked up once a member rather than once a book.
  const visibleMembers = db
    .select({ id: circleMembers.readerId })
    .from(circleMembers)
    .where(
      and(
        inArray(circleMembers.circleId, circleIdsOf(reader.id)),
        visibleTo(reader.id, circleMembers.readerId),
      ),
    );
  const end = skipped + BOOKS_PER_PAGE;
  const visible = and(where, inArray(ownerId, visibleMembers));
  const found = await searchSharedBooks(db, visible, parseQuery(query.q ?? ''), end + 1);
  return {
    books: await markLent(db, await describe(db, found.slice(skipped, end))),
    next: found.length > end ? String(end) : null,
  };
});
