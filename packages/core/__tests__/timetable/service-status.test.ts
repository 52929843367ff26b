import { expect, test } from 'vitest';
import { EMPTY_SCHEDULE, getServiceStatus } from '../../src';
import { buildTestSchedule, getClockTime } from '../../test/schedule-builder';

const schedule = buildTestSchedule({ 'OR K08 D13': ['05:00', '24:30'], 'OR D13 K08': ['25:00'] }, [
  '2026-10-28',
  '2026-10-29',
]);

function getViennaStatus(clockTime: string, date?: string) {
  return getServiceStatus(schedule, ['K08'], getClockTime(clockTime, date));
}

test('service is running an hour before a departure', () => {
  expect(getViennaStatus('04:00')).toEqual({ kind: 'running' });
});

test('there is no service more than an hour before the first train', () => {
  expect(getViennaStatus('03:59')).toEqual({ kind: 'noService', firstTrainTime: getClockTime('05:00') });
});

test("the previous day's trains keep service running after midnight", () => {
  expect(getViennaStatus('00:20', '2026-10-29')).toEqual({ kind: 'running' });
});

test('a train that ends at the station is not service', () => {
  expect(getViennaStatus('01:00', '2026-10-29')).toEqual({
    kind: 'noService',
    firstTrainTime: getClockTime('05:00', '2026-10-29'),
  });
});

test("the first train is unknown after the timetable's last departure", () => {
  expect(getViennaStatus('01:00', '2026-10-30')).toEqual({ kind: 'noService', firstTrainTime: null });
});

test('the status is unknown once the timetable has expired', () => {
  expect(getViennaStatus('12:00', '2026-10-30')).toEqual({ kind: 'unknown' });
});

test('the status is unknown without a timetable', () => {
  expect(getServiceStatus(EMPTY_SCHEDULE, ['K08'], getClockTime('12:00'))).toEqual({ kind: 'unknown' });
});
