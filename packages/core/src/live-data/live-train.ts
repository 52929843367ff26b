import { findTrainPath } from '../network/line-path';
import type { Network } from '../network/network';
import type { TrainPosition } from '../schemas/live-data';
import { formatIsoTime, MINUTE_MS, SECOND_MS } from '../time/instants';

export interface StopTime {
  stationId: string;
  arrivalTime: number;
}

/** A `TrainPosition` with absolute times and no optional field: the form that every rule works on. */
export interface LiveTrain extends Omit<TrainPosition, 'observedAt' | 'stopTimes'> {
  observationTime: number;
  /** Each stop from `nextStationId` to `endStationId`. At the first station of a run, the time is the departure. */
  stopTimes: StopTime[];
  scheduledTripId: string | null;
}

/** Derives the optional fields of `position`. Missing stop times follow the line's scheduled minutes. */
export function normalizeTrainPosition(position: TrainPosition, network: Network): LiveTrain {
  const { observedAt, stopTimes, scheduledTripId = null, ...fields } = position;
  return {
    ...fields,
    observationTime: Date.parse(observedAt),
    stopTimes:
      stopTimes?.map(({ stationId, arrivesAt }) => ({ stationId, arrivalTime: Date.parse(arrivesAt) })) ??
      estimateStopTimes(position, network),
    scheduledTripId,
  };
}

function estimateStopTimes(position: TrainPosition, network: Network): StopTime[] {
  const path = findTrainPath(network, position.lineId, position.nextStationId, position.endStationId);
  let arrivalTime = Date.parse(position.observedAt) + position.secondsToNext * SECOND_MS;
  if (!path) return [{ stationId: position.nextStationId, arrivalTime }];

  return path.stationIds.map((stationId, index) => {
    arrivalTime += (path.segmentMinutes[index - 1] ?? 0) * MINUTE_MS;
    return { stationId, arrivalTime };
  });
}

export function serializeLiveTrain({ observationTime, stopTimes, ...fields }: LiveTrain): TrainPosition {
  return {
    ...fields,
    observedAt: formatIsoTime(observationTime),
    stopTimes: stopTimes.map(({ stationId, arrivalTime }) => ({ stationId, arrivesAt: formatIsoTime(arrivalTime) })),
  };
}
