import { getElement, groupBy, reverseDirection, SECOND_MS, type StopTime } from '@pylon/core';
import { getPlatformId, type TrackSegment } from '../tracking/track-layout';
import type { TrackedTrain, TrackingState } from '../tracking/tracking-state';
import { hasFinishedRun, isInService, isParked } from '../tracking/train-status';
import { assignDepartures, type AvailableTrain } from './assign-departures';
import { getInboundReadyTime, getOutboundReadyTime } from './departure-time';
import { getFirstPlatformId, isAwaitingDeparture, type PredictionContext } from './prediction-context';
import { buildDepartureRun, buildExtraRun, buildStartedRun, type Run, type RunContext, type RunSource } from './runs';
import { estimateSegmentSeconds, isOvertaken, type SegmentHistory } from './segment-history';
import { simulateRuns, type SimulatedRun } from './simulate-runs';

const SKEW_PER_HORIZON = 0.04;
const MAX_SKEW_MS = 10 * SECOND_MS;

interface PredictedRun {
  source: RunSource;
  /** Every station ahead, including one at which the train stands. At the first of a run, the time is the departure. */
  stopTimes: StopTime[];
}

/** Predicts the trains under way, then the departures that depend on their arrivals, then all of them together. */
export function predictRuns(predictionContext: PredictionContext, state: TrackingState): PredictedRun[] {
  const { trains, traversalsBySegmentId: history } = state;
  const context = buildRunContext(predictionContext, history);
  const startedRuns = trains
    .filter(train => !isAwaitingDeparture(context, train) && (!isParked(train) || hasFinishedRun(train)))
    .map(train => buildStartedRun(context, train));
  const departureRuns = listDepartureRuns(context, trains, simulateTraffic(context, history, startedRuns));

  return simulateTraffic(context, history, [...startedRuns, ...departureRuns]).map(({ run, stopTimes }) => {
    const laterStopTimes = stopTimes.map(stopTime => removeSkew(stopTime, context.currentTime));
    return {
      source: run.source,
      stopTimes: run.firstStopTime ? [run.firstStopTime, ...laterStopTimes] : laterStopTimes,
    };
  });
}

function buildRunContext(context: PredictionContext, history: SegmentHistory): RunContext {
  const secondsBySegment = new Map<TrackSegment, number>();
  function getSegmentSeconds(segment: TrackSegment): number {
    const seconds = secondsBySegment.get(segment) ?? estimateSegmentSeconds(context, history, segment);
    secondsBySegment.set(segment, seconds);
    return seconds;
  }
  return { ...context, getSegmentSeconds };
}

/** A train that others are passing on the opposite track holds none of them up, so it is simulated apart. */
function simulateTraffic(context: RunContext, history: SegmentHistory, runs: Run[]): SimulatedRun[] {
  const groups = groupBy(
    runs,
    ({ source, circuitIndex }) => source.kind === 'live' && circuitIndex !== null && isOvertaken(history, source.train)
  );
  return [...groups.values()].flatMap(group => simulateRuns(context, group));
}

function listDepartureRuns(context: RunContext, trains: TrackedTrain[], startedRuns: SimulatedRun[]): Run[] {
  const waitingTrains = trains.filter(train => isAwaitingDeparture(context, train) && isInService(train));
  const availableTrains = [...listOutboundTrains(context, waitingTrains), ...listInboundTrains(context, startedRuns)];
  const trainsByPlatformId = groupBy(availableTrains, getDeparturePlatformId);
  const startedTripIds = new Set(trains.map(train => train.scheduledTripId));
  const departures = [...context.tripsByFirstPlatformId].flatMap(([platformId, trips]) =>
    assignDepartures(trips, trainsByPlatformId.get(platformId) ?? [], startedTripIds, context.currentTime)
  );

  const assignedTrains = new Set(departures.map(departure => departure.availableTrain?.train));
  const extraTrains = waitingTrains.filter(train => !assignedTrains.has(train) && !isParked(train));
  return [
    ...departures.flatMap(departure => buildDepartureRun(context, departure) ?? []),
    ...extraTrains.map(train => buildExtraRun(context, train)),
  ];
}

function listOutboundTrains(context: RunContext, waitingTrains: TrackedTrain[]): AvailableTrain[] {
  return waitingTrains.map(train => ({
    train,
    hasTurnedBack: true,
    arrivalTime: train.circuitEntryTime,
    readyTime: getOutboundReadyTime(context, train),
  }));
}

function listInboundTrains(context: RunContext, startedRuns: SimulatedRun[]): AvailableTrain[] {
  return startedRuns.flatMap(({ run, stopTimes }) => {
    const { train } = run.source;
    if (!train || !isInService(train)) return [];
    const arrivalTime = stopTimes.at(-1)?.arrivalTime ?? run.startTime;
    return { train, hasTurnedBack: false, arrivalTime, readyTime: getInboundReadyTime(context, train, arrivalTime) };
  });
}

function getDeparturePlatformId({ train, hasTurnedBack }: AvailableTrain): string {
  if (hasTurnedBack) return getFirstPlatformId(train);
  return getPlatformId(getElement(train.stationIds, -1), reverseDirection(train.direction));
}

/** Segment times are means, which rare delays raise, so a train usually arrives a little before their sum. */
function removeSkew({ stationId, arrivalTime }: StopTime, currentTime: number): StopTime {
  const skewMs = Math.min(MAX_SKEW_MS, SKEW_PER_HORIZON * (arrivalTime - currentTime));
  return { stationId, arrivalTime: Math.round(arrivalTime - skewMs) };
}
