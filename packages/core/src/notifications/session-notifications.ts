import type { RiderContext } from '../rider-context';
import type { TrackingSession } from '../schemas/tracking-session';
import { SECOND_MS } from '../time/instants';
import { listIncidentNotifications, recordInitialIncidents, type Incidents } from './incident-notifications';
import { listRideNotifications } from './ride-notifications';
import type { RiderNotification } from './rider-notification';

/** A notification this close to its trigger time may be delivered before a replacement reaches the operating system. */
const REPLACEMENT_LATENCY_MS = 2 * SECOND_MS;

/** What brings the operating system's notifications into line with a session. */
export interface NotificationChanges {
  /** The session with these changes recorded. */
  session: TrackingSession;
  /** To present now or to schedule, each replacing the pending notification with its id. */
  notifications: RiderNotification[];
  /** Past their trigger time. To present now only if they are still pending, as Android's inexact alarms can be. */
  overdueNotifications: RiderNotification[];
  cancelledIds: string[];
}

/** Lists the notifications that are due now or later and have not been delivered. */
function listSessionNotifications(
  session: TrackingSession,
  incidents: Incidents,
  context: RiderContext
): RiderNotification[] {
  if (!context.settings.notificationsOn) return [];
  return [...listRideNotifications(session, context), ...listIncidentNotifications(session, incidents, context)].filter(
    notification => !session.notifiedEvents.includes(notification.id)
  );
}

/**
 * Compares the session's notifications with those that it scheduled earlier. The operating system delivers them
 * without running the app, so one whose trigger time has passed counts as delivered, wherever the train is.
 */
export function reconcileNotifications(
  storedSession: TrackingSession,
  incidents: Incidents,
  context: RiderContext
): NotificationChanges {
  const { currentTime } = context;
  const session = recordInitialIncidents(storedSession, incidents);
  const expected = listSessionNotifications(session, incidents, context);
  const expectedIds = listIds(expected);

  const scheduled = session.scheduledNotifications;
  const elapsedIds = listIds(scheduled.filter(({ triggerTime }) => triggerTime <= currentTime));
  const imminent = scheduled.filter(
    ({ id, triggerTime }) =>
      expectedIds.includes(id) && triggerTime > currentTime && triggerTime <= currentTime + REPLACEMENT_LATENCY_MS
  );
  const unchangedIds = [...elapsedIds, ...listIds(imminent)];
  const notifications = expected.filter(({ id }) => !unchangedIds.includes(id));
  const dueIds = listIds(notifications.filter(({ triggerTime }) => triggerTime === null));
  const later = notifications.flatMap(({ id, triggerTime }) => (triggerTime === null ? [] : [{ id, triggerTime }]));
  return {
    session: {
      ...session,
      notifiedEvents: [...session.notifiedEvents, ...elapsedIds, ...dueIds],
      scheduledNotifications: [...imminent, ...later],
    },
    notifications,
    overdueNotifications: expected
      .filter(({ id }) => elapsedIds.includes(id))
      .map(notification => ({ ...notification, triggerTime: null })),
    cancelledIds: listIds(scheduled).filter(id => !expectedIds.includes(id)),
  };
}

function listIds(notifications: { id: string }[]): string[] {
  return notifications.map(notification => notification.id);
}
