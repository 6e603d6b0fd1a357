import { deflateRawSync } from 'node:zlib';
import fc from 'fast-check';
import { strToU8, zipSync } from 'fflate';
import { expect, test } from 'vitest';
import { ZipFile } from '../src/files';

const open = (bytes) => ZipFile.open(bytes);
const directoryOf = (bytes) => bytes.lastIndexOf('PK\x01\x02');

/** A zip whose one entry holds these bytes as its deflate stream, and claims this size. */
function claiming(size, packed) {
  const bytes = Buffer.from(zipSync({ a: packed }, { level: 0 }));
  for (const method of [8, directoryOf(bytes) + 10]) bytes.writeUInt16LE(8, method);
  bytes.writeUInt32LE(size, directoryOf(bytes) + 24);
  return bytes;
}

test('every entry comes out as it went in', async () => {
  const entries = fc.dictionary(
    fc.constantFrom('a', 'ş/ı.xml', 'b c'),
    fc.uint8Array({ maxLength: 9000, size: 'max' }),
    { minKeys: 1 },
  );
  await fc.assert(
    fc.asyncProperty(entries, fc.constantFrom(0, 1, 9), async (files, level) => {
      const zip = await open(zipSync(files, { level, comment: 'not', extra: { 7: strToU8('x') } }));
      const read = zip.names.map(async (name) => [name, (await zip.read(name)).join()]);
      expect(await Promise.all(read)).toEqual(
        Object.entries(files).map(([name, bytes]) => [name, bytes.join()]),
      );
    }),
    { seed: 9, numRuns: 20 },
  );
});

test('sizes may stand in the Zip64 field', async () => {
  const sizes = new Uint8Array(BigUint64Array.of(5n, 5n).buffer);
  const bytes = Buffer.from(zipSync({ a: strToU8('Huzur') }, { level: 0, extra: { 7: sizes } }));
  bytes.writeUInt16LE(1, directoryOf(bytes) + 47);
  bytes.fill(0xff, directoryOf(bytes) + 20, directoryOf(bytes) + 28);
  expect(await (await open(bytes)).read('a')).toEqual(strToU8('Huzur'));
});

test.each([0, 6])('at compression %i, any changed byte is refused or harmless', async (level) => {
  const sound = zipSync({ a: strToU8('Huzur'), b: strToU8('Beş Şehir') }, { level });
  async function contents(bytes) {
    const zip = await open(bytes);
    return String([zip.names, await Promise.all(zip.names.map((name) => zip.read(name)))]);
  }
  const outcomes = new Set();
  for (const [at, byte] of sound.entries()) {
    outcomes.add(await contents(sound.with(at, byte ^ (1 << (at % 8)))).catch(({ code }) => code));
  }
  expect(outcomes).toEqual(new Set([await contents(sound), 'file_cut_short']));
});

const swelling = deflateRawSync(new Uint8Array(2e7));
test.each([
  ['understates its size', claiming(1e5, swelling), 'damaged'],
  ['swells a thousandfold', claiming(2e7, swelling), 'unpacks to more'],
  [
    'runs on after its end',
    claiming(1e6, Buffer.concat([deflateRawSync(''), Buffer.alloc(1e6)])),
    'damaged',
  ],
])('an entry that %s is refused', async (_, bytes, message) => {
  await expect((await open(bytes)).read('a')).rejects.toThrow(message);
});
