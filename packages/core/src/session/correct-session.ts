import { getElement } from '../collections';
import type { Arrival } from '../live-data/arrival';
import type { Network } from '../network/network';
import type { RiderContext } from '../rider-context';
import type { TrackedLeg, TrackingSession } from '../schemas/tracking-session';
import { formatIsoTime } from '../time/instants';
import { chooseDeparture } from './choose-departure';
import { extrapolateSession } from './extrapolate-session';
import { findReplacementDeparture } from './leg-departures';
import { rebookSession } from './rebooking';
import type { RouteTrain } from './route-trains';
import type { SessionObservation } from './session-observation';
import { getCurrentLeg, replaceLeg } from './session-state';
import { assignDeparture, buildTrackedLeg, clearDeparture, completeLeg } from './tracked-leg';
import { applySighting } from './train-sighting';
import { applyObservation } from './update-session';

/** The app follows a train, not the rider, so only the rider can say that it is the wrong one. */
export type SessionCorrection =
  /** The rider is still at the station where the current leg begins. */
  | { kind: 'missedTrain' }
  /** The rider is on one of `listRouteTrains` for the legs of the session. */
  | ({ kind: 'differentTrain' } & RouteTrain)
  /** The rider will take another train of the connection with which leg `legIndex` begins. */
  | { kind: 'connection'; legIndex: number; departure: Arrival }
  /** The rider continues on the next train after theirs went out of service. */
  | { kind: 'rebook' };

/** Applies `correction` to the session as `getTripProgress` shows it, with responses to `getCorrectionRequests`. */
export function correctSession(
  session: TrackingSession,
  correction: SessionCorrection,
  observation: SessionObservation,
  context: RiderContext
): TrackingSession {
  const corrected = applyCorrection(extrapolateSession(session, context.currentTime), correction, observation, context);
  const hasNewTrain = getCurrentLeg(corrected).departure !== getCurrentLeg(session).departure;
  const lastUpdate = hasNewTrain ? formatIsoTime(context.currentTime) : session.lastUpdate;
  return applyObservation({ ...corrected, lastUpdate }, observation, context);
}

function applyCorrection(
  session: TrackingSession,
  correction: SessionCorrection,
  observation: SessionObservation,
  context: RiderContext
): TrackingSession {
  switch (correction.kind) {
    case 'missedTrain':
      return skipTrain(session, observation, context);
    case 'differentTrain':
      return switchTrain(session, correction, context);
    case 'connection':
      return chooseConnection(session, correction.legIndex, correction.departure, context.network);
    case 'rebook':
      return rebookSession(session, observation, context);
  }
}

function skipTrain(session: TrackingSession, observation: SessionObservation, context: RiderContext): TrackingSession {
  const leg = getCurrentLeg(session);
  const departure = findReplacementDeparture(leg, observation.arrivalsByStationId.get(leg.fromStationId), context);
  const waitingLeg = departure
    ? assignDeparture(context.network, { ...leg, isChosen: true }, departure)
    : clearDeparture(leg, context.currentTime, context);
  return { ...replaceLeg(session, session.currentLegIndex, waitingLeg), revision: session.revision + 1 };
}

function switchTrain(
  session: TrackingSession,
  { train, legIndex }: RouteTrain,
  context: RiderContext
): TrackingSession {
  const { network, currentTime } = context;
  const legs = session.legs.map((leg, index): TrackedLeg => {
    if (index < legIndex) return completeLeg(leg, currentTime);
    const resetLeg = { ...buildTrackedLeg(network, leg, currentTime), transferSeconds: leg.transferSeconds };
    return index === legIndex ? applySighting({ ...resetLeg, isChosen: true }, train) : resetLeg;
  });
  const isBehind =
    legIndex === session.currentLegIndex
      ? getElement(legs, legIndex).nextStopIndex < getCurrentLeg(session).nextStopIndex
      : legIndex < session.currentLegIndex;
  const revision = isBehind || session.interruption ? session.revision + 1 : session.revision;
  return { ...session, legs, currentLegIndex: legIndex, interruption: null, revision };
}

function chooseConnection(
  session: TrackingSession,
  legIndex: number,
  departure: Arrival,
  network: Network
): TrackingSession {
  const { legs } = session;
  return {
    ...session,
    legs: [...legs.slice(0, legIndex), ...chooseDeparture(network, legs.slice(legIndex), departure)],
  };
}
