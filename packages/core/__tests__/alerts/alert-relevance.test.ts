import { expect, test } from 'vitest';
import { formatIsoTime, listActiveAlerts, listTripAlerts, type Alert } from '../../src';
import { buildAlert, buildLeg, getTestTime, TEST_TIME } from '../../test/builders';
import { network } from '../../test/network-fixture';

function isRelevant(overrides: Partial<Alert>, leg = 'RD A02 B03') {
  return listTripAlerts(network, [buildAlert(overrides)], [buildLeg(leg)], TEST_TIME).length === 1;
}

test("an alert on the whole of the trip's line is relevant", () => {
  expect(isRelevant({ lineIds: ['RD'] })).toBe(true);
});

test('a Green Line delay at Gallery Place is hidden from a Red Line trip through it', () => {
  expect(isRelevant({ lineIds: ['GR'], stationIds: ['F01'] })).toBe(false);
});

test("an alert on another line that serves the leg's track is relevant", () => {
  expect(isRelevant({ lineIds: ['SV'] }, 'OR C05 D08')).toBe(true);
});

test('an alert confined to a station beyond the destination is hidden', () => {
  expect(isRelevant({ stationIds: ['B04'] })).toBe(false);
});

test('a station alert without lines applies to both levels of the station', () => {
  expect(isRelevant({ lineIds: [], stationIds: ['F01'] })).toBe(true);
});

test('an alert without lines and stations is system-wide', () => {
  expect(isRelevant({ lineIds: [] })).toBe(true);
});

test('an alert is active from its start', () => {
  expect([0, 1].map(minutes => isRelevant({ startsAt: formatIsoTime(getTestTime(minutes)) }))).toEqual([true, false]);
});

test('an alert is inactive from its end', () => {
  expect([0, 1].map(minutes => isRelevant({ endsAt: formatIsoTime(getTestTime(minutes)) }))).toEqual([false, true]);
});

test('alerts are ordered by severity, then newest first', () => {
  const alerts = [
    buildAlert({ id: 'info', severity: 'info' }),
    buildAlert({ id: 'old delay' }),
    buildAlert({ id: 'new delay', startsAt: formatIsoTime(TEST_TIME) }),
    buildAlert({ id: 'suspension', severity: 'suspension' }),
  ];

  const alertIds = listActiveAlerts(alerts, TEST_TIME).map(alert => alert.id);

  expect(alertIds).toEqual(['suspension', 'new delay', 'old delay', 'info']);
});
