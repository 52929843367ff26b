import { buildTestTimetable } from '@pylon/core/test/timetable-builder';
import { timeoutManager } from '@tanstack/react-query';
import { screen } from '@testing-library/react-native';
import * as legBadgesModule from '@/components/home/LegBadges';
import { listBoardRows, renderArrivals } from '@/test/arrivals';
import { createMemoryStorage } from '@/test/memory-storage';
import { openTab, pressButton, renderApp, type TestApp } from '@/test/render-app';
import { buildFavorite, buildPrediction } from '@/test/stub-builders';
import { startRide } from '@/test/two-leg-ride';
import { waitForResponses } from '@/test/wait-for-responses';

const LEGS = ['RD A01 B03'];
const favorites = [buildFavorite('Work', LEGS)];

// The query client's intervals fire only when a test says so. Requests and every other timer stay real.
const intervals = new Map<number, { callback: () => void; delayMs: number }>();
let lastIntervalId = 0;
timeoutManager.setTimeoutProvider<number>({
  setTimeout: (callback, delayMs) => Number(setTimeout(callback, delayMs)),
  clearTimeout: id => clearTimeout(id),
  setInterval: (callback, delayMs) => {
    intervals.set(++lastIntervalId, { callback, delayMs });
    return lastIntervalId;
  },
  clearInterval: id => intervals.delete(id!),
});

function fireIntervals(periodSeconds: number) {
  for (const { callback, delayMs } of [...intervals.values()]) if (delayMs === periodSeconds * 1000) callback();
}

async function countPredictionRequests(app: TestApp, action: () => void) {
  const previousCount = app.server.listRequests('/predictions').length;
  action();
  await waitForResponses(app);
  return app.server.listRequests('/predictions').length - previousCount;
}

afterEach(() => jest.restoreAllMocks());

describe('polling', () => {
  test.each([
    [{}, 20],
    [{ refreshSeconds: 15 as const }, 15],
  ])('with settings %j, Arrivals requests its trains once every %i s', async (settings, seconds) => {
    const app = await renderArrivals(LEGS, { settings });

    expect(await countPredictionRequests(app, () => fireIntervals(seconds))).toBe(1);
  });

  test('a screen that is not focused does not poll', async () => {
    const app = await renderArrivals(LEGS);
    await pressButton('Back');

    openTab('Alerts');

    expect(await countPredictionRequests(app, () => fireIntervals(20))).toBe(0);
  });

  test('an app in the background does not poll', async () => {
    const app = await renderArrivals(LEGS);

    app.setForeground(false);

    expect(await countPredictionRequests(app, () => fireIntervals(20))).toBe(0);
  });

  test('returning to the foreground refreshes at once', async () => {
    const app = await renderArrivals(LEGS);
    app.setForeground(false);
    const returnTime = Date.now() + 60_000;
    jest.spyOn(Date, 'now').mockReturnValue(returnTime);

    expect(await countPredictionRequests(app, () => app.setForeground(true))).toBe(1);
  });

  test('reconnecting refreshes at once', async () => {
    const app = await renderArrivals(LEGS);
    app.setAirplaneMode(true);

    expect(await countPredictionRequests(app, () => app.setAirplaneMode(false))).toBe(1);
  });

  test.each([
    [503, 4],
    [400, 1],
  ])('a refresh answered with status %i has a request count of %i', async (status, requestCount) => {
    const app = await renderArrivals(LEGS);
    app.server.failures = { '/predictions': status };

    expect(await countPredictionRequests(app, () => fireIntervals(20))).toBe(requestCount);
  });

  test('the first failure is shown while the retries are still to come', async () => {
    const app = await renderArrivals(LEGS);
    app.server.failures = { '/predictions': 503 };
    app.errorReporter.recordFailedRequest.mockImplementation(() => (app.server.failures = { '/predictions': 'hang' }));

    fireIntervals(20);

    expect(await screen.findByText('Live data unavailable')).toBeOnTheScreen();
    expect(app.services.queryClient.isFetching()).toBe(1);
  });
});

describe('airplane mode', () => {
  test("after a restart, a favorite has its last predictions and then the timetable's trains", async () => {
    const timetable = buildTestTimetable({ 'RD A15 B11': ['12:10'] });
    const app = await renderArrivals(LEGS, { stub: { timetable, predictions: [buildPrediction({ minutes: 5 })] } });
    app.setAirplaneMode(true);
    app.advanceTime(3);

    await app.restart();
    await pressButton(/^Work/);

    expect(listBoardRows()).toEqual([
      expect.stringContaining('2 minutes, live'),
      'Scheduled',
      expect.stringContaining('17 minutes, scheduled'),
    ]);
  });

  test('a first launch explains the missing stations, and loads them on reconnection', async () => {
    const app = await renderApp({ isOnline: false });
    await pressButton('Plan a trip');
    expect(await screen.findByText(/Connect to the internet once/)).toBeOnTheScreen();

    app.setAirplaneMode(false);

    expect(await screen.findByLabelText(/^From/)).toBeOnTheScreen();
  });
});

describe('storage failures', () => {
  test('a failed read is reported instead of an empty list, and can be retried', async () => {
    const storage = Object.assign(createMemoryStorage(), { isReadable: false });
    await renderApp({ storage, favorites });
    expect(screen.queryByText('No saved trips yet')).not.toBeOnTheScreen();

    storage.isReadable = true;
    await pressButton('Load again');

    expect(await screen.findByText('Work')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Load again')).not.toBeOnTheScreen();
  });

  test('retrying a failed read restores the tracked trip', async () => {
    const app = await renderApp();
    await startRide(app);
    app.storage.isReadable = false;
    await app.restart();

    app.storage.isReadable = true;
    await pressButton('Load again');

    expect(await screen.findByLabelText(/^Tracked trip/)).toBeOnTheScreen();
  });

  test('a failed write is reported and can be retried', async () => {
    const app = await renderApp({ favorites });
    app.storage.isWritable = false;
    app.services.favoritesStore.getState().updateFavorite(favorites[0]!.id, { name: 'Office' });
    await screen.findByText('Couldn’t save your changes');

    app.storage.isWritable = true;
    await pressButton('Save again');
    await app.restart();

    expect(await screen.findByText('Office')).toBeOnTheScreen();
  });
});

test('a crash while rendering is reported, and "Try again" restores the app', async () => {
  const error = new Error('Simulated crash');
  jest.spyOn(console, 'error').mockImplementation();
  const componentSpy = jest.spyOn(legBadgesModule, 'LegBadges').mockImplementation(() => {
    throw error;
  });
  const app = await renderApp({ favorites });
  await screen.findByText('Something went wrong');
  expect(app.errorReporter.reportError.mock.calls[0][0]).toBe(error);

  componentSpy.mockRestore();
  await pressButton('Try again');

  expect(await screen.findByText('Work')).toBeOnTheScreen();
});
