import { formatIsoTime } from '@pylon/core';
import { buildAlert, buildOutage, buildTrip, getTestTime } from '@pylon/core/test/builders';
import { buildTestTimetable } from '@pylon/core/test/timetable-builder';
import { buildFavorite } from '@/test/stub-builders';
import { startTestDevice, type TestDevice, type TestDeviceOptions } from '@/test/test-device';
import { startRide } from '@/test/two-leg-ride';

const WEDNESDAY = 3;
const NEW_ALERT = buildAlert({ id: 'new-alert', startsAt: formatIsoTime(getTestTime(0.5)) });

function listIncidentNotifications({ pushGateway }: TestDevice) {
  return pushGateway.deliveredNotifications.filter(({ channel }) => channel === 'alerts');
}

/** The test clock starts on a Wednesday at 12:00. */
function startDeviceWithWindow(start: string, options: TestDeviceOptions = {}) {
  const alertWindow = { days: [WEDNESDAY], start, end: '13:00' };
  return startTestDevice({
    favorites: [buildFavorite('Commute', ['RD A01 B03'], { alertWindow })],
    permissionStatus: 'granted',
    stub: { alerts: [buildAlert()] },
    ...options,
  });
}

describe('a tracked trip', () => {
  it('does not announce an alert that was already in effect', async () => {
    const device = await startTestDevice({ stub: { alerts: [buildAlert()] } });
    const ride = await startRide(device);

    await ride.pollUntil(1);

    expect(listIncidentNotifications(device)).toEqual([]);
  });

  it('announces a new alert once across a restart', async () => {
    const device = await startTestDevice();
    const ride = await startRide(device);
    await ride.pollUntil(0.5);

    device.server.alerts.push(NEW_ALERT);
    await ride.pollUntil(1);
    await device.restart();
    await ride.pollUntil(1.5);

    expect(listIncidentNotifications(device)).toMatchObject([
      { id: 'alert:new-alert', title: 'Delay on your trip', target: { screen: 'TripTracker' } },
    ]);
  });

  it('announces a new elevator outage ahead once in step-free mode', async () => {
    const device = await startTestDevice({ settings: { stepFreeOn: true } });
    const ride = await startRide(device);
    await ride.pollUntil(0.5);

    device.server.outages = [buildOutage({ stationId: 'B03' })];
    await ride.pollUntil(1.5);

    expect(listIncidentNotifications(device)).toMatchObject([{ title: 'Elevator out at Union Station' }]);
  });

  it('reuses a recent response of /alerts', async () => {
    const device = await startTestDevice();
    await startRide(device);

    await device.backgroundTask.runTask();
    await device.backgroundTask.runTask();

    expect(device.server.listRequests('/alerts')).toHaveLength(1);
  });
});

describe("a favorite's alert window", () => {
  it('sends no request before it opens', async () => {
    const device = await startDeviceWithWindow('12:15');

    await device.backgroundTask.runTask();

    expect(device.server.listRequests('/alerts')).toEqual([]);
  });

  it('announces an alert from the background task once it is open', async () => {
    const device = await startDeviceWithWindow('12:15');
    await device.refresh();
    device.advanceTime(15);

    await device.backgroundTask.runTask();

    expect(listIncidentNotifications(device)).toMatchObject([
      { title: 'Delay on Commute', target: { screen: 'Alerts' } },
    ]);
  });

  it('does not repeat an alert after a restart', async () => {
    const device = await startDeviceWithWindow('12:00');
    await device.backgroundTask.runTask();

    await device.restart();
    await device.backgroundTask.runTask();

    expect(listIncidentNotifications(device)).toHaveLength(1);
  });

  it('does not repeat an alert that a tracked trip announced', async () => {
    const device = await startDeviceWithWindow('12:00', { stub: {} });
    const ride = await startRide(device);
    device.server.alerts = [NEW_ALERT];
    await ride.pollUntil(1);

    await device.services.tracker.stopTracking();
    await device.refresh();

    expect(listIncidentNotifications(device)).toMatchObject([{ title: 'Delay on your trip' }]);
  });

  it('announces an alert that a trip tracked hours ahead does not repeat', async () => {
    const timetable = buildTestTimetable({ 'RD A01 B11': ['14:00'] });
    const device = await startDeviceWithWindow('12:00', { stub: { timetable } });
    await device.startTracking(buildTrip(['RD A01 B03']), { kind: 'planned', departureTime: getTestTime(120) });
    device.server.alerts = [NEW_ALERT];
    device.advanceTime(1);
    await device.refresh();

    device.advanceTime(90);
    await device.refresh();

    expect(listIncidentNotifications(device)).toMatchObject([{ title: 'Delay on Commute' }]);
  });

  it('announces nothing while notifications are off', async () => {
    const device = await startDeviceWithWindow('12:00', { settings: { notificationsOn: false } });

    await device.refresh();

    expect(listIncidentNotifications(device)).toEqual([]);
  });
});
