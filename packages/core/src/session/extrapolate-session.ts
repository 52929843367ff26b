import { DWELL_MS } from '../arrivals/arrivals-response';
import { isStale } from '../live-data/staleness';
import type { TrackingSession } from '../schemas/tracking-session';
import { getCurrentLeg, isSessionActive, replaceLeg } from './session-state';
import { completeLeg, getLegArrivalTime } from './tracked-leg';

/** Moves a session whose data is stale to where its expected times put the rider, but never to the destination. */
export function extrapolateSession(session: TrackingSession, currentTime: number): TrackingSession {
  const isOutdated = isSessionActive(session) && isStale(Date.parse(session.lastUpdate), currentTime);
  return isOutdated ? advanceByExpectedTimes(session, currentTime) : session;
}

function advanceByExpectedTimes(session: TrackingSession, currentTime: number): TrackingSession {
  const { currentLegIndex } = session;
  const leg = getCurrentLeg(session);
  if (!leg.departure) return session;

  if (currentLegIndex < session.legs.length - 1 && getLegArrivalTime(leg) < currentTime) {
    const completed = replaceLeg(session, currentLegIndex, completeLeg(leg, currentTime));
    return advanceByExpectedTimes({ ...completed, currentLegIndex: currentLegIndex + 1 }, currentTime);
  }
  const nextStopIndex = leg.stops.slice(0, -1).filter(stop => stop.arrivalTime + DWELL_MS < currentTime).length;
  if (nextStopIndex <= leg.nextStopIndex) return session;
  return replaceLeg(session, currentLegIndex, { ...leg, nextStopIndex, isAtStop: false });
}
