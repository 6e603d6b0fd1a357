import * as z from 'zod';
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

const CODE_IN_LINK = /[?&]code=([A-Za-z\d-]+)/g;
const CAPITALS = /\b([A-Z\d]+(?:-[A-Z\d]+)*)\b/g;
// An invitation names its circle or sender in quotes, and that name may look like a code.
const QUOTED = /“[^“”]*”/g;

const bare = (code: string): string => code.replace(/[\s\u2010-\u2015-]/g, '').toUpperCase();

function findCode(text: string, length: number): string {
  const unquoted = text.replace(QUOTED, ' ');
  const found = (pattern: RegExp): string[] =>
    [...unquoted.matchAll(pattern)].map(([, code = '']) => bare(code));
  const fitting = found(CAPITALS).filter((code) => code.length === length);
  return found(CODE_IN_LINK).pop() ?? fitting.pop() ?? bare(text);
}

/** A code typed in any case, with spaces or dashes, or pasted with its link or whole invitation. */
export const typedCode = (length: number): z.ZodString =>
  z
    .string()
    .overwrite((text) => findCode(text, length))
    .length(length)
    .regex(/^[A-Z\d]+$/);

/** All that one reader learns of who another is. */
export const personSchema = z.object({ id, nickname: z.string() });
export type Person = z.infer<typeof personSchema>;

/** The query of a list that is searched and paged. `cursor` is the previous page's `next`. */
export const searchedPage = { q: text(200).optional(), cursor: text(100).optional() };
export const nextPage = z.string().nullable();
