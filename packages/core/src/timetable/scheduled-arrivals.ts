import { findLowerBound, getElement, groupBy } from '../collections';
import type { Arrival } from '../live-data/arrival';
import { memoizeByReference } from '../memoize';
import { SECOND_MS } from '../time/instants';
import type { Schedule, ScheduleDay, ScheduleTripGroup } from './schedule';

/** `startTime` is inclusive and `endTime` exclusive. */
export interface TimeRange {
  startTime: number;
  endTime: number;
}

/** The stop that every trip of a group makes at one station. */
interface GroupStop extends Pick<Arrival, 'stationId' | 'lineId' | 'endStationId'> {
  group: ScheduleTripGroup;
  stopIndex: number;
  /** Adding a trip's start gives its departure from the stop. */
  baseTime: number;
}

export type StopFilter = (stop: GroupStop) => boolean;

const getGroupStopsByStationId = memoizeByReference((day: ScheduleDay) => {
  const stops = day.tripGroups.flatMap(group => {
    const { lineId, stationIds, departureOffsets } = group.pattern;
    const endStationId = getElement(stationIds, -1);
    return stationIds.map((stationId, stopIndex): GroupStop => {
      const baseTime = day.startTime + getElement(departureOffsets, stopIndex) * SECOND_MS;
      return { stationId, lineId, endStationId, group, stopIndex, baseTime };
    });
  });
  return groupBy(stops, stop => stop.stationId);
});

function listGroupStops(day: ScheduleDay, stationIds: string[]): GroupStop[] {
  const stops: GroupStop[] = [];
  for (const stationId of stationIds) stops.push(...(getGroupStopsByStationId(day).get(stationId) ?? []));
  return stops;
}

/** Returns the index of the first trip that departs `stop` at or after `time`, or the number of trips. */
function getTripIndex({ group, baseTime }: GroupStop, time: number): number {
  return findLowerBound(group.startSeconds, (time - baseTime) / SECOND_MS);
}

function buildArrival({ stationId, lineId, endStationId, group, baseTime }: GroupStop, tripIndex: number): Arrival {
  return {
    kind: 'scheduled',
    trainId: null,
    scheduledTripId: getElement(group.tripIds, tripIndex),
    stationId,
    lineId,
    direction: group.pattern.direction,
    endStationId,
    arrivalTime: baseTime + getElement(group.startSeconds, tripIndex) * SECOND_MS,
    isDirect: true,
    isRushHourPlus: group.isRushHourPlus,
    cars: null,
  };
}

/**
 * Lists the timetable's stops at `stationIds` during `range`, in order of time.
 * A train that the timetable holds at a platform is listed at its departure, until which it can be boarded.
 */
export function listScheduledArrivals(schedule: Schedule, stationIds: string[], range: TimeRange): Arrival[] {
  const arrivals: Arrival[] = [];
  for (const day of listScheduleDays(schedule, range)) {
    for (const stop of listGroupStops(day, stationIds)) {
      const endIndex = getTripIndex(stop, range.endTime);
      for (let index = getTripIndex(stop, range.startTime); index < endIndex; index++) {
        arrivals.push(buildArrival(stop, index));
      }
    }
  }
  return arrivals.sort((first, second) => first.arrivalTime - second.arrivalTime);
}

/** Finds the first train in `range` that passes `isIncluded` and leaves one of `stationIds` instead of ending there. */
export function findFirstScheduledDeparture(
  schedule: Schedule,
  stationIds: string[],
  range: TimeRange,
  isIncluded: StopFilter = () => true
): Arrival | undefined {
  let firstArrival: Arrival | undefined;
  for (const day of listScheduleDays(schedule, range)) {
    if (firstArrival && firstArrival.arrivalTime < day.startTime) break;
    for (const stop of listGroupStops(day, stationIds)) {
      if (stop.endStationId === stop.stationId) continue;
      const tripIndex = getTripIndex(stop, range.startTime);
      const arrivalTime = stop.baseTime + (stop.group.startSeconds[tripIndex] ?? Infinity) * SECOND_MS;
      const isEarlier = arrivalTime < (firstArrival?.arrivalTime ?? range.endTime);
      if (isEarlier && isIncluded(stop)) firstArrival = buildArrival(stop, tripIndex);
    }
  }
  return firstArrival;
}

/** Lists the service days that can have trips during `range`. */
function listScheduleDays(schedule: Schedule, range: TimeRange): ScheduleDay[] {
  return schedule.days.filter(day => day.startTime < range.endTime && day.endTime >= range.startTime);
}
