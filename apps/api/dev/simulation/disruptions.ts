import { DAY_MS, formatIsoTime, HOUR_MS, MINUTE_MS, type Outage } from '@pylon/core';
import type { Incident } from '../../feeds/operator-feed';

/** Segments on which every train takes `ratio` times as long as the timetable says. */
const SLOWDOWNS = [
  // The cause of the Red Line alert.
  { fromId: 'A05', toId: 'A04', ratio: 1.35 },
  { fromId: 'A04', toId: 'A03', ratio: 1.75 },
  { fromId: 'A03', toId: 'A02', ratio: 2.5 },
  // No alert mentions these.
  { fromId: 'K01', toId: 'C05', ratio: 1.75 },
  { fromId: 'F03', toId: 'F04', ratio: 1.35 },
];

const OUTAGES: Pick<Outage, 'stationId' | 'unitType' | 'location'>[] = [
  { stationId: 'A03', unitType: 'elevator', location: 'Elevator between street and mezzanine' },
  { stationId: 'F01', unitType: 'elevator', location: 'Elevator between upper and lower platforms' },
  { stationId: 'K03', unitType: 'elevator', location: 'Elevator between mezzanine and platform to Vienna' },
  { stationId: 'B11', unitType: 'elevator', location: 'Garage elevator' },
  { stationId: 'C01', unitType: 'escalator', location: 'Escalator between upper and lower platforms' },
  { stationId: 'A09', unitType: 'escalator', location: 'Escalator between street and mezzanine' },
  { stationId: 'C08', unitType: 'escalator', location: 'Escalator between mezzanine and platform to Huntington' },
  { stationId: 'E04', unitType: 'escalator', location: 'Escalator between street and mezzanine' },
  { stationId: 'N02', unitType: 'escalator', location: 'Escalator between mezzanine and platform' },
];

export function getSlowdownRatio(fromId: string, toId: string): number {
  return SLOWDOWNS.find(slowdown => slowdown.fromId === fromId && slowdown.toId === toId)?.ratio ?? 1;
}

/** Dates the incidents shortly before `startTime`, when the simulation began. */
export function listIncidents(startTime: number): Incident[] {
  return [
    {
      id: 'simulated-signal-problem',
      description: 'Expect delays to Glenmont while crews repair a signal at Dupont Circle.',
      incidentType: 'Delay',
      lineIds: ['RD'],
      updateTime: startTime - 12 * MINUTE_MS,
    },
    {
      id: 'simulated-entrance-closure',
      description: 'The Half St entrance at Navy Yard is closed for repairs. Use the New Jersey Ave entrance.',
      incidentType: 'Alert',
      lineIds: ['GR'],
      updateTime: startTime - 3 * HOUR_MS,
    },
  ];
}

/** Spreads the outages over the days around `startTime`, when the simulation began. */
export function listOutages(startTime: number): Outage[] {
  return OUTAGES.map((outage, index) => ({
    ...outage,
    id: `${outage.unitType}-${outage.stationId}X01`,
    since: formatIsoTime(startTime - (index + 1) * 7 * HOUR_MS),
    estimatedReturn: index % 2 === 0 ? formatIsoTime(startTime + (index + 2) * DAY_MS) : null,
  }));
}
