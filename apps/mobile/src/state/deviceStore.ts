import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { limitAsync } from 'es-toolkit';
import { create, type StoreApi, type UseBoundStore } from 'zustand';
import { createJSONStorage, persist, type StateStorage } from 'zustand/middleware';
import { showError } from './showError';

const disk = createAsyncStorage('device');

// AsyncStorage may reorder writes that overlap.
const inTurn = limitAsync(
  (write: () => Promise<void>) => write().catch(() => showError({ code: 'save_failed' })),
  1,
);

const storage: StateStorage = {
  getItem: (name) => disk.getItem(name),
  setItem: (name, value) => inTurn(() => disk.setItem(name, value)),
  removeItem: (name) => inTurn(() => disk.removeItem(name)),
};

export type DeviceStore<Values> = UseBoundStore<StoreApi<Values>> & {
  /** Until this resolves, the store holds its defaults. */
  loaded: Promise<void>;
};

/** A few values that belong to this device and never sync. `setState` saves them. */
export function deviceStore<Values extends object>(
  name: string,
  defaults: Values,
): DeviceStore<Values> {
  const store = create<Values>()(
    persist(() => defaults, {
      name,
      storage: createJSONStorage(() => storage),
      skipHydration: true,
    }),
  );
  return Object.assign(store, { loaded: Promise.resolve(store.persist.rehydrate()) });
}
