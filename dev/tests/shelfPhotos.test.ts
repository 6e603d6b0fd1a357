import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { atOnce } from '@rafta/formats/files';
import {
  cornersOf,
  distance,
  Frame,
  judgePhoto,
  mapQuad,
  straighten,
  turnQuad,
  UPRIGHT,
} from '@rafta/logic/pictures';
import { cutSpine, layOutShelf, matchSpines } from '@rafta/logic/spines';
import fc from 'fast-check';
import sharp from 'sharp';
import { expect, onTestFinished, test } from 'vitest';
import { drawShelf, shelfDrawing } from '../camera/drawShelf';
import { decodePhoto } from '../camera/readPhoto';
import inspectShelf from '../inspect/kinds/shelf';
import { temporaryDir } from '../paths';
import { Teardown } from '../teardown';

const BOOKS = [
  { title: 'Çalıkuşu', authors: ['Reşat Nuri Güntekin'] },
  { title: 'İnce Memed 2', authors: ['Yaşar Kemal'] },
  { title: 'Kırmızı Saçlı Kadın', authors: ['Orhan Pamuk'] },
  { title: 'Kar', authors: ['Orhan Pamuk'] },
];

const spinesIn = (photo, lines) =>
  atOnce(matchSpines(atOnce(layOutShelf(photo, lines, photo)), BOOKS));

/** Draws shelves into one picture, each in a frame of its own. */
async function scene(width, height, shelves) {
  const placed = shelves.map(([books, frame]) => {
    const { svg, lines, outlines } = shelfDrawing(books);
    const move = (quad) => mapQuad(quad, ({ x, y }) => frame.point(x, y));
    const { origin, angle } = frame;
    return {
      svg: `<g transform="translate(${origin.x} ${origin.y}) rotate(${(angle * 180) / Math.PI})">${svg}</g>`,
      lines: lines.map((line) => ({ ...line, corners: move(line.corners) })),
      outlines: outlines.map(move),
    };
  });
  const svg = `<svg width="${width}" height="${height}">${placed.map(({ svg }) => svg).join('')}</svg>`;
  const lines = placed.flatMap((shelf) => shelf.lines);
  const spines = spinesIn(await decodePhoto(Buffer.from(svg)), lines);
  return { spines, outlines: placed.flatMap((shelf) => shelf.outlines) };
}

test('the browser’s engine reads Turkish spines that run both ways', async () => {
  const directions = shelfDrawing(BOOKS).lines.map(({ corners: [a, b] }) => Math.sign(b.y - a.y));
  expect(new Set(directions).size).toBe(2);

  const teardown = new Teardown();
  onTestFinished(() => teardown.close());
  const library = join(await temporaryDir(teardown), 'books.csv');
  await writeFile(
    library,
    `Title,Author,Shelf
Kar,Orhan Pamuk,raf.jpg
İnce Memed 1,Yaşar Kemal,raf.jpg
İnce Memed 2,Yaşar Kemal,other.jpg
Çalıkuşu,Reşat Nuri Güntekin,`,
  );
  const file = { path: '/photos/raf.jpg', bytes: await drawShelf(BOOKS), options: { library } };
  expect(await inspectShelf.read(file)).toEqual({
    spines: ['Çalıkuşu', 'İnce Memed 2', null, 'Kar'].map((title) => ({ title })),
  });
});

test.each([
  ['upright', new Frame({ x: 200, y: 100 }, 0)],
  ['leaning', new Frame({ x: 300, y: 50 }, 0.25)],
  ['lying', new Frame({ x: 100, y: 700 }, -Math.PI / 2)],
])('the corners of %s books are found', async (_, frame) => {
  const { spines, outlines } = await scene(900, 900, [[BOOKS, frame]]);
  expect(spines.map(({ match }) => match)).toEqual(BOOKS);
  const misses = spines.flatMap(({ outline }, at) =>
    outline.map((corner, which) => distance(corner, outlines[at][which])),
  );
  expect(Math.max(...misses)).toBeLessThan(8);
});

test('a ragged pile is listed from the bottom, with its short titles', async () => {
  const pile = [
    [300, 'Saatleri Ayarlama Enstitüsü', 'Ahmet Hamdi Tanpınar'],
    [20, 'Kürk Mantolu Madonna', 'Sabahattin Ali'],
    [200, 'Yaban', 'Yakup Kadri'],
    [210, 'Murtaza', 'Orhan Kemal'],
  ];
  const lineAt = (text, left, top) => ({
    text,
    corners: UPRIGHT.quad({ left, top, right: left + 16 * text.length, bottom: top + 30 }),
  });
  const lines = pile.flatMap(([left, title, author], at) => [
    lineAt(title, left, 700 - 80 * at),
    lineAt(author, left + 16 * title.length + 40, 700 - 80 * at),
  ]);
  const spine = ([left], at) =>
    `<rect x="${left - 15}" y="${675 - 80 * at}" width="820" height="80" fill="${at % 2 ? 'navy' : 'gold'}"/>`;
  const svg = `<svg width="1150" height="900">${pile.map(spine).join('')}</svg>`;
  const photo = await decodePhoto(Buffer.from(svg));
  const books = pile.map(([, title, author]) => ({ title, authors: [author] }));
  const spines = atOnce(matchSpines(atOnce(layOutShelf(photo, lines, photo)), books));
  expect(spines.map(({ match }) => match)).toEqual(books);
});

test('two shelves in one photo are kept apart, and a glimpse of a third is left out', async () => {
  const [upper, lower] = [BOOKS.slice(0, 2), BOOKS.slice(2)];
  const at = (y) => new Frame({ x: 0, y }, 0);
  const glimpse = [{ title: 'Yaban' }];
  const { spines } = await scene(400, 1560, [
    [upper, at(0)],
    [lower, at(720)],
    [glimpse, at(1440)],
  ]);
  expect(spines.map(({ match, row }) => [match, row])).toEqual(
    BOOKS.map((book) => [book, upper.includes(book) ? 0 : 1]),
  );
});

test('wherever lines are found, outlines stay inside the photo and can be cut', async () => {
  const photo = await decodePhoto(await drawShelf(BOOKS), 200);
  const within = (max) => fc.integer({ min: 0, max });
  const line = fc
    .tuple(within(140), within(220), within(359), within(200), within(40))
    .map(([x, y, degrees, right, bottom]) => ({
      text: 'Orhan Pamuk Kar',
      corners: new Frame({ x, y }, (degrees * Math.PI) / 180).quad({
        left: 0,
        top: 0,
        right,
        bottom,
      }),
    }));
  const isInside = ({ x, y }) => x >= 0 && x <= photo.width && y >= 0 && y <= photo.height;
  fc.assert(
    fc.property(fc.array(line), (lines) =>
      spinesIn(photo, lines).every(
        ({ outline }) =>
          outline.every(isInside) && atOnce(cutSpine(photo, outline)).data.length > 0,
      ),
    ),
    { seed: 3, numRuns: 60 },
  );
});

test('a photo with no text has no spines', async () => {
  expect(spinesIn(await decodePhoto(await drawShelf([])), [])).toEqual([]);
});

test.each([
  [{}, null],
  [{ dark: true }, 'dark'],
  [{ blurred: true }, 'blurred'],
])('a photo taken with %j is judged %s', async (conditions, fault) => {
  expect(judgePhoto(await decodePhoto(await drawShelf(BOOKS, conditions)))).toBe(fault);
});

test('straightening agrees with an image library, for a cut and for a turn', async () => {
  const photo = await decodePhoto(await drawShelf(BOOKS));
  const { data, width, height } = photo;
  const image = () => sharp(data, { raw: { width, height, channels: 4 } });
  const isSame = async (pixels, other) =>
    (await other.raw().toBuffer()).equals(Buffer.from(pixels.data));

  const part = { left: 60, top: 150, width: 70, height: 500 };
  const outline = mapQuad(cornersOf(part), ({ x, y }) => ({ x: x + part.left, y: y + part.top }));
  expect(await isSame(atOnce(cutSpine(photo, outline)), image().extract(part))).toBe(true);

  const turned = straighten(photo, turnQuad(cornersOf(photo), 1), { width: height, height: width });
  expect(await isSame(atOnce(turned), image().rotate(90))).toBe(true);
});
