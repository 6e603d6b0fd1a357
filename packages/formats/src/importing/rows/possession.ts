import { PEOPLE_LIMITS, type Book } from '@rafta/types';
import { readAnswer } from '../cells/words';
import type { ImportedLoan } from './entry';
import type { RowCells } from './RowCells';

const RETURNED = /^(returned|[iİ]ade|geri (geldi|verildi))/i;

/** A loan's dates are whole days, so a month or a year stands for its first. */
const asDay = (date: string | null): string | null => date && `${date}-01-01`.slice(0, 10);

export function readLoan(row: RowCells): ImportedLoan | null {
  const name = row.first('lentTo');
  const borrowerName = name && row.fit(name, PEOPLE_LIMITS.borrowerName);
  if (!borrowerName) return null;
  const returned = row.first('returned');
  const returnedAt = /\d\d/.test(returned) ? asDay(row.date(returned)) : null;
  return {
    borrowerName,
    lentAt: asDay(row.date(row.first('lentOn'))),
    dueAt: asDay(row.anyDate(row.first('dueOn'))),
    returnedAt,
    state: returnedAt || RETURNED.test(returned) || readAnswer(returned) ? 'returned' : 'out',
  };
}

/** What the columns other than Ownership say of it. */
export function impliedOwnership(row: RowCells): Book['ownership'] | undefined {
  if (row.all('notOwned').some(readAnswer)) return 'neverOwned';
  if (row.all('formerlyOwned').some(readAnswer)) return 'givenAway';
  if (row.first('borrowedFrom')) return 'borrowed';
  // Apps write "No" wherever the reader never said, so only the reader's own is believed.
  if (row.conventions.format.app) return undefined;
  return row.all('owned').some((cell) => readAnswer(cell) === false) ? 'neverOwned' : undefined;
}
