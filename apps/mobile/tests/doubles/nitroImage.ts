// After the Swift and Kotlin of react-native-nitro-image 0.15.2.
import { range, unzip } from 'es-toolkit';
import { Platform } from 'react-native';
import { disk } from './disk';

const EXIF_BY_TURNS = [1, 6, 3, 8];

/** What each file's bytes decode to: rows of [red, green, blue], and the turns that set it upright. */
const decoded = new WeakMap();

export const turned = (rows, turns) =>
  turns % 4 === 0 ? rows : turned(unzip([...rows].reverse()), turns - 1);

/** Only the file's headers are a real JPEG's. */
export function writeJpeg(path, rows, turns = 0) {
  const tiff = [77, 77, 0, 42, 0, 0, 0, 8, 0, 1, 1, 18, 0, 3, 0, 0, 0, 1, 0, EXIF_BY_TURNS[turns]];
  const exif = [69, 120, 105, 102, 0, 0, ...tiff, 0, 0, 0, 0, 0, 0];
  const frame = [255, 192, 0, 11, 8, 0, rows.length, 0, rows[0].length, 1, 1, 17, 0];
  const bytes = Uint8Array.from([255, 216, 255, 225, 0, exif.length + 2, ...exif, ...frame]);
  decoded.set(bytes, { rows, turns });
  disk.files.set(path, bytes);
}

export const readJpeg = (path) => decoded.get(disk.files.get(path));

let saved = 0;

/** On iOS an image keeps its file's orientation, which drawing applies and raw pixels ignore. */
function imageOf(rows, turns = 0) {
  const shown = turned(rows, turns);
  return {
    width: shown[0].length,
    height: shown.length,
    async rotateAsync(degrees, byFlag) {
      if (byFlag && Platform.OS === 'ios') return imageOf(rows, turns + degrees / 90);
      return imageOf(turned(shown, degrees / 90));
    },
    async resizeAsync(width, height) {
      const stretch = (items, count) =>
        range(count).map((at) => items[Math.floor((at * items.length) / count)]);
      return imageOf(stretch(shown, height).map((row) => stretch(row, width)));
    },
    async toRawPixelDataAsync() {
      const isIos = Platform.OS === 'ios';
      const bytes = rows.flat().flatMap(([r, g, b]) => (isIos ? [b, g, r, 255] : [r, g, b, 255]));
      return {
        buffer: Uint8Array.from(bytes).buffer,
        width: rows[0].length,
        height: rows.length,
        pixelFormat: isIos ? 'BGRA' : 'RGBA',
      };
    },
    async saveToTemporaryFileAsync(format, quality) {
      if (quality < 0 || quality > 100) throw new Error('The quality is out of range.');
      const path = `/cache/${++saved}.${format}`;
      writeJpeg(path, rows, turns % 4);
      return path;
    },
  };
}

export const Images = {
  async loadFromFileAsync(path) {
    if (!disk.files.has(path)) throw new Error('The image could not be read.');
    const { rows, turns } = readJpeg(path);
    return imageOf(rows, Platform.OS === 'ios' ? turns : 0);
  },
  async loadFromRawPixelDataAsync({ buffer, width, height }) {
    const pixel = (x, y) => [...new Uint8Array(buffer, (y * width + x) * 4, 3)];
    return imageOf(range(height).map((y) => range(width).map((x) => pixel(x, y))));
  },
};
