import { getElement, isTimedStop, SECOND_MS } from '@pylon/core';
import type { PlannedTrip } from './planned-trips';
import { DEFAULT_PLATFORM_SECONDS } from './travel-times';

/** The share of its lead that an early train gives up at an ordinary stop. */
const LEAD_FRACTION_PER_STOP = 0.025;

/** Returns how much longer than usual a train that is ahead of its `trip` stays at an intermediate station. */
export function getTimetableWaitMs(trip: PlannedTrip, stationId: string, arrivalTime: number): number {
  const stopIndex = trip.stationIds.indexOf(stationId);
  if (stopIndex <= 0) return 0;

  const departureOffset = getElement(trip.departureOffsets, stopIndex);
  const leadMs = Math.max(0, trip.startTime + (departureOffset - DEFAULT_PLATFORM_SECONDS) * SECOND_MS - arrivalTime);
  return isTimedStop(trip, stopIndex) ? leadMs : LEAD_FRACTION_PER_STOP * leadMs;
}
