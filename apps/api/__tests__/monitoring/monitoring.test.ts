import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { SECOND_MS } from '@pylon/core';
import { Registry } from 'prom-client';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { createFeedMetrics } from '../../monitoring/feed-metrics';
import { createDeployment } from '../../test/deployment';
import { buildRegistration } from '../../test/server-fixtures';

const DEVICE_ID = randomUUID();
const REGISTRATION = buildRegistration();
const RIDER_ADDRESS = '192.0.2.7';

const deployment = await createDeployment();
const { wmata } = deployment;
afterAll(deployment.close);
let server;

beforeAll(async () => {
  wmata.setResponse('trip-updates', { status: 401, body: `Invalid key ${wmata.apiKey}` });
  server = await deployment.startLiveReplica({ environment: { LOG_LEVEL: 'trace', TRUST_PROXY: '1' } });
  deployment.advanceTime(7 * SECOND_MS);

  await server.sendRequest('/predictions?stationId=K08&toId=B03', { headers: { 'X-Forwarded-For': RIDER_ADDRESS } });
  await server.sendRequest(`/devices/${DEVICE_ID}`);
  await server.sendRequest(`/devices/${DEVICE_ID}`, { method: 'PUT', body: REGISTRATION.pushToken });
  await server.putDevice(DEVICE_ID, REGISTRATION);
  // PostgreSQL quotes the whole row in the error for a violated constraint.
  await deployment.queryRows('ALTER TABLE device_registrations ADD CHECK (false) NOT VALID');
  await server.putDevice(DEVICE_ID, REGISTRATION);
});

test.each([
  ['the origin', 'K08'],
  ['the destination', 'B03'],
  ["the rider's address", RIDER_ADDRESS],
  ['the device id', DEVICE_ID],
  ['the push token', REGISTRATION.pushToken],
  ['the session id', REGISTRATION.sessionId],
  ['the API key', wmata.apiKey],
])('neither logs nor metrics contain %s', async (_description, text) => {
  expect(JSON.stringify(server.listLogEntries())).not.toContain(text);
  expect(await server.getMetrics()).not.toContain(text);
});

test.each([
  { level: 'info', msg: 'Polled train positions', trainCount: 6, observationAgeSeconds: 0 },
  { level: 'warn', msg: 'Poll failed', feed: 'trip-updates' },
  { level: 'debug', msg: 'Answered request', method: 'PUT', route: '/devices/:deviceId', status: 204 },
  { level: 'error', msg: 'Device registration is unavailable' },
])('logs $msg at level $level', async entry => {
  await expect.poll(server.listLogEntries).toContainEqual(expect.objectContaining(entry));
});

describe('metrics', () => {
  test.each([
    ['pylon_poller', 1],
    ['pylon_feed_age_seconds{feed="train-positions"}', 7],
    ['pylon_quota_requests_total{feed="gtfs"}', 1],
    ['pylon_trains{line="RD"}', 1],
    ['pylon_scheduled_trains{line="RD"}', 2],
    ['pylon_timetable_remaining_days', 10],
    ['pylon_http_request_duration_seconds_count{route="/predictions",status="200"}', 1],
  ])('%s is %i', async (series, expectedValue) => {
    expect(await server.getMetric(series)).toBe(expectedValue);
  });

  test('count feed errors by status', async () => {
    await expect
      .poll(() => server.getMetric('pylon_feed_errors_total{feed="trip-updates",status="401"}'))
      .toBeGreaterThan(0);
  });

  test('count the sessions registered through any replica', async () => {
    const replica = await deployment.startReplica();
    await expect.poll(() => replica.getMetric('pylon_registered_sessions')).toBe(1);
  });

  test('sum absolute prediction errors and count those within tolerance', async () => {
    const registry = new Registry();
    createFeedMetrics(registry).recordAccuracy([
      { predictor: 'pylon', horizon: '0-3 min', errorSeconds: -20, isWithinTolerance: true },
      { predictor: 'pylon', horizon: '0-3 min', errorSeconds: 100, isWithinTolerance: false },
    ]);

    const text = await registry.metrics();
    expect(text).toContain('pylon_prediction_error_seconds_sum{predictor="pylon",horizon="0-3 min"} 120');
    expect(text).toContain('pylon_predictions_within_tolerance_total{predictor="pylon",horizon="0-3 min"} 1');
  });

  test('include every metric that the alert rules use', async () => {
    const rules = await readFile(new URL('../../monitoring/alert-rules.yml', import.meta.url), 'utf8');
    const names = rules.match(/(pylon|process)_\w+/g).map(name => name.replace(/_count$/, ''));

    const text = await server.getMetrics();
    expect(names.filter(name => !text.includes(`# TYPE ${name} `))).toEqual([]);
  });
});
