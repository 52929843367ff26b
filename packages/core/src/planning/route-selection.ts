import { listRouteStationIds } from '../network/line-path';
import type { Network } from '../network/network';
import { listOutageWarnings } from '../outages/route-outages';
import type { Outage } from '../schemas/incidents';
import type { Route } from './route';

const MAX_ROUTE_COUNT = 3;

/** About one off-peak headway: a route that is slower by more does not win even if the faster train is missed. */
const MAX_DETOUR_MINUTES = 12;

export interface RouteCandidate {
  route: Route;
  /** The route's duration plus any time between it and the requested departure or arrival. */
  costMinutes: number;
}

/** The counts are of stations with an avoided outage. Those at the ends are the same for every route. */
interface RankedCandidate extends RouteCandidate {
  transferOutageCount: number;
  passedOutageCount: number;
}

function rankCandidate(network: Network, { route, costMinutes }: RouteCandidate, outages: Outage[]): RankedCandidate {
  const warnings = outages.length > 0 ? listOutageWarnings(network, route.legs, outages) : [];
  return {
    route,
    costMinutes,
    transferOutageCount: warnings.filter(warning => warning.role === 'transfer').length,
    passedOutageCount: warnings.filter(warning => warning.role === 'passed').length,
  };
}

function compareCandidates(first: RankedCandidate, second: RankedCandidate): number {
  return (
    first.transferOutageCount - second.transferOutageCount ||
    first.passedOutageCount - second.passedOutageCount ||
    first.costMinutes - second.costMinutes ||
    first.route.legs.length - second.route.legs.length
  );
}

/** Returns whether `other` makes `candidate` a pointless extra transfer or a pointless detour. */
function isDominatedBy(candidate: RankedCandidate, other: RankedCandidate): boolean {
  if (candidate.transferOutageCount < other.transferOutageCount) return false;

  const extraTransferCount = candidate.route.legs.length - other.route.legs.length;
  const extraMinutes = candidate.costMinutes - other.costMinutes;
  if (extraTransferCount > 0) return extraMinutes >= 0;
  return extraTransferCount === 0 && extraMinutes > MAX_DETOUR_MINUTES;
}

/** Routes that differ only in line, or in where along shared track the rider changes, are the same route. */
function isSameRoute(network: Network, first: Route, second: Route): boolean {
  return (
    first.legs.length === second.legs.length &&
    listRouteStationIds(network, first.legs).join() === listRouteStationIds(network, second.legs).join()
  );
}

/** Selects the distinct, sensible routes among `candidates`, best first. Equally good ones keep their order. */
export function selectRoutes(network: Network, candidates: RouteCandidate[], avoidedOutages: Outage[] = []): Route[] {
  const rankedCandidates = candidates.map(candidate => rankCandidate(network, candidate, avoidedOutages));
  const routes = rankedCandidates
    .filter(candidate => !rankedCandidates.some(other => isDominatedBy(candidate, other)))
    .sort(compareCandidates)
    .map(candidate => candidate.route);
  return routes
    .filter((route, index) => !routes.slice(0, index).some(betterRoute => isSameRoute(network, route, betterRoute)))
    .slice(0, MAX_ROUTE_COUNT);
}
