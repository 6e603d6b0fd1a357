import { ENTITIES, field, kindOf, LIMITS, type Entity, type FieldValues } from '@rafta/types';
import { z } from 'zod';
import { decodeText, FileError, stepThrough, type Steps, type ZipReader } from '../files';
import {
  ARCHIVE_LIMITS,
  COVER_ENTRY,
  FORMAT_VERSION,
  MANIFEST,
  manifestSchema,
  RECORDS_ENTRY,
  versionSchema,
  type Manifest,
} from './format';

/** An archive that has been read whole and found sound. */
export interface Archive {
  exportedAt: string;
  /** Each record's fields, by its id. */
  records: Record<Entity, Map<string, FieldValues>>;
  /** The name in `zip` of each book's cover, by the book's id. */
  covers: Map<string, string>;
  zip: ZipReader;
}

const recordList = z.array(z.looseObject({ id: field.id }));

export const isArchive = (zip: ZipReader): boolean => zip.has(MANIFEST);

function sound<Value>(schema: z.ZodType<Value>, input: unknown): Value {
  const result = schema.safeParse(input);
  if (!result.success) throw new FileError('file_cut_short');
  return result.data;
}

function* readJson(zip: ZipReader, name: string): Steps<unknown> {
  if (zip.sizeOf([name]) > ARCHIVE_LIMITS.entryBytes) throw new FileError('archive_too_large');
  const text = decodeText(yield* zip.read(name));
  try {
    return JSON.parse(text);
  } catch {
    throw new FileError('file_cut_short');
  }
}

function* readManifest(zip: ZipReader): Steps<Manifest> {
  const json = yield* readJson(zip, MANIFEST);
  if (sound(versionSchema, json).version > FORMAT_VERSION) throw new FileError('archive_too_new');
  const manifest = sound(manifestSchema, json);
  if ((manifest.counts.book ?? 0) > LIMITS.booksPerReader) throw new FileError('file_too_long');
  return manifest;
}

/** The entries that match, each with what the pattern captures of its name. */
const entriesLike = (zip: ZipReader, pattern: RegExp): [key: string, name: string][] =>
  zip.names.flatMap((name) => {
    const key = pattern.exec(name)?.[1];
    return key ? [[key, name]] : [];
  });

function checkSizes(zip: ZipReader, records: string[], covers: string[]): void {
  const isTooLarge =
    records.length > ARCHIVE_LIMITS.recordEntries ||
    zip.sizeOf(records) > ARCHIVE_LIMITS.recordBytes ||
    zip.sizeOf(covers) > ARCHIVE_LIMITS.fileBytes ||
    covers.some((name) => zip.sizeOf([name]) > LIMITS.imageBytes);
  if (isTooLarge) throw new FileError('archive_too_large');
}

export function* readArchive(zip: ZipReader): Steps<Archive> {
  const { exportedAt, counts } = yield* readManifest(zip);
  const parts = entriesLike(zip, RECORDS_ENTRY);
  const covers = new Map(entriesLike(zip, COVER_ENTRY));
  const partNames = parts.map(([, name]) => name);
  checkSizes(zip, partNames, [...covers.values()]);

  const records = {} as Archive['records'];
  for (const entity of ENTITIES) {
    const { schema, defaults, references } = kindOf(entity);
    const byId = (records[entity] = new Map<string, FieldValues>());
    for (const [, name] of parts.filter(([key]) => key === entity)) {
      yield* stepThrough(sound(recordList, yield* readJson(zip, name)), ({ id, ...stored }) => {
        // A field that was added since the archive was made takes its default.
        const fields = sound(schema, { ...defaults, ...stored });
        const isOrphan = references.some(
          (to) =>
            to.onDelete === 'cascade' &&
            fields[to.field] !== null &&
            !records[to.entity].has(String(fields[to.field])),
        );
        if (isOrphan) throw new FileError('file_cut_short');
        byId.set(id, fields);
      });
      yield;
    }
    if (byId.size !== (counts[entity] ?? 0)) throw new FileError('file_cut_short');
  }
  // Only for their checksums: a damaged cover must show before anything is saved.
  for (const name of covers.values()) yield* zip.unpack(name);
  return { exportedAt, records, covers, zip };
}
