import { isFreshResponse } from '../arrivals/arrivals-response';
import { isStale } from '../live-data/staleness';
import type { RiderContext } from '../rider-context';
import type { TrackedLeg, TrackingSession } from '../schemas/tracking-session';
import { formatIsoTime } from '../time/instants';
import { applyTimedStop } from '../timetable/timed-stops';
import { listLegDepartures } from './leg-departures';
import { listObservedTrains, type SessionObservation } from './session-observation';
import { getCurrentLeg, replaceLeg } from './session-state';
import { applyAbsence } from './train-absence';
import { findLegTrain, findSameDeparture } from './train-identity';
import { applySighting, hasPassedLeg, isServingLeg } from './train-sighting';
import { assignDeparture, completeLeg, getTrainLineId, hasBoarded } from './tracked-leg';

/** Updates the current leg from the best evidence: its train's position, its prediction, or the lack of both. */
export function followTrain(
  session: TrackingSession,
  observation: SessionObservation,
  context: RiderContext
): TrackingSession {
  const leg = getCurrentLeg(session);
  if (!leg.departure) return session;

  const train = findLegTrain(listObservedTrains(observation), leg, leg.departure);
  if (train && isOutOfOrder(leg, train.observationTime)) return session;
  if (train && isServingLeg(train, leg)) {
    const sightedLeg = applySighting(leg, train);
    const departure = sightedLeg.departure && applyTimedStop(context.schedule, sightedLeg.departure);
    return recordUpdate(session, { ...sightedLeg, departure }, train.observationTime);
  }
  if (train && hasPassedLeg(context.network, train, leg)) {
    return recordUpdate(session, completeLeg(leg, train.observationTime), train.observationTime);
  }

  const response = observation.arrivalsByStationId.get(leg.fromStationId);
  if (!train && !hasBoarded(leg) && response && isFreshResponse(response, context.currentTime)) {
    const departures = listLegDepartures(leg, response, context.currentTime, context);
    const departure = findSameDeparture(departures, leg.departure);
    if (departure)
      return recordUpdate(session, assignDeparture(context.network, leg, departure), response.observationTime);
  }

  const snapshotTime = observation.trainsByLineId.get(getTrainLineId(leg))?.observationTime;
  const isEvidence =
    snapshotTime !== undefined && !isStale(snapshotTime, context.currentTime) && !isOutOfOrder(leg, snapshotTime);
  return isEvidence ? applyAbsence(session, { snapshotTime, divertedTrain: train, response }, context) : session;
}

/** A cache or another replica can answer with older data than the session already has. */
function isOutOfOrder(leg: TrackedLeg, observationTime: number): boolean {
  return leg.sightingTime !== null && observationTime < leg.sightingTime;
}

function recordUpdate(session: TrackingSession, leg: TrackedLeg, observationTime: number): TrackingSession {
  return { ...replaceLeg(session, session.currentLegIndex, leg), lastUpdate: formatIsoTime(observationTime) };
}
