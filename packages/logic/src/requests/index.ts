import { IDEMPOTENCY_HEADER, takesIdempotencyKey, type Endpoint } from '@rafta/types';
import { newId } from '../ids';

/**
 * The latest write to each part of the API, until it succeeds. Only the very next write to that part
 * can be its retry: to leave a circle, join it and leave again is to leave twice.
 */
const unconfirmed = new Map<string | undefined, { fingerprint: string; key: string }>();

// The server compares whole bodies, so two pictures of one size may safely share a key.
const bytesAsLength = (_name: string, value: unknown): unknown =>
  value instanceof Uint8Array ? value.length : value;

/** Gives `send` the header that lets the server tell a retry of this request from a new one. */
export async function withIdempotencyKey<Reply>(
  endpoint: Endpoint,
  request: object,
  send: (headers: Record<string, string>) => Promise<Reply>,
): Promise<Reply> {
  if (!takesIdempotencyKey(endpoint)) return send({});
  const [, , part] = endpoint.path.split('/');
  const fingerprint = JSON.stringify([endpoint.method, endpoint.path, request], bytesAsLength);
  const earlier = unconfirmed.get(part);
  const write = earlier?.fingerprint === fingerprint ? earlier : { fingerprint, key: newId() };
  unconfirmed.set(part, write);
  const reply = await send({ [IDEMPOTENCY_HEADER]: write.key });
  if (unconfirmed.get(part) === write) unconfirmed.delete(part);
  return reply;
}
