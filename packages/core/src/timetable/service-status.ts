import { HOUR_MS } from '../time/instants';
import { findScheduleDay, type Schedule } from './schedule';
import { listScheduledArrivals } from './scheduled-arrivals';

/** A longer wait means that service has stopped: even during track work, trains run about twice an hour. */
export const MAX_HEADWAY_MS = HOUR_MS;

export type ServiceStatus =
  | { kind: 'running' }
  /** `firstTrainTime` is null when the timetable has no later departure. */
  | { kind: 'noService'; firstTrainTime: number | null }
  /** The timetable is missing or has expired. */
  | { kind: 'unknown' };

function findNextDepartureTime(schedule: Schedule, stationIds: string[], currentTime: number): number | undefined {
  const scheduleEndTime = schedule.days.at(-1)?.endTime ?? currentTime;
  for (let startTime = currentTime; startTime < scheduleEndTime; startTime += HOUR_MS) {
    const arrivals = listScheduledArrivals(schedule, stationIds, { startTime, endTime: startTime + HOUR_MS });
    const departure = arrivals.find(arrival => arrival.endStationId !== arrival.stationId);
    if (departure) return departure.arrivalTime;
  }
  return undefined;
}

/** Returns whether the timetable has a train leaving any of `stationIds` within `MAX_HEADWAY_MS` of `currentTime`. */
export function getServiceStatus(schedule: Schedule, stationIds: string[], currentTime: number): ServiceStatus {
  if (!findScheduleDay(schedule, currentTime)) return { kind: 'unknown' };

  const departureTime = findNextDepartureTime(schedule, stationIds, currentTime);
  return departureTime !== undefined && departureTime - currentTime <= MAX_HEADWAY_MS
    ? { kind: 'running' }
    : { kind: 'noService', firstTrainTime: departureTime ?? null };
}
