import type { LiveTrain } from '../live-data/live-train';
import { listLegLineIds, listLegStationIds } from '../network/line-path';
import type { Network } from '../network/network';
import type { Leg } from '../schemas/trip';
import { isServingLeg } from './train-sighting';

/** A train that a rider could be on, and the index of the leg that it is running. */
export interface RouteTrain {
  train: LiveTrain;
  legIndex: number;
}

/** Lists the lines whose trains `listRouteTrains` needs. */
export function listRouteLineIds(network: Network, legs: Leg[]): string[] {
  return [...new Set(legs.flatMap(leg => listLegLineIds(network, leg)))];
}

/** Lists the `trains` that are on one of `legs` and will complete it, from the origin to the destination. */
export function listRouteTrains(network: Network, legs: Leg[], trains: LiveTrain[]): RouteTrain[] {
  return legs.flatMap((leg, legIndex) => {
    const stationIds = listLegStationIds(network, leg);
    const getStopIndex = (train: LiveTrain): number => stationIds.indexOf(train.nextStationId);
    return trains
      .filter(train => train.direction === leg.direction && isServingLeg(train, leg) && isOnPath(train, stationIds))
      .sort((first, second) => getStopIndex(first) - getStopIndex(second) || second.secondsToNext - first.secondsToNext)
      .map(train => ({ train, legIndex }));
  });
}

/** Positions lag, so a train that is reported as approaching the first station may have been boarded already. */
function isOnPath({ lastStationId, nextStationId, secondsToNext }: LiveTrain, stationIds: string[]): boolean {
  if (nextStationId !== stationIds.at(-1)) return stationIds.includes(nextStationId);
  return secondsToNext > 0 && stationIds.includes(lastStationId);
}
