import {
  findTrainPath,
  formatIsoTime,
  MINUTE_MS,
  normalizeTrainPosition,
  type Alert,
  type Arrival,
  type Leg,
  type LiveTrain,
  type Outage,
  type TrainPosition,
  type Trip,
} from '../src';
import { network, SEGMENT_MINUTES } from './network-fixture';

/** Wednesday 2026-10-28, noon in Washington. */
export const TEST_TIME = Date.parse('2026-10-28T12:00:00-04:00');

/** Returns the instant `minutes` after `TEST_TIME`. */
export function getTestTime(minutes: number): number {
  return TEST_TIME + minutes * MINUTE_MS;
}

/** Builds a leg from a description such as 'OR K08 C01'. */
export function buildLeg(description: string): Leg {
  const [lineId, fromStationId, toStationId] = description.split(' ') as [string, string, string];
  const path = findTrainPath(network, lineId, fromStationId, toStationId);
  if (!path) throw new Error(`The fixture network has no path for leg '${description}'`);
  const stopCount = path.segmentMinutes.length;
  const scheduledMinutes = stopCount * SEGMENT_MINUTES;
  return { lineId, direction: path.direction, fromStationId, toStationId, stopCount, scheduledMinutes };
}

/** Builds a trip from leg descriptions such as ['OR K08 C01', 'RD A01 B03']. */
export function buildTrip(legDescriptions: string[], overrides: Partial<Trip> = {}): Trip {
  const legs = legDescriptions.map(buildLeg);
  return {
    id: crypto.randomUUID(),
    name: null,
    originId: legs[0]!.fromStationId,
    destinationId: legs.at(-1)!.toStationId,
    legs,
    isFavorite: false,
    sortIndex: 0,
    alertWindow: null,
    avoidOutages: false,
    createdAt: formatIsoTime(TEST_TIME),
    updatedAt: formatIsoTime(TEST_TIME),
    ...overrides,
  };
}

/** By default, a live Red Line train toward Glenmont that reaches Metro Center in 4 minutes. */
export function buildArrival(overrides: Partial<Arrival> = {}): Arrival {
  return {
    kind: 'live',
    trainId: 'T1',
    scheduledTripId: null,
    stationId: 'A01',
    lineId: 'RD',
    direction: 1,
    endStationId: 'B11',
    arrivalTime: getTestTime(4),
    isDirect: true,
    isRushHourPlus: false,
    cars: 8,
    ...overrides,
  };
}

/** By default, a Red Line train toward Glenmont that is 1 minute from Metro Center. */
export function buildLiveTrain(overrides: Partial<TrainPosition> = {}): LiveTrain {
  const position: TrainPosition = {
    trainId: 'T1',
    lineId: 'RD',
    direction: 1,
    endStationId: 'B11',
    cars: 8,
    isRushHourPlus: false,
    lastStationId: 'A02',
    nextStationId: 'A01',
    secondsToNext: 60,
    observedAt: formatIsoTime(TEST_TIME),
    ...overrides,
  };
  return normalizeTrainPosition(position, network);
}

export function buildAlert(overrides: Partial<Alert> = {}): Alert {
  return {
    id: 'alert-1',
    lineIds: ['RD'],
    stationIds: [],
    text: 'Red Line trains are delayed by a signal problem.',
    severity: 'delay',
    startsAt: formatIsoTime(getTestTime(-10)),
    endsAt: null,
    ...overrides,
  };
}

export function buildOutage(overrides: Partial<Outage> = {}): Outage {
  return {
    id: 'outage-1',
    stationId: 'A01',
    unitType: 'elevator',
    location: 'Elevator between street and mezzanine',
    since: formatIsoTime(getTestTime(-120)),
    estimatedReturn: null,
    ...overrides,
  };
}
