import { findLowerBound, getElement } from '../collections';
import { memoizeById, memoizeByReference } from '../memoize';
import type { Leg } from '../schemas/trip';
import { SECOND_MS } from '../time/instants';
import type { ScheduleDay, ScheduleTripGroup } from '../timetable/schedule';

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

/** Lists the trip groups, of any line, that stop at `fromStationId` and later at `toStationId`. */
function buildLegServices(day: ScheduleDay, fromStationId: string, toStationId: string): LegService[] {
  return day.journeyTripGroups.flatMap(group => {
    const { stationIds, departureOffsets, arrivalOffsets } = group.pattern;
    const fromIndex = stationIds.indexOf(fromStationId);
    const toIndex = fromIndex === -1 ? -1 : stationIds.indexOf(toStationId, fromIndex);
    if (toIndex === -1) return [];

    return {
      group,
      baseDepartureTime: day.startTime + getElement(departureOffsets, fromIndex) * SECOND_MS,
      baseArrivalTime: day.startTime + getElement(arrivalOffsets, toIndex) * SECOND_MS,
    };
  });
}

const getLegServiceCache = memoizeByReference((day: ScheduleDay) =>
  memoizeById(fromStationId => memoizeById(toStationId => buildLegServices(day, fromStationId, toStationId)))
);

function listLegServices(day: ScheduleDay, leg: Leg): LegService[] {
  return getLegServiceCache(day)(leg.fromStationId)(leg.toStationId);
}

function buildRide({ group, baseDepartureTime, baseArrivalTime }: LegService, tripIndex: number): Ride {
  const startMs = getElement(group.startSeconds, tripIndex) * SECOND_MS;
  return {
    scheduledTripId: getElement(group.tripIds, tripIndex),
    lineId: group.pattern.lineId,
    endStationId: getElement(group.pattern.stationIds, -1),
    departureTime: baseDepartureTime + startMs,
    arrivalTime: baseArrivalTime + startMs,
  };
}

/** Finds the ride of `day` that completes `leg` first, among those that depart at or after `minDepartureTime`. */
export function findEarliestRide(day: ScheduleDay, leg: Leg, minDepartureTime: number): Ride | undefined {
  let earliestRide: Ride | undefined;
  for (const service of listLegServices(day, leg)) {
    const { startSeconds } = service.group;
    const tripIndex = findLowerBound(startSeconds, (minDepartureTime - service.baseDepartureTime) / SECOND_MS);
    const arrivalTime = service.baseArrivalTime + (startSeconds[tripIndex] ?? Infinity) * SECOND_MS;
    if (arrivalTime < (earliestRide?.arrivalTime ?? Infinity)) earliestRide = buildRide(service, tripIndex);
  }
  return earliestRide;
}

/** Finds the ride of `day` that begins `leg` last, among those that arrive at or before `maxArrivalTime`. */
export function findLatestRide(day: ScheduleDay, leg: Leg, maxArrivalTime: number): Ride | undefined {
  let latestRide: Ride | undefined;
  for (const service of listLegServices(day, leg)) {
    const { startSeconds } = service.group;
    const maxStartSeconds = Math.floor((maxArrivalTime - service.baseArrivalTime) / SECOND_MS);
    const tripIndex = findLowerBound(startSeconds, maxStartSeconds + 1) - 1;
    if (tripIndex < 0) continue;

    const departureTime = service.baseDepartureTime + getElement(startSeconds, tripIndex) * SECOND_MS;
    if (departureTime > (latestRide?.departureTime ?? -Infinity)) latestRide = buildRide(service, tripIndex);
  }
  return latestRide;
}
