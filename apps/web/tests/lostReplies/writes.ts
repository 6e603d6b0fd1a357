import { randomUUID } from 'node:crypto';
import { requestCode } from '@rafta/types/endpoints/account';
import { coverIdOf, uploadCover } from '@rafta/types/endpoints/media';
import { SUMMARY } from '../librarian/support';
import { withHousehold } from '../people/accessWorld';
import { about, record } from '../people/support';
import { platformProof } from '../support/platformProof';
import { shelfPicture } from '../support/shelfPicture';

const picture = await shelfPicture();

async function mailedCode({ server, subject }, { email } = subject, purpose?) {
  await server.call(requestCode, { body: { email, purpose } });
  return { email, code: await server.mailbox.latestCode(email) };
}

const atHome = (requestIn) => async (world) => requestIn(await withHousehold(world.server, world));
const invited = ({ callers, invitation: { code } }) => ({ by: callers.stranger, body: { code } });

/**
 * A request that succeeds in `accessWorld`, for each writing endpoint. The subject sends it from the
 * app, unless `by` or `from` says otherwise. `retryFails` is for a write that ends its own session,
 * and `storesNothing` for one that has nothing to do twice.
 */
export const WRITES = {
  requestCode: ({ subject }) => ({ body: { email: subject.email } }),
  verifyCode: async (world) => ({ body: await mailedCode(world) }),
  issueNonce: () => ({}),
  signInWithPlatform: async ({ server }) => ({ body: await platformProof(server, 'apple') }),
  signOut: () => ({ retryFails: 'unauthorized' }),
  async signOutOthers({ server, subject }) {
    await server.signIn(subject.email);
    return {};
  },
  updateMe: ({ family }) => ({ body: { nickname: `${family}-yeni` } }),
  deleteMe: () => ({ retryFails: 'account_deleted' }),
  deleteByCode: async (world) => ({
    from: 'publicPage',
    body: await mailedCode(world, world.subject, 'deletion'),
  }),
  recordPurchase: () => ({ body: { receipt: `local:yearly:paid:${randomUUID()}` } }),

  pushChanges: () => ({
    body: { changes: [{ ...record('book', { title: 'Kar' }), id: randomUUID(), at: new Date() }] },
  }),
  readShopPage: ({ standInsUrl }) => ({
    storesNothing: true,
    body: {
      url: `${standInsUrl}/huzur`,
      html: '<title>Huzur</title><meta property="product:price:amount" content="120">',
    },
  }),
  uploadCover: () => ({ body: picture }),
  keepCover: async ({ subject }) => ({
    storesNothing: true,
    params: { id: coverIdOf((await subject.call(uploadCover, { body: picture })).coverUrl) },
  }),
  uploadShelfPhoto: () => ({ body: picture }),
  askLibrarian: () => ({ body: SUMMARY }),

  follow: ({ subject, host }) => ({ by: host, ...about(subject) }),
  unfollow: ({ callers }) => about(callers.member),
  acceptFollower: ({ subject, callers }) => ({ by: callers.member, ...about(subject) }),
  declineFollower: ({ subject, callers }) => ({ by: callers.member, ...about(subject) }),
  block: ({ callers }) => about(callers.member),
  unblock: ({ callers }) => about(callers.blocked),
  markNoticesSeen: ({ callers }) => ({
    by: callers.member,
    body: { upTo: '2999-01-01T00:00:00Z' },
  }),
  registerPush: () => ({ body: { token: randomUUID(), language: 'tr' } }),

  createCircle: () => ({ body: { name: 'Komşular' } }),
  joinCircle: ({ circle, callers }) => ({
    by: callers.stranger,
    body: { code: circle.inviteCode },
  }),
  updateCircle: ({ host, subject, params }) => ({
    by: host,
    params,
    body: { ownerId: subject.id },
  }),
  replaceInviteCode: ({ host, params }) => ({ by: host, params }),
  removeMember: ({ params }) => ({ params }),
  share: ({ params, lent }) => ({ params: { ...params, kind: 'book', itemId: lent.entityId } }),
  unshare: ({ params }) => ({ params }),
  answerLoan: ({ params, callers }) => ({ by: callers.member, params, body: { answer: 'return' } }),

  createInvitation: () => ({}),
  withdrawInvitation: atHome(({ params }) => ({ params })),
  previewInvitation: atHome((world) => ({ ...invited(world), storesNothing: true })),
  joinHousehold: atHome(invited),
  leaveHousehold: atHome(() => ({})),
  removeHousemate: atHome(({ callers }) => about(callers.housemate)),

  fileReport: ({ host: { id } }) => ({ body: { subject: { kind: 'reader', id }, reason: 'spam' } }),
  staffSignIn: async (world) => ({
    from: 'staffPage',
    body: await mailedCode(world, world.callers.moderator),
  }),
  staffSignOut: ({ callers }) => ({
    from: 'staffPage',
    by: callers.moderator,
    retryFails: 'unauthorized',
  }),
  decide: ({ subject, callers }) => ({
    from: 'staffPage',
    by: callers.moderator,
    body: { decision: { action: 'suspend', readerId: subject.id } },
  }),
};
