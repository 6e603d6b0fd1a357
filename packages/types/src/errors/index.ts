import { z } from 'zod';
import { instant } from '../fields';
import { CORE_ERRORS } from './core';
import { CATALOGUE_ERRORS } from './catalogue';
import { LIBRARIAN_ERRORS } from './librarian';
import { ACCOUNT_ERRORS } from './account';
import { PEOPLE_ERRORS } from './people';

export const ERROR_STATUS = {
  ...CORE_ERRORS,
  ...PEOPLE_ERRORS,
  ...ACCOUNT_ERRORS,
  ...LIBRARIAN_ERRORS,
  ...CATALOGUE_ERRORS,
} as const;
export type ErrorCode = keyof typeof ERROR_STATUS;

export const errorReplySchema = z.object({
  error: z.object({ code: z.string(), message: z.string(), resetsAt: instant.optional() }),
});
export type ErrorReply = z.infer<typeof errorReplySchema>;
