import { SECOND_MS } from '@pylon/core';
import { buildFavorite } from '@/test/stub-builders';
import { startTestDevice } from '@/test/test-device';
import { ARRIVAL_MINUTE, startRide, TWO_LEG_TRIP } from '@/test/two-leg-ride';

describe('timers', () => {
  beforeEach(() => {
    jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });
  });

  afterEach(() => {
    jest.useRealTimers();
  });

  it('poll at the refresh interval that the rider sets', async () => {
    const { services } = await startTestDevice();
    await jest.advanceTimersByTimeAsync(0);
    const refreshSession = jest.spyOn(services.tracker, 'refreshSession');

    services.settingsStore.getState().updateSettings({ refreshSeconds: 15 });
    await jest.advanceTimersByTimeAsync(60 * SECOND_MS);

    expect(refreshSession).toHaveBeenCalledTimes(4);
  });

  it('post a notification whose alarm is late, without waiting for a poll', async () => {
    const device = await startTestDevice();
    await startRide(device);
    const { id, triggerTime } = device.pushGateway.listPendingNotifications()[0]!;
    device.server.time = triggerTime - 5 * SECOND_MS;
    await device.services.tracker.syncNotifications();

    device.server.time += 10 * SECOND_MS;
    await jest.advanceTimersByTimeAsync(10 * SECOND_MS);

    expect(device.pushGateway.deliveredNotifications).toMatchObject([{ id }]);
    expect(device.pushGateway.listPendingNotifications()).not.toContainEqual(expect.objectContaining({ id }));
  });
});

describe('foreground service', () => {
  it('starts before the server answers, because the rider may lock the phone meanwhile', async () => {
    const device = await startTestDevice();
    const showNotification = jest.spyOn(device.foregroundService, 'show');

    await startRide(device);

    expect(showNotification.mock.calls[0]).toMatchObject([{ title: 'Finding your train' }]);
  });

  it('keeps running when another trip replaces the current one', async () => {
    const device = await startTestDevice();
    await startRide(device);
    const stopService = jest.spyOn(device.foregroundService, 'stop');

    await device.startTracking(TWO_LEG_TRIP);

    expect(stopService).not.toHaveBeenCalled();
  });

  it('shows the next stop and the arrival time', async () => {
    const device = await startTestDevice();
    const ride = await startRide(device);

    await ride.pollUntil(5);

    expect(device.foregroundService.notification).toEqual({
      title: 'Next stop: Rosslyn',
      body: expect.stringMatching(/^Union Station at 12:21\sPM$/),
    });
  });

  it('keeps advancing offline, worded as an estimate', async () => {
    const device = await startTestDevice();
    const ride = await startRide(device);
    await ride.pollUntil(5);

    device.setAirplaneMode(true);
    await ride.pollUntil(7.5);

    expect(device.foregroundService.notification?.title).toBe('Estimated next stop: Foggy Bottom-GWU');
  });

  it('ends on arrival', async () => {
    const device = await startTestDevice();
    const ride = await startRide(device);
    expect(device.foregroundService.notification).not.toBeNull();

    ride.skipTo(ARRIVAL_MINUTE);
    await device.refresh();

    expect(device.foregroundService.notification).toBeNull();
  });

  it('ends when the rider stops tracking', async () => {
    const device = await startTestDevice();
    await startRide(device);

    await device.services.tracker.stopTracking();

    expect(device.foregroundService.notification).toBeNull();
  });

  it('opens Trip Tracker on a tap', async () => {
    const device = await startTestDevice();
    await startRide(device);

    device.foregroundService.tapNotification();

    expect(device.services.screenRequestStore.getState().requestedScreen).toBe('TripTracker');
  });
});

describe('background task', () => {
  it('is enabled only while a trip is tracked', async () => {
    const device = await startTestDevice({ permissionStatus: 'granted' });
    expect(device.backgroundTask.isEnabled).toBe(false);

    await startRide(device);
    expect(device.backgroundTask.isEnabled).toBe(true);

    await device.services.tracker.stopTracking();
    expect(device.backgroundTask.isEnabled).toBe(false);
  });

  it('is enabled when a favorite gets an alert window', async () => {
    const favorite = buildFavorite('Commute', ['RD A01 B03']);
    const device = await startTestDevice({ favorites: [favorite], permissionStatus: 'granted' });

    const alertWindow = { days: [1], start: '07:00', end: '09:00' };
    device.services.favoritesStore.getState().updateFavorite(favorite.id, { alertWindow });

    expect(device.backgroundTask.isEnabled).toBe(true);
  });

  it('stays enabled after a launch that cannot read the storage', async () => {
    const device = await startTestDevice();
    await startRide(device);
    device.storage.isReadable = false;

    await device.restart();

    expect(device.backgroundTask.isEnabled).toBe(true);
  });

  it('refreshes the session', async () => {
    const device = await startTestDevice();
    const ride = await startRide(device);
    ride.skipTo(5);

    await device.backgroundTask.runTask();

    expect(device.getSession()?.state).toBe('onboard');
  });
});

it.each([
  ['Alerts', 'Alerts'],
  ['TripTracker', 'Home'],
] as const)('without a session, a tapped notification for %s opens %s', async (screen, expectedScreen) => {
  const device = await startTestDevice();

  device.pushGateway.tapNotification({ target: { screen } });

  expect(device.services.screenRequestStore.getState().requestedScreen).toBe(expectedScreen);
});
