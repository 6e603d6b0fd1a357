import { UPRIGHT } from '@rafta/logic/pictures';
import TextRecognition from '@react-native-ml-kit/text-recognition';
import { range } from 'es-toolkit';
import { Platform } from 'react-native';
import { readPixels } from '@/device/photoPixels';
import { readShelf } from '@/device/shelfReading';
import { cutSpines } from '@/device/spinePicture';
import { readSpineText } from '@/device/spineText';
import { disk } from './doubles/disk';
import { readJpeg, turned, writeJpeg } from './doubles/nitroImage';

jest.mock('react-native-nitro-image', () => require('./doubles/nitroImage'));
jest.mock('@react-native-ml-kit/text-recognition', () => ({ recognize: jest.fn() }));
jest.mock('@react-native-documents/picker', () => ({}));
jest.mock('react-native-share', () => ({}));
jest.mock('react-native-image-picker', () => ({}));
jest.mock('react-native-vision-camera', () => ({}));
const recognize = jest.mocked(TextRecognition.recognize);

const PATH = '/cache/üst raf.jpg';
const photo = { uri: encodeURI(`file://${PATH}`), width: 40, height: 60 };

const points = (...values) => range(0, 8, 2).map((at) => ({ x: values[at], y: values[at + 1] }));
const LINES = [
  { text: 'Runs down', corners: points(12, 5, 12, 50, 4, 50, 4, 5) },
  { text: 'Runs up', corners: points(25, 45, 25, 8, 33, 8, 33, 45) },
];

/** Each corner of a line is a pixel whose red says which line it is of, and its blue which corner. */
const upright = range(photo.height).map(() => range(photo.width).map(() => [200, 150, 100]));
LINES.forEach(({ corners }, line) =>
  corners.forEach(({ x, y }, corner) => (upright[y][x] = [line, 0, corner])),
);

/** Like ML Kit on iOS, it reads only level lines, and refuses a picture that has none. */
async function readLevelLines(uri) {
  const { rows } = readJpeg(new URL(uri).pathname);
  const find = (line, corner) => {
    const at = rows.flat().findIndex(([red, , blue]) => red === line && blue === corner);
    return { x: (at % rows[0].length) + 0.5, y: Math.floor(at / rows[0].length) + 0.5 };
  };
  const lines = LINES.map(({ text }, line) => ({
    text,
    cornerPoints: range(4).map((corner) => find(line, corner)),
  })).filter(({ cornerPoints: [start, end] }) => end.x > start.x);
  if (lines.length === 0) throw new Error('Text recognition failed');
  return { blocks: [{ lines }] };
}

beforeEach(() => {
  disk.files.clear();
  writeJpeg(PATH, upright);
  recognize.mockReset().mockImplementation(readLevelLines);
});

describe.each(['ios', 'android'])('on %s', (system) => {
  beforeEach(() => void jest.replaceProperty(Platform, 'OS', system));

  test.each([0, 1, 2, 3])('a photo stored %i turns from upright is read upright', async (turns) => {
    writeJpeg(PATH, turned(upright, 4 - turns), turns);

    const { data } = await readPixels(photo, 100);
    expect([...data]).toEqual(upright.flat().flatMap((colour) => [...colour, 255]));

    const found = (await readSpineText(photo, {})).map(({ text, corners }) => ({
      text,
      corners: corners.map(({ x, y }) => ({ x: Math.floor(x), y: Math.floor(y) })),
    }));
    expect(found).toEqual(LINES);
    expect([...disk.files.keys()]).toEqual([PATH]);
  });

  test('a spine is cut out in its own colours', async () => {
    const outline = UPRIGHT.quad({ left: 2, top: 4, right: 14, bottom: 54 });
    const [spine] = await cutSpines(photo, [outline]);
    expect(spine).toMatchObject({ width: 12, height: 50 });
    const { rows } = readJpeg(new URL(spine.uri).pathname);
    expect(rows).toEqual(upright.slice(4, 54).map((row) => row.slice(2, 14)));
  });
});

test('a shelf is read with rising progress', async () => {
  const progress = [];
  const { strips } = await readShelf(photo, { onProgress: (done) => progress.push(done) });
  expect(strips.map(({ lines }) => lines[0].text)).toEqual(['Runs down', 'Runs up']);
  expect(progress).toEqual([...progress].sort());
  expect(progress.at(-1)).toBe(1);
});

test('cancelling reads no further copy, and leaves none behind', async () => {
  const controller = new AbortController();
  const options = { signal: controller.signal, onProgress: () => controller.abort() };
  await expect(readShelf(photo, options)).rejects.toThrow('cancelled');
  expect(recognize).toHaveBeenCalledTimes(1);
  expect([...disk.files.keys()]).toEqual([PATH]);
});

test('an engine that fails, or a photo that is gone, is an error and not an empty shelf', async () => {
  recognize.mockRejectedValue(new Error('Text recognition failed'));
  await expect(readShelf(photo)).rejects.toThrow('failed');
  disk.files.clear();
  await expect(readShelf(photo)).rejects.toThrow('could not be read');
});
