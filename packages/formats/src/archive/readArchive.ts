import {
  WRITABLE_ENTITIES,
  field,
  kindOf,
  LIMITS,
  type WritableEntity,
  type FieldValues,
} from '@rafta/types';
import * as z from 'zod';
import { decodeText, FileError, runSteps, stepThrough, type OnStep, type ZipFile } from '../files';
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

/** An archive that has been read whole and verified. */
export interface Archive {
  exportedAt: string;
  /** Each record's fields, by its id. */
  records: Record<WritableEntity, Map<string, FieldValues>>;
  /** The name in `zip` of each picture, by its key: see `spineKeyOf`. */
  covers: Map<string, string>;
  zip: ZipFile;
}

const recordList = z.array(z.looseObject({ id: field.id }));

export const isArchive = (zip: ZipFile): boolean => zip.has(MANIFEST);

function validated<Value>(schema: z.ZodType<Value>, input: unknown): Value {
  const result = schema.safeParse(input);
  if (!result.success) throw new FileError('file_cut_short');
  return result.data;
}

async function readJson(zip: ZipFile, name: string): Promise<unknown> {
  if (zip.sizeOf([name]) > ARCHIVE_LIMITS.entryBytes) throw new FileError('archive_too_large');
  const text = decodeText(await zip.read(name));
  try {
    return JSON.parse(text);
  } catch {
    throw new FileError('file_cut_short');
  }
}

async function readManifest(zip: ZipFile): Promise<Manifest> {
  const json = await readJson(zip, MANIFEST);
  if (validated(versionSchema, json).version > FORMAT_VERSION)
    throw new FileError('archive_too_new');
  const manifest = validated(manifestSchema, json);
  if ((manifest.counts.book ?? 0) > LIMITS.booksPerReader) throw new FileError('file_too_long');
  return manifest;
}

/** The entries that match, each with what the pattern captures of its name. */
const entriesLike = (zip: ZipFile, pattern: RegExp): [key: string, name: string][] =>
  zip.names.flatMap((name) => {
    const key = pattern.exec(name)?.[1];
    return key ? [[key, name]] : [];
  });

function checkSizes(zip: ZipFile, records: string[], covers: string[]): void {
  const isTooLarge =
    records.length > ARCHIVE_LIMITS.recordEntries ||
    zip.sizeOf(records) > ARCHIVE_LIMITS.recordBytes ||
    zip.sizeOf(covers) > ARCHIVE_LIMITS.fileBytes ||
    covers.some((name) => zip.sizeOf([name]) > LIMITS.imageBytes);
  if (isTooLarge) throw new FileError('archive_too_large');
}

export async function readArchive(zip: ZipFile, onStep?: OnStep): Promise<Archive> {
  const { exportedAt, counts } = await readManifest(zip);
  const parts = entriesLike(zip, RECORDS_ENTRY);
  const covers = new Map(entriesLike(zip, COVER_ENTRY));
  const partNames = parts.map(([, name]) => name);
  checkSizes(zip, partNames, [...covers.values()]);

  const records = {} as Archive['records'];
  for (const entity of WRITABLE_ENTITIES) {
    const { schema, defaults, references } = kindOf(entity);
    const byId = (records[entity] = new Map<string, FieldValues>());
    for (const [, name] of parts.filter(([key]) => key === entity)) {
      const rows = validated(recordList, await readJson(zip, name));
      const steps = stepThrough(rows, ({ id, ...stored }) => {
        // A field that was added since the archive was made takes its default.
        const fields = validated(schema, { ...defaults, ...stored });
        const isOrphan = references.some(
          (to) =>
            to.onDelete === 'cascade' &&
            fields[to.field] !== null &&
            !records[to.entity].has(String(fields[to.field])),
        );
        if (isOrphan) throw new FileError('file_cut_short');
        byId.set(id, fields);
      });
      await runSteps(steps, onStep);
    }
    if (byId.size !== (counts[entity] ?? 0)) throw new FileError('file_cut_short');
  }
  // Only for their checksums: a damaged cover must show before anything is saved.
  for (const [index, name] of [...covers.values()].entries()) {
    await zip.read(name);
    await onStep?.(index / covers.size);
  }
  return { exportedAt, records, covers, zip };
}
