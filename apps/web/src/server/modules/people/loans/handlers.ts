import { editLoan, returnedOn } from '@rafta/logic/people';
import { todayAt } from '@rafta/logic/dates';
import * as endpoints from '@rafta/types/endpoints/loans';
import { and, eq } from 'drizzle-orm';
import { loanLinks } from '../../../platform/db/tables/circles';
import { handle } from '../../../platform/http/handle';
import { HttpError } from '../../../platform/http/HttpError';
import { instantFrom } from '../../../platform/services/clock';
import { lockLibrary } from '../../sync/storeWrite';
import { notify } from '../notices/notify';
import { pushSoon } from '../notices/pushNotices';
import { editAsServer } from '../../sync/editAsServer';
import { openLoans } from './openLoans';
import { UNLINKED } from './sanitizeLoans';

const { lenderId, loanId, borrowerId } = loanLinks;
const NOTICE_FOR_ANSWER = {
  accept: 'loan_accepted',
  decline: 'loan_declined',
  return: 'loan_returned',
} as const;

export const listBorrowed = handle(endpoints.listBorrowed, async ({ context: { db }, reader }) => ({
  loans: await openLoans(db, reader.id, eq(borrowerId, reader.id)),
}));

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
      decline: { ...UNLINKED, linkEnded: 'declined' as const },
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
