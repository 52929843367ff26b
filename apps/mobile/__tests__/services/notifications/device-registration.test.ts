import { startTestDevice, type TestDevice } from '@/test/test-device';
import { startRide } from '@/test/two-leg-ride';
import { waitUntil } from '@/test/wait-until';

function waitForLastRequest({ server }: TestDevice, expected: object) {
  return waitUntil(() => expect(server.listRequests('/devices').at(-1)).toMatchObject(expected));
}

async function startRegisteredDevice() {
  const device = await startTestDevice({ permissionStatus: 'granted' });
  await device.services.syncRegistration();
  return device;
}

it('sends an unchanged registration once', async () => {
  const device = await startRegisteredDevice();

  await device.services.syncRegistration();

  expect(device.server.listRequests('/devices')).toMatchObject([
    { method: 'PUT', body: { pushToken: 'fake-push-token', sessionId: null } },
  ]);
});

it('sends the session id when tracking starts', async () => {
  const device = await startRegisteredDevice();

  await startRide(device);

  await waitForLastRequest(device, { body: { sessionId: device.getSession()!.id } });
});

it('clears the session id when tracking stops', async () => {
  const device = await startRegisteredDevice();
  await startRide(device);
  await device.services.syncRegistration();

  await device.services.tracker.stopTracking();

  await waitForLastRequest(device, { body: { sessionId: null } });
});

it('sends a changed token when the app returns to the foreground', async () => {
  const device = await startRegisteredDevice();

  device.setForeground(false);
  device.pushGateway.pushToken = 'new-token';
  device.setForeground(true);

  await waitForLastRequest(device, { body: { pushToken: 'new-token' } });
});

it('renews the registration under the same device id after a restart', async () => {
  const device = await startRegisteredDevice();
  const [firstRequest] = device.server.listRequests('/devices');

  await device.restart();

  await waitUntil(() => expect(device.server.listRequests('/devices')).toEqual([firstRequest, firstRequest]));
});

it('deletes the registration when notifications are turned off', async () => {
  const device = await startRegisteredDevice();
  const { url } = device.server.listRequests('/devices')[0]!;

  device.services.settingsStore.getState().updateSettings({ notificationsOn: false });

  await waitForLastRequest(device, { method: 'DELETE', url });
});

it('repeats a failed deletion on reconnection', async () => {
  const device = await startRegisteredDevice();
  device.setAirplaneMode(true);
  device.services.settingsStore.getState().updateSettings({ notificationsOn: false });
  await device.services.syncRegistration();
  expect(device.storage.items.has('device-id/v1/current')).toBe(true);

  device.setAirplaneMode(false);

  await waitUntil(() => expect(device.storage.items.has('device-id/v1/current')).toBe(false));
});

it('registers nothing before the permission is granted', async () => {
  const device = await startTestDevice();

  await device.services.syncRegistration();

  expect(device.server.listRequests('/devices')).toEqual([]);
});

it.each([503, 'hang'] as const)('does not block tracking when /devices fails with %s', async failure => {
  const device = await startTestDevice({ stub: { failures: { '/devices': failure } } });
  const ride = await startRide(device);

  await ride.pollUntil(2);

  expect(device.listDeliveredTitles()).toEqual(['Your train is approaching']);
});

it('notifies without registering on a device that has no push token', async () => {
  const device = await startTestDevice();
  device.pushGateway.pushToken = null;
  const ride = await startRide(device);

  await ride.pollUntil(2);

  expect(device.listDeliveredTitles()).toEqual(['Your train is approaching']);
  expect(device.server.listRequests('/devices')).toEqual([]);
});
