import { findTrainPath } from '../network/line-path';
import type { Network } from '../network/network';
import type { Prediction } from '../schemas/live-data';
import type { Direction } from '../schemas/primitives';
import { formatIsoTime, getMinutesUntil, MINUTE_MS } from '../time/instants';

/** A `Prediction` with an absolute time and no optional field: the form that every rule works on. */
export interface Arrival extends Omit<Prediction, 'minutes' | 'arrivesAt'> {
  direction: Direction;
  /** At the first station of a run, the time is the departure. */
  arrivalTime: number;
  scheduledTripId: string | null;
}

/** Derives the optional fields of `prediction`, whose `minutes` count from `responseTime`. */
export function normalizePrediction(prediction: Prediction, network: Network, responseTime: number): Arrival {
  const { minutes, arrivesAt, direction, scheduledTripId = null, ...fields } = prediction;
  return {
    ...fields,
    direction:
      direction ?? findTrainPath(network, fields.lineId, fields.stationId, fields.endStationId)?.direction ?? 1,
    arrivalTime: arrivesAt ? Date.parse(arrivesAt) : responseTime + minutes * MINUTE_MS,
    scheduledTripId,
  };
}

/** Names each field, because the server calls it for every arrival after each poll and object rest is slower. */
export function serializeArrival(arrival: Arrival, currentTime: number): Prediction {
  return {
    trainId: arrival.trainId,
    scheduledTripId: arrival.scheduledTripId,
    stationId: arrival.stationId,
    lineId: arrival.lineId,
    direction: arrival.direction,
    endStationId: arrival.endStationId,
    minutes: getMinutesUntil(arrival.arrivalTime, currentTime),
    arrivesAt: formatIsoTime(arrival.arrivalTime),
    kind: arrival.kind,
    isDirect: arrival.isDirect,
    isRushHourPlus: arrival.isRushHourPlus,
    cars: arrival.cars,
  };
}
