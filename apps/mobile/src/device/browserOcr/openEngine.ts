import {
  angleOf,
  centreOf,
  distance,
  shareCovered,
  sizeOf,
  turnQuad,
  type Pixels,
  type Quad,
} from '@rafta/logic/pictures';
import type { TextLine } from '@rafta/logic/spines';
import { maxBy, minBy, sortBy, sumBy } from 'es-toolkit';
import { detectText } from './detectText';
import { openNetwork } from './network';
import { textRecogniser, type ReadLine } from './recogniseText';

export type Engine = (photo: Pixels, onProgress: (done: number) => void) => Promise<TextLine[]>;

/** Turned, so that spines lie level; then upright and smaller, for level and very large letters. */
const VIEWS = [
  { turns: 1, side: 1600, progress: { detected: 0.2, read: 0.75 } },
  { turns: 0, side: 960, progress: { detected: 0.82, read: 1 } },
] as const;

const SURE = 0.88;
const LEGIBLE = 0.5;
/** Bounds the time spent on a whole bookcase or a printed page. The largest lines go first. */
const MAX_LINES = 250;

/** The ways that a box's text may run, starting with the one nearest to `likelyAngle`. */
function waysToRead(box: Quad, likelyAngle: number): Quad[] {
  const ways = ([0, 1, 2, 3] as const)
    .map((turns) => turnQuad(box, turns))
    .filter((way) => {
      const { width, height } = sizeOf(way);
      const level = Math.cos(angleOf(way));
      // A volume's number stands upright, and may be taller than it is wide.
      if (level > 0.7) return width > 0.55 * height;
      return width > (level < -0.7 ? 4 : 1.1) * height;
    });
  return sortBy(ways, [(way) => -Math.cos(angleOf(way) - likelyAngle)]);
}

const areaOf = (box: Quad): number => sizeOf(box).width * sizeOf(box).height;

/** Text read the wrong way up gives a few letters, some of them with confidence. */
function isSure({ text, confidence, corners }: ReadLine): boolean {
  const { width, height } = sizeOf(corners);
  return confidence >= SURE && text.length >= Math.max(3, (0.8 * width) / height);
}

const worthOf = ({ text, confidence }: ReadLine): number => confidence ** 3 * text.length ** 0.5;

/** Starts PP-OCR. `load` gives the bytes of a file of its models. */
export async function openEngine(load: (file: string) => Promise<Uint8Array>): Promise<Engine> {
  const [detection, recognition, alphabet] = await Promise.all([
    load('ch_PP-OCRv4_det_infer.onnx'),
    load('ch_PP-OCRv4_rec_infer.onnx'),
    load('ppocr_keys_v1.txt'),
  ]);
  const detector = await openNetwork(detection);
  const recognise = textRecogniser(
    await openNetwork(recognition),
    new TextDecoder().decode(alphabet),
  );

  async function readBox(photo: Pixels, box: Quad, sure: Quad[]): Promise<ReadLine | undefined> {
    if (sumBy(sure, (known) => shareCovered(box, known)) > 0.65) return undefined;
    const neighbour = minBy(sure, (known) => distance(centreOf(known), centreOf(box)));
    const readings: ReadLine[] = [];
    for (const way of waysToRead(box, neighbour ? angleOf(neighbour) : Math.PI / 2)) {
      const reading = await recognise(photo, way);
      if (isSure(reading)) return reading;
      readings.push(reading);
    }
    return maxBy(readings, worthOf);
  }

  return async (photo, onProgress) => {
    const lines: ReadLine[] = [];
    const sure: Quad[] = [];
    for (const { progress, ...view } of VIEWS) {
      const found = await detectText(detector, photo, view);
      const boxes = sortBy(found, [(box) => -areaOf(box)]).slice(0, MAX_LINES);
      for (const [index, box] of boxes.entries()) {
        const line = await readBox(photo, box, sure);
        if (line && line.confidence >= LEGIBLE) lines.push(line);
        if (line && isSure(line)) sure.push(line.corners);
        const done = (index + 1) / boxes.length;
        onProgress(progress.detected + (progress.read - progress.detected) * done);
      }
    }
    return lines;
  };
}
