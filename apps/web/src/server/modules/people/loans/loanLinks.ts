import { and, eq, inArray } from 'drizzle-orm';
import { chunk, uniqBy } from 'es-toolkit';
import type { RecordWrite } from '../../../platform/context';
import { MAX_ROWS_PER_STATEMENT, type Queries } from '../../../platform/db/database';
import { loanLinks } from '../../../platform/db/tables/circles';
import { findChildren, findFields } from '../../sync/storedRecords';
import { trashedOrRestored } from '../../trash/trashedIn';
import { notify, type NewNotice } from '../notices/notify';
import { loanIn, sameLink, type LoanFields } from './sanitizeLoans';

interface LinkedLoan {
  loanId: string;
  before: LoanFields | undefined;
  after: LoanFields | undefined;
  /** Missing while the loan or its book is in the trash, which hides the loan from the borrower. */
  bookTitle: string | undefined;
}

async function storeLinks(tx: Queries, lenderId: string, loans: LinkedLoan[]): Promise<void> {
  for (const some of chunk(loans, MAX_ROWS_PER_STATEMENT)) {
    const ids = some.map(({ loanId }) => loanId);
    await tx
      .delete(loanLinks)
      .where(and(eq(loanLinks.lenderId, lenderId), inArray(loanLinks.loanId, ids)));
    const links = some.flatMap(({ loanId, after, bookTitle }) => {
      if (!after?.circleId || !after.borrowerUserId) return [];
      const { circleId, borrowerUserId: borrowerId, bookId, state } = after;
      const isOut = state === 'out' && bookTitle !== undefined;
      return { lenderId, loanId, circleId, borrowerId, bookId, isOut };
    });
    if (links.length > 0) await tx.insert(loanLinks).values(links);
  }
}

function eventIn({ before, after }: LinkedLoan): NewNotice['kind'] | undefined {
  const wasOut = before?.state === 'out' && sameLink(before, after);
  if (after?.state === 'out') return wasOut ? undefined : 'loan_offered';
  return wasOut ? 'loan_returned' : undefined;
}

function noticesOf(fromId: string, loan: LinkedLoan): NewNotice[] {
  const { bookTitle, after } = loan;
  const kind = eventIn(loan);
  const readerId = after?.borrowerUserId;
  return kind && readerId && bookTitle ? [{ kind, readerId, fromId, bookTitle }] : [];
}

/** Keeps the index of loans between members in step with the lender's records. */
export async function updateLoanLinks(tx: Queries, write: RecordWrite): Promise<void> {
  const { readerId, records, previous, byServer, now } = write;
  const written = records
    .filter(({ entity }) => entity === 'loan')
    .map((loan) => ({ loanId: loan.id, before: loanIn(previous(loan)), after: loanIn(loan) }));
  const ofMovedBooks = await findChildren(tx, readerId, trashedOrRestored(write, 'book'), 'loan');
  const unchanged = ofMovedBooks.map((loan) => ({
    loanId: loan.id,
    before: loanIn(loan),
    after: loanIn(loan),
  }));
  const linked = uniqBy([...written, ...unchanged], ({ loanId }) => loanId).filter(
    ({ before, after }) => before?.borrowerUserId || after?.borrowerUserId,
  );
  if (linked.length === 0) return;

  const bookIds = linked.flatMap(({ after }) => after?.bookId ?? []);
  const books = await findFields(tx, readerId, 'book', bookIds);
  const loans = linked.map(({ after, ...loan }) => {
    const bookTitle = after && !after.trashedAt ? books.get(after.bookId)?.title : undefined;
    return { ...loan, after, bookTitle };
  });
  await storeLinks(tx, readerId, loans);
  if (!byServer) await notify(tx, now, ...loans.flatMap((loan) => noticesOf(readerId, loan)));
}
