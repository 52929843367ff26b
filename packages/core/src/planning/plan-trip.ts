import { findScheduleDay, type ScheduleDay } from '../timetable/schedule';
import { MAX_HEADWAY_MS } from '../timetable/service-status';
import type { Planner } from './planner';
import type { Route, RouteRequest, TimeConstraint } from './route';
import { listScheduledRoutes, listTypicalRoutes } from './route-search';
import { hasJourneyAfter } from './timetable-search';

export interface TripPlan {
  /**
   * - `scheduled`: the routes run at the requested time.
   * - `noTimetable`: the timetable does not cover that time, so the routes have no journeys.
   * - `noService`: no train makes the trip around that time. The journeys are the nearest ones, if they are known.
   * - `tooLate`: the last departure that arrives in time has left. The journeys are the next ones.
   * - `closed`: a closure leaves no rail route for the whole service day, so there are no routes.
   */
  status: 'scheduled' | 'noTimetable' | 'noService' | 'tooLate' | 'closed';
  /** At most three, best first. Empty if the two stations are the same or one is unknown. */
  routes: Route[];
}

function isNearRequestedTime({ journey }: Route, { kind, time }: TimeConstraint): boolean {
  if (!journey) return false;
  return (kind === 'departAt' ? journey.departureTime - time : time - journey.arrivalTime) <= MAX_HEADWAY_MS;
}

function buildPlan(routes: Route[], constraint: TimeConstraint): TripPlan {
  if (routes.length === 0) return { status: 'closed', routes };
  return { status: routes.some(route => isNearRequestedTime(route, constraint)) ? 'scheduled' : 'noService', routes };
}

/** Plans a departure after the last train of `day` on the next day, and an arrival before its first on the previous. */
function planOnAdjacentDay(
  planner: Planner,
  request: RouteRequest,
  day: ScheduleDay,
  constraint: TimeConstraint
): TripPlan {
  const { days } = planner.schedule;
  const adjacentDay = days[days.indexOf(day) + (constraint.kind === 'departAt' ? 1 : -1)];
  if (!adjacentDay) return { status: 'noService', routes: listTypicalRoutes(planner, request) };

  return buildPlan(listScheduledRoutes(planner, request, adjacentDay, constraint), constraint);
}

function planWithinConstraint(planner: Planner, request: RouteRequest, constraint: TimeConstraint): TripPlan {
  const day = findScheduleDay(planner.schedule, constraint.time);
  if (!day) return { status: 'noTimetable', routes: listTypicalRoutes(planner, request) };

  const routes = listScheduledRoutes(planner, request, day, constraint);
  const isOutsideServiceHours = routes.length === 0 && hasJourneyAfter(planner, request, day, day.startTime);
  return isOutsideServiceHours ? planOnAdjacentDay(planner, request, day, constraint) : buildPlan(routes, constraint);
}

/** Plans the routes for `request`. No journey departs before `currentTime`. */
export function planTrip(planner: Planner, request: RouteRequest, currentTime: number): TripPlan {
  const leaveNow: TimeConstraint = { kind: 'departAt', time: currentTime };
  const constraint = request.timeConstraint ?? leaveNow;
  if (constraint.kind === 'departAt') {
    return planWithinConstraint(planner, request, constraint.time > currentTime ? constraint : leaveNow);
  }

  const plan = planWithinConstraint(planner, request, constraint);
  if (plan.status === 'noTimetable' || plan.status === 'closed') return plan;

  const routes = plan.routes.filter(({ journey }) => journey && journey.departureTime >= currentTime);
  if (routes.length > 0) return { ...plan, routes };

  const nextPlan = planWithinConstraint(planner, request, leaveNow);
  return nextPlan.status === 'closed' ? nextPlan : { ...nextPlan, status: 'tooLate' };
}
