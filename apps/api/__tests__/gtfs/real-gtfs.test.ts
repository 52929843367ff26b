import { readFile } from 'node:fs/promises';
import { gzipSync } from 'node:zlib';
import { buildNetwork } from '@pylon/core';
import { beforeAll, describe, expect, test } from 'vitest';
import { parseGtfs } from '../../gtfs/parse-gtfs';
import { buildTimetable } from '../../gtfs/timetable';
import { getWmataDataPath, hasWmataData } from '../../test/wmata-data';

const formatTerminals = ({ stationIds }) => `${stationIds[0]}>${stationIds.at(-1)}`;

describe.skipIf(!hasWmataData).each([
  {
    fileName: 'rail-2026-03-10.zip',
    secondDate: '2026-03-11',
    weekday: '2026-03-11',
    rushHourPlusTrips: ['D08>N12', 'D08>N12'],
  },
  { fileName: 'rail-2026-10-22.zip', secondDate: '2026-10-23', weekday: '2026-10-28', rushHourPlusTrips: [] },
])("WMATA's $fileName", ({ fileName, secondDate, weekday, rushHourPlusTrips }) => {
  let gtfs;
  beforeAll(async () => {
    gtfs = await parseGtfs(await readFile(getWmataDataPath(`gtfs/${fileName}`)));
  });

  test('has 102 station codes in 98 groups', () => {
    expect(gtfs.stations).toHaveLength(102);
    expect(buildNetwork(gtfs.stations, gtfs.lines).stationGroups).toHaveLength(98);
  });

  test.each([
    ['RD', ['A15>B11', 'B11>A15']],
    ['OR', ['D13>K08', 'K08>D13']],
    ['BL', ['G05>J03', 'J03>G05']],
    ['GR', ['E10>F11', 'F11>E10']],
    ['YL', ['C15>E10', 'E10>C15']],
    ['SV', ['D13>N12', 'G05>N12', 'N12>D13', 'N12>G05']],
  ])('gives %s the branches %j', (lineId, branches) => {
    const { stationOrder } = gtfs.lines.find(line => line.id === lineId);
    expect(stationOrder.map(formatTerminals).sort()).toEqual(branches);
  });

  test(`has ${rushHourPlusTrips.length} Rush Hour Plus trips on ${weekday}`, () => {
    const trips = gtfs.trips.filter(
      trip => trip.isRushHourPlus && gtfs.serviceIdsByDate[weekday].includes(trip.serviceId)
    );
    expect(trips.map(trip => formatTerminals(gtfs.patterns[trip.patternIndex]))).toEqual(rushHourPlusTrips);
  });

  test.each([
    ['Metro Center', 'A01', 'C01', [233, 259]],
    ['Gallery Place', 'B01', 'F01', [282, 324]],
    ["L'Enfant Plaza", 'D03', 'F03', [266, 812]],
  ])('gives the step-free times between the levels of %s', (_, fromId, toId, expectedSeconds) => {
    const transfers = gtfs.transfers.filter(
      transfer => transfer.fromStationId === fromId && transfer.toStationId === toId
    );
    expect(new Set(transfers.map(transfer => transfer.stepFreeSeconds))).toEqual(new Set(expectedSeconds));
  });

  test('fits 9 days of timetable in 60 KB compressed', () => {
    const timetable = buildTimetable(gtfs, Date.parse(`${secondDate}T16:00:00Z`));
    expect(timetable.serviceDays).toHaveLength(9);
    expect(gzipSync(JSON.stringify(timetable)).length).toBeLessThanOrEqual(60_000);
  });
});
