import CRC32 from 'crc-32';
// fflate, which writes our zips, takes nearly twice as long to inflate in pieces.
import { Inflate } from 'pako';
import { joinBytes, piecesOf } from './bytes';
import { FileError } from './FileError';
import type { Steps } from './steps';
import { zipEntries, type ZipEntry } from './zipDirectory';

export const MOST_ZIP_ENTRIES = 30_000;

/** These can unpack to a thousand times as many. */
const PACKED_BYTES_A_STEP = 4 * 1024;
const BYTES_A_STEP = 32 * 1024;
/** Lists of books swell five to thirty times. Any small entry may swell more. */
const MOST_SWELLING = 200;
const SMALL_ENTRY_BYTES = 2 * 1024 * 1024;
/** The inflater holds back what does not fill a step. */
const HELD_BACK_BYTES = 4 * BYTES_A_STEP;

export const isZip = (bytes: Uint8Array): boolean =>
  [0x50, 0x4b, 0x03, 0x04].every((byte, index) => bytes[index] === byte);

/** A workbook may refer to its parts in another letter case. */
const keyOf = (name: string): string => name.toLowerCase();

function* inflated({ packed, size }: ZipEntry): Generator<Uint8Array, void> {
  const output: Uint8Array[] = [];
  let taken = 0;
  let given = 0;
  const inflater = new Inflate({ raw: true, chunkSize: BYTES_A_STEP });
  inflater.onData = (bytes): void => {
    output.push(bytes);
    given += bytes.length;
  };
  for (const piece of piecesOf(packed, PACKED_BYTES_A_STEP)) {
    taken += piece.length;
    const isSound = inflater.push(piece, taken === packed.length);
    const isPadded = taken > 2 * given + HELD_BACK_BYTES;
    if (!isSound || given > size || isPadded) throw new FileError('file_cut_short');
    if (given > MOST_SWELLING * taken + SMALL_ENTRY_BYTES) throw new FileError('file_too_large');
    yield* output.splice(0);
  }
}

/** A zip file whose entries are unpacked only when asked for, and never past their listed sizes. */
export class ZipReader {
  private constructor(private readonly entries: ReadonlyMap<string, ZipEntry>) {}

  static *open(bytes: Uint8Array): Steps<ZipReader> {
    const entries = new Map<string, ZipEntry>();
    let packedBytes = 0;
    for (const entry of zipEntries(bytes)) {
      packedBytes += entry.packed.length;
      const overlaps = packedBytes > bytes.length;
      if (overlaps || entries.has(keyOf(entry.name))) throw new FileError('file_cut_short');
      if (entries.size === MOST_ZIP_ENTRIES) throw new FileError('file_unsupported');
      entries.set(keyOf(entry.name), entry);
      yield;
    }
    return new ZipReader(entries);
  }

  get names(): string[] {
    return [...this.entries.values()].map(({ name }) => name);
  }

  has(name: string): boolean {
    return this.entries.has(keyOf(name));
  }

  sizeOf(names: readonly string[]): number {
    return names.reduce((sum, name) => sum + (this.entries.get(keyOf(name))?.size ?? 0), 0);
  }

  /** Hands over an entry piece by piece. Damage may show only after the last, as a `FileError`. */
  *unpack(name: string, take?: (piece: Uint8Array) => void): Steps<void> {
    const entry = this.entries.get(keyOf(name));
    if (!entry) throw new FileError('file_cut_short');
    let size = 0;
    let checksum = 0;
    for (const piece of entry.isDeflated ? inflated(entry) : piecesOf(entry.packed, BYTES_A_STEP)) {
      size += piece.length;
      checksum = CRC32.buf(piece, checksum);
      take?.(piece);
      yield;
    }
    if (size !== entry.size || checksum >>> 0 !== entry.checksum) {
      throw new FileError('file_cut_short');
    }
  }

  *read(name: string): Steps<Uint8Array> {
    const pieces: Uint8Array[] = [];
    yield* this.unpack(name, (piece) => pieces.push(piece));
    return joinBytes(pieces);
  }
}
