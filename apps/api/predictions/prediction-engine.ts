import { formatIsoTime, getElement, SECOND_MS, type LiveTrain } from '@pylon/core';
import type { FeedResponse, StandardRoute, TrainReport, TripUpdate } from '../feeds/operator-feed';
import type { GtfsDataset } from '../gtfs/gtfs-dataset';
import { listPathSegments } from '../tracking/movement';
import { buildTrackLayout } from '../tracking/track-layout';
import { trackTrains } from '../tracking/track-trains';
import { EMPTY_TRACKING_STATE, type TrackedTrain, type TrackingState } from '../tracking/tracking-state';
import type { AccuracySample } from './accuracy';
import type { Calibration } from './calibration';
import defaultCalibration from './default-calibration.json';
import type { Forecast } from './forecast';
import { createTravelTimes } from './travel-times';

export interface PredictionEngineOptions {
  gtfs: GtfsDataset;
  standardRoutes: StandardRoute[];
  /** Defaults to the committed calibration. */
  calibration?: Calibration;
  /** The state of a previous engine, so that train ids survive a restart, a failover or a new GTFS feed. */
  trackingState?: TrackingState;
}

export interface PositionsResult {
  /** False for a response that is unchanged, or empty while trains are scheduled. */
  isObservation: boolean;
  /** One sample for each earlier prediction of the arrivals that this response revealed. */
  accuracySamples: AccuracySample[];
}

export interface PredictionEngine {
  applyTripUpdates(response: FeedResponse<TripUpdate>): void;
  applyTrainPositions(response: FeedResponse<TrainReport>): PositionsResult;
  buildForecast(currentTime: number): Forecast;
  /** Changes with every observation. Validate a stored copy with `trackingStateSchema`. */
  exportTrackingState(): TrackingState;
  /** Changes slowly. Validate a stored copy with `calibrationSchema`. */
  exportCalibration(): Calibration;
}

export function createPredictionEngine(options: PredictionEngineOptions): PredictionEngine {
  const { gtfs, standardRoutes, calibration = defaultCalibration } = options;
  const layout = buildTrackLayout(standardRoutes);
  const travelTimes = createTravelTimes(layout, gtfs.lines, calibration);
  let state = options.trackingState ?? EMPTY_TRACKING_STATE;

  function buildLiveTrain(train: TrackedTrain): LiveTrain {
    const { trainId, lineId, direction, isRushHourPlus, observationTime, stationIds, circuitIndex } = train;
    const stationId = getElement(stationIds, 0);
    const stopTimes = circuitIndex === 0 ? [{ stationId, arrivalTime: observationTime }] : [];
    let arrivalTime = Math.max(train.circuitEntryTime, observationTime - (circuitIndex === 0 ? 30 * SECOND_MS : 0));
    listPathSegments(layout, stationIds).forEach((segment, index) => {
      const range = { segment, startIndex: index === 0 ? circuitIndex : 0, endIndex: segment.circuitIds.length };
      arrivalTime += Math.ceil(travelTimes.getRangeSeconds(range)) * SECOND_MS;
      stopTimes.push({ stationId: segment.toStationId, arrivalTime });
    });
    const nextStop = getElement(stopTimes, 0);
    return {
      trainId,
      lineId,
      direction,
      isRushHourPlus,
      observationTime,
      stopTimes,
      cars: train.carCount,
      scheduledTripId: null,
      endStationId: getElement(stationIds, -1),
      lastStationId: circuitIndex === 0 ? (train.previousStationId ?? stationId) : stationId,
      nextStationId: nextStop.stationId,
      secondsToNext: (nextStop.arrivalTime - observationTime) / SECOND_MS,
    };
  }

  return {
    applyTripUpdates() {},
    applyTrainPositions(response) {
      if (response.rows.length === 0) return { isObservation: false, accuracySamples: [] };
      const trains = trackTrains({ layout, lines: gtfs.lines }, state.trains, response);
      state = { ...state, trains, observationTime: response.fetchTime };
      return { isObservation: true, accuracySamples: [] };
    },
    buildForecast: currentTime => ({
      observationTime: state.observationTime,
      trains: state.trains.filter(train => train.isInService).map(buildLiveTrain),
      operatorTrainIds: Object.fromEntries(state.trains.map(train => [train.trainId, train.operatorTrainId])),
      pendingRuns: [],
      supersededTripIds: [],
      segments: gtfs.lines.flatMap(line =>
        [...new Set(line.stationOrder.flatMap(order => listPathSegments(layout, order.stationIds)))].map(segment => ({
          lineId: line.id,
          direction: segment.direction,
          fromStationId: segment.fromStationId,
          toStationId: segment.toStationId,
          typicalSeconds: Math.round(travelTimes.getSegmentSeconds(segment)),
          currentSeconds: Math.round(travelTimes.getSegmentSeconds(segment)),
          ratio: 1,
          band: 'nodata' as const,
          updatedAt: formatIsoTime(currentTime),
        }))
      ),
    }),
    exportTrackingState: () => state,
    exportCalibration: () => travelTimes.exportCalibration(),
  };
}
