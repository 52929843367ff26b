import { isFreshResponse } from '../arrivals/arrivals-response';
import type { TrackedLeg } from '../schemas/tracking-session';
import type { SessionObservation } from './session-observation';
import { getLegArrivalTime, getLegDepartureTime } from './tracked-leg';
import { findSameRun } from './train-identity';

export function getRideDurationMs(leg: TrackedLeg): number {
  return getLegArrivalTime(leg) - getLegDepartureTime(leg);
}

/**
 * Until its train has a position, fits the stops of `leg` to that train's prediction at the last station.
 * Scheduled minutes can be several minutes off. Without a prediction, the ride takes `fallbackDurationMs`.
 */
export function applyPredictedDuration(
  leg: TrackedLeg,
  fallbackDurationMs: number,
  observation: SessionObservation,
  currentTime: number
): TrackedLeg {
  if (!leg.departure || leg.sightingTime !== null) return leg;

  const departureTime = getLegDepartureTime(leg);
  const arrivals = [...observation.arrivalsByStationId.values()]
    .filter(response => isFreshResponse(response, currentTime))
    .flatMap(response => response.items)
    .filter(
      ({ stationId, direction, arrivalTime }) =>
        stationId === leg.toStationId && direction === leg.direction && arrivalTime > departureTime
    );
  const arrival = findSameRun(arrivals, leg.departure);
  const durationMs = arrival ? arrival.arrivalTime - departureTime : fallbackDurationMs;
  const scale = durationMs / Math.max(1, getRideDurationMs(leg));
  const stops = leg.stops.map(({ stationId, arrivalTime }) => ({
    stationId,
    arrivalTime: departureTime + Math.round((arrivalTime - departureTime) * scale),
  }));
  return { ...leg, stops };
}
