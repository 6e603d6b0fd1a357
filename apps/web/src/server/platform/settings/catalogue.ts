import { LIMITS } from '@rafta/types';
import * as z from 'zod';

const anySource = {
  /** Readers see it when the source does not answer. */
  name: z.string().trim().min(1).max(60),
  url: z
    .url({ protocol: /^https?$/, error: 'expected an http or https address' })
    .refine((url) => !URL.parse(url)?.username, 'give the login as "username" and "password"'),
  username: z.string().optional(),
  password: z.string().optional(),
  timeoutSeconds: z.number().positive().max(LIMITS.fetchSeconds).default(LIMITS.fetchSeconds),
};

const indexName = z.string().regex(/^[\w.-]+$/, 'expected an index name, such as "dc.title"');

// The defaults are Koha's.
const sruSource = z.strictObject({
  ...anySource,
  kind: z.literal('sru'),
  version: z.enum(['1.1', '1.2', '2.0']).default('1.1'),
  recordSchema: z.string().default('marcxml'),
  wordIndexes: z.array(indexName).min(1).default(['cql.serverChoice']),
  titleIndex: indexName.default('dc.title'),
  authorIndex: indexName.default('dc.creator'),
  isbnIndex: indexName.default('bath.isbn'),
});

const opdsSource = z.strictObject({ ...anySource, kind: z.literal('opds') });

export type SruSource = z.output<typeof sruSource>;
export type OpdsSource = z.output<typeof opdsSource>;
export type Source = SruSource | OpdsSource;

const json = z.string().transform((text, check): unknown => {
  try {
    return JSON.parse(text);
  } catch {
    check.addIssue('expected JSON, such as [{"name": "…", "kind": "sru", "url": "…"}]');
    return z.NEVER;
  }
});

export const catalogueSettings = {
  RAFTA_CATALOGUE_SOURCES: json
    .pipe(z.array(z.discriminatedUnion('kind', [sruSource, opdsSource])))
    .prefault('[]'),
};
