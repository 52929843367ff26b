import { afterEach, expect, test, vi } from 'vitest';
import { isInAlertWindow } from '../../src/alerts/alert-window';

const wednesdayMorning = { days: [3], start: '07:00', end: '09:00' };
const saturdayNight = { days: [6], start: '22:00', end: '01:00' };

afterEach(() => vi.unstubAllEnvs());

test.each([
  ['2026-10-28T06:59:59-04:00', false],
  ['2026-10-28T07:00:00-04:00', true],
  ['2026-10-28T08:59:59-04:00', true],
  ['2026-10-28T09:00:00-04:00', false],
  ['2026-10-29T08:00:00-04:00', false],
  ['2026-11-04T08:59:59-05:00', true],
])('Wednesday 07:00–09:00 contains %s: %s', (time, expected) => {
  expect(isInAlertWindow(wednesdayMorning, Date.parse(time))).toBe(expected);
});

test.each([
  ['2026-10-24T00:30:00-04:00', false],
  ['2026-10-24T22:00:00-04:00', true],
  ['2026-10-25T00:30:00-04:00', true],
  ['2026-10-25T01:00:00-04:00', false],
  ['2026-10-25T22:00:00-04:00', false],
])('Saturday 22:00–01:00 contains %s: %s', (time, expected) => {
  expect(isInAlertWindow(saturdayNight, Date.parse(time))).toBe(expected);
});

test('a window that ends when it starts lasts 24 hours', () => {
  expect(isInAlertWindow({ days: [3], start: '00:00', end: '00:00' }, Date.parse('2026-10-28T23:59:00-04:00'))).toBe(
    true
  );
});

test('windows are in Eastern time on a phone set to Asia/Taipei', async () => {
  vi.stubEnv('TZ', 'Asia/Taipei');
  vi.resetModules();
  const taipeiModule = await import('../../src/alerts/alert-window');

  expect(taipeiModule.isInAlertWindow(wednesdayMorning, Date.parse('2026-10-28T08:00:00-04:00'))).toBe(true);
});
