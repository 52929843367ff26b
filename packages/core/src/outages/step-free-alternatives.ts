import { getElement } from '../collections';
import { listRouteStationIds } from '../network/line-path';
import type { Network } from '../network/network';
import type { Outage } from '../schemas/incidents';
import type { Leg } from '../schemas/trip';
import { isStepFreeOutage, listStationOutages } from './station-outages';

/** A station to use in place of an end of the route whose elevator is out. */
export interface StepFreeAlternative {
  replacedRole: 'origin' | 'destination';
  stationId: string;
  /** Stops between this station and the one that it replaces. */
  stopCount: number;
}

/** For each end of the route with an elevator outage, finds the nearest station between the ends that has none. */
export function listStepFreeAlternatives(network: Network, legs: Leg[], outages: Outage[]): StepFreeAlternative[] {
  function hasWorkingElevators(stationId: string): boolean {
    return !listStationOutages(network, outages, stationId).some(isStepFreeOutage);
  }

  function findAlternative(
    replacedRole: StepFreeAlternative['replacedRole'],
    stationIdsFromEnd: string[]
  ): StepFreeAlternative | undefined {
    const stopCount = stationIdsFromEnd.slice(0, -1).findIndex(hasWorkingElevators);
    return stopCount > 0 ? { replacedRole, stationId: getElement(stationIdsFromEnd, stopCount), stopCount } : undefined;
  }

  const stationIds = listRouteStationIds(network, legs);
  return [findAlternative('origin', stationIds), findAlternative('destination', [...stationIds].reverse())].filter(
    alternative => alternative !== undefined
  );
}
