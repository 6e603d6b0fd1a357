import { existsSync } from 'node:fs';
import Sqlite from 'better-sqlite3';
import type { Row } from '../../platform/db/database';
import type { Snapshot } from './snapshot';

export function sqliteSnapshot(file: string): Snapshot {
  if (!existsSync(file)) throw new Error(`There is no database at ${file}. Set RAFTA_DATA_DIR.`);
  const handle = new Sqlite(file, { readonly: true }).exec('begin');
  return {
    rowsOf: (table) => handle.prepare<[], Row>(`select * from ${table}`).iterate(),
    close: () => handle.close(),
  };
}
