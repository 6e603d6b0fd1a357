import { randomBytes } from 'node:crypto';
import { LIMITS } from '@rafta/types';
import { once } from 'es-toolkit';
import pLimit from 'p-limit';
import type { Sharp } from 'sharp';
import { HttpError } from '../../platform/http/HttpError';

export const PICTURE_ID_LENGTH = 22;
export const newPictureId = (): string => randomBytes(16).toString('base64url');

const WHITE = { r: 255, g: 255, b: 255 };
/** How JPEG, PNG, GIF, WebP and AVIF begin. SVG, which can name other files, never reaches sharp. */
const PHOTO_FORMATS = /^(\xff\xd8\xff|\x89PNG|GIF8|RIFF.{4}WEBP|\0{3}.ftypavif)/s;

// A large picture takes a few hundred megabytes while it is open.
const limitConcurrency = pLimit(2);

// Loaded on first use, to keep an idle server small.
const loadSharp = once(async () => {
  const { default: sharp } = await import('sharp');
  sharp.cache(false);
  return sharp;
});

const open = async (bytes: Uint8Array): Promise<Sharp> =>
  (await loadSharp())(bytes, { autoOrient: true, failOn: 'error', limitInputPixels: false });

/** An upright JPEG within these bounds, with none of the original's metadata. */
export function normalizePicture(
  bytes: Uint8Array,
  bounds: { width: number; height: number },
): Promise<Buffer> {
  return limitConcurrency(async () => {
    if (!PHOTO_FORMATS.test(String.fromCharCode(...bytes.subarray(0, 12))))
      throw new Error('Unknown format.');
    const picture = await open(bytes);
    const { width, height } = await picture.metadata();
    if (width * height > LIMITS.imagePixels) {
      throw new HttpError('image_too_large', `A picture may have ${LIMITS.imagePixels} pixels.`);
    }
    return picture
      .resize({ ...bounds, fit: 'inside', withoutEnlargement: true })
      .flatten({ background: WHITE })
      .jpeg({ quality: 82 })
      .toBuffer();
  }).catch((cause: unknown) => {
    if (cause instanceof HttpError) throw cause;
    throw new HttpError('invalid_image', 'Expected a whole JPEG, PNG, WebP, GIF or AVIF.', {
      cause,
    });
  });
}

/** The colour that covers most of a picture, and its shorter side. */
export async function measurePicture(jpeg: Buffer): Promise<{ color: string; side: number }> {
  const picture = await open(jpeg);
  const { width, height } = await picture.metadata();
  const { r, g, b } = (await picture.stats()).dominant;
  return { color: `#${Buffer.from([r, g, b]).toString('hex')}`, side: Math.min(width, height) };
}
