import { randomUUID } from 'node:crypto';
import { nameKey } from '@rafta/logic/people';
import { fold } from '@rafta/logic/text';
import type { NamedContent } from '@rafta/types/endpoints/moderation';
import { eq } from 'drizzle-orm';
import type { TransactionContext } from '../../../platform/context';
import type { Queries } from '../../../platform/db/database';
import { readers } from '../../../platform/db/tables/account';
import { circles } from '../../../platform/db/tables/circles';
import { hiddenNames } from '../../../platform/db/tables/moderation';
import { renameBorrower } from '../loans/amendLoans';
import { indexNickname } from '../names';
import { notify } from '../notices/notify';
import { signalAcquaintances, signalCircles } from '../signals';

/** Removes a reader's or circle's name, unless it has changed since. Returns its author's id. */
async function removeName(
  tx: Queries,
  content: NamedContent,
  context: TransactionContext,
): Promise<string | undefined> {
  const now = context.clock.now();
  const isHidden = (name: string | null): boolean => nameKey(name ?? '') === nameKey(content.name);

  if (content.kind === 'reader') {
    const byId = eq(readers.id, content.id);
    const [reader] = await tx.select().from(readers).where(byId);
    if (reader && isHidden(reader.nickname)) {
      // With no nickname at all, the app would stop at sign-up and shut them out of their library.
      const nickname = `okur-${randomUUID().slice(0, 8)}`;
      await tx
        .update(readers)
        .set({ nickname, nicknameKey: fold(nickname) })
        .where(byId);
      await indexNickname(tx, reader.id, fold(nickname));
      await renameBorrower(tx, { id: reader.id, nickname }, context);
      await notify(tx, now, { readerId: reader.id, kind: 'nickname_hidden' });
      await signalAcquaintances(tx, reader.id);
    }
    return reader?.id;
  }
  if (content.kind !== 'circle') return undefined;

  const byId = eq(circles.id, content.id);
  const [circle] = await tx.select().from(circles).where(byId);
  if (circle && isHidden(circle.name)) {
    await tx.update(circles).set({ name: null }).where(byId);
    await notify(tx, now, { readerId: circle.ownerId, kind: 'circle_hidden' });
    await signalCircles(tx, [circle.id]);
  }
  return circle?.ownerId;
}

export async function hideName(
  tx: Queries,
  content: NamedContent,
  context: TransactionContext,
): Promise<typeof hiddenNames.$inferInsert> {
  const { kind, name } = content;
  const targetId = await removeName(tx, content, context);
  const hidden = { id: randomUUID(), kind, key: nameKey(name), name, targetId };
  await tx.insert(hiddenNames).values(hidden).onConflictDoNothing();
  return hidden;
}
