import {
  getServiceStatus,
  isStale,
  MINUTE_MS,
  SECOND_MS,
  type Alert,
  type Arrival,
  type ArrivalsResponse,
  type Leg,
  type LiveTrain,
  type Outage,
  type SegmentPerformance,
} from '@pylon/core';
import { useQuery } from '@tanstack/react-query';
import { SLOW_DATA_LIFETIME_MS } from '@/services/api/queries';
import { useDependencies } from './useDependencies';
import { getLastResponse, useLiveQueries, type LiveData, type PollingPolicy } from './useLiveQueries';
import { useNetwork, useSchedule } from './useStaticData';
import { useSettings } from './useStores';

/** The server and the phone each poll these once a minute, so up to two minutes of age is normal. */
const MAX_SLOW_DATA_AGE_MS = 3 * MINUTE_MS;

const SLOW_DATA_POLICY: PollingPolicy = {
  intervalMs: SLOW_DATA_LIFETIME_MS,
  isStale: (observationTime, currentTime) => currentTime - observationTime > MAX_SLOW_DATA_AGE_MS,
};

function useTrainDataPolicy(): PollingPolicy {
  const { settings } = useSettings();
  return { intervalMs: settings.refreshSeconds * SECOND_MS, isStale };
}

/** Polls the arrivals of each distinct station among `stationIds`, on both levels of a two-level station. */
export function useArrivals(stationIds: string[]): LiveData<Arrival> {
  const { queries } = useDependencies();
  const network = useNetwork();
  const schedule = useSchedule();
  const arrivals = useLiveQueries(
    stationIds.map(stationId => queries.getArrivalsQuery(network, stationId)),
    useTrainDataPolicy()
  );
  const { kind, observationTime } = arrivals.status;
  // An empty response while the timetable has service means that the feed has failed.
  const isEmpty = kind === 'live' && observationTime !== null && arrivals.data?.length === 0;
  const hasFeedFailed = isEmpty && getServiceStatus(schedule, stationIds, observationTime).kind === 'running';
  return hasFeedFailed ? { ...arrivals, status: { kind: 'unavailable', observationTime: null } } : arrivals;
}

/** Reads a station's last response without requesting it, for a row whose list does the polling. */
export function useCachedArrivals(stationId: string): ArrivalsResponse | undefined {
  const { queries } = useDependencies();
  return getLastResponse(useQuery({ ...queries.getArrivalsQuery(useNetwork(), stationId), enabled: false }));
}

export function useTrains(lineIds: string[]): LiveData<LiveTrain> {
  const { queries } = useDependencies();
  const network = useNetwork();
  return useLiveQueries(
    lineIds.map(lineId => queries.getTrainsQuery(network, lineId)),
    useTrainDataPolicy()
  );
}

export function useSegments(lineDirections: Pick<Leg, 'lineId' | 'direction'>[]): LiveData<SegmentPerformance> {
  const { queries } = useDependencies();
  return useLiveQueries(
    lineDirections.map(({ lineId, direction }) => queries.getSegmentsQuery(lineId, direction)),
    SLOW_DATA_POLICY
  );
}

export function useOutages(): LiveData<Outage> {
  return useLiveQueries([useDependencies().queries.outages], SLOW_DATA_POLICY);
}

export function useAlerts(): LiveData<Alert> {
  return useLiveQueries([useDependencies().queries.alerts], SLOW_DATA_POLICY);
}
