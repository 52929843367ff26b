import { MINUTE_MS } from '@pylon/core';
import { buildTrip, getTestTime } from '@pylon/core/test/builders';
import { buildTestTimetable } from '@pylon/core/test/timetable-builder';
import { startTestDevice, type TestDevice } from '@/test/test-device';
import { ARRIVAL_MINUTE, getPromptTriggerTime, runTrains, startRide, TWO_LEG_TRIP } from '@/test/two-leg-ride';
import { waitUntil } from '@/test/wait-until';

function listPendingTitles({ pushGateway }: TestDevice) {
  return pushGateway.listPendingNotifications().map(notification => notification.title);
}

describe('a ride with live updates', () => {
  it('delivers each event once, on its channel', async () => {
    const device = await startTestDevice();
    const ride = await startRide(device);

    await ride.pollUntil(ARRIVAL_MINUTE + 2);

    expect(device.pushGateway.deliveredNotifications).toMatchObject([
      { title: 'Your train is approaching', channel: 'progress' },
      { title: expect.stringMatching(/^Transfer/), channel: 'prompts' },
      { title: 'Time to get off', channel: 'prompts' },
      { title: 'You have arrived', channel: 'progress' },
    ]);
  });

  it('requests the trains of the current leg only', async () => {
    const device = await startTestDevice();
    const ride = await startRide(device);
    const startRequestCount = device.server.listRequests('/trains').length;

    await ride.pollUntil(1);

    const urls = device.server.listRequests('/trains').map(request => request.url);
    expect(urls.slice(startRequestCount)).toEqual(['/trains?lineId=OR', '/trains?lineId=OR']);
  });

  it('delivers an event once when several polls observe it together', async () => {
    const device = await startTestDevice();
    const ride = await startRide(device);
    ride.delayTrain('O1', -3);

    await Promise.all([device.refresh(), device.refresh(), device.backgroundTask.runTask()]);

    expect(device.listDeliveredTitles()).toEqual(['Your train is approaching']);
  });
});

describe('scheduled notifications', () => {
  it('cover every leg from the start', async () => {
    const device = await startTestDevice();

    await startRide(device);

    expect(listPendingTitles(device)).toEqual([
      'Your train is due soon',
      expect.stringMatching(/^Transfer/),
      'Time to get off soon',
      'You should have arrived',
    ]);
  });

  it('come from the timetable when tracking starts offline', async () => {
    const timetable = buildTestTimetable({ 'RD A01 B11': ['12:10'] });
    const device = await startTestDevice({ stub: { timetable } });
    await device.loadStaticData();
    device.setAirplaneMode(true);

    await device.startTracking(buildTrip(['RD A01 B03']));

    expect(getPromptTriggerTime(device)).toBeGreaterThan(getTestTime(10));
    expect(getPromptTriggerTime(device)).toBeLessThan(getTestTime(16));
  });

  it('move with the prediction', async () => {
    const device = await startTestDevice();
    const ride = await startRide(device);
    const initialTriggerTime = getPromptTriggerTime(device);

    ride.delayTrain('R1', 3);
    await device.refresh();

    expect((getPromptTriggerTime(device) - initialTriggerTime) / MINUTE_MS).toBeCloseTo(3, 0);
  });

  it('fire at the same instant on a phone whose clock is 6 minutes fast', async () => {
    const correctDevice = await startTestDevice();
    const fastDevice = await startTestDevice({ clockSkewMs: 6 * MINUTE_MS });

    await startRide(correctDevice);
    await startRide(fastDevice);

    expect(getPromptTriggerTime(fastDevice)).toBe(getPromptTriggerTime(correctDevice) + 6 * MINUTE_MS);
  });

  it('are replaced when another trip starts', async () => {
    const device = await startTestDevice();
    await startRide(device);

    await device.startTracking(buildTrip(['OR K04 C04']));

    const bodies = device.pushGateway.listPendingNotifications().map(notification => notification.body);
    expect(bodies.join()).toContain('Foggy Bottom');
    expect(bodies.join()).not.toContain('Union Station');
  });

  it('are not doubled when the rider restarts a trip that the storage lost', async () => {
    const device = await startTestDevice();
    device.storage.isWritable = false;
    await startRide(device);
    await device.restart();

    await startRide(device);

    expect(listPendingTitles(device)).toHaveLength(4);
  });

  it('are cancelled when notifications are turned off', async () => {
    const device = await startTestDevice();
    await startRide(device);

    device.services.settingsStore.getState().updateSettings({ notificationsOn: false });

    await waitUntil(() => expect(listPendingTitles(device)).toEqual([]));
  });

  it('move when the rider asks for an earlier prompt', async () => {
    const device = await startTestDevice();
    await startRide(device);
    const initialTriggerTime = getPromptTriggerTime(device);

    device.services.settingsStore.getState().updateSettings({ alightStopsBefore: 2 });

    await waitUntil(() => expect(getPromptTriggerTime(device)).toBeLessThan(initialTriggerTime - MINUTE_MS));
  });

  it('appear when the rider answers the permission dialog after tracking has started', async () => {
    const device = await startTestDevice({ permissionStatus: 'undetermined' });
    runTrains(device);
    await device.services.tracker.startTracking(TWO_LEG_TRIP);
    expect(listPendingTitles(device)).toEqual([]);

    await device.services.permissionStore.getState().requestPermission();

    await waitUntil(() => expect(listPendingTitles(device)).toHaveLength(4));
  });

  it('appear when the rider returns from granting the permission', async () => {
    const device = await startTestDevice({ permissionStatus: 'denied' });
    await startRide(device);
    expect(listPendingTitles(device)).toEqual([]);

    device.setForeground(false);
    device.pushGateway.permissionStatus = 'granted';
    device.setForeground(true);

    await waitUntil(() => expect(listPendingTitles(device)).toHaveLength(4));
  });
});

describe('stopTracking', () => {
  it('cancels every notification', async () => {
    const device = await startTestDevice();
    await startRide(device);

    await device.services.tracker.stopTracking();

    expect(listPendingTitles(device)).toEqual([]);
  });

  it('is not undone by a poll that was under way', async () => {
    const device = await startTestDevice();
    await startRide(device);
    const { tracker } = device.services;

    await Promise.all([tracker.refreshSession(), tracker.stopTracking()]);
    await device.restart();

    expect(device.getSession()).toBeNull();
  });
});

describe('tracking continues', () => {
  it('when the system rejects a notification', async () => {
    const device = await startTestDevice();
    const error = new Error('Simulated scheduling failure');
    jest.spyOn(device.pushGateway, 'schedule').mockRejectedValueOnce(error);

    await startRide(device);

    expect(listPendingTitles(device)).toContain('Time to get off soon');
    expect(device.errorReporter.reportError).toHaveBeenCalledWith(error);
  });

  it('when the storage is full', async () => {
    const device = await startTestDevice();
    device.storage.isWritable = false;
    const ride = await startRide(device);

    await ride.pollUntil(5);

    expect(device.getSession()?.state).toBe('onboard');
    expect(device.listDeliveredTitles()).toEqual(['Your train is approaching']);
  });
});

it('ignores a stored session that is corrupt', async () => {
  const device = await startTestDevice();
  device.storage.items.set('session/v1/current', JSON.stringify({ trip: TWO_LEG_TRIP, state: 'onboard' }));

  await device.restart();

  expect(device.getSession()).toBeNull();
});

it('keeps an unsaved session when the stored one is loaded again', async () => {
  const device = await startTestDevice();
  device.storage.isWritable = false;
  await startRide(device);

  await device.services.sessionStore.getState().loadSession();

  expect(device.getSession()).not.toBeNull();
});

it('closes an arrived session after 30 minutes', async () => {
  const device = await startTestDevice();
  const ride = await startRide(device);
  ride.skipTo(ARRIVAL_MINUTE + 29);
  await device.refresh();
  expect(device.getSession()?.state).toBe('arrived');

  await ride.pollUntil(ARRIVAL_MINUTE + 30);

  expect(device.getSession()).toBeNull();
});
