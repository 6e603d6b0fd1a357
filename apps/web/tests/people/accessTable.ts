import { randomUUID } from 'node:crypto';
import { coverIdOf, uploadCover, uploadShelfPhoto } from '@rafta/types/endpoints/media';
import sharp from 'sharp';
import { LENT_TITLE, SHARED_TITLE } from './accessWorld';
import { removal } from './support';

const ok = 'ok';
const gone = 'not_found';
const barred = 'forbidden';
const benched = 'suspended';
const noCode = 'household_code_unknown';
const noToken = 'unauthorized';

// The columns: stranger, circle member, blocked reader, suspended reader, moderator, no token,
// former housemate, housemate, and the subject, who owns whatever a request names.
const everyone = (outcome) => Array(9).fill(outcome);
const signedIn = (outcome, forSubject = outcome) =>
  everyone(outcome).with(5, noToken).with(-1, forSubject);
const UNLESS_SUSPENDED = [ok, ok, ok, benched, ok, noToken, ok, ok, ok];
const unlessHidden = (forSubject) => [ok, ok, gone, benched, ok, noToken, ok, ok, forSubject];
const MEMBERS = [gone, ok, ok, benched, gone, noToken, gone, gone, ok];
const THAT_MEMBER = [gone, ok, gone, benched, gone, noToken, gone, gone, gone];
const CIRCLE_OWNER = [gone, barred, barred, benched, gone, noToken, gone, gone, barred];
const STAFF = [barred, barred, barred, barred, ok, noToken, barred, barred, barred];

const picture = await sharp({ create: { width: 60, height: 90, channels: 3, background: 'teal' } })
  .jpeg()
  .toBuffer();

const body = (value) => () => ({ body: value });
const theirCode = ({ subject }) => ({ body: { email: subject.email, code: '000000' } });
const theirCover = async ({ subject }) => ({
  params: { id: coverIdOf((await subject.call(uploadCover, { body: picture })).coverUrl) },
});
const theirPhoto = async ({ subject }) =>
  (await subject.call(uploadShelfPhoto, { body: picture })).id;
const theirInvitation = ({ invitation: { code } }) => ({ body: { code } });
const nickname = ({ subject }) => subject.nickname;

/**
 * For each route: what each caller gets, the request where the path does not say it all, and
 * something that the circle member must be shown.
 */
export const ACCESS = {
  'GET /api/health': [everyone(ok)],
  // One network gets eight codes to an inbox at a time.
  'POST /api/auth/code': [
    everyone(ok).with(-1, 'rate_limited'),
    ({ subject: { email } }) => ({ body: { email } }),
  ],
  'POST /api/auth/verify': [everyone('code_expired'), theirCode],
  'POST /api/auth/delete': [everyone('code_expired'), theirCode],
  'POST /api/auth/nonce': [everyone(ok)],
  'GET /api/auth/platform': [everyone(ok)],
  'POST /api/auth/platform': [
    everyone('identity_refused'),
    body({ provider: 'apple', idToken: 'x' }),
  ],
  'POST /api/auth/sign-out': [signedIn(ok)],
  'POST /api/auth/sign-out-others': [signedIn(ok)],
  'GET /api/me': [signedIn(ok)],
  'GET /api/me/storage': [signedIn(ok)],
  'PATCH /api/me': [signedIn(ok), body({ acceptsRequests: false })],
  'DELETE /api/me': [signedIn(ok)],
  'GET /api/purchases': [signedIn(ok)],
  'POST /api/purchases': [signedIn('receipt_invalid'), body({ receipt: 'x' })],

  'GET /api/changes': [signedIn(ok)],
  'GET /api/sync': [signedIn(ok)],
  'POST /api/sync': [
    signedIn(ok),
    ({ lent }) => ({ body: { changes: [{ ...removal(lent), id: randomUUID(), at: new Date() }] } }),
  ],
  'GET /api/catalogue/search': [signedIn(ok), () => ({ query: { q: 'huzur' } })],
  'POST /api/shop-pages': [
    signedIn(ok),
    ({ standInsUrl }) => ({
      body: {
        url: `${standInsUrl}/huzur`,
        html: '<title>Huzur</title><meta property="product:price:amount" content="120">',
      },
    }),
  ],
  'POST /api/media/covers': [signedIn(ok), body(picture)],
  'GET /api/media/covers/{id}': [everyone(ok), theirCover],
  'PUT /api/media/covers/{id}': [signedIn(ok), theirCover],
  'POST /api/media/shelf-photos': [signedIn(ok), body(picture)],
  'GET /api/media/shelf-photos/{id}': [
    signedIn(gone, ok),
    async (world) => ({ params: { id: await theirPhoto(world) } }),
  ],
  'GET /api/librarian': [signedIn(ok)],
  'POST /api/librarian': [
    signedIn(gone, ok),
    async (world) => ({
      body: { kind: 'shelf_photo', consent: true, photoId: await theirPhoto(world) },
    }),
  ],

  'GET /api/community/stats': [signedIn(ok)],
  'GET /api/community/readers': [
    UNLESS_SUSPENDED,
    (world) => ({ query: { q: world.family } }),
    nickname,
  ],
  'GET /api/community/readers/{readerId}': [unlessHidden(ok), undefined, nickname],
  'GET /api/community/connections': [signedIn(ok), undefined, nickname],
  'PUT /api/community/following/{readerId}': [unlessHidden('invalid_request')],
  'DELETE /api/community/following/{readerId}': [signedIn(ok)],
  'PUT /api/community/followers/{readerId}': [THAT_MEMBER],
  'DELETE /api/community/followers/{readerId}': [signedIn(ok)],
  'PUT /api/community/blocks/{readerId}': [unlessHidden('invalid_request')],
  'DELETE /api/community/blocks/{readerId}': [signedIn(ok)],
  'GET /api/notices': [signedIn(ok), undefined, () => LENT_TITLE],
  'POST /api/notices/seen': [signedIn(ok), body({ upTo: new Date() })],
  'PUT /api/push': [signedIn(ok), body({ token: 'phone', language: 'tr' })],

  'GET /api/circles': [UNLESS_SUSPENDED, undefined, nickname],
  'POST /api/circles': [UNLESS_SUSPENDED, body({ name: 'Yeni' })],
  'POST /api/circles/join': [
    UNLESS_SUSPENDED,
    ({ circle }) => ({ body: { code: circle.inviteCode } }),
  ],
  'GET /api/circles/books': [
    MEMBERS,
    ({ circle }) => ({ query: { circleId: circle.id } }),
    () => SHARED_TITLE,
  ],
  'PATCH /api/circles/{circleId}': [CIRCLE_OWNER, body({ name: 'Benim' })],
  'POST /api/circles/{circleId}/code': [CIRCLE_OWNER],
  'DELETE /api/circles/{circleId}/members/{readerId}': [CIRCLE_OWNER.with(-1, ok)],
  'PUT /api/circles/{circleId}/shares/{kind}/{itemId}': [
    [gone, gone, gone, benched, gone, noToken, gone, gone, ok],
  ],
  'DELETE /api/circles/{circleId}/shares/{kind}/{itemId}': [MEMBERS],
  'GET /api/circles/{circleId}/loans': [MEMBERS, undefined, () => LENT_TITLE],
  'GET /api/borrowed': [signedIn(ok), undefined, () => LENT_TITLE],
  'POST /api/borrowed/{lenderId}/{loanId}': [
    signedIn(gone).with(1, ok),
    body({ answer: 'accept' }),
  ],

  'GET /api/household': [signedIn(ok)],
  'POST /api/household/invitations': [signedIn(ok)],
  // The housemate has withdrawn it before the subject's turn.
  'DELETE /api/household/invitations/{invitationId}': [
    [gone, gone, gone, gone, gone, noToken, gone, ok, gone],
  ],
  'POST /api/household/preview': [
    [ok, ok, noCode, ok, ok, noToken, ok, 'already_in_household', 'own_invitation'],
    theirInvitation,
  ],
  'POST /api/household/join': [signedIn(noCode).with(0, ok), theirInvitation],
  'POST /api/household/leave': [signedIn(ok)],
  'DELETE /api/household/members/{readerId}': [
    [gone, gone, gone, gone, gone, noToken, gone, barred, ok],
  ],

  'POST /api/reports': [
    signedIn(ok, gone),
    ({ subject: { id } }) => ({ body: { subject: { kind: 'reader', id }, reason: 'spam' } }),
  ],
  'POST /api/staff/session': [everyone(barred), theirCode],
  'DELETE /api/staff/session': [STAFF],
  'POST /api/staff/decisions': [
    STAFF,
    ({ subject }) => ({ body: { decision: { action: 'restore', readerId: subject.id } } }),
  ],
};
