import { MINUTE_MS, type Settings, type TrainSelection, type Trip } from '@pylon/core';
import { createFakeBackgroundTask } from '@/dev/fake-background-task';
import { createFakePushGateway } from '@/dev/fake-push-gateway';
import type { OngoingNotification } from '@/services/background/foreground-service';
import { pollServer } from '@/services/background/background-jobs';
import { startBackgroundWork } from '@/services/background/start-background-work';
import { createServices, type Services } from '@/services/create-services';
import type { NotificationTarget, PermissionStatus } from '@/services/notifications/push-gateway';
import type { DeviceStatus } from '@/stores/device-status-store';
import { createSettingsStore } from '@/stores/settings-store';
import { createMemoryStorage, type MemoryStorage } from './memory-storage';
import { startStubServer, type StubState } from './stub-server';

const teardownSteps: (() => unknown)[] = [];

afterEach(async () => {
  for (const runStep of teardownSteps.splice(0)) await runStep();
});

export interface TestDeviceOptions {
  stub?: Partial<StubState>;
  favorites?: Trip[];
  settings?: Partial<Settings>;
  storage?: MemoryStorage;
  isOnline?: boolean;
  permissionStatus?: PermissionStatus;
  /** How far the phone's clock is ahead of the server's. */
  clockSkewMs?: number;
}

function seedStorage(storage: MemoryStorage, { favorites = [], settings = {} }: TestDeviceOptions) {
  for (const [sortIndex, trip] of favorites.entries()) {
    storage.items.set(`favorites/v1/${trip.id}`, JSON.stringify({ ...trip, sortIndex }));
  }
  createSettingsStore(storage).getState().updateSettings(settings);
}

/** Removes the backoff between retries, whose timers would outlast the test. */
function disableRetryDelay({ queryClient }: Services) {
  const defaultOptions = queryClient.getDefaultOptions();
  queryClient.setDefaultOptions({ queries: { ...defaultOptions.queries, retryDelay: 0 } });
}

function createFakeForegroundService() {
  const service = {
    /** `null` while the service is stopped. */
    notification: null as OngoingNotification | null,
    tapNotification: () => {},
    show: async (notification: OngoingNotification) => void (service.notification = notification),
    stop: async () => void (service.notification = null),
    onPress(handler: () => void) {
      service.tapNotification = handler;
      return () => {};
    },
  };
  return service;
}

/** Runs the app's services, without screens, against a new stub server. Both stop when the test ends. */
export async function startTestDevice(options: TestDeviceOptions = {}) {
  const { storage = createMemoryStorage(), isOnline = true, permissionStatus, clockSkewMs = 0 } = options;
  const server = await startStubServer(options.stub);
  const deviceStatus = { isOnline, isForeground: true };
  const errorReporter = { reportError: jest.fn(), recordFailedRequest: jest.fn() };
  const pushGateway = createFakePushGateway({ permissionStatus });
  const platform = { backgroundTask: createFakeBackgroundTask(), foregroundService: createFakeForegroundService() };
  let stopBackgroundWork: () => void;

  function startProcess() {
    const services = createServices({
      apiUrl: server.url,
      storage,
      errorReporter,
      pushGateway,
      getDeviceTime: () => server.time + clockSkewMs,
      watchDeviceStatus: onChange => onChange(deviceStatus),
    });
    disableRetryDelay(services);
    stopBackgroundWork = startBackgroundWork(services, platform);
    return services;
  }

  function endProcess() {
    stopBackgroundWork();
    // Without a session in memory, a response that is still on its way changes nothing.
    device.services.sessionStore.setState({ session: null });
    device.services.queryClient.clear();
  }

  function setDeviceStatus(changes: Partial<DeviceStatus>) {
    Object.assign(deviceStatus, changes);
    device.services.deviceStatusStore.setState(changes);
  }

  seedStorage(storage, options);
  if (!isOnline) server.failures = { '*': 'disconnect' };
  teardownSteps.push(endProcess, server.close);

  const device = {
    ...platform,
    server,
    storage,
    errorReporter,
    pushGateway,
    services: startProcess(),
    getSession: () => device.services.sessionStore.getState().session,
    listDeliveredTitles: () => pushGateway.deliveredNotifications.map(notification => notification.title),
    /** Relaunches the app on the same storage: by a notification's tap, if `target` is given. */
    async restart(target?: NotificationTarget) {
      endProcess();
      if (target) pushGateway.tapNotification({ target });
      device.services = startProcess();
      await device.services.hydration;
    },
    /** Does what the next automatic refresh would do, and waits for its responses. */
    async refresh() {
      await Promise.all([device.services.refreshQueries(), pollServer(device.services)]);
    },
    /** Downloads the network and the timetable, as the app does when it opens. */
    async loadStaticData() {
      const { queries, queryClient } = device.services;
      await Promise.all([queryClient.query(queries.network), queryClient.query(queries.schedule)]);
    },
    /** Does what "Start tracking" does, but opens no screen. */
    async startTracking(trip: Trip, selection?: TrainSelection) {
      const { permissionStore, tracker } = device.services;
      await device.loadStaticData();
      await permissionStore.getState().requestPermission();
      await tracker.startTracking(trip, selection);
    },
    /** Moves the clocks of the server and the phone. The system delivers what is due, and no request is sent. */
    advanceTime(minutes: number) {
      server.time += minutes * MINUTE_MS;
      pushGateway.deliverDueNotifications(server.time + clockSkewMs);
      device.services.clock.publishTime();
    },
    setAirplaneMode(isEnabled: boolean) {
      server.failures = isEnabled ? { '*': 'disconnect' } : {};
      setDeviceStatus({ isOnline: !isEnabled });
    },
    setForeground: (isForeground: boolean) => setDeviceStatus({ isForeground }),
  };
  await device.services.hydration;
  return device;
}

export type TestDevice = Awaited<ReturnType<typeof startTestDevice>>;
