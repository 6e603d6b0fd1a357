import { AsyncLocalStorage } from 'node:async_hooks';
import type { Readable } from 'node:stream';
import type { ServerContext } from '../context';

/** Replies are compressed as they leave. This is for one that is worth compressing beforehand. */
export interface ContentEncoding {
  name: string;
  encode(bytes: Buffer): Promise<Buffer>;
  /** Says that this request's reply comes from `encode`. */
  declare(): void;
}

export interface RequestScope {
  context: ServerContext;
  /** The client's network address. Only a trusted proxy can speak for it. */
  address: string;
  /** The request's body, as Node reads it. A `Request` would pass it through a slower web stream. */
  incoming: Readable;
  /** What lets a page's inline script run. */
  nonce?: string;
  /** The best that the client accepts. */
  encoding?: ContentEncoding;
  /** Runs work once the reply has left, or the client has. */
  afterReply(work: () => void): void;
}

// Kept on the global object, because the entry that sets it and the routes that read it are
// bundled apart.
const shared = globalThis as { raftaRequestScope?: AsyncLocalStorage<RequestScope> };
export const requestScope = (shared.raftaRequestScope ??= new AsyncLocalStorage<RequestScope>());

/** For handlers and for pages rendered per request. */
export function currentScope(): RequestScope {
  const scope = requestScope.getStore();
  if (!scope) throw new Error('Requests must come through the entry in src/main.ts.');
  return scope;
}
