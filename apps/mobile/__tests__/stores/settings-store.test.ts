import { DEFAULT_SETTINGS } from '@pylon/core';
import { createSettingsStore } from '@/stores/settings-store';
import { createMemoryStorage, type MemoryStorage } from '@/test/memory-storage';

async function loadStoredSettings(storage: MemoryStorage) {
  const store = createSettingsStore(storage);
  await store.getState().loadSettings();
  return store.getState().settings;
}

test('an invalid option falls back to its default, and the others are kept', async () => {
  const storage = createMemoryStorage();
  createSettingsStore(storage).getState().updateSettings({ stepFreeOn: true });
  storage.items.set('settings/v1/refreshSeconds', '{"refreshSeconds":1}');

  expect(await loadStoredSettings(storage)).toEqual({ ...DEFAULT_SETTINGS, stepFreeOn: true });
});

test('changing an option after a failed read keeps the other stored options', async () => {
  const storage = createMemoryStorage();
  createSettingsStore(storage).getState().updateSettings({ stepFreeOn: true });
  const { loadSettings, updateSettings } = createSettingsStore(storage).getState();
  storage.isReadable = false;
  await expect(loadSettings()).rejects.toThrow();

  updateSettings({ refreshSeconds: 30 });

  storage.isReadable = true;
  expect(await loadStoredSettings(storage)).toMatchObject({ stepFreeOn: true, refreshSeconds: 30 });
});
