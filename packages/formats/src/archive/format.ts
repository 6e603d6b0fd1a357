import * as z from 'zod';

// A stored format, described in docs/archive.md. Every later release must open what this one wrote.

const MEGABYTE = 1024 * 1024;

export const MANIFEST = 'rafta.json';
export const FORMAT_NAME = 'rafta-archive';
export const FORMAT_VERSION = 2;

export const RECORDS_ENTRY = /^records\/([A-Za-z]+)\/\d+\.json$/;
export const COVER_ENTRY = /^covers\/([0-9a-f-]{36}(?:-spine)?)\.jpg$/;

export const ARCHIVE_LIMITS = {
  fileBytes: 300 * MEGABYTE,
  /** Of all records, unpacked. */
  recordBytes: 256 * MEGABYTE,
  recordEntries: 2000,
  /** Of the manifest or one entry of records, unpacked. */
  entryBytes: MEGABYTE,
} as const;

export const versionSchema = z.object({ format: z.literal(FORMAT_NAME), version: z.int().min(1) });

export const manifestSchema = versionSchema.extend({
  exportedAt: z.iso.datetime(),
  counts: z.record(z.string(), z.int().min(0)),
});
export type Manifest = z.infer<typeof manifestSchema>;
