import { needsLiveData } from '@pylon/core';
import type { Services } from '@/services/create-services';
import type { NotificationTarget } from '@/services/notifications/push-gateway';
import type { ForegroundService } from './foreground-service';
import { buildOngoingNotification, STARTING_NOTIFICATION } from './ongoing-notification';

/** Returns whether a tracked trip or a favorite's alert window can lead to a notification. */
export function expectsNotifications({ canNotify, findActiveSessionId, favoritesStore }: Services): boolean {
  const hasAlertWindow = favoritesStore.getState().favorites.some(favorite => favorite.alertWindow !== null);
  return canNotify() && (hasAlertWindow || findActiveSessionId() !== null);
}

/** One poll. It is the same in the foreground, in Android's foreground service and in the background task. */
export async function pollServer(services: Services): Promise<void> {
  await services.tracker.refreshSession();
  if (expectsNotifications(services)) await services.checkIncidents();
}

/** Synchronizes after a launch, a suspension or a lost connection, during which the permission and token may change. */
export async function resumeWork(services: Services): Promise<void> {
  await services.hydration;
  await services.permissionStore.getState().loadPermissionStatus();
  void services.syncRegistration();
  await pollServer(services);
}

export async function syncForegroundService(services: Services, foregroundService: ForegroundService): Promise<void> {
  // Android starts the service only in the foreground, and the rider may lock the phone before the server answers.
  if (services.sessionStore.getState().pendingAction === 'start') return foregroundService.show(STARTING_NOTIFICATION);
  if (services.findActiveSessionId() === null) return foregroundService.stop();

  const context = await services.loadContext();
  const { session } = services.sessionStore.getState();
  if (session && needsLiveData(session, context.currentTime)) {
    await foregroundService.show(buildOngoingNotification(session, context));
  } else {
    await foregroundService.stop();
  }
}

/** A notification can stay in the tray after its trip has been closed. */
export function openTarget({ sessionStore, screenRequestStore }: Services, { screen }: NotificationTarget): void {
  const isTripClosed = screen === 'TripTracker' && sessionStore.getState().session === null;
  screenRequestStore.getState().requestScreen(isTripClosed ? 'Home' : screen);
}
