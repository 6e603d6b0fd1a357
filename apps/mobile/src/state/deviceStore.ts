import { create, type StoreApi, type UseBoundStore } from 'zustand';
import { persist } from 'zustand/middleware';
import { showError } from './showError';
import { deviceStorage } from './storage';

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
      storage: {
        getItem: deviceStorage.read,
        setItem: (key, value) =>
          deviceStorage.write(key, value).catch(() => showError({ code: 'save_failed' })),
        removeItem: (key) => deviceStorage.withStorage((disk) => disk.removeItem(key)),
      },
      skipHydration: true,
    }),
  );
  return Object.assign(store, { loaded: Promise.resolve(store.persist.rehydrate()) });
}
