import { Counter, Histogram, type Registry } from 'prom-client';
import { FeedHttpError } from '../feeds/feed-http-error';
import type { FeedName } from '../feeds/feed-source';
import type { AccuracySample } from '../predictions/accuracy';

/** What the poller measures. A follower's values do not change. */
export interface FeedMetrics {
  recordRequest(feed: FeedName): void;
  recordError(feed: FeedName, error: unknown): void;
  recordDroppedRows(feed: FeedName, rowCount: number): void;
  recordAccuracy(samples: AccuracySample[]): void;
}

export function createFeedMetrics(registry: Registry): FeedMetrics {
  const registers = [registry];
  const requests = new Counter({
    name: 'pylon_quota_requests_total',
    help: "Requests sent to WMATA, each of which counts toward the key's daily quota",
    labelNames: ['feed'],
    registers,
  });
  const errors = new Counter({
    name: 'pylon_feed_errors_total',
    help: 'Failed polls, by HTTP error status; "none" is a timeout, a network error or an unusable body',
    labelNames: ['feed', 'status'],
    registers,
  });
  const droppedRows = new Counter({
    name: 'pylon_feed_dropped_rows_total',
    help: 'Malformed feed rows that were dropped',
    labelNames: ['feed'],
    registers,
  });
  const predictionErrors = new Histogram({
    name: 'pylon_prediction_error_seconds',
    help: 'Absolute difference between a predicted and the observed arrival',
    labelNames: ['predictor', 'horizon'],
    buckets: [15, 30, 60, 120, 300],
    registers,
  });
  const accuratePredictions = new Counter({
    name: 'pylon_predictions_within_tolerance_total',
    help: 'Scored predictions that were within the tolerance of the ETA Accuracy Benchmark',
    labelNames: ['predictor', 'horizon'],
    registers,
  });

  return {
    recordRequest: feed => requests.inc({ feed }),
    recordError: (feed, error) => errors.inc({ feed, status: error instanceof FeedHttpError ? error.status : 'none' }),
    recordDroppedRows: (feed, rowCount) => droppedRows.inc({ feed }, rowCount),
    recordAccuracy(samples) {
      for (const { predictor, horizon, errorSeconds, isWithinTolerance } of samples) {
        predictionErrors.observe({ predictor, horizon }, Math.abs(errorSeconds));
        accuratePredictions.inc({ predictor, horizon }, isWithinTolerance ? 1 : 0);
      }
    },
  };
}
