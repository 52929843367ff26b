import { SECOND_MS } from '@pylon/core';
import type { StandardRoute, TrainReport } from '../feeds/operator-feed';
import type { GtfsDataset } from '../gtfs/gtfs-dataset';

// Orange runs A B C D E F and Silver A B C D G, in direction 1. The circuit after D lies before the junction.
// Each segment takes 120 s: 45 s on the platform circuit, and 15 s on each of the five circuits after it.

const STATION_IDS_BY_LINE_ID = { OR: [...'ABCDEF'], SV: [...'ABCDG'] };
const LINE_ENTRIES = Object.entries(STATION_IDS_BY_LINE_ID);
const DATE = '2026-10-23';
const START_SECONDS = 8 * 3600;

export const OFF_MAIN_LINE_CIRCUIT_ID = 1;

/** Tests count seconds from 08:00. */
export function getTime(seconds: number) {
  return Date.parse(`${DATE}T08:00:00-04:00`) + seconds * SECOND_MS;
}

/** `position` is a platform such as "B", or the nth circuit between two stations in direction 1, such as "BC2". */
export function getCircuitId(position: string, trackNumber: number) {
  return Number.parseInt(`${trackNumber}0${position === 'DG1' ? 'DE1' : position}0`, 36);
}

/** Lists every position from the first of `stationIds` to the last. */
export function listPositions(stationIds: string[]) {
  return stationIds.flatMap((stationId, index) => {
    const nextId = stationIds[index + 1];
    return nextId ? [stationId, ...[1, 2, 3, 4, 5].map(number => `${stationId}${nextId}${number}`)] : [stationId];
  });
}

export const standardRoutes: StandardRoute[] = LINE_ENTRIES.flatMap(([lineId, stationIds]) =>
  ([1, 2] as const).map(trackNumber => ({
    lineId,
    trackNumber,
    circuits: ['tail', ...listPositions(stationIds)].map(position => ({
      circuitId: getCircuitId(position, trackNumber),
      stationId: stationIds.includes(position) ? position : null,
    })),
  }))
);

/** An Orange train to F, on the usual track of its direction. */
export function buildReport(position: string, overrides: Partial<TrainReport> = {}): TrainReport {
  const { direction = 1, operatorTrainId = '001' } = overrides;
  return {
    operatorTrainId,
    trainNumber: operatorTrainId,
    carCount: 8,
    direction,
    circuitId: getCircuitId(position, direction),
    destinationStationId: direction === 1 ? 'F' : 'A',
    lineId: 'OR',
    isRushHourPlus: false,
    secondsAtLocation: 0,
    serviceType: 'normal',
    ...overrides,
  };
}

export interface TestTrip {
  id: string;
  departureSeconds: number;
  /** One letter for each stop. */
  stops?: string;
  blockId?: string;
  isRushHourPlus?: boolean;
}

function buildPattern({ stops = 'ABCDEF' }: TestTrip) {
  const offsets = [...stops].map((_stationId, index) => index * 120);
  return {
    lineId: stops.includes('G') ? 'SV' : 'OR',
    direction: stops.charAt(0) < stops.charAt(1) ? (1 as const) : (2 as const),
    stationIds: [...stops],
    arrivalOffsets: offsets,
    departureOffsets: offsets,
  };
}

export function buildGtfs(trips: TestTrip[] = []): GtfsDataset {
  return {
    version: 'test',
    stations: [...'ABCDEFG'].map(id => ({
      id,
      name: id,
      lineIds: LINE_ENTRIES.filter(([, stationIds]) => stationIds.includes(id)).map(([lineId]) => lineId),
      lat: 0,
      lon: 0,
      isTransfer: false,
      platformGroup: id,
    })),
    lines: LINE_ENTRIES.map(([id, stationIds]) => ({
      id,
      name: id,
      color: '#000000',
      stationOrder: [
        { direction: 1, stationIds },
        { direction: 2, stationIds: stationIds.toReversed() },
      ],
    })),
    patterns: trips.map(buildPattern),
    trips: trips.map(({ id, departureSeconds, blockId = null, isRushHourPlus = false }, patternIndex) => ({
      tripId: `${id}_1`,
      scheduledTripId: id,
      serviceId: 'weekday',
      patternIndex,
      startSeconds: START_SECONDS + departureSeconds,
      blockId,
      isRushHourPlus,
    })),
    serviceIdsByDate: { [DATE]: ['weekday'] },
    transfers: [],
  };
}
