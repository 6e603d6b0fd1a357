import { z } from 'zod';
import { instant } from '../fields';
import { CORE_ERRORS } from './core';

export const ERROR_STATUS = { ...CORE_ERRORS } as const;
export type ErrorCode = keyof typeof ERROR_STATUS;

export const errorReplySchema = z.object({
  error: z.object({ code: z.string(), message: z.string(), resetsAt: instant.optional() }),
});
export type ErrorReply = z.infer<typeof errorReplySchema>;
