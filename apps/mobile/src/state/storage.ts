import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { memoize } from 'es-toolkit';
import { createPersistedStore } from '@/lib/persistedStore';

export const accountDatabase = (userId: string): string => `account-${userId}`;

/** What belongs to this device, whoever is signed in. */
export const deviceStorage = createPersistedStore(createAsyncStorage('device'));

/** What one account keeps on this device. It outlives signing out, and goes with `eraseAccount`. */
export const accountStorage = memoize((userId: string) =>
  createPersistedStore(createAsyncStorage(accountDatabase(userId))),
);

export const DRAFT_KEY_PREFIX = 'draft/';

export async function draftKeys(store: ReturnType<typeof accountStorage>): Promise<string[]> {
  const keys = await store.withStorage((disk) => disk.getAllKeys());
  return keys.filter((key) => key.startsWith(DRAFT_KEY_PREFIX));
}
