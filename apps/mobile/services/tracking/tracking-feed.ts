import type { ArrivalsResponse, Network, SessionObservation, SessionRequests, TrainsResponse } from '@pylon/core';
import type { ApiClient } from '@/services/api/api-client';

export type TrackingFeed = Pick<ApiClient, 'fetchTrains' | 'fetchArrivals'>;

interface ObservationResult {
  observation: SessionObservation;
  /** The first failure, or `null` if every request succeeded. */
  requestError: Error | null;
}

/** Sends each request once. The next poll is the retry: waiting for a backoff would delay a prompt. */
export async function fetchObservation(
  feed: TrackingFeed,
  network: Network,
  { lineIds, stationIds }: SessionRequests
): Promise<ObservationResult> {
  const trainsByLineId = new Map<string, TrainsResponse>();
  const arrivalsByStationId = new Map<string, ArrivalsResponse>();
  const results = await Promise.allSettled([
    ...lineIds.map(async lineId => {
      trainsByLineId.set(lineId, await feed.fetchTrains(network, lineId));
    }),
    ...stationIds.map(async stationId => {
      const arrivals = await feed.fetchArrivals(network, stationId);
      arrivalsByStationId.set(stationId, { ...arrivals, hasRefreshFailed: false });
    }),
  ]);
  const failure = results.find(result => result.status === 'rejected');
  return {
    observation: { trainsByLineId, arrivalsByStationId },
    requestError: failure ? (failure.reason as Error) : null,
  };
}
