import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import { isIPv6, type AddressInfo } from 'node:net';
import { finished } from 'node:stream';
import proxyAddr from 'proxy-addr';
import type { ServerContext } from '../platform/context';
import { HttpError } from '../platform/http/HttpError';
import { refuseMalformed } from '../platform/http/refuseMalformed';
import { errorReply } from '../platform/http/replies';
import { requestScope } from '../platform/http/scope';
import { noteRequest } from '../platform/jobs/yieldToRequests';
import { compress } from './compress';
import { setSecurityHeaders } from './securityHeaders';

// Longer than the usual proxy's, so that none sends a request down a closing connection.
const KEEP_ALIVE_MS = 65_000;
const CLOSING_GRACE_MS = 10_000;
const IDLE_SWEEP_MS = 50;

export type Responder = (request: IncomingMessage, response: ServerResponse) => Promise<unknown>;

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

/** Next would take such a path for a fault of its own. */
async function refusePath({ clock }: ServerContext, response: ServerResponse): Promise<void> {
  const refusal = errorReply(new HttpError('invalid_request', 'The path is not UTF-8.'), clock);
  response.writeHead(refusal.status, Object.fromEntries(refusal.headers));
  response.end(await refusal.text());
}

/** Gives whatever answers a request its context and the client's true address. */
export const withContext =
  (context: ServerContext, respond: Responder): Responder =>
  async (request, response) => {
    noteRequest();
    const nonce = setSecurityHeaders(request, response);
    if (!hasReadablePath(request)) return refusePath(context, response);
    const address = proxyAddr(request, context.settings.RAFTA_TRUSTED_PROXIES);
    const afterReply = (work: () => void): void => void finished(response, work);
    try {
      await requestScope.run({ context, address, nonce, afterReply }, respond, request, response);
    } catch (err) {
      context.log.error({ err }, 'request dropped');
      throw err;
    }
  };

export async function listen(host: string, port: number, respond: Responder): Promise<Listening> {
  const server = createServer({ keepAliveTimeout: KEEP_ALIVE_MS }, (request, response) => {
    compress(request, response, () => {
      respond(request, response).catch(() => response.destroy());
    });
  });
  server.on('clientError', refuseMalformed);
  await once(server.listen(port, host), 'listening');

  async function close(graceMs = CLOSING_GRACE_MS): Promise<void> {
    const sweep = setInterval(() => server.closeIdleConnections(), IDLE_SWEEP_MS);
    const deadline = setTimeout(() => server.closeAllConnections(), graceMs);
    await once(server.close(), 'close');
    clearInterval(sweep);
    clearTimeout(deadline);
  }

  const bound = server.address() as AddressInfo;
  return { url: `http://${isIPv6(host) ? `[${host}]` : host}:${bound.port}`, close };
}
