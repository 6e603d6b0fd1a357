import { fitWithin, type Pixels, type Size, type Turns } from '@rafta/logic/pictures';
import { PHOTO_QUALITY, type Photo } from './photoTypes';

type Drawing = OffscreenCanvasRenderingContext2D;

const blank = ({ width, height }: Size): Drawing =>
  new OffscreenCanvas(width, height).getContext('2d', { willReadFrequently: true }) as Drawing;

async function draw(uri: string, { width, height }: Size, turns: Turns): Promise<Drawing> {
  const picture = await createImageBitmap(await (await fetch(uri)).blob(), {
    resizeWidth: width,
    resizeHeight: height,
    resizeQuality: 'high',
  });
  const drawing = blank(turns % 2 === 0 ? { width, height } : { width: height, height: width });
  drawing.translate(drawing.canvas.width / 2, drawing.canvas.height / 2);
  drawing.rotate((turns * Math.PI) / 2);
  drawing.drawImage(picture, -width / 2, -height / 2);
  picture.close();
  return drawing;
}

async function save({ canvas }: Drawing, quality: number): Promise<Photo> {
  const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality });
  return { uri: URL.createObjectURL(jpeg), width: canvas.width, height: canvas.height };
}

export async function readPixels(photo: Photo, maxSide: number): Promise<Pixels> {
  const size = fitWithin(photo, maxSide);
  const { data } = (await draw(photo.uri, size, 0)).getImageData(0, 0, size.width, size.height);
  return { ...size, data };
}

export async function savePixels(pixels: Pixels, quality: number): Promise<Photo> {
  const drawing = blank(pixels);
  drawing.putImageData(new ImageData(pixels.data, pixels.width), 0, 0);
  return save(drawing, quality);
}

export async function turnPhoto(photo: Photo, turns: Turns): Promise<Photo> {
  return save(await draw(photo.uri, photo, turns), PHOTO_QUALITY);
}
