import { ENTITIES, type Entity, type Row, type SyncedRecord } from '@rafta/types';
import { earliestBooks } from '../plans';
import type { Write } from './Draft';
import type { Library, RowUpdate } from './library';
import type { RecordSource } from './recordStore';
import { RowTable } from './RowTable';
import { fieldStamp, NEVER_SET } from './stamps';

type Tables = { [E in Entity]: RowTable<E> };

const reordersBooks = (update: RowUpdate): boolean =>
  update.entity === 'book' && update.before?.addedAt !== update.after?.addedAt;

export class MemoryLibrary implements Library, RecordSource {
  private readonly tables = Object.fromEntries(
    ENTITIES.map((entity) => [entity, new RowTable(entity)]),
  ) as Tables;
  private readonly firstByCount = new Map<number, readonly string[]>();

  row<E extends Entity>(entity: E, id: string): Row<E> | undefined {
    return this.tables[entity].all.byId.get(id);
  }

  rows<E extends Entity>(entity: E): readonly Row<E>[] {
    return this.tables[entity].all.list;
  }

  children<E extends Entity>(entity: E, parentId: string | null): readonly Row<E>[] {
    return this.tables[entity].under(parentId);
  }

  count(entity: Entity, parentId?: string | null): number {
    const table = this.tables[entity];
    return parentId === undefined ? table.all.byId.size : table.countUnder(parentId);
  }

  firstBooks(count: number): readonly string[] {
    const ids = this.firstByCount.get(count) ?? earliestBooks(this.rows('book'), count);
    this.firstByCount.set(count, ids);
    return ids;
  }

  textStamp(entity: Entity, id: string): string {
    const record = this.record(entity, id);
    return record ? fieldStamp(record, 'text') : NEVER_SET;
  }

  /** Rises whenever a row of this entity changes. */
  version(entity: Entity): number {
    return this.tables[entity].version;
  }

  record(entity: Entity, id: string): SyncedRecord | undefined {
    return this.tables[entity].records.get(id);
  }

  recordsUnder(entity: Entity, parentId: string): SyncedRecord[] {
    return this.children(entity, parentId).flatMap(({ id }) => this.record(entity, id) ?? []);
  }

  /** Takes the writes in, and tells which rows they changed. */
  merge(writes: Iterable<Write>): RowUpdate[] {
    const updates: RowUpdate[] = [];
    for (const { entity, id, record } of writes) {
      const before = this.row(entity, id);
      this.tables[entity].set(id, record);
      const after = this.row(entity, id);
      if (after !== before) updates.push({ entity, before, after } as RowUpdate);
    }
    if (updates.some(reordersBooks)) this.firstByCount.clear();
    return updates;
  }
}
