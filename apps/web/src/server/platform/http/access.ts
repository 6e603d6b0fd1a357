import { ACCOUNT_HEADER, type Endpoint } from '@rafta/types';
import { STAFF_HEADER } from '@rafta/types/endpoints/moderation';
import { eq, sql } from 'drizzle-orm';
import type { ServerContext } from '../context';
import type { Queries } from '../db/database';
import { preparedQuery } from '../db/prepared';
import { erasedReaders, readers, sessions, type Reader, type Session } from '../db/tables/account';
import { digest } from '../digest';
import { DAY, HOUR, instantFrom } from '../services/clock';
import { HttpError } from './HttpError';
import { parseCookie, stringifySetCookie } from 'cookie';

const COOKIE = 'rafta-staff';
const STAFF_SESSION_MS = 12 * HOUR;

// Over a year, so that someone who comes back only each December stays signed in.
export const SESSION_IDLE_MS = 400 * DAY;

export interface SignedIn {
  reader: Reader;
  session: Session;
}

const byTokenHash = preparedQuery((db) =>
  db
    .select({ reader: readers, session: sessions })
    .from(sessions)
    .innerJoin(readers, eq(readers.id, sessions.readerId))
    .where(eq(sessions.tokenHash, sql.placeholder('tokenHash')))
    .prepare('session_by_token'),
);

async function authenticate(
  { db, clock, log }: ServerContext,
  token: string,
): Promise<SignedIn | undefined> {
  const [found] = await byTokenHash(db).execute({ tokenHash: digest(token) });
  if (!found) return undefined;
  const timeLeft = Date.parse(found.session.expiresAt) - clock.now();
  if (timeLeft <= 0) return undefined;

  // Use extends a session, at one write a day. Reading goes on even when that write cannot.
  if (timeLeft < SESSION_IDLE_MS - DAY) {
    await db
      .update(sessions)
      .set({ expiresAt: instantFrom(clock, SESSION_IDLE_MS) })
      .where(eq(sessions.id, found.session.id))
      .catch((err: unknown) => log.warn({ err }, 'session not extended'));
  }
  return found;
}

/** The reply that stores a moderator's token in a cookie, or clears it. */
export function staffCookie({ headers }: Request, token = ''): Response {
  const cookie = stringifySetCookie(COOKIE, token, {
    path: '/',
    httpOnly: true,
    sameSite: 'strict',
    maxAge: token ? STAFF_SESSION_MS / 1000 : 0,
    secure: !headers.get('origin')?.startsWith('http:'),
  });
  return new Response(null, { status: 204, headers: { 'set-cookie': cookie } });
}

export const bearerToken = (authorization?: string | null): string | undefined =>
  /^Bearer +(\S+)$/i.exec(authorization ?? '')?.[1];

const tokenInCookie = (headers: Headers): string | undefined =>
  parseCookie(headers.get('cookie') ?? '')[COOKIE];

/** SameSite lets a sibling subdomain through; a header of our own, which needs CORS, does not. */
export function requireSameOrigin(headers: Headers): void {
  const site = headers.get('sec-fetch-site') ?? 'same-origin';
  if (site !== 'same-origin' || !headers.has(STAFF_HEADER)) {
    throw new HttpError('forbidden', `Send this from the staff pages, with ${STAFF_HEADER}.`);
  }
}

/** The role counts only soon after signing in, so a moderator's lost phone cannot moderate. */
const hasStaffAccess = ({ clock }: ServerContext, { reader, session }: SignedIn): boolean =>
  reader.isStaff && clock.now() - Date.parse(session.createdAt) < STAFF_SESSION_MS;

/** Who is looking at a staff page, if they may. */
export async function currentModerator(
  context: ServerContext,
  headers: Headers,
): Promise<SignedIn['reader'] | undefined> {
  const token = tokenInCookie(headers);
  const signedIn = token && (await authenticate(context, token));
  return signedIn && hasStaffAccess(context, signedIn) ? signedIn.reader : undefined;
}

/** Who is calling, or a refusal if the endpoint is not for them. */
export async function authorize(
  access: Endpoint['access'],
  context: ServerContext,
  request: Request,
): Promise<SignedIn | undefined> {
  if (access === 'public') return undefined;
  const bearer = bearerToken(request.headers.get('authorization'));
  const cookie = !bearer && access === 'staff' && tokenInCookie(request.headers);
  if (cookie) requireSameOrigin(request.headers);
  const token = bearer ?? cookie;
  const signedIn = token && (await authenticate(context, token));
  if (!signedIn) throw new HttpError('unauthorized', 'The token is missing, expired or revoked.');
  if (access === 'staff' && !hasStaffAccess(context, signedIn)) {
    throw new HttpError('forbidden', 'Only staff who signed in lately may do this.');
  }
  return signedIn;
}

export const wasDeleted = async (db: Queries, readerId: string): Promise<boolean> =>
  (await db.$count(erasedReaders, eq(erasedReaders.idHash, digest(readerId)))) > 0;

/** Nothing is kept of a deleted account's tokens, so only a client that names the account is told. */
export async function explainRefusal(
  { db }: ServerContext,
  { headers }: Request,
  error: unknown,
): Promise<unknown> {
  const readerId = headers.get(ACCOUNT_HEADER);
  const isTokenRefused = error instanceof HttpError && error.code === 'unauthorized';
  return isTokenRefused && readerId && (await wasDeleted(db, readerId))
    ? new HttpError('account_deleted', 'This account has been deleted.')
    : error;
}
