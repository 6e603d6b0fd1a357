import {
  errorReplySchema,
  IDEMPOTENCY_HEADER,
  imageBytes,
  takesIdempotencyKey,
} from '@rafta/types';
import * as z from 'zod';
import { version } from '../../package.json';
import { fromRoot } from '../paths';
import { findEndpoints, type NamedEndpoint } from './endpoints';

export const OPENAPI_FILE = fromRoot('docs/openapi.json');

type Direction = 'input' | 'output';

function schemaOf(schema: z.ZodType, io: Direction): z.core.JSONSchema.JSONSchema {
  const converted = z.toJSONSchema(schema, {
    io,
    unrepresentable: 'any',
    override({ jsonSchema }) {
      if (jsonSchema.format) delete jsonSchema.pattern;
      // Replies gain fields over time, and clients must let them.
      if (io === 'output' && jsonSchema.additionalProperties === false) {
        delete jsonSchema.additionalProperties;
      }
    },
  });
  delete converted.$schema;
  return converted;
}

const contentOf = (schema: z.ZodType, io: Direction): object =>
  schema === imageBytes
    ? { 'image/*': {} }
    : { 'application/json': { schema: schemaOf(schema, io) } };

const RETRY_HEADERS = z.object({ [IDEMPOTENCY_HEADER]: z.uuid().optional() });

function parametersOf(
  place: 'path' | 'query' | 'header',
  shape: z.ZodObject | undefined,
): object[] {
  if (!shape) return [];
  const { properties = {}, required = [] } = schemaOf(shape, 'input');
  return Object.entries(properties).map(([name, schema]) => ({
    name,
    in: place,
    required: required.includes(name),
    schema,
  }));
}

function operationOf({ area, name, endpoint }: NamedEndpoint): object {
  const { summary, access, params, query, body, reply } = endpoint;
  return {
    operationId: name,
    tags: [area],
    summary,
    security: { public: [], reader: [{ token: [] }], staff: [{ token: ['staff'] }] }[access],
    parameters: [
      ...parametersOf('path', params),
      ...parametersOf('query', query),
      ...(takesIdempotencyKey(endpoint) ? parametersOf('header', RETRY_HEADERS) : []),
    ],
    requestBody: body && { required: true, content: contentOf(body, 'input') },
    responses: {
      ...(reply
        ? { 200: { description: 'Success', content: contentOf(reply, 'output') } }
        : { 204: { description: 'Success' } }),
      default: { $ref: '#/components/responses/Error' },
    },
  };
}

/** The text of docs/openapi.json. */
export async function describeApi(): Promise<string> {
  const paths: Record<string, Record<string, object>> = {};
  for (const named of await findEndpoints()) {
    (paths[named.endpoint.path] ??= {})[named.endpoint.method.toLowerCase()] = operationOf(named);
  }
  const components = {
    securitySchemes: { token: { type: 'http', scheme: 'bearer' } },
    responses: {
      Error: { description: 'Any failure', content: contentOf(errorReplySchema, 'output') },
    },
  };
  const document = { openapi: '3.1.0', info: { title: 'Rafta', version }, paths, components };
  return `${JSON.stringify(document, null, 2)}\n`;
}
