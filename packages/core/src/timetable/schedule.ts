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
  /** The trips that a journey begun on this day can use: its own and, if trains run all night, the next day's. */
  journeyTripGroups: ScheduleTripGroup[];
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
  return {
    days: days.map((day, index) => ({ ...day, journeyTripGroups: listJourneyTripGroups(day, days[index + 1]) })),
    transfers,
  };
}

type DayTrips = Omit<ScheduleDay, 'journeyTripGroups'>;

function listJourneyTripGroups(day: DayTrips, nextDay: DayTrips | undefined): ScheduleTripGroup[] {
  const runsAllNight = nextDay?.tripGroups.some(
    ({ startSeconds: [firstSeconds = Infinity] }) => nextDay.startTime + firstSeconds * SECOND_MS <= day.endTime
  );
  if (!nextDay || !runsAllNight) return day.tripGroups;

  const daySeconds = (nextDay.startTime - day.startTime) / SECOND_MS;
  const nextDayGroups = nextDay.tripGroups.map(group => ({
    ...group,
    startSeconds: group.startSeconds.map(seconds => seconds + daySeconds),
  }));
  return [...day.tripGroups, ...nextDayGroups];
}

function getLastArrivalMs({ startSeconds, pattern }: ScheduleTripGroup): number {
  return ((startSeconds.at(-1) ?? 0) + (pattern.departureOffsets.at(-1) ?? 0)) * SECOND_MS;
}

/** Finds the service day in progress at `time`, or overnight the one about to begin. Undefined outside the timetable. */
export function findScheduleDay({ days }: Schedule, time: number): ScheduleDay | undefined {
  const [firstDay] = days;
  return firstDay && time >= firstDay.startTime ? days.find(day => time <= day.endTime) : undefined;
}
