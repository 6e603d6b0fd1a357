import * as endpoints from '@rafta/types/endpoints/account';
import { and, eq } from 'drizzle-orm';
import { identities } from '../../platform/db/tables/account';
import { handle } from '../../platform/http/handle';
import { eraseReader, userOf } from '../account/readers';
import { revokeAppleGrant } from './appleGrants';

export const deleteMe = handle(endpoints.deleteMe, async ({ context, reader }) => {
  const atApple = await context.db.transaction(async (tx) => {
    const signIns = await tx
      .select()
      .from(identities)
      .where(and(eq(identities.readerId, reader.id), eq(identities.provider, 'apple')));
    await eraseReader(tx, reader, context);
    return signIns;
  });

  const revoked = await Promise.all(
    atApple.map(({ appleGrant }) => revokeAppleGrant(context, appleGrant)),
  );
  return { ...userOf(reader, context.clock), stillListedAtApple: revoked.includes(false) };
});
