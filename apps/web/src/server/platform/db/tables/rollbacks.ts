import { ENTITIES } from '@rafta/types';
import { pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { ofReader } from './ofReader';

/** Records that a device has sent back after a rollback. Any other device may yet send its copy. */
export const sentBackRecords = pgTable(
  'sent_back_records',
  {
    readerId: ofReader(),
    entity: text('entity', { enum: ENTITIES }).notNull(),
    id: text('id').notNull(),
    /** The latest stamp of `trashedAt` among the copies so far, or empty. */
    trashStamp: text('trash_stamp').notNull(),
  },
  (table) => [primaryKey({ columns: [table.readerId, table.id, table.entity] })],
);
