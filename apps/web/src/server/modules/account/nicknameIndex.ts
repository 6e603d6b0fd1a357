import { eq } from 'drizzle-orm';
import type { Queries } from '../../platform/db/database';
import { nicknameEndings } from '../../platform/db/tables/community';

/** Call it in the transaction that changes a nickname, with the new folded one. */
export async function indexNickname(
  tx: Queries,
  readerId: string,
  key: string | null,
): Promise<void> {
  await tx.delete(nicknameEndings).where(eq(nicknameEndings.readerId, readerId));
  if (!key) return;
  await tx
    .insert(nicknameEndings)
    .values(
      [...key].map((_, start) => ({ readerId, inside: start > 0, ending: key.slice(start) })),
    );
}
