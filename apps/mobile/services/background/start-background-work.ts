import { HOUR_MS, SECOND_MS } from '@pylon/core';
import type { Services } from '@/services/create-services';
import { expectsNotifications, openTarget, pollServer, resumeWork, syncForegroundService } from './background-jobs';
import type { BackgroundTask } from './background-task';
import type { ForegroundService } from './foreground-service';

/** Lets a punctual alarm deliver its notification first, so that the app and the system do not both present it. */
const ALARM_GRACE_PERIOD_MS = 2 * SECOND_MS;

/** A later trigger needs no timer yet: every poll resets it. */
const MAX_TRIGGER_DELAY_MS = HOUR_MS;

interface BackgroundPlatform {
  backgroundTask: BackgroundTask;
  /** Android only. */
  foregroundService?: ForegroundService;
}

/**
 * Starts all work that does not depend on a screen, and returns a function that stops it. The timers need no check of
 * the app's state: the system pauses them in the background unless the foreground service is running.
 */
export function startBackgroundWork(
  services: Services,
  { backgroundTask, foregroundService }: BackgroundPlatform
): () => void {
  const { clock, tracker, deviceStatusStore, favoritesStore, permissionStore, sessionStore, settingsStore } = services;
  const unsubscribers: (() => void)[] = [];
  let pollTimer: ReturnType<typeof setInterval> | undefined;
  let triggerTimer: ReturnType<typeof setTimeout> | undefined;

  function runJob(job: Promise<void>): void {
    job.catch(services.errorReporter.reportError);
  }

  /** Calls `onChange` whenever a change in any store alters the result of `getValue`. */
  function watchValue<Value>(getValue: () => Value, onChange: (value: Value) => void): void {
    let previousValue = getValue();
    function compareValue(): void {
      const value = getValue();
      if (value === previousValue) return;
      previousValue = value;
      onChange(value);
    }
    const stores = [deviceStatusStore, favoritesStore, permissionStore, sessionStore, settingsStore];
    unsubscribers.push(...stores.map(store => store.subscribe(compareValue)));
  }

  function getPollIntervalMs(): number {
    return settingsStore.getState().settings.refreshSeconds * SECOND_MS;
  }

  function resetPollTimer(): void {
    clearInterval(pollTimer);
    pollTimer = setInterval(() => runJob(pollServer(services)), getPollIntervalMs());
  }

  /** Android's alarms can be an hour late, so the app itself posts a notification that falls due between polls. */
  function resetTriggerTimer(): void {
    clearTimeout(triggerTimer);
    const scheduled = sessionStore.getState().session?.scheduledNotifications ?? [];
    const delayMs = Math.min(...scheduled.map(({ triggerTime }) => triggerTime)) - clock.getTime();
    if (delayMs > MAX_TRIGGER_DELAY_MS) return;
    triggerTimer = setTimeout(() => runJob(tracker.syncNotifications()), delayMs + ALARM_GRACE_PERIOD_MS);
  }

  function startPolling(): void {
    function handleStatusChange(isAvailable: boolean): void {
      if (isAvailable) runJob(resumeWork(services));
    }
    watchValue(() => deviceStatusStore.getState().isForeground, handleStatusChange);
    watchValue(() => deviceStatusStore.getState().isOnline, handleStatusChange);
    watchValue(getPollIntervalMs, resetPollTimer);
    resetPollTimer();
    runJob(resumeWork(services));
  }

  function startNotifications(): void {
    const syncNotifications = (): void => runJob(tracker.syncNotifications());
    watchValue(() => settingsStore.getState().settings, syncNotifications);
    watchValue(() => permissionStore.getState().permissionStatus, syncNotifications);
    watchValue(() => sessionStore.getState().session, resetTriggerTimer);
    unsubscribers.push(services.pushGateway.onMessage(target => openTarget(services, target)));
  }

  function startRegistration(): void {
    watchValue(services.canNotify, () => runJob(services.syncRegistration()));
    watchValue(services.findActiveSessionId, () => runJob(services.syncRegistration()));
  }

  function startBackgroundTask(): void {
    const syncTask = (): void => runJob(backgroundTask.setEnabled(expectsNotifications(services)));
    watchValue(() => expectsNotifications(services), syncTask);
    // After a failed read, the stores may lack the alert window or the trip that enabled the task.
    if (!services.riderStorage.statusStore.getState().hasFailedRead) syncTask();
  }

  function startForegroundService(service: ForegroundService): void {
    const syncService = (): void => runJob(syncForegroundService(services, service));
    watchValue(() => sessionStore.getState().session, syncService);
    watchValue(() => sessionStore.getState().pendingAction, syncService);
    // Android starts the service only in the foreground, so it must not wait for a poll's response.
    watchValue(() => deviceStatusStore.getState().isForeground, syncService);
    syncService();
    unsubscribers.push(service.onPress(() => openTarget(services, { screen: 'TripTracker' })));
  }

  backgroundTask.define(() => resumeWork(services).catch(services.errorReporter.reportError));
  void services.hydration.then(() => {
    startPolling();
    startNotifications();
    startRegistration();
    startBackgroundTask();
    if (foregroundService) startForegroundService(foregroundService);
  });

  return () => {
    for (const unsubscribe of unsubscribers) unsubscribe();
    clearInterval(pollTimer);
    clearTimeout(triggerTimer);
  };
}
