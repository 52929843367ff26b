import { groupBy, MINUTE_MS } from '@pylon/core';
import type { TrackedTrain } from '../tracking/tracking-state';
import type { PlannedTrip } from './planned-trips';
import { findMinimum } from './statistics';

/** A trip that has not left this long after its time is taken to be missed. */
const MAX_DELAY_WITH_TRAIN_MS = 10 * MINUTE_MS;
const MAX_DELAY_WITHOUT_TRAIN_MS = 3 * MINUTE_MS;

/** A trip does not wait longer than this for a train that is still on its way. */
const MAX_WAIT_FOR_TRAIN_MS = 5 * MINUTE_MS;

/** The timetable pads the last segment, so trains reach a terminal this much before they are due. */
const ARRIVAL_PADDING_MS = MINUTE_MS;

/** Trains usually leave in the order of their arrival. */
const FIRST_IN_QUEUE_BONUS_MS = 2 * MINUTE_MS;

/** A train at a terminal, or on its way there. */
export interface AvailableTrain {
  train: TrackedTrain;
  hasTurnedBack: boolean;
  arrivalTime: number;
  /** The earliest time at which it can depart. */
  readyTime: number;
}

export interface Departure {
  trip: PlannedTrip;
  /** Undefined when the trip's train is expected from a yard. */
  availableTrain: AvailableTrain | undefined;
}

/** Pairs the trips that have yet to leave one platform with the trains that will run them. */
export function assignDepartures(
  trips: PlannedTrip[],
  trains: AvailableTrain[],
  startedTripIds: Set<string | null>,
  currentTime: number
): Departure[] {
  const departures: Departure[] = [];
  for (const [lineId, lineTrips] of groupBy(trips, trip => trip.lineId)) {
    let queue = trains
      .filter(({ train }) => train.lineId === lineId)
      .sort((first, second) => first.readyTime - second.readyTime || first.arrivalTime - second.arrivalTime);

    for (const trip of listOpenTrips(lineTrips, startedTripIds, currentTime)) {
      const availableTrain = selectTrain(trip, queue, currentTime);
      // The trains that were passed over are surplus, and go to a yard.
      if (availableTrain) queue = queue.slice(queue.indexOf(availableTrain) + 1);
      if (availableTrain || currentTime - trip.startTime <= MAX_DELAY_WITHOUT_TRAIN_MS)
        departures.push({ trip, availableTrain });
    }
  }
  return departures;
}

/** Omits the trips that have left, and the overdue ones that a later trip has left ahead of. */
function listOpenTrips(trips: PlannedTrip[], startedTripIds: Set<string | null>, currentTime: number): PlannedTrip[] {
  const lastStartTime = trips.findLast(trip => startedTripIds.has(trip.scheduledTripId))?.startTime ?? -Infinity;
  const cutoffTime = Math.max(Math.min(lastStartTime, currentTime), currentTime - MAX_DELAY_WITH_TRAIN_MS);
  return trips.filter(trip => trip.startTime > cutoffTime && !startedTripIds.has(trip.scheduledTripId));
}

/** Selects a train that has turned back, or else the one that arrives nearest to the time that the timetable plans. */
function selectTrain(
  { startTime, inboundArrivalTime }: PlannedTrip,
  queue: AvailableTrain[],
  currentTime: number
): AvailableTrain | undefined {
  const turnedTrain = queue.find(({ hasTurnedBack }) => hasTurnedBack);
  if (turnedTrain || inboundArrivalTime === null) return turnedTrain;

  const nearestTrain = findMinimum(queue, candidate => {
    const deviationMs = Math.abs(candidate.arrivalTime + ARRIVAL_PADDING_MS - inboundArrivalTime);
    return candidate === queue[0] ? deviationMs - FIRST_IN_QUEUE_BONUS_MS : deviationMs;
  });
  const isTooLate =
    nearestTrain &&
    nearestTrain.arrivalTime > currentTime &&
    nearestTrain.readyTime - startTime > MAX_WAIT_FOR_TRAIN_MS;
  return isTooLate ? undefined : nearestTrain;
}
