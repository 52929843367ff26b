import type { ArrivalsResponse } from '../arrivals/arrivals-response';
import { getElement } from '../collections';
import type { LiveTrain } from '../live-data/live-train';
import { listLegLineIds } from '../network/line-path';
import type { Network } from '../network/network';
import type { RiderContext } from '../rider-context';
import type { TrackingSession } from '../schemas/tracking-session';
import type { Leg, Trip } from '../schemas/trip';
import { HOUR_MS } from '../time/instants';
import { getCurrentLeg, isSessionActive } from './session-state';
import { getLegDepartureTime, getTrainLineId, hasBoarded } from './tracked-leg';

/** The server knows no more than the timetable about a departure that is further away. */
const POLLING_HORIZON_MS = HOUR_MS;

/** A response of `/trains` for one line. */
export interface TrainsResponse {
  items: LiveTrain[];
  observationTime: number;
}

export interface SessionRequests {
  /** The `lineId` of each `/trains` request. */
  lineIds: string[];
  /** The `stationId` of each `/predictions` request. */
  stationIds: string[];
}

/** The responses to `SessionRequests`, keyed by the requested id. A request that failed has no entry. */
export interface SessionObservation {
  trainsByLineId: ReadonlyMap<string, TrainsResponse>;
  arrivalsByStationId: ReadonlyMap<string, ArrivalsResponse>;
}

export const EMPTY_OBSERVATION: SessionObservation = { trainsByLineId: new Map(), arrivalsByStationId: new Map() };

export function listObservedTrains(observation: SessionObservation): LiveTrain[] {
  return [...observation.trainsByLineId.values()].flatMap(response => response.items);
}

/** Returns whether the session is active and its train is due soon enough to be worth polling for. */
export function needsLiveData(session: TrackingSession, currentTime: number): boolean {
  return isSessionActive(session) && isDepartureNear(session, currentTime);
}

export function isDepartureNear(session: TrackingSession, currentTime: number): boolean {
  return getLegDepartureTime(getCurrentLeg(session)) <= currentTime + POLLING_HORIZON_MS;
}

/** Returns what to fetch for `startSession`. */
export function getStartRequests(trip: Trip, network: Network): SessionRequests {
  return {
    lineIds: listLegLineIds(network, getElement(trip.legs, 0)),
    stationIds: listWaypointIds(trip.legs),
  };
}

/** Returns what to fetch for the next `updateSession`. */
export function getSessionRequests(session: TrackingSession, { network, currentTime }: RiderContext): SessionRequests {
  if (!needsLiveData(session, currentTime)) return { lineIds: [], stationIds: [] };

  const currentLeg = getCurrentLeg(session);
  const laterLegs = session.legs.slice(session.currentLegIndex + 1);
  // A train that has left its line's list may have been relabelled as another line on the same track.
  const sharedTrackLineIds = currentLeg.absenceTime === null ? [] : listLegLineIds(network, currentLeg);
  // After a suspension, the rider may be on a later leg already.
  const overdueLineIds = laterLegs.filter(leg => getLegDepartureTime(leg) <= currentTime).map(getTrainLineId);
  return {
    lineIds: [...new Set([getTrainLineId(currentLeg), ...sharedTrackLineIds, ...overdueLineIds])],
    stationIds: listWaypointIds(hasBoarded(currentLeg) ? laterLegs : [currentLeg, ...laterLegs]),
  };
}

/** Returns what to fetch for `correctSession`. */
export function getCorrectionRequests({ legs, interruption }: TrackingSession): SessionRequests {
  const stationIds = listWaypointIds(legs);
  return { lineIds: [], stationIds: interruption ? [...new Set([...stationIds, interruption.stationId])] : stationIds };
}

/** Lists the station where each of `legs` begins, and the one where the last ends. */
function listWaypointIds(legs: Leg[]): string[] {
  return [...legs.map(leg => leg.fromStationId), ...legs.slice(-1).map(leg => leg.toStationId)];
}
