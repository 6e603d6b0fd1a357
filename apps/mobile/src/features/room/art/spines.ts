import type { PlacedBook } from '@rafta/logic/room';
import type { SpineTrim } from '@rafta/logic/shelving';

/** Where each trim's two lines start and end, in dp from the spine's head and from its foot. */
export const TRIM_LINES: Record<SpineTrim, readonly [number, number, number, number]> = {
  plain: [0, 0, 0, 0],
  rules: [8, 9, 8, 9],
  bands: [6, 9, 6, 9],
  foot: [6, 7, 0, 8],
  cap: [0, 8, 6, 7],
};

/** From afar a title is one stroke, this many dp long. */
export const titleStroke = ({ book, look }: PlacedBook): number =>
  Math.min(book.title.length * 4.5, look.height * 0.56);
