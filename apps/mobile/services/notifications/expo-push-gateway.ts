import { SECOND_MS } from '@pylon/core';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import * as z from 'zod';
import { openRecord } from '@/services/storage/collection';
import type { KeyValueStorage } from '@/services/storage/key-value-storage';
import { ignoreError } from '@/utils/ignore-error';
import {
  notificationTargetSchema,
  type LocalNotification,
  type NotificationChannel,
  type NotificationTarget,
  type PushGateway,
} from './push-gateway';

/**
 * iOS truncates a trigger to whole seconds and rejects one in the past, and Android silently discards it. A trigger
 * closer than this could be in the past when native code reads it, so it is presented now instead.
 */
const MIN_TRIGGER_LEAD_MS = 2 * SECOND_MS;

/** Android keeps a channel's importance and vibration from its first creation: changing them needs a new channel id. */
const ANDROID_CHANNELS: Record<NotificationChannel, Notifications.NotificationChannelInput> = {
  prompts: {
    name: 'Time to get off',
    description: 'When to leave the train or change trains',
    importance: Notifications.AndroidImportance.HIGH,
    enableVibrate: true,
    vibrationPattern: [0, 500, 250, 500],
  },
  progress: {
    name: 'Trip progress',
    description: 'When your train is approaching and when you arrive',
    importance: Notifications.AndroidImportance.DEFAULT,
  },
  alerts: {
    name: 'Service alerts',
    description: 'Delays and outages that affect your trips',
    importance: Notifications.AndroidImportance.DEFAULT,
  },
};

export function createExpoPushGateway(storage: KeyValueStorage): PushGateway {
  // Without a handler, a notification that fires while the app is in the foreground is dropped.
  Notifications.setNotificationHandler({
    handleNotification: () =>
      Promise.resolve({ shouldShowBanner: true, shouldShowList: true, shouldPlaySound: true, shouldSetBadge: false }),
  });
  const channelCreation = createAndroidChannels();
  const requestRecord = openRecord(storage, { name: 'permission-requested', version: 1, schema: z.literal(true) });

  return {
    register: fetchPushToken,
    onMessage: subscribeToTaps,
    async schedule(notification) {
      await channelCreation;
      await scheduleNotification(notification);
    },
    cancelNotification,
    cancelAllNotifications: Notifications.cancelAllScheduledNotificationsAsync,
    async getPermissionStatus() {
      const { status, canAskAgain } = await Notifications.getPermissionsAsync();
      // Android 13+ gives the same answer before the first request as after one refusal.
      const isUnrequested =
        status === Notifications.PermissionStatus.DENIED && canAskAgain && !(await requestRecord.load());
      return isUnrequested ? 'undetermined' : status;
    },
    async requestPermission() {
      await channelCreation;
      await requestRecord.save(true).catch(ignoreError);
      return (await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } })).status;
    },
  };
}

async function createAndroidChannels(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Promise.all(
    Object.entries(ANDROID_CHANNELS).map(([id, channel]) => Notifications.setNotificationChannelAsync(id, channel))
  );
}

async function fetchPushToken(): Promise<string | null> {
  try {
    const token = await Notifications.getDevicePushTokenAsync();
    return typeof token.data === 'string' ? token.data : null;
  } catch {
    // An Android build without a push configuration always rejects. Local notifications need no token.
    return null;
  }
}

function subscribeToTaps(handler: (target: NotificationTarget) => void): () => void {
  function handleResponse(response: Notifications.NotificationResponse): void {
    // Native code retains the last response, which would be replayed to the next subscriber.
    Notifications.clearLastNotificationResponse();
    const target = notificationTargetSchema.safeParse(response.notification.request.content.data);
    if (target.success) handler(target.data);
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) handleResponse(launchResponse);
  return () => subscription.remove();
}

async function scheduleNotification(notification: LocalNotification): Promise<void> {
  const { id, title, body, channel, target, triggerTime } = notification;
  const isImmediate = triggerTime === null || triggerTime - Date.now() < MIN_TRIGGER_LEAD_MS;
  // On Android, presenting an identifier leaves its pending alarm in place.
  if (isImmediate) await Notifications.cancelScheduledNotificationAsync(id);

  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: {
      title,
      body,
      data: target,
      sound: true,
      interruptionLevel: channel === 'prompts' ? 'timeSensitive' : 'active',
    },
    trigger: isImmediate
      ? { channelId: channel }
      : { channelId: channel, type: Notifications.SchedulableTriggerInputTypes.DATE, date: triggerTime },
  });
}

async function cancelNotification(id: string): Promise<boolean> {
  const pendingRequests = await Notifications.getAllScheduledNotificationsAsync();
  await Notifications.cancelScheduledNotificationAsync(id);
  return pendingRequests.some(request => request.identifier === id);
}
