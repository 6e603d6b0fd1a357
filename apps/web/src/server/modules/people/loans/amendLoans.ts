// What the server changes in lenders' records when something happens to a borrower or a circle.
import { editLoan } from '@rafta/logic/people';
import type { Edit, Person } from '@rafta/types';
import { and, eq, or, type SQL } from 'drizzle-orm';
import { groupBy } from 'es-toolkit';
import type { TransactionContext } from '../../../platform/context';
import type { Queries } from '../../../platform/db/database';
import { loanLinks } from '../../../platform/db/tables/circles';
import { editAsServer } from '../../sync/editAsServer';
import { findRecords } from '../../sync/storedRecords';
import { circleForLoan, fellowsOf } from './fellows';
import { UNLINKED, type LoanFields } from './sanitizeLoans';

type Link = typeof loanLinks.$inferSelect;

async function amendLoans(
  tx: Queries,
  which: SQL | undefined,
  context: TransactionContext,
  editsFor: (lenderId: string, links: Link[]) => Promise<Edit[]>,
): Promise<void> {
  const links = await tx.select().from(loanLinks).where(which).orderBy(loanLinks.lenderId);
  for (const [lenderId, theirs] of Object.entries(groupBy(links, (link) => link.lenderId))) {
    await editAsServer(tx, lenderId, await editsFor(lenderId, theirs), context);
  }
}

const unlink = ({ loanId }: Link): Edit => editLoan(loanId, { ...UNLINKED, linkEnded: 'parted' });

/** It yields to a lender who has meanwhile named another borrower offline. */
const refresh = (loanId: string, set: Partial<LoanFields>): Edit => ({
  entity: 'loan',
  entityId: loanId,
  set,
  housekeeping: true,
});

/** Each lender keeps the loan, under the borrower's name alone. */
export const unlinkLoans = (
  tx: Queries,
  which: SQL | undefined,
  context: TransactionContext,
): Promise<void> => amendLoans(tx, which, context, async (_, links) => links.map(unlink));

/** A leaver's loans move to another circle that both sides are in, and are unlinked if none is. */
export function refileLoans(
  tx: Queries,
  { circleId: left, readerId }: { circleId: string; readerId: string },
  context: TransactionContext,
): Promise<void> {
  const theirs = or(eq(loanLinks.lenderId, readerId), eq(loanLinks.borrowerId, readerId));
  const filedThere = and(eq(loanLinks.circleId, left), theirs);
  return amendLoans(tx, filedThere, context, async (lenderId, links) => {
    const fellows = await fellowsOf(tx, lenderId);
    const edits: Edit[] = [];
    for (const link of links) {
      const common = fellows.find(({ id }) => id === link.borrowerId)?.circleIds ?? [];
      const remaining = common.filter((id) => id !== left);
      const circleId = await circleForLoan(tx, lenderId, link, remaining);
      edits.push(circleId ? refresh(link.loanId, { circleId }) : unlink(link));
    }
    return edits;
  });
}

/** A loan to a member bears their present nickname. */
export const renameBorrower = (
  tx: Queries,
  { id, nickname }: Person,
  context: TransactionContext,
): Promise<void> =>
  amendLoans(tx, eq(loanLinks.borrowerId, id), context, async (lenderId, links) => {
    const ids = links.map(({ loanId }) => loanId);
    return (await findRecords(tx, lenderId, 'loan', ids))
      .filter(({ fields }) => fields.borrowerName !== nickname)
      .map((loan) => refresh(loan.id, { borrowerName: nickname }));
  });
