import { getDelayBand, HOUR_MS, SECOND_MS } from '@pylon/core';
import type { TrackSegment } from '../tracking/track-layout';
import type { TrackedTrain } from '../tracking/tracking-state';
import type { Movement, Passage } from './passages';
import type { PredictionContext } from './prediction-context';
import { estimateSegmentSeconds, listRecentSeconds, type SegmentHistory } from './segment-history';
import { clampValue } from './statistics';

/** The fraction of its error by which one observation moves a typical time. */
export interface LearningRates {
  normalSegment: number;
  delayedSegment: number;
  departure: number;
}

/** A slow zone becomes typical after days, so that the heat map keeps showing a delay that lasts for hours. */
export const ONLINE_LEARNING_RATES: LearningRates = { normalSegment: 0.1, delayedSegment: 0.001, departure: 0.5 };

const STANDING_DELAY_TRAIN_COUNT = 3;

/** A train that turns back later than this after the timetable's departure was not ready for it. */
const MAX_TURN_BACK_DELAY_MS = 120 * SECOND_MS;
const MAX_DEPARTURE_DELAY_SECONDS = 300;

const PACE_LEARNING_RATE = 0.06;
const MAX_PACE_SECONDS = 15;

/** Updates the typical times in `context` from one movement. */
export function learnFromMovement(
  context: PredictionContext,
  history: SegmentHistory,
  movement: Movement,
  rates: LearningRates
): void {
  const { train, ranges, seconds, passages } = movement;
  // Before a terminal, trains cross to the opposite track in normal service.
  const isSingleTracking = train.isOnOppositeTrack && train.stationIds.length > 2;
  if (seconds !== null && !isSingleTracking) {
    const isDelayed = ranges.some(range => hasStandingDelay(context, history, range.segment));
    context.travelTimes.learnMovement(ranges, seconds, isDelayed ? rates.delayedSegment : rates.normalSegment);
  }
  for (const passage of passages) {
    const delaySeconds = findDepartureDelaySeconds(context, train, passage);
    if (delaySeconds !== undefined)
      context.travelTimes.learnDepartureDelay(passage.segment, delaySeconds, rates.departure);
  }
}

function hasStandingDelay(
  { travelTimes, currentTime }: PredictionContext,
  history: SegmentHistory,
  segment: TrackSegment
): boolean {
  const recentSeconds = listRecentSeconds(history, segment, currentTime - HOUR_MS).slice(-STANDING_DELAY_TRAIN_COUNT);
  return (
    recentSeconds.length > 0 &&
    getDelayBand(Math.min(...recentSeconds) / travelTimes.getSegmentSeconds(segment)) !== 'normal'
  );
}

/** Works back from the arrival at a trip's second station. Undefined if the train was not ready to leave on time. */
function findDepartureDelaySeconds(
  { tripsById, travelTimes }: PredictionContext,
  train: TrackedTrain,
  { segment, endTime }: Passage
): number | undefined {
  const trip = tripsById.get(train.scheduledTripId);
  if (trip?.stationIds[0] !== segment.fromStationId) return undefined;
  if (train.runStartTime - trip.startTime > MAX_TURN_BACK_DELAY_MS) return undefined;

  const runningSeconds = travelTimes.getSegmentSeconds(segment) - travelTimes.getCircuitSeconds(segment, 0);
  const delaySeconds = (endTime - trip.startTime) / SECOND_MS - runningSeconds;
  return Math.abs(delaySeconds) < MAX_DEPARTURE_DELAY_SECONDS ? delaySeconds : undefined;
}

/** A train that has been slower or faster than the others tends to stay so for the rest of its run. */
export function learnPace(
  context: PredictionContext,
  history: SegmentHistory,
  { train, passages }: Movement
): TrackedTrain {
  let { paceSeconds } = train;
  for (const { segment, seconds } of passages) {
    if (seconds === null) continue;
    const excessSeconds = seconds - estimateSegmentSeconds(context, history, segment);
    paceSeconds += PACE_LEARNING_RATE * (clampValue(excessSeconds, -MAX_PACE_SECONDS, MAX_PACE_SECONDS) - paceSeconds);
  }
  return { ...train, paceSeconds };
}
