import { isFreshResponse, type ArrivalsResponse } from '../arrivals/arrivals-response';
import {
  buildConnection,
  findConnectingDeparture,
  getPlatformTime,
  type Connection,
  type TransferTiming,
} from '../arrivals/connection';
import { mergeArrivals } from '../arrivals/merge-arrivals';
import { getElement } from '../collections';
import type { Arrival } from '../live-data/arrival';
import { getTransferSeconds } from '../planning/transfer-time';
import type { RiderContext } from '../rider-context';
import type { TrackedLeg, TrackingSession } from '../schemas/tracking-session';
import { SECOND_MS } from '../time/instants';
import { listLegDepartures } from './leg-departures';
import { applyPredictedDuration, getRideDurationMs } from './ride-duration';
import type { SessionObservation } from './session-observation';
import { getCurrentLeg, replaceLeg } from './session-state';
import { findSameDeparture } from './train-identity';
import { MAX_DWELL_MS } from './train-sighting';
import { assignDeparture, clearDeparture, getLegArrivalTime, hasBoarded } from './tracked-leg';

/** Enough for the trains that leave during the longest step-free walk and the one after the connection. */
const MAX_ALTERNATIVE_COUNT = 6;

const DOORS_OPEN_MS = 45 * SECOND_MS;

/** Finds the connection with which leg `legIndex` begins, from the session's latest times. */
export function findLegConnection(session: TrackingSession, legIndex: number): Connection | undefined {
  const leg = session.legs[legIndex];
  const timing = findTransferTiming(session, legIndex);
  return leg?.departure && timing ? buildConnection(leg.departure, leg.alternatives, timing) : undefined;
}

export function findTransferTiming(session: TrackingSession, legIndex: number): TransferTiming | undefined {
  const previousLeg = session.legs[legIndex - 1];
  const transferSeconds = session.legs[legIndex]?.transferSeconds ?? null;
  if (!previousLeg || transferSeconds === null) return undefined;
  return { arrivalTime: getLegArrivalTime(previousLeg), transferSeconds };
}

/** Gives each leg after the current one the train that connects with the leg before it. */
export function planConnections(
  session: TrackingSession,
  observation: SessionObservation,
  context: RiderContext
): TrackingSession {
  const { currentTime } = context;
  const currentLeg = getCurrentLeg(session);
  const legs = [
    ...session.legs.slice(0, session.currentLegIndex),
    applyPredictedDuration(currentLeg, getRideDurationMs(currentLeg), observation, currentTime),
  ];
  for (const leg of session.legs.slice(legs.length)) {
    const previousLeg = getElement(legs, -1);
    const arrivalTime = getLegArrivalTime(previousLeg);
    // Predictions list only trains that are still to come, so they say nothing of a transfer in the past.
    const isPast = arrivalTime < currentTime && leg.departure !== null;
    const transferSeconds = getTransferSeconds(context.schedule, previousLeg, leg, context.settings.stepFreeOn);
    const response = observation.arrivalsByStationId.get(leg.fromStationId);
    const plannedLeg = isPast ? leg : planConnection(leg, { arrivalTime, transferSeconds }, response, context);
    legs.push(applyPredictedDuration(plannedLeg, getRideDurationMs(leg), observation, currentTime));
  }
  return { ...session, legs };
}

function planConnection(
  leg: TrackedLeg,
  timing: TransferTiming,
  response: ArrivalsResponse | undefined,
  context: RiderContext
): TrackedLeg {
  const { transferSeconds } = timing;
  const departures = listConnectingDepartures(leg, timing, response, context);
  const chosen = leg.isChosen && leg.departure ? findSameDeparture(departures, leg.departure) : undefined;
  // A last train that leaves during the walk is the rider's only chance, and is sometimes held for the transfer.
  const departure = chosen ?? findConnectingDeparture(departures, timing) ?? departures.at(-1);
  if (!departure) return { ...clearDeparture(leg, getPlatformTime(timing), context), transferSeconds };

  const alternatives = listAlternatives(departures, departure);
  return {
    ...assignDeparture(context.network, leg, departure),
    isChosen: chosen !== undefined,
    transferSeconds,
    alternatives,
  };
}

/** Without fresh predictions, the trains that the session remembers are a better guide than the timetable. */
function listConnectingDepartures(
  leg: TrackedLeg,
  timing: TransferTiming,
  response: ArrivalsResponse | undefined,
  context: RiderContext
): Arrival[] {
  const departures = listLegDepartures(leg, response, timing.arrivalTime, context);
  if (!leg.departure || isFreshResponse(response, context.currentTime)) return departures;

  return mergeArrivals([leg.departure, ...leg.alternatives], departures).filter(
    departure => departure.arrivalTime >= timing.arrivalTime
  );
}

/** A rider who picked no train boards the first that comes, so the session moves only to an earlier one. */
export function reviseCurrentDeparture(
  session: TrackingSession,
  observation: SessionObservation,
  context: RiderContext
): TrackingSession {
  const leg = getCurrentLeg(session);
  const response = observation.arrivalsByStationId.get(leg.fromStationId);
  if (hasBoarded(leg) || !response || !isFreshResponse(response, context.currentTime)) return session;

  const departures = listLegDepartures(leg, response, context.currentTime, context);
  const timing = findTransferTiming(session, session.currentLegIndex);
  const first = timing ? findBoardableDeparture(departures, timing, response.observationTime) : departures[0];
  const expected = leg.departure && (findSameDeparture(departures, leg.departure) ?? leg.departure);
  const isEarlier = !leg.isChosen && first !== undefined && first.arrivalTime < (expected?.arrivalTime ?? Infinity);
  const revisedLeg = isEarlier
    ? { ...assignDeparture(context.network, leg, first), alternatives: listAlternatives(departures, first) }
    : { ...leg, alternatives: listAlternatives(departures, expected) };
  return replaceLeg(session, session.currentLegIndex, revisedLeg);
}

/** A train that arrives just before the rider still has its doors open. */
function findBoardableDeparture(
  departures: Arrival[],
  timing: TransferTiming,
  observationTime: number
): Arrival | undefined {
  const platformTime = getPlatformTime(timing);
  return departures.find(({ arrivalTime }) => {
    // A standing train is reported as arriving now.
    const stopTime = arrivalTime > observationTime ? arrivalTime : arrivalTime - MAX_DWELL_MS;
    return stopTime + DOORS_OPEN_MS >= platformTime;
  });
}

function listAlternatives(departures: Arrival[], expected: Arrival | null): Arrival[] {
  return departures.filter(departure => departure !== expected).slice(0, MAX_ALTERNATIVE_COUNT);
}
