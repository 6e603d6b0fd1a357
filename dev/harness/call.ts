import {
  errorReplySchema,
  imageBytes,
  type Endpoint,
  type ReplyOf,
  type RequestOf,
} from '@rafta/types';

/** A reply in the API's error shape. */
export class Refusal extends Error {
  readonly status: number;
  readonly code: string;
  readonly resetsAt: string | undefined;

  constructor(status: number, reply: unknown) {
    const { error } = errorReplySchema.parse(reply);
    super(`${error.code}: ${error.message}`);
    this.status = status;
    this.code = error.code;
    this.resetsAt = error.resetsAt;
  }
}

export type Caller = <E extends Endpoint>(
  endpoint: E,
  request?: RequestOf<E>,
) => Promise<ReplyOf<E>>;

interface RequestParts {
  params?: Record<string, unknown>;
  query?: Record<string, unknown>;
  body?: unknown;
}

/** Calls endpoints over HTTP. A reply that breaks its endpoint's schema fails the caller. */
export const callerFor =
  (serverUrl: string, token?: string): Caller =>
  async <E extends Endpoint>(endpoint: E, request?: RequestOf<E>): Promise<ReplyOf<E>> => {
    const { params = {}, query = {}, body } = (request ?? {}) as RequestParts;
    const path = endpoint.path.replace(/\{(\w+)\}/g, (_match, name: string) =>
      encodeURIComponent(String(params[name])),
    );
    const url = new URL(path, serverUrl);
    for (const [name, value] of Object.entries(query)) {
      if (value !== undefined) url.searchParams.set(name, String(value));
    }

    const response = await fetch(url, {
      method: endpoint.method,
      headers: {
        'content-type':
          endpoint.body === imageBytes ? 'application/octet-stream' : 'application/json',
        ...(token && { authorization: `Bearer ${token}` }),
      },
      body: body instanceof Uint8Array ? new Uint8Array(body) : JSON.stringify(body),
    });
    if (!response.ok) throw new Refusal(response.status, await response.json());
    if (endpoint.reply === imageBytes)
      return Buffer.from(await response.arrayBuffer()) as ReplyOf<E>;
    const reply: unknown = endpoint.reply && (await response.json());
    // Checked but returned as it came, so that a test sees any field that should not be there.
    endpoint.reply?.parse(reply);
    return reply as ReplyOf<E>;
  };
