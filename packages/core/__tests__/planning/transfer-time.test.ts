import { expect, test } from 'vitest';
import { EMPTY_SCHEDULE, getTransferSeconds, type Schedule } from '../../src';
import { buildLeg } from '../../test/builders';

const fromVienna = buildLeg('OR K08 C01');
const towardGlenmont = buildLeg('RD A01 B03');
const towardShadyGrove = buildLeg('RD A01 A03');

function buildTransferSchedule(stepFreeSeconds: number): Schedule {
  return {
    days: [],
    transfers: [{ fromStationId: 'C01', fromDirection: 1, toStationId: 'A01', toDirection: 1, stepFreeSeconds }],
  };
}

test('a transfer takes 2 minutes outside step-free mode', () => {
  expect(getTransferSeconds(buildTransferSchedule(259), fromVienna, towardGlenmont, false)).toBe(120);
});

test("a step-free transfer takes the timetable's time for its pair of platforms", () => {
  expect(getTransferSeconds(buildTransferSchedule(259), fromVienna, towardGlenmont, true)).toBe(259);
});

test('the step-free time of another pair of platforms does not apply', () => {
  expect(getTransferSeconds(buildTransferSchedule(259), fromVienna, towardShadyGrove, true)).toBe(120);
});

test('a step-free transfer takes at least 2 minutes', () => {
  expect(getTransferSeconds(buildTransferSchedule(119), fromVienna, towardGlenmont, true)).toBe(120);
});

test('a step-free transfer takes 2 minutes without a timetable', () => {
  expect(getTransferSeconds(EMPTY_SCHEDULE, fromVienna, towardGlenmont, true)).toBe(120);
});
