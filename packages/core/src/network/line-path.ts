import type { Line, StationOrder } from '../schemas/network';
import type { Direction } from '../schemas/primitives';
import type { Leg } from '../schemas/trip';
import { findLine, listGroupStationIds, type Network } from './network';

/** The median scheduled time between adjacent stations, assumed when a line has no `segmentMinutes`. */
const DEFAULT_SEGMENT_MINUTES = 2;

/** Consecutive stations of one line, both ends included. */
export interface LinePath {
  direction: Direction;
  stationIds: string[];
  segmentMinutes: number[];
}

export function listSegmentMinutes(order: StationOrder): number[] {
  return order.segmentMinutes ?? order.stationIds.slice(1).map(() => DEFAULT_SEGMENT_MINUTES);
}

/** Finds the path of `line` between two different stations, each given by any code of its group. */
function findLinePath(network: Network, line: Line, fromId: string, toId: string): LinePath | undefined {
  const fromIds = listGroupStationIds(network, fromId);
  const toIds = listGroupStationIds(network, toId);
  for (const order of line.stationOrder) {
    const fromIndex = order.stationIds.findIndex(id => fromIds.includes(id));
    const toIndex = order.stationIds.findIndex(id => toIds.includes(id));
    if (fromIndex !== -1 && toIndex > fromIndex) {
      return {
        direction: order.direction,
        stationIds: order.stationIds.slice(fromIndex, toIndex + 1),
        segmentMinutes: listSegmentMinutes(order).slice(fromIndex, toIndex),
      };
    }
  }
  return undefined;
}

/** Finds the path of a train of `lineId`. A diverted train follows whichever line connects the two stations. */
export function findTrainPath(network: Network, lineId: string, fromId: string, toId: string): LinePath | undefined {
  const ownLine = findLine(network, lineId);
  for (const line of ownLine ? [ownLine, ...network.lines] : network.lines) {
    const path = findLinePath(network, line, fromId, toId);
    if (path) return path;
  }
  return undefined;
}

/** Lists the stations of `leg`, both ends included; only the ends if the network no longer connects them. */
export function listLegStationIds(network: Network, leg: Leg): string[] {
  const path = findTrainPath(network, leg.lineId, leg.fromStationId, leg.toStationId);
  return path?.stationIds ?? [leg.fromStationId, leg.toStationId];
}

/** Lists every line that runs over the same track as `leg`, in the network's line order. */
export function listLegLineIds(network: Network, leg: Leg): string[] {
  const legPathKey = listLegStationIds(network, leg).join();
  const lineIds = network.lines
    .filter(line => findLinePath(network, line, leg.fromStationId, leg.toStationId)?.stationIds.join() === legPathKey)
    .map(line => line.id);
  return lineIds.length > 0 ? lineIds : [leg.lineId];
}

/** Lists the terminals toward which the line of `leg` runs: several if it branches after the leg. */
export function listLegTerminalIds(network: Network, { lineId, direction, toStationId }: Leg): string[] {
  const terminalIds = findLine(network, lineId)
    ?.stationOrder.filter(order => order.direction === direction && order.stationIds.includes(toStationId))
    .flatMap(order => order.stationIds.slice(-1));
  return [...new Set(terminalIds)];
}

/** Lists the stations of a route in order. A transfer station is listed once, by the code at which the rider alights. */
export function listRouteStationIds(network: Network, legs: Leg[]): string[] {
  return legs.flatMap((leg, index) => listLegStationIds(network, leg).slice(index === 0 ? 0 : 1));
}
