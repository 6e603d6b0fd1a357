import { ENTITIES } from '@rafta/types';
import { index, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { ofReader } from './ofReader';

/** When each trashed record is deleted for good, by the server's own clock. */
export const trashedRecords = pgTable(
  'trashed_records',
  {
    readerId: ofReader(),
    entity: text('entity', { enum: ENTITIES }).notNull(),
    id: text('id').notNull(),
    purgeAt: text('purge_at').notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.readerId, table.entity, table.id] }),
    index('trashed_records_by_purge').on(table.purgeAt),
  ],
);
