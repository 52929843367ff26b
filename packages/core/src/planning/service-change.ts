import type { Leg, Trip } from '../schemas/trip';
import { findScheduleDay } from '../timetable/schedule';
import type { Planner } from './planner';
import { findEarliestRide } from './rides';
import { buildRouteChoice, type PlanningConditions } from './route-choice';
import { hasJourneyAfter } from './timetable-search';

export interface ServiceChange {
  /** The reason for the change: the first saved leg that no train runs for the rest of the service day. */
  suspendedLeg: Leg;
  /** The trip with legs that do run, or null if a closure leaves no rail route. */
  replannedTrip: Trip | null;
}

/**
 * Re-plans a saved `trip` whose legs the day's service does not run. Undefined if they run, if the timetable does not
 * cover `currentTime`, or if service has merely ended for the night.
 */
export function findServiceChange(
  planner: Planner,
  trip: Trip,
  conditions: PlanningConditions
): ServiceChange | undefined {
  const { currentTime, isStepFree } = conditions;
  const day = findScheduleDay(planner.schedule, currentTime);
  const suspendedLeg = day && trip.legs.find(leg => !findEarliestRide(day, leg, currentTime));
  if (!suspendedLeg) return undefined;

  const request = { originId: trip.originId, destinationId: trip.destinationId, isStepFree };
  if (!hasJourneyAfter(planner, request, day, currentTime)) {
    const hasRunToday =
      trip.legs.every(leg => findEarliestRide(day, leg, day.startTime)) ||
      hasJourneyAfter(planner, request, day, day.startTime);
    return hasRunToday ? undefined : { suspendedLeg, replannedTrip: null };
  }

  const [route] = buildRouteChoice(planner, trip, conditions).options;
  return route && { suspendedLeg, replannedTrip: { ...trip, legs: route.legs } };
}
