import { isStationAhead } from '../arrivals/toward-destination';
import { getElement } from '../collections';
import type { Arrival } from '../live-data/arrival';
import type { LiveTrain, StopTime } from '../live-data/live-train';
import type { Network } from '../network/network';
import type { TrackedLeg } from '../schemas/tracking-session';
import type { Leg } from '../schemas/trip';
import { SECOND_MS } from '../time/instants';

/** The longest that a train which is not held stands at a busy platform. */
export const MAX_DWELL_MS = 75 * SECOND_MS;

export function isServingLeg(train: LiveTrain, leg: Leg): boolean {
  return train.stopTimes.some(stop => stop.stationId === leg.toStationId);
}

/** Returns whether a `train` that no longer serves `leg` has run past its last station. */
export function hasPassedLeg(network: Network, train: LiveTrain, leg: Leg): boolean {
  const runSoFar = { lineId: train.lineId, stationId: leg.fromStationId, endStationId: train.nextStationId };
  return isStationAhead(network, runSoFar, leg.toStationId);
}

/** Copies the position and the times of `train`, which must serve `leg`. */
export function applySighting(leg: TrackedLeg, train: LiveTrain): TrackedLeg {
  const timesByStationId = new Map(train.stopTimes.map(stop => [stop.stationId, stop.arrivalTime]));
  const nextStopIndex = leg.stops.findIndex(stop => timesByStationId.has(stop.stationId));
  const isAtStop = train.secondsToNext === 0 && train.nextStationId === getElement(leg.stops, nextStopIndex).stationId;

  function getStopTime({ stationId, arrivalTime }: StopTime, index: number): number {
    const pastTime = Math.min(arrivalTime, train.observationTime);
    if (index < nextStopIndex) return pastTime;
    // A standing train is reported as arriving now, but the rider's walk to a connection began when it stopped.
    if (index === nextStopIndex && isAtStop && index > 0)
      return Math.max(pastTime, train.observationTime - MAX_DWELL_MS);
    return timesByStationId.get(stationId) ?? arrivalTime;
  }

  const stops = leg.stops.map((stop, index) => ({ stationId: stop.stationId, arrivalTime: getStopTime(stop, index) }));
  return {
    ...leg,
    departure: buildLiveDeparture(train, getElement(stops, 0), leg.departure?.isDirect ?? false),
    isAfterLastTrain: false,
    stops,
    nextStopIndex,
    isAtStop,
    sightingTime: train.observationTime,
    absenceTime: null,
  };
}

function buildLiveDeparture(train: LiveTrain, boardingStop: StopTime, isDirect: boolean): Arrival {
  const { trainId, scheduledTripId, lineId, direction, endStationId, isRushHourPlus } = train;
  const cars = train.cars > 0 ? train.cars : null;
  return {
    ...boardingStop,
    kind: 'live',
    trainId,
    scheduledTripId,
    lineId,
    direction,
    endStationId,
    isDirect,
    isRushHourPlus,
    cars,
  };
}
