import { sumBy } from 'es-toolkit';

export function* piecesOf(bytes: Uint8Array, length: number): Generator<Uint8Array, void> {
  for (let start = 0; start < bytes.length; start += length) {
    yield bytes.subarray(start, start + length);
  }
}

export function joinBytes(pieces: readonly Uint8Array[]): Uint8Array {
  const bytes = new Uint8Array(sumBy(pieces, ({ length }) => length));
  let offset = 0;
  for (const piece of pieces) {
    bytes.set(piece, offset);
    offset += piece.length;
  }
  return bytes;
}
