import { DEFAULT_SETTINGS, settingsSchema, type Settings } from '@pylon/core';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { openCollection } from '@/services/storage/collection';
import type { KeyValueStorage } from '@/services/storage/key-value-storage';

export interface SettingsState {
  settings: Settings;
  loadSettings: () => Promise<void>;
  updateSettings: (changes: Partial<Settings>) => void;
}

export function createSettingsStore(storage: KeyValueStorage): StoreApi<SettingsState> {
  // One record per option, so that changing one never overwrites another that could not be read.
  const collection = openCollection(storage, { name: 'settings', version: 1, schema: settingsSchema.partial() });

  return createStore<SettingsState>((set, get) => ({
    settings: DEFAULT_SETTINGS,

    loadSettings: async () => {
      const records = await collection.loadRecords();
      for (const option of records.values()) set({ settings: { ...get().settings, ...option } });
    },

    updateSettings: changes => {
      set({ settings: { ...get().settings, ...changes } });
      for (const [name, value] of Object.entries(changes)) void collection.getRecord(name).save({ [name]: value });
    },
  }));
}
