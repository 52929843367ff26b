import type { LineIdentity } from '../../gtfs/lines';

export const LINE_IDENTITIES: LineIdentity[] = [
  { id: 'RD', name: 'Red', color: '#C80F2D' },
  { id: 'OR', name: 'Orange', color: '#ED8B00' },
  { id: 'BL', name: 'Blue', color: '#009CDE' },
  { id: 'GR', name: 'Green', color: '#00B140' },
  { id: 'YL', name: 'Yellow', color: '#FFD100' },
  { id: 'SV', name: 'Silver', color: '#919D9D' },
];

// Sections of track in direction 1. Each station has the median observed seconds to the next, including dwell.
const SHADY_GROVE = { A15: 300, A14: 180, A13: 130, A12: 140, A11: 190, A10: 130, A09: 150, A08: 110, A07: 150 };
const RED_CORE = { A06: 100, A05: 100, A04: 130, A03: 90, A02: 130, A01: 70, B01: 90, B02: 110, B03: 120 };
const GLENMONT = { B35: 140, B04: 120, B05: 150, B06: 170, B07: 150, B08: 190, B09: 170, B10: 210, B11: 0 };
const ASHBURN = { N12: 270, N11: 310, N10: 240, N09: 180, N08: 150, N07: 140 };
const TYSONS = { N06: 400, N04: 100, N03: 120, N02: 100, N01: 360 };
const VIENNA = { K08: 230, K07: 200, K06: 190 };
const BALLSTON = { K05: 230, K04: 100, K03: 90, K02: 90, K01: 150 };
const WEST_TRUNK = { C05: 150, C04: 100, C03: 90, C02: 100, C01: 80, D01: 90, D02: 90 };
const TRUNK = { ...WEST_TRUNK, D03: 80, D04: 90, D05: 90, D06: 100, D07: 120 };
const NEW_CARROLLTON = { D08: 240, D09: 120, D10: 160, D11: 170, D12: 170, D13: 0 };
const LARGO = { D08: 260, G01: 150, G02: 120, G03: 150, G04: 170, G05: 0 };
const FRANCONIA = { J03: 320, J02: 320 };
const HUNTINGTON = { C15: 100, C14: 110 };
const NATIONAL_AIRPORT = { C13: 100, C12: 160, C11: 190, C10: 100, C09: 110, C08: 100 };
const ARLINGTON_CEMETERY = { C07: 160, C06: 140 };
const POTOMAC_BRIDGE = { C07: 280 };
const BRANCH_AVENUE = { F11: 190, F10: 170, F09: 150, F08: 150, F07: 150, F06: 150, F05: 100, F04: 130 };
const GREEN_CORE = { F03: 100, F02: 80, F01: 100, E01: 90 };
const GREENBELT = { E02: 90, E03: 130, E04: 140, E05: 170, E06: 210, E07: 170, E08: 210, E09: 240, E10: 0 };

/** Runs in both directions around the clock. */
export interface SimulatedRoute {
  lineId: string;
  sections: Record<string, number>[];
  /** A divisor of 60, so that every hour has the same timetable. */
  headwayMinutes: number;
  /** The minute of the hour at which a train leaves the route's timing point. It spaces lines on shared track. */
  phaseMinutes: number;
  isRushHourPlus?: boolean;
}

/** Metro Center for the Red Line, and L'Enfant Plaza for the others. */
export const TIMING_POINT_IDS = ['A01', 'D03', 'F03'];

export const ROUTES: SimulatedRoute[] = [
  { lineId: 'RD', headwayMinutes: 6, phaseMinutes: 0, sections: [SHADY_GROVE, RED_CORE, GLENMONT] },
  { lineId: 'OR', headwayMinutes: 10, phaseMinutes: 0, sections: [VIENNA, BALLSTON, TRUNK, NEW_CARROLLTON] },
  {
    lineId: 'BL',
    headwayMinutes: 10,
    phaseMinutes: 8,
    sections: [FRANCONIA, NATIONAL_AIRPORT, ARLINGTON_CEMETERY, TRUNK, LARGO],
  },
  { lineId: 'GR', headwayMinutes: 10, phaseMinutes: 8, sections: [BRANCH_AVENUE, GREEN_CORE, GREENBELT] },
  {
    lineId: 'YL',
    headwayMinutes: 20,
    phaseMinutes: 3,
    sections: [HUNTINGTON, NATIONAL_AIRPORT, POTOMAC_BRIDGE, GREEN_CORE, GREENBELT],
  },
  {
    lineId: 'YL',
    headwayMinutes: 20,
    phaseMinutes: 13,
    sections: [HUNTINGTON, NATIONAL_AIRPORT, POTOMAC_BRIDGE, GREEN_CORE],
  },
  { lineId: 'SV', headwayMinutes: 20, phaseMinutes: 2, sections: [ASHBURN, TYSONS, BALLSTON, TRUNK, LARGO] },
  { lineId: 'SV', headwayMinutes: 20, phaseMinutes: 12, sections: [ASHBURN, TYSONS, BALLSTON, TRUNK, NEW_CARROLLTON] },
  {
    lineId: 'SV',
    headwayMinutes: 20,
    phaseMinutes: 4,
    sections: [TYSONS, BALLSTON, TRUNK, NEW_CARROLLTON],
    isRushHourPlus: true,
  },
];
