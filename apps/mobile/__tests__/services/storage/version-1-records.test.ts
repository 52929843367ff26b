import { openOfflineCache } from '@/services/api/offline-cache';
import { createServerClock } from '@/services/api/server-clock';
import { createFavoritesStore } from '@/stores/favorites-store';
import { createSessionStore } from '@/stores/session-store';
import { createSettingsStore } from '@/stores/settings-store';
import { createMemoryStorage } from '@/test/memory-storage';
import records from '@/test/version-1-records.json';

// `records` are what release 1.0 leaves on a rider's phone. Never edit them: if a later release cannot open them, give
// the new field a default, or add a migration to a new version.
const storage = createMemoryStorage();
for (const [key, record] of Object.entries(records)) storage.items.set(key, JSON.stringify(record));

test('a version 1 favorite opens with every field', async () => {
  const store = createFavoritesStore(storage, createServerClock(storage, Date.now));

  await store.getState().loadFavorites();

  expect(store.getState().favorites).toMatchObject([records['favorites/v1/3b0c6f0e-5d0a-4c55-9d53-6a3f1f6b2a01']]);
});

test('the version 1 settings open', async () => {
  const store = createSettingsStore(storage);

  await store.getState().loadSettings();

  expect(store.getState().settings).toMatchObject({
    notificationsOn: false,
    alightStopsBefore: 3,
    transferPromptOn: false,
    refreshSeconds: 30,
    showScheduled: false,
    alertsFilterFavorites: false,
    stepFreeOn: true,
  });
});

test('a version 1 tracking session opens', async () => {
  const store = createSessionStore(storage);

  await store.getState().loadSession();

  expect(store.getState().session).toMatchObject(records['session/v1/current']);
});

test('the version 1 clock offset opens', async () => {
  const clock = createServerClock(storage, () => 0);

  await clock.loadOffset();

  expect(clock.getTime()).toBe(records['clock-offset/v1/current']);
});

test.each(['network', 'timetable', 'alerts', 'outages'] as const)(
  'the version 1 record of the %s opens',
  async name => {
    expect(await openOfflineCache(storage)[name].load()).toMatchObject(records[`${name}/v1/current`]);
  }
);

test("a station's version 1 arrivals open", async () => {
  expect(await openOfflineCache(storage).arrivals.getRecord('A01').load()).toMatchObject(records['arrivals/v1/A01']);
});
