import { listStationAliases, type Network, type StationGroup } from '@pylon/core';
import { normalizeAlertText } from './alert-text';

/** After a station's name, these make it a direction ("Vienna-bound") or a street ("Clarendon Boulevard"). */
const NON_STATION_SUFFIX = ' (?:bound|avenue|boulevard|drive|pike|road|street)\\b';

/** Lists the stations that `text` names, by current name or alias, in order of first mention. */
export function listMentionedStations(text: string, network: Network): StationGroup[] {
  const groupsByName = new Map(
    network.stationGroups.flatMap(group =>
      [group.name, ...listStationAliases(group)].map(name => [normalizeAlertText(name), group] as const)
    )
  );
  // Longest first, so that "Pentagon City" is not read as "Pentagon". A normalized name needs no escaping.
  const names = [...groupsByName.keys()].sort((first, second) => second.length - first.length);
  const mentionPattern = new RegExp(`\\b(${names.join('|')})\\b(${NON_STATION_SUFFIX})?`, 'g');
  const groups = [...normalizeAlertText(text).matchAll(mentionPattern)].flatMap(([, name = '', suffix]) =>
    suffix ? [] : (groupsByName.get(name) ?? [])
  );
  return [...new Set(groups)];
}
