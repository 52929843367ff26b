import { describe, expect, test } from 'vitest';
import { buildRouteChoice, createPlanner, type PlanningConditions, type TripQuery } from '../../src';
import { buildLeg, buildOutage } from '../../test/builders';
import { network } from '../../test/network-fixture';
import { buildTestSchedule, getClockTime } from '../../test/schedule-builder';

// The last Red Line train leaves Metro Center at 23:40. The 23:30 from Vienna gets there at 23:42.
const schedule = buildTestSchedule(
  { 'OR K08 D13': ['12:00', '23:10', '23:20', '23:30'], 'RD A15 B11': ['12:10', '23:20', '23:30'] },
  ['2026-10-28', '2026-10-29']
);

/** Returns the first option from Vienna to Union Station, by default at noon. */
function getFirstOption(conditions: Partial<PlanningConditions>, query: Partial<TripQuery> = {}) {
  return buildRouteChoice(
    createPlanner(network, schedule),
    { originId: 'K08', destinationId: 'B03', avoidOutages: false, ...query },
    { currentTime: getClockTime('12:00'), isStepFree: false, outages: [], ...conditions }
  ).options[0]!;
}

describe('outages', () => {
  test('an outage is reported although the rider does not avoid outages', () => {
    expect(getFirstOption({ outages: [buildOutage()] }).outageWarnings).toMatchObject([{ role: 'transfer' }]);
  });

  test('an escalator outage is not reported in step-free mode', () => {
    const outages = [buildOutage({ unitType: 'escalator' })];

    expect(getFirstOption({ outages, isStepFree: true }).outageWarnings).toEqual([]);
  });

  test.each([
    [true, 1],
    [false, 0],
  ])('with isStepFree %s, an outage at the origin has %i alternatives', (isStepFree, expectedCount) => {
    const outages = [buildOutage({ stationId: 'K08' })];

    expect(getFirstOption({ outages, isStepFree }).stepFreeAlternatives).toHaveLength(expectedCount);
  });
});

describe('the end of service', () => {
  const missedConnection = { departureTime: getClockTime('23:30'), missedLeg: buildLeg('RD A01 B03') };

  function findEndOfServiceAt(clockTime: string) {
    return getFirstOption({ currentTime: getClockTime(clockTime) }).endOfService;
  }

  test('is not reported at noon', () => {
    expect(findEndOfServiceAt('12:00')).toBeUndefined();
  });

  test('has the last departure and the later train that misses its connection', () => {
    expect(findEndOfServiceAt('23:00')).toEqual({ lastDepartureTime: getClockTime('23:20'), missedConnection });
  });

  test('still has the later train once the last departure has left', () => {
    expect(findEndOfServiceAt('23:21')).toEqual({ lastDepartureTime: null, missedConnection });
  });

  test('is not reported once every train has left', () => {
    expect(findEndOfServiceAt('23:31')).toBeUndefined();
  });

  test.each(['departAt', 'arriveBy'] as const)('is that of the requested day for %s', kind => {
    const time = getClockTime(kind === 'departAt' ? '23:15' : '23:50', '2026-10-29');

    expect(getFirstOption({}, { timeConstraint: { kind, time } }).endOfService).toMatchObject({
      lastDepartureTime: getClockTime('23:20', '2026-10-29'),
    });
  });
});
