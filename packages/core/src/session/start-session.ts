import { getElement } from '../collections';
import type { Arrival } from '../live-data/arrival';
import type { RiderContext } from '../rider-context';
import type { TrackedLeg, TrackingSession } from '../schemas/tracking-session';
import type { Trip } from '../schemas/trip';
import { formatIsoTime } from '../time/instants';
import { chooseDeparture } from './choose-departure';
import { findNextDeparture } from './leg-departures';
import type { RouteTrain } from './route-trains';
import type { SessionObservation } from './session-observation';
import { assignDeparture, buildTrackedLeg } from './tracked-leg';
import { applySighting } from './train-sighting';
import { applyObservation } from './update-session';

export type TrainSelection =
  /** The next train that completes the first leg. */
  | { kind: 'next' }
  /** A live or scheduled row of the origin's arrival board. */
  | { kind: 'departure'; departure: Arrival }
  /** The timetable train with which a planned journey begins. */
  | { kind: 'planned'; departureTime: number }
  /** One of `listRouteTrains` for the legs of the trip. */
  | ({ kind: 'riding' } & RouteTrain);

export interface SessionStart {
  id: string;
  trip: Trip;
  selection: TrainSelection;
}

/** Starts a session from the responses to `getStartRequests`. Without them, it relies on the timetable. */
export function startSession(
  start: SessionStart,
  observation: SessionObservation,
  context: RiderContext
): TrackingSession {
  const startedAt = formatIsoTime(context.currentTime);
  const session: TrackingSession = {
    id: start.id,
    tripId: start.trip.id,
    trainIds: [],
    currentLegIndex: 0,
    state: 'waiting',
    etaTotal: startedAt,
    lastUpdate: startedAt,
    notifiedEvents: [],
    trip: start.trip,
    legs: buildInitialLegs(start, observation, context),
    startTime: context.currentTime,
    interruption: null,
    revision: 0,
    scheduledNotifications: [],
    initialAlertIds: null,
    initialOutageIds: null,
  };
  return applyObservation(session, observation, context);
}

function buildInitialLegs(
  { trip, selection }: SessionStart,
  observation: SessionObservation,
  context: RiderContext
): TrackedLeg[] {
  const { network, currentTime } = context;
  const firstLegIndex = selection.kind === 'riding' ? selection.legIndex : 0;
  const legs = trip.legs.slice(firstLegIndex).map(leg => buildTrackedLeg(network, leg, currentTime));
  const firstLeg = getElement(legs, 0);
  switch (selection.kind) {
    case 'next': {
      const response = observation.arrivalsByStationId.get(firstLeg.fromStationId);
      const departure = findNextDeparture(firstLeg, response, currentTime, context);
      return departure ? [assignDeparture(network, firstLeg, departure), ...legs.slice(1)] : legs;
    }
    case 'departure':
      return chooseDeparture(network, legs, selection.departure);
    case 'planned': {
      const departure = findNextDeparture(firstLeg, undefined, selection.departureTime, context);
      return departure
        ? [assignDeparture(network, { ...firstLeg, isChosen: true }, departure), ...legs.slice(1)]
        : legs;
    }
    case 'riding':
      return [applySighting({ ...firstLeg, isChosen: true }, selection.train), ...legs.slice(1)];
  }
}
