import { getElement, SECOND_MS, type LiveTrain, type StopTime } from '@pylon/core';
import type { TripUpdate } from '../feeds/operator-feed';
import type { TrackedTrain, TrackingState } from '../tracking/tracking-state';
import { hasFinishedRun, isInService } from '../tracking/train-status';
import type { Forecast, PendingRun } from './forecast';
import type { PlannedTrip } from './planned-trips';
import { predictRuns, type PredictedRun } from './predict-runs';
import type { PredictionContext } from './prediction-context';
import { listSegmentPerformance } from './segment-performance';

/** A train stays listed at its end station until every phone that follows it has seen it arrive. */
const LISTED_AFTER_ARRIVAL_SECONDS = 120;

export function buildForecast(context: PredictionContext, state: TrackingState): Forecast {
  const openStationIds = listOpenStationIds(context);
  const trains: LiveTrain[] = [];
  const pendingRuns: PendingRun[] = [];
  for (const run of predictRuns(context, state)) {
    const { train, trip } = run;
    const skippedStationIds = listSkippedStationIds(context, run);
    const stopTimes = run.stopTimes.filter(
      ({ stationId }) => openStationIds.has(stationId) && !skippedStationIds.includes(stationId)
    );
    if (run.isLive) {
      if (train && isListed(train) && stopTimes.length > 0) trains.push(buildLiveTrain(train, trip, stopTimes));
    } else if (trip && stopTimes.length > 1) {
      const { scheduledTripId, lineId, direction, isRushHourPlus } = trip;
      pendingRuns.push({
        scheduledTripId,
        operatorTrainId: train?.operatorTrainId ?? null,
        lineId,
        direction,
        isRushHourPlus,
        stopTimes,
      });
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

function listSkippedStationIds(context: PredictionContext, run: PredictedRun): string[] {
  const stopTimeUpdates = findTripUpdate(context, run)?.stopTimeUpdates ?? [];
  return stopTimeUpdates.filter(update => update.isSkipped).map(update => update.stationId);
}

/** The update of a live train's trip applies only if WMATA agrees that this train runs the trip. */
function findTripUpdate(
  { tripUpdatesByTripId }: PredictionContext,
  { trip, train, isLive }: PredictedRun
): TripUpdate | undefined {
  const update = trip && tripUpdatesByTripId.get(trip.scheduledTripId);
  return !isLive || update?.operatorTrainId === train?.operatorTrainId ? update : undefined;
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
