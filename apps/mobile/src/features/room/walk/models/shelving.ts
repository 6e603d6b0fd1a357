import {
  BEAM,
  beamsBetween,
  BOOKCASE,
  bookcasesBetween,
  doorsBetween,
  ROOM,
  type PlacedBook,
  type RoomLayout,
} from '@rafta/logic/room';
import { GLYPH_ATLAS, layOutTitle } from '@rafta/logic/room/lettering';
import { bookcaseSize, roomColors } from '@rafta/tokens';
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
const { board, crown, depth, plinth, side } = BOOKCASE;
const KNOB = 0.022;

/** The bookcases and ceiling beams in a stretch of the room. */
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
  for (const placed of bookcasesBetween(layout, from - side, to + side)) {
    const { x, width, height, base, shelves } = placed;
    const inner = width - 2 * side;
    plank(walnut.base, x + side, base, [inner, height - base - crown, 0.03]);
    plank(walnut.base, x, 0, [side, height - crown, depth]);
    plank(walnut.base, x + width - side, 0, [side, height - crown, depth]);
    plank(walnut.base, x + side, 0, [inner, base - board, depth - 0.004]);
    plank(walnut.dark, x - 0.008, 0, [width + 0.016, plinth, depth + 0.012]);
    plank(walnut.base, x - 0.008, height - crown, [width + 0.016, crown - 0.04, depth + 0.01]);
    plank(walnut.light, x - 0.03, height - 0.04, [width + 0.06, 0.04, depth + 0.035]);
    for (const { y } of shelves)
      plank(walnut.light, x + side, y - board, [inner, board, depth - 0.002]);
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

export function bindingsOf(books: readonly PlacedBook[]): BufferGeometry {
  const values: number[] = [];
  for (const book of books) {
    const { x, y, width, height, look } = book;
    const cloth = new Color(look.color);
    const ink = new Color(look.ink);
    values.push(x, y, width, height, cloth.r, cloth.g, cloth.b);
    values.push(ink.r, ink.g, ink.b, titleStroke(book), ...TRIM_LINES[look.trim]);
  }
  return instances(unitBox(), { spine: 4, binding: 3, ink: 4, trim: 4 }, values);
}

export function titlesOf(books: readonly PlacedBook[]): BufferGeometry {
  const values: number[] = [];
  const { width: across, height: down } = GLYPH_ATLAS;
  for (const { book, look, x, y, width, height } of books) {
    const { scale, glyphs } = layOutTitle(book.title, look.height - 2 * bookcaseSize.spineEnd);
    const ink = new Color(look.ink);
    for (const { glyph, x: left, y: top } of glyphs) {
      values.push(x, y, width, height, ink.r, ink.g, ink.b);
      values.push(left, top, glyph.width * scale, glyph.height * scale);
      values.push(glyph.x / across, glyph.y / down, glyph.width / across, glyph.height / down);
    }
  }
  return instances(new PlaneGeometry(), { spine: 4, ink: 3, box: 4, cell: 4 }, values);
}
