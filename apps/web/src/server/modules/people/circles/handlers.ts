import { randomUUID } from 'node:crypto';
import { sortByText } from '@rafta/logic/text';
import type { Circle, ShareKind } from '@rafta/types/endpoints/circles';
import * as endpoints from '@rafta/types/endpoints/circles';
import { and, eq, inArray } from 'drizzle-orm';
import type { Queries } from '../../../platform/db/database';
import { readers } from '../../../platform/db/tables/account';
import {
  circleMembers,
  circles,
  shares,
  type CircleRow,
} from '../../../platform/db/tables/circles';
import type { SignedIn } from '../../../platform/http/access';
import { handle } from '../../../platform/http/handle';
import { HttpError } from '../../../platform/http/HttpError';
import { withGuessLimit } from '../../../platform/http/inviteCodes';
import type { RequestScope } from '../../../platform/http/scope';
import { instantFrom } from '../../../platform/services/clock';
import { circleIdsOf, findCircle, lockCircle, lockCircles } from '../circleAccess';
import { checkCircleName } from '../names';
import {
  findVisible,
  personOf,
  refuseSuspended,
  requireParticipant,
  visibleTo,
} from '../visibility';
import { newInviteCode } from './membership';
import * as membership from './membership';
import { signalCircles } from '../signals';

/** A circle as one of its members sees it. */
async function showCircle(db: Queries, viewerId: string, row: CircleRow): Promise<Circle> {
  const members = await db
    .select(personOf(readers))
    .from(circleMembers)
    .innerJoin(readers, eq(readers.id, circleMembers.readerId))
    .where(and(eq(circleMembers.circleId, row.id), visibleTo(viewerId, readers.id)))
    .orderBy(circleMembers.joinedAt);
  const mine = await db
    .select()
    .from(shares)
    .where(and(eq(shares.ownerId, viewerId), eq(shares.circleId, row.id)));

  const roleOf = (id: string): Circle['role'] => (id === row.ownerId ? 'owner' : 'member');
  const shared = (kind: ShareKind): string[] =>
    mine.filter((share) => share.kind === kind).map(({ itemId }) => itemId);
  return {
    id: row.id,
    name: row.name,
    inviteCode: viewerId === row.ownerId ? row.inviteCode : null,
    role: roleOf(viewerId),
    members: members.map((member) => ({ ...member, role: roleOf(member.id) })),
    sharedByMe: { book: shared('book'), shelf: shared('shelf') },
  };
}

async function circlesOf(db: Queries, readerId: string): Promise<Circle[]> {
  const rows = await db
    .select()
    .from(circles)
    .where(inArray(circles.id, circleIdsOf(readerId)));
  const sorted = sortByText(rows, ({ name }) => name ?? '');
  return Promise.all(sorted.map((row) => showCircle(db, readerId, row)));
}

type Caller = RequestScope & SignedIn;

/** Runs `work` for a member who is not suspended, with the circle locked. */
export const withinCircle = (
  { context, reader, params }: Caller & { params: { circleId: string } },
  work: (tx: Queries, circle: CircleRow) => Promise<void>,
): Promise<void> =>
  context.db.transaction(async (tx) => {
    await requireParticipant(tx, reader);
    await work(tx, await lockCircle(tx, reader.id, params.circleId));
    await signalCircles(tx, [params.circleId]);
  });

async function addCaller(
  tx: Queries,
  caller: Caller,
  circle: CircleRow,
): Promise<endpoints.Circle> {
  const readerId = caller.reader.id;
  const joinedAt = instantFrom(caller.context.clock);
  await membership.addMember(tx, { circleId: circle.id, readerId, joinedAt });
  return showCircle(tx, readerId, circle);
}

export const listCircles = handle(endpoints.listCircles, async ({ context: { db }, reader }) => {
  await refuseSuspended(db, reader);
  return { circles: await circlesOf(db, reader.id) };
});

export const createCircle = handle(endpoints.createCircle, (call) =>
  call.context.db.transaction(async (tx) => {
    const { name } = call.body;
    await requireParticipant(tx, call.reader);
    await checkCircleName(tx, name);
    const circle = { id: randomUUID(), name, ownerId: call.reader.id, inviteCode: newInviteCode() };
    await tx.insert(circles).values(circle);
    return addCaller(tx, call, circle);
  }),
);

export const joinCircle = handle(endpoints.joinCircle, async (call) => {
  const { context, reader, body } = call;
  await requireParticipant(context.db, reader);
  return withGuessLimit(call, () =>
    context.db.transaction(async (tx) => {
      const invited = and(eq(circles.inviteCode, body.code), visibleTo(reader.id, circles.ownerId));
      const [circle] = await lockCircles(tx, invited);
      if (!circle) throw new HttpError('invite_unknown', 'No circle has this code.');
      return addCaller(tx, call, circle);
    }),
  );
});

export const updateCircle = handle(endpoints.updateCircle, (call) =>
  withinCircle(call, async (tx, circle) => {
    const { name, ownerId } = call.body;
    membership.requireOwner(circle, call.reader.id);
    if (name) {
      await checkCircleName(tx, name);
      await tx.update(circles).set({ name }).where(eq(circles.id, circle.id));
    }
    if (ownerId) {
      await findVisible(tx, call.reader.id, ownerId);
      await findCircle(tx, ownerId, circle.id);
      await membership.transferOwnership(tx, circle.id, ownerId);
    }
  }),
);

export const replaceInviteCode = handle(endpoints.replaceInviteCode, (call) =>
  withinCircle(call, (tx, circle) => {
    membership.requireOwner(circle, call.reader.id);
    return membership.renewCode(tx, circle.id);
  }),
);

export const removeMember = handle(endpoints.removeMember, (call) =>
  withinCircle(call, async (tx, circle) => {
    const { readerId } = call.params;
    if (readerId !== call.reader.id) {
      membership.requireOwner(circle, call.reader.id);
      await findCircle(tx, readerId, circle.id);
      // They know the code, and could walk back in with it.
      await membership.renewCode(tx, circle.id);
    }
    await membership.dropMember(tx, circle, readerId, call.context);
  }),
);
