import { EMPTY_SCHEDULE, getMinutesUntil } from '@pylon/core';
import { network } from '@pylon/core/test/network-fixture';
import { describe, expect, test } from 'vitest';
import { EMPTY_FORECAST } from '../../predictions/forecast';
import { listStationArrivals } from '../../predictions/station-arrivals';
import { buildReport, getTime } from '../../test/minimal-network';
import { createTestEngine } from '../../test/test-engine';

const TRIPS = [
  { id: 'running', departureSeconds: -60 },
  { id: 'silver', departureSeconds: 300, stops: 'ABCDG' },
  { id: 'orange', departureSeconds: 660 },
];

function formatArrivals(engine, query, seconds = 0) {
  return engine
    .listArrivals(seconds, query)
    .map(
      ({ kind, scheduledTripId, arrivalTime }) =>
        `${kind} ${scheduledTripId} ${getMinutesUntil(arrivalTime, getTime(seconds))}`
    );
}

function startEngine(overrides = {}) {
  const engine = createTestEngine({ trips: TRIPS });
  engine.applyReports(0, buildReport('B', overrides));
  return engine;
}

describe('listStationArrivals', () => {
  test('lists a live train once, without its timetable trip, and then the scheduled trains', () => {
    expect(formatArrivals(startEngine(), { stationId: 'D' })).toEqual([
      'live running 4',
      'scheduled silver 10',
      'scheduled orange 16',
    ]);
  });

  test('filters by line', () => {
    expect(formatArrivals(startEngine(), { stationId: 'D', lineId: 'SV' })).toEqual(['scheduled silver 10']);
  });

  test('omits a train that turns short of the station', () => {
    const engine = startEngine({ destinationStationId: 'C' });
    expect(formatArrivals(engine, { stationId: 'D', lineId: 'OR' })).toEqual(['scheduled orange 16']);
  });

  test('omits a cancelled trip', () => {
    const engine = startEngine();
    engine.applyTripUpdate({ scheduledTripId: 'silver', isCancelled: true });
    expect(formatArrivals(engine, { stationId: 'D' })).toEqual(['live running 4', 'scheduled orange 16']);
  });

  test('lists a train that ends at a terminal as an arrival, not as a departure', () => {
    const engine = startEngine({ direction: 2 });
    expect(engine.listArrivals(0, { stationId: 'A' })[0]).toMatchObject({ kind: 'live', endStationId: 'A' });
  });

  test('lists the timetable once the positions are older than 60 s', () => {
    const query = { stationId: 'D', lineId: 'OR' };
    expect(formatArrivals(startEngine(), query, 60)[0]).toBe('live running 3');
    expect(formatArrivals(startEngine(), query, 61)).toEqual(['scheduled running 4', 'scheduled orange 16']);
  });

  test('lists the timetable when the positions are empty during service', () => {
    const engine = createTestEngine({ trips: TRIPS });
    engine.applyReports(0);
    expect(formatArrivals(engine, { stationId: 'D', lineId: 'OR' })).toEqual([
      'scheduled running 5',
      'scheduled orange 17',
    ]);
  });

  test("lists the previous service day's 25:52 trip at 01:40", () => {
    const seconds = (17 * 60 + 40) * 60;
    const engine = createTestEngine({ trips: [{ id: 'last', departureSeconds: seconds + 12 * 60 }] });
    engine.applyReports(seconds);
    expect(formatArrivals(engine, { stationId: 'A' }, seconds)).toEqual(['scheduled last 12']);
  });

  test('lists both levels of Metro Center under either code', () => {
    const trains = [
      { lineId: 'RD', stopTimes: [{ stationId: 'A01', arrivalTime: getTime(60) }] },
      { lineId: 'OR', stopTimes: [{ stationId: 'C01', arrivalTime: getTime(120) }] },
    ];
    const sources = {
      forecast: { ...EMPTY_FORECAST, observationTime: getTime(0), trains },
      network,
      schedule: EMPTY_SCHEDULE,
    };
    for (const stationId of ['A01', 'C01']) {
      expect(listStationArrivals(sources, { stationId }, getTime(0))).toMatchObject([
        { lineId: 'RD' },
        { lineId: 'OR' },
      ]);
    }
  });
});
