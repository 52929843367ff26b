import { createHash } from 'node:crypto';
import type { FeedResponse, StandardRoute, TrainReport, TripUpdate } from '../feeds/operator-feed';
import type { GtfsDataset } from '../gtfs/gtfs-dataset';
import { buildTrackLayout } from '../tracking/track-layout';
import { trackTrains } from '../tracking/track-trains';
import { EMPTY_TRACKING_STATE, type TrackingState } from '../tracking/tracking-state';
import { carriesPassengers } from '../tracking/update-train';
import { createAccuracyMonitor, type AccuracySample } from './accuracy';
import { buildForecast } from './build-forecast';
import type { Calibration } from './calibration';
import defaultCalibration from './default-calibration.json';
import type { Forecast } from './forecast';
import { learnFromMovement, learnPace, ONLINE_LEARNING_RATES, type LearningRates } from './learning';
import { matchTrips } from './match-trips';
import { measureMovement } from './passages';
import { createTripLister } from './planned-trips';
import { buildPredictionContext, type PredictionContext } from './prediction-context';
import { recordPassages } from './segment-history';
import { createTravelTimes } from './travel-times';

export interface PredictionEngineOptions {
  gtfs: GtfsDataset;
  standardRoutes: StandardRoute[];
  /** Defaults to the committed calibration. */
  calibration?: Calibration;
  /** The state of a previous engine, so that train ids survive a restart, a failover or a new GTFS feed. */
  trackingState?: TrackingState;
  /** Defaults to the rates of a running server. */
  learningRates?: LearningRates;
}

interface PositionsResult {
  /** False for a response that is empty or unchanged while trains should be running. */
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
  const { gtfs, standardRoutes, calibration = defaultCalibration, learningRates = ONLINE_LEARNING_RATES } = options;
  const { lines } = gtfs;
  const layout = buildTrackLayout(standardRoutes);
  const travelTimes = createTravelTimes(layout, lines, calibration);
  const listTrips = createTripLister(gtfs);
  const accuracyMonitor = createAccuracyMonitor();
  let state = options.trackingState ?? EMPTY_TRACKING_STATE;
  let tripUpdates: TripUpdate[] = [];

  function buildContext(currentTime: number): PredictionContext {
    return buildPredictionContext({
      currentTime,
      layout,
      lines,
      travelTimes,
      tripUpdates,
      plannedTrips: listTrips(currentTime),
    });
  }

  return {
    applyTripUpdates(response) {
      tripUpdates = response.rows;
    },

    applyTrainPositions(response) {
      const context = buildContext(response.fetchTime);
      const reportsHash = createHash('sha256').update(JSON.stringify(response.rows)).digest('base64');
      const hasNewReports = response.rows.length > 0 && reportsHash !== state.reportsHash;
      if (!hasNewReports && isServiceRunning(context, response.rows))
        return { isObservation: false, accuracySamples: [] };

      const history = state.traversalsBySegmentId;
      const previousTrainsById = new Map(state.trains.map(train => [train.trainId, train]));
      const movements = trackTrains(context, state.trains, response).map(train =>
        measureMovement(context, previousTrainsById.get(train.trainId), train)
      );
      for (const movement of movements) learnFromMovement(context, history, movement, learningRates);

      const trains = matchTrips(
        context,
        movements.map(movement => learnPace(context, history, movement))
      );
      const passages = movements.flatMap(movement => movement.passages);
      state = {
        observationTime: response.fetchTime,
        reportsHash,
        trains,
        traversalsBySegmentId: recordPassages(history, passages),
      };
      return {
        isObservation: true,
        accuracySamples: passages.flatMap(passage => accuracyMonitor.scorePassage(passage)),
      };
    },

    buildForecast(currentTime) {
      const context = buildContext(currentTime);
      const forecast = buildForecast(context, state);
      accuracyMonitor.recordForecast(context, forecast);
      return forecast;
    },

    exportTrackingState: () => state,
    exportCalibration: () => travelTimes.exportCalibration(),
  };
}

/** Overnight, a feed that is empty or does not change is correct. */
function isServiceRunning({ trips, currentTime }: PredictionContext, reports: TrainReport[]): boolean {
  return (
    reports.some(carriesPassengers) || trips.some(trip => trip.startTime <= currentTime && currentTime <= trip.endTime)
  );
}
