import { buildNetwork, buildSchedule, isSameStation, type Network, type Trip } from '@pylon/core';
import type { Query, QueryClient } from '@tanstack/react-query';
import type { KeyValueStorage } from '@/services/storage/key-value-storage';
import type { ApiClient } from './api-client';
import { openOfflineCache } from './offline-cache';
import { createQueries, type ApiQuery, type Queries } from './queries';
import { createQueryClient } from './query-client';

interface ServerDataOptions {
  api: ApiClient;
  storage: KeyValueStorage;
  listFavorites: () => Trip[];
}

interface ServerData {
  queryClient: QueryClient;
  queries: Queries;
  /** Fills the query cache with what the previous launch stored. */
  restoreQueries: () => Promise<void>;
  /** Refetches the live and the failed queries: at once if a screen shows them, otherwise on their next use. */
  refreshQueries: () => Promise<void>;
}

function hasFailed(query: Query): boolean {
  return query.state.fetchFailureCount > 0;
}

export function createServerData({ api, storage, listFavorites }: ServerDataOptions): ServerData {
  const cache = openOfflineCache(storage);
  const queryClient = createQueryClient();
  const queries = createQueries({ api, cache, shouldCacheArrivals: isFavoriteStation });

  /** Returns whether a favorite, in either direction, boards a train at `stationId`. */
  function isFavoriteStation(network: Network, stationId: string): boolean {
    return listFavorites()
      .flatMap(trip => [trip.destinationId, ...trip.legs.map(leg => leg.fromStationId)])
      .some(id => isSameStation(network, id, stationId));
  }

  /** Restored data counts as outdated, so its first use refetches it. */
  function restoreQuery<Data>(query: ApiQuery<Data>, data: Data | undefined): void {
    queryClient.setQueryData(query.queryKey, data, { updatedAt: 0 });
  }

  async function restoreNetworkAndArrivals(): Promise<void> {
    const stored = await cache.network.load();
    if (!stored) return;
    const network = buildNetwork(stored.stations, stored.lines);
    restoreQuery(queries.network, network);

    for (const [stationId, arrivals] of await cache.arrivals.loadRecords()) {
      if (isFavoriteStation(network, stationId)) restoreQuery(queries.getArrivalsQuery(network, stationId), arrivals);
      else await cache.arrivals.getRecord(stationId).remove();
    }
  }

  async function restoreQueries(): Promise<void> {
    await Promise.allSettled([
      restoreNetworkAndArrivals(),
      cache.timetable.load().then(timetable => restoreQuery(queries.schedule, timetable && buildSchedule(timetable))),
      cache.outages.load().then(outages => restoreQuery(queries.outages, outages)),
      cache.alerts.load().then(alerts => restoreQuery(queries.alerts, alerts)),
    ]);
  }

  function refreshQueries(): Promise<void> {
    // Invalidation does not restart the pending retry of a query without data, and that retry may be its last.
    void queryClient.cancelQueries({ type: 'active', predicate: hasFailed }, { silent: true, revert: false });
    return queryClient.invalidateQueries({ predicate: query => query.queryKey[0] === 'live' || hasFailed(query) });
  }

  return { queryClient, queries, restoreQueries, refreshQueries };
}
