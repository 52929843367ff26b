import { findLowerBound, getElement } from '../collections';
import type { Arrival } from '../live-data/arrival';
import { HOUR_MS, SECOND_MS } from '../time/instants';
import type { Schedule, ScheduleDay, ScheduleTripGroup } from './schedule';

/** An upper bound on GTFS times, which pass 24:00 when service runs after midnight. */
const MAX_SERVICE_DAY_MS = 30 * HOUR_MS;

/** `startTime` is inclusive and `endTime` exclusive. */
export interface TimeRange {
  startTime: number;
  endTime: number;
}

/** Lists the service days that can have trips during `range`. */
export function listScheduleDays(schedule: Schedule, range: TimeRange): ScheduleDay[] {
  return schedule.days.filter(
    day => day.startTime < range.endTime && day.startTime + MAX_SERVICE_DAY_MS > range.startTime
  );
}

/**
 * Lists the timetable's stops at `stationIds` during `range`, in order of time.
 * A train that the timetable holds at a platform is listed at its departure, until which it can be boarded.
 */
export function listScheduledArrivals(schedule: Schedule, stationIds: string[], range: TimeRange): Arrival[] {
  const arrivals: Arrival[] = [];
  for (const day of listScheduleDays(schedule, range)) {
    for (const group of day.tripGroups) {
      for (const stationId of stationIds) {
        const stopIndex = group.pattern.stationIds.indexOf(stationId);
        if (stopIndex !== -1) arrivals.push(...listGroupArrivals(day, group, stopIndex, range));
      }
    }
  }
  return arrivals.sort((first, second) => first.arrivalTime - second.arrivalTime);
}

function listGroupArrivals(day: ScheduleDay, group: ScheduleTripGroup, stopIndex: number, range: TimeRange): Arrival[] {
  const { pattern, startSeconds, tripIds, isRushHourPlus } = group;
  const baseTime = day.startTime + getElement(pattern.departureOffsets, stopIndex) * SECOND_MS;
  const startIndex = findLowerBound(startSeconds, (range.startTime - baseTime) / SECOND_MS);
  const endIndex = findLowerBound(startSeconds, (range.endTime - baseTime) / SECOND_MS);
  return startSeconds.slice(startIndex, endIndex).map((seconds, offset) => ({
    kind: 'scheduled',
    trainId: null,
    scheduledTripId: getElement(tripIds, startIndex + offset),
    stationId: getElement(pattern.stationIds, stopIndex),
    lineId: pattern.lineId,
    direction: pattern.direction,
    endStationId: getElement(pattern.stationIds, -1),
    arrivalTime: baseTime + seconds * SECOND_MS,
    isDirect: true,
    isRushHourPlus,
    cars: null,
  }));
}
