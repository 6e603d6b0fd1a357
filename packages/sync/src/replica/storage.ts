/** Where a replica is stored, such as AsyncStorage. Each call must be atomic. */
export interface KeyValueStorage {
  getAllKeys(): Promise<string[]>;
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  setMany(entries: Record<string, string>): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
}

/** Entries to store, and what to remember once they are safely stored. */
export interface StagedWrite {
  entries: Record<string, string>;
  confirm(): void;
}

/** Android cannot read back a value above 2 MB, and an edit rewrites one value, so they stay small. */
const CHARACTERS_PER_VALUE = 48_000;
const KEYS_PER_READ = 50;

export interface Chunk<Item> {
  items: Item[];
  json: string;
}

/** Splits items into JSON arrays that each fit one stored value. */
export function packChunks<Item>(items: Iterable<Item>): Chunk<Item>[] {
  const chunks: { items: Item[]; texts: string[]; size: number }[] = [];
  for (const item of items) {
    const text = JSON.stringify(item);
    let chunk = chunks.at(-1);
    if (!chunk || chunk.size > CHARACTERS_PER_VALUE) {
      chunks.push((chunk = { items: [], texts: [], size: 0 }));
    }
    chunk.items.push(item);
    chunk.texts.push(text);
    chunk.size += text.length;
  }
  return chunks.map((chunk) => ({ items: chunk.items, json: `[${chunk.texts.join()}]` }));
}

/** Reads the chunks stored as `prefix` and a number, in order and a few at a time. */
export async function readChunks<Item>(
  storage: KeyValueStorage,
  allKeys: readonly string[],
  prefix: string,
): Promise<Map<number, Item[]>> {
  const numbers = allKeys
    .filter((key) => key.startsWith(prefix))
    .map((key) => Number(key.slice(prefix.length)))
    .sort((a, b) => a - b);
  const chunks = new Map<number, Item[]>();
  for (let start = 0; start < numbers.length; start += KEYS_PER_READ) {
    const batch = numbers.slice(start, start + KEYS_PER_READ);
    const values = await storage.getMany(batch.map((number) => prefix + number));
    for (const number of batch) {
      chunks.set(number, JSON.parse(values[prefix + number] ?? '[]') as Item[]);
    }
  }
  return chunks;
}
