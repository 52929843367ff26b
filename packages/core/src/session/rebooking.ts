import type { ArrivalsResponse } from '../arrivals/arrivals-response';
import type { Arrival } from '../live-data/arrival';
import type { StopTime } from '../live-data/live-train';
import type { RiderContext } from '../rider-context';
import type { TrackedLeg, TrackingSession } from '../schemas/tracking-session';
import { findReplacementDeparture } from './leg-departures';
import type { SessionObservation } from './session-observation';
import { getCurrentLeg, sliceLeg } from './session-state';
import { assignDeparture, buildTrackedLeg, completeLeg, getReachedStopIndex } from './tracked-leg';

/** Finds the train to offer after an interruption. `response` has the predictions at the interruption's station. */
export function findRebookingDeparture(
  session: TrackingSession,
  response: ArrivalsResponse | undefined,
  context: RiderContext
): Arrival | undefined {
  if (!session.interruption) return undefined;

  const leg = getCurrentLeg(session);
  const onwardLeg = buildOnwardLeg(leg, session.interruption, context);
  return findReplacementDeparture({ ...onwardLeg, departure: leg.departure }, response, context);
}

/** Splits the current leg where its train leaves the rider, and puts the second part on the next train. */
export function rebookSession(
  session: TrackingSession,
  observation: SessionObservation,
  context: RiderContext
): TrackingSession {
  const { interruption, legs, currentLegIndex } = session;
  if (!interruption) return session;

  const leg = getCurrentLeg(session);
  const stopIndex = getStopIndex(leg, interruption);
  const onwardLeg = buildOnwardLeg(leg, interruption, context);
  const departure = findRebookingDeparture(
    session,
    observation.arrivalsByStationId.get(interruption.stationId),
    context
  );
  const parts = [
    ...(stopIndex > 0 ? [truncateLeg(leg, stopIndex, context.currentTime)] : []),
    departure ? assignDeparture(context.network, { ...onwardLeg, isChosen: true }, departure) : onwardLeg,
  ];
  const hasAlighted = stopIndex > 0 && stopIndex <= getReachedStopIndex(leg);
  return {
    ...session,
    legs: [...legs.slice(0, currentLegIndex), ...parts, ...legs.slice(currentLegIndex + 1)],
    currentLegIndex: hasAlighted ? currentLegIndex + 1 : currentLegIndex,
    interruption: null,
    revision: session.revision + 1,
  };
}

function getStopIndex(leg: TrackedLeg, { stationId }: StopTime): number {
  return leg.stops.findIndex(stop => stop.stationId === stationId);
}

function buildOnwardLeg(leg: TrackedLeg, interruption: StopTime, { network, currentTime }: RiderContext): TrackedLeg {
  const onwardPart = sliceLeg(leg, getStopIndex(leg, interruption), leg.stops.length - 1);
  return buildTrackedLeg(network, onwardPart, Math.max(currentTime, interruption.arrivalTime));
}

/** A train that turns back early may still have to take the rider to the stop at `stopIndex`. */
function truncateLeg(leg: TrackedLeg, stopIndex: number, currentTime: number): TrackedLeg {
  const truncated = {
    ...leg,
    ...sliceLeg(leg, 0, stopIndex),
    stops: leg.stops.slice(0, stopIndex + 1),
    absenceTime: null,
  };
  return stopIndex <= getReachedStopIndex(leg) ? completeLeg(truncated, currentTime) : truncated;
}
