import {
  BOOKCASE,
  doorsBetween,
  SPINE_SCALE,
  type PlacedBook,
  type PlacedBookcase,
} from '@rafta/logic/room';
import { turnWithSpine, type CartonPart, type Rectangle } from '@rafta/logic/shelving';
import { cardboard, roomColors } from '@rafta/tokens';
import { groupBy } from 'es-toolkit';
import { layer, oval, rectangle, type Layer, type Outline } from '../art/shapes';
import { titleStroke, TRIM_LINES } from '../art/spines';

const { brass, shadow, walnut } = roomColors;
const { crown, plinth, side } = BOOKCASE;
export const CROWN_OVERHANG = 0.03;
const TITLE_WEIGHT = 4.5;

export function carcassLayers(placed: PlacedBookcase, from: number, to: number): Layer[] {
  const { x, width, height, shelves } = placed;
  const doors = doorsBetween(placed, from, to);
  const inset = (by: number): Outline[] =>
    doors.map((door) =>
      rectangle(door.x + by, door.y + by, door.width - 2 * by, door.height - 2 * by),
    );
  const across = (y: number, tall: number, out = 0): Outline =>
    rectangle(x - out, y, width + 2 * out, tall);
  return [
    layer(walnut.base, across(0, height)),
    layer(
      walnut.dark,
      ...shelves.map((shelf) => across(shelf.y, shelf.height, -side)),
      ...inset(0),
      across(plinth - 0.012, 0.012),
      across(height - crown / 2 - 0.008, 0.014),
    ),
    layer(
      walnut.light,
      ...shelves.map(({ y }) => across(y - 0.013, 0.013, -side)),
      ...inset(0.01),
      across(height - 0.045, 0.045, CROWN_OVERHANG),
    ),
    layer(walnut.base, ...inset(0.055)),
    layer(
      brass.base,
      ...doors.map((door) => oval(door.x + door.width / 2, door.y + door.height - 0.032, 0.016)),
    ),
  ];
}

/** What each board casts on the books below it. */
export const boardShadows = ({ x, width, shelves }: PlacedBookcase): Layer[] =>
  [0.06, 0.1, 0.15].map((reach) =>
    layer(
      shadow,
      ...shelves
        .filter(({ kind }) => kind === 'shelf')
        .map(({ y, height }) => rectangle(x + side, y + height - reach, width - 2 * side, reach)),
    ),
  );

export const cartonLayers = ({ shelves }: PlacedBookcase, parts: CartonPart[]): Layer[] =>
  parts.map(({ material, points }) =>
    layer(
      cardboard[material],
      ...shelves.map((shelf): Outline =>
        points.map(([x, y]) => [shelf.x + x * SPINE_SCALE, y * SPINE_SCALE]),
      ),
    ),
  );

const outlineOf = ({ x, y, width, height }: PlacedBook): Outline =>
  rectangle(x, y, width - SPINE_SCALE, height);

export const shadeOver = (books: PlacedBook[]): Layer[] => [layer(shadow, ...books.map(outlineOf))];

/** One layer a colour, however many books there are. */
const byColor = (
  books: PlacedBook[],
  role: 'color' | 'ink',
  draw: (book: PlacedBook) => Outline[],
): Layer[] =>
  Object.entries(groupBy(books, ({ look }) => look[role])).map(([color, group]) => ({
    color,
    outlines: group.flatMap(draw),
  }));

export const bindingLayers = (books: PlacedBook[]): Layer[] =>
  byColor(books, 'color', (book) => [outlineOf(book)]);

export const inkLayers = (books: PlacedBook[]): Layer[] =>
  byColor(books, 'ink', (book) => {
    const { thickness, height, trim } = book.look;
    const mark = (...part: Rectangle): Outline => {
      const [x, y, across, up] = turnWithSpine(book, part);
      return rectangle(
        book.x + x * SPINE_SCALE,
        book.y + y * SPINE_SCALE,
        across * SPINE_SCALE,
        up * SPINE_SCALE,
      );
    };
    const [headFrom, headTo, footFrom, footTo] = TRIM_LINES[trim];
    const line = (from: number, to: number): Outline => mark(0, from, thickness - 1, to - from + 1);
    const length = titleStroke(book);
    const title = mark(
      (thickness - 1 - TITLE_WEIGHT) / 2,
      (height - length) / 2,
      TITLE_WEIGHT,
      length,
    );
    if (trim === 'plain') return [title];
    return [title, line(footFrom, footTo), line(height - headTo - 1, height - headFrom - 1)];
  });
