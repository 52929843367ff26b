import type { Direction } from '@pylon/core';
import type { StandardRoute } from '../../feeds/operator-feed';
import { SIMULATED_PATTERNS } from './simulated-patterns';
import { STATION_LOCATIONS } from './station-table';

// The digits of a circuit id: direction (1), station (3), next station (3), position between the two (1).
// WMATA's ids have at most 4 digits, so nothing that was learned about its circuits applies to these.

const CIRCUITS_PER_SEGMENT = 8;

export function getPlatformCircuitId(stationId: string, direction: Direction): number {
  return direction * 10_000_000 + getStationIndex(stationId) * 10_000;
}

/** Lists the circuits between the platforms of two consecutive stations, in order of travel. */
export function listSegmentCircuitIds(fromId: string, toId: string, direction: Direction): number[] {
  const firstCircuitId = getPlatformCircuitId(fromId, direction) + getStationIndex(toId) * 10 + 1;
  return Array.from({ length: CIRCUITS_PER_SEGMENT }, (_, index) => firstCircuitId + index);
}

export function listStandardRoutes(): StandardRoute[] {
  return SIMULATED_PATTERNS.map(({ pattern: { lineId, direction, stationIds } }) => {
    const circuits = stationIds.flatMap((stationId, index) => {
      const nextId = stationIds[index + 1];
      const segmentCircuitIds = nextId ? listSegmentCircuitIds(stationId, nextId, direction) : [];
      return [
        { circuitId: getPlatformCircuitId(stationId, direction), stationId },
        ...segmentCircuitIds.map(circuitId => ({ circuitId, stationId: null })),
      ];
    });
    return { lineId, trackNumber: direction, circuits: direction === 1 ? circuits : circuits.toReversed() };
  });
}

function getStationIndex(stationId: string): number {
  return STATION_LOCATIONS.findIndex(station => station.id === stationId);
}
