import { createStore, type StoreApi } from 'zustand/vanilla';
import type { KeyValueStorage } from './key-value-storage';

export interface StorageStatus {
  hasFailedRead: boolean;
  hasFailedWrite: boolean;
}

/** Storage for the rider's own data. A write never rejects: a failed one is kept for `retryWrites` and reported. */
export interface MonitoredStorage extends KeyValueStorage {
  statusStore: StoreApi<StorageStatus>;
  /** Clears `hasFailedRead` and runs `loaders`, whose reads set it again if they fail. */
  retryReads: (loaders: (() => Promise<void>)[]) => Promise<void>;
  retryWrites: () => Promise<void>;
}

export function monitorStorage(storage: KeyValueStorage): MonitoredStorage {
  const statusStore = createStore<StorageStatus>(() => ({ hasFailedRead: false, hasFailedWrite: false }));
  /** A `null` value is a removal. */
  const failedWrites = new Map<string, string | null>();

  function reportFailedRead(error: unknown): never {
    statusStore.setState({ hasFailedRead: true });
    throw error;
  }

  async function writeItem(key: string, value: string | null): Promise<void> {
    failedWrites.delete(key);
    try {
      await (value === null ? storage.removeItem(key) : storage.setItem(key, value));
      // An earlier write of `key` may have failed in the meantime.
      failedWrites.delete(key);
    } catch {
      failedWrites.set(key, value);
    }
    statusStore.setState({ hasFailedWrite: failedWrites.size > 0 });
  }

  return {
    statusStore,
    getAllKeys: () => storage.getAllKeys().catch(reportFailedRead),
    getItem: key => storage.getItem(key).catch(reportFailedRead),
    setItem: writeItem,
    removeItem: key => writeItem(key, null),
    retryReads: async loaders => {
      statusStore.setState({ hasFailedRead: false });
      await Promise.allSettled(loaders.map(load => load()));
    },
    retryWrites: async () => {
      await Promise.all([...failedWrites].map(([key, value]) => writeItem(key, value)));
    },
  };
}
