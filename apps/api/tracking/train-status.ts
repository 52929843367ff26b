import type { TrackedTrain } from './tracking-state';

export const PARKED_SECONDS = 30 * 60;

export function hasFinishedRun(train: TrackedTrain): boolean {
  return train.stationIds.length === 1;
}

/** A waiting train is often reported on one of the two circuits after the platform. */
export function isAtFirstStation(train: TrackedTrain): boolean {
  return train.previousStationId === null && train.circuitIndex <= 2;
}

export function isParked(train: TrackedTrain): boolean {
  return train.secondsOnCircuit >= PARKED_SECONDS;
}

export function isInService(train: TrackedTrain): boolean {
  return train.inServiceTime !== null;
}
