import {
  BOOKCASE,
  doorsBetween,
  SPINE_SCALE,
  type PlacedBook,
  type PlacedBookcase,
} from '@rafta/logic/room';
import { roomColors } from '@rafta/tokens';
import { groupBy } from 'es-toolkit';
import { layer, oval, rectangle, type Layer, type Outline } from '../art/shapes';
import { titleStroke, TRIM_LINES } from '../art/spines';

const { brass, shadow, walnut } = roomColors;
const { board, crown, pitch, plinth, side } = BOOKCASE;
export const CROWN_OVERHANG = 0.03;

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
      ...shelves.map(({ y }) => across(y, pitch - board, -side)),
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
      ...shelves.map(({ y }) =>
        rectangle(x + side, y + pitch - board - reach, width - 2 * side, reach),
      ),
    ),
  );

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
  byColor(books, 'color', ({ x, y, width, height }) => [
    rectangle(x, y, width - SPINE_SCALE, height),
  ]);

export const inkLayers = (books: PlacedBook[]): Layer[] =>
  byColor(books, 'ink', (book) => {
    const { x, y, width, height, look } = book;
    const [headFrom, headTo, footFrom, footTo] = TRIM_LINES[look.trim];
    const line = (from: number, to: number): Outline =>
      rectangle(x, y + from * SPINE_SCALE, width - SPINE_SCALE, (to - from + 1) * SPINE_SCALE);
    const length = titleStroke(book) * SPINE_SCALE;
    const title = rectangle(x + width / 2 - 0.006, y + (height - length) / 2, 0.01, length);
    if (look.trim === 'plain') return [title];
    return [
      title,
      line(footFrom, footTo),
      line(look.height - headTo - 1, look.height - headFrom - 1),
    ];
  });
