import type { Entity, SyncedRecord } from '@rafta/types';
import { parentIdIn, type RecordSource, type RecordStore } from './recordStore';

/** A record's new state. Without `record`, it is as if it had never been written. */
export interface Write {
  entity: Entity;
  id: string;
  record: SyncedRecord | undefined;
}

export const recordKey = (entity: Entity, id: string): string => `${entity}/${id}`;

/** Writes laid over a source and kept apart from it, to be stored together or not at all. */
export class Draft implements RecordStore {
  readonly writes = new Map<string, Write>();
  private readonly placedUnder = new Map<string, Set<string>>();

  constructor(private readonly source?: RecordSource) {}

  record(entity: Entity, id: string): SyncedRecord | undefined {
    const write = this.writes.get(recordKey(entity, id));
    return write ? write.record : this.source?.record(entity, id);
  }

  recordsUnder(entity: Entity, parentId: string): SyncedRecord[] {
    const ids = new Set(this.placedUnder.get(recordKey(entity, parentId)));
    for (const { id } of this.source?.recordsUnder(entity, parentId) ?? []) ids.add(id);
    return [...ids]
      .flatMap((id) => this.record(entity, id) ?? [])
      .filter((record) => parentIdIn(entity, record.fields) === parentId);
  }

  put(record: SyncedRecord): void {
    this.write({ entity: record.entity, id: record.id, record });
  }

  write(write: Write): void {
    this.writes.set(recordKey(write.entity, write.id), write);
    const parentId = parentIdIn(write.entity, write.record?.fields);
    if (parentId === null) return;
    const key = recordKey(write.entity, parentId);
    this.placedUnder.set(key, (this.placedUnder.get(key) ?? new Set<string>()).add(write.id));
  }
}
