import { findLowerBound, getElement } from '../collections';
import type { Leg } from '../schemas/trip';
import { SECOND_MS } from '../time/instants';
import type { ScheduleDay, ScheduleTripGroup } from '../timetable/schedule';
import { memoizeByReference } from '../memoize';

/** One leg on one train of the timetable. */
export interface Ride {
  scheduledTripId: string;
  lineId: string;
  endStationId: string;
  departureTime: number;
  arrivalTime: number;
}

/** Trips that serve a leg. Adding a trip's start to the base times gives its times at the two ends of the leg. */
interface LegService {
  group: ScheduleTripGroup;
  baseDepartureTime: number;
  baseArrivalTime: number;
}

/** For each station code, the trip groups of a day that stop there, each with the index of that stop. */
const getStopIndexesByStationId = memoizeByReference((day: ScheduleDay) => {
  const stopIndexesByStationId = new Map<string, Map<ScheduleTripGroup, number>>();
  for (const group of day.journeyTripGroups) {
    group.pattern.stationIds.forEach((stationId, stopIndex) => {
      const stopIndexes = stopIndexesByStationId.get(stationId) ?? new Map<ScheduleTripGroup, number>();
      stopIndexesByStationId.set(stationId, stopIndexes.set(group, stopIndex));
    });
  }
  return stopIndexesByStationId;
});

/** Lists the trip groups, of any line, that stop at both ends of `leg` in order. */
function listLegServices(day: ScheduleDay, leg: Leg): LegService[] {
  const stopIndexesByStationId = getStopIndexesByStationId(day);
  const toIndexes = stopIndexesByStationId.get(leg.toStationId);
  const services: LegService[] = [];
  stopIndexesByStationId.get(leg.fromStationId)?.forEach((fromIndex, group) => {
    const toIndex = toIndexes?.get(group);
    if (toIndex === undefined || toIndex < fromIndex) return;

    services.push({
      group,
      baseDepartureTime: day.startTime + getElement(group.pattern.departureOffsets, fromIndex) * SECOND_MS,
      baseArrivalTime: day.startTime + getElement(group.pattern.arrivalOffsets, toIndex) * SECOND_MS,
    });
  });
  return services;
}

function findRide({ group, baseDepartureTime, baseArrivalTime }: LegService, tripIndex: number): Ride | undefined {
  const startSeconds = group.startSeconds[tripIndex];
  if (startSeconds === undefined) return undefined;
  return {
    scheduledTripId: getElement(group.tripIds, tripIndex),
    lineId: group.pattern.lineId,
    endStationId: getElement(group.pattern.stationIds, -1),
    departureTime: baseDepartureTime + startSeconds * SECOND_MS,
    arrivalTime: baseArrivalTime + startSeconds * SECOND_MS,
  };
}

/** Finds the ride of `day` that completes `leg` first, among those that depart at or after `minDepartureTime`. */
export function findEarliestRide(day: ScheduleDay, leg: Leg, minDepartureTime: number): Ride | undefined {
  let earliestRide: Ride | undefined;
  for (const service of listLegServices(day, leg)) {
    const minStartSeconds = (minDepartureTime - service.baseDepartureTime) / SECOND_MS;
    const ride = findRide(service, findLowerBound(service.group.startSeconds, minStartSeconds));
    if (ride && (!earliestRide || ride.arrivalTime < earliestRide.arrivalTime)) earliestRide = ride;
  }
  return earliestRide;
}

/** Finds the ride of `day` that begins `leg` last, among those that arrive at or before `maxArrivalTime`. */
export function findLatestRide(day: ScheduleDay, leg: Leg, maxArrivalTime: number): Ride | undefined {
  let latestRide: Ride | undefined;
  for (const service of listLegServices(day, leg)) {
    const maxStartSeconds = Math.floor((maxArrivalTime - service.baseArrivalTime) / SECOND_MS);
    const ride = findRide(service, findLowerBound(service.group.startSeconds, maxStartSeconds + 1) - 1);
    if (ride && (!latestRide || ride.departureTime > latestRide.departureTime)) latestRide = ride;
  }
  return latestRide;
}
