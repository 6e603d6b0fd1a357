import { createHash } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { IDEMPOTENCY_HEADER, LIMITS } from '@rafta/types';
import { and, eq, isNull, lte } from 'drizzle-orm';
import { isPlainObject } from 'es-toolkit';
import { EncryptJWT, jwtDecrypt } from 'jose';
import * as z from 'zod';
import type { ServerContext } from '../context';
import { heldReplies } from '../db/tables/requests';
import { digest } from '../digest';
import { expiryJob } from '../jobs/scheduler';
import { instantFrom, MINUTE } from '../services/clock';
import { HttpError } from './HttpError';

/** A running write renews its claim, so only a dead server's claim lapses. */
const CLAIM_MS = 15_000;
const CLAIM_RENEWAL_MS = 5000;
const RETRY_WAIT_MS = 250;

const keySchema = z.uuid().nullable();

interface Write {
  context: ServerContext;
  request: Request;
  reader?: { id: string };
  body?: unknown;
}

interface Reply {
  status: number;
  headers: [string, string][];
  text: string;
}

/** A hash of the key and the whole request. It is never stored, so only a retry can read the reply. */
function secretOf({ request, reader, body }: Write): Buffer | undefined {
  const header = keySchema.safeParse(request.headers.get(IDEMPOTENCY_HEADER));
  if (header.error) throw new HttpError('invalid_request', 'Idempotency-Key: expected a UUID');
  const key: unknown = (isPlainObject(body) && body.requestId) || header.data;
  if (!key) return undefined;
  return createHash('sha256')
    .update(JSON.stringify([key, reader?.id, request.method, new URL(request.url).pathname]))
    .update(body instanceof Uint8Array ? body : JSON.stringify(body ?? null))
    .digest();
}

const encrypt = async (response: Response, secret: Buffer): Promise<string> =>
  new EncryptJWT({
    status: response.status,
    headers: [...response.headers],
    text: await response.clone().text(),
  } satisfies Reply)
    .setProtectedHeader({ alg: 'dir', enc: 'A256GCM' })
    .encrypt(secret);

async function decrypt(held: string, secret: Buffer): Promise<Response> {
  const { text, status, headers } = (await jwtDecrypt<Reply>(held, secret)).payload;
  return new Response(text || null, { status, headers });
}

/** Gives an earlier try's reply, waiting for it if need be, or else claims the write for this try. */
async function findOrClaim(
  { context, request, reader }: Write,
  id: string,
): Promise<string | null> {
  const { db, clock } = context;
  while (!request.signal.aborted) {
    const claim = { reply: null, expiresAt: instantFrom(clock, CLAIM_MS) };
    const claimed = await db
      .insert(heldReplies)
      .values({ id, readerId: reader?.id, ...claim })
      .onConflictDoUpdate({
        target: heldReplies.id,
        set: claim,
        setWhere: lte(heldReplies.expiresAt, instantFrom(clock)),
      })
      .returning({ id: heldReplies.id });
    if (claimed.length > 0) return null;
    const [held] = await db.select().from(heldReplies).where(eq(heldReplies.id, id));
    if (held?.reply) return held.reply;
    await sleep(RETRY_WAIT_MS);
  }
  throw new HttpError('invalid_request', 'The caller stopped waiting.');
}

/** Runs a write once for each idempotency key, on any server. A failure is not held. */
export async function respondOnce(
  write: Write,
  respond: () => Promise<Response>,
): Promise<Response> {
  const secret = secretOf(write);
  if (!secret) return respond();
  const id = digest(secret.toString('hex'));
  const held = await findOrClaim(write, id);
  if (held) return decrypt(held, secret);

  const { db, clock, log } = write.context;
  const claim = and(eq(heldReplies.id, id), isNull(heldReplies.reply));
  // The write's own outcome matters more than this bookkeeping.
  const warn = (err: unknown): void => log.warn({ err }, 'reply not held');
  const hold = (ms: number, reply?: string): Promise<unknown> =>
    db
      .update(heldReplies)
      .set({ reply, expiresAt: instantFrom(clock, ms) })
      .where(claim)
      .catch(warn);
  const renewal = setInterval(() => void hold(CLAIM_MS), CLAIM_RENEWAL_MS);
  try {
    const response = await respond();
    await hold(LIMITS.heldReplyMinutes * MINUTE, await encrypt(response, secret));
    return response;
  } catch (error) {
    await db.delete(heldReplies).where(claim).catch(warn);
    throw error;
  } finally {
    clearInterval(renewal);
  }
}

export const deleteExpiredReplies = expiryJob('forget-held-replies', MINUTE, heldReplies.expiresAt);
