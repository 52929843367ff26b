import { getElement, groupBy, MINUTE_MS, SECOND_MS } from '@pylon/core';
import type { TrackedTrain } from '../tracking/tracking-state';
import { hasFinishedRun } from '../tracking/train-status';
import type { PlannedTrip } from './planned-trips';
import { isAwaitingDeparture, type PredictionContext } from './prediction-context';
import { findMinimum } from './statistics';
import { DEFAULT_PLATFORM_SECONDS } from './travel-times';

const MAX_EARLINESS_MS = 6 * MINUTE_MS;
const MAX_LATENESS_MS = 20 * MINUTE_MS;

/** Trains run late far more often than early. */
const EARLINESS_WEIGHT = 5;

/**
 * Gives each train that is under way the nearest timetable trip that no other train runs, and keeps it for the run.
 * WMATA's own match is not used, because it gives a train that leaves early the trip of the train ahead.
 */
export function matchTrips(context: PredictionContext, trains: TrackedTrain[]): TrackedTrain[] {
  const takenTripIds = new Set(trains.map(train => train.scheduledTripId));
  const tripsByLineId = groupBy(context.trips, trip => trip.lineId);
  return trains.map(train => {
    const isMatched = context.tripsById.get(train.scheduledTripId)?.lineId === train.lineId;
    if (isMatched || hasFinishedRun(train) || isAwaitingDeparture(context, train)) return train;

    const openTrips = (tripsByLineId.get(train.lineId) ?? []).filter(
      trip => trip.direction === train.direction && !takenTripIds.has(trip.scheduledTripId)
    );
    const scheduledTripId = findMinimum(openTrips, trip => getMatchCost(train, trip))?.scheduledTripId ?? null;
    takenTripIds.add(scheduledTripId);
    return { ...train, scheduledTripId };
  });
}

function getMatchCost(train: TrackedTrain, trip: PlannedTrip): number {
  const offsetSeconds = trip.departureOffsets[trip.stationIds.indexOf(getElement(train.stationIds, 0))];
  if (offsetSeconds === undefined) return Infinity;

  const { stationArrivalTime, circuitEntryTime } = train;
  const departureTime =
    stationArrivalTime === null ? circuitEntryTime : stationArrivalTime + DEFAULT_PLATFORM_SECONDS * SECOND_MS;
  const delayMs = departureTime - trip.startTime - offsetSeconds * SECOND_MS;
  if (delayMs < -MAX_EARLINESS_MS || delayMs > MAX_LATENESS_MS) return Infinity;
  return delayMs < 0 ? -delayMs * EARLINESS_WEIGHT : delayMs;
}
