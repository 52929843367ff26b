import { randomUUID } from 'node:crypto';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { createDeployment, START_TIME } from '../../test/deployment';
import { buildRegistration } from '../../test/server-fixtures';

const deployment = await createDeployment();
afterAll(deployment.close);
const server = await deployment.startReplica();
let deviceId;

beforeEach(() => {
  deviceId = randomUUID();
});

function listStoredRows() {
  const columns = 'push_token AS "pushToken", session_id AS "sessionId", updated_at AS "updatedAt"';
  return deployment.queryRows(`SELECT ${columns} FROM device_registrations WHERE device_id = $1`, [deviceId]);
}

function sendDeviceRequest(init) {
  return server.sendRequest(`/devices/${deviceId}`, init);
}

test('PUT stores the registration before it answers 204', async () => {
  const registration = buildRegistration();
  expect((await server.putDevice(deviceId, registration)).status).toBe(204);
  expect(await listStoredRows()).toEqual([{ ...registration, updatedAt: new Date(START_TIME) }]);
});

test('PUT replaces the registration of the same id in either letter case', async () => {
  await server.putDevice(deviceId, buildRegistration());
  await server.putDevice(deviceId.toUpperCase(), { pushToken: 'new-token', sessionId: null });
  expect(await listStoredRows()).toMatchObject([{ pushToken: 'new-token', sessionId: null }]);
});

test.each([
  ['of the maximum length', 'x'.repeat(512)],
  ['with SQL punctuation', `';--"$1\\`],
])('PUT stores a token %s unchanged', async (_description, pushToken) => {
  await server.putDevice(deviceId, buildRegistration({ pushToken }));
  expect(await listStoredRows()).toMatchObject([{ pushToken }]);
});

test('PUT reads JSON that is sent with another content type', async () => {
  expect((await sendDeviceRequest({ method: 'PUT', body: JSON.stringify(buildRegistration()) })).status).toBe(204);
});

test.each([
  ['no token', { pushToken: undefined }, 'pushToken'],
  ['an empty token', { pushToken: '' }, 'pushToken'],
  ['a token of 513 characters', { pushToken: 'x'.repeat(513) }, 'pushToken'],
  ['a token with a control character', { pushToken: 'a\0b' }, 'pushToken'],
  ['a session id that is not a UUID', { sessionId: 'trip-1' }, 'sessionId'],
])('PUT with %s is a 400 that names the field', async (_description, overrides, parameter) => {
  const response = await server.putDevice(deviceId, buildRegistration(overrides));
  expect(await response.json()).toMatchObject({ status: 400, parameter });
});

test('a rejected PUT keeps the stored registration', async () => {
  const registration = buildRegistration();
  await server.putDevice(deviceId, registration);
  await server.putDevice(deviceId, buildRegistration({ pushToken: '' }));
  expect(await listStoredRows()).toMatchObject([registration]);
});

test('PUT with malformed JSON is a 400 that does not quote it', async () => {
  const response = await sendDeviceRequest({ method: 'PUT', body: '{"pushToken": secret' });
  expect(response.status).toBe(400);
  expect(await response.text()).not.toContain('secret');
});

test('PUT with a body over 2 KB is a 413', async () => {
  expect((await server.putDevice(deviceId, buildRegistration({ padding: 'x'.repeat(2048) }))).status).toBe(413);
});

test.each(['PUT', 'DELETE'])('%s with a device id that is not a UUID is a 400 that names it', async method => {
  const response = await server.sendRequest('/devices/phone-1', { method });
  expect(await response.json()).toMatchObject({ status: 400, parameter: 'deviceId' });
});

test('DELETE removes the registration', async () => {
  await server.putDevice(deviceId, buildRegistration());
  expect((await sendDeviceRequest({ method: 'DELETE' })).status).toBe(204);
  expect(await listStoredRows()).toEqual([]);
});

test('DELETE does not reveal that a device is unknown', async () => {
  expect((await sendDeviceRequest({ method: 'DELETE' })).status).toBe(204);
});

test('no route reads a registration back', async () => {
  await server.putDevice(deviceId, buildRegistration());
  expect([await server.getStatus(`/devices/${deviceId}`), await server.getStatus('/devices')]).toEqual([404, 404]);
});
