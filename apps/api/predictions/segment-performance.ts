import { formatIsoTime, getDelayBand, groupBy, MINUTE_MS, SECOND_MS, type SegmentPerformance } from '@pylon/core';
import { listPathSegments } from '../tracking/movement';
import type { TrackSegment } from '../tracking/track-layout';
import type { TrackedTrain, TrackingState } from '../tracking/tracking-state';
import { isParked } from '../tracking/train-status';
import { getHeldSeconds, getRemainingSeconds } from './next-arrival';
import { isAwaitingDeparture, type PredictionContext } from './prediction-context';
import { isOvertaken, listRecentSeconds, type SegmentHistory } from './segment-history';
import { getMedian } from './statistics';
import type { TravelTimes } from './travel-times';

const MAX_DATA_AGE_MS = 15 * MINUTE_MS;

const RECENT_TRAIN_COUNT = 3;
const RECENT_TRAIN_WINDOW_MS = 45 * MINUTE_MS;

/** A train that has lost less than this is within the ordinary variation of a dwell. */
const MIN_HOLD_SECONDS = 60;

/** On a short segment, a smaller excess would read as slow although no rider notices it. */
const MIN_DELAY_SECONDS = 30;

type Reading = Pick<SegmentPerformance, 'typicalSeconds' | 'currentSeconds' | 'ratio' | 'band'>;

/** Lists each line's segments for the heat map. Lines that share a segment share its reading. */
export function listSegmentPerformance(
  context: PredictionContext,
  { trains, traversalsBySegmentId }: TrackingState
): SegmentPerformance[] {
  const { layout, lines } = context;
  const runningTrains = trains.filter(
    train => !isAwaitingDeparture(context, train) && !(isParked(train) && isOvertaken(traversalsBySegmentId, train))
  );
  const trainsBySegment = groupBy(runningTrains, train => listPathSegments(layout, train.stationIds.slice(0, 2))[0]);
  const updatedAt = formatIsoTime(context.currentTime);
  return lines.flatMap(line => {
    const segments = new Set(line.stationOrder.flatMap(order => listPathSegments(layout, order.stationIds)));
    return [...segments].map(segment => {
      const { direction, fromStationId, toStationId } = segment;
      const reading = readSegment(context, traversalsBySegmentId, segment, trainsBySegment.get(segment) ?? []);
      return { lineId: line.id, direction, fromStationId, toStationId, updatedAt, ...reading };
    });
  });
}

function readSegment(
  context: PredictionContext,
  history: SegmentHistory,
  segment: TrackSegment,
  trains: TrackedTrain[]
): Reading {
  const { travelTimes } = context;
  const typicalSeconds = Math.max(1, Math.round(travelTimes.getSegmentSeconds(segment)));
  const heldTrainSeconds = trains
    .map(train => getMinimumTraversalSeconds(travelTimes, train, segment))
    .filter(seconds => seconds >= typicalSeconds + MIN_HOLD_SECONDS);
  const recentSeconds = findRecentSeconds(context, history, segment);
  const hasData = recentSeconds !== undefined || heldTrainSeconds.length > 0;
  const currentSeconds = Math.round(Math.max(recentSeconds ?? typicalSeconds, ...heldTrainSeconds));
  const ratio = currentSeconds / typicalSeconds;
  return { typicalSeconds, currentSeconds, ratio, band: hasData ? getDelayBand(ratio) : 'nodata' };
}

/** Finds the median time of the last trains, if one has passed lately. One slow train that has left is no delay. */
function findRecentSeconds(
  { travelTimes, currentTime }: PredictionContext,
  history: SegmentHistory,
  segment: TrackSegment
): number | undefined {
  if (listRecentSeconds(history, segment, currentTime - MAX_DATA_AGE_MS).length === 0) return undefined;
  const samples = listRecentSeconds(history, segment, currentTime - RECENT_TRAIN_WINDOW_MS);
  const typicalSeconds = travelTimes.getSegmentSeconds(segment);
  const seconds = getMedian([typicalSeconds, ...samples].slice(-RECENT_TRAIN_COUNT));
  return seconds - typicalSeconds < MIN_DELAY_SECONDS ? Math.min(seconds, typicalSeconds) : seconds;
}

/** Returns the time that `train` will have taken over its `segment` if it proceeds now at the typical speed. */
function getMinimumTraversalSeconds(travelTimes: TravelTimes, train: TrackedTrain, segment: TrackSegment): number {
  const heldSeconds = getHeldSeconds(travelTimes, train, segment);
  if (train.stationArrivalTime === null) return travelTimes.getSegmentSeconds(segment) + heldSeconds;
  const elapsedSeconds = (train.circuitEntryTime - train.stationArrivalTime) / SECOND_MS;
  return elapsedSeconds + heldSeconds + getRemainingSeconds(travelTimes, train, segment);
}
