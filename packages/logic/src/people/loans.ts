import { RECORD_KINDS, type Edit, type Fields, type Row } from '@rafta/types';
import { pickBy, uniqBy } from 'es-toolkit';
import type * as z from 'zod';
import { dateOf, dayOf, instantAt } from '../dates';
import type { Library } from '../library';
import { compareKeys, fold } from '../text';

export type Loan = Row<'loan'>;

export const REMINDER_TIME = '10:00';

export const openLoanOf = (library: Library, bookId: string): Loan | undefined =>
  library.children('loan', bookId).find(({ state }) => state === 'out');

/** Days until a loan is due: 0 on the day, negative once overdue, null with no due date. */
export const daysUntilDue = ({ dueAt }: Pick<Loan, 'dueAt'>, today: string): number | null =>
  dueAt === null ? null : dayOf(dueAt) - dayOf(today);

export const daysOut = ({ lentAt }: Pick<Loan, 'lentAt'>, today: string): number =>
  Math.max(0, dayOf(today) - dayOf(lentAt));

export const isOverdue = (loan: Pick<Loan, 'dueAt'>, today: string): boolean =>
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
  .omit({ bookId: true, acceptedAt: true, linkEnded: true, returnedAt: true, state: true })
  .refine(({ lentAt, dueAt }) => dueAt === null || dueAt >= lentAt, { path: ['dueAt'] });
export type LoanForm = z.infer<typeof loanFormSchema>;

/** Only what was changed, so that another device's edit of the rest survives. */
export function amendLoan(loan: Loan, filled: LoanForm): Edit[] {
  const changed = pickBy(filled, (value, name) => value !== loan[name]);
  if (Object.keys(changed).length === 0) return [];
  const isToAnother = 'borrowerName' in changed || 'borrowerUserId' in changed;
  return [
    editLoan(loan.id, loan.linkEnded && isToAnother ? { ...changed, linkEnded: null } : changed),
  ];
}

export const LOAN_PERIODS = [
  { unit: 'weeks', count: 1 },
  { unit: 'weeks', count: 2 },
  { unit: 'months', count: 1 },
  { unit: 'months', count: 3 },
] as const;

/** A month from 31 January ends on the last day of February. */
export function dueAfter(lentAt: string, { unit, count }: (typeof LOAN_PERIODS)[number]): string {
  if (unit === 'weeks') return dateOf(dayOf(lentAt) + 7 * count);
  const due = new Date(lentAt);
  const dayOfMonth = due.getUTCDate();
  due.setUTCMonth(due.getUTCMonth() + count);
  if (due.getUTCDate() !== dayOfMonth) due.setUTCDate(0);
  return due.toISOString().slice(0, lentAt.length);
}

export type Borrower = Pick<Loan, 'borrowerName' | 'circleId' | 'borrowerUserId'>;

const borrowerOf = ({ borrowerName, circleId, borrowerUserId }: Borrower): Borrower => ({
  borrowerName,
  circleId,
  borrowerUserId,
});

/** A typed name means the first of `known` who bears it, and otherwise someone outside. */
export function borrowerNamed(typed: string, known: readonly Borrower[]): Borrower {
  const { circleId = null, borrowerUserId = null } =
    known.find(({ borrowerName }) => fold(borrowerName) === fold(typed.trim())) ?? {};
  return { borrowerName: typed, circleId, borrowerUserId };
}

const MAX_SUGGESTIONS = 8;

/**
 * Circle members, then outsiders who borrowed lately, as far as they match what has been typed. A
 * former member is left out, since a block may be what ended the link.
 */
export function suggestBorrowers(
  members: readonly Borrower[],
  loans: readonly Loan[],
  typed: string,
  blockedNames: readonly string[] = [],
): Borrower[] {
  const recent = loans
    .filter(({ borrowerUserId, linkEnded }) => borrowerUserId === null && !linkEnded)
    .sort((a, b) => compareKeys(b.lentAt, a.lentAt))
    .map(borrowerOf);
  const wanted = fold(typed.trim());
  const blocked = new Set(blockedNames.map(fold));
  const keyOf = ({ borrowerName }: Borrower): string => fold(borrowerName);
  return uniqBy([...members, ...recent], keyOf)
    .filter((borrower) => keyOf(borrower).includes(wanted) && !blocked.has(keyOf(borrower)))
    .slice(0, MAX_SUGGESTIONS);
}
