import { emailSchema } from '@rafta/types';
import { and, eq } from 'drizzle-orm';
import { findOrCreateReader } from '../../account/readers';
import type { ServerContext } from '../../../platform/context';
import { readers } from '../../../platform/db/tables/account';
import { recordWithdrawal } from '../../../platform/db/withdrawals';
import { addAuditEntry } from './audit';

/**
 * The operator's way, and the only one, to make or unmake a moderator. Granting creates the account
 * if there is none. Tells whether anything changed.
 */
export async function setStaffRole(
  { db, clock }: Pick<ServerContext, 'db' | 'clock'>,
  address: string,
  isStaff: boolean,
): Promise<boolean> {
  const { data: email } = emailSchema.safeParse(address);
  if (!email) throw new Error(`"${address}" is not an e-mail address.`);

  return db.transaction(async (tx) => {
    if (isStaff) await findOrCreateReader(tx, clock, { email, timeZone: 'UTC' });
    const [changed] = await tx
      .update(readers)
      .set({ isStaff })
      .where(and(eq(readers.email, email), eq(readers.isStaff, !isStaff)))
      .returning();
    if (!changed) return false;
    if (!isStaff) recordWithdrawal(tx, 'moderator', changed.id);
    const action = isStaff ? 'grant' : 'revoke';
    await addAuditEntry(tx, clock, { action, kind: 'reader', targetId: changed.id, name: email });
    return true;
  });
}
