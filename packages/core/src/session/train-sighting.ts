import { isStationAhead } from '../arrivals/toward-destination';
import { getElement } from '../collections';
import type { Arrival } from '../live-data/arrival';
import type { LiveTrain, StopTime } from '../live-data/live-train';
import type { Network } from '../network/network';
import type { TrackedLeg } from '../schemas/tracking-session';
import type { Leg } from '../schemas/trip';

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
  const stops = leg.stops.map(({ stationId, arrivalTime }, index) => {
    const previousTime = index < nextStopIndex ? Math.min(arrivalTime, train.observationTime) : arrivalTime;
    return { stationId, arrivalTime: timesByStationId.get(stationId) ?? previousTime };
  });
  return {
    ...leg,
    departure: buildLiveDeparture(train, getElement(stops, 0), leg.departure?.isDirect ?? false),
    isAfterLastTrain: false,
    stops,
    nextStopIndex,
    isAtStop: train.secondsToNext === 0 && train.nextStationId === getElement(stops, nextStopIndex).stationId,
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
