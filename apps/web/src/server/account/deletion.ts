import * as endpoints from '@rafta/types/endpoints/account';
import { and, eq } from 'drizzle-orm';
import { revokeAppleGrant } from '../auth/appleGrants';
import { releaseReader } from '../circles/releaseReader';
import { identities, readers, signInCodes } from '../db/tables/account';
import { digest } from '../digest';
import { handle } from '../http/handle';
import { userOf } from './readers';

export const deleteMe = handle(endpoints.deleteMe, async ({ context, reader }) => {
  const atApple = await context.db.transaction(async (tx) => {
    await releaseReader(tx, reader.id, context.clock);
    const signIns = await tx
      .select()
      .from(identities)
      .where(and(eq(identities.readerId, reader.id), eq(identities.provider, 'apple')));
    if (reader.email) {
      await tx.delete(signInCodes).where(eq(signInCodes.emailHash, digest(reader.email)));
    }
    // Every other row of theirs goes by cascade.
    await tx.delete(readers).where(eq(readers.id, reader.id));
    return signIns;
  });

  const revoked = await Promise.all(
    atApple.map(({ appleGrant }) => revokeAppleGrant(context, appleGrant)),
  );
  return { ...userOf(reader, context.clock), stillListedAtApple: revoked.includes(false) };
});
