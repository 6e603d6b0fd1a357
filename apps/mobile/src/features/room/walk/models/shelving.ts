import {
  BEAM,
  beamsBetween,
  BOOKCASE,
  bookcasesBetween,
  carcassesBetween,
  doorsBetween,
  ROOM,
  SPINE_SCALE,
  type PlacedBook,
  type RoomLayout,
} from '@rafta/logic/room';
import { GLYPH_ATLAS, layOutTitle } from '@rafta/logic/room/lettering';
import { BACK_ROW_STEP, CARTON, CARTON_MARKS, LETTERED_THICKNESS } from '@rafta/logic/shelving';
import { bookcaseSize, cardboard, roomColors } from '@rafta/tokens';
import { sum } from 'es-toolkit';
import {
  BoxGeometry,
  Color,
  InstancedBufferGeometry,
  InstancedInterleavedBuffer,
  InterleavedBufferAttribute,
  PlaneGeometry,
  type BufferGeometry,
  type Vector3Tuple,
} from 'three';
import { titleStroke, TRIM_LINES } from '../../art/spines';

/** From the origin to (1, 1, 1). */
const unitBox = (): BufferGeometry => new BoxGeometry().translate(0.5, 0.5, 0.5);

/** Many copies of a shape in one draw call. `values` holds each copy's attributes, in order. */
function instances(
  shape: BufferGeometry,
  sizes: Record<string, number>,
  values: number[],
): BufferGeometry {
  const stride = sum(Object.values(sizes));
  const buffer = new InstancedInterleavedBuffer(new Float32Array(values), stride);
  const geometry = new InstancedBufferGeometry().setIndex(shape.index);
  for (const [name, attribute] of Object.entries(shape.attributes))
    geometry.setAttribute(name, attribute);
  let offset = 0;
  for (const [name, size] of Object.entries(sizes)) {
    geometry.setAttribute(name, new InterleavedBufferAttribute(buffer, size, offset));
    offset += size;
  }
  geometry.instanceCount = values.length / stride;
  return geometry;
}

const { brass, walnut } = roomColors;
const { board, bookDepth, crown, depth, front, plinth, side } = BOOKCASE;
const KNOB = 0.022;

type Block = [color: string, corner: Vector3Tuple, extent: Vector3Tuple];

/** An open box whose left flap starts at `start`. */
function cartonBlocks(start: number): Block[] {
  const [flap, body, wall] = [
    CARTON.flap * SPINE_SCALE,
    CARTON.body * SPINE_SCALE,
    CARTON.wall * SPINE_SCALE,
  ];
  const [x, back, sheet] = [start + flap, 0.06, 0.006];
  const deep = depth - back;
  return [
    [cardboard.wall, [x, 0, back], [body, wall, sheet]],
    [cardboard.wall, [x, 0, depth], [body, wall, sheet]],
    [cardboard.wall, [x, 0, back], [sheet, wall, deep]],
    [cardboard.wall, [x + body - sheet, 0, back], [sheet, wall, deep]],
    [cardboard.inside, [x + sheet, 0, back], [body - 2 * sheet, sheet, deep]],
    [cardboard.flap, [x, wall, back], [body, 2 * flap, sheet]],
    [cardboard.flap, [x, wall - flap, depth + sheet], [body, flap, 2 * sheet]],
    [cardboard.flap, [start, wall - sheet, back], [flap, sheet, deep]],
    [cardboard.flap, [x + body, wall - sheet, back], [flap, sheet, deep]],
    ...CARTON_MARKS.map(([material, left, y, width, height], layer): Block => [
      cardboard[material],
      [start + left * SPINE_SCALE, y * SPINE_SCALE, depth + sheet],
      [width * SPINE_SCALE, height * SPINE_SCALE, 0.001 * (layer + 1)],
    ]),
  ];
}

/** The bookcases, boxes and ceiling beams in a stretch of the room. */
export function timberBetween(layout: RoomLayout, from: number, to: number): BufferGeometry {
  const values: number[] = [];
  const add = (color: string, corner: Vector3Tuple, extent: Vector3Tuple): void => {
    values.push(...corner, ...extent, ...new Color(color).toArray());
  };
  /** Cut to the stretch, so that neighbouring stretches meet without overlapping. */
  const plank = (
    color: string,
    x: number,
    y: number,
    [width, height, deep]: Vector3Tuple,
  ): void => {
    const [left, right] = [Math.max(from, x), Math.min(to, x + width)];
    if (left < right) add(color, [left, y, 0], [right - left, height, deep]);
  };

  for (const x of beamsBetween(layout, from, to)) {
    add(
      walnut.base,
      [x - BEAM.width / 2, layout.height - BEAM.height, 0],
      [BEAM.width, BEAM.height, ROOM.depth],
    );
  }
  for (const { kind, x } of bookcasesBetween(layout, from, to).flatMap(({ shelves }) => shelves)) {
    if (kind === 'box' && x >= from && x < to) for (const block of cartonBlocks(x)) add(...block);
  }
  for (const placed of carcassesBetween(layout, from - side, to + side)) {
    const { x, width, height, base, shelves } = placed;
    const inner = width - 2 * side;
    plank(walnut.base, x + side, base, [inner, height - base - crown, 0.03]);
    plank(walnut.base, x, 0, [side, height - crown, depth]);
    plank(walnut.base, x + width - side, 0, [side, height - crown, depth]);
    plank(walnut.base, x + side, 0, [inner, base - board, depth - 0.004]);
    plank(walnut.dark, x - 0.008, 0, [width + 0.016, plinth, depth + 0.012]);
    plank(walnut.base, x - 0.008, height - crown, [width + 0.016, crown - 0.04, depth + 0.01]);
    plank(walnut.light, x - 0.03, height - 0.04, [width + 0.06, 0.04, depth + 0.035]);
    for (const { kind, y } of shelves) {
      if (kind === 'backRow')
        plank(walnut.base, x + side, y, [inner, BACK_ROW_STEP * SPINE_SCALE, front - bookDepth]);
      else plank(walnut.light, x + side, y - board, [inner, board, depth - 0.002]);
    }
    for (const door of doorsBetween(placed, from, to)) {
      add(walnut.light, [door.x, door.y, depth - 0.01], [door.width, door.height, 0.02]);
      add(
        walnut.base,
        [door.x + side, door.y + side, depth],
        [door.width - 2 * side, door.height - 2 * side, 0.016],
      );
      add(
        brass.base,
        [door.x + (door.width - KNOB) / 2, door.y + door.height - 0.036, depth],
        [KNOB, KNOB, 0.035],
      );
    }
  }
  return instances(unitBox(), { corner: 3, extent: 3, stain: 3 }, values);
}

/** The shaders' `spine` and `pose`. A spine's size is given as if it stood upright. */
const PLACEMENT = { spine: 4, pose: 2 };
const placementOf = ({ x, y, look, lying, setback }: PlacedBook): number[] => [
  x,
  y,
  look.thickness * SPINE_SCALE,
  look.height * SPINE_SCALE,
  Number(lying),
  setback,
];

export function bindingsOf(books: readonly PlacedBook[]): BufferGeometry {
  const values: number[] = [];
  for (const book of books) {
    const { look } = book;
    const cloth = new Color(look.color);
    const ink = new Color(look.ink);
    values.push(...placementOf(book), cloth.r, cloth.g, cloth.b);
    values.push(ink.r, ink.g, ink.b, titleStroke(book), ...TRIM_LINES[look.trim]);
  }
  return instances(unitBox(), { ...PLACEMENT, binding: 3, ink: 4, trim: 4 }, values);
}

export function titlesOf(books: readonly PlacedBook[]): BufferGeometry {
  const values: number[] = [];
  const { width: across, height: down } = GLYPH_ATLAS;
  for (const placed of books) {
    const { book, look } = placed;
    const { scale, glyphs } = layOutTitle(book.title, look.height - 2 * bookcaseSize.spineEnd);
    const fit = Math.min(1, look.thickness / LETTERED_THICKNESS);
    const shared = [...placementOf(placed), ...new Color(look.ink).toArray()];
    for (const { glyph, x: left, y: top } of glyphs) {
      values.push(...shared);
      values.push(left * fit, top * fit, glyph.width * scale * fit, glyph.height * scale * fit);
      values.push(glyph.x / across, glyph.y / down, glyph.width / across, glyph.height / down);
    }
  }
  return instances(new PlaneGeometry(), { ...PLACEMENT, ink: 3, box: 4, cell: 4 }, values);
}

/** `cellOf` gives the nth book's part of a texture. */
export const photosOf = (
  books: readonly PlacedBook[],
  cellOf: (index: number) => number[],
): BufferGeometry =>
  instances(
    new PlaneGeometry(),
    { ...PLACEMENT, cell: 4 },
    books.flatMap((book, index) => [...placementOf(book), ...cellOf(index)]),
  );
