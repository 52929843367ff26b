import { MAX_HEADWAY_MS, type Arrival, type ArrivalBoard } from '@pylon/core';

export function listBoardArrivals({ live, scheduled }: ArrivalBoard): Arrival[] {
  return [...live, ...scheduled];
}

export function isBoardEmpty(board: ArrivalBoard): boolean {
  return listBoardArrivals(board).length === 0;
}

export function filterBoardByLine({ live, scheduled }: ArrivalBoard, lineId: string): ArrivalBoard {
  const isOnLine = (arrival: Arrival): boolean => arrival.lineId === lineId;
  return { live: live.filter(isOnLine), scheduled: scheduled.filter(isOnLine) };
}

export function limitBoard({ live, scheduled }: ArrivalBoard, maxRowCount: number): ArrivalBoard {
  return { live: live.slice(0, maxRowCount), scheduled: scheduled.slice(0, Math.max(0, maxRowCount - live.length)) };
}

/** Returns whether `firstTrain`, the timetable's next, is more than a headway away, as it is overnight. */
export function isServicePaused(firstTrain: Arrival | undefined, currentTime: number): firstTrain is Arrival {
  return firstTrain !== undefined && firstTrain.arrivalTime - currentTime >= MAX_HEADWAY_MS;
}
