import type { Arrival } from '../live-data/arrival';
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

/** Returns whether the train stops at `stationId`, on either level, after `run.stationId`. */
export function isStationAhead(network: Network, run: RemainingRun, stationId: string): boolean {
  const path = findTrainPath(network, run.lineId, run.stationId, run.endStationId);
  return path !== undefined && listGroupStationIds(network, stationId).some(id => path.stationIds.includes(id, 1));
}

/** Keeps the trains, of any line, that reach the end of the leg or of the trip. Only the latter are `isDirect`. */
export function filterTowardDestination(network: Network, arrivals: Arrival[], target: LegTarget): Arrival[] {
  return arrivals.flatMap(arrival => {
    const isDirect = isStationAhead(network, arrival, target.destinationId);
    return isDirect || isStationAhead(network, arrival, target.toStationId) ? [{ ...arrival, isDirect }] : [];
  });
}
