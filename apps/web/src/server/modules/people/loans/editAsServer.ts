import { editLoan } from '@rafta/logic/people';
import { stampEdits } from '@rafta/logic/sync';
import { LIMITS, type Edit } from '@rafta/types';
import type { SQL } from 'drizzle-orm';
import { chunk, groupBy } from 'es-toolkit';
import type { TransactionContext } from '../../../platform/context';
import type { Queries } from '../../../platform/db/database';
import { loanLinks } from '../../../platform/db/tables/circles';
import { acceptChanges } from '../../sync/acceptChanges';
import { UNLINKED } from './sanitizeLoans';

// A stamp from the future is replaced by one just past all of the lender's, so these edits win.
const FAR_FUTURE = Date.UTC(9999, 0);

/** Changes a lender's loans on another's behalf, whatever the lender's plan. */
export async function editAsServer(
  tx: Queries,
  lenderId: string,
  edits: readonly Edit[],
  { clock, modules }: TransactionContext,
): Promise<void> {
  const terms = { now: clock.now(), lapsedAt: null, inGrace: false, byServer: true };
  for (const some of chunk(edits, LIMITS.changesPerPush)) {
    await acceptChanges(tx, lenderId, stampEdits(some, FAR_FUTURE), terms, modules);
  }
}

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
