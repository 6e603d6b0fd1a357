import * as z from 'zod';

/** A body or reply that travels as a picture's own bytes, not as JSON. */
export const imageBytes = z.custom<Uint8Array>((value) => value instanceof Uint8Array);

/** One HTTP operation. The server, the app's client and the OpenAPI document all read it. */
export interface Endpoint {
  readonly method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** Parameters stand in braces: `/api/circles/{circleId}`. */
  readonly path: `/api/${string}`;
  readonly summary: string;
  readonly access: 'public' | 'reader' | 'staff';
  readonly params?: z.ZodObject;
  readonly query?: z.ZodObject;
  readonly body?: z.ZodType;
  /** The most bytes that the body may hold, where the default is too small. */
  readonly maxBytes?: number;
  /** Without one, success is 204. */
  readonly reply?: z.ZodType;
  /** Repeating this write is harmless, so its reply is not held for a retry. */
  readonly repeatable?: true;
}

type RequestPart = 'params' | 'query' | 'body';

/** What a caller supplies. */
export type RequestOf<E extends Endpoint> = { [P in RequestPart & keyof E]: z.input<E[P]> };

/** What a handler receives. */
export type ParsedRequest<E extends Endpoint> = { [P in RequestPart & keyof E]: z.output<E[P]> };

export type ReplyOf<E extends Endpoint> = E extends { reply: z.ZodType }
  ? z.output<E['reply']>
  : void;

export const endpoint = <const E extends Endpoint>(definition: E): E => definition;

export const takesIdempotencyKey = ({ method, repeatable }: Endpoint): boolean =>
  method !== 'GET' && !repeatable;

export const IDEMPOTENCY_HEADER = 'idempotency-key';

/** The id of the token's account, so that a refusal can say that the account was deleted. */
export const ACCOUNT_HEADER = 'x-rafta-account';

export const APP_VERSION_HEADER = 'x-rafta-version';

/** Gives the three numbers. A suffix such as `-beta` is ignored. */
export const appVersionSchema = z
  .string()
  .regex(/^\d+\.\d+\.\d+($|[-+])/, 'expected a version, such as 1.2.0')
  .transform((version) => version.split(/\D/, 3).map(Number));
