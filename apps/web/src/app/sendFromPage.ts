import { withIdempotencyKey } from '@rafta/logic/requests';
import type { Endpoint, ErrorReply, ReplyOf, RequestOf } from '@rafta/types';

/** `failure` is the server's code, or `no_reply`. */
type Outcome<Reply> =
  { reply: Reply; failure?: undefined } | { reply?: undefined; failure: string };

/** How the server's own pages call its API. Never rejects. */
export function sendFromPage<E extends Endpoint>(
  endpoint: E,
  request: RequestOf<E>,
  headers?: Record<string, string>,
): Promise<Outcome<ReplyOf<E>>> {
  let failure = 'no_reply';
  return withIdempotencyKey(endpoint, request, async (key) => {
    const response = await fetch(endpoint.path, {
      method: endpoint.method,
      headers: { 'content-type': 'application/json', ...headers, ...key },
      body: JSON.stringify((request as { body?: unknown }).body),
    });
    const reply: unknown = response.status === 204 ? undefined : await response.json();
    if (response.ok) return { reply: reply as ReplyOf<E> };
    failure = (reply as ErrorReply).error.code;
    throw new Error(failure);
  }).catch(() => ({ failure }));
}
