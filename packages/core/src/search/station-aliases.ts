import type { StationGroup } from '../network/network';

/** Spellings that `normalizeStationText` makes equal are listed once. */
const ALIASES_BY_STATION_ID: Record<string, string[]> = {
  A03: ['Dupont'],
  A04: ['Woodley Park-Zoo/Adams Morgan'],
  A06: ['Van Ness'],
  A07: ['Tenleytown'],
  A11: ['Grosvenor'],
  A12: ['White Flint'],
  B01: ['Gallery Place-Chinatown'],
  B04: ['Rhode Island Avenue-Brentwood'],
  B05: ['Brookland'],
  B35: ['NoMa', 'NoMa-Gallaudet', 'New York Avenue-Florida Avenue-Gallaudet U'],
  C02: ['McPherson'],
  C04: ['Foggy Bottom'],
  C10: ['National Airport', 'Reagan National Airport', 'DCA'],
  C11: ['Potomac Yard-VT'],
  C13: ['King Street'],
  D03: ["L'Enfant"],
  D04: ['Federal Center'],
  E01: ['Mt Vernon', 'Mt Vernon Sq 7th St-Convention Center'],
  E02: ['Shaw', 'Shaw-Howard'],
  E03: ['U Street/African-American Civil War Memorial/Cardozo'],
  E05: ['Georgia Avenue'],
  E08: ["Prince George's Plaza", 'PG Plaza'],
  E09: ['College Park'],
  F02: ['Archives-Navy Memorial-Penn Quarter'],
  F04: ['Waterfront-SEU'],
  F05: ['Navy Yard'],
  G03: ['Addison Road-Seat Pleasant'],
  G05: ['Largo', 'Largo Town Center'],
  J02: ['Van Dorn'],
  J03: ['Franconia'],
  K03: ['Virginia Square'],
  K04: ['Ballston'],
  K05: ['EFC'],
  K06: ['West Falls Church-VT/UVA', 'WFC'],
  K07: ['Dunn Loring-Merrifield'],
  K08: ['Vienna/Fairfax-GMU'],
  N02: ['Tysons Corner'],
  N06: ['Wiehle', 'Wiehle Avenue'],
  N10: ['Dulles', 'Dulles Airport', 'Dulles International Airport', 'IAD'],
};

/**
 * Lists the names of `group` other than its current one: official long and short forms, abbreviations and former
 * names. Each identifies this station alone, so it can be recognized in running text. Landmarks are not included.
 */
export function listStationAliases(group: StationGroup): string[] {
  return group.stationIds.flatMap(stationId => ALIASES_BY_STATION_ID[stationId] ?? []);
}
