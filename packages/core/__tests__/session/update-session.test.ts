import { describe, expect, test } from 'vitest';
import { getSessionRequests, updateSession } from '../../src';
import { getTestTime } from '../../test/builders';
import { buildContext } from '../../test/rider-context';
import { ORANGE_1, RED_1, RED_2, TestRide } from '../../test/test-ride';
import { observeRuns } from '../../test/train-runs';

const ORANGE_TRAINS_REQUEST = { lineIds: ['OR'], stationIds: [] };

describe('with live updates', () => {
  test.each([
    [5.25, 'waiting', ['O1']],
    [5.5, 'onboard', ['O1']],
    [16.75, 'onboard', ['O1']],
    [17, 'transferring', ['O1', 'R1']],
    [22.25, 'transferring', ['O1', 'R1']],
    [22.5, 'onboard', ['O1', 'R1']],
    [27.75, 'onboard', ['O1', 'R1']],
    [28, 'arrived', ['O1', 'R1']],
  ])('at minute %d the session is %s', (minute, state, trainIds) => {
    expect(new TestRide().pollUntil(minute).session).toMatchObject({ state, trainIds });
  });

  test("a rider on the first leg polls that leg's trains and the next leg's predictions", () => {
    const ride = new TestRide().pollUntil(8);

    expect(getSessionRequests(ride.session, ride.context)).toEqual({ lineIds: ['OR'], stationIds: ['A01', 'B03'] });
  });

  test('a session that has arrived polls nothing', () => {
    const ride = new TestRide().pollUntil(28);

    expect(getSessionRequests(ride.session, ride.context)).toEqual({ lineIds: [], stationIds: [] });
  });

  test('a delay that breaks the connection moves the rider to the next train', () => {
    const ride = new TestRide().pollUntil(2);

    ride.runs = [{ ...ORANGE_1, startMinute: 9 }, RED_1, RED_2];

    expect(ride.pollUntil(21).session.trainIds).toEqual(['O1', 'R2']);
  });

  test('a rider at the transfer station is moved to a train that turns up earlier', () => {
    const ride = new TestRide({ runs: [ORANGE_1, RED_2] }).pollUntil(20);

    ride.runs = [RED_1, RED_2];

    expect(ride.pollUntil(21).session.trainIds).toEqual(['O1', 'R1']);
  });

  test.each([
    [45, 'R1'],
    [46, 'R2'],
  ])('a rider who reaches the platform %i s after a train is assumed to board %s', (seconds, expected) => {
    const ride = new TestRide({ runs: [ORANGE_1, { ...RED_1, startMinute: 9 - seconds / 60 }, RED_2] });

    expect(ride.pollUntil(20).session.trainIds).toEqual(['O1', expected]);
  });

  test("the walk begins when the rider's train stops, not when a poll finds it standing", () => {
    const { progress } = new TestRide().pollUntil(16.5).resumeAt(17.25);

    expect(progress.legs[0]?.arrivalTime).toBe(getTestTime(17));
  });

  test('an older response does not move the train back', () => {
    const ride = new TestRide().pollUntil(5.5);

    const session = updateSession(ride.session, observeRuns(ride.runs, ORANGE_TRAINS_REQUEST, 5), ride.context);

    expect(session.state).toBe('onboard');
  });

  test('a scheduled train is kept while only the predictions fail', () => {
    const ride = new TestRide({ runs: [], timetable: { 'OR K08 D13': ['12:05', '12:13'] } });

    const session = [1, 2, 3].reduce(
      (previous, minute) =>
        updateSession(previous, observeRuns([], ORANGE_TRAINS_REQUEST, minute), {
          ...ride.context,
          currentTime: getTestTime(minute),
        }),
      ride.session
    );

    expect(session.legs[0]?.departure?.arrivalTime).toBe(getTestTime(5));
  });
});

describe('without updates', () => {
  test.each([
    [12.75, 'onboard'],
    [13, 'lost'],
  ])('a session last updated at minute 8 is, at minute %d, %s', (minute, expected) => {
    const ride = new TestRide().pollUntil(8);

    ride.isOnline = false;

    expect(ride.pollUntil(minute).session.state).toBe(expected);
  });

  test('a response that stops changing is not an update', () => {
    const ride = new TestRide().pollUntil(8);

    const session = updateSession(ride.session, observeRuns(ride.runs, ORANGE_TRAINS_REQUEST, 8), buildContext(13));

    expect(session.state).toBe('lost');
  });

  test.each([
    [87, 'lost'],
    [88, 'arrived'],
  ])('an offline session due at minute 28 is, at minute %i, %s', (minute, expected) => {
    const ride = new TestRide();

    ride.isOnline = false;

    expect(ride.resumeAt(minute).session.state).toBe(expected);
  });
});

describe('after a suspension', () => {
  test.each([
    [12, 'onboard', 0],
    [20, 'transferring', 1],
    [25, 'onboard', 1],
    [30, 'arrived', 1],
    [50, 'arrived', 1],
  ])('the first update at minute %i finds the rider %s on leg %i', (minute, state, currentLegIndex) => {
    expect(new TestRide().resumeAt(minute).session).toMatchObject({ state, currentLegIndex });
  });

  test('a train that was held is followed past its old arrival time', () => {
    const ride = new TestRide({ legs: ['OR K08 C01'] }).pollUntil(6);

    ride.runs = [{ ...ORANGE_1, startMinute: 20 }];

    expect(ride.resumeAt(25).session.state).toBe('onboard');
  });

  test('a train is not followed onto its return trip', () => {
    const ride = new TestRide({ legs: ['OR K08 C01'] }).pollUntil(6);

    ride.runs = [{ ...ORANGE_1, path: 'OR D13 K08', startMinute: 30 }];

    expect(ride.resumeAt(32).session.state).toBe('arrived');
  });

  test('the same timetable trip is not followed on the next day', () => {
    const run = { ...ORANGE_1, scheduledTripId: 'trip-1' };
    const ride = new TestRide({ legs: ['OR K08 C01'], runs: [run] });

    ride.runs = [{ ...run, trainId: 'O9', startMinute: 1445 }];

    expect(ride.resumeAt(1446).session.state).toBe('arrived');
  });
});
