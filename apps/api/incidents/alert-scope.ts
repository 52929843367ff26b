import type { Network } from '@pylon/core';
import type { Incident } from '../feeds/operator-feed';
import { FACILITY_PATTERN, matchesAny, normalizeAlertText, splitClauses } from './alert-text';
import { listMentionedStations } from './station-mentions';

const STATION_NOTICE_PATTERNS = [FACILITY_PATTERN, /\b(bypass|skip)/, /\b(not|now) (stop|stopping|serve|serving)\b/];

/** Effects that travel along the line, and ranges, which include stations that the text does not name. */
const LINE_NOTICE_PATTERNS = [
  /\b(delay|single track|suspended|offload|every \d)/,
  /\b(run|running|operate|operating)\b/,
  /\b(between|btwn|from|through|thru|beyond|(north|south|east|west) of)\b/,
];

const SYSTEM_WIDE_PATTERN = /\b(all (rail )?lines|system ?wide)\b/;

/** "Use the Orange Line instead" names a line that is not affected. */
const ALTERNATIVE_ADVICE_PATTERN = /\b(use|take|transfer to)\b.*/;

/** Returns `LinesAffected`; if that is empty, the lines that the text names, or else those of the stations it names. */
export function listAffectedLineIds({ lineIds, description }: Incident, network: Network): string[] {
  if (lineIds.length > 0) return lineIds;
  if (SYSTEM_WIDE_PATTERN.test(normalizeAlertText(description))) return [];
  const mentionedLineIds = listMentionedLineIds(description, network);
  if (mentionedLineIds.length > 0) return mentionedLineIds;
  return [...new Set(listMentionedStations(description, network).flatMap(group => group.lineIds))];
}

/** Lists the stations to which a notice is confined. Uncertain text gives none, and so applies to the whole line. */
export function listAffectedStationIds(description: string, lineIds: string[], network: Network): string[] {
  const normalizedText = normalizeAlertText(description);
  if (!matchesAny(normalizedText, STATION_NOTICE_PATTERNS)) return [];
  if (matchesAny(normalizedText, LINE_NOTICE_PATTERNS)) return [];
  return listMentionedStations(description, network)
    .filter(group => group.lineIds.some(lineId => lineIds.includes(lineId)))
    .flatMap(group => group.stationIds);
}

/** Reads phrases such as "Red Line" and "Blue, Orange and Silver lines", but not "Silver Spring". */
function listMentionedLineIds(description: string, network: Network): string[] {
  const namePattern = network.lines.map(line => normalizeAlertText(line.name)).join('|');
  const phrasePattern = new RegExp(`\\b((${namePattern}) (and |or )?)+lines?\\b`, 'g');
  const words = splitClauses(description)
    .flatMap(clause => clause.replace(ALTERNATIVE_ADVICE_PATTERN, '').match(phrasePattern) ?? [])
    .flatMap(phrase => phrase.split(' '));
  return network.lines.filter(line => words.includes(normalizeAlertText(line.name))).map(line => line.id);
}
