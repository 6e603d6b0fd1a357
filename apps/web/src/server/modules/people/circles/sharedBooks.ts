import { foldedWords } from '@rafta/logic/text';
import { isLive } from '@rafta/sync';
import * as endpoints from '@rafta/types/endpoints/circles';
import { and, eq, inArray, ne } from 'drizzle-orm';
import { groupBy } from 'es-toolkit';
import { contains, type Queries } from '../../../platform/db/database';
import { readers } from '../../../platform/db/tables/account';
import { circleMembers, sharedBooks } from '../../../platform/db/tables/circles';
import { records } from '../../../platform/db/tables/sync';
import { handle } from '../../../platform/http/handle';
import { findChildren, isRecord } from '../../sync/storedRecords';
import { circleIdsOf, findCircle } from '../circleAccess';
import { personOf, refuseSuspended, shownBook, visibleTo } from '../visibility';

const BOOKS_PER_PAGE = 40;
const MAX_SEARCH_WORDS = 8;

type Listed = Omit<endpoints.SharedBook, 'lent'>;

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
  const { ownerId, bookId, circleId, sortKey, words } = sharedBooks;
  const where = query.circleId
    ? eq(circleId, (await findCircle(db, reader.id, query.circleId)).id)
    : and(inArray(circleId, circleIdsOf(reader.id)), ne(ownerId, reader.id));
  const wanted = foldedWords(query.q ?? '').slice(0, MAX_SEARCH_WORDS);
  const matches = wanted.map((word) => contains(db, words, word));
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
  const page = db
    .selectDistinct({ sortKey, ownerId, bookId })
    .from(sharedBooks)
    .where(and(where, ...matches, inArray(ownerId, visibleMembers)))
    .orderBy(sortKey, ownerId, bookId)
    .limit(BOOKS_PER_PAGE + 1)
    .offset(skipped)
    .as('page');
  const rows = await db
    .select({ body: records.body, ...personOf(readers) })
    .from(page)
    .innerJoin(records, isRecord(records, page.ownerId, 'book', page.bookId))
    .innerJoin(readers, eq(readers.id, page.ownerId))
    .orderBy(page.sortKey, page.ownerId, page.bookId);

  const books = rows
    .slice(0, BOOKS_PER_PAGE)
    .map(({ body, ...owner }) => ({ ...shownBook(body), owner }));
  return {
    books: await markLent(db, books),
    next: rows.length > books.length ? String(skipped + books.length) : null,
  };
});
