import { buildTrip, TEST_TIME } from '@pylon/core/test/builders';
import { createServerClock } from '@/services/api/server-clock';
import { createFavoritesStore } from '@/stores/favorites-store';
import { createMemoryStorage, type MemoryStorage } from '@/test/memory-storage';

const TRIP = buildTrip(['RD A01 B03']);

let storage: MemoryStorage;

beforeEach(() => {
  storage = createMemoryStorage();
});

function createStore(names: string[] = []) {
  const store = createFavoritesStore(
    storage,
    createServerClock(storage, () => TEST_TIME)
  );
  for (const name of names) store.getState().addFavorite(TRIP, name);
  return store.getState();
}

/** Lists the names that the next launch would load. */
async function listStoredNames() {
  const store = createFavoritesStore(
    storage,
    createServerClock(storage, () => TEST_TIME)
  );
  await store.getState().loadFavorites();
  return store.getState().favorites.map(favorite => favorite.name);
}

describe('names', () => {
  test.each([
    ['is trimmed', '  Home to Work\n', 'Home to Work'],
    ['may have 40 characters', 'a'.repeat(40), 'a'.repeat(40)],
    ['counts an emoji sequence as one character', '👩‍👩‍👧'.repeat(40), '👩‍👩‍👧'.repeat(40)],
    ['may contain JSON syntax', '"},\\', '"},\\'],
  ])('a name %s', async (_, name, expectedName) => {
    createStore([name]);

    expect(await listStoredNames()).toEqual([expectedName]);
  });

  test.each([
    ['only spaces', '   ', 'Enter a name'],
    ['41 characters', 'a'.repeat(41), 'Use 40 characters or fewer'],
    ['one letter with 100,000 accents', `e${'\u0301'.repeat(100_000)}`, 'Use 40 characters or fewer'],
  ])('a name of %s is refused with the reason', (_, name, reason) => {
    expect(createStore().addFavorite(TRIP, name)).toMatchObject({ isAdded: false, reason });
    expect(storage.items.size).toBe(0);
  });

  test('two favorites may have the same name', async () => {
    createStore(['Work', 'Work']);

    expect(await listStoredNames()).toEqual(['Work', 'Work']);
  });

  test('an invalid new name leaves the stored one', async () => {
    const { favorites, updateFavorite } = createStore(['Work']);

    expect(() => updateFavorite(favorites[0]!.id, { name: '' })).toThrow('Enter a name');
    expect(await listStoredNames()).toEqual(['Work']);
  });
});

test('the 51st favorite is refused with the reason', async () => {
  const { addFavorite } = createStore(Array(50).fill('Work'));

  expect(addFavorite(TRIP, 'Gym')).toEqual({
    isAdded: false,
    reason: 'You can save up to 50 favorites. Delete one to save this trip.',
  });
  expect(await listStoredNames()).toHaveLength(50);
});

test('a new order is stored', async () => {
  createStore(['Work', 'Gym', 'Airport']).moveFavorite(0, 2);

  expect(await listStoredNames()).toEqual(['Gym', 'Airport', 'Work']);
});

test.each([
  ['truncated JSON', '{"id":'],
  ['a missing field', '{"name":"Gym"}'],
])('a record with %s is skipped, and stays in the storage', async (_, json) => {
  const key = `favorites/v1/${createStore(['Work', 'Gym', 'Airport']).favorites[1]!.id}`;
  storage.items.set(key, json);

  expect(await listStoredNames()).toEqual(['Work', 'Airport']);
  expect(storage.items.get(key)).toBe(json);
});

test('one unreadable record does not hide the others', async () => {
  createStore(['Work', 'Gym']);
  jest.spyOn(storage, 'getItem').mockRejectedValueOnce(new Error('Row too big to fit into CursorWindow'));

  expect(await listStoredNames()).toEqual(['Gym']);
});

test('saving after a failed read keeps the stored favorites', async () => {
  createStore(['Work']);
  const { loadFavorites, addFavorite } = createStore();
  storage.isReadable = false;
  await expect(loadFavorites()).rejects.toThrow();

  addFavorite(TRIP, 'Gym');

  storage.isReadable = true;
  expect(await listStoredNames()).toEqual(['Work', 'Gym']);
});
