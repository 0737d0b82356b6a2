import {
  createJSONStorage,
  persist,
  type StateStorage,
} from 'zustand/middleware';
import {createStore, type StoreApi} from 'zustand/vanilla';

/** The simulated phone's own storage: localStorage in the preview, so that it survives a reload. */
export type DeviceStorage = StateStorage;

export function createFakeState<T extends object>(
  deviceStorage: DeviceStorage,
  name: string,
  initialState: T,
): StoreApi<T> {
  return createStore(
    persist(() => initialState, {
      name: `fake/${name}`,
      storage: createJSONStorage(() => deviceStorage),
    }),
  );
}

export function createMemoryDeviceStorage(): DeviceStorage {
  const values = new Map<string, string>();
  return {
    getItem: key => values.get(key) ?? null,
    setItem: (key, value) => values.set(key, value),
    removeItem: key => values.delete(key),
  };
}
