import { reconcileNotifications, type Incidents, type RiderContext, type TrackingSession } from '@pylon/core';
import type { StoreApi } from 'zustand/vanilla';
import type { Notifier } from '@/services/notifications/notifier';
import type { SessionStoreState } from '@/stores/session-store';

/** Changes the stored session and the operating system's notifications together. Calls must not overlap. */
interface SessionWriter {
  commitSession: (session: TrackingSession, context: RiderContext, incidents?: Incidents) => Promise<void>;
  discardSession: () => Promise<void>;
}

export function createSessionWriter(sessionStore: StoreApi<SessionStoreState>, notifier: Notifier): SessionWriter {
  const { saveSession, removeSession } = sessionStore.getState();

  // The process can end between any two steps. Cancelling before the write leaves no notification that the stored
  // session has forgotten, and posting after it delivers none that the next launch would repeat.
  async function commitSession(
    session: TrackingSession,
    context: RiderContext,
    incidents: Incidents = {}
  ): Promise<void> {
    const changes = reconcileNotifications(session, incidents, context);
    for (const id of changes.cancelledIds) await notifier.cancelNotification(id);

    await saveSession(changes.session);

    for (const notification of changes.overdueNotifications) {
      const isAlarmLate = await notifier.cancelNotification(notification.id);
      if (isAlarmLate) await notifier.postNotification(notification, 'TripTracker');
    }
    for (const notification of changes.notifications) await notifier.postNotification(notification, 'TripTracker');
  }

  // Also cancels the notifications of a session that a failed read or write has lost.
  async function discardSession(): Promise<void> {
    await notifier.cancelAllNotifications();
    await removeSession();
  }

  return { commitSession, discardSession };
}
