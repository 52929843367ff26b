import { HOUR_MS } from '@pylon/core';
import { describe, expect, test } from 'vitest';
import { getServiceDate, getServiceDayStartTime, listDates } from '../../gtfs/service-day';

describe('getServiceDate', () => {
  test.each([
    ['2026-10-24T03:59:59Z', '2026-10-23'],
    ['2026-10-24T04:00:00Z', '2026-10-24'],
  ])('at %s is the Eastern date %s', (currentAt, date) => {
    expect(getServiceDate(Date.parse(currentAt))).toBe(date);
  });
});

describe('getServiceDayStartTime', () => {
  test.each([
    ['the day before daylight saving begins', '2027-03-13', '-05:00'],
    ['the day daylight saving begins', '2027-03-14', '-04:00'],
    ['the day daylight saving ends', '2026-11-01', '-05:00'],
  ])('puts the GTFS time 08:00:00 at 08:00 local time on %s', (_, date, offset) => {
    expect(getServiceDayStartTime(date) + 8 * HOUR_MS).toBe(Date.parse(`${date}T08:00:00${offset}`));
  });
});

describe('listDates', () => {
  test('includes both ends', () => {
    expect(listDates('2028-02-28', '2028-03-01')).toEqual(['2028-02-28', '2028-02-29', '2028-03-01']);
  });

  test('ends at the last date that GTFS can express', () => {
    expect(listDates('9999-12-31', '9999-12-31')).toEqual(['9999-12-31']);
  });
});
