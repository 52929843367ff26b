import { listGroupStationIds, type Network } from '../network/network';
import type { Outage } from '../schemas/incidents';

/** Lists the outages on every level of the station that has the code `stationId`. */
export function listStationOutages(network: Network, outages: Outage[], stationId: string): Outage[] {
  const stationIds = listGroupStationIds(network, stationId);
  return outages.filter(outage => stationIds.includes(outage.stationId));
}

/** A parking garage's elevator is not on the path between the street and the train. */
export function isStepFreeOutage({ unitType, location }: Outage): boolean {
  return unitType === 'elevator' && !/garage/i.test(location);
}

/** Lists the outages that matter to the rider: all of them, or in step-free mode those of station elevators. */
export function listRelevantOutages(outages: Outage[], isStepFree: boolean): Outage[] {
  return isStepFree ? outages.filter(isStepFreeOutage) : outages;
}
