import { fieldStamp, type KindPolicy } from '@rafta/sync';
import type { Entity, SyncedRecord } from '@rafta/types';

const startOf = (loan: SyncedRecord): string =>
  `${String(loan.fields.lentAt)}/${fieldStamp(loan, 'lentAt')}`;

function closeEarlierLoans(loans: SyncedRecord[]): SyncedRecord[] {
  const [latest, ...earlier] = loans
    .filter(({ fields }) => fields.state === 'out')
    .sort((a, b) => (startOf(a) < startOf(b) ? 1 : -1));
  return earlier.map((loan) => ({
    ...loan,
    fields: { ...loan.fields, state: 'returned', returnedAt: latest?.fields.lentAt },
  }));
}

/** A copy has one open loan at most: the latest closes any other. */
export const loanPolicy: KindPolicy<Entity> = {
  siblingRule: { field: 'bookId', reconcile: closeEarlierLoans },
};
