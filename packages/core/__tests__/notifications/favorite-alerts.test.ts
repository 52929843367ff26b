import { expect, test } from 'vitest';
import { reconcileFavoriteAlerts, type FavoriteAlertInput } from '../../src';
import { buildAlert, buildTrip } from '../../test/builders';
import { buildContext } from '../../test/rider-context';

const FAVORITE = buildTrip(['RD A02 B03'], {
  name: 'Commute',
  alertWindow: { days: [3], start: '12:00', end: '13:00' },
});

function reconcileAlerts(overrides: Partial<FavoriteAlertInput> = {}, context = buildContext()) {
  return reconcileFavoriteAlerts(
    { favorites: [FAVORITE], alerts: [buildAlert()], notifiedIds: [], ...overrides },
    context
  );
}

test('the notification names the favorite', () => {
  expect(reconcileAlerts().notifications).toMatchObject([{ title: 'Delay on Commute', triggerTime: null }]);
});

test.each([
  [-1, 0],
  [0, 1],
  [59, 1],
  [60, 0],
])('%i min after the start of a one-hour window, %i alerts are announced', (minutes, expected) => {
  expect(reconcileAlerts({}, buildContext(minutes)).notifications).toHaveLength(expected);
});

test('a favorite without a window is never announced', () => {
  expect(reconcileAlerts({ favorites: [{ ...FAVORITE, alertWindow: null }] }).notifications).toEqual([]);
});

test('an alert on an unrelated line is not announced', () => {
  expect(reconcileAlerts({ alerts: [buildAlert({ lineIds: ['GR'] })] }).notifications).toEqual([]);
});

test('an alert on two favorites is announced once', () => {
  expect(reconcileAlerts({ favorites: [FAVORITE, { ...FAVORITE, name: 'Gym' }] }).notifications).toHaveLength(1);
});

test('an alert is not announced again after a response that omits it', () => {
  const { notifiedIds } = reconcileAlerts({ alerts: [], notifiedIds: reconcileAlerts().notifiedIds });

  expect(reconcileAlerts({ notifiedIds }).notifications).toEqual([]);
});

test('only the newest 200 ids are kept', () => {
  const oldIds = Array.from({ length: 200 }, (_, index) => `alert:old-${index}`);

  expect(reconcileAlerts({ notifiedIds: oldIds }).notifiedIds).toEqual([...oldIds.slice(1), 'alert:alert-1']);
});

test('nothing is announced while notifications are off', () => {
  expect(reconcileAlerts({}, buildContext(0, { settings: { notificationsOn: false } })).notifications).toEqual([]);
});
