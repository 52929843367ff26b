import { buildNetwork, SECOND_MS, timetableSchema } from '@pylon/core';
import { describe, expect, test } from 'vitest';
import { createSimulatedFeed } from '../../../dev/simulation/simulated-feed';
import { buildTimetable } from '../../../gtfs/timetable';

const NOON_TIME = Date.parse('2027-01-07T12:00:00-05:00');

const createFeedAt = time => createSimulatedFeed({ clock: () => time });
const listTrainsAt = async time => (await createFeedAt(time).fetchTrainPositions()).rows;

describe.each([
  ['at noon', NOON_TIME],
  ['just after midnight', Date.parse('2027-01-08T00:05:00-05:00')],
  ['as daylight saving begins', Date.parse('2027-03-13T23:30:00-05:00')],
  ['as daylight saving ends', Date.parse('2026-11-01T00:45:00-04:00')],
])('the simulation %s', (_, time) => {
  test('runs trains to every terminal of every line', async () => {
    const trains = await listTrainsAt(time);
    const destinations = new Set(trains.map(train => `${train.lineId}>${train.destinationStationId}`));
    expect([...destinations].sort().join(' ')).toBe(
      'BL>G05 BL>J03 GR>E10 GR>F11 OR>D13 OR>K08 RD>A15 RD>B11 SV>D13 SV>G05 SV>N06 SV>N12 YL>C15 YL>E01 YL>E10'
    );
  });

  test('gives each train its own id', async () => {
    const trains = await listTrainsAt(time);
    expect(new Set(trains.map(train => train.operatorTrainId)).size).toBe(trains.length);
  });

  test('starts every trip when the timetable says', async () => {
    const feed = createFeedAt(time);
    const gtfs = await feed.fetchGtfs();
    const scheduledDepartures = new Set(
      buildTimetable(gtfs, time).serviceDays.flatMap(({ serviceIds, startsAt }) =>
        gtfs.trips
          .filter(trip => serviceIds.includes(trip.serviceId))
          .map(trip => `${trip.tripId} ${Date.parse(startsAt) + trip.startSeconds * SECOND_MS}`)
      )
    );
    const { rows } = await feed.fetchTripUpdates();
    const departures = rows.map(update => `${update.tripId} ${update.stopTimeUpdates[0].time}`);
    expect(departures.filter(departure => !scheduledDepartures.has(departure))).toEqual([]);
  });

  test('runs a Rush Hour Plus train', async () => {
    const feed = createFeedAt(time);
    const tripIds = (await feed.fetchGtfs()).trips.filter(trip => trip.isRushHourPlus).map(trip => trip.tripId);
    const { rows } = await feed.fetchTripUpdates();
    expect(rows.filter(update => update.operatorTrainId && tripIds.includes(update.tripId))).not.toEqual([]);
  });
});

describe('the simulation', () => {
  const feed = createFeedAt(NOON_TIME);

  test('serves 102 station codes in 98 groups', async () => {
    const { stations, lines } = await feed.fetchGtfs();
    expect(stations.filter(station => station.lineIds.length > 0)).toHaveLength(102);
    expect(buildNetwork(stations, lines).stationGroups).toHaveLength(98);
  });

  test('has a valid timetable for the week ahead', async () => {
    const timetable = timetableSchema.parse(buildTimetable(await feed.fetchGtfs(), NOON_TIME));
    expect(timetable.serviceDays.at(-1).date).toBe('2027-01-14');
  });

  test('has step-free transfer times', async () => {
    expect((await feed.fetchGtfs()).transfers).toContainEqual({
      fromStationId: 'C01',
      fromDirection: 1,
      toStationId: 'A01',
      toDirection: 2,
      stepFreeSeconds: 259,
    });
  });

  test('has elevator and escalator outages', async () => {
    const { rows } = await feed.fetchOutages();
    expect(new Set(rows.map(outage => outage.unitType))).toEqual(new Set(['elevator', 'escalator']));
  });

  test("uses none of WMATA's circuit ids", async () => {
    const { rows } = await feed.fetchStandardRoutes();
    expect(Math.min(...rows.flatMap(route => route.circuits.map(circuit => circuit.circuitId)))).toBeGreaterThan(9999);
  });

  test('never has two trains on one circuit', async () => {
    for (let seconds = 0; seconds < 3600; seconds += 10) {
      const circuitIds = (await listTrainsAt(NOON_TIME + seconds * SECOND_MS)).map(train => train.circuitId);
      expect(circuitIds.filter((circuitId, index) => circuitIds.indexOf(circuitId) !== index)).toEqual([]);
    }
  });
});
