import type { Book } from '@rafta/types';
import { range } from 'es-toolkit';
import { fillShelves, SPINE_HEIGHT, spineOf, type SpineLook } from '../shelving';
import type { YearProgress } from './yearGoal';

/** One place on the goal's shelf. */
export interface GoalSlot extends Pick<Book, 'title' | 'pageCount'> {
  look: SpineLook;
  /** 1 for a finished book, the part read of one under way, and 0 for an empty place. */
  filled: number;
}

const PAGES_PER_EMPTY_SLOT = 280;
const MAX_SLOTS = 120;
const SCALES = [1, 0.8, 0.7, 0.6, 0.5, 0.42];
const MIN_SCALE = 0.35;

function slotOf(book: Pick<Book, 'title' | 'pageCount' | 'coverColor'>, filled: number): GoalSlot {
  return { title: book.title, pageCount: book.pageCount, look: spineOf(book), filled };
}

/** Finished books, then those under way, then the room that is left. A long row is drawn in proportion. */
function slotsOf(
  { unit, target, done, books }: YearProgress,
  underWay: readonly Book[],
): GoalSlot[] {
  const left = Math.ceil(
    Math.max(0, target - done) / (unit === 'books' ? 1 : PAGES_PER_EMPTY_SLOT),
  );
  const share = Math.min(1, MAX_SLOTS / (books.length + left));
  const finished = books.slice(books.length - Math.ceil(books.length * share));
  const waiting = range(Math.ceil(left * share)).map((index) => {
    const book = underWay[index];
    if (book?.pageCount) return slotOf(book, Math.min(0.9, book.currentPage / book.pageCount));
    // The title only varies its height.
    const blank = {
      title: `${index} of ${target}`,
      pageCount: PAGES_PER_EMPTY_SLOT,
      coverColor: null,
    };
    return { ...slotOf(blank, 0), title: '' };
  });
  return [...finished.map((book) => slotOf(book, 1)), ...waiting];
}

/** Lays a year's goal out on shelves, at the largest scale at which their books fit the space. */
export function layOutGoal(
  progress: YearProgress,
  underWay: readonly Book[],
  space: { width: number; height: number },
): { shelves: GoalSlot[][]; scale: number } {
  const slots = slotsOf(progress, underWay);
  const shelvesAt = (scale: number): GoalSlot[][] => fillShelves(slots, space.width / scale);
  const fits = (scale: number): boolean =>
    shelvesAt(scale).length * SPINE_HEIGHT.max * scale <= space.height;
  const scale = SCALES.find(fits) ?? MIN_SCALE;
  return { shelves: shelvesAt(scale), scale };
}
