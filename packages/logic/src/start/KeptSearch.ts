import { whenReadable, type Pause, type SortedTables, type TableChanges } from '@rafta/sync';
import { compact, isEqual, range } from 'es-toolkit';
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
  private readonly texts = new Map<string, SearchText>();
  private stored = new Map<string, { block: Block; parts: number }>();

  constructor(private readonly entity: SearchedEntity) {
    this.table = `search/${entity}`;
  }

  /** May throw a `NotLoadedError`. Each block is parsed only when it is reached. */
  read(tables: SortedTables): Iterable<SearchText> {
    tables.require(tables.pagesOf(this.table, ''));
    return this.textsOf(tables, this.names(tables));
  }

  /** Hands the stored blocks to the loaded rows that they were made from, so that none is folded again. */
  async adopt(tables: SortedTables, library: Library, pause: Pause): Promise<void> {
    await tables.fetch(tables.pagesOf(this.table, ''));
    const unlessDamaged = <Value>(read: () => Value): Promise<Value | undefined> =>
      whenReadable(() => (tables.isDamaged ? undefined : read()));
    for (const name of (await unlessDamaged(() => this.names(tables))) ?? []) {
      const text = await unlessDamaged(() => this.textOf(tables, name));
      if (!text) return;
      const block = blockOfText(this.entity, text);
      const { ids } = block.labels();
      const rows = compact(ids.map((id) => library.row(this.entity, id)));
      if (rows.length === ids.length) adoptBlock(rows, block);
      this.stored.set(name, { block, parts: text.length });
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
    this.stored = after;
    this.texts.clear();
    return changes;
  }

  private names(tables: SortedTables): string[] {
    return (tables.range(this.table, ORDER_KEY)[0]?.[1] ?? []) as string[];
  }

  private *textsOf(tables: SortedTables, names: string[]): Generator<SearchText> {
    for (const name of names) yield this.textOf(tables, name);
  }

  private textOf(tables: SortedTables, name: string): SearchText {
    const text =
      this.texts.get(name) ?? tables.range(this.table, `${name}/`).map(([, part]) => String(part));
    this.texts.set(name, text);
    return text;
  }
}
