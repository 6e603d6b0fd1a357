import type { Pixels } from './pixels';

export type PhotoFault = 'dark' | 'blurred';

/** The longer side at which a photo is judged. */
export const JUDGED_SIDE = 1024;

const SAMPLES = 12_000;
/** Below this, even the brightest hundredth of a photo is murky. */
const DARK_HIGHLIGHTS = 70;
/** The least change of brightness that counts as an edge. */
const EDGE = 24;
/** An edge is measured over this many pixels each way. */
const REACH = 4;
/** In focus, the crispest edges make at least this share of their change in one pixel. */
const CRISP = 0.44;

/** The value that `share` of those counted in a histogram do not pass. */
function percentile(histogram: Uint32Array, share: number): number {
  let left = share * histogram.reduce((sum, count) => sum + count);
  return histogram.findIndex((count) => (left -= count) <= 0);
}

/** The steepest step's share of the change around a pixel, in percent. Null where it is flat. */
function crispness(data: Pixels['data'], centre: number, stride: number): number | null {
  let last = data[centre - REACH * stride]!;
  if (Math.abs(last - data[centre]!) < EDGE) return null;
  let [low, high, steepest] = [last, last, 0];
  for (let step = 1 - REACH; step <= REACH; step++) {
    const value = data[centre + step * stride]!;
    steepest = Math.max(steepest, value - last, last - value);
    if (value < low) low = value;
    if (value > high) high = value;
    last = value;
  }
  return Math.round((100 * steepest) / (high - low));
}

/** Why a photo may be hard to read. It looks at a sample of pixels, so it fits in a frame or two. */
export function judgePhoto({ data, width, height }: Pixels): PhotoFault | null {
  const spacing = Math.ceil(Math.sqrt((width * height) / SAMPLES));
  const brightness = new Uint32Array(256);
  const across = new Uint32Array(101);
  const down = new Uint32Array(101);
  for (let y = REACH; y < height - REACH; y += spacing) {
    // Each row starts further along, so that upright edges cannot all fall between samples.
    for (let x = REACH + (Math.floor(y / spacing) % spacing); x < width - REACH; x += spacing) {
      const green = (y * width + x) * 4 + 1;
      brightness[Math.max(data[green - 1]!, data[green]!, data[green + 1]!)]!++;
      const sideways = crispness(data, green, 4);
      const upright = crispness(data, green, width * 4);
      if (sideways !== null) across[sideways]!++;
      if (upright !== null) down[upright]!++;
    }
  }
  if (percentile(brightness, 0.99) < DARK_HIGHLIGHTS) return 'dark';
  // A shaken camera blurs one way only.
  const isSoft = (edges: Uint32Array): boolean =>
    edges.some(Boolean) && percentile(edges, 0.9) < CRISP * 100;
  return isSoft(across) || isSoft(down) ? 'blurred' : null;
}
