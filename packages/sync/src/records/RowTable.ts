import { targetId, type RecordKind, type Reference } from './model';
import { rowReaderFor } from './readRow';
import type { FieldValues, SyncedRecord } from './types';

const NO_ROWS: readonly never[] = [];

class RowGroup<Row> {
  readonly byId = new Map<string, Row>();
  private cachedList: readonly Row[] | undefined;

  get list(): readonly Row[] {
    return (this.cachedList ??= [...this.byId.values()]);
  }

  set(id: string, row: Row | undefined): void {
    if (row) this.byId.set(id, row);
    else this.byId.delete(id);
    this.cachedList = undefined;
  }
}

const sameValues = (a: FieldValues, b: FieldValues): boolean =>
  Object.keys(b).every(
    (field) => a[field] === b[field] || JSON.stringify(a[field]) === JSON.stringify(b[field]),
  );

/** One kind's records in memory, with their rows indexed by what they refer to. */
export class RowTable<E extends string, Row extends FieldValues> {
  readonly records = new Map<string, SyncedRecord<E>>();
  readonly all = new RowGroup<Row>();
  /** Rises whenever a row changes. */
  version = 0;
  private readonly byTarget = new Map<string | null, RowGroup<Row>>();
  private readonly references: readonly Reference<E>[];
  private readonly readRow: ReturnType<typeof rowReaderFor>;

  constructor(kind: RecordKind<E>) {
    this.references = kind.references;
    this.readRow = rowReaderFor(kind);
  }

  referringTo(target: string | null): readonly Row[] {
    return this.byTarget.get(target)?.list ?? NO_ROWS;
  }

  countReferringTo(target: string | null): number {
    return this.byTarget.get(target)?.byId.size ?? 0;
  }

  /** A row whose values stay the same keeps its identity, so nothing is drawn again. */
  set(id: string, record: SyncedRecord<E> | undefined): void {
    if (record) this.records.set(id, record);
    else this.records.delete(id);

    const before = this.all.byId.get(id);
    const after = (record && this.readRow(record)) as Row | undefined;
    if (before === after || (before && after && sameValues(before, after))) return;

    const targets = this.targetsOf(after);
    for (const target of this.targetsOf(before)) {
      if (!targets.includes(target)) this.group(target).set(id, undefined);
    }
    for (const target of targets) this.group(target).set(id, after);
    this.all.set(id, after);
    this.version += 1;
  }

  /** `null` stands for the lack of a first reference. */
  private targetsOf(row: Row | undefined): readonly (string | null)[] {
    if (!row) return [];
    if (this.references.length === 0) return [null];
    return this.references
      .map(({ field }) => targetId(row, field))
      .filter((target, index) => target !== null || index === 0);
  }

  private group(target: string | null): RowGroup<Row> {
    let group = this.byTarget.get(target);
    if (!group) this.byTarget.set(target, (group = new RowGroup<Row>()));
    return group;
  }
}
