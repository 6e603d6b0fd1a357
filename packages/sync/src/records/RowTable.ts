import { groupsOf, targetId, targetIds, type RecordKind } from './model';
import { rowReaderFor } from './readRow';
import { isTrashed } from './trashFields';
import type { FieldValues, SyncedRecord } from './types';

const NO_ROWS: readonly never[] = [];

/** A symbol, so that it reaches no file or edit that is made from a row. */
const DETACHED_FROM = Symbol('detachedFrom');
type Values = FieldValues & { [DETACHED_FROM]?: FieldValues };

/** The hidden row that this row refers to, where it shows an empty reference instead. */
export const detachedFrom = (row: Values): FieldValues | undefined => row[DETACHED_FROM];

export const asDetachedFrom = (row: Values, hidden: FieldValues): Values =>
  Object.assign(row, { [DETACHED_FROM]: hidden });

const sameValues = (a: Values, b: Values): boolean =>
  detachedFrom(a) === detachedFrom(b) &&
  Object.keys(b).every(
    (field) => a[field] === b[field] || JSON.stringify(a[field]) === JSON.stringify(b[field]),
  );

const isUnchanged = (before: Values | undefined, after: Values | undefined): boolean =>
  before && after ? sameValues(before, after) : before === after;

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

/** Why a record has no row to show: it is deleted, or this hidden row stands in its place. */
type Absence = FieldValues | 'deleted' | undefined;

/** One kind's records in memory, with their rows indexed by what they refer to. */
export class RowTable<E extends string, Row extends FieldValues> {
  readonly records = new Map<string, SyncedRecord<E>>();
  readonly all = new RowGroup<Row>();
  readonly hidden = new RowGroup<Row & { trashedAt: string | null }>();
  /** Rises whenever a row or a hidden record changes. */
  version = 0;
  /** Rises only for hidden records, and those that refer to one. */
  trashVersion = 0;
  private readonly byTarget = new Map<string | null, RowGroup<Row>>();
  /** What `byTarget` lacks: the ids of hidden and detached rows, by their records' targets. */
  private readonly maskedByTarget = new Map<string, Set<string>>();
  private readonly readRow: ReturnType<typeof rowReaderFor>;

  constructor(
    private readonly kind: RecordKind<E>,
    private readonly absenceOfTarget: (entity: E, id: string) => Absence,
  ) {
    this.readRow = rowReaderFor(kind);
  }

  referringTo(target: string | null): readonly Row[] {
    return this.byTarget.get(target)?.list ?? NO_ROWS;
  }

  countReferringTo(target: string | null): number {
    return this.byTarget.get(target)?.byId.size ?? 0;
  }

  /** Hidden and detached ones too. */
  recordsReferringTo(target: string): SyncedRecord<E>[] {
    const shown = this.byTarget.get(target)?.byId;
    const masked = this.maskedByTarget.get(target);
    if (!shown?.size && !masked) return [];
    const ids = new Set([...(shown?.keys() ?? []), ...(masked ?? [])]);
    return [...ids].flatMap((id) => this.records.get(id) ?? []);
  }

  absenceOf(id: string): Absence {
    return this.records.get(id)?.deleted ? 'deleted' : this.hidden.byId.get(id);
  }

  /** A row whose values stay the same keeps its identity, so nothing is drawn again. */
  set(id: string, record: SyncedRecord<E> | undefined): void {
    const previous = this.records.get(id);
    if (previous) this.unmask(previous);
    if (record) this.records.set(id, record);
    else this.records.delete(id);
    const row: Values | undefined = record && this.readRow(record);
    if (!record || !row) {
      this.setShown(id, undefined);
      return this.setHidden(id, undefined);
    }

    let isHidden = isTrashed(record);
    let isDetached = false;
    for (const { entity, field, onDelete } of this.kind.references) {
      const target = targetId(row, field);
      const absence = target !== null && this.absenceOfTarget(entity, target);
      if (!absence) continue;
      if (onDelete === 'cascade') {
        isHidden = true;
      } else {
        isDetached = true;
        row[field] = null;
        if (absence !== 'deleted') row[DETACHED_FROM] ??= absence;
      }
    }
    if (isHidden || isDetached) this.mask(record);
    this.setShown(id, isHidden ? undefined : (row as Row));
    this.setHidden(
      id,
      isHidden ? { ...row, trashedAt: record.fields.trashedAt ?? null } : undefined,
    );
  }

  private setShown(id: string, after: Row | undefined): void {
    const before = this.all.byId.get(id);
    if (isUnchanged(before, after)) return;

    const targets = groupsOf(this.kind, after);
    for (const target of groupsOf(this.kind, before)) {
      if (!targets.includes(target)) this.group(target).set(id, undefined);
    }
    for (const target of targets) this.group(target).set(id, after);
    this.all.set(id, after);
    this.version += 1;
  }

  private setHidden(id: string, after: Values | undefined): void {
    const before = this.hidden.byId.get(id);
    if (!before && !after) return;
    this.version += 1;
    this.trashVersion += 1;
    if (!isUnchanged(before, after)) this.hidden.set(id, after as typeof before);
  }

  private mask({ id, fields }: SyncedRecord<E>): void {
    for (const target of targetIds(this.kind, fields)) {
      this.trashVersion += 1;
      this.maskedByTarget.set(
        target,
        (this.maskedByTarget.get(target) ?? new Set<string>()).add(id),
      );
    }
  }

  private unmask({ id, fields }: SyncedRecord<E>): void {
    for (const target of targetIds(this.kind, fields)) {
      const ids = this.maskedByTarget.get(target);
      if (!ids?.delete(id)) continue;
      this.trashVersion += 1;
      if (ids.size === 0) this.maskedByTarget.delete(target);
    }
  }

  private group(target: string | null): RowGroup<Row> {
    let group = this.byTarget.get(target);
    if (!group) this.byTarget.set(target, (group = new RowGroup<Row>()));
    return group;
  }
}
