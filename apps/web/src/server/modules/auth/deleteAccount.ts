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
import { eraseReader, userOf } from '../account/readers';
import { revokeAppleGrant } from './appleGrants';
import { redeemCode } from './codes';
import { limitGuesses } from './limits';

type AppleGrants = (AppleGrant | null)[];

/** Gives the reader's sign-ins with Apple, to revoke once the transaction is over. */
async function erase(
  tx: Queries,
  reader: Reader,
  context: TransactionContext,
): Promise<AppleGrants> {
  const signIns = await tx
    .select()
    .from(identities)
    .where(and(eq(identities.readerId, reader.id), eq(identities.provider, 'apple')));
  await eraseReader(tx, reader, context);
  return signIns.map(({ appleGrant }) => appleGrant);
}

async function revokeAtApple(
  context: ServerContext,
  grants: AppleGrants,
): Promise<{ stillListedAtApple: boolean }> {
  const revoked = await Promise.all(grants.map((grant) => revokeAppleGrant(context, grant)));
  return { stillListedAtApple: revoked.includes(false) };
}

export const deleteMe = handle(endpoints.deleteMe, async ({ context, reader }) => {
  const grants = await context.db.transaction((tx) => erase(tx, reader, context));
  return { ...userOf(reader, context.clock), ...(await revokeAtApple(context, grants)) };
});

export const deleteByCode = handle(endpoints.deleteByCode, async (call) => {
  const { context, body } = call;
  await limitGuesses(call);
  const grants = await redeemCode(context, { ...body, purpose: 'deletion' }, async (tx) => {
    const [reader] = await tx.select().from(readers).where(eq(readers.email, body.email));
    return reader && erase(tx, reader, context);
  });
  return { hadAccount: grants !== undefined, ...(await revokeAtApple(context, grants ?? [])) };
});
