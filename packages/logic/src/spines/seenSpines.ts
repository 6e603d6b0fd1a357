import { clamp, maxBy, sortBy, sumBy } from 'es-toolkit';
import {
  angleOf,
  centreOf,
  Frame,
  mapQuad,
  sizeOf,
  type PhotoFault,
  type Point,
  type Quad,
  type Size,
} from '../pictures';
import { between, xAt, type Edge } from './edges';
import { trustedLetters, type Lettering } from './lettering';
import type { ShelfReading, Strip } from './shelfReading';

export interface SeenSpine<Candidate> {
  outline: Quad;
  /** What was read on it, the largest lettering first. */
  text: string;
  match: Candidate | null;
  /** Which of the photo's shelves it is on, from the top. */
  row: number;
}

/** Neighbouring strips, by their indexes. */
export interface Run {
  first: number;
  last: number;
}

/** Going by the picture alone, strips are one spine unless they are parted more clearly than this. */
const PARTED = 0.3;
/** With fewer letters, a spine that no book explains is not listed. */
const MIN_LETTERS = 5;
const LEGIBLE = 0.3;

export function unpartedRuns(strips: readonly Strip[]): Run[] {
  const runs: Run[] = [];
  for (const [index, { parting }] of strips.entries()) {
    const run = runs.at(-1);
    if (run && parting < PARTED) run.last = index;
    else runs.push({ first: index, last: index });
  }
  return runs;
}

export const runAround = (runs: readonly Run[], strip: number): Run =>
  runs.find(({ last }) => last >= strip)!;

/** That of the strip with most lettering, widened to take in any strip that lies outside it. */
function outlineOf(strips: readonly Strip[], { width, height }: Size): Quad {
  const main = maxBy(strips, ({ lines }) => sumBy(lines, (line) => sizeOf(line.corners).width))!;
  const frame = new Frame(main.outline[0], angleOf(main.outline));
  const through = (head: Point, foot: Point): Edge => {
    const [a, b] = [frame.local(head), frame.local(foot)];
    const slope = (b.x - a.x) / (b.y - a.y);
    return { x: a.x - slope * a.y, slope, strength: 1 };
  };
  let left = through(main.outline[0], main.outline[3]);
  let right = through(main.outline[1], main.outline[2]);
  for (const { lines, outline } of strips) {
    const { x, y } = frame.local(centreOf(lines[0]!.corners));
    if (Math.cos(angleOf(outline) - frame.angle) < 0.99) continue;
    if (x < xAt(left, y)) left = through(outline[0], outline[3]);
    if (x > xAt(right, y)) right = through(outline[1], outline[2]);
  }
  return mapQuad(between(frame, left, right, frame.bounds(main.outline)), ({ x, y }) => ({
    x: clamp(x, 0, width),
    y: clamp(y, 0, height),
  }));
}

/** The legible lines, without those that only repeat a longer one. */
function textOf(lines: readonly Lettering[]): string {
  const legible = lines.filter(({ trust, text }) => trust > LEGIBLE && /\p{L}{2}/u.test(text));
  const kept: Lettering[] = [];
  for (const line of sortBy(legible, [({ text }) => -text.length])) {
    const trigrams = [...line.phrase.trigrams];
    const repeated = trigrams.filter((each) =>
      kept.some(({ phrase }) => phrase.trigrams.has(each)),
    );
    if (repeated.length <= trigrams.length / 2) kept.push(line);
  }
  return sortBy(kept, [({ size }) => -size])
    .map(({ text }) => text)
    .join(' ');
}

/** The named spines, each with the strips that no edge parts from it, and the unnamed ones between. */
export function* seenSpines<Candidate>(
  reading: ShelfReading,
  lettering: readonly Lettering[][],
  named: readonly (Run & { match: Candidate })[],
): Generator<void, SeenSpine<Candidate>[]> {
  const runs = unpartedRuns(reading.strips);
  const found: (Run & { match: Candidate | null })[] = [];
  for (const [at, { first, last, match }] of named.entries()) {
    found.push({
      first: Math.max(runAround(runs, first).first, (found.at(-1)?.last ?? -1) + 1),
      last: Math.min(runAround(runs, last).last, (named[at + 1]?.first ?? Infinity) - 1),
      match,
    });
  }
  for (const run of runs) {
    const isUnnamed = named.every(({ first, last }) => last < run.first || first > run.last);
    if (isUnnamed) found.push({ ...run, match: null });
  }

  const spines: SeenSpine<Candidate>[] = [];
  for (const { first, last, match } of sortBy(found, ['first'])) {
    const strips = reading.strips.slice(first, last + 1);
    const lines = lettering.slice(first, last + 1).flat();
    if (!match && trustedLetters(lines) < MIN_LETTERS) continue;
    spines.push({
      outline: outlineOf(strips, reading),
      text: textOf(lines),
      match,
      row: strips[0]!.row,
    });
    yield;
  }
  return spines;
}

/** Why a photo gave little, if it did. One that was read well needs no advice, however it looks. */
export function shelfAdvice(
  { fault }: ShelfReading,
  spines: readonly SeenSpine<unknown>[],
): PhotoFault | 'bookless' | null {
  if (spines.length === 0) return fault ?? 'bookless';
  const named = spines.filter(({ match }) => match).length;
  return named >= 3 && named >= 0.7 * spines.length ? null : fault;
}
