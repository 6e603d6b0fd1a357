import type { Model } from './model';
import type { Write } from './Overlay';
import { RowTable } from './RowTable';
import type { RecordSource, SyncedRecord } from './types';

/** The type of each kind's rows. A row is a live record's id and fields. */
export type RowTypes = Record<string, { readonly id: string }>;
export type EntityOf<Rows extends RowTypes> = keyof Rows & string;

/** Rows and lists are in no order, and keep their identity until they change. */
export interface RowReader<Rows extends RowTypes> {
  row<E extends EntityOf<Rows>>(entity: E, id: string): Rows[E] | undefined;
  rows<E extends EntityOf<Rows>>(entity: E): readonly Rows[E][];
  /**
   * The rows that refer to a record, through any of their references. Under `null` are those whose
   * first reference is empty.
   */
  children<E extends EntityOf<Rows>>(entity: E, targetId: string | null): readonly Rows[E][];
  /** How many `rows` or `children` there are, without listing them. */
  count(entity: EntityOf<Rows>, targetId?: string | null): number;
}

/** One row's change. A new row has no `before`, and a deleted one no `after`. */
export type RowUpdate<Rows extends RowTypes> = {
  [E in EntityOf<Rows>]: { entity: E; before: Rows[E] | undefined; after: Rows[E] | undefined };
}[EntityOf<Rows>];

type Tables<Rows extends RowTypes> = { [E in EntityOf<Rows>]: RowTable<EntityOf<Rows>, Rows[E]> };

/** Records in memory: as they merge (`RecordSource`), and as they are shown (`RowReader`). */
export class MemoryStore<Rows extends RowTypes>
  implements RowReader<Rows>, RecordSource<EntityOf<Rows>>
{
  private readonly tables = {} as Tables<Rows>;

  constructor(model: Model<EntityOf<Rows>>) {
    for (const entity of model.entities) {
      this.tables[entity] = new RowTable(model.kinds[entity]);
    }
  }

  row<E extends EntityOf<Rows>>(entity: E, id: string): Rows[E] | undefined {
    return this.tables[entity].all.byId.get(id);
  }

  rows<E extends EntityOf<Rows>>(entity: E): readonly Rows[E][] {
    return this.tables[entity].all.list;
  }

  children<E extends EntityOf<Rows>>(entity: E, targetId: string | null): readonly Rows[E][] {
    return this.tables[entity].referringTo(targetId);
  }

  count(entity: EntityOf<Rows>, targetId?: string | null): number {
    const table = this.tables[entity];
    return targetId === undefined ? table.all.byId.size : table.countReferringTo(targetId);
  }

  /** Rises whenever a row of this kind changes. */
  version(entity: EntityOf<Rows>): number {
    return this.tables[entity].version;
  }

  record(entity: EntityOf<Rows>, id: string): SyncedRecord<EntityOf<Rows>> | undefined {
    return this.tables[entity].records.get(id);
  }

  referrers(entity: EntityOf<Rows>, targetId: string): SyncedRecord<EntityOf<Rows>>[] {
    return this.children(entity, targetId).flatMap(({ id }) => this.record(entity, id) ?? []);
  }

  /** Stores the writes, and gives the rows that they changed. */
  merge(writes: Iterable<Write<EntityOf<Rows>>>): RowUpdate<Rows>[] {
    const updates: RowUpdate<Rows>[] = [];
    for (const { entity, id, record } of writes) {
      const before = this.row(entity, id);
      this.tables[entity].set(id, record);
      const after = this.row(entity, id);
      if (after !== before) updates.push({ entity, before, after });
    }
    return updates;
  }
}
