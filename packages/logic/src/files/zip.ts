import { unzipSync, type UnzipFileFilter, type Unzipped } from 'fflate';
import { FileError } from './FileError';

export const MOST_ZIP_ENTRIES = 30_000;

export const isZip = (bytes: Uint8Array): boolean =>
  [0x50, 0x4b, 0x03, 0x04].every((byte, index) => bytes[index] === byte);

/** A zip file whose entries are unpacked only when asked for, and never past their listed sizes. */
export class ZipReader {
  /** Each entry's unpacked size, by its name. */
  readonly sizes = new Map<string, number>();

  constructor(private readonly bytes: Uint8Array) {
    this.unzip(({ name, size, originalSize }) => {
      // Packing never swells data much, so such an entry understates what it unpacks to.
      const isUnderstated = size > 1.2 * originalSize + 256;
      if (isUnderstated || this.sizes.has(name)) throw new FileError('file_cut_short');
      if (this.sizes.size === MOST_ZIP_ENTRIES) throw new FileError('file_unsupported');
      this.sizes.set(name, Math.max(size, originalSize));
      return false;
    });
  }

  sizeOf(names: readonly string[]): number {
    return names.reduce((sum, name) => sum + (this.sizes.get(name) ?? 0), 0);
  }

  unpack(names: readonly string[]): Unzipped {
    const wanted = new Set(names);
    return this.unzip(({ name }) => wanted.has(name));
  }

  private unzip(filter: UnzipFileFilter): Unzipped {
    try {
      return unzipSync(this.bytes, { filter });
    } catch (error) {
      throw error instanceof FileError ? error : new FileError('file_cut_short');
    }
  }
}
