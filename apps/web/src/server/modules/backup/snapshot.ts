import type { Row } from '../../platform/db/database';
import { sqliteFile } from '../../platform/db/open';
import type { Settings } from '../../platform/settings';

/** The database as it was at one instant, on a connection of its own that blocks no writer. */
export interface Snapshot {
  rowsOf(table: string): Iterable<Row> | AsyncIterable<Row>;
  close(): unknown;
}

export const openSnapshot = async (settings: Settings): Promise<Snapshot> =>
  settings.RAFTA_DATABASE_URL
    ? (await import('./postgresSnapshot')).postgresSnapshot(settings.RAFTA_DATABASE_URL)
    : (await import('./sqliteSnapshot')).sqliteSnapshot(sqliteFile(settings));
