import { chunk, memoize, uniq } from 'es-toolkit';
import type { EntityOf, RowReader, RowTypes } from '../records/MemoryStore';
import { groupsOf, type Model, type RecordKind } from '../records/model';
import { rowReaderFor } from '../records/readRow';
import { asDetachedFrom, detachedFrom } from '../records/RowTable';
import type { FieldValues } from '../records/types';
import type { Pause } from '../replica/storage';
import type { Entry, SortedTables, TableChanges } from './SortedTables';

// Each kind has three tables. `rows` is keyed by target and id, so that a record's children lie
// together. `targets` leads from an id to that key, and `counts` from a target to its number of rows.

const ROWS_PER_STEP = 100;

type StoredRow = [fields: FieldValues, detachedFrom?: FieldValues];
type Row = RowTypes[string];

const groupKey = (target: string | null = null): string => `${target ?? ''}/`;

function storedRow({ defaults }: RecordKind<string>, row: FieldValues): StoredRow {
  const fields: FieldValues = {};
  for (const name in row)
    if (name !== 'id' && row[name] !== defaults[name]) fields[name] = row[name];
  const from = detachedFrom(row);
  return from ? [fields, from] : [fields];
}

/** The entries that put these updates' rows where they now belong, wherever they were stored before. */
export async function rowChanges<Rows extends RowTypes>(
  library: RowReader<Rows> & { model: Model<EntityOf<Rows>> },
  entity: EntityOf<Rows>,
  updates: readonly { before?: Row; after?: Row }[],
  pause: Pause,
): Promise<[table: string, TableChanges][]> {
  const kind = library.model.kinds[entity];
  const [rows, targets, counts] = [new Map(), new Map(), new Map()] as const;
  for (const some of chunk(updates, ROWS_PER_STEP)) {
    for (const { before, after } of some) {
      const id = (before ?? after)?.id ?? '';
      const row = library.row(entity, id);
      const [left, joined] = [groupsOf(kind, before), groupsOf(kind, row)];
      for (const target of [...left, ...joined]) {
        const key = groupKey(target);
        rows.set(key + id, row && joined.includes(target) ? storedRow(kind, row) : undefined);
        counts.set(key, library.count(entity, target) || undefined);
      }
      targets.set(id, row && groupKey(joined[0]));
    }
    await pause();
  }
  return Object.entries({ rows, targets, counts }).map(([name, changes]) => [
    `${name}/${entity}`,
    changes,
  ]);
}

/** Reads the rows that `rowChanges` stored. Any read may throw a `NotLoadedError`. */
export class SnapshotRows<Rows extends RowTypes> {
  private readonly byId = new Map<string, FieldValues>();
  private readonly lists = new Map<string, FieldValues[]>();
  private readonly readerOf = memoize((entity: EntityOf<Rows>) =>
    rowReaderFor(this.model.kinds[entity]),
  );

  constructor(
    private readonly model: Model<EntityOf<Rows>>,
    private readonly tables: SortedTables,
  ) {}

  row<E extends EntityOf<Rows>>(entity: E, id: string): Rows[E] | undefined {
    const known = this.byId.get(`${entity}/${id}`);
    if (known) return known as Rows[E];
    const group = this.valueAt(`targets/${entity}`, id);
    const [entry] =
      typeof group === 'string' ? this.tables.range(`rows/${entity}`, group + id) : [];
    return entry && (this.rowOf(entity, entry) as Rows[E]);
  }

  /** A record's children or, without `targetId`, all rows. */
  list<E extends EntityOf<Rows>>(entity: E, targetId?: string | null): readonly Rows[E][] {
    const prefix = targetId === undefined ? '' : groupKey(targetId);
    let list = this.lists.get(`${entity}/${prefix}`);
    list ??= uniq(
      this.tables.range(`rows/${entity}`, prefix).map((entry) => this.rowOf(entity, entry)),
    );
    this.lists.set(`${entity}/${prefix}`, list);
    return list as Rows[E][];
  }

  countChildren(entity: EntityOf<Rows>, targetId: string | null): number {
    return Number(this.valueAt(`counts/${entity}`, groupKey(targetId)) ?? 0);
  }

  private valueAt(table: string, key: string): unknown {
    return this.tables.range(table, key).find(([found]) => found === key)?.[1];
  }

  private rowOf(entity: EntityOf<Rows>, [key, value]: Entry): FieldValues {
    const id = key.slice(key.indexOf('/') + 1);
    let row = this.byId.get(`${entity}/${id}`);
    if (row) return row;
    const [fields, from] = value as StoredRow;
    row = this.readerOf(entity)({ id, fields }) as FieldValues;
    this.byId.set(`${entity}/${id}`, from ? asDetachedFrom(row, from) : row);
    return row;
  }
}
