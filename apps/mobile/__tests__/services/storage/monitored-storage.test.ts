import { monitorStorage } from '@/services/storage/monitored-storage';
import { createMemoryStorage } from '@/test/memory-storage';

function createFullStorage() {
  const storage = createMemoryStorage();
  storage.items.set('key', 'stored');
  storage.isWritable = false;
  return { storage, monitored: monitorStorage(storage) };
}

test('a failed removal is applied by a retry', async () => {
  const { storage, monitored } = createFullStorage();
  await monitored.removeItem('key');

  storage.isWritable = true;
  await monitored.retryWrites();

  expect(storage.items.has('key')).toBe(false);
});

test('a retry never replaces a newer value', async () => {
  const { storage, monitored } = createFullStorage();
  const failedWrite = monitored.setItem('key', 'older');
  storage.isWritable = true;
  await Promise.all([failedWrite, monitored.setItem('key', 'newer')]);

  await monitored.retryWrites();

  expect(storage.items.get('key')).toBe('newer');
});

test('a failed write stays reported after a write of another key succeeds', async () => {
  const { storage, monitored } = createFullStorage();
  await monitored.setItem('key', 'value');

  storage.isWritable = true;
  await monitored.setItem('otherKey', 'value');

  expect(monitored.statusStore.getState().hasFailedWrite).toBe(true);
});
