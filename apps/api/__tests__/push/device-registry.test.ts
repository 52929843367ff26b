import { randomUUID } from 'node:crypto';
import { DAY_MS, HOUR_MS } from '@pylon/core';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';
import { createPool } from '../../db/connection';
import { applyMigrations } from '../../db/migrate';
import { createTemporaryDatabase } from '../../dev/database';
import { createLogger } from '../../monitoring/logger';
import { createDeviceRegistry } from '../../push/device-registry';

const DEVICE_ID = randomUUID();
const REGISTRATION = { pushToken: 'token', sessionId: randomUUID() };
const MAX_DEVICE_COUNT = 2;

const logger = createLogger('silent');
const database = await createTemporaryDatabase();
await applyMigrations(database.url, logger);
const pool = createPool(database.url, logger);
let currentTime;
let devices;

beforeEach(async () => {
  await pool.query('DELETE FROM device_registrations');
  currentTime = Date.parse('2026-10-22T12:00:00Z');
  devices = createDeviceRegistry(pool, () => currentTime, MAX_DEVICE_COUNT);
  await devices.registerDevice(DEVICE_ID, REGISTRATION);
});

afterAll(async () => {
  await pool.end();
  await database.drop();
});

test('keeps a registration for 30 days', async () => {
  currentTime += 30 * DAY_MS;
  expect(await devices.pruneRegistrations()).toMatchObject({ deviceCount: 1 });
});

test('deletes a registration after 30 days', async () => {
  currentTime += 30 * DAY_MS + 1;
  expect(await devices.pruneRegistrations()).toMatchObject({ deviceCount: 0 });
});

test('counts the 30 days from the last update', async () => {
  currentTime += 20 * DAY_MS;
  await devices.registerDevice(DEVICE_ID, REGISTRATION);
  currentTime += 20 * DAY_MS;
  expect(await devices.pruneRegistrations()).toMatchObject({ deviceCount: 1 });
});

test('counts only devices with a session id as sessions', async () => {
  await devices.registerDevice(randomUUID(), { ...REGISTRATION, sessionId: null });
  expect(await devices.pruneRegistrations()).toEqual({ deviceCount: 2, sessionCount: 1 });
});

test('stops counting a session after 3 hours', async () => {
  currentTime += 3 * HOUR_MS + 1;
  expect(await devices.pruneRegistrations()).toEqual({ deviceCount: 1, sessionCount: 0 });
});

describe('when the table is full', () => {
  beforeEach(async () => {
    await devices.registerDevice(randomUUID(), REGISTRATION);
    await devices.pruneRegistrations();
  });

  test('refuses a new device', async () => {
    await expect(devices.registerDevice(randomUUID(), REGISTRATION)).rejects.toThrow('limit of 2 rows');
  });

  test('updates a registered device', async () => {
    await devices.registerDevice(DEVICE_ID, { ...REGISTRATION, sessionId: null });
    expect(await devices.pruneRegistrations()).toEqual({ deviceCount: 2, sessionCount: 1 });
  });
});
