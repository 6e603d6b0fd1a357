import { clamp } from 'es-toolkit';
import { sizeOf, type Quad, type Size } from './geometry';

export interface Pixels extends Size {
  /** Red, green, blue and alpha, row by row. */
  data: Uint8ClampedArray<ArrayBuffer>;
}

/**
 * Cuts a quadrilateral out as a rectangle. Where that shrinks it, each pixel is the mean of up to
 * `maxSamples` each way. Outside the picture its border repeats.
 */
export function* straighten(
  source: Pixels,
  quad: Quad,
  { width, height }: Size,
  maxSamples = 3,
): Generator<void, Pixels> {
  const data = new Uint8ClampedArray(width * height * 4);
  const covered = sizeOf(quad);
  const across = clamp(Math.round(covered.width / width), 1, maxSamples);
  const down = clamp(Math.round(covered.height / height), 1, maxSamples);
  const sums = new Float32Array(width * 4);
  for (let row = 0; row < height; row++) {
    sums.fill(0);
    for (let sample = 0; sample < down; sample++) {
      const depth = (row + (sample + 0.5) / down) / height;
      addRow(sums, source, quad, depth, across, 1 / (across * down));
    }
    data.set(sums, row * width * 4);
    yield;
  }
  return { width, height, data };
}

/** Adds bilinear samples along the line that lies `depth` of the way down the quadrilateral. */
function addRow(
  sums: Float32Array,
  { data, width, height }: Pixels,
  [a, b, c, d]: Quad,
  depth: number,
  perPixel: number,
  weight: number,
): void {
  const count = (sums.length / 4) * perPixel;
  const startX = a.x + (d.x - a.x) * depth;
  const startY = a.y + (d.y - a.y) * depth;
  const stepX = (b.x + (c.x - b.x) * depth - startX) / count;
  const stepY = (b.y + (c.y - b.y) * depth - startY) / count;
  const lastX = width - 1;
  const lastY = height - 1;
  for (let sample = 0; sample < count; sample++) {
    let x = startX + stepX * (sample + 0.5) - 0.5;
    let y = startY + stepY * (sample + 0.5) - 0.5;
    x = x < 0 ? 0 : x > lastX ? lastX : x;
    y = y < 0 ? 0 : y > lastY ? lastY : y;
    const partX = x - (x | 0);
    const partY = y - (y | 0);
    const right = partX > 0 ? 4 : 0;
    const below = partY > 0 ? width * 4 : 0;
    let from = ((y | 0) * width + (x | 0)) * 4;
    let to = ((sample / perPixel) | 0) * 4;
    for (const alpha = to + 3; to < alpha; to++, from++) {
      const upper = data[from]! * (1 - partX) + data[from + right]! * partX;
      const lower = data[from + below]! * (1 - partX) + data[from + below + right]! * partX;
      sums[to]! += (upper + (lower - upper) * partY) * weight;
    }
    sums[to] = 255;
  }
}

/** How far apart two pixels' colours are, from 0 to 765. They are counted row by row. */
export function colourGap({ data }: Pixels, first: number, second: number): number {
  const a = first * 4;
  const b = second * 4;
  const red = data[a]! - data[b]!;
  const green = data[a + 1]! - data[b + 1]!;
  const blue = data[a + 2]! - data[b + 2]!;
  return (red < 0 ? -red : red) + (green < 0 ? -green : green) + (blue < 0 ? -blue : blue);
}
