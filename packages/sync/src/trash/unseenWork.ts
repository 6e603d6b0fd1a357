import { compact, difference, uniq } from 'es-toolkit';
import type { Model } from '../records/model';
import { fieldStamp, markOf } from '../records/stamps';
import { isLive, TRASH_FIELDS } from '../records/trashFields';
import type { RecordSource, SyncedRecord } from '../records/types';
import { contentsOf, detachedBy } from '../records/ownership';

// Clocks cannot tell whether a device had seen a change when it deleted something. So a trashed
// record lists the changes that it held on that device, each by the end of its id.

const SEPARATOR = ' ';
/** Keeps `seenAtTrash` within 50,000 characters. */
const MAX_MARKS = 7000;

/** The value of `seenAtTrash` for a record, its contents and the references to them. */
export function seenChanges<E extends string>(
  model: Model<E>,
  source: RecordSource<E>,
  record: SyncedRecord<E>,
): string | null {
  const hidden = [record, ...contentsOf(model, source, record)];
  const stamps = [
    ...hidden.flatMap((each) => Object.values(each.stamps)),
    ...detachedBy(model, source, hidden).map((each) => fieldStamp(each.record, each.field)),
  ];
  const marks = compact(uniq(stamps.map(markOf)));
  return marks.length > MAX_MARKS ? null : marks.join(SEPARATOR);
}

/** False where a client set `trashedAt` alone. */
export const listsSeenChanges = (trashed: SyncedRecord<string>): boolean =>
  'seenAtTrash' in trashed.fields &&
  fieldStamp(trashed, 'seenAtTrash') >= fieldStamp(trashed, 'trashedAt');

export interface UnseenWork<E extends string> {
  record: SyncedRecord<E>;
  fields: string[];
}

/** What has been written in a trashed record, or put on it, unseen by the device that trashed it. */
export function unseenWork<E extends string>(
  model: Model<E>,
  source: RecordSource<E>,
  trashed: SyncedRecord<E>,
): UnseenWork<E>[] {
  const { seenAtTrash } = trashed.fields;
  if (typeof seenAtTrash !== 'string' || !listsSeenChanges(trashed)) return [];
  const ownMarks = TRASH_FIELDS.map((field) => markOf(fieldStamp(trashed, field)));
  const seen = new Set(['', ...seenAtTrash.split(SEPARATOR), ...ownMarks]);
  const isUnseen = (stamp: string): boolean => !seen.has(markOf(stamp));

  const hidden = [trashed, ...contentsOf(model, source, trashed)];
  const attached = detachedBy(model, source, hidden)
    .filter(({ record, field }) => isLive(record) && isUnseen(fieldStamp(record, field)))
    .map(({ record, field }) => ({ record, fields: [field] }));
  return hidden
    .filter((record) => Object.values(record.stamps).some(isUnseen))
    .map((record) => ({
      record,
      fields: difference(Object.keys(record.fields), TRASH_FIELDS).filter((field) =>
        isUnseen(fieldStamp(record, field)),
      ),
    }))
    .filter(({ fields }) => fields.length > 0)
    .concat(attached);
}
