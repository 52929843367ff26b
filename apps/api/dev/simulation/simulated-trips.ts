import { HOUR_MS, SECOND_MS } from '@pylon/core';
import type { GtfsTrip } from '../../gtfs/gtfs-dataset';
import { addDays, getServiceDate, getServiceDayStartTime } from '../../gtfs/service-day';
import { listStartTimes, SIMULATED_PATTERNS, type SimulatedPattern } from './simulated-patterns';

/** The period in which the trips of one date start. Before a change of the clocks it lasts 23 or 25 hours. */
interface ServiceDay {
  /** Shared by the days of one length, which have the same trips. */
  serviceId: string;
  startTime: number;
  endTime: number;
}

export function getServiceDay(date: string): ServiceDay {
  const startTime = getServiceDayStartTime(date);
  const endTime = getServiceDayStartTime(addDays(date, 1));
  return { serviceId: String((endTime - startTime) / HOUR_MS), startTime, endTime };
}

export function listSimulatedTrips(day: ServiceDay): GtfsTrip[] {
  return SIMULATED_PATTERNS.flatMap(pattern =>
    listStartTimes(pattern, day.startTime, day.endTime).map(startTime => buildTrip(pattern, startTime, day))
  );
}

/** Lists the service days from the date before `time` to the date after it. */
export function listAdjacentServiceDays(time: number): ServiceDay[] {
  return [-1, 0, 1].map(dayCount => getServiceDay(addDays(getServiceDate(time), dayCount)));
}

export function buildTrip({ index, isRushHourPlus }: SimulatedPattern, startTime: number, day: ServiceDay): GtfsTrip {
  const startSeconds = (startTime - day.startTime) / SECOND_MS;
  const scheduledTripId = `${index}-${startSeconds}`;
  return {
    tripId: `${scheduledTripId}_${day.serviceId}`,
    scheduledTripId,
    serviceId: day.serviceId,
    patternIndex: index,
    startSeconds,
    blockId: null,
    isRushHourPlus,
  };
}
