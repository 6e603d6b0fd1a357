import type { Overlay } from '../records/Overlay';
import type { RecordSource, SyncedRecord } from '../records/types';

/** What one save did to one record: all that undoing it takes. A new record has no `before`. */
export interface Revision<E extends string> {
  before?: SyncedRecord<E>;
  after: SyncedRecord<E>;
}

/** Call it before the overlay's writes reach `source`. */
export const revisionsOf = <E extends string>(
  source: RecordSource<E>,
  overlay: Overlay<E>,
): Revision<E>[] =>
  overlay.written().map((after) => ({ before: source.record(after.entity, after.id), after }));
