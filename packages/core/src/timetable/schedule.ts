import { getElement } from '../collections';
import type { PlatformTransfer, Timetable, TripGroup, TripPattern } from '../schemas/timetable';
import { DAY_MS, SECOND_MS } from '../time/instants';

export interface ScheduleTripGroup extends TripGroup {
  pattern: TripPattern;
}

export interface ScheduleDay {
  /** `YYYY-MM-DD`. */
  date: string;
  /** The instant from which `startSeconds` count. */
  startTime: number;
  /** Midnight, or the last train's arrival if that is later. */
  endTime: number;
  tripGroups: ScheduleTripGroup[];
}

/** A `Timetable` with its references resolved: the form that every rule works on. */
export interface Schedule {
  days: ScheduleDay[];
  transfers: PlatformTransfer[];
}

/** The schedule of a phone that has not downloaded a timetable. */
export const EMPTY_SCHEDULE: Schedule = { days: [], transfers: [] };

export function buildSchedule({ patterns, services, serviceDays, transfers }: Timetable): Schedule {
  const tripGroupsByServiceId = new Map(
    services.map(service => [
      service.id,
      service.tripGroups.map(group => ({ ...group, pattern: getElement(patterns, group.patternIndex) })),
    ])
  );
  const days = serviceDays.map(({ date, startsAt, serviceIds }) => {
    const startTime = Date.parse(startsAt);
    const tripGroups = serviceIds.flatMap(serviceId => tripGroupsByServiceId.get(serviceId) ?? []);
    return { date, startTime, endTime: startTime + Math.max(DAY_MS, ...tripGroups.map(getLastArrivalMs)), tripGroups };
  });
  return { days, transfers };
}

function getLastArrivalMs({ startSeconds, pattern }: ScheduleTripGroup): number {
  return ((startSeconds.at(-1) ?? 0) + (pattern.arrivalOffsets.at(-1) ?? 0)) * SECOND_MS;
}

/** Finds the service day in progress at `time`, or overnight the one about to begin. Undefined outside the timetable. */
export function findScheduleDay({ days }: Schedule, time: number): ScheduleDay | undefined {
  const [firstDay] = days;
  return firstDay && time >= firstDay.startTime ? days.find(day => time <= day.endTime) : undefined;
}
