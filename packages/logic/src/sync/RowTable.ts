import type { Entity, FieldValues, Row, SyncedRecord } from '@rafta/types';
import { parentIdIn } from './recordStore';

const NO_ROWS: readonly never[] = [];

class RowGroup<E extends Entity> {
  readonly byId = new Map<string, Row<E>>();
  private listed: readonly Row<E>[] | undefined;

  get list(): readonly Row<E>[] {
    return (this.listed ??= [...this.byId.values()]);
  }

  set(id: string, row: Row<E> | undefined): void {
    if (row) this.byId.set(id, row);
    else this.byId.delete(id);
    this.listed = undefined;
  }
}

const sameValues = (a: FieldValues, b: FieldValues): boolean =>
  Object.keys(b).every(
    (field) => a[field] === b[field] || JSON.stringify(a[field]) === JSON.stringify(b[field]),
  );

/** One entity's records in memory, with their rows grouped by parent. */
export class RowTable<E extends Entity> {
  readonly records = new Map<string, SyncedRecord>();
  readonly all = new RowGroup<E>();
  /** Rises whenever a row changes. */
  version = 0;
  private readonly byParent = new Map<string | null, RowGroup<E>>();

  constructor(private readonly entity: E) {}

  under(parentId: string | null): readonly Row<E>[] {
    return this.byParent.get(parentId)?.list ?? NO_ROWS;
  }

  countUnder(parentId: string | null): number {
    return this.byParent.get(parentId)?.byId.size ?? 0;
  }

  /** A row whose values stay the same keeps its identity, so nothing is drawn again. */
  set(id: string, record: SyncedRecord | undefined): void {
    if (record) this.records.set(id, record);
    else this.records.delete(id);

    const before = this.all.byId.get(id);
    const after = record && !record.deleted ? ({ id, ...record.fields } as Row<E>) : undefined;
    if (before === after || (before && after && sameValues(before, after))) return;

    const from = before && this.groupOf(before);
    const to = after && this.groupOf(after);
    if (from !== to) from?.set(id, undefined);
    to?.set(id, after);
    this.all.set(id, after);
    this.version += 1;
  }

  private groupOf(row: Row<E>): RowGroup<E> {
    const parentId = parentIdIn(this.entity, row);
    let group = this.byParent.get(parentId);
    if (!group) this.byParent.set(parentId, (group = new RowGroup<E>()));
    return group;
  }
}
