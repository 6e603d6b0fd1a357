// A back row outlives its shelf where another device takes that away, so no reference ties the two.
// One that was deleted along with its shelf is listed, restored and emptied with it.
import { isAutoTrashed, isTrashed, type RecordSource } from '@rafta/sync';
import type { Entity, SyncedRecord } from '@rafta/types';

type Source = RecordSource<Entity>;

/** The trashed shelf that took this back row along. */
export function trashedFrontOf(source: Source, record: SyncedRecord): SyncedRecord | undefined {
  if (record.entity !== 'shelf' || !isAutoTrashed(record)) return undefined;
  const { behindId, bookcaseId } = record.fields;
  const front = source.record('shelf', String(behindId));
  return isTrashed(front) && front?.fields.bookcaseId === bookcaseId ? front : undefined;
}

/** The record, with the shelf or back row that went to the trash together with it. */
export function withOtherRow(source: Source, record: SyncedRecord): SyncedRecord[] {
  if (record.entity !== 'shelf') return [record];
  const front = trashedFrontOf(source, record) ?? record;
  const neighbours = source.referrers('shelf', String(front.fields.bookcaseId));
  return [front, ...neighbours.filter((each) => trashedFrontOf(source, each) === front)];
}
