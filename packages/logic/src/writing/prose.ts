import { z } from 'zod';

export type WritingProblem = 'empty' | 'tooLong' | 'notAPage';

/** Text pasted from a PDF may hold NUL or half a character, which no record can store. */
const UNSTORABLE = /[\0\ud800-\udfff]/gu;

export const typedProse = (limit: number): z.ZodString =>
  z
    .string()
    .overwrite((text) => text.replace(UNSTORABLE, '').trim())
    .max(limit, 'tooLong');
