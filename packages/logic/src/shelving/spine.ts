import { bindingAt, inkOn } from '@rafta/tokens';
import type { Book } from '@rafta/types';
import { hashOf } from '../text';

export const SPINE_HEIGHT = { min: 98, max: 126 } as const;

/** The thinnest spine still carries two lines of 11-point text. */
const THICKNESS = { covers: 20, min: 26, max: 54 } as const;
const PAGES_PER_POINT = 28;
export const USUAL_THICKNESS = 29;
export const MAX_THICKNESS: number = THICKNESS.max;

const TRIMS = ['plain', 'rules', 'bands', 'foot', 'cap'] as const;
export type SpineTrim = (typeof TRIMS)[number];

/** How a book looks on a shelf. Sizes are in dp at the bookcase screen's scale. */
export interface SpineLook {
  thickness: number;
  height: number;
  color: string;
  /** Reaches 4.5:1 on `color`. */
  ink: string;
  trim: SpineTrim;
}

/** The hue, from 0 to 360, of a book that has no cover picture. */
export const hueOf = (book: Pick<Book, 'title'>): number => bindingAt(hashOf(book.title)).hue;

export function thicknessOf({ pageCount }: Pick<Book, 'pageCount'>): number {
  if (pageCount === null) return USUAL_THICKNESS;
  const thickness = THICKNESS.covers + Math.floor(pageCount / PAGES_PER_POINT);
  return Math.max(THICKNESS.min, Math.min(THICKNESS.max, thickness));
}

export function spineOf(book: Pick<Book, 'title' | 'pageCount' | 'coverColor'>): SpineLook {
  const seed = hashOf(book.title);
  const color = book.coverColor ?? bindingAt(seed).color;
  return {
    thickness: thicknessOf(book),
    height: SPINE_HEIGHT.min + ((seed >>> 8) % (SPINE_HEIGHT.max - SPINE_HEIGHT.min + 1)),
    color,
    ink: inkOn(color),
    trim: TRIMS[(seed >>> 20) % TRIMS.length] ?? 'plain',
  };
}
