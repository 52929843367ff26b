import type { NotificationKind, RiderNotification } from '@pylon/core';
import type { ServerClock } from '@/services/api/server-clock';
import type { ErrorReporter } from '@/services/monitoring/error-reporter';
import type { NotificationChannel, NotificationTarget, PushGateway } from './push-gateway';

const CHANNELS: Record<NotificationKind, NotificationChannel> = {
  approaching: 'progress',
  transfer: 'prompts',
  alight: 'prompts',
  arrived: 'progress',
  outOfService: 'prompts',
  alert: 'alerts',
  outage: 'alerts',
};

/** Passes the rules' notifications to the gateway. A failure is reported, not thrown, so that tracking continues. */
export interface Notifier {
  /** Presents `notification` now or at its trigger time. A tap opens `screen`. */
  postNotification: (notification: RiderNotification, screen: NotificationTarget['screen']) => Promise<void>;
  /** Resolves to whether the notification was still pending. */
  cancelNotification: (id: string) => Promise<boolean>;
  cancelAllNotifications: () => Promise<void>;
}

export function createNotifier(
  pushGateway: PushGateway,
  clock: Pick<ServerClock, 'toDeviceTime'>,
  { reportError }: ErrorReporter
): Notifier {
  return {
    postNotification: ({ kind, triggerTime, ...content }, screen) =>
      pushGateway
        .schedule({
          ...content,
          channel: CHANNELS[kind],
          target: { screen },
          triggerTime: triggerTime === null ? null : clock.toDeviceTime(triggerTime),
        })
        .catch(reportError),

    cancelNotification: id =>
      pushGateway.cancelNotification(id).catch((error: unknown) => {
        reportError(error);
        return false;
      }),

    cancelAllNotifications: () => pushGateway.cancelAllNotifications().catch(reportError),
  };
}
