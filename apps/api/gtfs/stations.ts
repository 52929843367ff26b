import type { Line, Station } from '@pylon/core';

export type StationLocation = Omit<Station, 'lineIds' | 'isTransfer'>;

/** Gives each station its lines, in order of station code. Riders transfer at two-level stations and at junctions. */
export function buildStations(locations: StationLocation[], lines: Line[]): Station[] {
  return locations
    .toSorted((first, second) => first.id.localeCompare(second.id))
    .map(location => ({
      ...location,
      lineIds: lines
        .filter(line => line.stationOrder.some(order => order.stationIds.includes(location.id)))
        .map(line => line.id),
      isTransfer: hasOtherLevel(location, locations) || isJunction(location.id, lines),
    }));
}

function hasOtherLevel({ id, platformGroup }: StationLocation, locations: StationLocation[]): boolean {
  return locations.some(location => location.platformGroup === platformGroup && location.id !== id);
}

function isJunction(stationId: string, lines: Line[]): boolean {
  const neighborIds = lines
    .flatMap(line => line.stationOrder)
    .flatMap(({ stationIds }) =>
      stationIds.filter((_, index) => stationIds[index - 1] === stationId || stationIds[index + 1] === stationId)
    );
  return new Set(neighborIds).size > 2;
}
