import { limitAsync } from 'es-toolkit';

interface TextStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, text: string): Promise<void>;
}

export interface PersistedStore<Storage> {
  read<Value>(key: string): Promise<Value | null>;
  write(key: string, value: unknown): Promise<void>;
  /** Reads and writes with nothing in between. */
  update<Value>(key: string, change: (saved: Value | null) => Value): Promise<void>;
  /** For the rest of what the storage can do, such as listing or removing keys. */
  withStorage<Result>(work: (storage: Storage) => Promise<Result>): Promise<Result>;
}

/** JSON values by key. Calls take effect in the order made, which AsyncStorage does not promise. */
export function createPersistedStore<Storage extends TextStorage>(
  storage: Storage,
): PersistedStore<Storage> {
  const withStorage = limitAsync(
    <Result>(work: (storage: Storage) => Promise<Result>) => work(storage),
    1,
  );
  const read = async <Value>(key: string): Promise<Value | null> =>
    JSON.parse((await storage.getItem(key)) || 'null') as Value | null;
  const write = (key: string, value: unknown): Promise<void> =>
    storage.setItem(key, JSON.stringify(value));

  return {
    read: (key) => withStorage(() => read(key)),
    write: (key, value) => withStorage(() => write(key, value)),
    update: (key, change) => withStorage(async () => write(key, change(await read(key)))),
    withStorage,
  };
}
