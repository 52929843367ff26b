import { HOUR_MS, SECOND_MS } from '@pylon/core';
import { getSegmentId, type TrackSegment } from '../tracking/track-layout';
import type { TrackedTrain, TrackingState } from '../tracking/tracking-state';
import type { Passage } from './passages';
import type { PredictionContext } from './prediction-context';
import { clampValue, getMean, getMedian } from './statistics';

const MAX_TRAVERSAL_COUNT = 20;
const MAX_TRAVERSAL_AGE_MS = 2 * HOUR_MS;

/** The typical time weighs as much as this many trains. */
const TYPICAL_TIME_WEIGHT = 3;

/** One train's incident says little about the next train, so a time counts as at most this far from the median. */
const MAX_DEVIATION_SECONDS = 25;

export type SegmentHistory = TrackingState['traversalsBySegmentId'];

export function recordPassages(history: SegmentHistory, passages: Passage[]): SegmentHistory {
  const updatedHistory = { ...history };
  for (const { segment, seconds, endTime } of passages) {
    if (seconds === null) continue;
    updatedHistory[segment.id] = [...(updatedHistory[segment.id] ?? []), { seconds, endTime }].slice(
      -MAX_TRAVERSAL_COUNT
    );
  }
  return updatedHistory;
}

/** Lists the times of the trains that have finished `segment` since `startTime`, oldest first. */
export function listRecentSeconds(history: SegmentHistory, segment: TrackSegment, startTime: number): number[] {
  return (history[segment.id] ?? []).filter(({ endTime }) => endTime >= startTime).map(({ seconds }) => seconds);
}

/** Estimates the next train's time over `segment` as a winsorized mean of the typical time and the recent trains'. */
export function estimateSegmentSeconds(
  { travelTimes, currentTime }: PredictionContext,
  history: SegmentHistory,
  segment: TrackSegment
): number {
  const samples = [
    ...Array<number>(TYPICAL_TIME_WEIGHT).fill(travelTimes.getSegmentSeconds(segment)),
    ...listRecentSeconds(history, segment, currentTime - MAX_TRAVERSAL_AGE_MS),
  ];
  const median = getMedian(samples);
  return getMean(
    samples.map(seconds => clampValue(seconds, median - MAX_DEVIATION_SECONDS, median + MAX_DEVIATION_SECONDS))
  );
}

/** Whether another train has entered and finished the segment of `train` since it got there. */
export function isOvertaken(history: SegmentHistory, train: TrackedTrain): boolean {
  const [fromStationId, toStationId] = train.stationIds;
  const traversal = fromStationId && toStationId && history[getSegmentId(fromStationId, toStationId)]?.at(-1);
  return traversal ? traversal.endTime - traversal.seconds * SECOND_MS > train.circuitEntryTime : false;
}
