import type { Network, StationGroup } from '../network/network';
import { listStationAliases } from './station-aliases';
import { listStationLandmarks } from './station-landmarks';
import { listSpellings, normalizeStationText, splitWords } from './station-text';

/** A text by which a station can be found. */
interface SearchTerm {
  group: StationGroup;
  text: string;
  kind: 'name' | 'alias' | 'landmark' | 'code';
  /** The normalized text without spaces, so that "courthouse" finds Court House and "mc lean" finds McLean. */
  joinedText: string;
  /** Every spelling of every word, each preceded by a space. */
  spellings: string;
}

interface SearchQuery {
  /** The words without spaces, as typed and normalized: "st" can begin "Stadium" or stand for "Street". */
  joinedTexts: string[];
  /** The words as typed, each preceded by a space. */
  wordPrefixes: string[];
}

export interface StationSearchIndex {
  /** In alphabetical order of station name. */
  terms: SearchTerm[];
}

export interface StationMatch {
  group: StationGroup;
  /** The alias, landmark or code that matched, or null if the station's name did. */
  matchedText: string | null;
}

type MatchType = 'exact' | 'prefix' | 'words';

/** Lower is better. A code matches only in full, since its first letter means nothing to a rider. */
const RANKS: Record<SearchTerm['kind'], Partial<Record<MatchType, number>>> = {
  name: { exact: 0, prefix: 2, words: 3 },
  code: { exact: 1 },
  alias: { exact: 1, prefix: 5, words: 6 },
  landmark: { exact: 4, prefix: 7, words: 8 },
};

function buildSearchTerm(group: StationGroup, text: string, kind: SearchTerm['kind']): SearchTerm {
  const words = normalizeStationText(text).split(' ');
  return { group, text, kind, joinedText: words.join(''), spellings: ` ${words.flatMap(listSpellings).join(' ')}` };
}

export function buildStationSearchIndex(network: Network): StationSearchIndex {
  const groups = [...network.stationGroups].sort((first, second) => first.name.localeCompare(second.name, 'en'));
  const terms = groups.flatMap(group => [
    buildSearchTerm(group, group.name, 'name'),
    ...listStationAliases(group).map(alias => buildSearchTerm(group, alias, 'alias')),
    ...listStationLandmarks(group).map(landmark => buildSearchTerm(group, landmark, 'landmark')),
    ...group.stationIds.map(stationId => buildSearchTerm(group, stationId, 'code')),
  ]);
  return { terms };
}

function parseQuery(text: string): SearchQuery {
  const words = splitWords(text);
  return {
    joinedTexts: [words.join(''), normalizeStationText(text).replaceAll(' ', '')],
    wordPrefixes: words.map(word => ` ${word}`),
  };
}

function findMatchType(term: SearchTerm, query: SearchQuery): MatchType | undefined {
  if (query.joinedTexts.includes(term.joinedText)) return 'exact';
  if (query.joinedTexts.some(text => term.joinedText.startsWith(text))) return 'prefix';
  if (query.wordPrefixes.every(prefix => term.spellings.includes(prefix))) return 'words';
  return undefined;
}

/** Lists the stations that match `queryText`, best first and then by name. A blank query lists every station. */
export function searchStations(index: StationSearchIndex, queryText: string): StationMatch[] {
  const query = parseQuery(queryText);
  const matches = new Map<StationGroup, { firstTerm: SearchTerm; rank: number }>();
  for (const term of index.terms) {
    const matchType = findMatchType(term, query);
    const rank = matchType && RANKS[term.kind][matchType];
    if (rank === undefined) continue;

    const match = matches.get(term.group);
    if (match) match.rank = Math.min(match.rank, rank);
    else matches.set(term.group, { firstTerm: term, rank });
  }
  return [...matches.values()]
    .sort((first, second) => first.rank - second.rank)
    .map(({ firstTerm: { group, kind, text } }) => ({ group, matchedText: kind === 'name' ? null : text }));
}
