import { deviceRegistrationSchema } from '@pylon/core';
import express, { type Express } from 'express';
import type { DeviceRegistry } from '../push/device-registry';
import { devicePathSchema, parseParameters } from './parameters';
import { HttpError } from './problem';

/** A registration with the longest token is about 600 bytes. */
const MAX_BODY_BYTES = 2048;

/** Reads the body as JSON whatever its `Content-Type`, which `curl --data` sets to a form's. */
const parseJsonBody = express.json({ limit: MAX_BODY_BYTES, type: () => true });

function throwUnavailableError(cause: unknown): never {
  throw new HttpError(503, 'Device registration is unavailable', { cause });
}

/** Registrations are write-only: no route reads one back. */
export function registerDeviceRoutes(app: Express, devices: DeviceRegistry): void {
  app.put('/devices/:deviceId', parseJsonBody, async (request, response) => {
    const { deviceId } = parseParameters(devicePathSchema, request.params);
    const registration = parseParameters(deviceRegistrationSchema, request.body);
    await devices.registerDevice(deviceId, registration).catch(throwUnavailableError);
    response.status(204).end();
  });

  app.delete('/devices/:deviceId', async (request, response) => {
    const { deviceId } = parseParameters(devicePathSchema, request.params);
    await devices.unregisterDevice(deviceId).catch(throwUnavailableError);
    response.status(204).end();
  });
}
