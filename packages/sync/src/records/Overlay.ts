import { targetIds, type Model } from './model';
import type { RecordSource, RecordStore, SyncedRecord } from './types';

/** A record's new state. Without `record`, it is as if it had never been written. */
export interface Write<E extends string> {
  entity: E;
  id: string;
  record: SyncedRecord<E> | undefined;
}

export const recordKey = (entity: string, id: string): string => `${entity}/${id}`;

/** Writes laid over a source and kept apart from it, to be stored together or not at all. */
export class Overlay<E extends string> implements RecordStore<E> {
  readonly writes = new Map<string, Write<E>>();
  /** By kind and target. An id stays after its record has moved, so reads check again. */
  private readonly referrerIds = new Map<string, Set<string>>();

  constructor(
    private readonly model: Model<E>,
    private readonly source?: RecordSource<E>,
  ) {}

  record(entity: E, id: string): SyncedRecord<E> | undefined {
    const write = this.writes.get(recordKey(entity, id));
    return write ? write.record : this.source?.record(entity, id);
  }

  referrers(entity: E, targetId: string): SyncedRecord<E>[] {
    const ids = new Set(this.referrerIds.get(recordKey(entity, targetId)));
    for (const { id } of this.source?.referrers(entity, targetId) ?? []) ids.add(id);
    return [...ids]
      .flatMap((id) => this.record(entity, id) ?? [])
      .filter(({ fields }) => targetIds(this.model.kinds[entity], fields).includes(targetId));
  }

  written(): SyncedRecord<E>[] {
    return [...this.writes.values()].flatMap(({ record }) => record ?? []);
  }

  put(record: SyncedRecord<E>): void {
    this.write({ entity: record.entity, id: record.id, record });
  }

  write(write: Write<E>): void {
    this.writes.set(recordKey(write.entity, write.id), write);
    for (const targetId of targetIds(this.model.kinds[write.entity], write.record?.fields)) {
      const key = recordKey(write.entity, targetId);
      this.referrerIds.set(key, (this.referrerIds.get(key) ?? new Set<string>()).add(write.id));
    }
  }
}
