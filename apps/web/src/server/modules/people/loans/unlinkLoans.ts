import { editLoan } from '@rafta/logic/people';
import type { SQL } from 'drizzle-orm';
import { groupBy } from 'es-toolkit';
import type { TransactionContext } from '../../../platform/context';
import type { Queries } from '../../../platform/db/database';
import { loanLinks } from '../../../platform/db/tables/circles';
import { editAsServer } from '../../sync/editAsServer';
import { UNLINKED } from './sanitizeLoans';

/** Each lender keeps the loan, under the borrower's name alone. */
export async function unlinkLoans(
  tx: Queries,
  which: SQL | undefined,
  context: TransactionContext,
): Promise<void> {
  const links = await tx.select().from(loanLinks).where(which).orderBy(loanLinks.lenderId);
  for (const [lenderId, theirs] of Object.entries(groupBy(links, (link) => link.lenderId))) {
    const edits = theirs.map(({ loanId }) => editLoan(loanId, UNLINKED));
    await editAsServer(tx, lenderId, edits, context);
  }
}
