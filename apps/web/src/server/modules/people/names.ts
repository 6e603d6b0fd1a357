import { isOffensive, nameKey, posesAsStaff } from '@rafta/logic/people';
import { and, eq } from 'drizzle-orm';
import type { Queries } from '../../platform/db/database';
import { nicknameEndings } from '../../platform/db/tables/community';
import { hiddenNames } from '../../platform/db/tables/moderation';
import { HttpError } from '../../platform/http/HttpError';

async function isBarred(db: Queries, kind: 'reader' | 'circle', name: string): Promise<boolean> {
  const hidden = await db
    .select()
    .from(hiddenNames)
    .where(and(eq(hiddenNames.kind, kind), eq(hiddenNames.key, nameKey(name))));
  return hidden.length > 0 || isOffensive(name);
}

export async function checkNickname(db: Queries, nickname: string): Promise<void> {
  if (posesAsStaff(nickname) || (await isBarred(db, 'reader', nickname))) {
    throw new HttpError('nickname_refused', 'This nickname is against the community rules.');
  }
}

export async function checkCircleName(db: Queries, name: string): Promise<void> {
  if (await isBarred(db, 'circle', name)) {
    throw new HttpError('name_refused', 'This name is against the community rules.');
  }
}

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
