export interface OngoingNotification {
  title: string;
  body: string;
}

/**
 * Android's foreground service, which keeps the app's JavaScript, timers and network access alive while the phone is
 * locked. iOS has no equivalent.
 */
export interface ForegroundService {
  /** Starts the service if the system allows that now, and shows `notification` for as long as it runs. */
  show: (notification: OngoingNotification) => Promise<void>;
  stop: () => Promise<void>;
  /** Calls `handler` for each tap on the notification. Returns an unsubscriber. */
  onPress: (handler: () => void) => () => void;
}
