import { listRouteStationIds } from '../network/line-path';
import type { Network } from '../network/network';
import type { Route } from './route';

const MAX_ROUTE_COUNT = 3;

/** What a transfer must save to rank first: riders do not give up a seat and risk a connection for less. */
const TRANSFER_PENALTY_MINUTES = 5;

/** About one off-peak headway: a route that is slower by more does not win even if the faster train is missed. */
const MAX_DETOUR_MINUTES = 12;

/** The most that a route may cost over another to save a transfer or avoid an outage. */
const MAX_EXTRA_MINUTES = 60;

/** A route with more than this multiple of another's time on trains sets out away from the destination. */
const MAX_RIDE_TIME_RATIO = 1.5;

export interface RouteCandidate {
  route: Route;
  /** The route's duration plus any time between it and the requested departure or arrival. */
  costMinutes: number;
}

interface RankedCandidate extends RouteCandidate {
  transferCount: number;
  rideMinutes: number;
  avoidedTransferCount: number;
}

function rankCandidate({ route, costMinutes }: RouteCandidate, avoidedIds: ReadonlySet<string>): RankedCandidate {
  const { legs } = route;
  return {
    route,
    costMinutes,
    transferCount: legs.length - 1,
    rideMinutes: legs.reduce((total, leg) => total + leg.scheduledMinutes, 0),
    avoidedTransferCount: legs.slice(1).filter(leg => avoidedIds.has(leg.fromStationId)).length,
  };
}

/** Returns whether `other` makes `candidate` a pointless extra transfer or a pointless detour. */
function isDominatedBy(candidate: RankedCandidate, other: RankedCandidate): boolean {
  const extraMinutes = candidate.costMinutes - other.costMinutes;
  if (extraMinutes > MAX_EXTRA_MINUTES) return true;
  if (candidate.avoidedTransferCount < other.avoidedTransferCount) return false;
  if (candidate.transferCount < other.transferCount) return false;

  const hasExtraTransfer = candidate.transferCount > other.transferCount;
  const isCircuitous = candidate.rideMinutes > other.rideMinutes * MAX_RIDE_TIME_RATIO;
  return hasExtraTransfer || isCircuitous ? extraMinutes >= 0 : extraMinutes > MAX_DETOUR_MINUTES;
}

interface TracedCandidate extends RankedCandidate {
  /** Equal for routes that differ only in line, or in where along shared track the rider changes. */
  trackKey: string;
  /** Includes the two ends, which are the same for every route. */
  avoidedStationCount: number;
}

function traceCandidate(
  network: Network,
  candidate: RankedCandidate,
  avoidedIds: ReadonlySet<string>
): TracedCandidate {
  const stationIds = listRouteStationIds(network, candidate.route.legs);
  return {
    ...candidate,
    trackKey: `${candidate.transferCount} ${stationIds.join()}`,
    avoidedStationCount: stationIds.filter(stationId => avoidedIds.has(stationId)).length,
  };
}

function getPenalizedMinutes({ costMinutes, transferCount }: RankedCandidate): number {
  return costMinutes + transferCount * TRANSFER_PENALTY_MINUTES;
}

function compareCandidates(first: TracedCandidate, second: TracedCandidate): number {
  return (
    first.avoidedTransferCount - second.avoidedTransferCount ||
    first.avoidedStationCount - second.avoidedStationCount ||
    getPenalizedMinutes(first) - getPenalizedMinutes(second) ||
    first.transferCount - second.transferCount
  );
}

/**
 * Selects the distinct, sensible routes among `candidates`, best first. Equally good ones keep their order, and the
 * fastest is included however it ranks. `avoidedIds` are the station codes with an outage that the rider avoids.
 */
export function selectRoutes(network: Network, candidates: RouteCandidate[], avoidedIds: ReadonlySet<string>): Route[] {
  const rankedCandidates = candidates.map(candidate => rankCandidate(candidate, avoidedIds));
  const distinctCandidates = rankedCandidates
    .filter(candidate => !rankedCandidates.some(other => isDominatedBy(candidate, other)))
    .map(candidate => traceCandidate(network, candidate, avoidedIds))
    .sort(compareCandidates)
    .filter(({ trackKey }, index, others) => others.findIndex(other => other.trackKey === trackKey) === index);

  const minCostMinutes = Math.min(...distinctCandidates.map(candidate => candidate.costMinutes));
  const fastest = distinctCandidates.find(candidate => candidate.costMinutes === minCostMinutes);
  const selectedCandidates = distinctCandidates.slice(0, MAX_ROUTE_COUNT);
  if (fastest && !selectedCandidates.includes(fastest)) selectedCandidates[MAX_ROUTE_COUNT - 1] = fastest;
  return selectedCandidates.map(candidate => candidate.route);
}
