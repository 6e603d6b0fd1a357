import { maxBy, sumBy, uniqBy } from 'es-toolkit';
import { formatIsbn } from '../isbn';
import { angleOf, sizeOf, type Turns } from '../pictures';
import type { TextLine } from '../spines';
import type { FoundLine } from '../writing';
import { CLEARLY_READ } from './findings';
import { imprintLines, type ImprintLine } from './lines';
import { mentionsIsbn, printedIsbns } from './printedIsbn';

type OnProgress = (done: number) => void;

/** A device's two ways to read one photo. */
export interface PageEngines {
  /** Level print, after the photo is turned clockwise. It knows Turkish letters. */
  readPrint(turns: Turns, onProgress: OnProgress): Promise<FoundLine[]>;
  /** Text anywhere and in any direction, as on a cover. With `side`, from a copy of that longer side. */
  readScattered(onProgress: OnProgress, side?: number): Promise<TextLine[]>;
}

const MIN_LEGIBLE_LETTERS = 12;
/** In a very large or very small close-up, a number is found in pieces. At this size it holds together. */
const CLOSE_UP_SIDE = 640;

export const isbnsOn = (lines: readonly { text: string }[]): string[] =>
  printedIsbns(lines.map(({ text }) => text));

const lettersIn = (lines: readonly { text: string }[]): number =>
  sumBy(lines, ({ text }) => text.match(/[\p{L}\d]{3,}/gu)?.join('').length ?? 0);

/** Print that lies the wrong way up gives letters too, but few that the engine trusts. */
function isLegible(lines: readonly ImprintLine[]): boolean {
  const clear = lettersIn(lines.filter(({ confidence = 1 }) => confidence >= CLEARLY_READ));
  return clear >= Math.max(MIN_LEGIBLE_LETTERS, lettersIn(lines) / 3);
}

const turnsToLevel = ({ corners }: TextLine): number =>
  (4 - Math.round(angleOf(corners) / (Math.PI / 2))) % 4;

/** The browser's second engine has no Turkish letters, so the reader should check all that it gives. */
const DOUBTED = CLEARLY_READ - 0.1;

const asFoundLine = ({ text, corners }: TextLine): FoundLine => ({
  text,
  confidence: DOUBTED,
  start: corners[3],
  end: corners[2],
  height: sizeOf(corners).height,
});

/**
 * The lines of a photographed page or cover. A second look is taken if the first gave little, or no
 * ISBN where one is sought or mentioned. Rejects only if both engines fail.
 */
export async function recognisePage(
  engines: PageEngines,
  { seeksIsbn = false, onProgress }: { seeksIsbn?: boolean; onProgress?: OnProgress },
): Promise<ImprintLine[]> {
  const errors: unknown[] = [];
  function noteFailure(error: unknown): never[] {
    errors.push(error);
    return [];
  }
  const stage =
    (from: number, to: number): OnProgress =>
    (done) =>
      onProgress?.(from + (to - from) * done);

  let lines = imprintLines(await engines.readPrint(0, stage(0, 0.6)).catch(noteFailure));
  const lacksIsbn = seeksIsbn || lines.some(({ text }) => mentionsIsbn(text));
  if (isbnsOn(lines).length > 0 || (isLegible(lines) && !lacksIsbn)) return lines;

  const scattered = await engines.readScattered(stage(0.6, 0.85)).catch(noteFailure);
  if (errors.length === 2) throw errors[0];
  const levelAfter = (turns: Turns): TextLine[] =>
    scattered.filter((line) => turnsToLevel(line) === turns);
  const turns = maxBy([0, 1, 2, 3] as const, (each) => lettersIn(levelAfter(each)));
  if (turns)
    lines = imprintLines(await engines.readPrint(turns, stage(0.85, 0.95)).catch(noteFailure));
  const levelled = imprintLines(uniqBy(levelAfter(turns), ({ text }) => text).map(asFoundLine));
  if (!isLegible(lines) && levelled.length > 0) lines = levelled;

  if (isbnsOn(lines).length > 0) return lines;

  let isbns = isbnsOn([...scattered, ...levelled]);
  if (isbns.length === 0 && scattered.some(({ text }) => mentionsIsbn(text)))
    isbns = isbnsOn(await engines.readScattered(stage(0.95, 1), CLOSE_UP_SIDE).catch(noteFailure));
  const last = lines.at(-1) ?? { y: 0, height: 0 };
  return [...lines, ...isbns.map((isbn) => ({ ...last, text: `ISBN ${formatIsbn(isbn)}` }))];
}
