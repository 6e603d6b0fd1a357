import {
  frontExtent,
  nearestSpine,
  orderedBooks,
  SPINE_HEIGHT,
  tiersOf,
} from '@rafta/logic/shelving';
import type { Library } from '@rafta/logic/sync';
import { bookcaseSize, space } from '@rafta/tokens';
import type { Book, Bookcase } from '@rafta/types';
import { sum } from 'es-toolkit';
import {
  sketchInsideBox,
  sketchOnFloor,
  sketchShelves,
  type Sketch,
  type SketchStyle,
} from '@/entities/shelf/sketch';
import { BAY_INSET, type Point } from '../drag/boardGeometry';

const { crown, endPadding, flap, headroom, maxSqueeze } = bookcaseSize;

/** What each kind's frame takes above and below the sketch. */
const FRAMES = {
  shelves: { above: crown + headroom, below: crown + space.lg },
  box: { above: flap, below: flap + space.lg },
  pile: { above: 0, below: space.lg },
};

/** A sketch of all of a bookcase's books, and where on the screen it fits. */
export interface WholeFit {
  sketch: Sketch;
  left: number;
  top: number;
  width: number;
  height: number;
  /** The top of the frame around it. */
  frameTop: number;
}

function sketchWhole(
  library: Library,
  { id, kind }: Bookcase,
  minWidth: number,
  style: SketchStyle,
): Sketch {
  const tiers = tiersOf(library, id).map(({ front, back }) => ({
    front: orderedBooks(library, front.id),
    back: back && orderedBooks(library, back.id),
  }));
  const rows = tiers.flatMap(({ front, back = [] }) => [front, back]);
  if (kind === 'pile') return sketchOnFloor(kind, rows.flat(), style);
  const lengths = rows.map((books) => frontExtent('shelf', books).width);
  if (kind === 'box') {
    const squareSide = Math.sqrt(sum(lengths) * SPINE_HEIGHT.max);
    return sketchInsideBox(rows.flat(), Math.max(minWidth, squareSide), style);
  }
  const width = Math.max(minWidth, ...lengths) + 2 * endPadding;
  return sketchShelves(tiers.length > 0 ? tiers : [{ front: [] }], width, style);
}

export function fitWhole(
  library: Library,
  bookcase: Bookcase,
  view: { width: number; height: number },
  style: SketchStyle,
): WholeFit {
  const { above, below } = FRAMES[bookcase.kind];
  const free = {
    width: view.width - 2 * BAY_INSET,
    height: Math.max(1, view.height - above - below),
  };
  const sketch = sketchWhole(library, bookcase, free.width - 2 * endPadding, style);
  const across = Math.min(1, free.width / sketch.width, free.height / sketch.height);
  const squeeze = bookcase.kind === 'pile' ? 1 : maxSqueeze;
  const down = Math.min(1, across * squeeze, free.height / sketch.height);
  const [width, height] = [sketch.width * across, sketch.height * down];
  const frameTop = bookcase.kind === 'pile' ? free.height - height : 0;
  return { sketch, width, height, frameTop, left: (view.width - width) / 2, top: frameTop + above };
}

export function bookNear(
  { sketch, left, top, width, height }: WholeFit,
  point: Point,
): Book | undefined {
  const x = ((point.x - left) / width) * sketch.width;
  const y = (1 - (point.y - top) / height) * sketch.height;
  return nearestSpine(sketch.spines, x, y)?.book;
}
