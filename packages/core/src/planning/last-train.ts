import { getElement } from '../collections';
import type { Arrival } from '../live-data/arrival';
import type { Leg } from '../schemas/trip';
import { HOUR_MS, SECOND_MS } from '../time/instants';
import { findScheduleDay, type Schedule } from '../timetable/schedule';
import { MAX_HEADWAY_MS } from '../timetable/service-status';
import { findLatestJourney } from './journey';
import { findEarliestRide, type Ride } from './rides';
import { getTransferSeconds } from './transfer-time';

/** Long enough for a rider to finish an evening out and reach the station. */
const LAST_TRAIN_NOTICE_MS = HOUR_MS;

export interface LastTrainContext {
  schedule: Schedule;
  /** The legs still to be completed, including the one that the rider is on. */
  legs: Leg[];
  isStepFree: boolean;
}

export type LastTrainWarning = { kind: 'lastTrain' } | { kind: 'noConnection'; missedLeg: Leg };

export interface EndOfService {
  /** The last departure that completes the trip. Null once it has left. */
  lastDepartureTime: number | null;
  /** The next departure after that one, from which `missedLeg` has no train. Null if no later train runs. */
  missedConnection: { departureTime: number; missedLeg: Leg } | null;
}

/**
 * Finds the service day's last ride on the first leg from which the whole trip can be completed.
 * Undefined until `LAST_TRAIN_NOTICE_MS` before its departure. It may already have left at `currentTime`.
 */
export function findLastTrain({ schedule, legs, isStepFree }: LastTrainContext, currentTime: number): Ride | undefined {
  const day = findScheduleDay(schedule, currentTime);
  const journey = day && findLatestJourney({ schedule, day, isStepFree }, legs, Infinity);
  return journey && journey.departureTime - currentTime <= LAST_TRAIN_NOTICE_MS ? journey.rides[0] : undefined;
}

/**
 * Finds the first leg that has no train left for a rider who completes the first leg at `firstLegEndTime`.
 * Undefined if every connection exists, or if the timetable does not cover that time.
 */
export function findMissedLeg(
  { schedule, legs, isStepFree }: LastTrainContext,
  firstLegEndTime: number
): Leg | undefined {
  const day = findScheduleDay(schedule, firstLegEndTime);
  const [leg, nextLeg] = legs;
  if (!day || !leg || !nextLeg) return undefined;

  const boardingTime = firstLegEndTime + getTransferSeconds(schedule, leg, nextLeg, isStepFree) * SECOND_MS;
  const ride = findEarliestRide(day, nextLeg, boardingTime);
  if (!ride || ride.departureTime - boardingTime > MAX_HEADWAY_MS) return nextLeg;
  return findMissedLeg({ schedule, legs: legs.slice(1), isStepFree }, ride.arrivalTime);
}

/** Finds the warning for a live or scheduled `departure` from the start of the first leg. */
export function findLastTrainWarning(context: LastTrainContext, departure: Arrival): LastTrainWarning | undefined {
  const lastTrain = findLastTrain(context, departure.arrivalTime);
  if (!lastTrain) return undefined;

  if (departure.arrivalTime > lastTrain.departureTime) {
    const missedLeg = findMissedLeg(context, departure.arrivalTime + lastTrain.arrivalTime - lastTrain.departureTime);
    if (missedLeg) return { kind: 'noConnection', missedLeg };
  }
  return departure.scheduledTripId === lastTrain.scheduledTripId ? { kind: 'lastTrain' } : undefined;
}

/**
 * Finds how the service day ends for a rider who can board from `boardingTime`.
 * Undefined earlier in the day, and once every train has left.
 */
export function findEndOfService(context: LastTrainContext, boardingTime: number): EndOfService | undefined {
  const day = findScheduleDay(context.schedule, boardingTime);
  const lastTrain = findLastTrain(context, boardingTime);
  if (!day || !lastTrain) return undefined;

  const minDepartureTime = Math.max(boardingTime, lastTrain.departureTime + SECOND_MS);
  const laterRide = findEarliestRide(day, getElement(context.legs, 0), minDepartureTime);
  const missedLeg = laterRide && findMissedLeg(context, laterRide.arrivalTime);
  const missedConnection = missedLeg ? { departureTime: laterRide.departureTime, missedLeg } : null;
  if (lastTrain.departureTime >= boardingTime) return { lastDepartureTime: lastTrain.departureTime, missedConnection };
  return missedConnection ? { lastDepartureTime: null, missedConnection } : undefined;
}
