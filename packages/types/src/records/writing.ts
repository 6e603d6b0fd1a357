import * as z from 'zod';
import { id, instant, page, text } from '../fields';
import { OF_BOOK, recordKind } from './kind';

export const TEXT_LIMITS = { quote: 2000, review: 3000, note: 20_000, feeling: 60 } as const;

export const quote = recordKind(
  { bookId: id, text: text(TEXT_LIMITS.quote).min(1), page: page.nullable(), createdAt: instant },
  { defaults: { page: null }, references: [OF_BOOK] },
);

export const note = recordKind(
  { bookId: id, text: text(TEXT_LIMITS.note).min(1), page: page.nullable(), createdAt: instant },
  { defaults: { page: null }, references: [OF_BOOK] },
);

/** One a book, under an id derived from the book's. */
export const review = recordKind(
  {
    bookId: id,
    feeling: text(TEXT_LIMITS.feeling),
    text: text(TEXT_LIMITS.review),
    stars: z.int().min(1).max(5).nullable(),
    updatedAt: instant,
  },
  { defaults: { feeling: '', text: '', stars: null }, references: [OF_BOOK] },
);
