import { noticePath, noticeText } from '@rafta/logic/people';
import * as endpoints from '@rafta/types/endpoints/notices';
import { eq, inArray } from 'drizzle-orm';
import { groupBy } from 'es-toolkit';
import type { ServerContext, Job } from '../../../platform/context';
import { sessions } from '../../../platform/db/tables/account';
import { notices, pushDevices } from '../../../platform/db/tables/community';
import { handle } from '../../../platform/http/handle';
import { MINUTE } from '../../../platform/services/clock';
import { noticesFor } from './inbox';

/** In one run, so that many books lent at once send few pushes. The inbox holds the rest. */
const MAX_PUSHES_PER_READER = 3;

export const registerPush = handle(endpoints.registerPush, ({ context, session, body }) =>
  context.db.transaction(async (tx) => {
    const device = { ...body, sessionId: session.id };
    await tx.delete(pushDevices).where(eq(pushDevices.sessionId, session.id));
    // A phone keeps its token when another reader signs in on it.
    await tx
      .insert(pushDevices)
      .values(device)
      .onConflictDoUpdate({ target: pushDevices.token, set: device });
  }),
);

async function pushTo(context: ServerContext, readerId: string, ids: string[]): Promise<void> {
  const { db, log, pushSender } = context;
  const devices = await db
    .select({ token: pushDevices.token, language: pushDevices.language })
    .from(pushDevices)
    .innerJoin(sessions, eq(sessions.id, pushDevices.sessionId))
    .where(eq(sessions.readerId, readerId));

  for (const notice of await noticesFor(db, readerId, inArray(notices.id, ids))) {
    const link = `rafta://${noticePath(notice)}`;
    for (const { token, language } of devices) {
      // A sender's error may quote the text, which no log may hold.
      const outcome = await pushSender
        ?.send({ token, link, text: noticeText(notice, language) })
        .catch(() => log.warn('push not sent'));
      if (outcome === 'gone') await db.delete(pushDevices).where(eq(pushDevices.token, token));
    }
  }
}

/** Each notice is pushed at most once; the inbox has it either way. */
export const pushNotices: Job = {
  name: 'push-notices',
  everyMs: MINUTE,
  async run(context) {
    const claimed = await context.db
      .update(notices)
      .set({ pushed: true })
      .where(eq(notices.pushed, false))
      .returning({ id: notices.id, readerId: notices.readerId });
    if (!context.pushSender) return;
    for (const [readerId, theirs] of Object.entries(groupBy(claimed, (each) => each.readerId))) {
      await pushTo(
        context,
        readerId,
        theirs.slice(0, MAX_PUSHES_PER_READER).map(({ id }) => id),
      );
    }
  },
};

/** No reply waits for a push service. */
export function pushSoon(context: ServerContext): void {
  if (!context.pushSender) return;
  pushNotices.run(context).catch((err: unknown) => context.log.warn({ err }, 'pushes not sent'));
}
