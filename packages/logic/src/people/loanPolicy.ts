import { fieldStamp, isTrashed, type KindPolicy } from '@rafta/sync';
import type { Entity, FieldValues, SyncedRecord } from '@rafta/types';

const startOf = (loan: SyncedRecord): string =>
  `${String(loan.fields.lentAt)}/${fieldStamp(loan, 'lentAt')}`;

function closeEarlierLoans(loans: SyncedRecord[]): SyncedRecord[] {
  const [latest, ...earlier] = loans
    .filter((loan) => loan.fields.state === 'out' && !isTrashed(loan))
    .sort((a, b) => (startOf(a) < startOf(b) ? 1 : -1));
  return earlier.map((loan) => ({
    ...loan,
    fields: { ...loan.fields, state: 'returned', returnedAt: latest?.fields.lentAt },
  }));
}

/** A loan is neither due nor returned before the day that it was lent. */
function notBeforeLending(loan: FieldValues): FieldValues | null {
  const early = ['dueAt', 'returnedAt'].filter(
    (field) => String(loan[field] ?? loan.lentAt) < String(loan.lentAt),
  );
  return early.length > 0 ? Object.fromEntries(early.map((field) => [field, loan.lentAt])) : null;
}

/** A copy has one open loan at most: the latest closes any other. */
export const loanPolicy: KindPolicy<Entity> = {
  fieldGroups: [
    ['state', 'returnedAt'],
    ['borrowerName', 'borrowerUserId', 'circleId'],
  ],
  constrain: notBeforeLending,
  siblingRule: { field: 'bookId', reconcile: closeEarlierLoans },
};
