import { listFavoritesInAlertWindow, needsLiveData, type RiderContext } from '@pylon/core';
import type { QueryClient } from '@tanstack/react-query';
import type { StoreApi } from 'zustand/vanilla';
import type { Snapshot } from '@/services/api/api-client';
import type { ApiQuery } from '@/services/api/queries';
import type { BaseServices } from '@/services/base-services';
import type { FavoriteAlertNotifier } from '@/services/notifications/favorite-alert-notifier';
import type { SessionStoreState } from '@/stores/session-store';
import { ignoreError } from '@/utils/ignore-error';
import type { Tracker } from './tracker';

interface IncidentCheckOptions extends BaseServices {
  favoriteAlertNotifier: FavoriteAlertNotifier;
  sessionStore: StoreApi<SessionStoreState>;
  tracker: Tracker;
  loadContext: () => Promise<RiderContext>;
}

/** Shares the screens' cache, so the endpoint is requested at most once in its `staleTime`. */
function fetchItems<Item>(queryClient: QueryClient, query: ApiQuery<Snapshot<Item>>): Promise<Item[] | undefined> {
  return queryClient.query({ ...query, retry: false }).then(snapshot => snapshot.items, ignoreError);
}

/** Announces the new alerts and outages of the tracked trip, and the alerts of favorites inside their windows. */
export async function checkIncidents(options: IncidentCheckOptions): Promise<void> {
  const { queries, queryClient, favoritesStore, sessionStore, tracker, loadContext, favoriteAlertNotifier } = options;
  const { session } = sessionStore.getState();
  const { favorites } = favoritesStore.getState();
  const { settings, currentTime } = await loadContext();
  const isTraveling = session !== null && needsLiveData(session, currentTime);
  if (!isTraveling && listFavoritesInAlertWindow(favorites, currentTime).length === 0) return;

  const [alerts, outages] = await Promise.all([
    fetchItems(queryClient, queries.alerts),
    isTraveling && settings.stepFreeOn ? fetchItems(queryClient, queries.outages) : undefined,
  ]);
  const unnotifiedAlerts = alerts && (await favoriteAlertNotifier.excludeNotifiedAlerts(alerts));
  await tracker.syncNotifications({ alerts: unnotifiedAlerts, outages });
  if (!alerts) return;

  const notifiedIds = sessionStore.getState().session?.notifiedEvents ?? [];
  await favoriteAlertNotifier.notifyFavoriteAlerts({ favorites, alerts, notifiedIds }, await loadContext());
}
