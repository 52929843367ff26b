import { describe, expect, test } from 'vitest';
import { formatConnectionWait, getMinutesUntil } from '../../src';
import { getTestTime } from '../../test/builders';
import { formatLegs } from '../../test/route-format';
import { ORANGE_1, RED_1, RED_2, TestRide } from '../../test/test-ride';

describe('position', () => {
  test.each([
    [2, 'K08', false, 9],
    [6, 'K07', false, 9],
    [7, 'K07', true, 8],
    [18, 'A01', false, 3],
    [28, 'B03', true, 0],
  ])('at minute %i the stop is %s', (minute, stationId, isAtStop, remainingStopCount) => {
    expect(new TestRide().pollUntil(minute).progress).toMatchObject({
      stop: { stationId },
      isAtStop,
      remainingStopCount,
    });
  });

  test('each remaining stop has its arrival time', () => {
    const stops = new TestRide().pollUntil(14).progress.legs.flatMap(leg => leg.remainingStops);

    expect(stops.map(stop => `${stop.stationId} ${getMinutesUntil(stop.arrivalTime, getTestTime(14))}`)).toEqual([
      'C04 1',
      'C01 3',
      'B01 10',
      'B02 12',
      'B03 14',
    ]);
  });

  test('the trip and each leg have an arrival time', () => {
    expect(new TestRide().pollUntil(14).progress).toMatchObject({
      arrivalTime: getTestTime(28),
      legs: [{ arrivalTime: getTestTime(17) }, { arrivalTime: getTestTime(28) }],
    });
  });

  test('the rest of the trip begins at the station last reached', () => {
    expect(formatLegs(new TestRide().pollUntil(14).progress.remainingLegs)).toBe('OR C05 C01, RD A01 B03');
  });
});

describe('stale data', () => {
  function getOfflineProgress(minute: number) {
    const ride = new TestRide().pollUntil(8);
    ride.isOnline = false;
    return ride.pollUntil(minute).progress;
  }

  test('data is stale after 60 s', () => {
    expect([9, 9.25].map(minute => getOfflineProgress(minute).isStale)).toEqual([false, true]);
  });

  test.each([
    [12, 'onboard', 'C05'],
    [18, 'transferring', 'A01'],
    [25, 'onboard', 'B02'],
    [40, 'onboard', 'B03'],
  ])('at minute %i the expected times put the rider %s, with the stop %s', (minute, phase, stationId) => {
    expect(getOfflineProgress(minute)).toMatchObject({ phase, stop: { stationId } });
  });

  test('the live connection is remembered', () => {
    expect(getOfflineProgress(12).legs[1]?.connection).toMatchObject({ departure: { trainId: 'R1' }, waitMinutes: 3 });
  });

  test('a departure that is too far ahead to poll for is not stale', () => {
    const ride = new TestRide({
      timetable: { 'OR K08 D13': ['15:00'] },
      selection: { kind: 'planned', departureTime: getTestTime(180) },
    });

    expect(ride.resumeAt(30).progress).toMatchObject({ state: 'waiting', isStale: false });
  });
});

describe('connection', () => {
  function getConnection(delayMinutes: number) {
    const ride = new TestRide().pollUntil(10);
    ride.runs = [{ ...ORANGE_1, startMinute: ORANGE_1.startMinute + delayMinutes }, RED_1, RED_2];
    return ride.pollUntil(10.25).progress.legs[1]!.connection!;
  }

  test('a first leg that slips 2 min shortens the wait', () => {
    expect([0, 2].map(getConnection).map(formatConnectionWait)).toEqual([
      'Wait 3 min – hurry',
      'Wait 1 min – may miss',
    ]);
  });

  test('a connection that the rider may miss comes with the next train', () => {
    expect(getConnection(2).nextDeparture?.trainId).toBe('R2');
  });

  test('without a live train, the wait comes from the timetable', () => {
    const ride = new TestRide({ runs: [ORANGE_1], timetable: { 'RD A15 B11': ['12:14'] } });

    expect(ride.progress.legs[1]?.connection).toMatchObject({ departure: { kind: 'scheduled' }, waitMinutes: 5 });
  });

  test('the wait is no longer shown after boarding', () => {
    expect(new TestRide().pollUntil(23).progress.legs[1]?.connection).toBeUndefined();
  });
});

describe('last train', () => {
  function startLastRide() {
    const runs = [{ ...ORANGE_1, scheduledTripId: 'OR K08 D13 12:05' }, RED_1];
    return new TestRide({ runs, timetable: { 'OR K08 D13': ['12:05'], 'RD A15 B11': ['12:12'] } });
  }

  test('the last train that completes the trip is marked until the rider boards', () => {
    const warnings = [4, 6].map(minute => startLastRide().pollUntil(minute).progress.lastTrainWarning);

    expect(warnings).toEqual([{ kind: 'lastTrain' }, undefined]);
  });

  test('a delay past the last connection raises a warning during the ride', () => {
    const ride = startLastRide().pollUntil(12);

    ride.runs = [{ ...ORANGE_1, startMinute: 11 }, RED_1];

    expect(ride.pollUntil(13).progress.lastTrainWarning).toMatchObject({
      kind: 'noConnection',
      missedLeg: { lineId: 'RD' },
    });
  });

  test('there is no warning if the last connection is as late as the rider', () => {
    const ride = startLastRide().pollUntil(12);

    ride.runs = [
      { ...ORANGE_1, startMinute: 11 },
      { ...RED_1, startMinute: 18 },
    ];

    expect(ride.pollUntil(13).progress.lastTrainWarning).toBeUndefined();
  });
});
