import { readingOrder } from '@rafta/logic/writing';
import TextRecognition from '@react-native-ml-kit/text-recognition';
import { recogniseLines } from '@/device/textRecognition';
import { disk } from './doubles/disk';

jest.mock('@react-native-ml-kit/text-recognition', () => ({ recognize: jest.fn() }));
const recognize = jest.mocked(TextRecognition.recognize);
disk.files.set('/tmp/page.jpg', new Uint8Array());

const upright = (row) => ({ frame: { left: 10, top: 30 * row, width: 400, height: 20 } });

/** iOS reports a portrait photo's lines in its unrotated pixels. */
const sideways = (row) => ({
  cornerPoints: [
    [0, 410],
    [0, 10],
    [20, 10],
    [20, 410],
  ].map(([x, y]) => ({ x: x + 30 * row, y })),
});

test.each([
  ['upright', upright, ['0', '1', '2']],
  ['sideways', sideways, ['0', '1', '2']],
  ['unplaced', () => ({}), ['2', '0', '1']],
])('%s blocks are put in order', async (_, place, expected) => {
  recognize.mockResolvedValue({
    blocks: [2, 0, 1].map((row) => ({ lines: [{ text: String(row), ...place(row) }] })),
  });
  const lines = readingOrder(await recogniseLines('file:///tmp/page.jpg'));
  expect(lines.map(({ text }) => text)).toEqual(expected);
});

test.each(['file:///tmp/gone.jpg', 'https://shop.test/tmp/page.jpg'])(
  '%s never reaches ML Kit',
  async (uri) => {
    recognize.mockClear();
    await expect(recogniseLines(uri)).rejects.toThrow();
    expect(recognize).not.toHaveBeenCalled();
  },
);
