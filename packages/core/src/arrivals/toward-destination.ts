import type { Arrival } from '../live-data/arrival';
import { memoizeById, memoizeByReference } from '../memoize';
import { findTrainPath } from '../network/line-path';
import { listGroupStationIds, type Network } from '../network/network';

/** The part of a train's run from `stationId` to its end station. */
export type RemainingRun = Pick<Arrival, 'lineId' | 'stationId' | 'endStationId'>;

export interface LegTarget {
  /** The last station of the leg. */
  toStationId: string;
  /** The last station of the whole trip. */
  destinationId: string;
}

/** Every arrival of every favorite is checked on each clock tick, and a network has a few hundred distinct runs. */
const getRunCache = memoizeByReference((network: Network) =>
  memoizeById(lineId =>
    memoizeById(stationId => memoizeById(endStationId => buildStopCounts(network, { lineId, stationId, endStationId })))
  )
);

/** Maps the code of each station ahead, on either level, to the number of stops from `run.stationId`. */
export function getStopCounts(network: Network, run: RemainingRun): ReadonlyMap<string, number> {
  return getRunCache(network)(run.lineId)(run.stationId)(run.endStationId);
}

function buildStopCounts(network: Network, { lineId, stationId, endStationId }: RemainingRun): Map<string, number> {
  const stationIds = findTrainPath(network, lineId, stationId, endStationId)?.stationIds.slice(1) ?? [];
  return new Map(stationIds.flatMap((id, index) => listGroupStationIds(network, id).map(code => [code, index + 1])));
}

export function isStationAhead(network: Network, run: RemainingRun, stationId: string): boolean {
  return getStopCounts(network, run).has(stationId);
}

/** Keeps the trains, of any line, that reach the end of the leg or of the trip. Only the latter are `isDirect`. */
export function filterTowardDestination(network: Network, arrivals: Arrival[], target: LegTarget): Arrival[] {
  const qualifying: Arrival[] = [];
  for (const arrival of arrivals) {
    const stopCounts = getStopCounts(network, arrival);
    const isDirect = stopCounts.has(target.destinationId);
    if (!isDirect && !stopCounts.has(target.toStationId)) continue;
    qualifying.push(isDirect === arrival.isDirect ? arrival : { ...arrival, isDirect });
  }
  return qualifying;
}
