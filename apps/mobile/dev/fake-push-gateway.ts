import type {
  LocalNotification,
  NotificationTarget,
  PermissionStatus,
  PushGateway,
} from '@/services/notifications/push-gateway';

type PendingNotification = LocalNotification & { triggerTime: number };

/**
 * Stands in for the operating system's notification service. Like that service it outlives the app: to simulate a
 * restart, pass the same instance to a new app.
 */
interface FakePushGateway extends PushGateway {
  /** Assign to simulate a change in the system settings. While `undetermined`, a request is granted. */
  permissionStatus: PermissionStatus;
  pushToken: string | null;
  /** Every notification shown to the rider, oldest first. */
  readonly deliveredNotifications: LocalNotification[];
  listPendingNotifications: () => PendingNotification[];
  /** Delivers the pending notifications that are due at `deviceTime`. Until this is called, they are late. */
  deliverDueNotifications: (deviceTime: number) => void;
  /** Delivers `notification` now, whatever its trigger time. */
  fireNotification: (notification: LocalNotification) => void;
  /** With no subscriber, the tap is kept for the next one, like a tap that launches the app. */
  tapNotification: (notification: Pick<LocalNotification, 'target'>) => void;
}

interface FakePushGatewayOptions {
  permissionStatus?: PermissionStatus;
  onDeliver?: (notification: LocalNotification) => void;
}

export function createFakePushGateway({
  permissionStatus = 'undetermined',
  onDeliver,
}: FakePushGatewayOptions = {}): FakePushGateway {
  const pendingById = new Map<string, PendingNotification>();
  const tapHandlers = new Set<(target: NotificationTarget) => void>();
  let launchTarget: NotificationTarget | undefined;

  function listPendingNotifications(): PendingNotification[] {
    return [...pendingById.values()].sort((first, second) => first.triggerTime - second.triggerTime);
  }

  const gateway: FakePushGateway = {
    permissionStatus,
    pushToken: 'fake-push-token',
    deliveredNotifications: [],

    register: () => Promise.resolve(gateway.pushToken),
    onMessage(handler) {
      tapHandlers.add(handler);
      if (launchTarget) handler(launchTarget);
      launchTarget = undefined;
      return () => tapHandlers.delete(handler);
    },
    schedule(notification) {
      const { id, triggerTime } = notification;
      if (triggerTime === null) gateway.fireNotification(notification);
      else pendingById.set(id, { ...notification, triggerTime });
      return Promise.resolve();
    },
    cancelNotification: id => Promise.resolve(pendingById.delete(id)),
    cancelAllNotifications: () => Promise.resolve(pendingById.clear()),
    getPermissionStatus: () => Promise.resolve(gateway.permissionStatus),
    requestPermission() {
      if (gateway.permissionStatus === 'undetermined') gateway.permissionStatus = 'granted';
      return gateway.getPermissionStatus();
    },

    listPendingNotifications,
    deliverDueNotifications(deviceTime) {
      for (const notification of listPendingNotifications()) {
        if (notification.triggerTime <= deviceTime) gateway.fireNotification(notification);
      }
    },
    fireNotification(notification) {
      pendingById.delete(notification.id);
      if (gateway.permissionStatus !== 'granted') return;
      gateway.deliveredNotifications.push(notification);
      onDeliver?.(notification);
    },
    tapNotification({ target }) {
      if (tapHandlers.size === 0) launchTarget = target;
      for (const handler of tapHandlers) handler(target);
    },
  };
  return gateway;
}
