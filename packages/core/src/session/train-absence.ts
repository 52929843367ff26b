import { isFreshResponse, type ArrivalsResponse } from '../arrivals/arrivals-response';
import { getElement } from '../collections';
import type { LiveTrain, StopTime } from '../live-data/live-train';
import type { RiderContext } from '../rider-context';
import type { TrackedLeg, TrackingSession } from '../schemas/tracking-session';
import { MINUTE_MS } from '../time/instants';
import { findReplacementDeparture } from './leg-departures';
import { getCurrentLeg, replaceLeg } from './session-state';
import {
  assignDeparture,
  completeLeg,
  getLegArrivalTime,
  getLegDepartureTime,
  getReachedStopIndex,
  hasBoarded,
} from './tracked-leg';

/** After a longer gap in the data, a missing train may just as well have finished its run. */
const MAX_OBSERVATION_GAP_MS = 2 * MINUTE_MS;

/** A fresh snapshot in which the expected train does not serve the leg. */
export interface Absence {
  snapshotTime: number;
  /** The expected train, if it is still running but will turn back or branch off before the leg's last station. */
  divertedTrain: LiveTrain | undefined;
  /** The predictions at the boarding station. */
  response: ArrivalsResponse | undefined;
}

/** Decides whether the train has finished the leg, left service or never come. One snapshot may be a feed fault. */
export function applyAbsence(session: TrackingSession, absence: Absence, context: RiderContext): TrackingSession {
  const { snapshotTime, divertedTrain, response } = absence;
  const { currentLegIndex } = session;
  const leg = getCurrentLeg(session);
  if (!divertedTrain && snapshotTime >= getLegArrivalTime(leg)) {
    return replaceLeg(session, currentLegIndex, completeLeg(leg, snapshotTime));
  }

  const { absenceTime } = leg;
  if (absenceTime === null) return replaceLeg(session, currentLegIndex, { ...leg, absenceTime: snapshotTime });
  if (snapshotTime <= absenceTime) return session;

  const isRidersTrain = leg.isChosen || hasBoarded(leg);
  if (isRidersTrain && (divertedTrain || hasLeftService(leg, absenceTime))) {
    return { ...session, interruption: getLastServedStop(leg, divertedTrain) };
  }
  // A train that has not begun its run has no position, so only the predictions can tell that it will not come.
  if (!isRiderOnPlatform(leg, absenceTime) || !isFreshResponse(response, context.currentTime)) return session;

  const departure = findReplacementDeparture(leg, response, context);
  return departure ? replaceLeg(session, currentLegIndex, assignDeparture(context.network, leg, departure)) : session;
}

/** A train that vanishes on the leg's last segment has nowhere to leave the rider but at the leg's last station. */
function hasLeftService(leg: TrackedLeg, absenceTime: number): boolean {
  const wasJustSighted = leg.sightingTime !== null && absenceTime - leg.sightingTime <= MAX_OBSERVATION_GAP_MS;
  return wasJustSighted && leg.nextStopIndex < leg.stops.length - 1;
}

/** If the departure passed during a gap in the data, the rider is assumed to have taken it. */
function isRiderOnPlatform(leg: TrackedLeg, absenceTime: number): boolean {
  return !hasBoarded(leg) && absenceTime - getLegDepartureTime(leg) <= MAX_OBSERVATION_GAP_MS;
}

function getLastServedStop(leg: TrackedLeg, divertedTrain: LiveTrain | undefined): StopTime {
  const reachedStop = getElement(leg.stops, getReachedStopIndex(leg));
  if (!divertedTrain || !hasBoarded(leg)) return reachedStop;

  const legStationIds = leg.stops.map(stop => stop.stationId);
  return divertedTrain.stopTimes.filter(stop => legStationIds.includes(stop.stationId)).at(-1) ?? reachedStop;
}
