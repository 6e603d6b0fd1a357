import {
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
import { z } from 'zod';
import { version } from '../../package.json';
import { serverAddress } from '@/device/serverAddress';

const TIMEOUT_MS = 20_000;

export class ApiError extends Error {
  override readonly name = 'ApiError';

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
  onRejected: () => void;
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

function toApiError(error: unknown): ApiError {
  const { data, status = 0 } = (axios.isAxiosError<unknown>(error) && error.response) || {};
  const refusal = errorReplySchema.safeParse(data).data?.error;
  if (refusal) return new ApiError(refusal.code as ErrorCode, refusal.message, refusal.resetsAt);
  if (status < HttpStatusCode.BadRequest) return new ApiError('offline', 'No reply came.');
  const code = status === HttpStatusCode.PayloadTooLarge ? 'too_large' : 'internal';
  return new ApiError(code, `A proxy answered ${status}.`);
}

/** Calls one endpoint of the contract. Whatever goes wrong, it throws an `ApiError`. */
export async function call<E extends Endpoint>(
  endpoint: E,
  request: RequestOf<E>,
  options: CallOptions = {},
): Promise<ReplyOf<E>> {
  const { params, query, body } = request as Partial<Record<string, Record<string, unknown>>>;
  const token = endpoint.access === 'public' ? undefined : (options.token ?? credentials?.token);
  try {
    const response = await http.request({
      method: endpoint.method,
      url: endpoint.path.replace(/\{(\w+)\}/g, (_, name: string) =>
        encodeURIComponent(String(params?.[name])),
      ),
      params: query,
      // Axios sends the whole buffer behind a view, so the bytes get one of their own.
      data: body instanceof Uint8Array ? new Uint8Array(body).buffer : body,
      headers: {
        ...(token && { Authorization: `Bearer ${token}` }),
        ...(endpoint.body === imageBytes && { 'Content-Type': 'application/octet-stream' }),
      },
      responseType: endpoint.reply === imageBytes ? 'arraybuffer' : 'json',
      signal: options.signal,
      timeout: options.timeoutMs ?? TIMEOUT_MS,
    });
    if (!isFromOurServer(endpoint, response)) throw new Error('Something else answered.');
    const reply: unknown =
      endpoint.reply === imageBytes ? new Uint8Array(response.data) : response.data;
    return reply as ReplyOf<E>;
  } catch (thrown) {
    const error = toApiError(thrown);
    // A late refusal of an earlier token says nothing about the present one.
    if (error.code === 'unauthorized' && token === credentials?.token) credentials?.onRejected();
    throw error;
  }
}
