import { getElement, SECOND_MS } from '@pylon/core';
import type { PlannedTrip } from './planned-trips';
import { DEFAULT_PLATFORM_SECONDS } from './travel-times';

/** A stop this long in the timetable is a deliberate wait, as when the last trains wait for each other. */
const MIN_TIMED_STOP_SECONDS = 120;

/** The share of its lead that an early train gives up at an ordinary stop. */
const LEAD_FRACTION_PER_STOP = 0.025;

/** Returns how much longer than usual a train that is ahead of its `trip` stays at an intermediate station. */
export function getTimetableWaitMs(trip: PlannedTrip, stationId: string, arrivalTime: number): number {
  const stopIndex = trip.stationIds.indexOf(stationId);
  if (stopIndex <= 0) return 0;

  const departureOffset = getElement(trip.departureOffsets, stopIndex);
  const isTimedStop = departureOffset - getElement(trip.arrivalOffsets, stopIndex) >= MIN_TIMED_STOP_SECONDS;
  const leadMs = Math.max(0, trip.startTime + (departureOffset - DEFAULT_PLATFORM_SECONDS) * SECOND_MS - arrivalTime);
  return isTimedStop ? leadMs : LEAD_FRACTION_PER_STOP * leadMs;
}
