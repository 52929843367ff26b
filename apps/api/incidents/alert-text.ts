import { normalizeStationText } from '@pylon/core';

export const FACILITY_PATTERN =
  /\b(entrance|elevator|escalator|mezzanine|faregate|garage|parking|restroom|bus bay)s?\b/;

const POSSESSIVE_SUFFIX = /['’]s\b/gi;

/** A period after an abbreviation, as in "Mt. Vernon", does not end a sentence. */
const CLAUSE_BOUNDARY = /(?<!\b(?:mt|ft|st|sq|ave?|rd|blvd|[nsew]))\.\s|[;!\n]|\bbut\b/i;

/** Reduces `text` to unabbreviated lower-case words, the form that every pattern in this directory matches. */
export function normalizeAlertText(text: string): string {
  return normalizeStationText(text.replace(POSSESSIVE_SUFFIX, ''));
}

/** Splits `text` into normalized clauses, each of which makes one statement. */
export function splitClauses(text: string): string[] {
  return text.split(CLAUSE_BOUNDARY).map(normalizeAlertText);
}

export function matchesAny(normalizedText: string, patterns: RegExp[]): boolean {
  return patterns.some(pattern => pattern.test(normalizedText));
}
