import { describe, expect, test } from 'vitest';
import { ORANGE_1, ORANGE_2, RED_1, RED_2, TestRide } from '../../test/test-ride';
import { listRunTrains, type TrainRun } from '../../test/train-runs';

const TIMETABLE = { 'OR K08 D13': ['12:05', '12:13'], 'RD A15 B11': ['12:12', '12:20'] };

describe('a missed train', () => {
  test('at the origin, the rider waits for the next one', () => {
    const ride = new TestRide().pollUntil(6).applyCorrection({ kind: 'missedTrain' });

    expect(ride.session).toMatchObject({ state: 'waiting', trainIds: ['O2'], etaTotal: '2026-10-28T16:36:00Z' });
  });

  test('at a transfer, the rider waits for the next connection', () => {
    const ride = new TestRide().pollUntil(23).applyCorrection({ kind: 'missedTrain' });

    expect(ride.session).toMatchObject({ state: 'transferring', trainIds: ['O1', 'R2'] });
  });

  test('is not picked again while the server still lists it', () => {
    const ride = new TestRide().pollUntil(4.5).applyCorrection({ kind: 'missedTrain' });

    expect(ride.pollUntil(5).session.trainIds).toEqual(['O2']);
  });

  test('is followed by a notice for the next train', () => {
    const ride = new TestRide().pollUntil(6).applyCorrection({ kind: 'missedTrain' });

    expect(ride.pollUntil(13).listDelivered('approaching')).toMatchObject([{ minute: 3 }, { minute: 11 }]);
  });

  test('offline, is the train of the leg that the expected times have reached', () => {
    const ride = new TestRide({ timetable: TIMETABLE, isOnline: false }).pollUntil(23);

    ride.applyCorrection({ kind: 'missedTrain' });

    expect(ride.session).toMatchObject({ state: 'transferring', etaTotal: '2026-10-28T16:36:00Z' });
  });

  test('that was the last one leaves a warning', () => {
    const ride = new TestRide({ runs: [ORANGE_1, RED_1], timetable: { 'OR K08 D13': ['12:05'] } }).pollUntil(6);

    ride.applyCorrection({ kind: 'missedTrain' });

    expect(ride.progress.lastTrainWarning).toMatchObject({ kind: 'noConnection', missedLeg: { lineId: 'OR' } });
  });
});

describe('a different train', () => {
  function switchTrainAt(minute: number, run: TrainRun, legIndex: number) {
    const ride = new TestRide().pollUntil(minute);
    ride.runs = [...new Set([...ride.runs, run])];
    return ride.applyCorrection({ kind: 'differentTrain', train: listRunTrains([run], minute)[0]!, legIndex });
  }

  test('on the same leg changes the connection too', () => {
    expect(switchTrainAt(14, ORANGE_2, 0).pollUntil(31).session.trainIds).toEqual(['O2', 'R2']);
  });

  test('on a later leg completes the legs before it', () => {
    const { progress } = switchTrainAt(14, { ...RED_1, trainId: 'R0', startMinute: 3 }, 1);

    expect(progress).toMatchObject({ phase: 'onboard', legs: [{ isComplete: true }, { isComplete: false }] });
  });

  test('on an earlier leg returns the session to that leg', () => {
    expect(switchTrainAt(18, ORANGE_2, 0).session).toMatchObject({ state: 'onboard', trainIds: ['O2'] });
  });

  test('behind the first gets its own prompt', () => {
    const ride = switchTrainAt(16, ORANGE_2, 0).pollUntil(25);

    expect(ride.listDelivered('transfer')).toMatchObject([{ minute: 15 }, { minute: 23 }]);
  });

  test('that is in fact the same one repeats no prompt', () => {
    expect(switchTrainAt(16, ORANGE_1, 0).listDelivered('transfer')).toHaveLength(1);
  });
});

describe('a listed connection', () => {
  function followEarlierDeparture() {
    const ride = new TestRide({ runs: [ORANGE_1, { ...RED_1, startMinute: 8 }, RED_2] }).pollUntil(10);
    const departure = ride.progress.legs[1]!.connection!.earlierDeparture!;
    return ride.applyCorrection({ kind: 'connection', legIndex: 1, departure });
  }

  test('that leaves during the walk can be followed', () => {
    expect(followEarlierDeparture().pollUntil(19).session).toMatchObject({ state: 'onboard', trainIds: ['O1', 'R1'] });
  });

  test('is dropped once it leaves before the rider arrives', () => {
    const ride = followEarlierDeparture();

    ride.runs[0] = { ...ORANGE_1, startMinute: 7 };

    expect(ride.pollUntil(11).progress.legs[1]?.departure?.trainId).toBe('R2');
  });
});
