import { listTripAlerts } from '../alerts/alert-relevance';
import { getStationName } from '../network/network';
import { listOutageWarnings } from '../outages/route-outages';
import { isStepFreeOutage } from '../outages/station-outages';
import type { RiderContext } from '../rider-context';
import type { Alert, Outage } from '../schemas/incidents';
import type { TrackingSession } from '../schemas/tracking-session';
import { needsLiveData } from '../session/session-observation';
import { getCurrentLeg, listRemainingLegs } from '../session/session-state';
import { hasBoarded } from '../session/tracked-leg';
import type { RiderNotification } from './rider-notification';

const ALERT_TITLES: Record<Alert['severity'], string> = {
  suspension: 'Service suspended',
  delay: 'Delay',
  info: 'Service alert',
};

/** The current responses of `/alerts` and `/outages`. One that failed or was not requested is omitted. */
export interface Incidents {
  alerts?: Alert[];
  outages?: Outage[];
}

/** The id depends on the alert alone, so that a tracked trip and a favorite do not both announce it. */
export function getAlertNotificationId(alert: Alert): string {
  return `alert:${alert.id}`;
}

export function buildAlertNotification(alert: Alert, tripName: string): RiderNotification {
  const title = `${ALERT_TITLES[alert.severity]} on ${tripName}`;
  return { id: getAlertNotificationId(alert), kind: 'alert', title, body: alert.text, triggerTime: null };
}

/** Records, from the first response of each kind, the incidents that predate the session and so are not news. */
export function recordInitialIncidents(session: TrackingSession, { alerts, outages }: Incidents): TrackingSession {
  const alertIds = alerts?.filter(alert => Date.parse(alert.startsAt) <= session.startTime).map(alert => alert.id);
  const outageIds = outages?.filter(outage => Date.parse(outage.since) <= session.startTime).map(outage => outage.id);
  return {
    ...session,
    initialAlertIds: session.initialAlertIds ?? alertIds ?? null,
    initialOutageIds: session.initialOutageIds ?? outageIds ?? null,
  };
}

/** Lists a notification for each new alert on the rest of the trip and, in step-free mode, each new elevator outage. */
export function listIncidentNotifications(
  session: TrackingSession,
  { alerts = [], outages = [] }: Incidents,
  context: RiderContext
): RiderNotification[] {
  if (!needsLiveData(session, context.currentTime)) return [];
  return [...listAlertNotifications(session, alerts, context), ...listOutageNotifications(session, outages, context)];
}

function listAlertNotifications(
  session: TrackingSession,
  alerts: Alert[],
  { network, currentTime }: RiderContext
): RiderNotification[] {
  const newAlerts = alerts.filter(alert => isNewIncident(alert.id, session.initialAlertIds));
  return listTripAlerts(network, newAlerts, listRemainingLegs(session), currentTime).map(alert =>
    buildAlertNotification(alert, 'your trip')
  );
}

function listOutageNotifications(
  session: TrackingSession,
  outages: Outage[],
  { network, settings }: RiderContext
): RiderNotification[] {
  if (!settings.stepFreeOn) return [];

  const newOutages = outages.filter(
    outage => isStepFreeOutage(outage) && isNewIncident(outage.id, session.initialOutageIds)
  );
  const isOnboard = hasBoarded(getCurrentLeg(session));
  return listOutageWarnings(network, listRemainingLegs(session), newOutages)
    .filter(({ role }) => role !== 'passed' && !(role === 'origin' && isOnboard))
    .flatMap(warning => warning.outages)
    .map(({ id, stationId, location }) => ({
      id: `outage:${id}`,
      kind: 'outage',
      title: `Elevator out at ${getStationName(network, stationId)}`,
      body: location,
      triggerTime: null,
    }));
}

function isNewIncident(id: string, initialIds: string[] | null): boolean {
  return initialIds !== null && !initialIds.includes(id);
}
