// A backup is gzipped JSON lines, alike for both engines: a header, batches of rows, and an end.
import { open } from 'node:fs/promises';
import { pipeline } from 'node:stream';
import { createGunzip } from 'node:zlib';
import { noop } from 'es-toolkit';
import split from 'split2';
import { z } from 'zod';

const cellSchema = z.union([z.string(), z.number(), z.null(), z.object({ base64: z.string() })]);

const lineSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('rafta-backup'),
    takenAt: z.iso.datetime(),
    migrations: z.array(z.string()).min(1),
  }),
  z.object({
    kind: z.literal('rows'),
    table: z.string().regex(/^\w+$/),
    columns: z.array(z.string().regex(/^\w+$/)),
    rows: z.array(z.array(cellSchema)),
  }),
  z.object({ kind: z.literal('end'), rows: z.number() }),
]);

export type Cell = z.output<typeof cellSchema>;
export type Line = z.output<typeof lineSchema>;
export type Header = Extract<Line, { kind: 'rafta-backup' }>;
export type Batch = Extract<Line, { kind: 'rows' }>;

export const toCell = (value: unknown): Cell =>
  Buffer.isBuffer(value) ? { base64: value.toString('base64') } : (value as Cell);

export const fromCell = (cell: Cell): unknown =>
  cell && typeof cell === 'object' ? Buffer.from(cell.base64, 'base64') : cell;

export async function* linesOf(file: string): AsyncGenerator<Line> {
  // Not `readline`, which reads a thousand lines ahead of a slow consumer.
  const lines = pipeline((await open(file)).createReadStream(), createGunzip(), split('\n'), noop);
  for await (const line of lines as AsyncIterable<string>) yield lineSchema.parse(JSON.parse(line));
}

/** Reads a backup to its end, and gives its header only if all of it is there. */
export async function verifyBackup(file: string): Promise<Header> {
  let header: Header | undefined;
  let last: Line | undefined;
  let rows = 0;
  try {
    for await (last of linesOf(file)) {
      if (last.kind === 'rafta-backup') header ??= last;
      if (last.kind === 'rows') rows += last.rows.length;
    }
    if (header && last?.kind === 'end' && last.rows === rows) return header;
  } catch (error) {
    if (error instanceof Error && 'syscall' in error) throw error;
  }
  const fault = header ? 'is cut short or damaged' : 'is not a Rafta backup, or is damaged';
  throw new Error(`${file} ${fault}. Nothing was restored.`);
}
