// The file of withdrawals beside the backups: a header of fixed width, then a line a transaction.
// Lines are numbered and the header names the last, so a lost line shows, even at the end.
import { constants } from 'node:fs';
import { mkdir, open, readdir, rename, type FileHandle } from 'node:fs/promises';
import { join } from 'node:path';
import { uniq } from 'es-toolkit';
import { digest } from '../digest';
import { ifMissing } from '../files';

const HEADER_BYTES = 128;
const CHECKSUM_LENGTH = 12;
const SET_ASIDE = '.incomplete';

/** A kind of withdrawal, then the hashes of the ids that it concerns. */
export type Withdrawal = [kind: string, ...idHashes: string[]];

/** A database's log, and the number of the last line whose withdrawals it has made. */
export interface LogPosition {
  id: string;
  position: number;
}

interface Header {
  last: number;
  /** Tells the file that servers write to from a copy, which lacks whatever came after it. */
  inode: string;
}

interface Entry {
  position: number;
  withdrawals: readonly Withdrawal[];
}

export type LogState = 'complete' | 'missing' | 'damaged' | 'copied';

const fileOf = (folder: string, id: string): string => join(folder, `withdrawals-${id}.log`);
const checksumOf = (json: string): string => digest(json).slice(0, CHECKSUM_LENGTH);
const inodeOf = async (file: FileHandle): Promise<string> =>
  String((await file.stat({ bigint: true })).ino);

function serialize(value: Header | Entry): string {
  const json = JSON.stringify(value);
  return `${checksumOf(json)} ${json}`;
}

function parse(line: string): Header | Entry | undefined {
  const json = line.slice(CHECKSUM_LENGTH).trim();
  return line.startsWith(checksumOf(json)) ? (JSON.parse(json) as Header | Entry) : undefined;
}

async function readHeader(file: FileHandle): Promise<Header | undefined> {
  const { buffer } = await file.read(Buffer.alloc(HEADER_BYTES), 0, HEADER_BYTES, 0);
  const header = parse(buffer.toString());
  return header && 'last' in header ? header : undefined;
}

/**
 * Brings the header up to date, adds a line if there are withdrawals, and gives the new position.
 * The caller holds the lock that makes servers take turns.
 */
export async function appendToLog(
  folder: string,
  log: LogPosition,
  withdrawals: readonly Withdrawal[],
): Promise<number> {
  await mkdir(folder, { recursive: true, mode: 0o700 });
  const file = await open(fileOf(folder, log.id), constants.O_RDWR | constants.O_CREAT, 0o600);
  try {
    // The file is ahead after a failed commit, or if the database went back in time.
    let position = Math.max(log.position, (await readHeader(file))?.last ?? 0);
    if (withdrawals.length > 0) {
      position += 1;
      const line = `\n${serialize({ position, withdrawals })}`;
      const end = Math.max((await file.stat()).size, HEADER_BYTES);
      const { bytesWritten } = await file.write(line, end);
      if (bytesWritten < line.length) throw new Error('The backup folder is full.');
    }
    await writeHeader(file, position);
    return position;
  } finally {
    await file.close();
  }
}

async function writeHeader(file: FileHandle, last: number): Promise<void> {
  await file.write(serialize({ last, inode: await inodeOf(file) }).padEnd(HEADER_BYTES), 0);
  await file.sync();
}

/** Rejects if the log exists, and so needs no lock. */
export async function startLog(folder: string, log: LogPosition): Promise<void> {
  await mkdir(folder, { recursive: true, mode: 0o700 });
  const file = await open(fileOf(folder, log.id), 'wx', 0o600);
  await writeHeader(file, log.position).finally(() => file.close());
}

/** Keeps a log that missed a line from passing for complete. Renaming works on a full disk. */
export async function setLogAside(folder: string, { id, position }: LogPosition): Promise<void> {
  const file = fileOf(folder, id);
  await rename(file, `${file}.${position}${SET_ASIDE}`).catch(ifMissing(undefined));
}

const namesIn = (folder: string): Promise<string[]> => readdir(folder).catch(ifMissing([]));

export const logIdsIn = async (folder: string): Promise<string[]> =>
  uniq((await namesIn(folder)).flatMap((name) => /^withdrawals-(.+?)\.log/.exec(name)?.[1] ?? []));

async function stateOf(path: string, after: number, found: Set<number>): Promise<LogState> {
  const file = await open(path).catch(ifMissing(undefined));
  if (!file) return 'missing';
  try {
    const header = await readHeader(file);
    if (!header || header.last < after) return 'damaged';
    for (let position = after + 1; position <= header.last; position++) {
      if (!found.has(position)) return 'damaged';
    }
    return header.inode === (await inodeOf(file)) ? 'complete' : 'copied';
  } finally {
    await file.close();
  }
}

/** Whether the log has reached this position. It reads only the header. */
export async function isLogCurrent(folder: string, log: LogPosition): Promise<boolean> {
  const file = await open(fileOf(folder, log.id)).catch(ifMissing(undefined));
  const header = file && (await readHeader(file).finally(() => file.close()));
  return header !== undefined && header.last >= log.position;
}

/** The readable withdrawals after a position, and whether those are all that there were. */
export async function readLog(
  folder: string,
  { id, position: after }: LogPosition,
): Promise<{ withdrawals: Withdrawal[]; last: number; state: LogState }> {
  const entries: Entry[] = [];
  for (const name of await namesIn(folder)) {
    const path = join(folder, name);
    if (!path.startsWith(fileOf(folder, id))) continue;
    const file = await open(path).catch(ifMissing(undefined));
    for await (const line of file?.readLines() ?? []) {
      const entry = parse(line);
      if (entry && 'position' in entry && entry.position > after) entries.push(entry);
    }
  }
  entries.sort((one, other) => one.position - other.position);
  const found = new Set(entries.map(({ position }) => position));
  return {
    withdrawals: entries.flatMap(({ withdrawals }) => withdrawals),
    last: entries.at(-1)?.position ?? after,
    state: await stateOf(fileOf(folder, id), after, found),
  };
}
