import { lines, stations } from '@pylon/core/test/network-fixture';
import { describe, expect, test } from 'vitest';
import { buildGtfsTables, importGtfsTables } from '../../test/gtfs-fixture';

const TABLES = buildGtfsTables({ dayCount: 1, trips: [{ lineId: 'RD', stationIds: ['A03', 'A02', 'A01'] }] });

/** Each row is `arrival_time,departure_time,stop_id,stop_sequence,pickup_type,drop_off_type`. */
function importStopTimes(...rows) {
  const header = 'trip_id,arrival_time,departure_time,stop_id,stop_sequence,pickup_type,drop_off_type';
  return importGtfsTables({ ...TABLES, 'stop_times.txt': [header, ...rows.map(row => `1000_1,${row}`)].join('\n') });
}

describe('parseGtfs', () => {
  test('derives the stations, with their lines, groups and transfer flags', async () => {
    const gtfs = await importGtfsTables(buildGtfsTables());
    expect(new Set(gtfs.stations)).toEqual(new Set(stations));
  });

  test('derives the lines, with their branches and segment times', async () => {
    const gtfs = await importGtfsTables(buildGtfsTables());
    const ignoreBranchOrder = line => ({ ...line, stationOrder: new Set(line.stationOrder) });
    expect(gtfs.lines.map(ignoreBranchOrder)).toEqual(lines.map(ignoreBranchOrder));
  });

  test('reads every field of a trip', async () => {
    expect((await importGtfsTables(TABLES)).trips).toEqual([
      {
        tripId: '1000_1',
        scheduledTripId: '1000',
        serviceId: 'daily',
        patternIndex: 0,
        startSeconds: 43_200,
        blockId: '100',
        isRushHourPlus: false,
      },
    ]);
  });

  test('shares one pattern between trips with the same timing', async () => {
    const trips = [0, 600].map(startSeconds => ({ lineId: 'RD', stationIds: ['A03', 'A02'], startSeconds }));
    expect((await importGtfsTables(buildGtfsTables({ trips }))).patterns).toHaveLength(1);
  });

  test('orders stops by stop_sequence, which need not be consecutive', async () => {
    const { patterns } = await importStopTimes('8:02:00,8:02:30,PF_A02_C,10,,', '8:00:00,8:00:00,PF_A03_C,9,,');
    expect(patterns).toMatchObject([
      { stationIds: ['A03', 'A02'], arrivalOffsets: [0, 120], departureOffsets: [0, 150] },
    ]);
  });

  test('reads times after 24:00:00', async () => {
    const { trips } = await importStopTimes('25:50:00,25:50:00,PF_A03_C,1,,', '25:52:00,25:52:00,PF_A02_C,2,,');
    expect(trips[0].startSeconds).toBe(93_000);
  });

  test('omits a stop at which riders can neither board nor alight', async () => {
    const { patterns } = await importStopTimes(
      '8:00:00,8:00:00,PF_A03_C,1,0,1',
      '8:02:00,8:02:00,PF_A02_C,2,1,1',
      '8:04:00,8:04:00,PF_A01_C,3,1,0'
    );
    expect(patterns[0].stationIds).toEqual(['A03', 'A01']);
  });

  test('omits a shuttle bus, whose direction and intermediate times are optional', async () => {
    const { trips } = await importGtfsTables({
      ...TABLES,
      'routes.txt': `${TABLES['routes.txt']}SHUTTLE,3,`,
      'trips.txt': `${TABLES['trips.txt']}SHUTTLE,daily,bus,,`,
      'stop_times.txt': `${TABLES['stop_times.txt']}bus,8:00:00,8:00:00,PF_A03_C,1\nbus,,,PF_A02_C,2\nbus,8:20:00,8:20:00,PF_A01_C,3`,
    });
    expect(trips.map(trip => trip.tripId)).toEqual(['1000_1']);
  });

  test.each([
    ['an unknown rail route as the last line', 'Pink', ['RD', 'PINK']],
    ['no line for the non-revenue route', 'NR', ['RD']],
  ])('imports %s', async (_, routeId, expectedLineIds) => {
    const trips = [routeId, 'RD'].map(lineId => ({ lineId, stationIds: ['A03', 'A02'] }));
    const routes = `route_id,route_type\n${routeId},1\nRED,1`;
    const gtfs = await importGtfsTables({ ...buildGtfsTables({ trips }), 'routes.txt': routes });
    expect(gtfs.lines.map(line => line.id)).toEqual(expectedLineIds);
  });

  test('changes the version when a table changes', async () => {
    const changedGtfs = await importGtfsTables({ ...TABLES, 'feed_info.txt': undefined });
    expect(changedGtfs.version).not.toBe((await importGtfsTables(TABLES)).version);
  });

  test.each([
    ['trips.txt', 'RED', 'PINK', 'row 2: route_id PINK is not in routes.txt'],
    ['trips.txt', ',0,', ',,', 'row 2: a rail trip needs direction_id'],
    ['trips.txt', /RED.*/, '$&\n$&', 'row 3: trip_id 1000_1 is repeated'],
    ['stop_times.txt', '12:02:00', '12:62:00', 'row 3: arrival_time: expected HH:MM:SS'],
    ['stop_times.txt', '12:02:00', '', 'row 3: a rail stop needs arrival_time and departure_time'],
    ['stop_times.txt', 'PF_A02_C', 'PF_Z99_C', 'row 3: stop_id PF_Z99_C is not a platform'],
    ['stop_times.txt', '12:02:00', '11:59:00', 'goes back in time at stop_sequence 2 of trip 1000_1'],
    ['stop_times.txt', '12:02:00', '12:03:00', 'goes back in time at stop_sequence 2 of trip 1000_1'],
    ['stop_times.txt', 'PF_A02_C,2', 'PF_A02_C,1', 'repeats or goes back in time at stop_sequence 1'],
    ['stops.txt', 'STN_A03,', 'STN_Z99,', 'gives PF_A03_C no parent_station'],
  ])('rejects %s with %s changed to %j', async (fileName, original, replacement, message) => {
    const tables = { ...TABLES, [fileName]: TABLES[fileName].replace(original, replacement) };
    await expect(importGtfsTables(tables)).rejects.toThrow(message);
  });

  test('rejects a feed without rail trips', async () => {
    await expect(importStopTimes()).rejects.toThrow('GTFS feed has no rail trips');
  });
});
