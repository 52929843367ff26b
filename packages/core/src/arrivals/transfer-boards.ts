import type { Arrival } from '../live-data/arrival';
import { getTransferSeconds } from '../planning/transfer-time';
import type { RiderContext } from '../rider-context';
import type { Leg } from '../schemas/trip';
import { listLegDepartures } from '../session/leg-departures';
import { findSameDeparture } from '../session/train-identity';
import { MINUTE_MS } from '../time/instants';
import { buildBoard, type ArrivalBoard } from './arrival-board';
import type { ArrivalsResponse } from './arrivals-response';
import { buildConnection, findConnectingDeparture, type Connection } from './connection';

/** Enough to show the connection, a train that leaves during the walk, and the fallback. */
const MAX_DEPARTURE_COUNT = 3;

export interface TransferBoard {
  /** The legs from the transfer station on. */
  legs: Leg[];
  /** When the rider reaches the station; `undefined` if no train is known to take them there. */
  arrivalTime: number | undefined;
  /** The first trains that leave after `arrivalTime`, or else the station's next trains. */
  board: ArrivalBoard;
  connection: Connection | undefined;
}

/** Uses the train's own prediction at the end of `leg` if there is one, and otherwise the scheduled minutes. */
function estimateLegEndTime(leg: Leg, departure: Arrival, endResponse: ArrivalsResponse | undefined): number {
  const arrivalTime = departure.arrivalTime + leg.scheduledMinutes * MINUTE_MS;
  const candidates = endResponse?.items.filter(({ direction }) => direction === departure.direction) ?? [];
  return findSameDeparture(candidates, { ...departure, arrivalTime })?.arrivalTime ?? arrivalTime;
}

/**
 * Builds a board for each transfer of `legs`, for a rider who begins the first leg on `departure`.
 * `responses` are those of the transfer stations, in order.
 */
export function listTransferBoards(
  [leg, ...laterLegs]: Leg[],
  departure: Arrival | undefined,
  [response, ...laterResponses]: (ArrivalsResponse | undefined)[],
  context: RiderContext
): TransferBoard[] {
  const [nextLeg] = laterLegs;
  if (!leg || !nextLeg) return [];

  const { schedule, settings, currentTime } = context;
  const arrivalTime = departure && estimateLegEndTime(leg, departure, response);
  const timing = {
    arrivalTime: arrivalTime ?? currentTime,
    transferSeconds: getTransferSeconds(schedule, leg, nextLeg, settings.stepFreeOn),
  };
  const departures = listLegDepartures(nextLeg, response, timing.arrivalTime, context);
  const nextDeparture = departure && findConnectingDeparture(departures, timing);
  const transferBoard = {
    legs: laterLegs,
    arrivalTime,
    board: buildBoard(departures.slice(0, MAX_DEPARTURE_COUNT), response, context),
    connection: nextDeparture && buildConnection(nextDeparture, departures, timing),
  };
  return [transferBoard, ...listTransferBoards(laterLegs, nextDeparture, laterResponses, context)];
}
