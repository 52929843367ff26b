import { expect, test } from 'vitest';
import { createPlanner, EMPTY_SCHEDULE, findServiceChange, type Schedule } from '../../src';
import { buildLeg, buildTrip } from '../../test/builders';
import { network } from '../../test/network-fixture';
import { buildTestSchedule, getClockTime } from '../../test/schedule-builder';

const trip = buildTrip(['SV N12 C01'], { name: 'To work' });

function findChange(schedule: Schedule, clockTime = '12:00') {
  const options = { currentTime: getClockTime(clockTime), isStepFree: false, outages: [] };
  return findServiceChange(createPlanner(network, schedule), trip, options);
}

test('a trip whose legs run is not changed', () => {
  expect(findChange(buildTestSchedule({ 'SV N12 G05': ['12:05'] }))).toBeUndefined();
});

test('a trip is not changed without a timetable', () => {
  expect(findChange(EMPTY_SCHEDULE)).toBeUndefined();
});

test('a trip is not changed because service has ended for the night', () => {
  const schedule = buildTestSchedule({ 'SV N12 G05': ['12:05'] }, ['2026-10-28', '2026-10-29']);

  expect(findChange(schedule, '23:30')).toBeUndefined();
});

test('a trip whose line is cut short gets new legs, with the leg that does not run', () => {
  expect(findChange(buildTestSchedule({ 'SV N12 K05': ['12:05'], 'OR K08 D13': ['12:15'] }))).toEqual({
    suspendedLeg: trip.legs[0],
    replannedTrip: { ...trip, legs: [buildLeg('SV N12 K05'), buildLeg('OR K05 C01')] },
  });
});

test('a trip is changed once evening track work cuts its line short', () => {
  const schedule = buildTestSchedule({ 'SV N12 G05': ['12:05'], 'SV N12 K05': ['22:05'], 'OR K08 D13': ['22:15'] });

  expect(findChange(schedule, '22:00')?.replannedTrip?.legs).toHaveLength(2);
});

test('a trip that no train can complete has no replacement', () => {
  expect(findChange(buildTestSchedule({ 'SV N12 N02': ['12:05'], 'OR K08 D13': ['12:15'] }))).toEqual({
    suspendedLeg: trip.legs[0],
    replannedTrip: null,
  });
});
