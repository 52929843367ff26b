import type { FeedResponse, StandardRoute, TrainReport, TripUpdate } from '../feeds/operator-feed';
import type { GtfsDataset } from '../gtfs/gtfs-dataset';
import type { TrackingState } from '../tracking/tracking-state';
import type { AccuracySample } from './accuracy';
import type { Calibration } from './calibration';
import type { Forecast } from './forecast';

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
