import { range } from 'es-toolkit';
import type { SyncedRecord } from '../records/types';
import {
  numbersAfter,
  packChunks,
  readChunks,
  type KeyValueStorage,
  type Pause,
  type StagedWrite,
} from './storage';
import type { PageRange } from './storeHeader';

export const RECORDS_PREFIX = 'records/';

/** A write of one kind's pages, and the range that the manifest must then list for it. */
export interface StagedPages extends StagedWrite {
  entity: string;
  range: PageRange;
}

/**
 * One kind's records as the server last gave them, stored in pages of bounded size. Where two pages
 * hold a record, the later one counts.
 */
export class RecordPages<E extends string> {
  range: PageRange;
  private readonly prefix: string;
  private readonly pages = new Map<number, SyncedRecord<E>[]>();
  private readonly pageOf = new Map<string, number>();
  /** Pages that a crash left behind after they were dropped. */
  private leftovers: number[];

  /** Without `listed`, the pages are taken to be those that have keys. */
  constructor(
    readonly entity: E,
    allKeys: readonly string[],
    listed?: PageRange,
  ) {
    this.prefix = `${RECORDS_PREFIX}${entity}/`;
    const found = numbersAfter(this.prefix, allKeys);
    const [first = 0] = found;
    this.range = listed ?? { first, fresh: first, end: (found.at(-1) ?? -1) + 1 };
    this.leftovers = found.filter((page) => page < this.range.first);
  }

  /** Resolves to false if a page is missing or damaged. */
  async load(storage: KeyValueStorage, pause?: Pause): Promise<boolean> {
    const numbers = range(this.range.first, this.range.end);
    for (const page of await readChunks<SyncedRecord<E>>(storage, this.prefix, numbers, pause)) {
      this.remember([page]);
      await pause?.();
    }
    return this.pages.size === numbers.length;
  }

  get(id: string): SyncedRecord<E> | undefined {
    const page = this.pageOf.get(id);
    return page === undefined ? undefined : this.pages.get(page)?.find((other) => other.id === id);
  }

  /** Whether the record has been pulled since `stageReplacement`. */
  isFresh(id: string): boolean {
    return (this.pageOf.get(id) ?? -1) >= this.range.fresh;
  }

  all(): SyncedRecord<E>[] {
    return this.byPage().flat();
  }

  byPage(): SyncedRecord<E>[][] {
    if (this.range.first === this.range.fresh) return [...this.pages.values()];
    return [...this.pages].map(([page, records]) =>
      records.filter(({ id }) => this.pageOf.get(id) === page),
    );
  }

  /** The records as they were held before `stageReplacement`. */
  stale(): SyncedRecord<E>[] {
    return range(this.range.first, this.range.fresh).flatMap((page) => this.pages.get(page) ?? []);
  }

  /** A record stays in its page and a new one joins the last; what overflows opens new pages. */
  stage(records: readonly SyncedRecord<E>[]): StagedPages {
    const lastPage = Math.max(this.range.fresh, this.range.end - 1);
    const touched = new Map<number, Map<string, SyncedRecord<E>>>();
    for (const record of records) {
      const held = this.pageOf.get(record.id) ?? -1;
      const page = held >= this.range.fresh ? held : lastPage;
      const content =
        touched.get(page) ?? new Map(this.pages.get(page)?.map((other) => [other.id, other]));
      touched.set(page, content.set(record.id, record));
    }
    return this.stagePages(
      [...touched].map(([page, content]) => [page, [...content.values()]]),
      this.range,
    );
  }

  /** Empties the pages that could not be read. The caller has to pull their records again. */
  stageRepair(): StagedPages {
    const damaged = range(this.range.first, this.range.end).filter((page) => !this.pages.has(page));
    return this.stagePages(
      damaged.map((page) => [page, []]),
      this.range,
    );
  }

  /** From now on records go to new pages. The old ones stay until `stageDropStale`. */
  stageReplacement(): StagedPages {
    return this.stagePages([], { ...this.range, fresh: this.range.end });
  }

  stageDropStale(): StagedPages {
    return this.stagePages([], { ...this.range, first: this.range.fresh });
  }

  /** Keeps only these records, in full pages. */
  stageRewrite(records: SyncedRecord<E>[]): StagedPages {
    const { end } = this.range;
    return this.stagePages([[end, records]], { first: end, fresh: end, end });
  }

  private stagePages(contents: [number, SyncedRecord<E>[]][], from: PageRange): StagedPages {
    const next = { ...from };
    for (const [page] of contents) next.end = Math.max(next.end, page + 1);
    const entries: StagedWrite['entries'] = {};
    const rewritten = new Map<number, SyncedRecord<E>[]>();
    for (const [page, records] of contents) {
      const chunks = records.length > 0 ? packChunks(records) : [{ items: [], json: '[]' }];
      chunks.forEach(({ items, json }, index) => {
        const number = index === 0 ? page : next.end++;
        entries[this.prefix + number] = json;
        rewritten.set(number, items);
      });
    }
    const dropped = range(this.range.first, next.first);
    return {
      entity: this.entity,
      range: next,
      entries,
      obsoleteKeys: [...this.leftovers, ...dropped].map((page) => this.prefix + page),
      confirm: () => {
        this.range = next;
        this.leftovers = [];
        this.remember(rewritten);
        for (const page of dropped) this.forget(page);
      },
    };
  }

  private remember(pages: Iterable<[number, SyncedRecord<E>[]]>): void {
    for (const [page, records] of pages) {
      this.pages.set(page, records);
      for (const { id } of records) this.pageOf.set(id, page);
    }
  }

  private forget(page: number): void {
    for (const { id } of this.pages.get(page) ?? []) {
      if (this.pageOf.get(id) === page) this.pageOf.delete(id);
    }
    this.pages.delete(page);
  }
}
