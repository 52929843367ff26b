import type { StoreApi } from 'zustand/vanilla';
import { createDeviceStatusStore, type DeviceStatus, type WatchDeviceStatus } from '@/stores/device-status-store';
import { createFavoritesStore } from '@/stores/favorites-store';
import { createScreenRequestStore, type ScreenRequestState } from '@/stores/screen-request-store';
import { createSettingsStore } from '@/stores/settings-store';
import { createApiClient } from './api/api-client';
import { createServerClock } from './api/server-clock';
import { createServerData } from './api/server-data';
import type { BaseServices } from './base-services';
import type { ErrorReporter } from './monitoring/error-reporter';
import type { PushGateway } from './notifications/push-gateway';
import type { KeyValueStorage } from './storage/key-value-storage';
import { monitorStorage } from './storage/monitored-storage';
import { createTrackingServices, type TrackingServices } from './tracking/create-tracking-services';

interface ServiceDependencies {
  apiUrl: string;
  storage: KeyValueStorage;
  errorReporter: ErrorReporter;
  pushGateway: PushGateway;
  getDeviceTime: () => number;
  watchDeviceStatus: WatchDeviceStatus;
}

/** The state and the I/O of one app instance. Nothing here needs a screen, so background code uses it too. */
export interface Services extends BaseServices, TrackingServices {
  refreshQueries: () => Promise<void>;
  deviceStatusStore: StoreApi<DeviceStatus>;
  screenRequestStore: StoreApi<ScreenRequestState>;
  /** Resolves once the stored state is loaded or has failed to load. Never rejects. */
  hydration: Promise<void>;
}

export function createServices(dependencies: ServiceDependencies): Services {
  const { apiUrl, storage, errorReporter, pushGateway, getDeviceTime, watchDeviceStatus } = dependencies;
  const clock = createServerClock(storage, getDeviceTime);
  const api = createApiClient({ apiUrl, clock, errorReporter });
  const riderStorage = monitorStorage(storage);
  const favoritesStore = createFavoritesStore(riderStorage, clock);
  const settingsStore = createSettingsStore(riderStorage);
  const deviceStatusStore = createDeviceStatusStore(watchDeviceStatus);
  const { restoreQueries, ...serverData } = createServerData({
    api,
    storage,
    listFavorites: () => favoritesStore.getState().favorites,
  });
  const baseServices = {
    ...serverData,
    api,
    clock,
    errorReporter,
    pushGateway,
    riderStorage,
    favoritesStore,
    settingsStore,
  };
  const trackingServices = createTrackingServices(baseServices, storage);

  deviceStatusStore.subscribe((status, previousStatus) => {
    if (status.isOnline && !previousStatus.isOnline) void serverData.refreshQueries();
  });

  async function hydrateStores(): Promise<void> {
    await Promise.allSettled([
      clock.loadOffset(),
      favoritesStore.getState().loadFavorites(),
      settingsStore.getState().loadSettings(),
      trackingServices.permissionStore.getState().loadPermissionStatus(),
      trackingServices.sessionStore.getState().loadSession(),
    ]);
    // The favorites decide which stored arrivals are kept.
    await restoreQueries();
  }

  return {
    ...baseServices,
    ...trackingServices,
    deviceStatusStore,
    screenRequestStore: createScreenRequestStore(),
    hydration: hydrateStores(),
  };
}
