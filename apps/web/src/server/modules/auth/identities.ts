import { and, eq } from 'drizzle-orm';
import type { Queries } from '../../platform/db/database';
import { identities, readers, type Identity, type Reader } from '../../platform/db/tables/account';

export async function findReaderByIdentity(
  tx: Queries,
  identity: Identity,
): Promise<Reader | undefined> {
  const [found] = await tx
    .select({ reader: readers })
    .from(identities)
    .innerJoin(readers, eq(readers.id, identities.readerId))
    .where(
      and(eq(identities.provider, identity.provider), eq(identities.subject, identity.subject)),
    );
  return found?.reader;
}

/** An identity stays with the account that it first joined; only its grant is renewed. */
export async function attachIdentity(
  tx: Queries,
  readerId: string,
  identity: Identity,
): Promise<void> {
  await tx
    .insert(identities)
    .values({ ...identity, readerId })
    .onConflictDoUpdate({ target: [identities.provider, identities.subject], set: identity });
}
