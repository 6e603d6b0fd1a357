import { z } from 'zod';
import { id, text } from './fields';

export const PEOPLE_LIMITS = {
  /** The fewest readers behind any community figure. */
  group: 5,
  circlesPerReader: 20,
  membersPerCircle: 50,
  /** Shelves and single books that one reader shares with one circle. */
  sharesPerCircle: 1000,
  circleName: 60,
  borrowerName: 80,
  inviteCode: 8,
  reportText: 1000,
  reportedAnswer: 50_000,
} as const;

/** An invitation's code as people type it: in any case, with spaces or dashes. */
export const typedCode = (length: number): z.ZodString =>
  z
    .string()
    .overwrite((typed) => typed.replace(/[\s\u2010-\u2015-]/g, '').toUpperCase())
    .length(length)
    .regex(/^[A-Z\d]+$/);

/** All that one reader learns of who another is. */
export const personSchema = z.object({ id, nickname: z.string() });
export type Person = z.infer<typeof personSchema>;

/** The query of a list that is searched and paged. `cursor` is the previous page's `next`. */
export const searchedPage = { q: text(200).optional(), cursor: text(100).optional() };
export const nextPage = z.string().nullable();
