import { listTripAlerts } from '../alerts/alert-relevance';
import { isInAlertWindow } from '../alerts/alert-window';
import type { RiderContext } from '../rider-context';
import type { Alert } from '../schemas/incidents';
import type { Trip } from '../schemas/trip';
import { buildAlertNotification } from './incident-notifications';
import type { RiderNotification } from './rider-notification';

/** Ids outlive their alerts, so that an alert which one response omits is not announced again. */
const MAX_NOTIFIED_ID_COUNT = 200;

export interface FavoriteAlertInput {
  favorites: Trip[];
  alerts: Alert[];
  /** The ids of the alert notifications that have been delivered, oldest first. */
  notifiedIds: string[];
}

export interface FavoriteAlertChanges {
  /** To present now. */
  notifications: RiderNotification[];
  /** The `notifiedIds` of the next call. */
  notifiedIds: string[];
}

export function listFavoritesInAlertWindow(favorites: Trip[], currentTime: number): Trip[] {
  return favorites.filter(({ alertWindow }) => alertWindow !== null && isInAlertWindow(alertWindow, currentTime));
}

/** Announces each alert once, under the name of the first favorite that it affects during that favorite's window. */
export function reconcileFavoriteAlerts(
  { favorites, alerts, notifiedIds }: FavoriteAlertInput,
  { network, settings, currentTime }: RiderContext
): FavoriteAlertChanges {
  if (!settings.notificationsOn) return { notifications: [], notifiedIds };

  const ids = new Set(notifiedIds);
  const notifications: RiderNotification[] = [];
  for (const favorite of listFavoritesInAlertWindow(favorites, currentTime)) {
    for (const alert of listTripAlerts(network, alerts, favorite.legs, currentTime)) {
      const notification = buildAlertNotification(alert, favorite.name ?? 'a saved trip');
      if (!ids.has(notification.id)) notifications.push(notification);
      ids.add(notification.id);
    }
  }
  return { notifications, notifiedIds: [...ids].slice(-MAX_NOTIFIED_ID_COUNT) };
}
