import { z } from 'zod';
import { changeResultSchema, syncedRecordSchema } from '../change';
import { endpoint } from '../endpoint';
import { LIMITS } from '../limits';

export const FIRST_CURSOR = '0';

export const pushChanges = endpoint({
  method: 'POST',
  path: '/api/sync',
  summary: 'Apply changes in order; a refused one blocks no other',
  access: 'reader',
  maxBytes: LIMITS.bytesPerPush,
  body: z.object({
    // Only the id is checked here, so that one malformed change is refused alone.
    changes: z.array(z.looseObject({ id: z.string().max(100) })).max(LIMITS.changesPerPush),
    cursor: z
      .string()
      .max(100)
      .optional()
      .describe('With a cursor from before a restore, nothing is applied and "reset" is true.'),
  }),
  reply: z.object({ results: z.array(changeResultSchema), reset: z.literal(true).optional() }),
});

export const pullRecords = endpoint({
  method: 'GET',
  path: '/api/sync',
  summary: 'The records that changed after a cursor',
  access: 'reader',
  query: z.object({ cursor: z.string().max(100).default(FIRST_CURSOR) }),
  reply: z.object({
    records: z.array(syncedRecordSchema),
    cursor: z.string(),
    more: z.boolean(),
    reset: z
      .literal(true)
      .optional()
      .describe('The database was restored: these records start over, and may lack recent work.'),
  }),
});
