import { listLegStationIds } from '../network/line-path';
import type { Network } from '../network/network';
import type { Outage } from '../schemas/incidents';
import type { Leg } from '../schemas/trip';
import { listStationOutages } from './station-outages';

interface RouteStation {
  stationId: string;
  role: 'origin' | 'transfer' | 'destination' | 'passed';
}

export interface OutageWarning extends RouteStation {
  outages: Outage[];
}

function listRouteStations(network: Network, legs: Leg[]): RouteStation[] {
  const passedIds = legs.flatMap(leg => listLegStationIds(network, leg).slice(1, -1));
  return [
    ...legs.map((leg, index): RouteStation => ({
      stationId: leg.fromStationId,
      role: index === 0 ? 'origin' : 'transfer',
    })),
    ...legs.slice(-1).map((leg): RouteStation => ({ stationId: leg.toStationId, role: 'destination' })),
    ...passedIds.map((stationId): RouteStation => ({ stationId, role: 'passed' })),
  ];
}

/** Lists the stations of a route that have `outages`: origin, transfers and destination first, then those passed. */
export function listOutageWarnings(network: Network, legs: Leg[], outages: Outage[]): OutageWarning[] {
  return listRouteStations(network, legs)
    .map(({ stationId, role }) => ({ stationId, role, outages: listStationOutages(network, outages, stationId) }))
    .filter(warning => warning.outages.length > 0);
}
