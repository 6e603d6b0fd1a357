import type { Pause, SortedTables, TableChanges } from '@rafta/sync';
import { compact, groupBy, isEqual, range } from 'es-toolkit';
import type { Library, SearchText } from '../library';
import {
  adoptBlock,
  blockOfText,
  blocksOf,
  textOfBlock,
  type Block,
  type SearchedEntity,
} from '../search';

const ORDER_KEY = 'order';
/** A search reads every part, and each read has a cost of its own. */
const PART_CHARACTERS = 60_000;

const partKey = (name: string, part: number): string => `${name}/${String(part).padStart(5, '0')}`;

/** One kind's search blocks in a snapshot. Each is named by its first row, and cut into parts. */
export class KeptSearch {
  readonly table: string;
  private texts: SearchText[] | undefined;
  private stored = new Map<string, { block: Block; parts: number }>();

  constructor(private readonly entity: SearchedEntity) {
    this.table = `search/${entity}`;
  }

  /** May throw a `NotLoadedError`. */
  read(tables: SortedTables): SearchText[] {
    if (this.texts) return this.texts;
    const byName = groupBy(tables.range(this.table, ''), ([key]) => key.split('/')[0] ?? '');
    const order = (byName[ORDER_KEY]?.[0]?.[1] ?? []) as string[];
    return (this.texts = order.map((name) => byName[name]?.map(([, part]) => String(part)) ?? []));
  }

  /** Hands the stored blocks to the loaded rows that they were made from, so that none is folded again. */
  async adopt(library: Library, pause: Pause): Promise<void> {
    for (const text of this.texts ?? []) {
      const block = blockOfText(this.entity, text);
      const { ids } = block.labels();
      const rows = compact(ids.map((id) => library.row(this.entity, id)));
      if (rows.length === ids.length) adoptBlock(rows, block);
      this.stored.set(ids[0] ?? '', { block, parts: text.length });
      await pause();
    }
  }

  /** The entries that differ from those given last. */
  async changes(library: Library, pause: Pause): Promise<TableChanges> {
    const changes: TableChanges = new Map();
    const before = this.stored;
    const after: typeof before = new Map();
    for (const block of blocksOf(this.entity, library.rows(this.entity))) {
      const name = block.labels().ids[0] ?? '';
      let kept = before.get(name);
      if (kept?.block !== block) {
        const text = textOfBlock(block);
        const starts = range(0, text.length, PART_CHARACTERS);
        starts.forEach((start, part) =>
          changes.set(partKey(name, part), text.slice(start, start + PART_CHARACTERS)),
        );
        kept = { block, parts: starts.length };
        await pause();
      }
      after.set(name, kept);
    }
    for (const [name, { parts }] of before) {
      for (let part = after.get(name)?.parts ?? 0; part < parts; part++) {
        changes.set(partKey(name, part), undefined);
      }
    }
    const order = [...after.keys()];
    if (!isEqual(order, [...before.keys()])) changes.set(ORDER_KEY, order);
    [this.stored, this.texts] = [after, undefined];
    return changes;
  }
}
