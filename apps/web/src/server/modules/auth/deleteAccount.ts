import * as endpoints from '@rafta/types/endpoints/account';
import { and, eq } from 'drizzle-orm';
import type { ServerContext, TransactionContext } from '../../platform/context';
import type { Queries } from '../../platform/db/database';
import {
  identities,
  readers,
  type AppleGrant,
  type Reader,
} from '../../platform/db/tables/account';
import { handle } from '../../platform/http/handle';
import { closeAccount, eraseClosedAccount } from '../account/closing';
import { userOf } from '../account/readers';
import { revokeAppleGrant } from './appleGrants';
import { redeemCode } from './codes';
import { limitGuesses } from './limits';

interface ClosedAccount {
  readerId: string;
  /** To revoke once the transaction is over. */
  appleGrants: (AppleGrant | null)[];
}

async function close(
  tx: Queries,
  reader: Reader,
  context: TransactionContext,
): Promise<ClosedAccount> {
  const signIns = await tx
    .select()
    .from(identities)
    .where(and(eq(identities.readerId, reader.id), eq(identities.provider, 'apple')));
  await closeAccount(tx, reader, context);
  return { readerId: reader.id, appleGrants: signIns.map(({ appleGrant }) => appleGrant) };
}

async function finishDeletion(
  context: ServerContext,
  { readerId, appleGrants }: ClosedAccount,
): Promise<{ stillListedAtApple: boolean }> {
  // The account is closed whatever happens here, and a job erases what is left.
  const erasing = eraseClosedAccount(context, readerId).catch((err: unknown) =>
    context.log.warn({ err }, 'erasing postponed'),
  );
  const revoked = await Promise.all(appleGrants.map((grant) => revokeAppleGrant(context, grant)));
  await erasing;
  return { stillListedAtApple: revoked.includes(false) };
}

export const deleteMe = handle(endpoints.deleteMe, async ({ context, reader }) => {
  const closed = await context.db.transaction((tx) => close(tx, reader, context));
  return { ...userOf(reader, context.clock), ...(await finishDeletion(context, closed)) };
});

export const deleteByCode = handle(endpoints.deleteByCode, async (call) => {
  const { context, body } = call;
  await limitGuesses(call);
  const closed = await redeemCode(context, { ...body, purpose: 'deletion' }, async (tx) => {
    const [reader] = await tx.select().from(readers).where(eq(readers.email, body.email));
    return reader && close(tx, reader, context);
  });
  if (!closed) return { hadAccount: false, stillListedAtApple: false };
  return { hadAccount: true, ...(await finishDeletion(context, closed)) };
});
