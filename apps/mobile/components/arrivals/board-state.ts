import { MAX_HEADWAY_MS, type Arrival, type ArrivalBoard } from '@pylon/core';

export function isBoardEmpty({ live, scheduled }: ArrivalBoard): boolean {
  return live.length === 0 && scheduled.length === 0;
}

/** Returns whether `firstTrain`, the timetable's next, is more than a headway away, as it is overnight. */
export function isServicePaused(firstTrain: Arrival | undefined, currentTime: number): firstTrain is Arrival {
  return firstTrain !== undefined && firstTrain.arrivalTime - currentTime >= MAX_HEADWAY_MS;
}
