import * as endpoints from '@rafta/types/endpoints/household';
import { eq, inArray } from 'drizzle-orm';
import type { Queries } from '../../platform/db/database';
import { readers } from '../../platform/db/tables/account';
import { householdMembers } from '../../platform/db/tables/household';
import { handle } from '../../platform/http/handle';
import { HttpError } from '../../platform/http/HttpError';
import { withGuessLimit } from '../../platform/http/inviteCodes';
import type { Clock } from '../../platform/services/clock';
import { notify } from '../people/notices/notify';
import { pushSoon } from '../people/notices/pushNotices';
import { signalReaders } from '../people/signals';
import {
  checkAdmission,
  endInvitations,
  findInvitation,
  invitationsFrom,
  issueInvitation,
  unknownCode,
  withHousemates,
} from './invitations';
import { addMember, idsOf, lockHousehold, moveOut } from './membership';
import { settleLibraries } from './mirroring';

const housemate = { id: readers.id, nickname: readers.nickname };

async function showHousehold(
  db: Queries,
  clock: Clock,
  readerId: string,
): Promise<endpoints.Household> {
  const ids = await withHousemates(db, readerId);
  const members = await db
    .select({ ...housemate, joinedAt: householdMembers.joinedAt })
    .from(householdMembers)
    .innerJoin(readers, eq(readers.id, householdMembers.readerId))
    .where(inArray(householdMembers.readerId, ids))
    .orderBy(householdMembers.joinedAt);
  return {
    members: members.map((member, index) => ({ ...member, isHost: index === 0 })),
    invitations: await invitationsFrom(db, clock, ids),
  };
}

export const getHousehold = handle(endpoints.getHousehold, ({ context, reader }) =>
  showHousehold(context.db, context.clock, reader.id),
);

export const createInvitation = handle(endpoints.createInvitation, ({ context, reader }) =>
  context.db.transaction(async (tx) => {
    await lockHousehold(tx, reader.id);
    return issueInvitation(tx, context.clock, reader.id);
  }),
);

export const withdrawInvitation = handle(
  endpoints.withdrawInvitation,
  ({ context, reader, params }) =>
    context.db.transaction(async (tx) => {
      const memberIds = await withHousemates(tx, reader.id);
      if (!(await endInvitations(tx, memberIds, params.invitationId)))
        throw new HttpError('not_found', 'There is no such invitation.');
      await signalReaders(tx, ...memberIds);
    }),
);

export const previewInvitation = handle(endpoints.previewInvitation, (call) =>
  withGuessLimit(call, async () => {
    const { db, clock } = call.context;
    const invitation = await findInvitation(db, clock, call.body.code);
    const members = await db
      .select(housemate)
      .from(readers)
      .where(inArray(readers.id, await checkAdmission(db, call.reader.id, invitation)))
      .orderBy(readers.nicknameKey);
    return { senderId: invitation.senderId, members };
  }),
);

export const joinHousehold = handle(endpoints.joinHousehold, async (call) => {
  const { context, reader, body } = call;
  const { db, clock } = context;
  // Nothing of a former household may come along.
  await settleLibraries(context, reader.id);
  const household = await withGuessLimit(call, () =>
    db.transaction(async (tx) => {
      const invitation = await findInvitation(tx, clock, body.code);
      const { senderId } = invitation;
      await lockHousehold(tx, senderId, reader.id);
      // Someone else may have used it while this waited for the lock.
      if (!(await endInvitations(tx, [senderId], invitation.id))) throw unknownCode();
      const housemateIds = await checkAdmission(tx, reader.id, invitation);
      await addMember(tx, reader.id, senderId, context);
      for (const readerId of housemateIds)
        await notify(tx, clock.now(), { readerId, kind: 'household_joined', fromId: reader.id });
      return showHousehold(tx, clock, reader.id);
    }),
  );
  pushSoon(context);
  await settleLibraries(context, reader.id);
  return household;
});

export const leaveHousehold = handle(endpoints.leaveHousehold, async ({ context, reader }) => {
  await context.db.transaction(async (tx) => {
    await lockHousehold(tx, reader.id);
    await moveOut(tx, { readerId: reader.id, byId: reader.id }, context);
  });
  pushSoon(context);
});

export const removeHousemate = handle(endpoints.removeHousemate, async (call) => {
  const { context, reader } = call;
  const { readerId } = call.params;
  await context.db.transaction(async (tx) => {
    const memberIds = idsOf(await lockHousehold(tx, reader.id, readerId));
    if (!memberIds.includes(readerId)) throw new HttpError('not_found', 'There is no such member.');
    if (memberIds[0] !== reader.id) throw new HttpError('forbidden', 'Only the host may do this.');
    // They may have seen any of its codes, and could walk back in with one.
    await endInvitations(tx, memberIds);
    await moveOut(tx, { readerId, byId: reader.id }, context);
  });
  pushSoon(context);
});
