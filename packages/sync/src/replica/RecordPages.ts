import type { SyncedRecord } from '../records/types';
import { packChunks, readChunks, type KeyValueStorage, type StagedWrite } from './storage';

/** One kind's records as the server last gave them, stored in pages of bounded size. */
export class RecordPages<E extends string> {
  private readonly prefix: string;
  private readonly pages = new Map<number, SyncedRecord<E>[]>();
  private readonly pageOf = new Map<string, number>();
  private lastPage = 0;

  constructor(entity: E) {
    this.prefix = `records/${entity}/`;
  }

  async load(storage: KeyValueStorage, allKeys: readonly string[]): Promise<void> {
    this.remember(await readChunks(storage, allKeys, this.prefix));
  }

  get(id: string): SyncedRecord<E> | undefined {
    const page = this.pageOf.get(id);
    return page === undefined ? undefined : this.pages.get(page)?.find((other) => other.id === id);
  }

  all(): SyncedRecord<E>[] {
    return [...this.pages.values()].flat();
  }

  /** A record stays in its page and a new one joins the last; what overflows opens new pages. */
  stage(records: readonly SyncedRecord<E>[]): StagedWrite {
    const touched = new Map<number, Map<string, SyncedRecord<E>>>();
    for (const record of records) {
      const page = this.pageOf.get(record.id) ?? this.lastPage;
      const content =
        touched.get(page) ?? new Map(this.pages.get(page)?.map((held) => [held.id, held]));
      touched.set(page, content.set(record.id, record));
    }

    const entries: StagedWrite['entries'] = {};
    const rewritten = new Map<number, SyncedRecord<E>[]>();
    let { lastPage } = this;
    for (const [page, content] of touched) {
      packChunks(content.values()).forEach(({ items, json }, index) => {
        const number = index === 0 ? page : ++lastPage;
        entries[this.prefix + number] = json;
        rewritten.set(number, items);
      });
    }
    return { entries, confirm: () => this.remember(rewritten) };
  }

  stageClear(): StagedWrite {
    return {
      entries: Object.fromEntries([...this.pages.keys()].map((page) => [this.prefix + page, '[]'])),
      confirm: () => {
        this.pages.clear();
        this.pageOf.clear();
        this.lastPage = 0;
      },
    };
  }

  private remember(pages: Map<number, SyncedRecord<E>[]>): void {
    for (const [page, records] of pages) {
      this.pages.set(page, records);
      this.lastPage = Math.max(this.lastPage, page);
      for (const { id } of records) this.pageOf.set(id, page);
    }
  }
}
