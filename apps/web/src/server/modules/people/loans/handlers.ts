import { editLoan, returnedOn } from '@rafta/logic/people';
import { todayAt } from '@rafta/logic/dates';
import * as endpoints from '@rafta/types/endpoints/loans';
import { and, eq, exists, or } from 'drizzle-orm';
import { loanLinks, sharedBooks } from '../../../platform/db/tables/circles';
import { handle } from '../../../platform/http/handle';
import { HttpError } from '../../../platform/http/HttpError';
import { instantFrom } from '../../../platform/services/clock';
import { lockLibrary } from '../../sync/storeWrite';
import { findCircle } from '../circleAccess';
import { notify } from '../notices/notify';
import { pushSoon } from '../notices/pushNotices';
import { refuseSuspended } from '../visibility';
import { editAsServer } from '../../sync/editAsServer';
import { openLoans } from './openLoans';
import { UNLINKED } from './sanitizeLoans';

const { lenderId, loanId, circleId, borrowerId, bookId } = loanLinks;
const NOTICE_FOR_ANSWER = {
  accept: 'loan_accepted',
  decline: 'loan_declined',
  return: 'loan_returned',
} as const;

export const listBorrowed = handle(endpoints.listBorrowed, async ({ context: { db }, reader }) => {
  await refuseSuspended(db, reader);
  return { loans: await openLoans(db, reader.id, eq(borrowerId, reader.id)) };
});

export const listCircleLoans = handle(endpoints.listCircleLoans, async (call) => {
  const { db } = call.context;
  const viewerId = call.reader.id;
  await refuseSuspended(db, call.reader);
  const circle = await findCircle(db, viewerId, call.params.circleId);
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
  // The loan of a book that is not shared stays between the two of them.
  const maySee = or(eq(lenderId, viewerId), eq(borrowerId, viewerId), exists(listing));
  return { loans: await openLoans(db, viewerId, eq(circleId, circle.id), maySee) };
});

export const answerLoan = handle(endpoints.answerLoan, async (call) => {
  const { context, reader, params } = call;
  const { answer } = call.body;
  const now = context.clock.now();
  const asked = [
    eq(borrowerId, reader.id),
    eq(lenderId, params.lenderId),
    eq(loanId, params.loanId),
  ];

  await context.db.transaction(async (tx) => {
    await refuseSuspended(tx, reader);
    const [link] = await tx
      .select()
      .from(loanLinks)
      .where(and(...asked));
    if (!link) throw new HttpError('not_found', 'No such book was lent to you.');
    await lockLibrary(tx, link.lenderId);
    const [loan] = await openLoans(tx, reader.id, ...asked);
    if (!loan) throw new HttpError('loan_closed', 'This loan is no longer open.');
    if (loan.acceptedAt && answer === 'accept') return;
    if (loan.acceptedAt && answer === 'decline') {
      throw new HttpError('forbidden', 'An accepted loan can only be returned.');
    }

    const set = {
      accept: { acceptedAt: instantFrom(context.clock) },
      decline: UNLINKED,
      return: returnedOn(loan, todayAt(now, reader.timeZone).date),
    }[answer];
    await editAsServer(tx, link.lenderId, [editLoan(loan.id, set)], context);
    const notice = {
      kind: NOTICE_FOR_ANSWER[answer],
      fromId: reader.id,
      bookTitle: loan.book.title,
    };
    await notify(tx, now, { ...notice, readerId: link.lenderId });
  });
  pushSoon(context);
});
