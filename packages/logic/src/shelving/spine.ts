import { bindingAt, inkOn, lockedBinding } from '@rafta/tokens';
import { spineKeyOf, type Book, type SPINE_FIELDS } from '@rafta/types';
import { clamp } from 'es-toolkit';
import { hashOf } from '../text';

export const SPINE_HEIGHT = { min: 98, max: 126 } as const;

/** The thinnest spine still carries two lines of 11-point text. */
const THICKNESS = { covers: 20, min: 26, max: 54 } as const;
const PAGES_PER_POINT = 28;
export const USUAL_THICKNESS = 29;
export const MIN_THICKNESS: number = THICKNESS.min;
export const MAX_THICKNESS: number = THICKNESS.max;
export const LETTERED_THICKNESS: number = THICKNESS.min;

/** A photographed spine is thicker than life too, so that a finger can take it. */
const PHOTOGRAPHED = { widening: 1.4, minThickness: 18, minHeight: 84 } as const;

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
  /** The picture that covers the drawing: its key, and its address once it has been sent. */
  photo?: { id: string; coverUrl: string | null };
}

type SpineFields = Partial<Pick<Book, 'id' | (typeof SPINE_FIELDS)[number]>>;

function photographedSize({
  spineShape,
  spineDrawn,
}: SpineFields): Pick<SpineLook, 'thickness' | 'height'> | undefined {
  if (!spineShape || spineDrawn) return undefined;
  const { widening, minThickness, minHeight } = PHOTOGRAPHED;
  const height = Math.max(minHeight, Math.round(spineShape.height * SPINE_HEIGHT.max));
  const thickness = Math.round(height * spineShape.aspect * widening);
  return { height, thickness: clamp(thickness, minThickness, THICKNESS.max) };
}

/** The hue, from 0 to 360, of a book that has no cover picture. */
export const hueOf = (book: Pick<Book, 'title'>): number => bindingAt(hashOf(book.title)).hue;

export function thicknessOf(book: Pick<Book, 'pageCount'> & SpineFields): number {
  const { pageCount } = book;
  const photographed = photographedSize(book);
  if (photographed) return photographed.thickness;
  if (pageCount === null) return USUAL_THICKNESS;
  const thickness = THICKNESS.covers + Math.floor(pageCount / PAGES_PER_POINT);
  return Math.max(THICKNESS.min, Math.min(THICKNESS.max, thickness));
}

export function spineOf(
  book: Pick<Book, 'title' | 'pageCount' | 'coverColor'> & SpineFields,
): SpineLook {
  const seed = hashOf(book.title);
  const photographed = photographedSize(book);
  const color = (photographed && book.spineColor) ?? book.coverColor ?? bindingAt(seed).color;
  return {
    thickness: thicknessOf(book),
    height: SPINE_HEIGHT.min + ((seed >>> 8) % (SPINE_HEIGHT.max - SPINE_HEIGHT.min + 1)),
    color,
    ink: inkOn(color),
    trim: TRIMS[(seed >>> 20) % TRIMS.length] ?? 'plain',
    ...(photographed && {
      ...photographed,
      photo: { id: spineKeyOf(book.id ?? ''), coverUrl: book.spineUrl ?? null },
    }),
  };
}

export const asLocked = (look: SpineLook): SpineLook => ({
  ...look,
  ...lockedBinding,
  photo: undefined,
});
