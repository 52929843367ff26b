import { getElement } from '../collections';
import type { Arrival } from '../live-data/arrival';
import type { TripPattern } from '../schemas/timetable';
import { HOUR_MS } from '../time/instants';
import type { Schedule } from './schedule';
import { findFirstScheduledDeparture } from './scheduled-arrivals';

const MIN_TIMED_STOP_SECONDS = 120;

/** Returns whether the timetable holds trains at the stop on purpose, as when the last trains wait for each other. */
export function isTimedStop({ arrivalOffsets, departureOffsets }: TripPattern, stopIndex: number): boolean {
  return getElement(departureOffsets, stopIndex) - getElement(arrivalOffsets, stopIndex) >= MIN_TIMED_STOP_SECONDS;
}

/** Moves `arrival` to the end of its trip's timed stop, if it has one here: the train can be boarded until then. */
export function applyTimedStop(schedule: Schedule, arrival: Arrival): Arrival {
  const { stationId, scheduledTripId, arrivalTime } = arrival;
  if (scheduledTripId === null) return arrival;

  const departure = findFirstScheduledDeparture(
    schedule,
    [stationId],
    { startTime: arrivalTime, endTime: arrivalTime + HOUR_MS },
    ({ group, stopIndex }) => isTimedStop(group.pattern, stopIndex) && group.tripIds.includes(scheduledTripId)
  );
  return departure?.scheduledTripId === scheduledTripId ? { ...arrival, arrivalTime: departure.arrivalTime } : arrival;
}
