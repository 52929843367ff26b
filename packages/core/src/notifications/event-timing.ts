import { DWELL_MS } from '../arrivals/arrivals-response';
import { getPlatformTime } from '../arrivals/connection';
import { getElement } from '../collections';
import { isStale } from '../live-data/staleness';
import type { RiderContext } from '../rider-context';
import type { TrackedLeg, TrackingSession } from '../schemas/tracking-session';
import { findTransferTiming } from '../session/plan-connections';
import { getLegArrivalTime, getLegDepartureTime, hasBoarded, listRemainingStops } from '../session/tracked-leg';
import { MINUTE_MS, SECOND_MS } from '../time/instants';

const APPROACH_NOTICE_MS = 2 * MINUTE_MS;
const FINAL_APPROACH_MS = 75 * SECOND_MS;

/** The least time in which a rider can reach the doors. */
const MIN_NOTICE_MS = 45 * SECOND_MS;

/** On a long segment, an estimate at the previous stop would come so early that the rider forgets it. */
const MAX_NOTICE_PER_STOP_MS = 100 * SECOND_MS;

/** Three polls at the slowest setting. After this long without an update, the phone is offline or suspended. */
const UPDATE_TIMEOUT_MS = 90 * SECOND_MS;

/** The share of the time until a predicted arrival by which a train may be early. A late prompt is useless. */
const EARLY_RUNNING_RATIO = 0.06;
const MAX_EARLY_RUNNING_MS = 90 * SECOND_MS;
const MAX_EARLY_RUNNING_AFTER_TRANSFER_MS = 140 * SECOND_MS;

/** About the error of the two predictions on which a connection depends. */
const CONNECTION_TOLERANCE_MS = 90 * SECOND_MS;

export interface EventTiming {
  /** Whether live data shows that the event is happening now. */
  isObserved: boolean;
  /** When to notify if no update observes the event first. */
  fallbackTime: number;
}

/** Times the notice that the train of `leg` is about to reach the boarding station. */
export function getApproachTiming(leg: TrackedLeg, updateTime: number, { currentTime }: RiderContext): EventTiming {
  const departureTime = getLegDepartureTime(leg);
  const eventTime = departureTime - APPROACH_NOTICE_MS;
  return {
    isObserved: leg.departure?.kind === 'live' && !isStale(updateTime, currentTime) && eventTime <= currentTime,
    fallbackTime: Math.min(deferEstimate(eventTime, updateTime), departureTime - MIN_NOTICE_MS),
  };
}

/** Times the prompt to leave the train at the end of leg `legIndex`. */
export function getAlightTiming(
  session: TrackingSession,
  legIndex: number,
  { settings, currentTime }: RiderContext
): EventTiming {
  const { alightStopsBefore } = settings;
  const leg = getElement(session.legs, legIndex);
  const updateTime = Date.parse(session.lastUpdate);
  const eventTime = estimateAlightEventTime(leg, alightStopsBefore);
  const stopCount = listRemainingStops(leg).length;
  const isInRange =
    alightStopsBefore === 0 ? stopCount === 1 && eventTime <= currentTime : stopCount <= alightStopsBefore;
  const noticeMs = MIN_NOTICE_MS + Math.max(0, alightStopsBefore - 1) * MAX_NOTICE_PER_STOP_MS;
  const deadline = getEarliestArrivalTime(session, legIndex) - noticeMs;
  // On the previous train, the prompt would be mistaken for that of the transfer.
  const minTime = findTransferTiming(session, legIndex)?.arrivalTime ?? -Infinity;
  return {
    isObserved: hasBoarded(leg) && isInRange && !isStale(updateTime, currentTime),
    fallbackTime: Math.max(minTime, Math.min(deferEstimate(eventTime, updateTime), deadline)),
  };
}

/** Without an update, the arrival is announced once the train should have stopped and opened its doors. */
export function getArrivalTiming(leg: TrackedLeg, updateTime: number): EventTiming {
  return { isObserved: false, fallbackTime: deferEstimate(getLegArrivalTime(leg) + DWELL_MS, updateTime) };
}

function estimateAlightEventTime(leg: TrackedLeg, alightStopsBefore: number): number {
  const arrivalTime = getLegArrivalTime(leg);
  if (alightStopsBefore === 0) return arrivalTime - FINAL_APPROACH_MS;

  const stopIndex = leg.stops.length - 1 - alightStopsBefore;
  const stopTime = stopIndex > 0 ? getElement(leg.stops, stopIndex).arrivalTime : getLegDepartureTime(leg) + DWELL_MS;
  return Math.max(stopTime, arrivalTime - alightStopsBefore * MAX_NOTICE_PER_STOP_MS);
}

function getEarliestArrivalTime(session: TrackingSession, legIndex: number): number {
  const arrivalTime = getLegArrivalTime(getElement(session.legs, legIndex));
  const horizonMs = arrivalTime - Date.parse(session.lastUpdate);
  const limitMs = legIndex === session.currentLegIndex ? MAX_EARLY_RUNNING_MS : MAX_EARLY_RUNNING_AFTER_TRANSFER_MS;
  const earlyRunningMs = Math.min(limitMs, Math.round(horizonMs * EARLY_RUNNING_RATIO));
  return arrivalTime - Math.max(earlyRunningMs, getEarlierConnectionGainMs(session, legIndex));
}

/** Returns the time that the rider saves by catching a train which they are predicted to miss only narrowly. */
function getEarlierConnectionGainMs(session: TrackingSession, legIndex: number): number {
  const leg = getElement(session.legs, legIndex);
  const timing = findTransferTiming(session, legIndex);
  if (!timing || leg.isChosen || legIndex === session.currentLegIndex) return 0;

  const minDepartureTime = getPlatformTime(timing) - CONNECTION_TOLERANCE_MS;
  const departure = leg.alternatives.find(({ arrivalTime }) => arrivalTime >= minDepartureTime);
  return departure ? Math.max(0, getLegDepartureTime(leg) - departure.arrivalTime) : 0;
}

/** While updates keep coming, an estimate gives way to the observed event. */
function deferEstimate(eventTime: number, updateTime: number): number {
  return Math.max(eventTime, updateTime + UPDATE_TIMEOUT_MS);
}
