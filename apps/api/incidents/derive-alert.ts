import { formatIsoTime, type Alert, type Network } from '@pylon/core';
import type { Incident } from '../feeds/operator-feed';
import { listAffectedLineIds, listAffectedStationIds } from './alert-scope';
import { getSeverity } from './alert-severity';

/** WMATA gives stations and severity only in the text, and no end time: an incident ends by leaving the feed. */
export function deriveAlert(incident: Incident, network: Network): Alert {
  const lineIds = listAffectedLineIds(incident, network);
  return {
    id: incident.id,
    lineIds,
    stationIds: listAffectedStationIds(incident.description, lineIds, network),
    text: incident.description,
    severity: getSeverity(incident),
    startsAt: formatIsoTime(incident.updateTime),
    endsAt: null,
  };
}
