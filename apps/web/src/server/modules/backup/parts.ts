// A part is a picture or one reader's library, which daily backups share. It is named after the
// state that it holds, so a backup can tell that it is stored without reading it from the database.
import { createHash, randomUUID } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { mkdir, open, readdir, rename, rm, stat } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { createGunzip, createGzip } from 'node:zlib';
import { ifMissing } from '../../platform/files';

/** Each backup reads one in so many of the parts that it reuses, and writes a damaged one again. */
const BACKUPS_PER_SCRUB = 28;

export const PARTIAL_FILE = /\.[0-9a-f-]{36}\.partial$/;
export const partialOf = (file: string): string => `${file}.${randomUUID()}.partial`;

export const partName = (...identity: unknown[]): string =>
  createHash('sha256').update(JSON.stringify(identity)).digest('hex').slice(0, 32);

const shardOf = (name: string): string => name.slice(0, 2);

export const partFile = (folder: string, name: string): string =>
  join(folder, 'parts', shardOf(name), name);

export type Content = Iterable<Buffer> | AsyncIterable<string>;

/** The file has its name only once all of it is on disk. */
export async function writeGzipped(
  file: string,
  content: Content,
  { partial, level, signal }: { partial: string; level: number; signal?: AbortSignal },
): Promise<void> {
  try {
    const output = (await open(partial, 'wx', 0o600)).createWriteStream({ flush: true });
    await pipeline(content, createGzip({ level }), output, { signal });
    await rename(partial, file);
  } catch (error) {
    await rm(partial, { force: true });
    throw error;
  }
}

export async function writePart(
  folder: string,
  name: string,
  content: Content,
  options: { level: number; signal?: AbortSignal },
): Promise<void> {
  const file = partFile(folder, name);
  await mkdir(dirname(file), { recursive: true, mode: 0o700 });
  await writeGzipped(file, content, { ...options, partial: partialOf(join(folder, name)) });
}

/** Whether the backup with this serial number can use the part as it is. */
export function isPartStored(folder: string, name: string, serial: number): Promise<boolean> {
  const file = partFile(folder, name);
  const isDue = parseInt(name.slice(-6), 16) % BACKUPS_PER_SCRUB === serial % BACKUPS_PER_SCRUB;
  const check = isDue
    ? pipeline(createReadStream(file), createGunzip().resume()).then(() => true)
    : stat(file).then(({ size }) => size > 0);
  return check.catch(() => false);
}

/** Removes nothing unless `needed` can be read to its end. */
export async function removeOtherParts(
  folder: string,
  needed: AsyncIterable<string[]>,
): Promise<void> {
  const unused = new Map<string, Set<string>>();
  for (const shard of await readdir(join(folder, 'parts')).catch(ifMissing([]))) {
    unused.set(shard, new Set(await readdir(join(folder, 'parts', shard)).catch(ifMissing([]))));
  }
  for await (const names of needed)
    for (const name of names) unused.get(shardOf(name))?.delete(name);
  for (const names of unused.values()) {
    for (const name of names) await rm(partFile(folder, name), { force: true });
  }
}
