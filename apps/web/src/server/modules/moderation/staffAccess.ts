import { STAFF_HEADER } from '@rafta/types/endpoints/moderation';
import { authenticate, type SignedIn } from '../auth/sessions';
import type { ServerContext } from '../../platform/context';
import { HttpError } from '../../platform/http/HttpError';
import { HOUR } from '../../platform/services/clock';

const COOKIE = 'rafta-staff';
const TOKEN_IN_COOKIES = new RegExp(`(?:^|; *)${COOKIE}=([\\w-]+)`);
const SHIFT = 12 * HOUR;

/** The Set-Cookie that stores a token, or clears it. */
export function staffCookie({ headers }: Request, token = ''): Response {
  const lifetime = `Max-Age=${token ? SHIFT / 1000 : 0}`;
  const secure = headers.get('origin')?.startsWith('http:') ? [] : ['Secure'];
  const parts = [
    `${COOKIE}=${token}`,
    'Path=/',
    'HttpOnly',
    'SameSite=Strict',
    lifetime,
    ...secure,
  ];
  return new Response(null, { status: 204, headers: { 'set-cookie': parts.join('; ') } });
}

export const tokenInCookie = (headers: Headers): string | undefined =>
  TOKEN_IN_COOKIES.exec(headers.get('cookie') ?? '')?.[1];

/** SameSite lets a sibling subdomain through; a header of our own, which needs CORS, does not. */
export function refuseOtherSites(headers: Headers): void {
  const site = headers.get('sec-fetch-site') ?? 'same-origin';
  if (site !== 'same-origin' || !headers.has(STAFF_HEADER)) {
    throw new HttpError('forbidden', `Send this from the staff pages, with ${STAFF_HEADER}.`);
  }
}

/** The role counts only soon after signing in, so a moderator's lost phone cannot moderate. */
export const isOnDuty = ({ clock }: ServerContext, { reader, session }: SignedIn): boolean =>
  reader.isStaff && clock.now() - Date.parse(session.createdAt) < SHIFT;

/** Who is looking at a staff page, if they may. */
export async function moderatorBehind(
  context: ServerContext,
  headers: Headers,
): Promise<SignedIn['reader'] | undefined> {
  const token = tokenInCookie(headers);
  const signedIn = token && (await authenticate(context, token));
  return signedIn && isOnDuty(context, signedIn) ? signedIn.reader : undefined;
}
