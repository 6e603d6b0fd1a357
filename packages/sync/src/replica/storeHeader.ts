import * as z from 'zod';
import { parseStored, type KeyValueStorage, type StagedWrite } from './storage';

const HEADER_KEY = 'header';
const MANIFEST_KEY = 'manifest';
const STORE_FORMAT = 2;

const headerSchema = z.object({
  format: z.number(),
  cursor: z.string(),
  /** Some records are missing until a pull has run to its end. */
  midPull: z.boolean().optional(),
  /** The latest stamp that this device has made or seen, in epoch milliseconds. */
  latestStampAt: z.number(),
  /** The latest stamp that came from the server, which no wrong clock can have made. */
  latestPulledAt: z.number().default(0),
  /** The next pull has to begin with the first record. */
  restartPull: z.boolean().optional(),
  /** Why a pull of everything is replacing the records that this device held. */
  replacing: z.enum(['outdated', 'rolledBack']).optional(),
});
export type StoreHeader = z.infer<typeof headerSchema>;

/** A kind's pages are numbered from `first` up to `end`. Those before `fresh` are being replaced. */
const pageRangeSchema = z.object({ first: z.int(), fresh: z.int(), end: z.int() });
export type PageRange = z.infer<typeof pageRangeSchema>;

/** Lists the pages that must exist. It repeats the header, so that either can stand in. */
const manifestSchema = z.object({
  header: headerSchema,
  pages: z.record(z.string(), pageRangeSchema),
});
export type Manifest = z.infer<typeof manifestSchema>;

class StoreTooNewError extends Error {
  readonly code = 'store_too_new';
}

export const newHeader = (cursor: string): StoreHeader => ({
  format: STORE_FORMAT,
  cursor,
  midPull: true,
  latestStampAt: 0,
  latestPulledAt: 0,
});

/** Leaves out what is missing or damaged. Format 1 had no manifest. */
export async function readHeaders(
  storage: KeyValueStorage,
): Promise<{ header?: StoreHeader; manifest?: Manifest }> {
  const stored = await storage.getMany([HEADER_KEY, MANIFEST_KEY]);
  const header = parseStored(stored[HEADER_KEY]);
  const format = headerSchema.pick({ format: true }).safeParse(header).data?.format ?? 0;
  if (format > STORE_FORMAT) throw new StoreTooNewError(`Format ${format}`);
  return {
    header: headerSchema.safeParse(header).data,
    manifest: manifestSchema.safeParse(parseStored(stored[MANIFEST_KEY])).data,
  };
}

/** With `pages`, the manifest is written too. */
export function stageHeader(
  current: StoreHeader,
  changed: Partial<StoreHeader>,
  pages?: Manifest['pages'],
): StagedWrite {
  const header = { ...current, ...changed, format: STORE_FORMAT };
  return {
    entries: {
      [HEADER_KEY]: JSON.stringify(header),
      ...(pages && { [MANIFEST_KEY]: JSON.stringify({ header, pages }) }),
    },
    confirm: () => Object.assign(current, header),
  };
}
