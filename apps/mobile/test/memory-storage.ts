import type { KeyValueStorage } from '@/services/storage/key-value-storage';

export interface MemoryStorage extends KeyValueStorage {
  items: Map<string, string>;
  /** Assign `false` to make reads reject. */
  isReadable: boolean;
  /** Assign `false` to make writes reject. */
  isWritable: boolean;
}

export function createMemoryStorage(): MemoryStorage {
  function getItems(isAllowed: boolean) {
    if (!isAllowed) throw new Error('Simulated storage failure');
    return storage.items;
  }

  const storage: MemoryStorage = {
    items: new Map(),
    isReadable: true,
    isWritable: true,
    getAllKeys: async () => [...getItems(storage.isReadable).keys()],
    getItem: async key => getItems(storage.isReadable).get(key) ?? null,
    setItem: async (key, value) => void getItems(storage.isWritable).set(key, value),
    removeItem: async key => void getItems(storage.isWritable).delete(key),
  };
  return storage;
}
