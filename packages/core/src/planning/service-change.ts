import type { Outage } from '../schemas/incidents';
import type { Leg, Trip } from '../schemas/trip';
import { listRelevantOutages } from '../outages/station-outages';
import { findScheduleDay } from '../timetable/schedule';
import { planTrip } from './plan-trip';
import type { Planner } from './planner';
import { findEarliestRide } from './rides';

export interface ServiceChange {
  /** The reason for the change: the first saved leg that no train runs for the rest of the service day. */
  suspendedLeg: Leg;
  /** The trip with legs that do run, or null if a closure leaves no rail route. */
  replannedTrip: Trip | null;
}

interface ReplanOptions {
  currentTime: number;
  isStepFree: boolean;
  outages: Outage[];
}

/**
 * Re-plans a saved `trip` whose legs the day's service does not run. Undefined if they run, if the timetable does not
 * cover `currentTime`, or if service has merely ended for the night.
 */
export function findServiceChange(
  planner: Planner,
  trip: Trip,
  { currentTime, isStepFree, outages }: ReplanOptions
): ServiceChange | undefined {
  const day = findScheduleDay(planner.schedule, currentTime);
  const suspendedLeg = day && trip.legs.find(leg => !findEarliestRide(day, leg, currentTime));
  if (!suspendedLeg) return undefined;

  const { originId, destinationId } = trip;
  const avoidedOutages = trip.avoidOutages ? listRelevantOutages(outages, isStepFree) : [];
  const [route] = planTrip(planner, { originId, destinationId, isStepFree, avoidedOutages }, currentTime).routes;
  if (!route) return { suspendedLeg, replannedTrip: null };

  const runsToday = route.journey !== null && route.journey.arrivalTime <= day.endTime;
  return runsToday ? { suspendedLeg, replannedTrip: { ...trip, legs: route.legs } } : undefined;
}
