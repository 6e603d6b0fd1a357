import type { Person } from '@rafta/types';
import * as endpoints from '@rafta/types/endpoints/community';
import { and, eq, type Column, type SQL } from 'drizzle-orm';
import type { Queries } from '../../../platform/db/database';
import { readers } from '../../../platform/db/tables/account';
import { blocks, followRequests } from '../../../platform/db/tables/community';
import { recordWithdrawal } from '../../../platform/db/withdrawals';
import { handle } from '../../../platform/http/handle';
import { HttpError } from '../../../platform/http/HttpError';
import { limitRate, type RateLimit } from '../../../platform/http/rateLimit';
import { DAY } from '../../../platform/services/clock';
import { notify, retractNotices } from '../notices/notify';
import { pushSoon } from '../notices/pushNotices';
import {
  findVisible,
  isSuspended,
  notClosed,
  notSuspended,
  personOf,
  requireParticipant,
  visibleTo,
} from '../visibility';

const REQUESTS_PER_DAY: RateLimit = { name: 'follow', max: 100, windowMs: DAY };
const REQUESTS_PER_TARGET: RateLimit = { name: 'follow-one', max: 5, windowMs: 7 * DAY };

export const requestFrom = (fromId: string, toId: string): SQL | undefined =>
  and(eq(followRequests.fromId, fromId), eq(followRequests.toId, toId));

/** A reader is never told that they were declined. */
export async function followState(
  db: Queries,
  fromId: string,
  toId: string,
): Promise<endpoints.Profile['following']> {
  const [request] = await db.select().from(followRequests).where(requestFrom(fromId, toId));
  return !request || request.state === 'declined' ? 'none' : request.state;
}

export const follow = handle(endpoints.follow, async ({ context, reader, params }) => {
  const { db, clock } = context;
  await requireParticipant(db, reader);
  const { id: toId, acceptsRequests } = await findVisible(db, reader.id, params.readerId);
  if (toId === reader.id) throw new HttpError('invalid_request', 'You cannot follow yourself.');
  if ((await followState(db, reader.id, toId)) !== 'none') return;
  if (!acceptsRequests) throw new HttpError('requests_off', 'This reader takes no requests.');
  await limitRate(context, REQUESTS_PER_TARGET, reader.id, toId);
  await limitRate(context, REQUESTS_PER_DAY, reader.id);

  await db.transaction(async (tx) => {
    const [asked] = await tx
      .insert(followRequests)
      .values({ fromId: reader.id, toId, state: 'pending' })
      .onConflictDoUpdate({
        target: [followRequests.fromId, followRequests.toId],
        set: { state: 'pending' },
        setWhere: eq(followRequests.state, 'declined'),
      })
      .returning();
    if (!asked) return;
    await notify(tx, clock.now(), { readerId: toId, fromId: reader.id, kind: 'follow_requested' });
  });
  pushSoon(context);
});

export const unfollow = handle(endpoints.unfollow, ({ context, reader, params: { readerId } }) =>
  context.db.transaction(async (tx) => {
    const ended = await tx
      .delete(followRequests)
      .where(requestFrom(reader.id, readerId))
      .returning();
    if (ended.length === 0) return;
    recordWithdrawal(tx, 'follow', reader.id, readerId);
    await retractNotices(tx, { readerId, fromId: reader.id, kind: 'follow_requested' });
  }),
);

export const acceptFollower = handle(endpoints.acceptFollower, async (call) => {
  const { context, reader, params } = call;
  await requireParticipant(context.db, reader);
  await context.db.transaction(async (tx) => {
    const { id: readerId } = await findVisible(tx, reader.id, params.readerId);
    const state = await followState(tx, readerId, reader.id);
    if (state === 'none') throw new HttpError('not_found', 'There is no such request.');
    if (state === 'accepted') return;
    await answerRequest(tx, readerId, reader.id, 'accepted');
    await notify(tx, context.clock.now(), { readerId, fromId: reader.id, kind: 'follow_accepted' });
  });
  pushSoon(context);
});

export const declineFollower = handle(endpoints.declineFollower, ({ context, reader, params }) =>
  context.db.transaction((tx) => answerRequest(tx, params.readerId, reader.id, 'declined')),
);

async function answerRequest(
  tx: Queries,
  fromId: string,
  toId: string,
  state: 'accepted' | 'declined',
): Promise<void> {
  const [answered] = await tx
    .update(followRequests)
    .set({ state })
    .where(requestFrom(fromId, toId))
    .returning();
  if (answered && state === 'declined') recordWithdrawal(tx, 'follow', fromId, toId);
  await retractNotices(tx, { readerId: toId, fromId, kind: 'follow_requested' });
}

export const listConnections = handle(endpoints.listConnections, async ({ context, reader }) => {
  const { db } = context;
  const { fromId, toId, state } = followRequests;
  const suspended = await isSuspended(db, reader.id);
  const find = async (me: Column, them: Column, is: 'pending' | 'accepted'): Promise<Person[]> =>
    suspended
      ? []
      : db
          .select(personOf(readers))
          .from(followRequests)
          .innerJoin(readers, eq(readers.id, them))
          .where(and(eq(me, reader.id), eq(state, is), visibleTo(reader.id, readers.id)))
          .orderBy(readers.nicknameKey);

  return {
    followers: await find(toId, fromId, 'accepted'),
    following: await find(fromId, toId, 'accepted'),
    received: await find(toId, fromId, 'pending'),
    sent: await find(fromId, toId, 'pending'),
    blocked: await db
      .select(personOf(readers))
      .from(blocks)
      .innerJoin(readers, eq(readers.id, blocks.blockedId))
      .where(and(eq(blocks.blockerId, reader.id), notClosed(readers.id), notSuspended(readers.id)))
      .orderBy(readers.nicknameKey),
  };
});
