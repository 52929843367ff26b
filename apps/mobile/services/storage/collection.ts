import type * as z from 'zod';
import type { KeyValueStorage } from './key-value-storage';

interface StorageFormat<Value> {
  name: string;
  /** Part of every key, so that one version of the app never overwrites the records of another. */
  version: number;
  schema: z.ZodType<Value>;
}

export interface StoredRecord<Value> {
  /** Resolves to `undefined` if the record is missing or corrupt, and rejects if the storage cannot be read. */
  load: () => Promise<Value | undefined>;
  save: (value: Value) => Promise<void>;
  remove: () => Promise<void>;
}

export interface Collection<Value> {
  getRecord: (id: string) => StoredRecord<Value>;
  /** Loads the valid records by id. Corrupt and unreadable ones stay in the storage. */
  loadRecords: () => Promise<Map<string, Value>>;
}

/** Opens a set of records. Each has its own key, so neither a write nor a corrupt record can affect another. */
export function openCollection<Value>(storage: KeyValueStorage, format: StorageFormat<Value>): Collection<Value> {
  const keyPrefix = `${format.name}/v${format.version}/`;

  function getRecord(id: string): StoredRecord<Value> {
    const key = keyPrefix + id;
    return {
      load: async () => parseRecord(await storage.getItem(key), format.schema),
      save: value => storage.setItem(key, JSON.stringify(value)),
      remove: () => storage.removeItem(key),
    };
  }

  async function loadRecords(): Promise<Map<string, Value>> {
    const keys = await storage.getAllKeys();
    const ids = keys.filter(key => key.startsWith(keyPrefix)).map(key => key.slice(keyPrefix.length));
    const values = new Map<string, Value>();
    await Promise.allSettled(
      ids.map(async id => {
        const value = await getRecord(id).load();
        if (value !== undefined) values.set(id, value);
      })
    );
    return values;
  }

  return { getRecord, loadRecords };
}

/** Opens the only record of its kind. */
export function openRecord<Value>(storage: KeyValueStorage, format: StorageFormat<Value>): StoredRecord<Value> {
  return openCollection(storage, format).getRecord('current');
}

function parseRecord<Value>(json: string | null, schema: z.ZodType<Value>): Value | undefined {
  if (json === null) return undefined;
  try {
    return schema.parse(JSON.parse(json));
  } catch {
    return undefined;
  }
}
