import type { Direction } from '@pylon/core';

/** WMATA's GTFS `route_id` for each line code, in the order in which riders see the lines. */
export const ROUTE_IDS_BY_LINE_ID: ReadonlyMap<string, string> = new Map([
  ['RD', 'RED'],
  ['OR', 'ORANGE'],
  ['BL', 'BLUE'],
  ['GR', 'GREEN'],
  ['YL', 'YELLOW'],
  ['SV', 'SILVER'],
]);

export const LINE_IDS: readonly string[] = [...ROUTE_IDS_BY_LINE_ID.keys()];

export const NON_REVENUE_ROUTE_ID = 'NR';

export function findRouteLineId(routeId: string): string | undefined {
  return LINE_IDS.find(lineId => ROUTE_IDS_BY_LINE_ID.get(lineId) === routeId.toUpperCase());
}

/** Finds the station code in a platform's `stop_id`, such as `A01` in `PF_A01_2`. */
export function findPlatformStationId(stopId: string): string | undefined {
  return /^PF_([A-Z]\d{2})_/.exec(stopId.toUpperCase())?.[1];
}

/** Removes the suffix of a `trip_id`, which changes between feed versions. */
export function getScheduledTripId(tripId: string): string {
  return tripId.replace(/_\d+$/, '');
}

/** Converts a GTFS `direction_id` to WMATA's direction number. */
export function getDirection(directionId: 0 | 1): Direction {
  return directionId === 0 ? 1 : 2;
}
