import type { DeviceRegistration } from '@pylon/core';
import { Mutex } from 'async-mutex';
import { v4 as createUuid } from 'uuid';
import * as z from 'zod';
import { shallow } from 'zustand/vanilla/shallow';
import type { ApiClient } from '@/services/api/api-client';
import { openRecord } from '@/services/storage/collection';
import type { KeyValueStorage } from '@/services/storage/key-value-storage';
import { ignoreError } from '@/utils/ignore-error';
import type { PushGateway } from './push-gateway';

interface DeviceRegistrarOptions {
  api: ApiClient;
  storage: KeyValueStorage;
  pushGateway: PushGateway;
  canNotify: () => boolean;
  findActiveSessionId: () => string | null;
}

export interface DeviceRegistrar {
  /** Brings the server's record of this device up to date. Never rejects: the next call repeats a failed request. */
  syncRegistration: () => Promise<void>;
}

export function createDeviceRegistrar(options: DeviceRegistrarOptions): DeviceRegistrar {
  const { api, storage, pushGateway, canNotify, findActiveSessionId } = options;
  // The id is removed only after the server has deleted its record.
  const deviceIdRecord = openRecord(storage, { name: 'device-id', version: 1, schema: z.uuid() });
  const mutex = new Mutex();
  // Not persisted, so each launch renews the registration, which expires on the server.
  let sentRegistration: DeviceRegistration | undefined;

  async function loadOrCreateDeviceId(): Promise<string> {
    const storedId = await deviceIdRecord.load();
    if (storedId) return storedId;
    const deviceId = createUuid();
    await deviceIdRecord.save(deviceId);
    return deviceId;
  }

  async function registerDevice(): Promise<void> {
    // The token is awaited outside the lock: it can stay pending, and that must not block unregistering.
    const pushToken = await pushGateway.register(await mutex.runExclusive(loadOrCreateDeviceId));
    if (pushToken === null) return;

    await mutex.runExclusive(async () => {
      const registration = { pushToken, sessionId: findActiveSessionId() };
      if (!canNotify() || shallow(registration, sentRegistration)) return;
      sentRegistration = undefined;
      await api.registerDevice(await loadOrCreateDeviceId(), registration);
      sentRegistration = registration;
    });
  }

  async function unregisterDevice(): Promise<void> {
    const deviceId = await deviceIdRecord.load();
    if (!deviceId) return;
    sentRegistration = undefined;
    await api.unregisterDevice(deviceId);
    await deviceIdRecord.remove();
  }

  return {
    syncRegistration: () => (canNotify() ? registerDevice() : mutex.runExclusive(unregisterDevice)).catch(ignoreError),
  };
}
