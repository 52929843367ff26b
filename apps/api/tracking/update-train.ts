import { getElement, reverseDirection, SECOND_MS } from '@pylon/core';
import type { TrainReport } from '../feeds/operator-feed';
import { locateTrain, type TrackingContext, type TrainLocation } from './locate-train';
import { countCircuitsMoved } from './movement';
import { findNextSegment, getPlatformId } from './track-layout';
import type { TrackedTrain } from './tracking-state';
import { hasFinishedRun, isInService } from './train-status';

/** A report that contradicts the train's history is believed once it has lasted this long. */
const DEBOUNCE_MS = 90 * SECOND_MS;

const MIN_TURN_BACK_MS = 45 * SECOND_MS;

/** A train covers several circuits, and a standing one is reported on any of them. */
const MAX_BACKWARD_CIRCUIT_COUNT = 2;

/** Above the rate of a train at full speed over short circuits. */
const MAX_CIRCUITS_PER_SECOND = 0.5;
const CIRCUIT_COUNT_TOLERANCE = 10;

export interface Sighting extends TrainReport {
  time: number;
}

export function carriesPassengers({ serviceType }: TrainReport): boolean {
  return serviceType === 'normal' || serviceType === 'special';
}

/** Begins a run with a new id. Returns undefined for a train without passengers or outside the main line. */
export function startRun(context: TrackingContext, sighting: Sighting): TrackedTrain | undefined {
  const location = carriesPassengers(sighting) ? locateTrain(context, sighting) : undefined;
  if (!location) return undefined;
  const { operatorTrainId, trainNumber, carCount, isRushHourPlus, time } = sighting;
  return {
    ...location,
    ...getCircuitTimes(getEntryTime(sighting), time),
    trainId: `${operatorTrainId}-${Math.floor(time / SECOND_MS).toString(36)}`,
    operatorTrainId,
    trainNumber,
    carCount,
    isRushHourPlus,
    inServiceTime: time,
    scheduledTripId: null,
    originStationId: null,
    layoverStartTime: null,
    runStartTime: time,
    previousStationId: null,
    stationArrivalTime: null,
    observationTime: time,
    paceSeconds: 0,
  };
}

/** Returns the train's state after `sighting`: the same run, a new one, or undefined when it has left service. */
export function updateTrain(
  context: TrackingContext,
  train: TrackedTrain,
  sighting: Sighting
): TrackedTrain | undefined {
  const report = { ...omitDestination(sighting, train.originStationId), direction: train.direction };
  const location = locateTrain(context, report, train);
  if (!location) return enterPocketTrack(context, train, sighting) ?? leaveMainLine(train, sighting);
  if (isLeavingPocketTrack(train, location)) return updateIdentity(train, sighting);

  const isPlausible = isPlausibleMove(context, train, location, sighting.time);
  if (sighting.direction !== train.direction && (!isPlausible || confirmsTurnBack(train, report))) {
    return turnBack(context, train, sighting);
  }
  if (isPlausible) return moveTrain(context, updateIdentity(train, sighting), location, sighting);
  return sighting.time - train.observationTime < DEBOUNCE_MS ? train : startRun(context, sighting);
}

export function isPlausibleMove(
  context: TrackingContext,
  train: TrackedTrain,
  location: TrainLocation,
  time: number
): boolean {
  const circuitCount = countCircuitsMoved(context.layout, train, location);
  const elapsedSeconds = (time - train.circuitEntryTime) / SECOND_MS - train.secondsOnCircuit;
  const maxCircuitCount = CIRCUIT_COUNT_TOLERANCE + MAX_CIRCUITS_PER_SECOND * elapsedSeconds;
  return circuitCount >= -MAX_BACKWARD_CIRCUIT_COUNT && circuitCount <= maxCircuitCount;
}

/** A new direction needs a second sign, because it also flips whenever a train is reported one circuit back. */
function confirmsTurnBack(train: TrackedTrain, { destinationStationId, time }: Sighting): boolean {
  const hasNewDestination = destinationStationId !== null && destinationStationId !== train.stationIds.at(-1);
  return hasNewDestination || (hasFinishedRun(train) && time - train.circuitEntryTime >= MIN_TURN_BACK_MS);
}

/** After a turn-back, the feed shows the previous run's destination for up to several stations. */
function omitDestination(sighting: Sighting, staleStationId: string | null): Sighting {
  return sighting.destinationStationId === staleStationId ? { ...sighting, destinationStationId: null } : sighting;
}

/** Where the timetable turns trains short, the next run begins in the pocket track, so that riders see it as live. */
function enterPocketTrack(context: TrackingContext, train: TrackedTrain, sighting: Sighting): TrackedTrain | undefined {
  const { layout, firstPlatformIds } = context;
  const stationId = getElement(train.stationIds, 0);
  const direction = reverseDirection(train.direction);
  const isShortTurn = hasFinishedRun(train) && findNextSegment(layout, stationId, train.direction) !== undefined;
  if (!isShortTurn || !firstPlatformIds.has(getPlatformId(stationId, direction))) return undefined;

  const returnSegment = findNextSegment(layout, stationId, direction);
  return (
    returnSegment &&
    turnBack(context, train, { ...sighting, direction, circuitId: getElement(returnSegment.circuitIds, 0) })
  );
}

/** Whether a train is returning to the platform at which it ended its last run. */
function isLeavingPocketTrack(train: TrackedTrain, location: TrainLocation): boolean {
  const [stationId] = train.stationIds;
  const isBetweenRuns =
    train.originStationId === stationId || (hasFinishedRun(train) && location.direction !== train.direction);
  return isBetweenRuns && location.stationIds[1] === stationId;
}

/** On a crossover or a siding, a train in service keeps its last position on the main line. */
function leaveMainLine(train: TrackedTrain, sighting: Sighting): TrackedTrain | undefined {
  const secondsOnCircuit = Math.max(train.secondsOnCircuit, sighting.secondsAtLocation);
  const updatedTrain = { ...updateIdentity(train, sighting), secondsOnCircuit };
  return isInService(updatedTrain) ? updatedTrain : undefined;
}

function turnBack(context: TrackingContext, train: TrackedTrain, sighting: Sighting): TrackedTrain | undefined {
  const endStationId = getElement(train.stationIds, -1);
  const run = startRun(context, omitDestination(sighting, endStationId));
  if (run && isLeavingPocketTrack(train, run)) return updateIdentity(train, sighting);
  const layoverStartTime = hasFinishedRun(train) ? train.circuitEntryTime : null;
  return run && { ...run, originStationId: endStationId, layoverStartTime, carCount: run.carCount || train.carCount };
}

function moveTrain(
  context: TrackingContext,
  train: TrackedTrain,
  reportedLocation: TrainLocation,
  sighting: Sighting
): TrackedTrain {
  const location = stopAtEndStation(context, train, reportedLocation, sighting);
  const circuitCount = countCircuitsMoved(context.layout, train, location);
  if (circuitCount > 0) {
    const entryTime = Math.max(getEntryTime(sighting), train.circuitEntryTime);
    return { ...train, ...location, ...getCircuitTimes(entryTime, sighting.time) };
  }

  // A step backward is believed only onto the platform that the train seemed to leave, and restarts no timer.
  const isAtSamePlatform = location.circuitIndex === 0 && location.stationIds[0] === train.stationIds[0];
  const keptLocation = circuitCount === 0 || isAtSamePlatform ? location : train;
  const entryTime = (keptLocation.circuitIndex === 0 ? train.stationArrivalTime : null) ?? train.circuitEntryTime;
  return { ...train, ...keptLocation, ...getCircuitTimes(entryTime, sighting.time) };
}

/** A train has also reached its end station if it runs on toward a pocket track, or reverses beside the platform. */
function stopAtEndStation(
  { layout }: TrackingContext,
  train: TrackedTrain,
  location: TrainLocation,
  sighting: Sighting
): TrainLocation {
  const endStationId = getElement(train.stationIds, -1);
  const endLocation = { ...location, stationIds: [endStationId], circuitIndex: 0 };
  const isPastEnd = location.stationIds[0] === endStationId && sighting.destinationStationId === endStationId;
  const isReversing =
    sighting.direction !== train.direction &&
    Math.abs(countCircuitsMoved(layout, location, endLocation)) <= MAX_BACKWARD_CIRCUIT_COUNT;
  return isPastEnd || isReversing ? endLocation : location;
}

function getEntryTime({ time, secondsAtLocation }: Sighting): number {
  return time - secondsAtLocation * SECOND_MS;
}

function getCircuitTimes(entryTime: number, time: number): Pick<TrackedTrain, 'circuitEntryTime' | 'secondsOnCircuit'> {
  return { circuitEntryTime: entryTime, secondsOnCircuit: (time - entryTime) / SECOND_MS };
}

function updateIdentity(train: TrackedTrain, sighting: Sighting): TrackedTrain {
  return {
    ...train,
    operatorTrainId: sighting.operatorTrainId,
    trainNumber: sighting.trainNumber,
    carCount: sighting.carCount || train.carCount,
    isRushHourPlus: sighting.isRushHourPlus,
    inServiceTime: getInServiceTime(train, sighting),
    observationTime: sighting.time,
  };
}

/** An offloaded train is renumbered. One that keeps its number is usually back in service at the next poll. */
function getInServiceTime({ inServiceTime, trainNumber }: TrackedTrain, sighting: Sighting): number | null {
  if (carriesPassengers(sighting)) return sighting.time;
  if (inServiceTime === null || sighting.trainNumber !== trainNumber) return null;
  return sighting.time - inServiceTime < DEBOUNCE_MS ? inServiceTime : null;
}
