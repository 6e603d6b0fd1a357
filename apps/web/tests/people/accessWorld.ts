import { randomUUID } from 'node:crypto';
import { updateMe } from '@rafta/types/endpoints/account';
import { share } from '@rafta/types/endpoints/circles';
import { block, follow } from '@rafta/types/endpoints/community';
import { createInvitation, leaveHousehold } from '@rafta/types/endpoints/household';
import { callerFor } from '../../../../dev/harness/call';
import { moveIn } from '../../../../dev/harness/household';
import { suspensions } from '../../src/server/platform/db/tables/moderation';
import { about, circleOf, loanTo, newModerator, newReader, newReaders, record } from './support';

/** Every text of the subject's that is theirs alone holds this. */
export const PRIVATE = 'MAHREM';
/** Every text that only their housemates may see holds this. */
export const AT_HOME = 'EVDEKİ';
export const SHARED_TITLE = 'Paylaşılan Kitap';
export const LENT_TITLE = 'Ödünç Kitap';

function library() {
  const room = record('room', { name: AT_HOME });
  const bookcase = record('bookcase', { roomId: room.entityId, name: AT_HOME });
  const shelf = record('shelf', { bookcaseId: bookcase.entityId, label: AT_HOME });
  const shared = record('book', { title: SHARED_TITLE, shelfId: shelf.entityId, tags: [PRIVATE] });
  const lent = record('book', { title: LENT_TITLE, tags: [PRIVATE] });
  const writings = [shared, lent].flatMap(({ entityId: bookId }) =>
    ['note', 'quote', 'review'].map((entity) => record(entity, { bookId, text: PRIVATE })),
  );
  const rest = [
    record('book', { title: AT_HOME }),
    record('loan', { bookId: shared.entityId, borrowerName: AT_HOME, lentAt: '2020-01-05' }),
  ];
  return { shelf, lent, edits: [room, bookcase, shelf, shared, lent, ...writings, ...rest] };
}

/**
 * One reader, the subject, among the others. In a circle that a host owns, they share a shelf and
 * lend a book to `member`. They have blocked one member, and another is suspended.
 */
export async function accessWorld(server) {
  // One search finds them all.
  const family = randomUUID().slice(0, 8);
  const [subject, host, stranger, member, blocked, suspended] = await Promise.all(
    [1, 2, 3, 4, 5, 6].map((number) => newReader(server, `${family}-${number}`)),
  );
  const moderator = await newModerator(server);
  const circle = await circleOf(host, subject, member, blocked, suspended);
  const { shelf, lent, edits } = library();
  const loan = loanTo(member, circle, lent);
  const params = {
    readerId: subject.id,
    lenderId: subject.id,
    circleId: circle.id,
    loanId: loan.entityId,
    kind: 'shelf',
    itemId: shelf.entityId,
  };

  await subject.push(...edits, loan);
  await Promise.all([
    ...[subject, member].map(({ call }) => call(updateMe, { body: { acceptsRequests: true } })),
    subject.call(share, { params }),
    subject.call(block, about(blocked)),
    server.context.db.insert(suspensions).values({ readerId: suspended.id }),
  ]);
  await subject.call(follow, about(member));

  const noToken = { call: callerFor(server.url) };
  const callers = { stranger, member, blocked, suspended, moderator, noToken };
  return { family, subject, host, circle, lent, params, callers, standInsUrl: server.mailboxUrl };
}

/** The subject is also the host of a household, which one reader has left and one is invited to. */
export async function withHousehold(server, world) {
  const { subject } = world;
  const [housemate, former] = await newReaders(server, 2);
  await moveIn(subject, housemate, former);
  await former.call(leaveHousehold);
  const invitation = await subject.call(createInvitation);
  return {
    ...world,
    invitation,
    params: { ...world.params, invitationId: invitation.id },
    callers: { ...world.callers, former, housemate },
  };
}
