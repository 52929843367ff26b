import type { Connection } from '../arrivals/connection';
import { getElement } from '../collections';
import type { Arrival } from '../live-data/arrival';
import type { StopTime } from '../live-data/live-train';
import { isStale } from '../live-data/staleness';
import { findLastTrainWarning, type LastTrainWarning } from '../planning/last-train';
import type { RiderContext } from '../rider-context';
import type { SessionState, TrackingSession } from '../schemas/tracking-session';
import type { Leg } from '../schemas/trip';
import { extrapolateSession } from './extrapolate-session';
import { findLegConnection } from './plan-connections';
import { needsLiveData } from './session-observation';
import { getCurrentLeg, getRidePhase, listRemainingLegs, type RidePhase } from './session-state';
import {
  getLegArrivalTime,
  getLegDepartureTime,
  getTrainLineId,
  hasBoarded,
  isLegComplete,
  listRemainingStops,
} from './tracked-leg';

export interface LegProgress extends Pick<Leg, 'fromStationId' | 'toStationId'> {
  /** The line of the expected train, or the planned line if no train is known. */
  lineId: string;
  departure: Arrival | null;
  departureTime: number;
  arrivalTime: number;
  isComplete: boolean;
  remainingStops: StopTime[];
  /** The transfer with which the leg begins, until the rider has boarded. */
  connection: Connection | undefined;
}

/** What Trip Tracker, the card on Home and the ongoing notification show. */
export interface TripProgress {
  state: SessionState;
  /** What the rider is doing, also while `state` is 'lost'. */
  phase: RidePhase;
  /** The boarding station until the train departs; then the stop that the train is approaching or standing at. */
  stop: StopTime;
  isAtStop: boolean;
  arrivalTime: number;
  remainingStopCount: number;
  totalStopCount: number;
  legs: LegProgress[];
  currentLegIndex: number;
  /** The rest of the trip, for the rules on alerts, outages and delays. */
  remainingLegs: Leg[];
  updateTime: number;
  /** Whether the position is extrapolated from the expected times, because the data of `updateTime` is too old. */
  isStale: boolean;
  lastTrainWarning: LastTrainWarning | undefined;
}

export function getTripProgress(storedSession: TrackingSession, context: RiderContext): TripProgress {
  const { currentTime } = context;
  const session = extrapolateSession(storedSession, currentTime);
  const currentLeg = getCurrentLeg(session);
  const legs = session.legs.map((_, legIndex) => getLegProgress(session, legIndex));
  const { arrivalTime } = getElement(legs, -1);
  const updateTime = Date.parse(session.lastUpdate);
  return {
    state: session.state,
    phase: getRidePhase(currentLeg),
    stop: getElement(currentLeg.stops, currentLeg.nextStopIndex),
    isAtStop: currentLeg.isAtStop,
    arrivalTime,
    remainingStopCount: legs.reduce((count, leg) => count + leg.remainingStops.length, 0),
    totalStopCount: session.legs.reduce((count, leg) => count + leg.stops.length - 1, 0),
    legs,
    currentLegIndex: session.currentLegIndex,
    remainingLegs: listRemainingLegs(session),
    updateTime,
    isStale: needsLiveData(session, currentTime) && isStale(updateTime, currentTime),
    lastTrainWarning: findSessionLastTrainWarning(session, context),
  };
}

function getLegProgress(session: TrackingSession, legIndex: number): LegProgress {
  const leg = getElement(session.legs, legIndex);
  return {
    fromStationId: leg.fromStationId,
    toStationId: leg.toStationId,
    lineId: getTrainLineId(leg),
    departure: leg.departure,
    departureTime: getLegDepartureTime(leg),
    arrivalTime: getLegArrivalTime(leg),
    isComplete: isLegComplete(leg),
    remainingStops: listRemainingStops(leg),
    connection: hasBoarded(leg) ? undefined : findLegConnection(session, legIndex),
  };
}

/** The session's own connections include live trains, so they decide whether one is missing, not the timetable. */
function findSessionLastTrainWarning(
  session: TrackingSession,
  { schedule, settings }: RiderContext
): LastTrainWarning | undefined {
  const legs = session.legs.slice(session.currentLegIndex);
  const missedLeg = legs.find(leg => leg.isAfterLastTrain);
  if (missedLeg) return { kind: 'noConnection', missedLeg };

  const leg = getCurrentLeg(session);
  if (!leg.departure || hasBoarded(leg)) return undefined;
  const warning = findLastTrainWarning({ schedule, legs, isStepFree: settings.stepFreeOn }, leg.departure);
  return warning?.kind === 'lastTrain' ? warning : undefined;
}
