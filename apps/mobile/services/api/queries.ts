import {
  buildNetwork,
  buildSchedule,
  EMPTY_SCHEDULE,
  getStationGroupId,
  HOUR_MS,
  MINUTE_MS,
  SECOND_MS,
  type Alert,
  type Arrival,
  type Direction,
  type LiveTrain,
  type Network,
  type Outage,
  type Schedule,
  type SegmentPerformance,
} from '@pylon/core';
import { ignoreError } from '@/utils/ignore-error';
import type { ApiClient, Snapshot } from './api-client';
import type { OfflineCache } from './offline-cache';

/** The server imports stations, lines and the timetable once a day. */
const STATIC_DATA_LIFETIME_MS = HOUR_MS;

/** Segments, outages and alerts change over minutes. */
export const SLOW_DATA_LIFETIME_MS = MINUTE_MS;

/** The server's `max-age`: an earlier request would get the same response. */
const LIVE_DATA_LIFETIME_MS = 5 * SECOND_MS;

/** Options for `useQuery` and `queryClient.query`. */
export interface ApiQuery<Data> {
  queryKey: ['static' | 'live', ...(string | number)[]];
  queryFn: () => Promise<Data>;
  staleTime: number;
  structuralSharing?: false;
}

export interface Queries {
  network: ApiQuery<Network>;
  schedule: ApiQuery<Schedule>;
  outages: ApiQuery<Snapshot<Outage>>;
  alerts: ApiQuery<Snapshot<Alert>>;
  /** Both codes of a two-level station give the same query. */
  getArrivalsQuery: (network: Network, stationId: string) => ApiQuery<Snapshot<Arrival>>;
  getTrainsQuery: (network: Network, lineId: string) => ApiQuery<Snapshot<LiveTrain>>;
  getSegmentsQuery: (lineId: string, direction: Direction) => ApiQuery<Snapshot<SegmentPerformance>>;
}

interface QueriesOptions {
  api: ApiClient;
  cache: OfflineCache;
  shouldCacheArrivals: (network: Network, stationId: string) => boolean;
}

export function createQueries({ api, cache, shouldCacheArrivals }: QueriesOptions): Queries {
  async function loadNetwork(): Promise<Network> {
    const [stations, lines] = await Promise.all([api.fetchStations(), api.fetchLines()]);
    await cache.network.save({ stations, lines }).catch(ignoreError);
    return buildNetwork(stations, lines);
  }

  async function loadSchedule(): Promise<Schedule> {
    const timetable = await api.fetchTimetable();
    if (!timetable) return EMPTY_SCHEDULE;
    // Building first keeps a timetable with a broken reference out of the cache.
    const schedule = buildSchedule(timetable);
    await cache.timetable.save(timetable).catch(ignoreError);
    return schedule;
  }

  async function loadOutages(): Promise<Snapshot<Outage>> {
    const outages = await api.fetchOutages();
    await cache.outages.save(outages).catch(ignoreError);
    return outages;
  }

  async function loadAlerts(): Promise<Snapshot<Alert>> {
    const alerts = await api.fetchAlerts();
    await cache.alerts.save(alerts).catch(ignoreError);
    return alerts;
  }

  async function loadArrivals(network: Network, groupId: string): Promise<Snapshot<Arrival>> {
    const arrivals = await api.fetchArrivals(network, groupId);
    if (shouldCacheArrivals(network, groupId)) {
      await cache.arrivals.getRecord(groupId).save(arrivals).catch(ignoreError);
    }
    return arrivals;
  }

  return {
    network: {
      queryKey: ['static', 'network'],
      queryFn: loadNetwork,
      staleTime: STATIC_DATA_LIFETIME_MS,
      // Sharing would combine the previous network's lists with the new one's indexes.
      structuralSharing: false,
    },
    schedule: { queryKey: ['static', 'schedule'], queryFn: loadSchedule, staleTime: STATIC_DATA_LIFETIME_MS },
    outages: { queryKey: ['live', 'outages'], queryFn: loadOutages, staleTime: SLOW_DATA_LIFETIME_MS },
    alerts: { queryKey: ['live', 'alerts'], queryFn: loadAlerts, staleTime: SLOW_DATA_LIFETIME_MS },
    getArrivalsQuery: (network, stationId) => {
      const groupId = getStationGroupId(network, stationId);
      return {
        queryKey: ['live', 'arrivals', groupId],
        queryFn: () => loadArrivals(network, groupId),
        staleTime: LIVE_DATA_LIFETIME_MS,
      };
    },
    getTrainsQuery: (network, lineId) => ({
      queryKey: ['live', 'trains', lineId],
      queryFn: () => api.fetchTrains(network, lineId),
      staleTime: LIVE_DATA_LIFETIME_MS,
    }),
    getSegmentsQuery: (lineId, direction) => ({
      queryKey: ['live', 'segments', lineId, direction],
      queryFn: () => api.fetchSegments(lineId, direction),
      staleTime: SLOW_DATA_LIFETIME_MS,
    }),
  };
}
