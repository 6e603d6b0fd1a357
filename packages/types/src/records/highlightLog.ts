import * as z from 'zod';
import { id, instant, label, page, text } from '../fields';
import { recordKind } from './kind';

export const HIGHLIGHT_LOG_LIMITS = { entries: 100, sources: 20, opening: 4 } as const;

const count = z.int().min(0);

/** Enough to know a highlight again, also inside a longer one, without holding its text. */
const loggedHighlight = z.strictObject({
  isNote: z.boolean(),
  hash: count,
  length: count,
  opening: text(HIGHLIGHT_LOG_LIMITS.opening),
  page: page.nullable(),
  /** The e-reader's first and last location. */
  from: count.nullable(),
  to: count.nullable(),
  /** Epoch milliseconds. */
  time: count.nullable(),
});

export type LoggedHighlight = z.output<typeof loggedHighlight>;

/**
 * The highlights that one import gave a book. It outlasts the reader's edits and deletions, so
 * that a later import does not bring them back. `sources` are keys of the file's names for the book.
 */
export const highlightLog = recordKind(
  {
    bookId: id,
    sources: z.array(label(100)).max(HIGHLIGHT_LOG_LIMITS.sources),
    entries: z.array(loggedHighlight).max(HIGHLIGHT_LOG_LIMITS.entries),
    createdAt: instant,
  },
  {
    defaults: { sources: [], entries: [] },
    references: [{ field: 'bookId', entity: 'book', onDelete: 'cascade' }],
  },
);
