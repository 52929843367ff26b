import type { Line, Station } from '../schemas/network';

/** A station as riders know it: one station code, or the two codes of a two-level station. */
export interface StationGroup {
  /** The first of `stationIds`. */
  id: string;
  name: string;
  stationIds: string[];
  lineIds: string[];
}

/** Stations and lines, indexed for lookup. */
export interface Network {
  stations: Station[];
  lines: Line[];
  stationGroups: StationGroup[];
  linesById: Map<string, Line>;
  groupsByStationId: Map<string, StationGroup>;
}

export function buildNetwork(stations: Station[], lines: Line[]): Network {
  const groupsByPlatformGroup = new Map<string, StationGroup>();
  const groupsByStationId = new Map<string, StationGroup>();
  for (const { id, name, lineIds, platformGroup } of stations) {
    const group = groupsByPlatformGroup.get(platformGroup) ?? { id, name, stationIds: [], lineIds: [] };
    group.stationIds.push(id);
    group.lineIds.push(...lineIds.filter(lineId => !group.lineIds.includes(lineId)));
    groupsByPlatformGroup.set(platformGroup, group);
    groupsByStationId.set(id, group);
  }
  return {
    stations,
    lines,
    stationGroups: [...groupsByPlatformGroup.values()],
    linesById: new Map(lines.map(line => [line.id, line])),
    groupsByStationId,
  };
}

export function findLine(network: Network, lineId: string): Line | undefined {
  return network.linesById.get(lineId);
}

export function findStationGroup(network: Network, stationId: string): StationGroup | undefined {
  return network.groupsByStationId.get(stationId);
}

/** Lists the stations of `line` in order of travel. Those that only a later branch serves come last. */
export function listLineStationGroups(network: Network, line: Line): StationGroup[] {
  const stationIds = new Set(line.stationOrder.flatMap(order => order.stationIds));
  return [...stationIds].flatMap(stationId => findStationGroup(network, stationId) ?? []);
}

/** Returns `stationId` itself for a station that the network lacks, so that a saved trip can always be displayed. */
export function getStationName(network: Network, stationId: string): string {
  return findStationGroup(network, stationId)?.name ?? stationId;
}

/** Lists the station codes of the group that contains `stationId`. */
export function listGroupStationIds(network: Network, stationId: string): string[] {
  return findStationGroup(network, stationId)?.stationIds ?? [stationId];
}

export function isSameStation(network: Network, firstId: string, secondId: string): boolean {
  return listGroupStationIds(network, firstId).includes(secondId);
}

/** A station that the network lacks is a group of its own. */
export function getStationGroupId(network: Network, stationId: string): string {
  return findStationGroup(network, stationId)?.id ?? stationId;
}
