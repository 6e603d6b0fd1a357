// A backup is gzipped JSON lines, alike for both engines: a header, batches of rows, and an end.
// An incremental one names parts in place of libraries and pictures.
import { open, readFile } from 'node:fs/promises';
import { dirname } from 'node:path';
import { pipeline } from 'node:stream';
import { createGunzip, gunzipSync } from 'node:zlib';
import { chunk, noop } from 'es-toolkit';
import split from 'split2';
import * as z from 'zod';
import { partFile } from './parts';

const PICTURES_PER_BATCH = 16;

const partSchema = z.string().regex(/^[0-9a-f]{32}$/);

const cellSchema = z.union([
  z.string(),
  z.number(),
  z.null(),
  z.object({ base64: z.string() }),
  z.object({ part: partSchema, bytes: z.number() }),
]);

const lineSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('rafta-backup'),
    takenAt: z.iso.datetime(),
    migrations: z.array(z.string()).min(1),
    /** Only in an incremental backup. It orders those in a folder, whatever the clock said. */
    serial: z.number().optional(),
  }),
  z.object({
    kind: z.literal('rows'),
    table: z.string().regex(/^\w+$/),
    columns: z.array(z.string().regex(/^\w+$/)),
    rows: z.array(z.array(cellSchema)),
  }),
  z.object({ kind: z.literal('library'), part: partSchema }),
  z.object({ kind: z.literal('end'), rows: z.number() }),
]);

export type Cell = z.output<typeof cellSchema>;
export type Line = z.output<typeof lineSchema>;
export type Header = Extract<Line, { kind: 'rafta-backup' }>;
export type Batch = Extract<Line, { kind: 'rows' }>;
/** A batch with its cells as the database takes them. */
export type Rows = Omit<Batch, 'rows'> & { rows: unknown[][] };
export type VerifiedBackup = Header & { file: string; rows: number };

export const toCell = (value: unknown): Cell =>
  Buffer.isBuffer(value) ? { base64: value.toString('base64') } : (value as Cell);

const isPart = (cell: Cell): cell is Extract<Cell, { part: string }> =>
  typeof cell === 'object' && cell !== null && 'part' in cell;

const isSystemError = (error: unknown): boolean => error instanceof Error && 'syscall' in error;

async function textLinesOf(file: string): Promise<AsyncIterable<string>> {
  // Not `readline`, which reads a thousand lines ahead of a slow consumer.
  return pipeline((await open(file)).createReadStream(), createGunzip(), split('\n'), noop);
}

async function* linesOf(file: string): AsyncGenerator<Line> {
  for await (const text of await textLinesOf(file)) yield lineSchema.parse(JSON.parse(text));
}

/** Undefined for a file that does not start as a backup. */
export async function headerOf(file: string): Promise<Header | undefined> {
  try {
    for await (const line of linesOf(file)) return line.kind === 'rafta-backup' ? line : undefined;
  } catch (error) {
    if (isSystemError(error)) throw error;
  }
  return undefined;
}

/** The names of the parts that a backup needs. */
export async function* partsOf(file: string): AsyncGenerator<string[]> {
  // Far quicker than parsing. Quotes in a reader's text are escaped, so it cannot match.
  for await (const text of await textLinesOf(file)) yield text.match(/(?<="part":")\w+/g) ?? [];
}

class PartError extends Error {
  constructor(file: string, error: unknown) {
    const { code } = error as NodeJS.ErrnoException;
    super(
      code === 'ENOENT'
        ? `needs ${file}, which is missing. A daily backup needs the "parts" folder beside it`
        : `needs ${file}, which ${isSystemError(error) ? `cannot be read (${code})` : 'is damaged'}`,
    );
  }
}

async function readPicture(file: string, bytes: number): Promise<Buffer> {
  try {
    const picture = gunzipSync(await readFile(file));
    if (picture.length !== bytes) throw new Error('It holds another picture.');
    return picture;
  } catch (error) {
    throw new PartError(file, error);
  }
}

async function* decode(folder: string, batch: Batch): AsyncGenerator<Rows> {
  const fromCell = (cell: Cell): unknown => {
    if (isPart(cell)) return readPicture(partFile(folder, cell.part), cell.bytes);
    return cell && typeof cell === 'object' ? Buffer.from(cell.base64, 'base64') : cell;
  };
  if (!batch.rows.some((row) => row.some(isPart))) {
    yield { ...batch, rows: batch.rows.map((row) => row.map(fromCell)) };
    return;
  }
  for (const rows of chunk(batch.rows, PICTURES_PER_BATCH)) {
    yield { ...batch, rows: await Promise.all(rows.map((row) => Promise.all(row.map(fromCell)))) };
  }
}

/** A backup's lines, with the contents of its parts in their place. */
export async function* readBackup(
  file: string,
): AsyncGenerator<Rows | Extract<Line, { kind: 'rafta-backup' | 'end' }>> {
  const folder = dirname(file);
  for await (const line of linesOf(file)) {
    if (line.kind === 'rows') yield* decode(folder, line);
    else if (line.kind !== 'library') yield line;
    else {
      const part = partFile(folder, line.part);
      try {
        yield* readBackup(part);
      } catch (error) {
        throw new PartError(part, error);
      }
    }
  }
}

/** Reads a backup and its parts to the end, and rejects unless all of it is there. */
export async function verifyBackup(
  file: string,
  onProgress?: (rows: number) => void,
): Promise<VerifiedBackup> {
  let header: Header | undefined;
  let rows = 0;
  let isWhole = false;
  let fault: string | undefined;
  try {
    for await (const line of readBackup(file)) {
      if (line.kind === 'rafta-backup') header ??= line;
      if (line.kind === 'rows') rows += line.rows.length;
      isWhole = line.kind === 'end' && line.rows === rows;
      onProgress?.(rows);
    }
    if (header && isWhole) return { ...header, file, rows };
  } catch (error) {
    if (isSystemError(error)) throw error;
    if (error instanceof PartError) fault = error.message;
  }
  fault ??= header ? 'is cut short or damaged' : 'is not a Rafta backup, or is damaged';
  throw new Error(`${file} ${fault}. Nothing was restored.`);
}
