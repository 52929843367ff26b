import { listGroupStationIds } from '../network/network';
import type { Leg } from '../schemas/trip';
import { MINUTE_MS } from '../time/instants';
import type { Schedule, ScheduleDay } from '../timetable/schedule';
import { findEarliestJourney, findLatestJourney, type Journey } from './journey';
import { splitPathIntoLegs } from './path-legs';
import type { Planner } from './planner';
import { countClockMinutes, type Route, type RouteRequest, type TimeConstraint } from './route';
import { selectRoutes, type RouteCandidate } from './route-selection';
import { findTimetableLegs } from './timetable-search';
import { listTrackPaths } from './track-graph';
import { getTransferSeconds } from './transfer-time';

/** Half of a typical 8-minute headway, assumed at each transfer when there is no timetable. */
const TYPICAL_WAIT_SECONDS = 240;

function getAvoidedIds({ network }: Planner, { avoidedOutages = [] }: RouteRequest): Set<string> {
  return new Set(avoidedOutages.flatMap(outage => listGroupStationIds(network, outage.stationId)));
}

/** Lists the legs of one route for each way through the network, whether or not trains run on it. */
function listNetworkLegs({ trackGraph }: Planner, request: RouteRequest, avoidedIds: ReadonlySet<string>): Leg[][] {
  return listTrackPaths(trackGraph, request.originId, request.destinationId).map(path =>
    splitPathIntoLegs(path, avoidedIds)
  );
}

function estimateMinutes(schedule: Schedule, legs: Leg[], isStepFree: boolean): number {
  let seconds = 0;
  legs.forEach((leg, index) => {
    seconds += Math.round(leg.scheduledMinutes * 60);
    const nextLeg = legs[index + 1];
    if (nextLeg) seconds += getTransferSeconds(schedule, leg, nextLeg, isStepFree) + TYPICAL_WAIT_SECONDS;
  });
  return seconds / 60;
}

/** Lists the best routes by their typical duration, without reference to any day's trains. */
export function listTypicalRoutes(planner: Planner, request: RouteRequest): Route[] {
  const avoidedIds = getAvoidedIds(planner, request);
  const candidates = listNetworkLegs(planner, request, avoidedIds).map(legs => {
    const costMinutes = estimateMinutes(planner.schedule, legs, request.isStepFree ?? false);
    return { route: { legs, totalMinutes: Math.round(costMinutes), journey: null }, costMinutes };
  });
  return selectRoutes(planner.network, candidates, avoidedIds);
}

function buildScheduledCandidate(legs: Leg[], journey: Journey, { kind, time }: TimeConstraint): RouteCandidate {
  const totalMinutes = countClockMinutes(journey.departureTime, journey.arrivalTime);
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
  const context = { schedule: planner.schedule, day, isStepFree: request.isStepFree ?? false };
  const findJourney = constraint.kind === 'departAt' ? findEarliestJourney : findLatestJourney;
  const candidates: RouteCandidate[] = [];

  function addCandidate(legs: Leg[]): void {
    const journey = findJourney(context, legs, constraint.time);
    if (journey) candidates.push(buildScheduledCandidate(legs, journey, constraint));
  }

  // The network's legs come first and so win ties: their transfer stations suit any day, as a favorite's must.
  const avoidedIds = getAvoidedIds(planner, request);
  listNetworkLegs(planner, request, avoidedIds).forEach(addCandidate);
  const minCostMinutes = Math.min(...candidates.map(candidate => candidate.costMinutes));
  const timetableLegs = findTimetableLegs(planner, request, day, constraint, minCostMinutes);
  if (timetableLegs) addCandidate(timetableLegs);
  return selectRoutes(planner.network, candidates, avoidedIds);
}
