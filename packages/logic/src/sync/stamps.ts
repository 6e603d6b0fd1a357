import type { Change, SyncedRecord } from '@rafta/types';

/** The stamp of a field that only holds its default, which any change outranks. */
export const NEVER_SET = '';
export const OTHER_FIELDS = '*';

/** Stamps compare as text: the later instant wins, then the greater change id. */
export const stampOf = (change: Pick<Change, 'at' | 'id'>): string => `${change.at}/${change.id}`;

export function partsOf(stamp: string): Pick<Change, 'at' | 'id'> {
  const [at = '', id = ''] = stamp.split('/');
  return { at, id };
}

export const fieldStamp = (record: SyncedRecord, field: string): string =>
  record.stamps[field] ?? record.stamps[OTHER_FIELDS] ?? NEVER_SET;

/** Names the commonest stamp once, which halves a record. `text` stays named, for `base`. */
export function packStamps(byField: Record<string, string>): SyncedRecord['stamps'] {
  const uses = new Map<string, number>();
  let commonest = NEVER_SET;
  for (const stamp of Object.values(byField)) {
    const count = (uses.get(stamp) ?? 0) + 1;
    if (count > (uses.get(commonest) ?? 0)) commonest = stamp;
    uses.set(stamp, count);
  }
  const packed: SyncedRecord['stamps'] = { [OTHER_FIELDS]: commonest };
  for (const [field, stamp] of Object.entries(byField)) {
    if (stamp !== commonest || field === 'text') packed[field] = stamp;
  }
  return packed;
}

export const tombstoneStamps = (stamp: string): SyncedRecord['stamps'] => ({
  [OTHER_FIELDS]: stamp,
});

/** When the records were last changed, in epoch milliseconds. */
export function latestTime(records: readonly SyncedRecord[]): number {
  let latest = NEVER_SET;
  for (const { stamps } of records) {
    for (const stamp of Object.values(stamps)) if (stamp > latest) latest = stamp;
  }
  return latest === NEVER_SET ? 0 : Date.parse(partsOf(latest).at);
}
