import { getElement } from '../collections';
import type { SessionState, TrackedLeg, TrackingSession } from '../schemas/tracking-session';
import type { Leg } from '../schemas/trip';
import { formatIsoTime, HOUR_MS, MINUTE_MS } from '../time/instants';
import { getLegArrivalTime, getLegDepartureTime, getReachedStopIndex, hasBoarded, isLegComplete } from './tracked-leg';

const LOST_TIMEOUT_MS = 5 * MINUTE_MS;

/** A session that gets no data ends this long after its estimated arrival, before its train can make another run. */
const EXPIRY_TIMEOUT_MS = HOUR_MS;

export type RidePhase = Extract<SessionState, 'waiting' | 'onboard' | 'transferring'>;

/** A `lost` session is active: it recovers when its train is observed again. */
export function isSessionActive(session: TrackingSession): boolean {
  return session.state !== 'arrived' && session.state !== 'cancelled';
}

export function hasExpired(session: TrackingSession, currentTime: number): boolean {
  return currentTime >= getLegArrivalTime(getElement(session.legs, -1)) + EXPIRY_TIMEOUT_MS;
}

export function getCurrentLeg(session: TrackingSession): TrackedLeg {
  return getElement(session.legs, session.currentLegIndex);
}

export function replaceLeg(session: TrackingSession, legIndex: number, replacement: TrackedLeg): TrackingSession {
  return { ...session, legs: session.legs.map((leg, index) => (index === legIndex ? replacement : leg)) };
}

/** Lists the rest of the trip, from the station that the rider last reached. */
export function listRemainingLegs(session: TrackingSession): Leg[] {
  return session.legs
    .slice(session.currentLegIndex)
    .filter(leg => !isLegComplete(leg))
    .map(leg => sliceLeg(leg, getReachedStopIndex(leg), leg.stops.length - 1));
}

/** Returns the part of `leg` between two of its stops, both included, with its share of the scheduled minutes. */
export function sliceLeg(leg: TrackedLeg, fromIndex: number, toIndex: number): Leg {
  const stopCount = toIndex - fromIndex;
  return {
    lineId: leg.lineId,
    direction: leg.direction,
    fromStationId: getElement(leg.stops, fromIndex).stationId,
    toStationId: getElement(leg.stops, toIndex).stationId,
    stopCount,
    scheduledMinutes: (leg.scheduledMinutes * stopCount) / (leg.stops.length - 1),
  };
}

export function getRidePhase(leg: TrackedLeg): RidePhase {
  if (hasBoarded(leg)) return 'onboard';
  return leg.transferSeconds === null ? 'waiting' : 'transferring';
}

/** Recomputes `state`, `trainIds` and `etaTotal`, which all follow from the legs. */
export function deriveSessionFields(session: TrackingSession, currentTime: number): TrackingSession {
  return {
    ...session,
    state: getState(session, currentTime),
    trainIds: session.legs.slice(0, session.currentLegIndex + 1).map(leg => leg.departure?.trainId ?? ''),
    etaTotal: formatIsoTime(getLegArrivalTime(getElement(session.legs, -1))),
  };
}

function getState(session: TrackingSession, currentTime: number): SessionState {
  const finalLeg = getElement(session.legs, -1);
  if (session.interruption) return 'cancelled';
  if (isLegComplete(finalLeg)) return 'arrived';
  if (hasExpired(session, currentTime)) return finalLeg.departure ? 'arrived' : 'cancelled';
  return isLost(session, currentTime) ? 'lost' : getRidePhase(getCurrentLeg(session));
}

/** A train that has not begun its run cannot be observed, so its timeout counts from its departure. */
function isLost(session: TrackingSession, currentTime: number): boolean {
  const leg = getCurrentLeg(session);
  if (!leg.departure) return false;

  const updateTime = Date.parse(session.lastUpdate);
  const timeoutStartTime = leg.departure.kind === 'live' ? updateTime : Math.max(updateTime, getLegDepartureTime(leg));
  return currentTime - timeoutStartTime >= LOST_TIMEOUT_MS;
}
