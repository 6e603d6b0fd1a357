import * as z from 'zod';
import { endpoint } from '../endpoint';

/** What to fetch again: a pull, `/api/me`, or circles, loans, follows and notices. */
export const CHANGE_TOPICS = ['records', 'account', 'people'] as const;
export type ChangeTopic = (typeof CHANGE_TOPICS)[number];

/** Below the 30 seconds after which some proxies give up on a silent request. */
export const MAX_WATCH_SECONDS = 20;

export const watchChanges = endpoint({
  method: 'GET',
  path: '/api/changes',
  summary: `Wait up to ${MAX_WATCH_SECONDS} seconds for a change to anything that the reader sees`,
  access: 'reader',
  query: z.object({
    cursor: z
      .string()
      .max(200)
      .optional()
      .describe('From the last reply. Without it, the reply comes at once and names every topic.'),
  }),
  reply: z.object({ changed: z.array(z.enum(CHANGE_TOPICS)), cursor: z.string() }),
});
