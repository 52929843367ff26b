import type { RiderContext } from '../rider-context';
import type { TrackingSession } from '../schemas/tracking-session';
import { followTrain } from './follow-train';
import { planConnections, reviseCurrentDeparture } from './plan-connections';
import { EMPTY_OBSERVATION, isDepartureNear, type SessionObservation } from './session-observation';
import { deriveSessionFields, getCurrentLeg, hasExpired, isSessionActive } from './session-state';
import { isLegComplete } from './tracked-leg';

/**
 * The tracking state machine. Call it once the requests of `getSessionRequests` have succeeded or failed, and not
 * before: a session that resumes after a suspension is `lost` only if its train is still unobserved.
 */
export function updateSession(
  session: TrackingSession,
  observation: SessionObservation,
  context: RiderContext
): TrackingSession {
  if (!isSessionActive(session)) return session;
  if (hasExpired(session, context.currentTime)) return deriveSessionFields(session, context.currentTime);
  return applyObservation(session, observation, context);
}

/** Follows the current leg's train, then plans the later legs from its times. */
export function applyObservation(
  session: TrackingSession,
  observation: SessionObservation,
  context: RiderContext
): TrackingSession {
  // Timetable trip ids repeat every day, so a departure planned for tomorrow would match today's train.
  const evidence = isDepartureNear(session, context.currentTime) ? observation : EMPTY_OBSERVATION;
  const advanced = advanceLegs(session, evidence, context);
  const revised = reviseCurrentDeparture(advanced, evidence, context);
  const planned = planConnections(revised, evidence, context);
  return deriveSessionFields(planned, context.currentTime);
}

/** After a suspension, one observation can complete several legs. */
function advanceLegs(
  session: TrackingSession,
  observation: SessionObservation,
  context: RiderContext
): TrackingSession {
  const followed = followTrain(session, observation, context);
  const nextLegIndex = followed.currentLegIndex + 1;
  if (!isLegComplete(getCurrentLeg(followed)) || nextLegIndex === followed.legs.length) return followed;
  return advanceLegs({ ...followed, currentLegIndex: nextLegIndex }, observation, context);
}
