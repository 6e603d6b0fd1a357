import { sortByText } from '@rafta/logic/text';
import type { SyncedRecord } from '@rafta/types';
import * as endpoints from '@rafta/types/endpoints/loans';
import { and, eq, exists, inArray, or } from 'drizzle-orm';
import { chunk, differenceBy, groupBy } from 'es-toolkit';
import { MAX_ROWS_PER_STATEMENT, type Queries } from '../../../platform/db/database';
import { readers } from '../../../platform/db/tables/account';
import { circleMembers, loanLinks, sharedBooks, shares } from '../../../platform/db/tables/circles';
import { records } from '../../../platform/db/tables/sync';
import { handle } from '../../../platform/http/handle';
import { isRecord } from '../../sync/storedRecords';
import { findCircle } from '../circleAccess';
import { personOf, refuseSuspended, shownBook, visibleTo } from '../visibility';
import { openLoans } from './openLoans';
import { loanIn } from './sanitizeLoans';

/** A shared book's loan shows wherever it is filed. Any other stays between the two of them. */
function memberLoans(
  db: Queries,
  viewerId: string,
  circleId: string,
): Promise<endpoints.MemberLoan[]> {
  const { lenderId, borrowerId, bookId } = loanLinks;
  const members = db
    .select({ id: circleMembers.readerId })
    .from(circleMembers)
    .where(eq(circleMembers.circleId, circleId));
  const listing = db
    .select({ bookId: sharedBooks.bookId })
    .from(sharedBooks)
    .where(
      and(
        eq(sharedBooks.ownerId, lenderId),
        eq(sharedBooks.bookId, bookId),
        eq(sharedBooks.circleId, circleId),
      ),
    );
  const isParty = or(eq(lenderId, viewerId), eq(borrowerId, viewerId));
  const maySee = or(exists(listing), and(isParty, eq(loanLinks.circleId, circleId)));
  return openLoans(db, viewerId, inArray(borrowerId, members), maySee);
}

/** It starts from the loans, of which a circle has far fewer than books. */
async function lentBooks(
  db: Queries,
  viewerId: string,
  circleId: string,
): Promise<endpoints.OutsideLoan[]> {
  const sharers = db
    .select({ id: shares.ownerId })
    .from(shares)
    .innerJoin(
      circleMembers,
      and(eq(circleMembers.readerId, shares.ownerId), eq(circleMembers.circleId, shares.circleId)),
    )
    .where(and(eq(circleMembers.circleId, circleId), visibleTo(viewerId, circleMembers.readerId)));
  const loans = await db
    .select({ lenderId: records.readerId, body: records.body })
    .from(records)
    .where(and(inArray(records.readerId, sharers), eq(records.entity, 'loan')));

  const lent: endpoints.OutsideLoan[] = [];
  for (const [lenderId, theirs] of Object.entries(groupBy(loans, (row) => row.lenderId))) {
    const bookIds = theirs.flatMap(({ body }) => {
      const loan = loanIn(JSON.parse(body) as SyncedRecord);
      return loan?.state === 'out' && !loan.trashedAt ? loan.bookId : [];
    });
    const { ownerId, bookId } = sharedBooks;
    for (const ids of chunk(bookIds, MAX_ROWS_PER_STATEMENT)) {
      const rows = await db
        .select({ body: records.body, lender: personOf(readers) })
        .from(sharedBooks)
        .innerJoin(records, isRecord(records, ownerId, 'book', bookId))
        .innerJoin(readers, eq(readers.id, ownerId))
        .where(
          and(eq(ownerId, lenderId), inArray(bookId, ids), eq(sharedBooks.circleId, circleId)),
        );
      lent.push(...rows.map(({ body, lender }) => ({ book: shownBook(body), lender })));
    }
  }
  return sortByText(lent, ({ book }) => book.title);
}

export const listCircleLoans = handle(endpoints.listCircleLoans, async (call) => {
  const { db } = call.context;
  const viewerId = call.reader.id;
  await refuseSuspended(db, call.reader);
  const circle = await findCircle(db, viewerId, call.params.circleId);
  const loans = await memberLoans(db, viewerId, circle.id);
  const lent = await lentBooks(db, viewerId, circle.id);
  return { loans, elsewhere: differenceBy(lent, loans, ({ lender, book }) => lender.id + book.id) };
});
