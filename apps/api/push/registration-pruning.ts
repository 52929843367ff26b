import { MINUTE_MS } from '@pylon/core';
import type { Logger } from 'pino';
import { Gauge, type Registry } from 'prom-client';
import { startTaskLoop, type TaskLoop } from '../task-loop';
import type { DeviceRegistry } from './device-registry';

/** The table can exceed its limit by the registrations of one interval. */
const PRUNING_INTERVAL_MS = MINUTE_MS;

/** Prunes the registrations periodically and publishes their counts as metrics. */
export function startRegistrationPruning(devices: DeviceRegistry, registry: Registry, logger: Logger): TaskLoop {
  const registers = [registry];
  const deviceGauge = new Gauge({ name: 'pylon_registered_devices', help: 'Registered devices', registers });
  const sessionGauge = new Gauge({ name: 'pylon_registered_sessions', help: 'Devices tracking a trip', registers });

  return startTaskLoop(async () => {
    try {
      const { deviceCount, sessionCount } = await devices.pruneRegistrations();
      deviceGauge.set(deviceCount);
      sessionGauge.set(sessionCount);
    } catch (error) {
      logger.warn({ err: error }, 'Failed to prune device registrations');
    }
    return PRUNING_INTERVAL_MS;
  });
}
