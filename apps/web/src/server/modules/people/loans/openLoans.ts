import { compareKeys } from '@rafta/logic/text';
import type { MemberLoan } from '@rafta/types/endpoints/loans';
import { and, eq, or, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { Queries } from '../../../platform/db/database';
import { readers } from '../../../platform/db/tables/account';
import { loanLinks } from '../../../platform/db/tables/circles';
import { records } from '../../../platform/db/tables/sync';
import { isRecord } from '../../sync/storedRecords';
import { notClosed, personOf, shownBook, visibleTo } from '../visibility';
import type { LoanFields } from './sanitizeLoans';

const books = alias(records, 'books');
const borrowers = alias(readers, 'borrowers');

/**
 * Loans between members, the oldest first, where the viewer may see both of them. A suspension
 * hides a loan from onlookers only, as the book still has to come home.
 */
export async function openLoans(
  db: Queries,
  viewerId: string,
  ...conditions: (SQL | undefined)[]
): Promise<MemberLoan[]> {
  const { lenderId, borrowerId, loanId, bookId, isOut } = loanLinks;
  const bothVisible = and(visibleTo(viewerId, lenderId), visibleTo(viewerId, borrowerId));
  const isParty = and(
    or(eq(lenderId, viewerId), eq(borrowerId, viewerId)),
    notClosed(lenderId),
    notClosed(borrowerId),
  );
  const rows = await db
    .select({
      id: loanId,
      loan: records.body,
      book: books.body,
      lender: personOf(readers),
      borrower: personOf(borrowers),
    })
    .from(loanLinks)
    .innerJoin(records, isRecord(records, lenderId, 'loan', loanId))
    .innerJoin(books, isRecord(books, lenderId, 'book', bookId))
    .innerJoin(readers, eq(readers.id, lenderId))
    .innerJoin(borrowers, eq(borrowers.id, borrowerId))
    .where(and(...conditions, eq(isOut, true), or(isParty, bothVisible)));

  return rows
    .map(({ loan, book, ...row }) => {
      const { lentAt, dueAt, acceptedAt } = (JSON.parse(loan) as { fields: LoanFields }).fields;
      return { ...row, lentAt, dueAt, acceptedAt, book: shownBook(book) };
    })
    .sort((a, b) => compareKeys(a.lentAt, b.lentAt));
}
