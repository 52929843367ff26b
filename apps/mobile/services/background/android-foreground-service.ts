import { SECOND_MS } from '@pylon/core';
import { Mutex } from 'async-mutex';
import { clearInitialURL, getLinkingURL } from 'expo-linking';
import { AppState } from 'react-native';
import BackgroundService, { type BackgroundTaskOptions } from 'react-native-background-actions';
import type { ForegroundService, OngoingNotification } from './foreground-service';

/** Android itself ends a service that has not entered the foreground within this time. */
const START_TIMEOUT_MS = 10 * SECOND_MS;

/** Uses the `scheme` of app.json. */
const NOTIFICATION_URL = 'pylon://trip';

const SERVICE_OPTIONS: BackgroundTaskOptions = {
  taskName: 'TripTracking',
  // The library names the notification channel after the first title and description, so they name no trip.
  taskTitle: 'Trip tracking',
  taskDesc: 'Your next stop and arrival time',
  // The expo-notifications config plugin generates this drawable.
  taskIcon: { name: 'notification_icon', type: 'drawable' },
  linkingURI: NOTIFICATION_URL,
  // Must equal the type in plugins/with-foreground-service.ts, or Android 14+ crashes the app.
  foregroundServiceType: ['specialUse'],
};

export function createAndroidForegroundService(): ForegroundService {
  // Stopping a service that is still starting crashes the app, so each call waits for the previous one.
  const mutex = new Mutex();
  return {
    show: notification => mutex.runExclusive(() => showNotification(notification)),
    stop: () => mutex.runExclusive(() => BackgroundService.stop()),
    onPress: subscribeToTaps,
  };
}

/** Every tap resumes the activity. React Native's `url` event is not sent if the tap has to create that activity. */
function subscribeToTaps(handler: () => void): () => void {
  function checkLastUrl(): void {
    if (getLinkingURL() !== NOTIFICATION_URL) return;
    clearInitialURL();
    handler();
  }

  const subscription = AppState.addEventListener('change', checkLastUrl);
  checkLastUrl();
  return () => subscription.remove();
}

async function showNotification({ title, body }: OngoingNotification): Promise<void> {
  if (!BackgroundService.isRunning()) {
    // Android 12+ refuses a start from the background.
    if (AppState.currentState !== 'active') return;
    await startService().catch(resetAfterFailedStart);
  }
  await BackgroundService.updateNotification({ taskTitle: title, taskDesc: body });
}

/**
 * Resolves once the service runs its task. `BackgroundService.start` resolves earlier, before the service posts its
 * first notification, which would overwrite an update.
 */
function startService(): Promise<void> {
  return new Promise((resolve, reject) => {
    setTimeout(
      () => reject(new Error(`The foreground service did not start within ${START_TIMEOUT_MS} ms`)),
      START_TIMEOUT_MS
    );
    const startRequest: Promise<void> = BackgroundService.start(() => {
      resolve(startRequest);
      // The task has no work of its own: while it is unsettled, React Native keeps every timer of the app running.
      return new Promise(() => undefined);
    }, SERVICE_OPTIONS);
    startRequest.catch(reject);
  });
}

/** The library reports a service that the system refused as running, which would prevent every later start. */
async function resetAfterFailedStart(error: unknown): Promise<never> {
  await BackgroundService.stop();
  throw error;
}
