import { listLineStationGroups, type Network, type StationMatch } from '@pylon/core';

export type StationListItem = { key: string } & (
  { kind: 'line'; lineId: string } | ({ kind: 'station' } & StationMatch)
);

/** Lists each line followed by its stations, so that a station appears under every line that serves it. */
export function listItemsByLine(network: Network): StationListItem[] {
  return network.lines.flatMap((line): StationListItem[] => [
    { kind: 'line', key: line.id, lineId: line.id },
    ...listLineStationGroups(network, line).map((group): StationListItem => ({
      kind: 'station',
      key: `${line.id} ${group.id}`,
      group,
      matchedText: null,
    })),
  ]);
}

export function listMatchItems(matches: StationMatch[]): StationListItem[] {
  return matches.map(match => ({ ...match, kind: 'station', key: match.group.id }));
}
