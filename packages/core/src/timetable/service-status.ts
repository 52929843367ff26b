import { HOUR_MS } from '../time/instants';
import { findScheduleDay, type Schedule } from './schedule';
import { findFirstScheduledDeparture, type StopFilter } from './scheduled-arrivals';

/** A longer wait means that service has stopped: even during track work, trains run about twice an hour. */
export const MAX_HEADWAY_MS = HOUR_MS;

export type ServiceStatus =
  | { kind: 'running' }
  /** `firstTrainTime` is null when the timetable has no later departure. */
  | { kind: 'noService'; firstTrainTime: number | null }
  /** The timetable is missing or has expired. */
  | { kind: 'unknown' };

/** Returns whether the timetable has a train leaving any of `stationIds` within `MAX_HEADWAY_MS` of `currentTime`. */
export function getServiceStatus(
  schedule: Schedule,
  stationIds: string[],
  currentTime: number,
  isIncluded?: StopFilter
): ServiceStatus {
  if (!findScheduleDay(schedule, currentTime)) return { kind: 'unknown' };

  const range = { startTime: currentTime, endTime: Infinity };
  const departureTime = findFirstScheduledDeparture(schedule, stationIds, range, isIncluded)?.arrivalTime;
  return departureTime !== undefined && departureTime - currentTime <= MAX_HEADWAY_MS
    ? { kind: 'running' }
    : { kind: 'noService', firstTrainTime: departureTime ?? null };
}
