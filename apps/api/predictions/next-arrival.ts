import { SECOND_MS } from '@pylon/core';
import type { TrackSegment } from '../tracking/track-layout';
import type { TrackedTrain } from '../tracking/tracking-state';
import type { PredictionContext } from './prediction-context';
import type { TravelTimes } from './travel-times';

/** The longer a train has been held, the longer it is likely to stay. */
const REMAINING_HOLD_FRACTION = 0.25;

const MIN_APPROACH_MS = 3 * SECOND_MS;

/** Returns how much longer than is typical `train` has stayed on its circuit. */
export function getHeldSeconds(travelTimes: TravelTimes, train: TrackedTrain, segment: TrackSegment): number {
  return Math.max(0, train.secondsOnCircuit - travelTimes.getCircuitSeconds(segment, train.circuitIndex));
}

/** Returns the typical time from entering the train's circuit to entering the next platform. */
export function getRemainingSeconds(travelTimes: TravelTimes, train: TrackedTrain, segment: TrackSegment): number {
  return travelTimes.getRangeSeconds({ segment, startIndex: train.circuitIndex, endIndex: segment.circuitIds.length });
}

/** Estimates when `train` reaches the end of its `segment`, over which trains now take `segmentSeconds`. */
export function estimateNextArrivalTime(
  { travelTimes, currentTime }: PredictionContext,
  train: TrackedTrain,
  segment: TrackSegment,
  segmentSeconds: number
): number {
  const scale = segmentSeconds / travelTimes.getSegmentSeconds(segment);
  const runningSeconds = scale * getRemainingSeconds(travelTimes, train, segment);
  const holdSeconds = (1 + REMAINING_HOLD_FRACTION) * getHeldSeconds(travelTimes, train, segment);
  return Math.max(train.circuitEntryTime + (runningSeconds + holdSeconds) * SECOND_MS, currentTime + MIN_APPROACH_MS);
}
