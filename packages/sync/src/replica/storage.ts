import { chunk } from 'es-toolkit';

/** Where a replica is stored, such as AsyncStorage. Each call must be atomic. */
export interface KeyValueStorage {
  getAllKeys(): Promise<string[]>;
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  setMany(entries: Record<string, string>): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
}

/** Long work awaits this between its steps, so that it holds up no frame. */
export type Pause = () => Promise<void> | void;

/** Entries to store, and what to remember once they are safely stored. */
export interface StagedWrite {
  entries: Record<string, string>;
  /** Keys that nothing reads any more. No call both sets and removes, so they go afterwards. */
  obsoleteKeys?: string[];
  confirm(): void;
}

/** Android cannot read back a value above 2 MB, and an edit rewrites one value, so they stay small. */
const CHARACTERS_PER_VALUE = 48_000;
export const KEYS_PER_READ = 16;
/** Older Android versions bind fewer than 1,000 values in one statement. */
const KEYS_PER_REMOVAL = 500;

export async function removeKeys(storage: KeyValueStorage, keys: string[]): Promise<void> {
  for (const batch of chunk(keys, KEYS_PER_REMOVAL)) await storage.removeMany(batch);
}

/** Stores the writes together or not at all. */
export async function storeWrites(storage: KeyValueStorage, writes: StagedWrite[]): Promise<void> {
  const entries = writes.flatMap((write) => Object.entries(write.entries));
  if (entries.length > 0) await storage.setMany(Object.fromEntries(entries));
  for (const write of writes) write.confirm();
  await removeKeys(
    storage,
    writes.flatMap((write) => write.obsoleteKeys ?? []),
  );
}

export interface Chunk<Item> {
  items: Item[];
  json: string;
}

/** Splits items into JSON arrays that each fit one stored value. */
export function packChunks<Item>(
  items: Iterable<Item>,
  characters = CHARACTERS_PER_VALUE,
): Chunk<Item>[] {
  const chunks: { items: Item[]; texts: string[]; size: number }[] = [];
  for (const item of items) {
    const text = JSON.stringify(item);
    let last = chunks.at(-1);
    if (!last || last.size > characters) {
      chunks.push((last = { items: [], texts: [], size: 0 }));
    }
    last.items.push(item);
    last.texts.push(text);
    last.size += text.length;
  }
  return chunks.map(({ items, texts }) => ({ items, json: `[${texts.join()}]` }));
}

/** A stored value, or nothing if it is missing or damaged. */
export function parseStored(text: string | null | undefined): unknown {
  try {
    return JSON.parse(text ?? '');
  } catch {
    return undefined;
  }
}

/** The numbers that follow `prefix` in these keys, in order. */
export const numbersAfter = (prefix: string, keys: readonly string[]): number[] =>
  keys
    .filter((key) => key.startsWith(prefix))
    .map((key) => Number(key.slice(prefix.length)))
    .sort((a, b) => a - b);

/** Reads chunks a few at a time. One that is missing or damaged is left out. */
export async function readChunks<Item>(
  storage: KeyValueStorage,
  prefix: string,
  numbers: readonly number[],
  pause?: Pause,
): Promise<Map<number, Item[]>> {
  const chunks = new Map<number, Item[]>();
  for (const batch of chunk(numbers, KEYS_PER_READ)) {
    const values = await storage.getMany(batch.map((number) => prefix + number));
    for (const number of batch) {
      const items = parseStored(values[prefix + number]);
      if (Array.isArray(items)) chunks.set(number, items as Item[]);
      await pause?.();
    }
  }
  return chunks;
}
