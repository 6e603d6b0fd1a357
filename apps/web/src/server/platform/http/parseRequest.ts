import { imageBytes, type Endpoint, type ParsedRequest } from '@rafta/types';
import type * as z from 'zod';
import { readBytes, readJson } from './body';
import { HttpError } from './HttpError';

const DEFAULT_MAX_BYTES = 64 * 1024;
const MAX_ISSUES = 3;
const MAX_MESSAGE_LENGTH = 500;

function parse(part: string, schema: z.ZodType, value: unknown): unknown {
  const { data, error } = schema.safeParse(value);
  if (!error) return data;
  const message = error.issues
    .slice(0, MAX_ISSUES)
    .map((issue) => `${[part, ...issue.path].join('.')}: ${issue.message}`)
    .join('; ');
  throw new HttpError('invalid_request', message.slice(0, MAX_MESSAGE_LENGTH));
}

export async function parseRequest<E extends Endpoint>(
  { params, query, body, maxBytes = DEFAULT_MAX_BYTES }: E,
  request: Request,
  pathParams: Promise<unknown>,
): Promise<ParsedRequest<E>> {
  const readBody = body === imageBytes ? readBytes : readJson;
  return {
    params: params && parse('params', params, await pathParams),
    query: query && parse('query', query, Object.fromEntries(new URL(request.url).searchParams)),
    body: body && parse('body', body, await readBody(request, maxBytes)),
  } as ParsedRequest<E>;
}
