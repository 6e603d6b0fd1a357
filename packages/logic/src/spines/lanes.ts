import { minBy, sortBy } from 'es-toolkit';
import { angleOf, centreOf, Frame, sizeOf, type Bounds, type Point } from '../pictures';
import { boundsOf, stands } from './rows';
import type { TextLine } from './shelfReading';

/** Lines along one axis. The frame's y runs down the spine, through the middle of the lettering. */
export interface Lane {
  frame: Frame;
  lines: TextLine[];
  /** Of the lettering, across the spine. */
  breadth: number;
  isLying: boolean;
}

const QUARTER = Math.PI / 2;
/** A line this many times longer than it is high shows how its book leans. */
const LONG = 4;
/** No spine is wider than this share of its height, so a longer level line is on a lying book. */
const WIDEST_SPINE = 0.3;
/** How far off a lane's axis a line may be, as a share of the broader one's breadth. */
const OFF_AXIS = 0.42;

interface Placed {
  line: TextLine;
  centre: Point;
  width: number;
  height: number;
  lean: number;
  isLevel: boolean;
  isUpsideDown: boolean;
}

function placed(line: TextLine): Placed {
  const angle = angleOf(line.corners);
  const quarters = Math.round(angle / QUARTER);
  return {
    line,
    centre: centreOf(line.corners),
    ...sizeOf(line.corners),
    lean: angle - quarters * QUARTER,
    isLevel: quarters % 2 === 0,
    isUpsideDown: Math.abs(quarters) === 2,
  };
}

const isLong = ({ width, height }: Placed): boolean => width > LONG * height;

export const extentOf = ({ frame, lines }: Lane): Bounds =>
  frame.bounds(lines.flatMap(({ corners }) => corners));

/** From the left. A pile takes its place among the standing books, and is listed from the bottom. */
function inShelfOrder(lanes: Lane[], middle: number): Lane[] {
  // Books in a pile are seldom flush, so any that overlap are in the same one.
  const pileLefts = new Map<Lane, number>();
  let pile = { left: 0, right: -Infinity };
  const lying = lanes.flatMap((lane) => (lane.isLying ? { lane, ...boundsOf(lane.lines) } : []));
  for (const { lane, left, right } of sortBy(lying, ['left'])) {
    pile = left > pile.right ? { left, right } : { ...pile, right: Math.max(pile.right, right) };
    pileLefts.set(lane, pile.left);
  }
  const keyed = lanes.map((lane) => {
    const { origin, angle } = lane.frame;
    const x = pileLefts.get(lane) ?? origin.x - (middle - origin.y) * Math.tan(angle);
    return { lane, x, height: -origin.y };
  });
  return sortBy(keyed, ['x', 'height']).map(({ lane }) => lane);
}

/** Gathers one shelf's lines into lanes. The longest lines set the axes, and the rest join them. */
export function* findLanes(row: readonly TextLine[], photoHeight: number): Generator<void, Lane[]> {
  const lines = row.map(placed);
  const guides = lines.filter((line) => !line.isLevel && isLong(line));
  const standing = boundsOf(guides.map(({ line }) => line));
  const isFewStanding = guides.filter(({ line }) => stands(line)).length < 3;
  const bookHeight = guides.length < 3 ? 0.8 * photoHeight : standing.bottom - standing.top;
  const surelyLies = (line: Placed): boolean =>
    line.isLevel && isLong(line) && (line.isUpsideDown || line.width > WIDEST_SPINE * bookHeight);
  // In a pile, short titles are level too.
  const isPile = isFewStanding && lines.filter(surelyLies).length > 1;
  const lies = (line: Placed): boolean => (isPile ? line.isLevel : surelyLies(line));
  const runsAcross = (line: Placed): boolean => line.isLevel && !lies(line);

  function laneFrom(first: Placed): Lane {
    const { line, centre, width, height } = first;
    const isLying = lies(first);
    const guide = minBy(guides, (other) =>
      Math.abs(new Frame(other.centre, other.lean).local(centre).x),
    );
    const frame = new Frame(centre, isLying ? first.lean - QUARTER : (guide ?? first).lean);
    return { frame, lines: [line], breadth: runsAcross(first) ? width : height, isLying };
  }

  function offAxis(line: Placed, lane: Lane): number {
    const { x, y } = lane.frame.local(line.centre);
    if (lane.isLying ? !(line.isLevel || isPile) || Math.abs(y) > 0.7 * bookHeight : lies(line))
      return Infinity;
    const breadth = line.isLevel === lane.isLying ? line.height : line.width;
    return Math.abs(x) / Math.max(breadth, lane.breadth);
  }

  const lanes: Lane[] = [];
  for (const line of sortBy(lines, [
    (line) => (isPile ? !line.isLevel : runsAcross(line)),
    ({ width }) => -width,
  ])) {
    const nearest = minBy(lanes, (lane) => offAxis(line, lane));
    if (nearest && offAxis(line, nearest) < OFF_AXIS) nearest.lines.push(line.line);
    else lanes.push(laneFrom(line));
    yield;
  }
  const { top, bottom } = boundsOf(row);
  return inShelfOrder(lanes, (top + bottom) / 2);
}
