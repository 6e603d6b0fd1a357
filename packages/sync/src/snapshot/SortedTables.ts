import { chunk, limitAsync, union } from 'es-toolkit';
import {
  KEYS_PER_READ,
  packChunks,
  parseStored,
  type KeyValueStorage,
  type Pause,
} from '../replica/storage';
import { NotLoadedError } from './NotLoadedError';

/** A page is made with room to grow, so that an added entry seldom splits it. */
const NEW_PAGE_CHARACTERS = 20_000;
const MAX_PAGE_CHARACTERS = 30_000;
const ENTRIES_PER_STEP = 500;
const READS_AT_ONCE = 3;

export type Entry = [key: string, value: unknown];
/** A page holds the keys from its `start` up to that of the next. The first also holds any before. */
type PageRef = [start: string, page: number];
export type Directory = Record<string, PageRef[]>;

/** New values by key. `undefined` removes an entry. */
export type TableChanges = Map<string, unknown>;

export const pageKey = (page: number): string => `page/${page}`;

/** The index of the last item that begins with this key or one before it; 0 if there is none. */
function indexAt(sorted: readonly (Entry | PageRef)[], key: string): number {
  let [low, high] = [0, sorted.length];
  while (high - low > 1) {
    const middle = (low + high) >> 1;
    if ((sorted[middle] as Entry)[0] <= key) low = middle;
    else high = middle;
  }
  return low;
}

/** The items whose keys begin with `prefix`, and the one before them. */
const around = <Item extends Entry | PageRef>(sorted: readonly Item[], prefix: string): Item[] =>
  sorted.slice(indexAt(sorted, prefix), indexAt(sorted, `${prefix}\uffff`) + 1);

async function sortKeys(keys: string[], pause: Pause): Promise<string[]> {
  await pause();
  if (keys.length <= ENTRIES_PER_STEP) return keys.sort();
  const pivot = keys[keys.length >> 1] as string;
  const side = (belongs: (key: string) => boolean): Promise<string[]> =>
    sortKeys(keys.filter(belongs), pause);
  return (await side((key) => key < pivot)).concat(pivot, await side((key) => key > pivot));
}

/** The shortest start of `key` that sorts after `before`, which keeps the directory small. */
function boundary(before: string, key: string): string {
  let length = 1;
  while (key.slice(0, length) <= before) length++;
  return key.slice(0, length);
}

/** Stored maps, each sorted by key and cut into pages, so that a read or a change touches few of them. */
export class SortedTables {
  /** A page was missing or cut short. */
  isDamaged = false;
  private readonly texts = new Map<number, string | null>();
  private readonly fetching = new Map<number, Promise<void>>();
  private readonly parsed = new Map<number, Entry[]>();

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly onFetched?: () => void,
    /** Replaced whenever a page is added or removed. */
    public directory: Directory = {},
    public nextPage = 0,
  ) {}

  get isFetching(): boolean {
    return !this.isDamaged && this.texts.size < this.fetching.size;
  }

  /** In the order that they were first needed. */
  get pagesRead(): number[] {
    return [...this.parsed.keys()];
  }

  /** The entries whose keys begin with `prefix`, in order. May throw a `NotLoadedError`. */
  range(table: string, prefix: string): Entry[] {
    const pages = this.pagesOf(table, prefix);
    this.require(pages);
    const entries = pages.flatMap((page) => around(this.entriesOf(page), prefix));
    if (this.isDamaged) throw new NotLoadedError(Promise.resolve());
    return entries.filter(([key]) => key.startsWith(prefix));
  }

  /** The pages that may hold keys that begin with `prefix`. */
  pagesOf(table: string, prefix: string): number[] {
    return around(this.directory[table] ?? [], prefix).map(([, page]) => page);
  }

  /** Throws a `NotLoadedError` until these pages have been fetched. */
  require(pages: readonly number[]): void {
    if (!pages.every((page) => this.texts.has(page))) throw new NotLoadedError(this.fetch(pages));
  }

  /** Only a few reads run at a time, so that another caller's need not wait behind them all. */
  async fetch(pages: readonly number[]): Promise<void> {
    const unasked = pages.filter((page) => !this.fetching.has(page));
    const read = limitAsync((keys: string[]) => this.storage.getMany(keys), READS_AT_ONCE);
    for (const wanted of chunk(unasked, KEYS_PER_READ)) {
      const fetched = read(wanted.map(pageKey)).then(
        (texts) => wanted.forEach((page) => this.texts.set(page, texts[pageKey(page)] ?? null)),
        () => void (this.isDamaged = true),
      );
      for (const page of wanted) this.fetching.set(page, fetched);
      void fetched.then(this.onFetched);
    }
    await Promise.all(pages.flatMap((page) => this.fetching.get(page) ?? []));
  }

  forgetPages(): void {
    for (const cache of [this.texts, this.fetching, this.parsed]) cache.clear();
  }

  /** Gives `write` the new text of each page that changes, or null for one that is left empty. */
  async update(
    table: string,
    changes: TableChanges,
    write: (page: number, text: string | null) => Promise<void>,
    pause: Pause,
  ): Promise<void> {
    const refs = this.directory[table] ?? [];
    const keysByPage = new Map<PageRef | undefined, string[]>();
    for (const keys of chunk([...changes.keys()], ENTRIES_PER_STEP)) {
      for (const key of keys) {
        const ref = refs[indexAt(refs, key)];
        if (!keysByPage.get(ref)?.push(key)) keysByPage.set(ref, [key]);
      }
      await pause();
    }

    for (const [ref, changed] of keysByPage) {
      const held = new Map(ref && (await this.readPage(ref[1])));
      const valueOf = (key: string): unknown => (changes.has(key) ? changes : held).get(key);
      const keys = await sortKeys(ref ? union([...held.keys()], changed) : changed, pause);
      const made: PageRef[] = [];
      let last: string | undefined;
      for (const some of chunk(keys, ENTRIES_PER_STEP)) {
        const entries = some.map((key): Entry => [key, valueOf(key)]);
        for (const { items, json } of paginate(
          entries.filter(([, value]) => value !== undefined),
        )) {
          const next: PageRef =
            last === undefined
              ? ['', ref?.[1] ?? this.nextPage++]
              : [boundary(last, (items[0] as Entry)[0]), this.nextPage++];
          made.push(next);
          last = items.at(-1)?.[0];
          await write(next[1], json);
        }
        await pause();
      }
      if (ref && made.length === 0) await write(ref[1], null);
      if (made.length !== (ref ? 1 : 0)) this.replace(table, ref, made);
    }
  }

  private replace(table: string, ref: PageRef | undefined, made: PageRef[]): void {
    const refs = this.directory[table] ?? [];
    const index = ref ? refs.indexOf(ref) : 0;
    if (ref && made[0] && index > 0) made[0] = ref;
    const replaced = refs.slice(0, index).concat(made, refs.slice(index + 1));
    this.directory = { ...this.directory, [table]: replaced };
  }

  private async readPage(page: number): Promise<Entry[]> {
    return this.parse((await this.storage.getMany([pageKey(page)]))[pageKey(page)]);
  }

  private entriesOf(page: number): Entry[] {
    let entries = this.parsed.get(page);
    if (!entries) this.parsed.set(page, (entries = this.parse(this.texts.get(page))));
    return entries;
  }

  private parse(text: string | null | undefined): Entry[] {
    const entries = parseStored(text);
    if (Array.isArray(entries)) return entries as Entry[];
    this.isDamaged = true;
    return [];
  }
}

function paginate(entries: Entry[]): ReturnType<typeof packChunks<Entry>> {
  const pages = packChunks(entries, NEW_PAGE_CHARACTERS);
  const mayStayWhole = pages.length === 2 && packChunks(entries, MAX_PAGE_CHARACTERS);
  return mayStayWhole && mayStayWhole.length === 1 ? mayStayWhole : pages;
}
