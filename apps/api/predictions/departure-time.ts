import { getElement, MINUTE_MS, reverseDirection, SECOND_MS, type Direction } from '@pylon/core';
import { findNextSegment, getPlatformId, type TrackSegment } from '../tracking/track-layout';
import type { TrackedTrain } from '../tracking/tracking-state';
import type { Departure } from './assign-departures';
import type { PlannedTrip } from './planned-trips';
import { getFirstPlatformId, type PredictionContext } from './prediction-context';
import { clampValue, getMedian, getSmoothMaximum } from './statistics';

/** The shortest times from arrival to departure. At a mid-line station, a train reverses in a pocket track. */
const PLATFORM_TURN_BACK_MS = 70 * SECOND_MS;
const POCKET_TURN_BACK_MS = 400 * SECOND_MS;

/** A train reports its new direction at least this long before it departs. */
const MIN_NOTICE_MS = 40 * SECOND_MS;

const BASE_UNCERTAINTY_MS = 40 * SECOND_MS;
const UNCERTAINTY_PER_HORIZON = 0.25;

const EVEN_SPACING_WEIGHT = 0.3;
const MAX_UNEVENNESS_MS = 3 * MINUTE_MS;

/** Returns the earliest departure of `train` after it reaches its end station at `arrivalTime`. */
export function getInboundReadyTime(context: PredictionContext, train: TrackedTrain, arrivalTime: number): number {
  const turnBackMs = getTurnBackMs(context, getElement(train.stationIds, -1), reverseDirection(train.direction));
  return Math.max(arrivalTime + turnBackMs, context.currentTime + MIN_NOTICE_MS);
}

/** Returns the earliest departure of a train that has begun its run, at the platform or in a pocket track. */
export function getOutboundReadyTime(context: PredictionContext, train: TrackedTrain): number {
  const turnBackMs = getTurnBackMs(context, getElement(train.stationIds, 0), train.direction);
  return Math.max((train.layoverStartTime ?? -Infinity) + turnBackMs, context.currentTime);
}

/** Track work makes terminals of stations with no pocket track, which a short layover in the timetable reveals. */
function getTurnBackMs(context: PredictionContext, stationId: string, outboundDirection: Direction): number {
  const isEndOfTrack = !findNextSegment(context.layout, stationId, reverseDirection(outboundDirection));
  if (isEndOfTrack) return PLATFORM_TURN_BACK_MS;

  const trips = context.tripsByFirstPlatformId.get(getPlatformId(stationId, outboundDirection)) ?? [];
  const layoversMs = trips.flatMap(trip =>
    trip.inboundArrivalTime === null ? [] : trip.startTime - trip.inboundArrivalTime
  );
  return Math.min(POCKET_TURN_BACK_MS, getMedian([POCKET_TURN_BACK_MS, ...layoversMs]));
}

/** Estimates a departure onto `segment` as the later of the trip's usual time and its train's ready time. */
export function estimateDepartureTime(
  context: PredictionContext,
  { trip, availableTrain }: Departure,
  segment: TrackSegment
): number {
  const { currentTime, travelTimes } = context;
  const usualDelayMs = travelTimes.getDepartureDelaySeconds(segment) * SECOND_MS;
  const usualTime = trip.startTime + usualDelayMs + getSpacingAdjustmentMs(context, trip);
  const readyTime = availableTrain?.readyTime ?? currentTime + MIN_NOTICE_MS;
  return getSmoothMaximum(
    usualTime,
    readyTime,
    BASE_UNCERTAINTY_MS + UNCERTAINTY_PER_HORIZON * (readyTime - currentTime)
  );
}

/** Where the timetable spaces departures unevenly, trains leave nearer to the middle of the gap. */
function getSpacingAdjustmentMs({ tripsByFirstPlatformId }: PredictionContext, trip: PlannedTrip): number {
  const platformTrips = tripsByFirstPlatformId.get(getFirstPlatformId(trip)) ?? [];
  const index = platformTrips.indexOf(trip);
  const [previousTrip, nextTrip] = [platformTrips[index - 1], platformTrips[index + 1]];
  if (!previousTrip || !nextTrip) return 0;
  const unevennessMs = (previousTrip.startTime + nextTrip.startTime) / 2 - trip.startTime;
  return EVEN_SPACING_WEIGHT * clampValue(unevennessMs, -MAX_UNEVENNESS_MS, MAX_UNEVENNESS_MS);
}
