import { withIdempotencyKey } from '@rafta/logic/requests';
import {
  ACCOUNT_HEADER,
  APP_VERSION_HEADER,
  errorReplySchema,
  imageBytes,
  type Endpoint,
  type ErrorCode,
  type ReplyOf,
  type RequestOf,
} from '@rafta/types';
import axios, { HttpStatusCode, type AxiosResponse } from 'axios';
import { isPlainObject } from 'es-toolkit';
import * as z from 'zod';
import { version } from '../../package.json';
import { serverAddress } from '@/device/serverAddress';

const TIMEOUT_MS = 20_000;

export class ApiError extends Error {
  override readonly name = 'ApiError';
  /** It was a write, and the server may have carried it out. */
  isUnconfirmed = false;

  constructor(
    /** `offline` where no reply came from our server. */
    readonly code: ErrorCode | 'offline',
    message: string,
    /** When a limit that was reached lifts. */
    readonly resetsAt?: string,
  ) {
    super(message);
  }
}

export interface CallOptions {
  signal?: AbortSignal;
  timeoutMs?: number;
  /** Stands in for the signed-in reader's token. */
  token?: string;
}

interface Credentials {
  token: string;
  userId: string;
  onRejected: () => void;
  onDeleted: () => void;
}

let credentials: Credentials | null = null;

export function setCredentials(next: Credentials | null): void {
  credentials = next;
}

const http = axios.create({
  baseURL: serverAddress,
  headers: { [APP_VERSION_HEADER]: version },
  // A Wi-Fi sign-in page answers 200 with HTML, which must not pass for a reply.
  transitional: { silentJSONParsing: false },
});

/** Looks no deeper than a reply's own fields, since a newer server may send values unknown here. */
function hasShapeOf(schema: z.core.$ZodType, data: unknown): boolean {
  if (schema instanceof z.ZodUnion) return schema.options.some((each) => hasShapeOf(each, data));
  if (!(schema instanceof z.ZodObject)) return z.safeParse(schema, data).success;
  return (
    isPlainObject(data) &&
    Object.entries<z.ZodType>(schema.shape).every(([name, field]) =>
      field instanceof z.ZodArray
        ? Array.isArray(data[name])
        : name in data || field.safeParse(undefined).success,
    )
  );
}

/** A proxy may answer any request with 200 and something of its own. */
function isFromOurServer({ reply }: Endpoint, { status, headers, data }: AxiosResponse): boolean {
  if (!reply) return status === HttpStatusCode.NoContent;
  if (reply === imageBytes) return String(headers['content-type']).startsWith('image/');
  return hasShapeOf(reply, data);
}

function toApiError({ method }: Endpoint, error: unknown): ApiError {
  const { data, status = 0 } = (axios.isAxiosError<unknown>(error) && error.response) || {};
  const refusal = errorReplySchema.safeParse(data).data?.error;
  if (refusal) return new ApiError(refusal.code as ErrorCode, refusal.message, refusal.resetsAt);
  const fromProxy = `A proxy answered ${status}.`;
  if (status === HttpStatusCode.PayloadTooLarge) return new ApiError('too_large', fromProxy);
  const unanswered =
    status < HttpStatusCode.BadRequest
      ? new ApiError('offline', 'No reply came.')
      : new ApiError('internal', fromProxy);
  unanswered.isUnconfirmed = method !== 'GET';
  return unanswered;
}

async function send(
  endpoint: Endpoint,
  request: object,
  headers: Record<string, string | undefined>,
  { signal, timeoutMs = TIMEOUT_MS }: CallOptions,
): Promise<unknown> {
  const { params, query, body } = request as Partial<Record<string, Record<string, unknown>>>;
  const response = await http.request({
    method: endpoint.method,
    url: endpoint.path.replace(/\{(\w+)\}/g, (_, name: string) =>
      encodeURIComponent(String(params?.[name])),
    ),
    params: query,
    // Axios sends the whole buffer behind a view, so the bytes get one of their own.
    data: body instanceof Uint8Array ? new Uint8Array(body).buffer : body,
    headers: {
      ...headers,
      ...(endpoint.body === imageBytes && { 'Content-Type': 'application/octet-stream' }),
    },
    responseType: endpoint.reply === imageBytes ? 'arraybuffer' : 'json',
    signal,
    timeout: timeoutMs,
  });
  if (!isFromOurServer(endpoint, response)) throw new Error('Something else answered.');
  return endpoint.reply === imageBytes ? new Uint8Array(response.data) : response.data;
}

/**
 * Calls one endpoint of the contract. Whatever goes wrong, it throws an `ApiError`. Repeating a
 * write that failed has one effect, even if the first try reached the server.
 */
export async function call<E extends Endpoint>(
  endpoint: E,
  request: RequestOf<E>,
  options: CallOptions = {},
): Promise<ReplyOf<E>> {
  const token = endpoint.access === 'public' ? undefined : (options.token ?? credentials?.token);
  const identity = {
    Authorization: token && `Bearer ${token}`,
    [ACCOUNT_HEADER]: token === credentials?.token ? credentials?.userId : undefined,
  };
  try {
    const reply = await withIdempotencyKey(endpoint, request, (key) =>
      send(endpoint, request, { ...identity, ...key }, options),
    );
    return reply as ReplyOf<E>;
  } catch (thrown) {
    const error = toApiError(endpoint, thrown);
    // A late refusal of an earlier token says nothing about the present one.
    if (token === credentials?.token) {
      if (error.code === 'unauthorized') credentials?.onRejected();
      if (error.code === 'account_deleted') credentials?.onDeleted();
    }
    throw error;
  }
}
