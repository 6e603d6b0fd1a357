import * as z from 'zod';
import { changeResultSchema, syncedRecordSchema } from '../change';
import { endpoint } from '../endpoint';
import { id } from '../fields';
import { LIMITS } from '../limits';

export const FIRST_CURSOR = '0';

const MAX_CHARACTERS_PER_PAGE = 750_000;
const MAX_RECORDS_NAMED_PER_CHANGE = 10;

const cursor = z.string().max(200);
const flag = z.literal(true).optional();
const queryFlag = z.literal('true').optional();

export const pushChanges = endpoint({
  method: 'POST',
  path: '/api/sync',
  summary: 'Apply changes in order; a refused one blocks no other',
  access: 'reader',
  repeatable: true,
  maxBytes: LIMITS.bytesPerPush,
  body: z.object({
    // Only the id is checked here, so that one malformed change is refused alone.
    changes: z.array(z.looseObject({ id: z.string().max(100) })).max(LIMITS.changesPerPush),
    cursor: cursor
      .optional()
      .describe('If it no longer holds, nothing is applied and "reset" is true. Pull first.'),
    deleted: z
      .array(z.object({ entity: z.string().max(100), id }))
      .max(LIMITS.changesPerPush * MAX_RECORDS_NAMED_PER_CHANGE)
      .optional()
      .describe('Deleted records that the changes name, in case the server has forgotten them.'),
  }),
  reply: z.object({
    results: z.array(changeResultSchema),
    cursor: z.string().optional().describe('Replaces the cursor that was sent.'),
    reset: flag,
  }),
});

export const pullRecords = endpoint({
  method: 'GET',
  path: '/api/sync',
  summary: 'The records that changed after a cursor',
  access: 'reader',
  query: z.object({
    cursor: cursor.default(FIRST_CURSOR),
    size: z.coerce
      .number()
      .min(1)
      .max(MAX_CHARACTERS_PER_PAGE)
      .default(MAX_CHARACTERS_PER_PAGE)
      .describe('The page ends with the record that takes it past this many characters.'),
    restart: queryFlag.describe('Gives every record again, with the deletions since the cursor.'),
    waiting: queryFlag.describe('Says that the device still has changes to send.'),
  }),
  reply: z.object({
    records: z.array(syncedRecordSchema),
    cursor: z.string(),
    more: z.boolean(),
    reset: flag.describe('The cursor no longer holds. Records start over, and replace all others.'),
    rolledBack: flag.describe('With "reset": the server has lost writes that the cursor knew of.'),
  }),
});
