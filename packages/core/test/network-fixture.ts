import { buildNetwork, type Line, type Station } from '../src';

// Metrorail's real topology with most intermediate stations removed. Every segment takes 2 minutes.

const STATION_NAMES: Record<string, string> = {
  A01_C01: 'Metro Center',
  A02: 'Farragut North',
  A03: 'Dupont Circle',
  A04: 'Woodley Park',
  A12: 'North Bethesda',
  A15: 'Shady Grove',
  B01_F01: 'Gallery Place',
  B02: 'Judiciary Sq',
  B03: 'Union Station',
  B04: 'Rhode Island Av',
  B06_E06: 'Fort Totten',
  B11: 'Glenmont',
  C04: 'Foggy Bottom-GWU',
  C05: 'Rosslyn',
  C06: 'Arlington Cemetery',
  C07: 'Pentagon',
  C10: 'Ronald Reagan Washington National Airport',
  C13: 'King St-Old Town',
  C15: 'Huntington',
  D02: 'Smithsonian',
  D03_F03: "L'Enfant Plaza",
  D08: 'Stadium-Armory',
  D09: 'Minnesota Av',
  D13: 'New Carrollton',
  E01: 'Mt Vernon Sq',
  E02: 'Shaw-Howard U',
  E10: 'Greenbelt',
  F02: 'Archives',
  F05: 'Navy Yard-Ballpark',
  F11: 'Branch Av',
  G01: 'Benning Rd',
  G05: 'Downtown Largo',
  J03: 'Franconia-Springfield',
  K04: 'Ballston-MU',
  K05: 'East Falls Church',
  K07: 'Dunn Loring',
  K08: 'Vienna',
  N02: 'Tysons',
  N06: 'Wiehle-Reston East',
  N10: 'Washington Dulles International Airport',
  N12: 'Ashburn',
};

export const SEGMENT_MINUTES = 2;

const TRUNK = 'C05 C04 C01 D02 D03 D08';

function buildLine(id: string, name: string, color: string, branches: string[]): Line {
  const stationOrder = branches.flatMap(branch => {
    const stationIds = branch.split(' ');
    const segmentMinutes = stationIds.slice(1).map(() => SEGMENT_MINUTES);
    return [
      { direction: 1 as const, stationIds, segmentMinutes },
      { direction: 2 as const, stationIds: [...stationIds].reverse(), segmentMinutes },
    ];
  });
  return { id, name, color, stationOrder };
}

export const lines: Line[] = [
  buildLine('RD', 'Red', '#C80F2D', ['A15 A12 A04 A03 A02 A01 B01 B02 B03 B04 B06 B11']),
  buildLine('OR', 'Orange', '#ED8B00', [`K08 K07 K05 K04 ${TRUNK} D09 D13`]),
  buildLine('BL', 'Blue', '#009CDE', [`J03 C13 C10 C07 C06 ${TRUNK} G01 G05`]),
  buildLine('GR', 'Green', '#00B140', ['F11 F05 F03 F02 F01 E01 E02 E06 E10']),
  buildLine('YL', 'Yellow', '#FFD100', ['C15 C13 C10 C07 F03 F02 F01 E01 E02 E06 E10']),
  buildLine('SV', 'Silver', '#919D9D', [
    `N12 N10 N06 N02 K05 K04 ${TRUNK} G01 G05`,
    `N12 N10 N06 N02 K05 K04 ${TRUNK} D09 D13`,
  ]),
];

export const stations: Station[] = Object.entries(STATION_NAMES).flatMap(([platformGroup, name]) =>
  platformGroup.split('_').map(id => ({
    id,
    name,
    lineIds: lines.filter(line => line.stationOrder.some(order => order.stationIds.includes(id))).map(line => line.id),
    lat: 38.9,
    lon: -77,
    isTransfer: platformGroup !== id || ['K05', 'C05', 'C07', 'C13', 'D08'].includes(id),
    platformGroup,
  }))
);

export const network = buildNetwork(stations, lines);
