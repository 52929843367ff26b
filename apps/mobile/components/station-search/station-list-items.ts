import { listLineStationGroups, type Network, type StationMatch } from '@pylon/core';

export type StationListItem = { key: string } & (
  { kind: 'line'; lineId: string } | ({ kind: 'station' } & StationMatch)
);

/** Lists the line `lineId`, or by default every line, followed by its stations. */
export function listItemsByLine(network: Network, lineId?: string): StationListItem[] {
  const lines = network.lines.filter(line => lineId === undefined || line.id === lineId);
  return lines.flatMap((line): StationListItem[] => [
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
