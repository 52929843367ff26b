import { DWELL_MS } from '../arrivals/arrivals-response';
import { getElement } from '../collections';
import { isStale, MAX_LIVE_DATA_AGE_MS } from '../live-data/staleness';
import type { RiderContext } from '../rider-context';
import type { TrackedLeg } from '../schemas/tracking-session';
import { getLegArrivalTime, getLegDepartureTime, hasBoarded, listRemainingStops } from '../session/tracked-leg';
import { MINUTE_MS, SECOND_MS } from '../time/instants';

const APPROACH_NOTICE_MS = 2 * MINUTE_MS;
const FINAL_APPROACH_MS = MINUTE_MS;

/** The least time in which a rider can reach the doors. */
const MIN_NOTICE_MS = 30 * SECOND_MS;

/** The share of the time until a predicted event by which a train may be early. A late prompt is useless. */
const EARLY_RUNNING_RATIO = 0.03;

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
    fallbackTime: getFallbackTime(eventTime, departureTime, updateTime),
  };
}

/** Times the prompt to leave the train at the end of `leg`. */
export function getAlightTiming(
  leg: TrackedLeg,
  updateTime: number,
  { settings, currentTime }: RiderContext
): EventTiming {
  const { alightStopsBefore } = settings;
  const eventTime = getAlightEventTime(leg, alightStopsBefore);
  const stopCount = listRemainingStops(leg).length;
  const isInRange =
    alightStopsBefore === 0 ? stopCount === 1 && eventTime <= currentTime : stopCount <= alightStopsBefore;
  const marginMs = Math.max(0, eventTime - Math.max(updateTime, getLegDepartureTime(leg))) * EARLY_RUNNING_RATIO;
  return {
    isObserved: hasBoarded(leg) && isInRange && !isStale(updateTime, currentTime),
    fallbackTime: getFallbackTime(eventTime - marginMs, getLegArrivalTime(leg), updateTime),
  };
}

/** Without an update, the arrival is announced once the train should have stopped and opened its doors. */
export function getArrivalTiming(leg: TrackedLeg, updateTime: number): EventTiming {
  return {
    isObserved: false,
    fallbackTime: Math.max(getLegArrivalTime(leg) + DWELL_MS, updateTime + MAX_LIVE_DATA_AGE_MS),
  };
}

function getAlightEventTime(leg: TrackedLeg, alightStopsBefore: number): number {
  if (alightStopsBefore === 0) return getLegArrivalTime(leg) - FINAL_APPROACH_MS;

  const stopIndex = leg.stops.length - 1 - alightStopsBefore;
  return stopIndex > 0 ? getElement(leg.stops, stopIndex).arrivalTime : getLegDepartureTime(leg) + DWELL_MS;
}

/** An estimate waits for the observed event while the data is live, but not beyond the last useful moment before `stopTime`. */
function getFallbackTime(eventTime: number, stopTime: number, updateTime: number): number {
  const staleTime = updateTime + MAX_LIVE_DATA_AGE_MS;
  return Math.round(Math.min(Math.max(eventTime, staleTime), stopTime - MIN_NOTICE_MS));
}
