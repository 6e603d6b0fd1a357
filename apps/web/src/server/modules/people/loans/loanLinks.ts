import { mergeTarget } from '@rafta/logic/copies';
import { and, eq, inArray } from 'drizzle-orm';
import { chunk, difference, uniqBy } from 'es-toolkit';
import type { RecordWrite } from '../../../platform/context';
import { MAX_ROWS_PER_STATEMENT, type Queries } from '../../../platform/db/database';
import { loanLinks } from '../../../platform/db/tables/circles';
import { findChildren, findFields } from '../../sync/storedRecords';
import { trashedOrRestored } from '../../trash/trashedIn';
import { notify, type NewNotice } from '../notices/notify';
import { loanIn, type LoanFields } from './sanitizeLoans';

type Link = typeof loanLinks.$inferSelect;

interface LinkedLoan {
  loanId: string;
  before: LoanFields | undefined;
  after: LoanFields | undefined;
  /** Missing while the loan or its book is in the trash, which hides the loan from the borrower. */
  bookTitle: string | undefined;
}

function linkOf(lenderId: string, { loanId, after, bookTitle }: LinkedLoan): Link | undefined {
  if (!after?.circleId || !after.borrowerUserId) return undefined;
  const { circleId, borrowerUserId: borrowerId, bookId, state } = after;
  const isOut = state === 'out' && bookTitle !== undefined;
  return { lenderId, loanId, circleId, borrowerId, bookId, isOut };
}

/** Whatever enters, leaves or changes in a borrower's list is told to them. */
function noticesOf(write: RecordWrite, loan: LinkedLoan, former: Link | undefined): NewNotice[] {
  const { before, after, bookTitle } = loan;
  const [was, is] = [former, linkOf(write.readerId, loan)].map((link) =>
    link?.isOut ? link : undefined,
  );
  const oldBook = was && write.previous({ entity: 'book', id: was.bookId });
  const oldTitle = (oldBook?.fields.title as string | undefined) ?? bookTitle;
  const tell = (link: Link | undefined, kind: NewNotice['kind'], title?: string): NewNotice[] =>
    link ? [{ kind, readerId: link.borrowerId, fromId: write.readerId, bookTitle: title }] : [];

  const isSameBook = was?.bookId === is?.bookId || oldTitle === bookTitle || after?.acceptedAt;
  if (was?.borrowerId === is?.borrowerId && isSameBook) {
    const hasNewDates = before?.lentAt !== after?.lentAt || before?.dueAt !== after?.dueAt;
    return hasNewDates ? tell(is, 'loan_changed', bookTitle) : [];
  }
  const ending = after?.state === 'returned' ? 'loan_returned' : 'loan_removed';
  return [...tell(was, ending, oldTitle), ...tell(is, 'loan_offered', bookTitle)];
}

async function linkedLoansIn(tx: Queries, write: RecordWrite): Promise<LinkedLoan[]> {
  const { readerId, records, previous } = write;
  const written = records
    .filter(({ entity }) => entity === 'loan')
    .map((loan) => ({ loanId: loan.id, before: loanIn(previous(loan)), after: loanIn(loan) }));
  // A merged copy's loan follows it, perhaps in the next push.
  const mergedIds = records.filter(mergeTarget).map(({ id }) => id);
  const movedIds = difference(trashedOrRestored(write, 'book'), mergedIds);
  const unchanged = (await findChildren(tx, readerId, movedIds, 'loan')).map((loan) => ({
    loanId: loan.id,
    before: loanIn(loan),
    after: loanIn(loan),
  }));
  const linked = uniqBy([...written, ...unchanged], ({ loanId }) => loanId).filter(
    ({ before, after }) => before?.borrowerUserId || after?.borrowerUserId,
  );

  const bookIds = linked.flatMap(({ after }) => after?.bookId ?? []);
  const books = await findFields(tx, readerId, 'book', bookIds);
  return linked.map(({ after, ...loan }) => {
    const bookTitle = after && !after.trashedAt ? books.get(after.bookId)?.title : undefined;
    return { ...loan, after, bookTitle };
  });
}

/** Keeps the index of loans between members in step with the lender's records. */
export async function updateLoanLinks(tx: Queries, write: RecordWrite): Promise<void> {
  const { readerId: lenderId, byServer, now } = write;
  for (const loans of chunk(await linkedLoansIn(tx, write), MAX_ROWS_PER_STATEMENT)) {
    const ids = loans.map(({ loanId }) => loanId);
    const replaced = await tx
      .delete(loanLinks)
      .where(and(eq(loanLinks.lenderId, lenderId), inArray(loanLinks.loanId, ids)))
      .returning();
    const links = loans.flatMap((loan) => linkOf(lenderId, loan) ?? []);
    if (links.length > 0) await tx.insert(loanLinks).values(links);
    if (byServer) continue;
    const former = new Map(replaced.map((link) => [link.loanId, link]));
    await notify(
      tx,
      now,
      ...loans.flatMap((loan) => noticesOf(write, loan, former.get(loan.loanId))),
    );
  }
}
