import {
  angleOf,
  centreOf,
  coincide,
  distance,
  shareCovered,
  sizeOf,
  turnQuad,
  type Pixels,
  type Quad,
} from '@rafta/logic/pictures';
import { worthOf, type TextLine } from '@rafta/logic/spines';
import { maxBy, minBy, sortBy, sumBy, uniqWith } from 'es-toolkit';
import { detectText } from './detectText';
import { openNetwork } from './network';
import { textRecogniser, type ReadLine } from './recogniseText';

export type Engine = (photo: Pixels, onProgress: (done: number) => void) => Promise<TextLine[]>;

/** The share of the work that is done once the models are loaded, and once the lines are found. */
const LOADED = 0.05;
const DETECTED = 0.3;

const SURE = 0.88;
const LEGIBLE = 0.5;
/** A box is skipped when sure lines cover this share of it. */
const COVERED = 0.7;

/** The recogniser drops narrow letters, so a doubtful line is read again, this much wider. */
const STRETCH = 1.7;

/** Bounds the time spent on a whole bookcase or a printed page. */
const MAX_LINES = 300;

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

/** Text read the wrong way up gives a few letters, some of them with confidence. */
function isSure({ text, confidence, corners }: ReadLine): boolean {
  const { width, height } = sizeOf(corners);
  return confidence >= SURE && text.length >= Math.max(3, (0.8 * width) / height);
}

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
    const neighbour = minBy(sure, (known) => distance(centreOf(known), centreOf(box)));
    let best: ReadLine | undefined;
    for (const way of waysToRead(box, neighbour ? angleOf(neighbour) : Math.PI / 2)) {
      const reading = await recognise(photo, way);
      if (isSure(reading)) return reading;
      if (!best || worthOf(reading) > worthOf(best)) best = reading;
    }
    if (!best || best.confidence < LEGIBLE || best.text.length < 5) return best;
    return maxBy([best, await recognise(photo, best.corners, STRETCH)], worthOf);
  }

  return async (photo, onProgress) => {
    onProgress(LOADED);
    const found = await detectText(detector, photo, (done) =>
      onProgress(LOADED + (DETECTED - LOADED) * done),
    );
    const boxes = uniqWith(found, coincide).slice(0, MAX_LINES);
    const lines: ReadLine[] = [];
    const sure: Quad[] = [];
    for (const [index, box] of boxes.entries()) {
      // The first boxes are the longest, and many of the last need no reading.
      onProgress(DETECTED + (1 - DETECTED) * Math.sqrt(index / boxes.length));
      if (sumBy(sure, (known) => shareCovered(box, known)) > COVERED) continue;
      const line = await readBox(photo, box, sure);
      if (line && line.confidence >= LEGIBLE) lines.push(line);
      if (line && isSure(line)) sure.push(line.corners);
    }
    return lines;
  };
}
