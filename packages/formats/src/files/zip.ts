import {
  ERR_ENCRYPTED,
  ERR_UNSUPPORTED_COMPRESSION,
  Uint8ArrayReader,
  Uint8ArrayWriter,
  WARNING_MISMATCHED_LOCAL_FILE_HEADER_FILENAME,
  ZipReader,
  ZipWriter,
  type FileEntry,
} from '@zip.js/zip.js';
import { attemptAsync, sumBy } from 'es-toolkit';
import { FileError } from './FileError';
import type { OnStep } from './steps';

export const MAX_ZIP_ENTRIES = 30_000;

/** Lists of books compress five to thirty times. A small entry may compress more. */
const MAX_COMPRESSION_RATIO = 200;
const SMALL_ENTRY_BYTES = 2 * 1024 * 1024;
/** Deflate cannot do better, so a larger listed size is damage. */
const MAX_DEFLATE_RATIO = 1032;
const STORED = 0;

export const isZip = (bytes: Uint8Array): boolean =>
  [0x50, 0x4b, 0x03, 0x04].every((byte, index) => bytes[index] === byte);

export const createZipWriter = (): ZipWriter<Uint8Array> =>
  new ZipWriter(new Uint8ArrayWriter(), { useWebWorkers: false, extendedTimestamp: false });

function refuse(): never {
  throw new FileError('file_cut_short');
}

/** No checksum covers a name, so its two copies are compared even if the entry is never read. */
async function checkHeaders(entry: FileEntry): Promise<void> {
  const [error] = await attemptAsync<unknown, Error>(() =>
    entry.getData(new Uint8ArrayWriter(), { checkOverlappingEntryOnly: true }),
  );
  const warnings = entry.warnings?.map(({ reason }) => reason) ?? [];
  if (error && [ERR_ENCRYPTED, ERR_UNSUPPORTED_COMPRESSION].includes(error.message) && !warnings[0])
    throw new FileError('file_unsupported');
  if (error || warnings.includes(WARNING_MISMATCHED_LOCAL_FILE_HEADER_FILENAME)) refuse();
  const maxRatio = entry.compressionMethod === STORED ? 1 : MAX_DEFLATE_RATIO;
  if (entry.uncompressedSize > maxRatio * entry.compressedSize) refuse();
}

/** A zip file whose entries are unpacked only when asked for, and never past their listed sizes. */
export class ZipFile {
  private constructor(private readonly entries: ReadonlyMap<string, FileEntry>) {}

  static async open(bytes: Uint8Array, onStep?: OnStep): Promise<ZipFile> {
    const directory = new ZipReader(new Uint8ArrayReader(bytes), {
      useWebWorkers: false,
      checkCrc32: true,
      // Release 0.1 wrote different flags in an entry's two headers, so differences only warn.
      checkLocalDirectory: false,
      checkLocalFilename: true,
    }).getEntriesGenerator();
    const entries = new Map<string, FileEntry>();
    for (let count = 0; count <= MAX_ZIP_ENTRIES; count++) {
      const { done, value: entry } = await directory.next().catch(refuse);
      if (done) return new ZipFile(entries);
      const name = entry.filename.replaceAll('\\', '/');
      if (entries.has(name) || (entry.directory && entry.uncompressedSize > 0)) refuse();
      if (entry.directory) continue;
      await checkHeaders(entry);
      entries.set(name, entry);
      await onStep?.();
    }
    throw new FileError('file_unsupported');
  }

  get names(): string[] {
    return [...this.entries.keys()];
  }

  has(name: string): boolean {
    return this.entries.has(name);
  }

  sizeOf(names: readonly string[]): number {
    return sumBy(names, (name) => this.entries.get(name)?.uncompressedSize ?? 0);
  }

  async read(name: string, onStep?: OnStep): Promise<Uint8Array> {
    const entry = this.entries.get(name) ?? refuse();
    if (entry.uncompressedSize > MAX_COMPRESSION_RATIO * entry.compressedSize + SMALL_ENTRY_BYTES) {
      throw new FileError('file_too_large');
    }
    return entry
      .getData(new Uint8ArrayWriter(), {
        onprogress: (done, total = entry.compressedSize) => onStep?.(done / total),
      })
      .catch(refuse);
  }
}
