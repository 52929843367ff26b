import { getElement, SECOND_MS, type StopTime } from '@pylon/core';
import { listPathSegments } from '../tracking/movement';
import { findPath, type TrackSegment } from '../tracking/track-layout';
import type { TrackedTrain } from '../tracking/tracking-state';
import type { Departure } from './assign-departures';
import { estimateDepartureTime } from './departure-time';
import { estimateNextArrivalTime } from './next-arrival';
import type { PlannedTrip } from './planned-trips';
import type { PredictionContext } from './prediction-context';
import { getTimetableWaitMs } from './timetable-wait';

export interface RunContext extends PredictionContext {
  /** The time that the next train is expected to take. */
  getSegmentSeconds: (segment: TrackSegment) => number;
}

/** A pending run's `train` is the one expected to make it, which is still on its previous run. */
export type RunSource =
  | { kind: 'live'; train: TrackedTrain; trip: PlannedTrip | undefined }
  | { kind: 'pending'; train: TrackedTrain | undefined; trip: PlannedTrip };

/** The remaining path of a train, or the whole path of a trip that has not begun. */
export interface Run {
  source: RunSource;
  segments: TrackSegment[];
  /** The train's position in the first segment, or null before its departure. */
  circuitIndex: number | null;
  /** When an undelayed train would have to enter the first segment to finish it together with this one. */
  startTime: number;
  /** Undefined once the train has left the station at which its path begins. */
  firstStopTime: StopTime | undefined;
}

export function buildStartedRun(context: RunContext, train: TrackedTrain): Run {
  const { circuitIndex, stationIds } = train;
  const segments = listPathSegments(context.layout, stationIds);
  return {
    source: { kind: 'live', train, trip: context.tripsById.get(train.scheduledTripId) },
    segments,
    circuitIndex,
    startTime: segments[0] ? getStartTime(context, train, segments[0]) : train.circuitEntryTime,
    firstStopTime:
      circuitIndex === 0 ? { stationId: getElement(stationIds, 0), arrivalTime: context.currentTime } : undefined,
  };
}

function getStartTime(context: RunContext, train: TrackedTrain, segment: TrackSegment): number {
  const segmentSeconds = context.getSegmentSeconds(segment) + train.paceSeconds;
  return estimateNextArrivalTime(context, train, segment, segmentSeconds) - segmentSeconds * SECOND_MS;
}

/** Returns undefined for a trip over track that the standard routes lack. */
export function buildDepartureRun(context: RunContext, departure: Departure): Run | undefined {
  const { layout } = context;
  const { trip, availableTrain } = departure;
  const source: RunSource = availableTrain?.hasTurnedBack
    ? { kind: 'live', train: availableTrain.train, trip }
    : { kind: 'pending', train: availableTrain?.train, trip };
  const stationIds =
    source.kind === 'live'
      ? source.train.stationIds
      : findPath(layout.graphs[trip.direction], getElement(trip.stationIds, 0), getElement(trip.stationIds, -1));
  const segments = listPathSegments(layout, stationIds ?? []);
  return (
    segments[0] && buildWaitingRun(context, source, segments, estimateDepartureTime(context, departure, segments[0]))
  );
}

/** A train that is ready at a terminal with no trip to wait for is expected to leave now. */
export function buildExtraRun(context: RunContext, train: TrackedTrain): Run {
  const segments = listPathSegments(context.layout, train.stationIds);
  return buildWaitingRun(context, { kind: 'live', train, trip: undefined }, segments, context.currentTime);
}

function buildWaitingRun(context: RunContext, source: RunSource, segments: TrackSegment[], departureTime: number): Run {
  const firstSegment = getElement(segments, 0);
  return {
    source,
    segments,
    circuitIndex: null,
    startTime: departureTime - context.travelTimes.getCircuitSeconds(firstSegment, 0) * SECOND_MS,
    firstStopTime: { stationId: firstSegment.fromStationId, arrivalTime: Math.round(departureTime) },
  };
}

/** Returns when `run` would finish `segment`, entered at `startTime`, with no other train in its way. */
export function estimateFreeArrivalTime(
  context: RunContext,
  run: Run,
  segment: TrackSegment,
  startTime: number
): number {
  const { kind, train, trip } = run.source;
  const hasDeparted = segment === run.segments[0] && !run.firstStopTime;
  const waitMs = trip && !hasDeparted ? getTimetableWaitMs(trip, segment.fromStationId, startTime) : 0;
  const paceSeconds = kind === 'live' ? train.paceSeconds : 0;
  return startTime + waitMs + (context.getSegmentSeconds(segment) + paceSeconds) * SECOND_MS;
}
