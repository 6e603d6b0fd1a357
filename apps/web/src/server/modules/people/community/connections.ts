import type { Person } from '@rafta/types';
import * as endpoints from '@rafta/types/endpoints/community';
import { and, eq, type Column } from 'drizzle-orm';
import { readers } from '../../../platform/db/tables/account';
import { blocks, followRequests } from '../../../platform/db/tables/community';
import { handle } from '../../../platform/http/handle';
import { isSuspended, notSuspended, personOf, visibleTo } from '../visibility';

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
      .where(and(eq(blocks.blockerId, reader.id), notSuspended(readers.id)))
      .orderBy(readers.nicknameKey),
  };
});
