import { EMPTY_SCHEDULE, isSessionActive, type RiderContext, type Schedule } from '@pylon/core';
import type { StoreApi } from 'zustand/vanilla';
import type { BaseServices } from '@/services/base-services';
import { createDeviceRegistrar, type DeviceRegistrar } from '@/services/notifications/device-registration';
import { createFavoriteAlertNotifier } from '@/services/notifications/favorite-alert-notifier';
import { createNotifier } from '@/services/notifications/notifier';
import type { KeyValueStorage } from '@/services/storage/key-value-storage';
import { createPermissionStore, type PermissionState } from '@/stores/permission-store';
import { createSessionStore, type SessionStoreState } from '@/stores/session-store';
import { checkIncidents } from './incident-check';
import { createTracker, type Tracker } from './tracker';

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

export function createTrackingServices(services: BaseServices, storage: KeyValueStorage): TrackingServices {
  const { api, clock, errorReporter, pushGateway, queries, queryClient, riderStorage, settingsStore } = services;
  const permissionStore = createPermissionStore(pushGateway);
  const sessionStore = createSessionStore(riderStorage);
  const notifier = createNotifier(pushGateway, clock, errorReporter);
  const tracker = createTracker({ feed: api, notifier, sessionStore, loadContext });
  const favoriteAlertNotifier = createFavoriteAlertNotifier(riderStorage, notifier);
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
    checkIncidents: () => checkIncidents({ ...services, sessionStore, tracker, loadContext, favoriteAlertNotifier }),
    syncRegistration,
  };
}
