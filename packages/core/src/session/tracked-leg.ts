import { getElement } from '../collections';
import type { Arrival } from '../live-data/arrival';
import type { StopTime } from '../live-data/live-train';
import { findTrainPath } from '../network/line-path';
import type { Network } from '../network/network';
import type { RiderContext } from '../rider-context';
import type { TrackedLeg } from '../schemas/tracking-session';
import type { Leg } from '../schemas/trip';
import { MINUTE_MS } from '../time/instants';
import { findScheduleDay } from '../timetable/schedule';

/** Builds a leg without a train, whose stops follow the scheduled minutes from `departureTime`. */
export function buildTrackedLeg(network: Network, leg: Leg, departureTime: number): TrackedLeg {
  return {
    ...leg,
    departure: null,
    isChosen: false,
    alternatives: [],
    isAfterLastTrain: false,
    transferSeconds: null,
    stops: estimateStops(network, leg, departureTime),
    nextStopIndex: 0,
    isAtStop: false,
    sightingTime: null,
    absenceTime: null,
  };
}

function estimateStops(network: Network, leg: Leg, departureTime: number): StopTime[] {
  const { stationIds, segmentMinutes } = findTrainPath(network, leg.lineId, leg.fromStationId, leg.toStationId) ?? {
    stationIds: [leg.fromStationId, leg.toStationId],
    segmentMinutes: [leg.scheduledMinutes],
  };
  let arrivalTime = departureTime;
  return stationIds.map((stationId, index) => {
    arrivalTime += (segmentMinutes[index - 1] ?? 0) * MINUTE_MS;
    return { stationId, arrivalTime };
  });
}

/** Makes `departure` the expected train of `leg`, and discards the progress of the previous one. */
export function assignDeparture(network: Network, leg: TrackedLeg, departure: Arrival): TrackedLeg {
  const { isChosen, transferSeconds } = leg;
  return { ...buildTrackedLeg(network, leg, departure.arrivalTime), departure, isChosen, transferSeconds };
}

/** Records that no train is known for a rider who is on the platform of `leg` at `readyTime`. */
export function clearDeparture(leg: TrackedLeg, readyTime: number, { network, schedule }: RiderContext): TrackedLeg {
  const isAfterLastTrain = findScheduleDay(schedule, readyTime) !== undefined;
  return { ...buildTrackedLeg(network, leg, readyTime), transferSeconds: leg.transferSeconds, isAfterLastTrain };
}

/** Puts the train at the last stop of `leg`, which it reached no later than `observationTime`. */
export function completeLeg(leg: TrackedLeg, observationTime: number): TrackedLeg {
  const stops = leg.stops.map(stop => ({ ...stop, arrivalTime: Math.min(stop.arrivalTime, observationTime) }));
  return { ...leg, stops, nextStopIndex: stops.length - 1, isAtStop: true, absenceTime: null };
}

export function getLegDepartureTime(leg: TrackedLeg): number {
  return getElement(leg.stops, 0).arrivalTime;
}

export function getLegArrivalTime(leg: TrackedLeg): number {
  return getElement(leg.stops, -1).arrivalTime;
}

/** On shared track, the expected train may be of another line than the planned one. */
export function getTrainLineId(leg: TrackedLeg): string {
  return leg.departure?.lineId ?? leg.lineId;
}

export function hasBoarded(leg: TrackedLeg): boolean {
  return leg.nextStopIndex > 0;
}

/** Returns the index of the stop where the train stands or last stood with the rider, and 0 before boarding. */
export function getReachedStopIndex(leg: TrackedLeg): number {
  return leg.isAtStop ? leg.nextStopIndex : Math.max(0, leg.nextStopIndex - 1);
}

/** Lists the stops that the rider has yet to reach: neither the boarding station nor one where the train stands. */
export function listRemainingStops(leg: TrackedLeg): StopTime[] {
  return leg.stops.slice(getReachedStopIndex(leg) + 1);
}

export function isLegComplete(leg: TrackedLeg): boolean {
  return getReachedStopIndex(leg) === leg.stops.length - 1;
}
