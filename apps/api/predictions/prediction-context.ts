import { getElement, groupBy, type Direction, type Line } from '@pylon/core';
import type { TripUpdate } from '../feeds/operator-feed';
import type { TrackingContext } from '../tracking/locate-train';
import { getPlatformId, type TrackLayout } from '../tracking/track-layout';
import type { TrackedTrain } from '../tracking/tracking-state';
import { hasFinishedRun, isAtFirstStation } from '../tracking/train-status';
import type { PlannedTrip } from './planned-trips';
import type { TravelTimes } from './travel-times';

interface ContextSources {
  currentTime: number;
  layout: TrackLayout;
  lines: Line[];
  travelTimes: TravelTimes;
  /** The timetable's trips around `currentTime`, in order of departure. */
  plannedTrips: PlannedTrip[];
  tripUpdates: TripUpdate[];
}

/** Everything that is known at one instant, apart from the trains. */
export interface PredictionContext extends ContextSources, TrackingContext {
  /** `plannedTrips` without the cancelled ones. */
  trips: PlannedTrip[];
  tripsById: Map<string | null, PlannedTrip>;
  tripsByFirstPlatformId: Map<string, PlannedTrip[]>;
  tripUpdatesByTripId: Map<string, TripUpdate>;
}

export function buildPredictionContext(sources: ContextSources): PredictionContext {
  const tripUpdatesByTripId = new Map(sources.tripUpdates.map(update => [update.scheduledTripId, update]));
  const trips = sources.plannedTrips.filter(trip => !tripUpdatesByTripId.get(trip.scheduledTripId)?.isCancelled);
  const tripsByFirstPlatformId = groupBy(trips, getFirstPlatformId);
  const terminalPlatformIds = sources.lines.flatMap(line => line.stationOrder.map(getFirstPlatformId));
  return {
    ...sources,
    trips,
    tripsById: new Map(trips.map(trip => [trip.scheduledTripId, trip])),
    tripsByFirstPlatformId,
    firstPlatformIds: new Set([...tripsByFirstPlatformId.keys(), ...terminalPlatformIds]),
    tripUpdatesByTripId,
    tripUpdatesByOperatorTrainId: groupBy(sources.tripUpdates, update => update.operatorTrainId),
  };
}

export function getFirstPlatformId({ stationIds, direction }: { stationIds: string[]; direction: Direction }): string {
  return getPlatformId(getElement(stationIds, 0), direction);
}

/** Whether `train` stands where its run begins, so that its wait is a layover and not a delay. */
export function isAwaitingDeparture(context: PredictionContext, train: TrackedTrain): boolean {
  if (!isAtFirstStation(train) || hasFinishedRun(train) || train.scheduledTripId !== null) return false;
  return train.originStationId === train.stationIds[0] || context.firstPlatformIds.has(getFirstPlatformId(train));
}
