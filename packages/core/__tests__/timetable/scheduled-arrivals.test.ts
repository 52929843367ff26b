import { expect, test } from 'vitest';
import { buildSchedule, getMinutesUntil, HOUR_MS, listScheduledArrivals } from '../../src';
import { getTestTime } from '../../test/builders';
import { buildTestTimetable } from '../../test/timetable-builder';

test('the range includes its start and excludes its end', () => {
  const schedule = buildSchedule(buildTestTimetable({ 'RD A15 B11': ['11:59', '12:00', '12:09', '12:10'] }));

  const arrivals = listScheduledArrivals(schedule, ['A15'], { startTime: getTestTime(0), endTime: getTestTime(10) });

  expect(arrivals.map(arrival => arrival.scheduledTripId)).toEqual(['RD A15 B11 12:00', 'RD A15 B11 12:09']);
});

test('stops at several station codes are merged in order of time', () => {
  const schedule = buildSchedule(buildTestTimetable({ 'RD A01 B11': ['12:01', '12:05'], 'OR C01 K08': ['12:03'] }));

  const range = { startTime: getTestTime(0), endTime: getTestTime(10) };
  const arrivals = listScheduledArrivals(schedule, ['A01', 'C01'], range);

  expect(arrivals.map(arrival => arrival.lineId)).toEqual(['RD', 'OR', 'RD']);
});

test("Friday's trip at 25:52 is 12 minutes away on Saturday at 01:40", () => {
  const schedule = buildSchedule(buildTestTimetable({ 'RD A15 B11': ['25:52'] }, ['2026-10-23']));
  const currentTime = Date.parse('2026-10-24T01:40:00-04:00');

  const arrivals = listScheduledArrivals(schedule, ['A15'], { startTime: currentTime, endTime: currentTime + HOUR_MS });

  expect(arrivals.map(arrival => getMinutesUntil(arrival.arrivalTime, currentTime))).toEqual([12]);
});
