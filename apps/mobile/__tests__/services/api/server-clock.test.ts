import { getTestTime, TEST_TIME } from '@pylon/core/test/builders';
import { createServerClock } from '@/services/api/server-clock';
import { createMemoryStorage } from '@/test/memory-storage';

/** Creates the clock of a phone that is 6 minutes fast, after its first response. */
function createCorrectedClock(storage = createMemoryStorage()) {
  const clock = createServerClock(storage, () => getTestTime(6));
  clock.applySample({ serverTime: TEST_TIME, cacheLifetimeMs: 0, requestDeviceTime: getTestTime(6) });
  return clock;
}

test("a correction reaches the screens' time at once", () => {
  expect(createCorrectedClock().timeStore.getState().currentTime).toBe(TEST_TIME);
});

test("a server time converts to the phone's own clock", () => {
  expect(createCorrectedClock().toDeviceTime(getTestTime(10))).toBe(getTestTime(16));
});

test('a slow response does not move a correct clock', () => {
  const clock = createServerClock(createMemoryStorage(), () => TEST_TIME + 7_000);

  clock.applySample({ serverTime: TEST_TIME, cacheLifetimeMs: 0, requestDeviceTime: TEST_TIME });

  expect(clock.getTime()).toBe(TEST_TIME + 7_000);
});

test('the offset survives a restart', async () => {
  const storage = createMemoryStorage();
  createCorrectedClock(storage);
  const clock = createServerClock(storage, () => getTestTime(7));

  await clock.loadOffset();

  expect(clock.getTime()).toBe(getTestTime(1));
});
