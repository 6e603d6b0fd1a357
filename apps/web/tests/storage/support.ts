import { randomBytes } from 'node:crypto';
import sharp from 'sharp';

/** Unlike any other, and about 0.4 MB once stored. */
export const noisyPicture = () =>
  sharp(randomBytes(800 * 800 * 3), { raw: { width: 800, height: 800, channels: 3 } })
    .jpeg({ quality: 82 })
    .toBuffer();
