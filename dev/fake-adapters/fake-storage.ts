import type { StoreApi } from 'zustand/vanilla';

import type { EnumerableStorage } from '../../mobile/src/adapters/key-value-storage';
import type { FakeDeviceStore } from './device-state';

export type StoredItems = Record<string, string>;

export function createFakeStorage(
  items: StoreApi<StoredItems>,
  device: FakeDeviceStore,
): EnumerableStorage {
  return {
    getItem: async (key) => items.getState()[key] ?? null,
    getAllKeys: async () => Object.keys(items.getState()),
    async setItem(key, value) {
      if (device.getState().isStorageFull) throw new Error(`Cannot write ${key}: storage is full`);
      items.setState({ [key]: value });
    },
    async removeItem(key) {
      const { [key]: _removedValue, ...remainingItems } = items.getState();
      items.setState(remainingItems, true);
    },
  };
}
