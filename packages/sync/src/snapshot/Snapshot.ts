import * as z from 'zod';
import { parseStored, removeKeys, type KeyValueStorage, type Pause } from '../replica/storage';
import { pageKey, SortedTables, type Directory, type TableChanges } from './SortedTables';

const HEAD_KEY = 'head';
const DIRECTORY_KEY = 'directory';
const FIRST_PAGES_KEY = 'first-pages';
const MAX_FIRST_PAGES = 48;
const SMALL_TABLE_PAGES = 4;
const PAGES_PER_WRITE = 16;

const headSchema = z.object({ state: z.string(), nextPage: z.int(), summary: z.unknown() });

/** With no earlier start to go by, the smallest tables: the others are reached through them. */
const likelyPages = (directory: Directory): number[] =>
  Object.values(directory)
    .filter((refs) => refs.length <= SMALL_TABLE_PAGES)
    .flatMap((refs) => refs.map(([, page]) => page))
    .slice(0, MAX_FIRST_PAGES);

/** What one write changes: entries by table, and a few values that are read with the head. */
export interface SnapshotChanges<Summary> {
  tables: Map<string, TableChanges>;
  summary: Summary;
}

/**
 * What has been derived from a replica, kept for the next start. It holds only while its `state` is
 * the replica's. A write removes the state first and sets it last, so a crash leaves none.
 */
export class Snapshot<Summary> {
  tables: SortedTables;
  head: { state: string; summary: Summary } | undefined;
  private storedDirectory: Directory | undefined;

  private constructor(private readonly storage: KeyValueStorage) {
    this.tables = new SortedTables(storage);
  }

  /** Never fails: a snapshot that cannot be read has no head. */
  static async open<Summary>(
    storage: KeyValueStorage,
    onFetched?: () => void,
  ): Promise<Snapshot<Summary>> {
    const snapshot = new Snapshot<Summary>(storage);
    const keys = [HEAD_KEY, DIRECTORY_KEY, FIRST_PAGES_KEY];
    const [stored, directory, firstPages] = await storage.getMany(keys).then(
      (texts) => keys.map((key) => parseStored(texts[key])),
      () => [],
    );
    const head = stored ? headSchema.safeParse(stored).data : undefined;
    if (!head || !directory) return snapshot;
    snapshot.head = { state: head.state, summary: head.summary as Summary };
    snapshot.storedDirectory = directory as Directory;
    snapshot.tables = new SortedTables(storage, onFetched, snapshot.storedDirectory, head.nextPage);
    await snapshot.tables.fetch(
      Array.isArray(firstPages) ? firstPages : likelyPages(snapshot.storedDirectory),
    );
    return snapshot;
  }

  /** The next `open` fetches the pages that have been read so far, in one call. */
  rememberFirstPages(): Promise<void> {
    const pages = this.tables.pagesRead.slice(0, MAX_FIRST_PAGES);
    return this.storage.setMany({ [FIRST_PAGES_KEY]: JSON.stringify(pages) });
  }

  async clear(): Promise<void> {
    this.head = undefined;
    this.tables = new SortedTables(this.storage);
    const keys = await this.storage.getAllKeys();
    if (keys.length > 0) await removeKeys(this.storage, [HEAD_KEY, ...keys]);
  }

  /** `stateNow` is asked at the end. It gives nothing if the changes have been overtaken by others. */
  async write(
    { tables, summary }: SnapshotChanges<Summary>,
    stateNow: () => string | undefined,
    pause: Pause,
  ): Promise<void> {
    const unwritten: [string, string][] = [];
    const emptied: string[] = [];
    const flush = (head = ''): Promise<void> =>
      this.storage.setMany({ ...Object.fromEntries(unwritten.splice(0)), [HEAD_KEY]: head });
    async function writePage(page: number, text: string | null): Promise<void> {
      if (text === null) emptied.push(pageKey(page));
      else if (unwritten.push([pageKey(page), text]) === PAGES_PER_WRITE) await flush();
    }

    this.head = undefined;
    for (const [table, changes] of tables)
      await this.tables.update(table, changes, writePage, pause);
    const { directory, nextPage, isDamaged } = this.tables;
    if (directory !== this.storedDirectory)
      unwritten.push([DIRECTORY_KEY, JSON.stringify(directory)]);
    const state = isDamaged ? undefined : stateNow();
    await flush(state && JSON.stringify({ state, nextPage, summary }));
    this.storedDirectory = directory;
    if (state) this.head = { state, summary };
    await removeKeys(this.storage, emptied);
  }
}
