import { DAY_MS, HOUR_MS, type DeviceRegistration } from '@pylon/core';
import type pg from 'pg';
import type { Clock } from '../clock';
import {
  countRegistrations,
  deleteRegistration,
  deleteRegistrationsBefore,
  updateRegistration,
  upsertRegistration,
  type RegistrationCounts,
} from '../db/device-registrations';

/** The app registers again with every tracked trip, so only unused installations expire. */
const REGISTRATION_LIFETIME_MS = 30 * DAY_MS;

/** Longer than any trip. An older session id was left by a phone that went offline. */
const MAX_SESSION_AGE_MS = 3 * HOUR_MS;

/** Bounds the table, which anyone can write to, above the number of people who ride in a month. */
const MAX_DEVICE_COUNT = 2_000_000;

export interface DeviceRegistry {
  /** Resolves once PostgreSQL has committed the registration. */
  registerDevice(deviceId: string, registration: DeviceRegistration): Promise<void>;
  unregisterDevice(deviceId: string): Promise<void>;
  /** Deletes the expired registrations and counts the others. */
  pruneRegistrations(): Promise<RegistrationCounts>;
}

/** While the last count is at least `maxDeviceCount`, new devices are refused; none is evicted to make room. */
export function createDeviceRegistry(pool: pg.Pool, clock: Clock, maxDeviceCount = MAX_DEVICE_COUNT): DeviceRegistry {
  let isFull = false;

  return {
    async registerDevice(deviceId, registration) {
      const record = { ...registration, deviceId, updateTime: clock() };
      if (!isFull) return upsertRegistration(pool, record);

      const isUpdated = await updateRegistration(pool, record);
      if (!isUpdated) throw new Error(`device_registrations has reached its limit of ${maxDeviceCount} rows`);
    },

    unregisterDevice: deviceId => deleteRegistration(pool, deviceId),

    async pruneRegistrations() {
      await deleteRegistrationsBefore(pool, clock() - REGISTRATION_LIFETIME_MS);
      const counts = await countRegistrations(pool, clock() - MAX_SESSION_AGE_MS);
      isFull = counts.deviceCount >= maxDeviceCount;
      return counts;
    },
  };
}
