import { and, eq, inArray } from 'drizzle-orm';
import { chunk } from 'es-toolkit';
import type { RecordWrite } from '../../../platform/context';
import { MAX_ROWS_PER_STATEMENT, type Queries } from '../../../platform/db/database';
import { loanLinks } from '../../../platform/db/tables/circles';
import { findFields } from '../../sync/storedRecords';
import { notify, type NewNotice } from '../notices/notify';
import { loanIn, sameLink, type LoanFields } from './sanitizeLoans';

interface LinkedLoan {
  loanId: string;
  before: LoanFields | undefined;
  after: LoanFields | undefined;
}

async function storeLinks(tx: Queries, lenderId: string, loans: LinkedLoan[]): Promise<void> {
  for (const some of chunk(loans, MAX_ROWS_PER_STATEMENT)) {
    const ids = some.map(({ loanId }) => loanId);
    await tx
      .delete(loanLinks)
      .where(and(eq(loanLinks.lenderId, lenderId), inArray(loanLinks.loanId, ids)));
    const links = some.flatMap(({ loanId, after }) => {
      if (!after?.circleId || !after.borrowerUserId) return [];
      const { circleId, borrowerUserId: borrowerId, bookId, state } = after;
      return { lenderId, loanId, circleId, borrowerId, bookId, isOut: state === 'out' };
    });
    if (links.length > 0) await tx.insert(loanLinks).values(links);
  }
}

function eventIn({ before, after }: LinkedLoan): NewNotice['kind'] | undefined {
  const wasOut = before?.state === 'out' && sameLink(before, after);
  if (after?.state === 'out') return wasOut ? undefined : 'loan_offered';
  return wasOut ? 'loan_returned' : undefined;
}

async function notifyBorrowers(
  tx: Queries,
  fromId: string,
  loans: LinkedLoan[],
  now: number,
): Promise<void> {
  const events = loans.flatMap((loan) => {
    const kind = eventIn(loan);
    const { borrowerUserId: readerId, bookId = '' } = loan.after ?? {};
    return kind && readerId ? { kind, readerId, bookId } : [];
  });
  const books = await findFields(
    tx,
    fromId,
    'book',
    events.map(({ bookId }) => bookId),
  );
  const news = events.map(({ bookId, ...event }) => ({
    ...event,
    fromId,
    bookTitle: books.get(bookId)?.title,
  }));
  await notify(tx, now, ...news);
}

/** Keeps the index of loans between members in step with the lender's records. */
export async function updateLoanLinks(
  tx: Queries,
  { readerId, records, previous, byServer, now }: RecordWrite,
): Promise<void> {
  const loans = records
    .filter(({ entity }) => entity === 'loan')
    .map((loan) => ({ loanId: loan.id, before: loanIn(previous(loan)), after: loanIn(loan) }))
    .filter(({ before, after }) => before?.borrowerUserId || after?.borrowerUserId);
  if (loans.length === 0) return;
  await storeLinks(tx, readerId, loans);
  if (!byServer) await notifyBorrowers(tx, readerId, loans, now);
}
