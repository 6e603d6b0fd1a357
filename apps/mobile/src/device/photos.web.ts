import { chooseFile } from './files.web';
import {
  PHOTO_QUALITY,
  MAX_PHOTO_SIDE,
  type Photo,
  type PhotoOutcome,
  type PhotoSource,
} from './photoTypes';

async function shrink(file: File): Promise<Photo> {
  const picture = await createImageBitmap(file);
  const scale = Math.min(1, MAX_PHOTO_SIDE / Math.max(picture.width, picture.height));
  const [width, height] = [Math.ceil(picture.width * scale), Math.ceil(picture.height * scale)];
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d') as OffscreenCanvasRenderingContext2D;
  // JPEG would turn whatever is transparent black, and black print with it.
  const white = context.createImageData(width, height);
  white.data.fill(255);
  context.putImageData(white, 0, 0);
  context.imageSmoothingQuality = 'high';
  context.drawImage(picture, 0, 0, width, height);
  picture.close();
  const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality: PHOTO_QUALITY });
  return { uri: URL.createObjectURL(jpeg), width, height };
}

export async function pickPhoto(source: PhotoSource): Promise<PhotoOutcome> {
  const file = await chooseFile({
    accept: 'image/*',
    ...(source === 'camera' && { capture: 'environment' }),
  });
  return file ? shrink(file).catch(() => 'unreadable' as const) : 'cancelled';
}

export const discardPhoto = ({ uri }: Photo): void => URL.revokeObjectURL(uri);
