import { getElement, groupBy, SECOND_MS, type StopTime } from '@pylon/core';
import { listPathSegments } from '../tracking/movement';
import { findPath, getPlatformId, reverseDirection, type TrackSegment } from '../tracking/track-layout';
import type { TrackedTrain, TrackingState } from '../tracking/tracking-state';
import { hasFinishedRun, isInService, isParked } from '../tracking/train-status';
import { assignDepartures, type AvailableTrain, type Departure } from './assign-departures';
import { estimateDepartureTime, getInboundReadyTime, getOutboundReadyTime } from './departure-time';
import { estimateNextArrivalTime } from './next-arrival';
import type { PlannedTrip } from './planned-trips';
import { getFirstPlatformId, isAwaitingDeparture, type PredictionContext } from './prediction-context';
import { estimateSegmentSeconds, isOvertaken } from './segment-history';
import { simulateRuns, type Run } from './simulate-runs';

/** Segment times are means, which rare delays raise, so a train usually arrives a little before their sum. */
const SKEW_PER_HORIZON = 0.04;
const MAX_SKEW_MS = 10 * SECOND_MS;

interface RunSource {
  /** The train that is making the run, or is expected to. */
  train: TrackedTrain | undefined;
  /** Whether `train` is already on this run. */
  isLive: boolean;
  trip: PlannedTrip | undefined;
}

export interface PredictedRun extends RunSource {
  /** Every station ahead, including one at which the train stands. At the first of a run, the time is the departure. */
  stopTimes: StopTime[];
}

interface SourcedRun extends Run, RunSource {
  /** Undefined once the train has left the station at which its path begins. */
  firstStopTime: StopTime | undefined;
}

interface RunContext extends PredictionContext {
  getSegmentSeconds: (segment: TrackSegment) => number;
}

/** Predicts the trains under way, then the departures that depend on their arrivals, then all of them together. */
export function predictRuns(
  predictionContext: PredictionContext,
  { trains, traversalsBySegmentId }: TrackingState
): PredictedRun[] {
  const { layout, currentTime } = predictionContext;
  const secondsBySegment = new Map(
    [...layout.segmentsById.values()].map(segment => [
      segment,
      estimateSegmentSeconds(predictionContext, traversalsBySegmentId, segment),
    ])
  );
  const context = {
    ...predictionContext,
    getSegmentSeconds: (segment: TrackSegment) => secondsBySegment.get(segment) ?? 0,
  };

  /** A train that others are passing on the opposite track holds none of them up. */
  function simulateTraffic(runs: SourcedRun[]): Map<Run, number[]> {
    const groups = groupBy(
      runs,
      ({ train, circuitIndex }) =>
        circuitIndex !== -1 && train !== undefined && isOvertaken(traversalsBySegmentId, train)
    );
    return new Map([...groups.values()].flatMap(group => [...simulateRuns(layout, group, context.getSegmentSeconds)]));
  }

  const waitingTrains = trains.filter(train => isAwaitingDeparture(context, train) && isInService(train));
  const startedRuns = trains
    .filter(train => !isAwaitingDeparture(context, train) && (!isParked(train) || hasFinishedRun(train)))
    .map(train => buildStartedRun(context, train));
  const availableTrains = [
    ...waitingTrains.map(train => ({
      train,
      hasTurnedBack: true,
      arrivalTime: train.circuitEntryTime,
      readyTime: getOutboundReadyTime(context, train),
    })),
    ...listInboundTrains(context, startedRuns, simulateTraffic(startedRuns)),
  ];
  const departureRuns = listDepartures(context, trains, availableTrains).flatMap(
    departure => buildDepartureRun(context, departure) ?? []
  );
  const assignedTrains = new Set(departureRuns.map(run => run.train));
  const extraRuns = waitingTrains
    .filter(train => !assignedTrains.has(train) && !isParked(train))
    .map(train =>
      buildWaitingRun(
        context,
        { train, isLive: true, trip: undefined },
        listPathSegments(layout, train.stationIds),
        currentTime
      )
    );

  const runs = [...startedRuns, ...departureRuns, ...extraRuns];
  const arrivalTimesByRun = simulateTraffic(runs);
  return runs.map(run => ({
    train: run.train,
    isLive: run.isLive,
    trip: run.trip,
    stopTimes: listStopTimes(run, arrivalTimesByRun.get(run) ?? [], currentTime),
  }));
}

function buildStartedRun(context: RunContext, train: TrackedTrain): SourcedRun {
  const { circuitIndex, paceSeconds, stationIds } = train;
  const segments = listPathSegments(context.layout, stationIds);
  const firstStopTime =
    circuitIndex === 0 ? { stationId: getElement(stationIds, 0), arrivalTime: context.currentTime } : undefined;
  const startTime = segments[0] ? getStartTime(context, train, segments[0]) : train.circuitEntryTime;
  const trip = context.tripsById.get(train.scheduledTripId);
  return { train, isLive: true, trip, firstStopTime, segments, startTime, circuitIndex, paceSeconds };
}

function getStartTime(context: RunContext, train: TrackedTrain, segment: TrackSegment): number {
  const segmentSeconds = context.getSegmentSeconds(segment) + train.paceSeconds;
  return estimateNextArrivalTime(context, train, segment, segmentSeconds) - segmentSeconds * SECOND_MS;
}

function listInboundTrains(
  context: RunContext,
  runs: SourcedRun[],
  arrivalTimesByRun: Map<Run, number[]>
): AvailableTrain[] {
  return runs.flatMap(run => {
    const { train } = run;
    if (!train || !isInService(train)) return [];
    const arrivalTime = arrivalTimesByRun.get(run)?.at(-1) ?? run.startTime;
    return { train, hasTurnedBack: false, arrivalTime, readyTime: getInboundReadyTime(context, train, arrivalTime) };
  });
}

function listDepartures(context: RunContext, trains: TrackedTrain[], availableTrains: AvailableTrain[]): Departure[] {
  const startedTripIds = new Set(trains.map(train => train.scheduledTripId));
  const trainsByPlatformId = groupBy(availableTrains, ({ train, hasTurnedBack }) =>
    hasTurnedBack
      ? getFirstPlatformId(train)
      : getPlatformId(getElement(train.stationIds, -1), reverseDirection(train.direction))
  );
  return [...context.tripsByFirstPlatformId].flatMap(([platformId, trips]) =>
    assignDepartures(trips, trainsByPlatformId.get(platformId) ?? [], startedTripIds, context.currentTime)
  );
}

/** Returns undefined for a trip over track that the standard routes lack. */
function buildDepartureRun(context: RunContext, departure: Departure): SourcedRun | undefined {
  const { trip, availableTrain } = departure;
  const stationIds = availableTrain?.hasTurnedBack
    ? availableTrain.train.stationIds
    : findPath(context.layout.graphs[trip.direction], getElement(trip.stationIds, 0), getElement(trip.stationIds, -1));
  const segments = listPathSegments(context.layout, stationIds ?? []);
  if (!segments[0]) return undefined;
  const source = { train: availableTrain?.train, isLive: availableTrain?.hasTurnedBack ?? false, trip };
  return buildWaitingRun(context, source, segments, estimateDepartureTime(context, departure, segments[0]));
}

function buildWaitingRun(
  { travelTimes }: RunContext,
  { train, isLive, trip }: RunSource,
  segments: TrackSegment[],
  departureTime: number
): SourcedRun {
  const firstSegment = getElement(segments, 0);
  const firstStopTime = { stationId: firstSegment.fromStationId, arrivalTime: Math.round(departureTime) };
  const startTime = departureTime - travelTimes.getCircuitSeconds(firstSegment, 0) * SECOND_MS;
  return { train, isLive, trip, firstStopTime, segments, startTime, circuitIndex: -1, paceSeconds: 0 };
}

function listStopTimes(
  { firstStopTime, segments }: SourcedRun,
  arrivalTimes: number[],
  currentTime: number
): StopTime[] {
  const stopTimes = arrivalTimes.map((arrivalTime, index) => ({
    stationId: getElement(segments, index).toStationId,
    arrivalTime: Math.round(removeSkew(arrivalTime, currentTime)),
  }));
  return firstStopTime ? [firstStopTime, ...stopTimes] : stopTimes;
}

function removeSkew(arrivalTime: number, currentTime: number): number {
  return arrivalTime - Math.min(MAX_SKEW_MS, SKEW_PER_HORIZON * (arrivalTime - currentTime));
}
