import { listGroupStationIds } from '../network/network';
import type { Leg } from '../schemas/trip';
import { MINUTE_MS, SECOND_MS } from '../time/instants';
import type { Schedule, ScheduleDay } from '../timetable/schedule';
import { findEarliestJourney, findLatestJourney, type Journey } from './journey';
import { splitPathIntoLegs } from './path-legs';
import type { Planner } from './planner';
import { findFastestLegs } from './raptor';
import { reverseLegs } from './reverse-trip';
import type { Route, RouteRequest, TimeConstraint } from './route';
import { selectRoutes, type RouteCandidate } from './route-selection';
import { listTrackPaths } from './track-graph';
import { getTransferSeconds } from './transfer-time';

/** Half of a typical 8-minute headway, assumed at each transfer when there is no timetable. */
const TYPICAL_WAIT_MINUTES = 4;

/** Lists the legs of one route for each way through the network, whether or not trains run on it. */
function listNetworkLegs({ network, trackGraph }: Planner, request: RouteRequest): Leg[][] {
  const { originId, destinationId, avoidedOutages = [] } = request;
  const avoidedIds = new Set(avoidedOutages.flatMap(outage => listGroupStationIds(network, outage.stationId)));
  return listTrackPaths(trackGraph, originId, destinationId).map(path => splitPathIntoLegs(path, avoidedIds));
}

/** Finds the best legs in the timetable of `day`, which has short turns and diversions that the network lacks. */
export function findTimetableLegs(
  planner: Planner,
  { originId, destinationId }: RouteRequest,
  day: ScheduleDay,
  { kind, time }: TimeConstraint
): Leg[] | undefined {
  const seconds = (time - day.startTime) / SECOND_MS;
  if (kind === 'departAt') return findFastestLegs(planner.getForwardIndex(day), originId, destinationId, seconds);

  const reversedLegs = findFastestLegs(planner.getReverseIndex(day), destinationId, originId, -seconds);
  return reversedLegs && reverseLegs(reversedLegs);
}

function estimateMinutes(schedule: Schedule, legs: Leg[], isStepFree: boolean): number {
  let minutes = 0;
  legs.forEach((leg, index) => {
    minutes += leg.scheduledMinutes;
    const nextLeg = legs[index + 1];
    if (nextLeg) minutes += getTransferSeconds(schedule, leg, nextLeg, isStepFree) / 60 + TYPICAL_WAIT_MINUTES;
  });
  return minutes;
}

/** Lists the best routes by their typical duration, without reference to any day's trains. */
export function listTypicalRoutes(planner: Planner, request: RouteRequest): Route[] {
  const candidates = listNetworkLegs(planner, request).map(legs => {
    const costMinutes = estimateMinutes(planner.schedule, legs, request.isStepFree ?? false);
    return { route: { legs, totalMinutes: Math.round(costMinutes), journey: null }, costMinutes };
  });
  return selectRoutes(planner.network, candidates, request.avoidedOutages);
}

function buildScheduledCandidate(legs: Leg[], journey: Journey, { kind, time }: TimeConstraint): RouteCandidate {
  const totalMinutes = Math.round((journey.arrivalTime - journey.departureTime) / MINUTE_MS);
  const costMs = kind === 'departAt' ? journey.arrivalTime - time : time - journey.departureTime;
  return { route: { legs, totalMinutes, journey }, costMinutes: costMs / MINUTE_MS };
}

/** Lists the best routes that the trains of `day` complete within `constraint`. */
export function listScheduledRoutes(
  planner: Planner,
  request: RouteRequest,
  day: ScheduleDay,
  constraint: TimeConstraint
): Route[] {
  const timetableLegs = findTimetableLegs(planner, request, day, constraint);
  if (!timetableLegs) return [];

  const context = { schedule: planner.schedule, day, isStepFree: request.isStepFree ?? false };
  const findJourney = constraint.kind === 'departAt' ? findEarliestJourney : findLatestJourney;
  // The network's legs come first and so win ties: their transfer stations suit any day, as a favorite's must.
  const candidates = [...listNetworkLegs(planner, request), timetableLegs].flatMap(legs => {
    const journey = findJourney(context, legs, constraint.time);
    return journey ? buildScheduledCandidate(legs, journey, constraint) : [];
  });
  return selectRoutes(planner.network, candidates, request.avoidedOutages);
}
