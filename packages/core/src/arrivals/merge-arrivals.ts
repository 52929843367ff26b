import type { Arrival } from '../live-data/arrival';

export function sortByArrivalTime(arrivals: Arrival[]): Arrival[] {
  return [...arrivals].sort((first, second) => first.arrivalTime - second.arrivalTime);
}

/**
 * Lists `live` in order of time, then the `scheduled` trains beyond the last of them, without the timetable trip of a
 * live train. Filter both lists first, so that a train which the rider cannot use hides no scheduled one.
 */
export function mergeArrivals(live: Arrival[], scheduled: Arrival[]): Arrival[] {
  return mergeWithinGroups(live, scheduled, () => 'all');
}

/** Like `mergeArrivals`, with one cutoff per line, direction and end station, for a list that is filtered later. */
export function mergeArrivalsByEndStation(live: Arrival[], scheduled: Arrival[]): Arrival[] {
  return mergeWithinGroups(
    live,
    scheduled,
    arrival => `${arrival.lineId} ${arrival.direction} ${arrival.endStationId}`
  );
}

function mergeWithinGroups(live: Arrival[], scheduled: Arrival[], getKey: (arrival: Arrival) => string): Arrival[] {
  const sortedLive = sortByArrivalTime(live);
  const cutoffTimesByKey = new Map(sortedLive.map(arrival => [getKey(arrival), arrival.arrivalTime]));
  const liveTripIds = new Set(live.map(arrival => arrival.scheduledTripId));
  const laterScheduled = scheduled
    .filter(arrival => arrival.scheduledTripId === null || !liveTripIds.has(arrival.scheduledTripId))
    .filter(arrival => arrival.arrivalTime > (cutoffTimesByKey.get(getKey(arrival)) ?? -Infinity));
  return [...sortedLive, ...sortByArrivalTime(laterScheduled)];
}
