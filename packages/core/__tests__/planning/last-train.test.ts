import { describe, expect, test } from 'vitest';
import { EMPTY_SCHEDULE, findLastTrain, findLastTrainWarning, findMissedLeg, type Schedule } from '../../src';
import { buildArrival, buildLeg } from '../../test/builders';
import { buildTestSchedule, getClockTime } from '../../test/schedule-builder';

// The last Red Line train leaves Metro Center at 23:24. The 23:10 from Vienna gets there at 23:22.
const schedule = buildTestSchedule({ 'OR K08 D13': ['23:00', '23:10', '23:11'], 'RD A15 B11': ['23:14'] }, [
  '2026-10-28',
  '2026-10-29',
]);
const legs = [buildLeg('OR K08 C01'), buildLeg('RD A01 B03')];
const context = { schedule, legs, isStepFree: false };

describe('findLastTrain', () => {
  test('the last train is the last one whose connection exists', () => {
    expect(findLastTrain(context, getClockTime('22:10'))?.departureTime).toBe(getClockTime('23:10'));
  });

  test('the last train is not reported more than an hour ahead', () => {
    expect(findLastTrain(context, getClockTime('22:09'))).toBeUndefined();
  });

  test('there is no last train when trains run all night', () => {
    const allNightSchedule = buildTestSchedule({ 'OR K08 D13': ['00:05', '23:55'] }, ['2026-10-28', '2026-10-29']);
    const allNightContext = { ...context, schedule: allNightSchedule, legs: legs.slice(0, 1) };

    expect(findLastTrain(allNightContext, getClockTime('23:50'))).toBeUndefined();
  });

  test('the last train of a direct trip is the last of the line', () => {
    const directContext = { ...context, legs: legs.slice(0, 1) };

    expect(findLastTrain(directContext, getClockTime('23:00'))?.departureTime).toBe(getClockTime('23:11'));
  });

  test('a step-free transfer makes an earlier train the last', () => {
    const stepFreeSchedule: Schedule = {
      ...schedule,
      transfers: [{ fromStationId: 'C01', fromDirection: 1, toStationId: 'A01', toDirection: 1, stepFreeSeconds: 259 }],
    };
    const stepFreeContext = { schedule: stepFreeSchedule, legs, isStepFree: true };

    expect(findLastTrain(stepFreeContext, getClockTime('22:30'))?.departureTime).toBe(getClockTime('23:00'));
  });

  test('a train after midnight belongs to the previous service day', () => {
    const lateSchedule = buildTestSchedule({ 'OR K08 D13': ['25:30'] }, ['2026-10-28', '2026-10-29']);
    const lateContext = { ...context, schedule: lateSchedule, legs: legs.slice(0, 1) };

    expect(findLastTrain(lateContext, getClockTime('01:00', '2026-10-29'))?.departureTime).toBe(
      getClockTime('01:30', '2026-10-29')
    );
  });
});

describe('findLastTrainWarning', () => {
  function findWarning(scheduledClockTime: string, actualClockTime = scheduledClockTime) {
    const scheduledTripId = `OR K08 D13 ${scheduledClockTime}`;
    return findLastTrainWarning(context, buildArrival({ scheduledTripId, arrivalTime: getClockTime(actualClockTime) }));
  }

  test('an earlier train has no warning', () => {
    expect(findWarning('23:00')).toBeUndefined();
  });

  test('the last train is marked', () => {
    expect(findWarning('23:10')).toEqual({ kind: 'lastTrain' });
  });

  test('a later train has no connection', () => {
    expect(findWarning('23:11')).toEqual({ kind: 'noConnection', missedLeg: legs[1] });
  });

  test('the last train loses its connection when it runs late', () => {
    expect(findWarning('23:10', '23:12')).toEqual({ kind: 'noConnection', missedLeg: legs[1] });
  });
});

describe('findMissedLeg', () => {
  test('no leg is missed with 2 minutes to change', () => {
    expect(findMissedLeg(context, getClockTime('23:22'))).toBeUndefined();
  });

  test('the next leg is missed with less than 2 minutes to change', () => {
    expect(findMissedLeg(context, getClockTime('23:22:01'))).toEqual(legs[1]);
  });

  test("the next day's trains are not a connection", () => {
    expect(findMissedLeg(context, getClockTime('00:10', '2026-10-29'))).toEqual(legs[1]);
  });

  test('a leg after the next one can be the missed leg', () => {
    const threeLegs = ['OR K08 C01', 'RD A01 B06', 'GR E06 E10'].map(buildLeg);

    expect(findMissedLeg({ ...context, legs: threeLegs }, getClockTime('23:22'))).toEqual(threeLegs[2]);
  });

  test('no leg is reported as missed without a timetable', () => {
    expect(findMissedLeg({ ...context, schedule: EMPTY_SCHEDULE }, getClockTime('23:50'))).toBeUndefined();
  });
});
