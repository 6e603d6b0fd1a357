import { eq } from 'drizzle-orm';
import { releaseReader } from '../circles/releaseReader';
import type { Queries } from '../../platform/db/database';
import { erasedReaders, readers, signInCodes, type Reader } from '../../platform/db/tables/account';
import { digest } from '../../platform/digest';
import type { Clock } from '../../platform/services/clock';

export async function eraseReader(
  tx: Queries,
  { id, email }: Pick<Reader, 'id' | 'email'>,
  clock: Clock,
): Promise<void> {
  await releaseReader(tx, id, clock);
  if (email) await tx.delete(signInCodes).where(eq(signInCodes.emailHash, digest(email)));
  // Every other row of theirs goes by cascade.
  await tx.delete(readers).where(eq(readers.id, id));
  await tx
    .insert(erasedReaders)
    .values({ idHash: digest(id) })
    .onConflictDoNothing();
}
