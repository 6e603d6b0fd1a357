import type { Change, SyncedRecord } from './types';

/** The stamp of a field that only holds its default, which any change outranks. */
export const NEVER_SET = '';
export const OTHER_FIELDS = '*';
/** Stands for an edit's time where there was no edit. */
export const START_OF_TIME = new Date(0).toISOString();
const MARK_LENGTH = 6;

/** Stamps compare as text: the later instant wins, then the greater change id. */
export const stampOf = (change: Pick<Change<string>, 'at' | 'id'>): string =>
  `${change.at}/${change.id}`;

export function parseStamp(stamp: string): Pick<Change<string>, 'at' | 'id'> {
  const parts = stamp.split('/', 2);
  return { at: parts[0] ?? '', id: parts[1] ?? '' };
}

/** The edit behind a stamp. Neither housekeeping nor the server's correction of a time changes it. */
export const editIdOf = (stamp: string): string => parseStamp(stamp).id;

/** A short name for that edit. Empty for a field that no reader has edited. */
export const markOf = (stamp: string): string => editIdOf(stamp).slice(-MARK_LENGTH);

export function fieldStamp(record: SyncedRecord<string> | undefined, field: string): string {
  // An older version's record lacks the newer fields, and `*` does not stand for those.
  if (!record || !(record.deleted || field in record.fields)) return NEVER_SET;
  return record.stamps[field] ?? record.stamps[OTHER_FIELDS] ?? NEVER_SET;
}

/** Stores the commonest stamp once, under `*`, which halves a record's size. */
export function packStamps(
  byField: Record<string, string>,
  alwaysNamed?: string,
): Record<string, string> {
  const uses = new Map<string, number>();
  let commonest = NEVER_SET;
  let mostUses = 0;
  for (const stamp of Object.values(byField)) {
    const count = (uses.get(stamp) ?? 0) + 1;
    if (count > mostUses) {
      commonest = stamp;
      mostUses = count;
    }
    uses.set(stamp, count);
  }
  const packed: Record<string, string> = { [OTHER_FIELDS]: commonest };
  for (const field in byField) {
    const stamp = byField[field]!;
    if (stamp !== commonest || field === alwaysNamed) packed[field] = stamp;
  }
  return packed;
}

/** When the records were last changed, in epoch milliseconds. */
export function latestTime(records: readonly SyncedRecord<string>[]): number {
  let latest = NEVER_SET;
  for (const { stamps } of records) {
    for (const stamp of Object.values(stamps)) if (stamp > latest) latest = stamp;
  }
  return latest === NEVER_SET ? 0 : Date.parse(parseStamp(latest).at);
}
