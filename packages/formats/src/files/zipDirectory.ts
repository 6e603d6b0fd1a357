import { FileError } from './FileError';
import { decodeText } from './text';

// fflate neither checks nor reveals checksums, and the zip readers that do need web streams, which
// Hermes lacks. Offsets and signatures are those of PKWARE's APPNOTE.

export interface ZipEntry {
  name: string;
  isDeflated: boolean;
  packed: Uint8Array;
  /** Unpacked, as the directory claims. */
  size: number;
  checksum: number;
}

const END_SIGNATURE = 0x06054b50;
const END_BYTES = 22;
const LONGEST_COMMENT = 0xffff;
const ZIP64_LOCATOR_SIGNATURE = 0x07064b50;
const ZIP64_LOCATOR_BYTES = 20;
const ZIP64_FIELD = 1;
const SEE_ZIP64 = 0xffffffff;
const ENCRYPTED = 1;
const STORED = 0;
const DEFLATED = 8;
/** The most bytes that one deflated byte can stand for. */
const DEFLATE_RATIO = 1032;

/** What a zip lists. Throws a `FileError` where the list and the file disagree. */
export function* zipEntries(bytes: Uint8Array): Generator<ZipEntry, void> {
  function span(start: number, length: number): Uint8Array {
    if (start < 0 || start + length > bytes.length) throw new FileError('file_cut_short');
    return bytes.subarray(start, start + length);
  }
  const numberAt = (start: number, length: number): number =>
    span(start, length).reduceRight((value, byte) => value * 256 + byte, 0);
  const methodAt = (flags: number): number | null =>
    numberAt(flags, 2) & ENCRYPTED ? null : numberAt(flags + 2, 2);

  let end = bytes.length - END_BYTES;
  while (numberAt(end, 4) !== END_SIGNATURE) {
    if (--end < bytes.length - END_BYTES - LONGEST_COMMENT) throw new FileError('file_cut_short');
  }
  const locator = end - ZIP64_LOCATOR_BYTES;
  const end64 = numberAt(locator, 4) === ZIP64_LOCATOR_SIGNATURE && numberAt(locator + 8, 8);
  const count = end64 ? numberAt(end64 + 32, 8) : numberAt(end + 10, 2);
  const length = end64 ? numberAt(end64 + 40, 8) : numberAt(end + 12, 4);
  const start = end64 ? numberAt(end64 + 48, 8) : numberAt(end + 16, 4);

  /** Some writers put these in the Zip64 field however small they are. */
  function sizesAndOffset(record: number, extras: number): number[] {
    const values = [24, 20, 42].map((offset) => numberAt(record + offset, 4));
    if (!values.includes(SEE_ZIP64)) return values;
    let field = extras;
    while (numberAt(field, 2) !== ZIP64_FIELD) {
      field += 4 + numberAt(field + 2, 2);
      if (field > extras + numberAt(record + 30, 2)) throw new FileError('file_cut_short');
    }
    let taken = 0;
    return values.map((value) =>
      value === SEE_ZIP64 ? numberAt(field + 4 + 8 * taken++, 8) : value,
    );
  }

  let record = start;
  for (let listed = 0; listed < count; listed++) {
    const nameBytes = span(record + 46, numberAt(record + 28, 2));
    const name = decodeText(nameBytes);
    const extras = record + 46 + nameBytes.length;
    const [size = 0, packedSize = 0, header = 0] = sizesAndOffset(record, extras);
    const method = methodAt(record + 8);

    // No checksum covers a name or a method, but each is written twice.
    const nameAgain = span(header + 30, numberAt(header + 26, 2));
    if (decodeText(nameAgain) !== name || methodAt(header + 6) !== method)
      throw new FileError('file_cut_short');
    if (method !== STORED && method !== DEFLATED) throw new FileError('file_unsupported');
    const isPossible = method === STORED ? size === packedSize : size <= DEFLATE_RATIO * packedSize;
    if (!isPossible) throw new FileError('file_cut_short');
    yield {
      name: name.replaceAll('\\', '/'),
      isDeflated: method === DEFLATED,
      packed: span(header + 30 + nameAgain.length + numberAt(header + 28, 2), packedSize),
      size,
      checksum: numberAt(record + 16, 4),
    };
    record = extras + numberAt(record + 30, 2) + numberAt(record + 32, 2);
  }
  if (record !== start + length) throw new FileError('file_cut_short');
}
