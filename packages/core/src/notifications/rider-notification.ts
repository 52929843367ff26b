export type NotificationKind = 'approaching' | 'transfer' | 'alight' | 'arrived' | 'outOfService' | 'alert' | 'outage';

export interface NotificationText {
  title: string;
  body: string;
}

export interface RiderNotification extends NotificationText {
  /** Identifies the event. It is the same in every update and after a restart. */
  id: string;
  kind: NotificationKind;
  /** On the server's clock. `null` if the notification is due now. */
  triggerTime: number | null;
}
