import fc from 'fast-check';
import { expect, test } from 'vitest';
import { joinLines, readingOrder, tapLine, type FoundLine } from '../src/writing';

const at = (text: string, x: number, y: number, width = 400): FoundLine => ({
  text,
  start: { x, y },
  end: { x: x + width, y },
  height: 20,
});
const textsOf = (found: FoundLine[]) => readingOrder(found).map(({ text }) => text);

function turned(line: FoundLine, degrees: number): FoundLine {
  const [cos, sin] = [Math.cos((degrees * Math.PI) / 180), Math.sin((degrees * Math.PI) / 180)];
  const turn = ({ x, y }: FoundLine['end']) => ({ x: x * cos - y * sin, y: x * sin + y * cos });
  return { ...line, start: turn(line.start), end: turn(line.end) };
}

test('columns under a heading read the same in any order and at any angle', () => {
  const pages = fc
    .array(fc.integer({ min: 4, max: 30 }), { minLength: 1, maxLength: 3 })
    .map((lengths) => [
      at('Heading', 100, 0, 450 * lengths.length - 250),
      ...lengths.flatMap((length, column) =>
        Array.from({ length }, (_, row) =>
          at(`${column}.${row}`, 450 * column, 60 + 30 * row, 400 - (row % 3) * 20),
        ),
      ),
    ])
    .chain((lines) =>
      fc.tuple(fc.constant(lines), fc.shuffledSubarray(lines, { minLength: lines.length })),
    );
  fc.assert(
    fc.property(pages, fc.integer({ min: -180, max: 180 }), ([lines, shuffled], degrees) => {
      expect(textsOf(shuffled.map((line) => turned(line, degrees)))).toEqual(
        lines.map(({ text }) => text),
      );
    }),
    { seed: 4 },
  );
});

test('the pieces of one line are joined, and specks are dropped', () => {
  const found = [
    at('ucu', 300, 28, 100),
    at('|', 420, 60, 4),
    at('son\n', 0, 60),
    at('satırın', 0, 31, 200),
  ];
  expect(textsOf(found)).toEqual(['satırın ucu', 'son']);
  expect(textsOf([])).toEqual([]);
});

test('an indent or a short line starts a paragraph', () => {
  const lines = readingOrder([
    at('a', 0, 0),
    at('b', 0, 30),
    at('c', 30, 60, 370),
    at('d', 0, 90, 120),
    at('e', 0, 120),
  ]);
  expect(joinLines(lines, [4, 3, 2, 1, 0])).toBe('a b\nc d\ne');
  expect(joinLines(lines, [0, 3])).toBe('a … d');
});

test.each([
  ['kitap-', 'lığın önü', 'kitaplığın önü'],
  ['ka\u00ad', 'ğıt', 'kağıt'],
  ['KÜTÜP-', 'HANE', 'KÜTÜPHANE'],
  ['Türk-', 'Alman', 'Türk-Alman'],
  ['1914-', '1918', '1914-1918'],
  ['İstanbul’', 'da kaldı', 'İstanbul’da kaldı'],
  ["Ankara'-", 'nın', "Ankara'nın"],
  ['James’', 'dog', 'James’ dog'],
  ['so—', 'then', 'so—then'],
  ['dedi -', 'sonra', 'dedi - sonra'],
])('%j and %j join as %j', (first, second, joined) => {
  const lines = [first, second].map((text) => ({ text, opensParagraph: false }));
  expect(joinLines(lines, [0, 1])).toBe(joined);
});

test('the second tap takes a range, and later ones a line each', () => {
  expect([5, 2].reduce(tapLine, [])).toEqual([2, 3, 4, 5]);
  expect([2, 5, 3, 8].reduce(tapLine, [])).toEqual([2, 4, 5, 8]);
  expect([2, 2].reduce(tapLine, [])).toEqual([]);
});
