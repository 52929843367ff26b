import { MINUTE_MS, SECOND_MS } from '@pylon/core';
import type { Logger } from 'pino';
import type { Clock } from '../clock';
import type { FeedResponse, TrainReport, TripUpdate } from '../feeds/operator-feed';
import type { FeedMetrics } from '../monitoring/feed-metrics';
import { EMPTY_FORECAST, isForecastLive } from '../predictions/forecast';
import { createPredictionEngine, type PredictionEngine } from '../predictions/prediction-engine';
import type { SharedState, StateStore } from './state-store';

/** Learned times change over days, so a crash that loses this much of them costs nothing. */
const CALIBRATION_INTERVAL_MS = 5 * MINUTE_MS;

/** Trip ids recur every day, so the last cancellations of a failing feed must not apply indefinitely. */
const MAX_TRIP_UPDATES_AGE_MS = 30 * MINUTE_MS;

const NO_TRIP_UPDATES: FeedResponse<TripUpdate> = { rows: [], droppedRowCount: 0, fetchTime: 0 };

interface ForecastPublisherOptions {
  store: StateStore;
  metrics: FeedMetrics;
  clock: Clock;
  logger: Logger;
}

interface ForecastPublisher {
  applyTripUpdates: (response: FeedResponse<TripUpdate>) => void;
  applyTrainPositions: (response: FeedResponse<TrainReport>) => void;
  publishCalibration: () => void;
}

/** Runs a prediction engine on the store's static data, continuing from the store's state, and publishes its output. */
export function createForecastPublisher(options: ForecastPublisherOptions): ForecastPublisher {
  const { store, metrics, clock, logger } = options;
  let engine: PredictionEngine | undefined;
  let engineInputs: Pick<SharedState, 'gtfs' | 'standardRoutes'> = {};
  let tripUpdates = NO_TRIP_UPDATES;
  let calibrationTime = clock();

  /** Replaces the engine when the static data has changed. */
  function getEngine(): PredictionEngine {
    const { gtfs, standardRoutes, calibration, trackingState } = store.getState();
    if (!gtfs || !standardRoutes) throw new Error('Trains cannot be tracked before the static data is loaded');
    if (engine && gtfs === engineInputs.gtfs && standardRoutes === engineInputs.standardRoutes) return engine;

    const latestCalibration = engine?.exportCalibration() ?? calibration;
    engine = createPredictionEngine({ gtfs, standardRoutes, trackingState, calibration: latestCalibration });
    engineInputs = { gtfs, standardRoutes };
    return engine;
  }

  function publishCalibration(): void {
    if (engine) store.updateState({ calibration: engine.exportCalibration() });
    calibrationTime = clock();
  }

  function logFeedQuality(): void {
    const forecast = store.getState().forecast ?? EMPTY_FORECAST;
    const { trains, observationTime } = forecast;
    const observationAgeSeconds = observationTime && Math.round((clock() - observationTime) / SECOND_MS);
    if (!isForecastLive(forecast, clock())) {
      logger.warn({ observationAgeSeconds }, 'Train positions are empty or have stopped changing');
    } else {
      logger.info({ trainCount: trains.length, observationAgeSeconds }, 'Polled train positions');
    }
  }

  return {
    applyTripUpdates(response) {
      tripUpdates = response;
    },

    applyTrainPositions(response) {
      const engine = getEngine();
      if (clock() - tripUpdates.fetchTime > MAX_TRIP_UPDATES_AGE_MS) tripUpdates = NO_TRIP_UPDATES;
      engine.applyTripUpdates(tripUpdates);
      const { isObservation, accuracySamples } = engine.applyTrainPositions(response);
      metrics.recordAccuracy(accuracySamples);
      if (isObservation) {
        store.updateState({ forecast: engine.buildForecast(clock()), trackingState: engine.exportTrackingState() });
      }
      if (clock() - calibrationTime >= CALIBRATION_INTERVAL_MS) publishCalibration();
      logFeedQuality();
    },

    publishCalibration,
  };
}
