import { DAY_MS, formatClockTime, HOUR_MS, MINUTE_MS } from '@pylon/core';
import { TEST_TIME } from '@pylon/core/test/builders';
import { formatAge, formatDay, formatDayAndTime } from '@/utils/format-time';

describe('formatClockTime', () => {
  it.each([
    ['2026-10-28T19:04:00Z', '3:04 PM'],
    ['2026-12-01T05:30:00Z', '12:30 AM'],
  ])('shows %s in Eastern time as %s', (isoTime, expected) => {
    expect(formatClockTime(Date.parse(isoTime))).toBe(expected);
  });
});

describe('formatDay', () => {
  it.each([
    ['2026-10-27T23:59:00-04:00', 'Yesterday'],
    ['2026-10-28T23:59:00-04:00', 'Today'],
    ['2026-10-29T00:00:00-04:00', 'Tomorrow'],
    ['2026-10-30T00:00:00-04:00', 'Fri, Oct 30'],
  ])('names %s "%s" on October 28', (isoTime, expected) => {
    expect(formatDay(Date.parse(isoTime), TEST_TIME)).toBe(expected);
  });

  it('counts the 23-hour day on which daylight saving time starts as one day', () => {
    expect(formatDay(Date.parse('2027-03-14T12:00:00-04:00'), Date.parse('2027-03-13T23:30:00-05:00'))).toBe(
      'Tomorrow'
    );
  });
});

describe('formatDayAndTime', () => {
  it('omits the current day', () => {
    expect(formatDayAndTime(TEST_TIME + HOUR_MS, TEST_TIME)).toBe('1:00 PM');
  });

  it('names any other day', () => {
    expect(formatDayAndTime(TEST_TIME + 17 * HOUR_MS, TEST_TIME)).toBe('Tomorrow, 5:00 AM');
  });
});

describe('formatAge', () => {
  it.each([
    [MINUTE_MS - 1, 'just now'],
    [MINUTE_MS, '1 min ago'],
    [HOUR_MS - 1, '59 min ago'],
    [HOUR_MS, '1 hr ago'],
    [DAY_MS - 1, '23 hr ago'],
    [DAY_MS, '1 day ago'],
  ])('formats %d ms as "%s"', (ageMs, expected) => {
    expect(formatAge(ageMs)).toBe(expected);
  });
});
