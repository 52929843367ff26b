import * as z from 'zod';

export type PermissionStatus = 'granted' | 'denied' | 'undetermined';

/** `prompts` ask the rider to leave the train, so they are time-sensitive. Each is also an Android channel. */
export type NotificationChannel = 'prompts' | 'progress' | 'alerts';

/** The screen that a tap opens. The operating system may have stored it for an older build, so it is validated. */
export const notificationTargetSchema = z.object({ screen: z.enum(['TripTracker', 'Alerts']) });
export type NotificationTarget = z.infer<typeof notificationTargetSchema>;

export interface LocalNotification {
  id: string;
  title: string;
  body: string;
  channel: NotificationChannel;
  target: NotificationTarget;
  /** On the device's clock, not the server's. `null` presents the notification now. */
  triggerTime: number | null;
}

/** The operating system's notification service. Every notification is decided on the phone and delivered locally. */
export interface PushGateway {
  /** Resolves to the push token, or to `null` if the device has none. May stay pending while offline. */
  register: (deviceId: string) => Promise<string | null>;
  /** Calls `handler` for each tapped notification, including one that launched the app. Returns an unsubscriber. */
  onMessage: (handler: (target: NotificationTarget) => void) => () => void;
  /** Replaces any pending notification with the same `id`. */
  schedule: (notification: LocalNotification) => Promise<void>;
  /** Resolves to whether the notification was still pending. A delivered notification stays in the tray. */
  cancelNotification: (id: string) => Promise<boolean>;
  cancelAllNotifications: () => Promise<void>;
  getPermissionStatus: () => Promise<PermissionStatus>;
  /** Shows the system dialog, unless the rider has already given a final answer. */
  requestPermission: () => Promise<PermissionStatus>;
}
