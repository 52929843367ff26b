import { describe, expect, test } from 'vitest';
import { findFirstStationTrain, findFirstTripTrain, findNextTrain } from '../../src';
import { buildArrival, buildLeg, getTestTime } from '../../test/builders';
import { buildContext, buildResponse } from '../../test/rider-context';

describe('findNextTrain', () => {
  const legs = ['YL C07 E01', 'GR E01 E02'].map(buildLeg);

  function buildYellowTrain(endStationId: string, minutes: number) {
    return buildArrival({ lineId: 'YL', stationId: 'C07', endStationId, arrivalTime: getTestTime(minutes) });
  }

  test('a direct train is preferred to an earlier one that needs a transfer', () => {
    const response = buildResponse([buildYellowTrain('E01', 2), buildYellowTrain('E10', 8)]);

    expect(findNextTrain(legs, response, buildContext())).toMatchObject({ endStationId: 'E10', isDirect: true });
  });

  test('without a direct train, the next useful train is marked as a transfer', () => {
    const response = buildResponse([buildYellowTrain('C15', 1), buildYellowTrain('E01', 2)]);

    expect(findNextTrain(legs, response, buildContext())).toMatchObject({ endStationId: 'E01', isDirect: false });
  });

  test('the timetable gives the next train once those of a stale response have left', () => {
    const context = buildContext(10, { timetable: { 'YL C07 E10': ['12:02', '12:14', '12:26'] } });

    const train = findNextTrain(legs, buildResponse([buildYellowTrain('E10', 2)]), context);

    expect(train).toMatchObject({ kind: 'scheduled', arrivalTime: getTestTime(14) });
  });

  test('there is no next train outside service hours', () => {
    expect(findNextTrain(legs, undefined, buildContext(0, { timetable: { 'YL C07 E10': ['17:00'] } }))).toBeUndefined();
  });
});

test("a trip's first train runs toward its destination", () => {
  const context = buildContext(0, { timetable: { 'RD A01 A15': ['17:00'], 'RD A01 B11': ['17:10'] } });

  expect(findFirstTripTrain([buildLeg('RD A01 B03')], context)?.scheduledTripId).toBe('RD A01 B11 17:10');
});

test("a terminal's first train is a departure", () => {
  const context = buildContext(0, { timetable: { 'OR K07 K08': ['17:00'], 'OR K08 D13': ['17:10'] } });

  expect(findFirstStationTrain('K08', context)?.scheduledTripId).toBe('OR K08 D13 17:10');
});
