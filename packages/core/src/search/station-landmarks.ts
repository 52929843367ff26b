import type { StationGroup } from '../network/network';

const LANDMARKS_BY_STATION_ID: Record<string, string[]> = {
  A01: ["Ford's Theatre", 'Warner Theatre'],
  A03: ['Embassy Row', 'Phillips Collection'],
  A04: ['National Zoo'],
  A05: ['National Zoo'],
  A06: ['University of the District of Columbia'],
  A07: ['American University', 'National Cathedral'],
  A10: ['NIH', 'National Institutes of Health', 'Walter Reed'],
  A12: ['Pike & Rose'],
  B01: ['Capital One Arena', 'National Portrait Gallery'],
  B02: ['National Building Museum'],
  B03: ['Amtrak', 'MARC', 'VRE', 'US Capitol'],
  B05: ['Catholic University', 'National Shrine'],
  B35: ['Gallaudet University', 'Union Market'],
  C02: ['White House'],
  C03: ['White House', 'World Bank'],
  C04: ['George Washington University', 'Kennedy Center', 'Georgetown', 'Lincoln Memorial', 'State Department'],
  C05: ['Marine Corps War Memorial', 'Iwo Jima Memorial', 'Georgetown'],
  C06: ['Arlington National Cemetery'],
  C09: ['National Landing'],
  C13: ['Old Town Alexandria'],
  D01: ['Museum of American History', 'Museum of Natural History', 'Ronald Reagan Building'],
  D02: ['National Mall', 'Washington Monument', 'Holocaust Memorial Museum', 'Tidal Basin', 'Jefferson Memorial'],
  D03: ['Air and Space Museum', 'International Spy Museum'],
  D05: ['US Capitol', 'Capitol Hill', 'Library of Congress', 'Supreme Court'],
  D08: ['RFK Stadium'],
  E02: ['Howard University'],
  E09: ['UMD', 'University of Maryland'],
  F02: ['National Archives', 'National Gallery of Art'],
  F04: ['The Wharf', 'Arena Stage'],
  F05: ['Nationals Park', 'Nats Park', 'Audi Field'],
  G04: ['Northwest Stadium', 'FedExField'],
  K03: ['George Mason University'],
};

/** Lists well-known destinations near `group`. Several stations can share one. */
export function listStationLandmarks(group: StationGroup): string[] {
  return group.stationIds.flatMap(stationId => LANDMARKS_BY_STATION_ID[stationId] ?? []);
}
