import { sumBy } from 'es-toolkit';
import type { Model } from './model';
import type { Write } from './Overlay';
import { RowTable } from './RowTable';
import type { RecordSource, SyncedRecord } from './types';

/** The type of each kind's rows. A row is a live record's id and fields. */
export type RowTypes = Record<string, { readonly id: string }>;
export type EntityOf<Rows extends RowTypes> = keyof Rows & string;

/** A row that the trash hides. `trashedAt` is null where it only belongs to a trashed record. */
export type Hidden<Row> = Row & { readonly trashedAt: string | null };

/**
 * Rows and lists are in no order, and keep their identity until they change. Only `hiddenRow` and
 * `hiddenRows` give what the trash hides.
 */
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
  hiddenRow<E extends EntityOf<Rows>>(entity: E, id: string): Hidden<Rows[E]> | undefined;
  hiddenRows<E extends EntityOf<Rows>>(entity: E): readonly Hidden<Rows[E]>[];
}

/** One row's change. A new or restored row has no `before`; a hidden or deleted one no `after`. */
export type RowUpdate<Rows extends RowTypes> = {
  [E in EntityOf<Rows>]: { entity: E; before: Rows[E] | undefined; after: Rows[E] | undefined };
}[EntityOf<Rows>];

type Tables<Rows extends RowTypes> = { [E in EntityOf<Rows>]: RowTable<EntityOf<Rows>, Rows[E]> };

/** Records in memory: as they merge (`RecordSource`), and as they are shown (`RowReader`). */
export class MemoryStore<Rows extends RowTypes>
  implements RowReader<Rows>, RecordSource<EntityOf<Rows>>
{
  private readonly tables = {} as Tables<Rows>;

  constructor(readonly model: Model<EntityOf<Rows>>) {
    for (const entity of model.entities) {
      this.tables[entity] = new RowTable(model.kinds[entity], (target, id) =>
        this.tables[target].absenceOf(id),
      );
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

  hiddenRow<E extends EntityOf<Rows>>(entity: E, id: string): Hidden<Rows[E]> | undefined {
    return this.tables[entity].hidden.byId.get(id);
  }

  hiddenRows<E extends EntityOf<Rows>>(entity: E): readonly Hidden<Rows[E]>[] {
    return this.tables[entity].hidden.list;
  }

  /** Rises whenever a row of this kind changes, hidden or not. */
  version(entity: EntityOf<Rows>): number {
    return this.tables[entity].version;
  }

  /** Rises whenever a record enters or leaves the trash, or changes while it is hidden or detached. */
  get trashVersion(): number {
    return sumBy(this.model.entities, (entity) => this.tables[entity].trashVersion);
  }

  record(entity: EntityOf<Rows>, id: string): SyncedRecord<EntityOf<Rows>> | undefined {
    return this.tables[entity].records.get(id);
  }

  referrers(entity: EntityOf<Rows>, targetId: string): SyncedRecord<EntityOf<Rows>>[] {
    return this.tables[entity].recordsReferringTo(targetId);
  }

  /** Stores the writes, and gives the rows that they changed. */
  merge(writes: Iterable<Write<EntityOf<Rows>>>): RowUpdate<Rows>[] {
    const updates: RowUpdate<Rows>[] = [];
    for (const write of writes) this.store(write, updates);
    return updates;
  }

  private store({ entity, id, record }: Write<EntityOf<Rows>>, updates: RowUpdate<Rows>[]): void {
    const table = this.tables[entity];
    const before = this.row(entity, id);
    const absence = table.absenceOf(id);
    table.set(id, record);
    const after = this.row(entity, id);
    if (after !== before) updates.push({ entity, before, after });
    if (table.absenceOf(id) === absence) return;

    for (const { entity: referring } of this.model.kinds[entity].referencedBy) {
      for (const referrer of this.referrers(referring, id)) {
        this.store({ entity: referring, id: referrer.id, record: referrer }, updates);
      }
    }
  }
}
