import { SYNC_MODEL } from '@rafta/logic/sync';
import { fieldStamp, listsSeenChanges, Overlay, seenChanges } from '@rafta/sync';
import type { SyncedRecord } from '@rafta/types';
import { partition } from 'es-toolkit';
import type { RecordWrite } from '../../platform/context';
import type { Queries } from '../../platform/db/database';
import { HOUR } from '../../platform/services/clock';
import { loadWithContents, trashedIn } from './trashedIn';

/** Fills in `seenAtTrash` with what the server holds, for a client that sent only `trashedAt`. */
async function withSeenChanges(
  tx: Queries,
  write: RecordWrite,
  trashed: readonly SyncedRecord[],
): Promise<SyncedRecord[]> {
  if (trashed.length === 0) return [];
  const source = new Overlay(SYNC_MODEL, await loadWithContents(tx, write.readerId, trashed));
  for (const record of write.records) source.put(record);
  return trashed.map((record) => ({
    ...record,
    fields: { ...record.fields, seenAtTrash: seenChanges(SYNC_MODEL, source, record) },
    stamps: { ...record.stamps, seenAtTrash: fieldStamp(record, 'trashedAt') },
  }));
}

/**
 * The 30 days start when the server hears of the deletion, and again whenever work arrives in the
 * deleted record. Devices count the days left from `trashedAt`, so it is moved to that moment.
 */
export async function correctTrash(tx: Queries, write: RecordWrite): Promise<SyncedRecord[]> {
  if (write.byServer) return [];
  const [complete, bare] = partition(trashedIn(write), listsSeenChanges);
  const isOff = ({ fields }: SyncedRecord): boolean =>
    !write.mirrored && Math.abs(Date.parse(String(fields.trashedAt)) - write.now) > HOUR;
  const trashedAt = new Date(write.now).toISOString();
  return [...complete.filter(isOff), ...(await withSeenChanges(tx, write, bare))].map((record) =>
    isOff(record) ? { ...record, fields: { ...record.fields, trashedAt } } : record,
  );
}
