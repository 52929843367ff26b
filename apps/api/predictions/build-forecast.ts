import { getElement, SECOND_MS, type LiveTrain, type StopTime } from '@pylon/core';
import type { TrackedTrain, TrackingState } from '../tracking/tracking-state';
import { hasFinishedRun, isInService } from '../tracking/train-status';
import type { Forecast, PendingRun } from './forecast';
import type { PlannedTrip } from './planned-trips';
import { predictRuns } from './predict-runs';
import type { PredictionContext } from './prediction-context';
import type { RunSource } from './runs';
import { listSegmentPerformance } from './segment-performance';

/** A train stays listed at its end station until every phone that follows it has seen it arrive. */
const LISTED_AFTER_ARRIVAL_SECONDS = 120;

export function buildForecast(context: PredictionContext, state: TrackingState): Forecast {
  const openStationIds = listOpenStationIds(context);
  const trains: LiveTrain[] = [];
  const pendingRuns: PendingRun[] = [];
  for (const { source, stopTimes: passingTimes } of predictRuns(context, state)) {
    const skippedIds = listSkippedStationIds(context, source);
    const stopTimes = passingTimes.filter(
      ({ stationId }) => openStationIds.has(stationId) && !skippedIds.includes(stationId)
    );
    if (source.kind === 'pending' && stopTimes.length > 1) {
      pendingRuns.push(buildPendingRun(source.train, source.trip, stopTimes));
    } else if (source.kind === 'live' && stopTimes.length > 0 && isListed(source.train)) {
      trains.push(buildLiveTrain(source.train, source.trip, stopTimes));
    }
  }
  return {
    observationTime: state.observationTime,
    trains,
    operatorTrainIds: Object.fromEntries(state.trains.map(train => [train.trainId, train.operatorTrainId])),
    pendingRuns,
    supersededTripIds: context.plannedTrips
      .filter(trip => trip.endTime >= context.currentTime)
      .map(trip => trip.scheduledTripId),
    segments: listSegmentPerformance(context, state),
  };
}

/** A station at which no trip stops is closed, and trains run through it. Without a timetable, all are open. */
function listOpenStationIds({ plannedTrips, lines }: PredictionContext): Set<string> {
  const paths = plannedTrips.length > 0 ? plannedTrips : lines.flatMap(line => line.stationOrder);
  return new Set([...new Set(paths.map(path => path.stationIds))].flat());
}

/** The update of a live train's trip applies only if WMATA agrees that this train runs the trip. */
function listSkippedStationIds({ tripUpdatesByTripId }: PredictionContext, { kind, train, trip }: RunSource): string[] {
  const update = trip && tripUpdatesByTripId.get(trip.scheduledTripId);
  if (!update || (kind === 'live' && update.operatorTrainId !== train.operatorTrainId)) return [];
  return update.stopTimeUpdates.filter(stop => stop.isSkipped).map(stop => stop.stationId);
}

function buildPendingRun(train: TrackedTrain | undefined, trip: PlannedTrip, stopTimes: StopTime[]): PendingRun {
  const { scheduledTripId, lineId, direction, isRushHourPlus } = trip;
  const operatorTrainId = train?.operatorTrainId ?? null;
  return { scheduledTripId, operatorTrainId, lineId, direction, isRushHourPlus, stopTimes };
}

function isListed(train: TrackedTrain): boolean {
  return isInService(train) && (!hasFinishedRun(train) || train.secondsOnCircuit <= LISTED_AFTER_ARRIVAL_SECONDS);
}

function buildLiveTrain(train: TrackedTrain, trip: PlannedTrip | undefined, stopTimes: StopTime[]): LiveTrain {
  const stationId = getElement(train.stationIds, 0);
  const nextStop = getElement(stopTimes, 0);
  const isAtPlatform = nextStop.stationId === stationId;
  return {
    trainId: train.trainId,
    scheduledTripId: trip?.scheduledTripId ?? null,
    lineId: train.lineId,
    direction: train.direction,
    endStationId: getElement(stopTimes, -1).stationId,
    cars: train.carCount,
    isRushHourPlus: train.isRushHourPlus || (trip?.isRushHourPlus ?? false),
    lastStationId: isAtPlatform ? (train.previousStationId ?? stationId) : stationId,
    nextStationId: nextStop.stationId,
    secondsToNext: isAtPlatform
      ? 0
      : Math.max(1, Math.round((nextStop.arrivalTime - train.observationTime) / SECOND_MS)),
    observationTime: train.observationTime,
    stopTimes,
  };
}
