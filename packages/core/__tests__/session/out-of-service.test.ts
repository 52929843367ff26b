import { describe, expect, test } from 'vitest';
import { findRebookingDeparture } from '../../src';
import { buildResponse } from '../../test/rider-context';
import { formatLegs } from '../../test/route-format';
import { ORANGE_1, ORANGE_2, RED_1, RED_2, TestRide } from '../../test/test-ride';
import { listRunArrivals, type TrainRun } from '../../test/train-runs';

const SHORT_TURN = { ...ORANGE_1, path: 'OR K08 C05' };

/** Rides until `minute`, after which the rider's train is missing or is `replacement`. */
function replaceTrainAt(minute: number, replacement?: TrainRun) {
  const ride = new TestRide().pollUntil(minute);
  ride.runs = [...(replacement ? [replacement] : []), ORANGE_2, RED_1, RED_2];
  return ride;
}

describe('detection', () => {
  test('one snapshot without the train changes nothing', () => {
    expect(replaceTrainAt(10).resumeAt(10.25).session.state).toBe('onboard');
  });

  test('the same snapshot twice counts once', () => {
    expect(replaceTrainAt(10).resumeAt(10.25).resumeAt(10.25).session.state).toBe('onboard');
  });

  test('two snapshots without the train cancel the session at its last station', () => {
    expect(replaceTrainAt(10).pollUntil(10.5).session).toMatchObject({
      state: 'cancelled',
      interruption: { stationId: 'K05' },
    });
  });

  test.each([
    [12, 'cancelled'],
    [12.25, 'onboard'],
  ])('a train seen at minute 10 and first missed at minute %d leaves the session %s', (minute, expected) => {
    expect(replaceTrainAt(10).resumeAt(minute).pollUntil(13).session.state).toBe(expected);
  });

  test('a short turn cancels the session at the new end station', () => {
    expect(replaceTrainAt(10, SHORT_TURN).pollUntil(10.5).session.interruption?.stationId).toBe('C05');
  });

  test('a train that is relabelled as another line is still followed', () => {
    const ride = new TestRide({ legs: ['OR K05 C01'] }).pollUntil(10);

    ride.runs = [{ ...ORANGE_1, path: 'SV K05 D13', startMinute: 9 }];

    expect(ride.pollUntil(16).session).toMatchObject({ state: 'onboard', trainIds: ['O1'] });
  });

  test('a train that vanishes on the last segment completes the leg', () => {
    expect(replaceTrainAt(16).pollUntil(17).session.state).toBe('transferring');
  });

  test('a train that the rider neither picked nor boarded is replaced by the next', () => {
    expect(replaceTrainAt(1).pollUntil(2).session).toMatchObject({ state: 'waiting', trainIds: ['O2'] });
  });
});

describe('notifications', () => {
  test('the rider is told once where to continue from', () => {
    expect(replaceTrainAt(10).pollUntil(12).listDelivered('outOfService')).toMatchObject([
      { title: 'Train out of service', body: expect.stringContaining('next train from East Falls Church') },
    ]);
  });

  test('the prompts of the cancelled trip are withdrawn', () => {
    expect(replaceTrainAt(10).pollUntil(10.5).pending.size).toBe(0);
  });
});

describe('rebooking', () => {
  test('the offer is the next train from the last station', () => {
    const ride = replaceTrainAt(10).pollUntil(11);
    const response = buildResponse(listRunArrivals(ride.runs, 'K05', 11), 11);

    expect(findRebookingDeparture(ride.session, response, ride.context)?.trainId).toBe('O2');
  });

  test('the leg is split at the last station', () => {
    const ride = replaceTrainAt(10).pollUntil(11).applyCorrection({ kind: 'rebook' });

    expect(formatLegs(ride.session.legs)).toBe('OR K08 K05, OR K05 C01, RD A01 B03');
  });

  test('the rider waits for the next train', () => {
    const ride = replaceTrainAt(10).pollUntil(11).applyCorrection({ kind: 'rebook' });

    expect(ride.session).toMatchObject({ state: 'waiting', trainIds: ['O1', 'O2'], interruption: null });
  });

  test('after a short turn, the rider stays on the train until its end station', () => {
    const ride = replaceTrainAt(10, SHORT_TURN).pollUntil(11).applyCorrection({ kind: 'rebook' });

    expect(ride.pollUntil(12).session).toMatchObject({ state: 'onboard', trainIds: ['O1'] });
  });

  test.each([
    ['a vanished train', undefined],
    ['a short turn', SHORT_TURN],
  ])('the trip is completed after %s', (_, replacement) => {
    const ride = replaceTrainAt(10, replacement).pollUntil(11).applyCorrection({ kind: 'rebook' });

    expect(ride.pollUntil(36).session).toMatchObject({ state: 'arrived', trainIds: ['O1', 'O2', 'R2'] });
  });
});
