import { listLegLineIds, listLegStationIds } from '../network/line-path';
import { listGroupStationIds, type Network } from '../network/network';
import type { Alert } from '../schemas/incidents';
import type { Leg } from '../schemas/trip';

const SEVERITY_RANKS: Record<Alert['severity'], number> = { suspension: 0, delay: 1, info: 2 };

/** Lists the alerts that have started and not ended: most severe first, then newest first. */
export function listActiveAlerts(alerts: Alert[], currentTime: number): Alert[] {
  return alerts
    .filter(
      ({ startsAt, endsAt }) => Date.parse(startsAt) <= currentTime && (!endsAt || currentTime < Date.parse(endsAt))
    )
    .sort(
      (first, second) =>
        SEVERITY_RANKS[first.severity] - SEVERITY_RANKS[second.severity] ||
        Date.parse(second.startsAt) - Date.parse(first.startsAt)
    );
}

/**
 * Lists the active alerts that are on a line serving `legs` and at one of their stations.
 * An alert without `lineIds` is on every line, and one without `stationIds` is at every station.
 */
export function listTripAlerts(network: Network, alerts: Alert[], legs: Leg[], currentTime: number): Alert[] {
  if (alerts.length === 0) return [];

  const lineIds = legs.flatMap(leg => listLegLineIds(network, leg));
  const stationIds = legs
    .flatMap(leg => listLegStationIds(network, leg))
    .flatMap(id => listGroupStationIds(network, id));
  return listActiveAlerts(alerts, currentTime).filter(
    alert => isInScope(alert.lineIds, lineIds) && isInScope(alert.stationIds, stationIds)
  );
}

function isInScope(scopeIds: string[], tripIds: string[]): boolean {
  return scopeIds.length === 0 || scopeIds.some(id => tripIds.includes(id));
}
