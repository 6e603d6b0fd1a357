import { once } from 'node:events';
import { createServer, STATUS_CODES, type IncomingMessage, type ServerResponse } from 'node:http';
import { isIPv6, type AddressInfo } from 'node:net';
import { finished, type Duplex } from 'node:stream';
import { ERROR_STATUS, type ErrorReply } from '@rafta/types';
import proxyAddr from 'proxy-addr';
import type { ServerContext } from '../platform/context';
import { HttpError } from '../platform/http/HttpError';
import { errorReply } from '../platform/http/replies';
import { requestScope } from '../platform/http/scope';
import { markRequest } from '../platform/jobs/yieldToRequests';
import { compress, encodingFor } from './compress';
import { LongPolls } from './longPolls';
import { proxyWarning } from './proxyWarning';
import { setSecurityHeaders } from './securityHeaders';

// Longer than the usual proxy's, so that none sends a request down a closing connection.
const KEEP_ALIVE_MS = 65_000;
const CLOSING_GRACE_MS = 10_000;
const IDLE_SWEEP_MS = 50;

export type Responder = (request: IncomingMessage, response: ServerResponse) => Promise<unknown>;

/** `closing` aborts when the server begins to shut down. */
type Listener = (...call: [...Parameters<Responder>, closing: AbortSignal]) => Promise<unknown>;

export interface Listening {
  url: string;
  /** Lets the requests under way finish, then closes every connection. */
  close(graceMs?: number): Promise<void>;
}

function hasReadablePath({ url = '' }: IncomingMessage): boolean {
  try {
    decodeURIComponent(url.replace(/\?.*/, ''));
    return true;
  } catch {
    return false;
  }
}

/** Next would answer such a path with a 500. */
async function refusePath({ clock }: ServerContext, response: ServerResponse): Promise<void> {
  const refusal = errorReply(new HttpError('invalid_request', 'The path is not UTF-8.'), clock);
  response.writeHead(refusal.status, Object.fromEntries(refusal.headers));
  response.end(await refusal.text());
}

/** Node's own reply to a request that it cannot parse has no body. */
function refuseMalformed({ code }: NodeJS.ErrnoException, socket: Duplex): void {
  if (!socket.writable || !code?.startsWith('HPE_')) return void socket.destroy();
  const error =
    code === 'HPE_HEADER_OVERFLOW'
      ? ({ code: 'too_large', message: 'The address and headers are too long.' } as const)
      : ({ code: 'invalid_request', message: 'The request is not valid HTTP.' } as const);
  const body = JSON.stringify({ error } satisfies ErrorReply);
  const status = ERROR_STATUS[error.code];
  const head = [
    `HTTP/1.1 ${status} ${STATUS_CODES[status]}`,
    'content-type: application/json',
    `content-length: ${body.length}`,
    'connection: close',
  ];
  socket.end([...head, '', body].join('\r\n'), () => socket.destroy());
}

/** Runs `respond` in a request scope, which holds the context and the client's address. */
export function withContext(context: ServerContext, respond: Responder): Listener {
  const longPolls = new LongPolls(context);
  const warnIfForwarded = proxyWarning(context);
  return async (request, response, closing) => {
    await longPolls.hold(request, response, closing);
    if (response.destroyed) return;
    markRequest();
    const nonce = setSecurityHeaders(request, response);
    if (!hasReadablePath(request)) return refusePath(context, response);
    warnIfForwarded(request);
    const address = proxyAddr(request, context.settings.RAFTA_TRUSTED_PROXIES ?? []);
    const afterReply = (work: () => void): void => void finished(response, work);
    try {
      const encoding = encodingFor(request, response);
      await requestScope.run(
        { context, address, incoming: request, nonce, encoding, afterReply },
        respond,
        request,
        response,
      );
    } catch (err) {
      context.log.error({ err }, 'request dropped');
      throw err;
    }
  };
}

export async function listen(host: string, port: number, respond: Listener): Promise<Listening> {
  const closing = new AbortController();
  const server = createServer({ keepAliveTimeout: KEEP_ALIVE_MS }, (request, response) => {
    compress(request, response, () => {
      respond(request, response, closing.signal).catch(() => response.destroy());
    });
  });
  server.on('clientError', refuseMalformed);
  await once(server.listen(port, host), 'listening');

  async function close(graceMs = CLOSING_GRACE_MS): Promise<void> {
    closing.abort();
    const sweep = setInterval(() => server.closeIdleConnections(), IDLE_SWEEP_MS);
    const deadline = setTimeout(() => server.closeAllConnections(), graceMs);
    await once(server.close(), 'close');
    clearInterval(sweep);
    clearTimeout(deadline);
  }

  const bound = server.address() as AddressInfo;
  return { url: `http://${isIPv6(host) ? `[${host}]` : host}:${bound.port}`, close };
}
