import { RECORD_KINDS, type Edit, type Fields, type Row } from '@rafta/types';
import { uniqBy } from 'es-toolkit';
import type { z } from 'zod';
import { dayOf, instantAt } from '../dates';
import type { Library } from '../library';
import { compareKeys, fold } from '../text';

export type Loan = Row<'loan'>;

export const REMINDER_TIME = '10:00';

export const openLoanOf = (library: Library, bookId: string): Loan | undefined =>
  library.children('loan', bookId).find(({ state }) => state === 'out');

/** Days until a loan is due: 0 on the day, negative once overdue, null with no due date. */
export const daysUntilDue = ({ dueAt }: Pick<Loan, 'dueAt'>, today: string): number | null =>
  dueAt === null ? null : dayOf(dueAt) - dayOf(today);

const isOverdue = (loan: Pick<Loan, 'dueAt'>, today: string): boolean =>
  (daysUntilDue(loan, today) ?? 0) < 0;

/** Across time zones "today" can precede the day of lending, and a return must not. */
export const returnedOn = (
  { lentAt }: Pick<Loan, 'lentAt'>,
  today: string,
): Partial<Fields<'loan'>> => ({ state: 'returned', returnedAt: today < lentAt ? lentAt : today });

export const editLoan = (entityId: string, set: Partial<Fields<'loan'>>): Edit => ({
  entity: 'loan',
  entityId,
  set,
});

/** Open loans with the most pressing first, and past ones with the latest first. */
export function groupLoans(
  loans: readonly Loan[],
  today: string,
): Record<'overdue' | 'out' | 'returned', Loan[]> {
  const urgency = ({ dueAt, lentAt }: Loan): string => `${dueAt ?? 'never'}/${lentAt}`;
  const open = loans
    .filter(({ state }) => state === 'out')
    .sort((a, b) => compareKeys(urgency(a), urgency(b)));
  return {
    overdue: open.filter((loan) => isOverdue(loan, today)),
    out: open.filter((loan) => !isOverdue(loan, today)),
    returned: loans
      .filter(({ state }) => state === 'returned')
      .sort((a, b) => compareKeys(b.returnedAt ?? b.lentAt, a.returnedAt ?? a.lentAt)),
  };
}

/** When to remind the lender, in epoch milliseconds: the morning of the due day. */
export const reminderTime = ({ state, remind, dueAt }: Loan, zone: string): number | null =>
  state === 'out' && remind && dueAt ? instantAt(dayOf(dueAt), REMINDER_TIME, zone) : null;

/** What the lender fills in. */
export const loanFormSchema = RECORD_KINDS.loan.schema
  .omit({ bookId: true, acceptedAt: true, returnedAt: true, state: true })
  .refine(({ lentAt, dueAt }) => dueAt === null || dueAt >= lentAt, { path: ['dueAt'] });
export type LoanForm = z.infer<typeof loanFormSchema>;

export type Borrower = Pick<Loan, 'borrowerName' | 'circleId' | 'borrowerUserId'>;

const MAX_SUGGESTIONS = 8;

/** Circle members, then whoever borrowed lately, as far as they match what has been typed. */
export function suggestBorrowers(
  members: readonly Borrower[],
  loans: readonly Loan[],
  typed: string,
): Borrower[] {
  const recent = loans
    .filter(({ borrowerUserId }) => borrowerUserId === null)
    .sort((a, b) => compareKeys(b.lentAt, a.lentAt))
    .map(({ borrowerName }) => ({ borrowerName, circleId: null, borrowerUserId: null }));
  const wanted = fold(typed.trim());
  return uniqBy([...members, ...recent], ({ borrowerName }) => fold(borrowerName))
    .filter(({ borrowerName }) => fold(borrowerName).includes(wanted))
    .slice(0, MAX_SUGGESTIONS);
}
