import { SECOND_MS } from '@pylon/core';
import { findRangesBetween, type CircuitRange } from '../tracking/movement';
import type { TrackSegment } from '../tracking/track-layout';
import { MAX_SIGHTING_GAP_MS } from '../tracking/track-trains';
import type { TrackedTrain } from '../tracking/tracking-state';
import { isAtFirstStation, isInService, PARKED_SECONDS } from '../tracking/train-status';
import type { PredictionContext } from './prediction-context';
import { getSum } from './statistics';

/** A train's arrival at the end of a segment. */
export interface Passage {
  trainId: string;
  segment: TrackSegment;
  endTime: number;
  /** The time over the whole segment, or null if it was not observed in normal service. */
  seconds: number | null;
}

/** What a train did between two of its sightings. */
export interface Movement {
  /** The train after the movement. */
  train: TrackedTrain;
  ranges: CircuitRange[];
  /** The time spent on `ranges`, or null if it includes a layover, an offload or an outage of the feed. */
  seconds: number | null;
  passages: Passage[];
}

/** Times the stations that a train reached between two polls, by sharing the elapsed time among the circuits. */
export function measureMovement(
  context: PredictionContext,
  previous: TrackedTrain | undefined,
  train: TrackedTrain
): Movement {
  const { layout, travelTimes } = context;
  const ranges = (previous && findRangesBetween(layout, previous, train)) ?? [];
  if (!previous || ranges.length === 0) return { train, ranges, seconds: null, passages: [] };

  const typicalSeconds = getSum(ranges.map(range => travelTimes.getRangeSeconds(range)));
  const elapsedSeconds = (train.circuitEntryTime - previous.circuitEntryTime) / SECOND_MS;
  const isAfterOutage = train.observationTime - previous.observationTime > MAX_SIGHTING_GAP_MS;
  const seconds = isAfterOutage || isAtFirstStation(previous) || !isInService(train) ? null : elapsedSeconds;
  const scale = (seconds ?? Math.min(typicalSeconds, elapsedSeconds)) / typicalSeconds;

  let { stationArrivalTime, previousStationId } = previous;
  if (isAfterOutage) stationArrivalTime = null;
  else if (isAtFirstStation(previous)) stationArrivalTime = estimateFirstArrivalTime(context, previous, train);

  const passages: Passage[] = [];
  let time = train.circuitEntryTime - scale * typicalSeconds * SECOND_MS;
  for (const range of ranges.filter(({ segment, endIndex }) => endIndex === segment.circuitIds.length)) {
    time = Math.round(time + scale * travelTimes.getRangeSeconds(range) * SECOND_MS);
    const segmentSeconds = getTraversalSeconds(train, stationArrivalTime, time);
    passages.push({ trainId: train.trainId, segment: range.segment, endTime: time, seconds: segmentSeconds });
    stationArrivalTime = time;
    previousStationId = range.segment.fromStationId;
  }
  return { train: { ...train, stationArrivalTime, previousStationId }, ranges, seconds, passages };
}

/** Works back from `train` to the platform of `start`, with a typical dwell in place of the layover. */
function estimateFirstArrivalTime(
  { layout, travelTimes }: PredictionContext,
  start: TrackedTrain,
  train: TrackedTrain
): number {
  const ranges = findRangesBetween(layout, { ...start, circuitIndex: 0 }, train) ?? [];
  return train.circuitEntryTime - getSum(ranges.map(range => travelTimes.getRangeSeconds(range))) * SECOND_MS;
}

function getTraversalSeconds(train: TrackedTrain, startTime: number | null, endTime: number): number | null {
  if (startTime === null || !isInService(train)) return null;
  const seconds = Math.round((endTime - startTime) / SECOND_MS);
  return seconds < PARKED_SECONDS ? seconds : null;
}
