import { getElement, MINUTE_MS, SECOND_MS } from '@pylon/core';
import { findNextSegment, reverseDirection, type TrackSegment } from '../tracking/track-layout';
import type { TrackedTrain } from '../tracking/tracking-state';
import type { Departure } from './assign-departures';
import type { PlannedTrip } from './planned-trips';
import { getFirstPlatformId, type PredictionContext } from './prediction-context';
import { clampValue, getSmoothMaximum } from './statistics';

/** The shortest times from arrival to departure. Before the end of the track, a train reverses in a pocket track. */
const PLATFORM_TURN_BACK_MS = 70 * SECOND_MS;
const POCKET_TURN_BACK_MS = 400 * SECOND_MS;

/** The shortest time from entering a pocket track to departing the platform. */
const POCKET_EXIT_MS = 330 * SECOND_MS;

/** A train reports its new direction at least this long before it departs. */
const MIN_NOTICE_MS = 40 * SECOND_MS;

const BASE_UNCERTAINTY_MS = 40 * SECOND_MS;
const UNCERTAINTY_PER_HORIZON = 0.25;

const EVEN_SPACING_WEIGHT = 0.3;
const MAX_UNEVENNESS_MS = 3 * MINUTE_MS;

/** Returns the earliest departure of `train` after it reaches its end station at `arrivalTime`. */
export function getInboundReadyTime(
  { layout, currentTime }: PredictionContext,
  train: TrackedTrain,
  arrivalTime: number
): number {
  const isShortTurn = findNextSegment(layout.graphs[train.direction], getElement(train.stationIds, -1)) !== undefined;
  return Math.max(
    arrivalTime + (isShortTurn ? POCKET_TURN_BACK_MS : PLATFORM_TURN_BACK_MS),
    currentTime + MIN_NOTICE_MS
  );
}

/** Returns the earliest departure of a train that has begun its run, at the platform or in a pocket track. */
export function getOutboundReadyTime({ layout, currentTime }: PredictionContext, train: TrackedTrain): number {
  const { originStationId, direction, runStartTime } = train;
  const isShortTurn =
    originStationId !== null &&
    findNextSegment(layout.graphs[reverseDirection(direction)], originStationId) !== undefined;
  return Math.max(runStartTime + (isShortTurn ? POCKET_EXIT_MS : 0), currentTime);
}

/** Estimates a departure onto `segment` as the later of the trip's usual time and the time at which its train is ready. */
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
