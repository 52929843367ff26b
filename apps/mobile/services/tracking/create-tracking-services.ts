import { EMPTY_SCHEDULE, isSessionActive, type RiderContext, type Schedule } from '@pylon/core';
import type { QueryClient } from '@tanstack/react-query';
import type { StoreApi } from 'zustand/vanilla';
import type { ApiClient } from '@/services/api/api-client';
import type { Queries } from '@/services/api/queries';
import type { ServerClock } from '@/services/api/server-clock';
import type { ErrorReporter } from '@/services/monitoring/error-reporter';
import { createDeviceRegistrar, type DeviceRegistrar } from '@/services/notifications/device-registration';
import { createFavoriteAlertNotifier } from '@/services/notifications/favorite-alert-notifier';
import { createNotifier } from '@/services/notifications/notifier';
import type { PushGateway } from '@/services/notifications/push-gateway';
import type { KeyValueStorage } from '@/services/storage/key-value-storage';
import type { FavoritesState } from '@/stores/favorites-store';
import { createPermissionStore, type PermissionState } from '@/stores/permission-store';
import { createSessionStore, type SessionStoreState } from '@/stores/session-store';
import type { SettingsState } from '@/stores/settings-store';
import { checkIncidents } from './incident-check';
import { createTracker, type Tracker } from './tracker';

interface TrackingServicesOptions {
  api: ApiClient;
  clock: ServerClock;
  errorReporter: ErrorReporter;
  pushGateway: PushGateway;
  queries: Queries;
  queryClient: QueryClient;
  storage: KeyValueStorage;
  riderStorage: KeyValueStorage;
  favoritesStore: StoreApi<FavoritesState>;
  settingsStore: StoreApi<SettingsState>;
}

export interface TrackingServices extends DeviceRegistrar {
  permissionStore: StoreApi<PermissionState>;
  sessionStore: StoreApi<SessionStoreState>;
  tracker: Tracker;
  /** Returns whether both the rider and the system allow notifications. */
  canNotify: () => boolean;
  /** Returns `null` without a session and after it has ended. */
  findActiveSessionId: () => string | null;
  /** Sends a request only if no network is stored. `settings.notificationsOn` includes the system's permission. */
  loadContext: () => Promise<RiderContext>;
  checkIncidents: () => Promise<void>;
}

export function createTrackingServices(options: TrackingServicesOptions): TrackingServices {
  const { api, clock, errorReporter, pushGateway, queries, queryClient, storage, riderStorage, settingsStore } =
    options;
  const permissionStore = createPermissionStore(pushGateway);
  const sessionStore = createSessionStore(riderStorage);
  const notifier = createNotifier(pushGateway, clock, errorReporter);
  const tracker = createTracker({ feed: api, notifier, sessionStore, loadContext });
  const { notifyFavoriteAlerts } = createFavoriteAlertNotifier(riderStorage, notifier);
  const { syncRegistration } = createDeviceRegistrar({ api, storage, pushGateway, canNotify, findActiveSessionId });

  function canNotify(): boolean {
    const { settings } = settingsStore.getState();
    return settings.notificationsOn && permissionStore.getState().permissionStatus === 'granted';
  }

  function findActiveSessionId(): string | null {
    const { session } = sessionStore.getState();
    return session && isSessionActive(session) ? session.id : null;
  }

  async function loadContext(): Promise<RiderContext> {
    return {
      network: await queryClient.query({ ...queries.network, staleTime: 'static' }),
      schedule: queryClient.getQueryData<Schedule>(queries.schedule.queryKey) ?? EMPTY_SCHEDULE,
      settings: { ...settingsStore.getState().settings, notificationsOn: canNotify() },
      currentTime: clock.getTime(),
    };
  }

  return {
    permissionStore,
    sessionStore,
    tracker,
    canNotify,
    findActiveSessionId,
    loadContext,
    checkIncidents: () => checkIncidents({ ...options, sessionStore, tracker, loadContext, notifyFavoriteAlerts }),
    syncRegistration,
  };
}
