import { getElement } from '../collections';
import type { PlatformTransfer, Timetable, TripGroup, TripPattern } from '../schemas/timetable';

export interface ScheduleTripGroup extends TripGroup {
  pattern: TripPattern;
}

export interface ScheduleDay {
  /** `YYYY-MM-DD`. */
  date: string;
  /** The instant from which `startSeconds` count. */
  startTime: number;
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
  const days = serviceDays.map(({ date, startsAt, serviceIds }) => ({
    date,
    startTime: Date.parse(startsAt),
    tripGroups: serviceIds.flatMap(serviceId => tripGroupsByServiceId.get(serviceId) ?? []),
  }));
  return { days, transfers };
}
