import { fitWithin, type Pixels, type Turns } from '@rafta/logic/pictures';
import { imageSize } from 'image-size';
import { Platform } from 'react-native';
import { Images, type Image, type RawPixelData } from 'react-native-nitro-image';
import { runTask } from '@/lib/scheduler';
import { readBytes } from './files';
import { PHOTO_QUALITY, type Photo } from './photoTypes';

/** By EXIF orientation. The mirrored ones are left out, as no back camera writes them. */
const STORED_TURNS: Record<number, Turns> = { 3: 2, 6: 1, 8: 3 };

/** iOS heeds a file's orientation when it redraws the picture, even unturned. Android never does. */
async function openTurned({ uri }: Photo, turns: Turns): Promise<Image> {
  const image = await Images.loadFromFileAsync(decodeURIComponent(uri.replace('file://', '')));
  const orientation = Platform.OS === 'android' ? imageSize(await readBytes(uri)).orientation : 1;
  const degrees = 90 * ((turns + (STORED_TURNS[orientation ?? 1] ?? 0)) % 4);
  return image.rotateAsync(degrees, false);
}

/** A format's name gives the order of its bytes. */
function* toRgba({ buffer, width, height, pixelFormat }: RawPixelData): Generator<void, Pixels> {
  const bytes = new Uint8ClampedArray(buffer);
  if (pixelFormat === 'RGBA') return { width, height, data: bytes };
  if (pixelFormat === 'unknown') throw new Error('The picture’s pixel format is unknown.');
  const [red = 0, green = 0, blue = 0] = [...'RGB'].map((name) => pixelFormat.indexOf(name));
  const stride = pixelFormat.length;
  const data = new Uint8ClampedArray(width * height * 4);
  const convertRow = (row: number): void => {
    const end = (row + 1) * width * 4;
    for (let from = row * width * stride, to = row * width * 4; to < end; from += stride) {
      data[to++] = bytes[from + red]!;
      data[to++] = bytes[from + green]!;
      data[to++] = bytes[from + blue]!;
      data[to++] = 255;
    }
  };
  for (let row = 0; row < height; row++) yield convertRow(row);
  return { width, height, data };
}

async function saveImage(image: Image, quality: number): Promise<Photo> {
  const path = await image.saveToTemporaryFileAsync('jpg', quality * 100);
  return { uri: `file://${path}`, width: image.width, height: image.height };
}

/** A picture's pixels, stretched to the size that `photo` states and then fitted to `maxSide`. */
export async function readPixels(photo: Photo, maxSide: number): Promise<Pixels> {
  const { width, height } = fitWithin(photo, maxSide);
  const resized = await (await openTurned(photo, 0)).resizeAsync(width, height);
  return runTask(toRgba(await resized.toRawPixelDataAsync()));
}

/** A JPEG in a temporary file. */
export async function savePixels({ data, width, height }: Pixels, quality: number): Promise<Photo> {
  const raw: RawPixelData = { buffer: data.buffer, width, height, pixelFormat: 'RGBA' };
  return saveImage(await Images.loadFromRawPixelDataAsync(raw), quality);
}

/** A copy in a temporary file, with the pixels themselves turned. */
export async function turnPhoto(photo: Photo, turns: Turns): Promise<Photo> {
  return saveImage(await openTurned(photo, turns), PHOTO_QUALITY);
}
