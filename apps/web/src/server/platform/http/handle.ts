import { randomUUID } from 'node:crypto';
import {
  APP_VERSION_HEADER,
  appVersionSchema,
  takesIdempotencyKey,
  type Endpoint,
  type ParsedRequest,
  type ReplyOf,
} from '@rafta/types';
import type { Settings } from '../settings';
import { authorize, explainRefusal, type SignedIn } from './access';
import { discardBody } from './body';
import { respondOnce } from './heldReplies';
import { HttpError } from './HttpError';
import { parseRequest } from './parseRequest';
import { errorReply, jsonReply } from './replies';
import { currentScope, type RequestScope } from './scope';

export type RouteHandler = (
  request: Request,
  route: { params: Promise<unknown> },
) => Promise<Response>;

export type Call<E extends Endpoint> = RequestScope &
  ParsedRequest<E> & { request: Request } & (E['access'] extends 'public' ? unknown : SignedIn);

type Reply<E extends Endpoint> = ReplyOf<E> | Response;

/** Earlier apps drop the records that they don't know, and would show those in the trash. */
const OLDEST_SUPPORTED_APP = [0, 2, 0];

/** A client that names no version, such as a script, is never too old. */
function checkAppVersion({ RAFTA_OLDEST_APP = [] }: Settings, headers: Headers): void {
  const named = headers.get(APP_VERSION_HEADER);
  const version = named ? appVersionSchema.safeParse(named).data : undefined;
  for (const oldest of [RAFTA_OLDEST_APP, OLDEST_SUPPORTED_APP]) {
    const lead = version?.map((part, at) => part - (oldest[at] ?? 0)).find(Boolean) ?? 0;
    if (lead < 0) {
      throw new HttpError('app_too_old', `This server needs version ${oldest.join('.')} or later.`);
    }
  }
}

/** Gives every failure the one error shape, and logs the route's pattern rather than its URL. */
export function route(
  path: string,
  respond: (...call: Parameters<RouteHandler>) => Promise<Response>,
): RouteHandler {
  return async (request, params) => {
    const { clock, log } = currentScope().context;
    const started = performance.now();
    let failure: unknown;
    const response = await respond(request, params).catch((error: unknown) => {
      failure = error;
      discardBody();
      return errorReply(error, clock);
    });

    const requestId = randomUUID();
    response.headers.set('x-request-id', requestId);
    const { status } = response;
    const ms = Math.round(performance.now() - started);
    const line = { requestId, method: request.method, path, status, ms };
    if (status >= 500) log.error({ ...line, err: failure }, 'request failed');
    else log.info(line, 'request');
    return response;
  };
}

/** The route handler of one endpoint. `work` sees only requests that are authorized and valid. */
export function handle<E extends Endpoint>(
  endpoint: E,
  work: (call: Call<E>) => Reply<E> | Promise<Reply<E>>,
): RouteHandler & { endpoint: E } {
  async function respond(call: Call<E>): Promise<Response> {
    const reply = await work(call);
    if (reply instanceof Response) return reply;
    if (!endpoint.reply) return new Response(null, { status: 204 });
    return jsonReply(call.request, Buffer.from(JSON.stringify(reply)));
  }

  const serve: RouteHandler = async (request, { params }) => {
    const scope = currentScope();
    checkAppVersion(scope.context.settings, request.headers);
    const signedIn = await authorize(endpoint.access, scope.context, request);
    const parsed = await parseRequest(endpoint, request, params);
    const call = { ...scope, ...signedIn, ...parsed, request } as Call<E>;
    return takesIdempotencyKey(endpoint) ? respondOnce(call, () => respond(call)) : respond(call);
  };
  const handler = route(endpoint.path, (request, params) =>
    serve(request, params).catch(async (error: unknown) => {
      throw await explainRefusal(currentScope().context, request, error);
    }),
  );
  return Object.assign(handler, { endpoint });
}

export const unknownPath = route('/api/*', async () => {
  throw new HttpError('not_found', 'There is no such endpoint.');
});
