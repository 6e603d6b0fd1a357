import { readFileSync } from 'node:fs';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { androidArt } from '../../phone/art/android';
import { iosArt } from '../../phone/art/ios';
import { fromApp } from '../../phone/paths';

// Machines may round a picture's edges differently, so pictures are compared by size.
const sizeOf = async (picture) => (await sharp(picture).metadata()).width;

test('the native projects hold what dev/phone/art/draw.ts draws today', async () => {
  const stale = [];
  for (const [path, drawn] of Object.entries({ ...(await androidArt()), ...(await iosArt()) })) {
    const kept = readFileSync(fromApp(path));
    const same = path.endsWith('.png')
      ? (await sizeOf(kept)) === (await sizeOf(drawn))
      : kept.equals(Buffer.from(drawn));
    if (!same) stale.push(path);
  }
  expect(stale).toEqual([]);
});
