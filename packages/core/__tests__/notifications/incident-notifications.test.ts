import { describe, expect, test } from 'vitest';
import { formatIsoTime, type Alert, type Outage } from '../../src';
import { buildAlert, buildOutage, getTestTime } from '../../test/builders';
import { TestRide } from '../../test/test-ride';

describe('alerts', () => {
  function publishAlertAt(minute: number, overrides: Partial<Alert>) {
    const ride = new TestRide().pollUntil(minute);
    ride.incidents = { alerts: [buildAlert(overrides)] };
    return ride
      .pollUntil(minute + 1)
      .restartApp()
      .pollUntil(minute + 2)
      .listDelivered('alert');
  }

  test('a new alert on the trip is announced once', () => {
    expect(publishAlertAt(8, { text: 'Signal problem' })).toMatchObject([
      { title: 'Delay on your trip', body: 'Signal problem' },
    ]);
  });

  test('an alert on an unrelated line is not announced', () => {
    expect(publishAlertAt(8, { lineIds: ['GR'], stationIds: ['F01'] })).toEqual([]);
  });

  test('an alert on a completed leg is not announced', () => {
    expect(publishAlertAt(20, { lineIds: ['OR'] })).toEqual([]);
  });

  test('an alert that was in effect at the start is not announced', () => {
    expect(new TestRide({ incidents: { alerts: [buildAlert()] } }).pollUntil(2).listDelivered('alert')).toEqual([]);
  });

  test('after an offline start, only the alerts that began since are announced', () => {
    const alerts = [buildAlert(), buildAlert({ id: 'later', startsAt: formatIsoTime(getTestTime(1)) })];
    const ride = new TestRide({ isOnline: false, incidents: { alerts } });

    ride.isOnline = true;

    expect(ride.resumeAt(2).listDelivered('alert')).toMatchObject([{ id: 'alert:later' }]);
  });
});

describe('outages', () => {
  function publishOutage(overrides: Partial<Outage>, stepFreeOn = true) {
    const ride = new TestRide({ settings: { stepFreeOn } }).pollUntil(6);
    ride.incidents = { outages: [buildOutage(overrides)] };
    return ride.pollUntil(28).listDelivered('outage');
  }

  test.each([
    ['A01', 'Elevator out at Metro Center'],
    ['B03', 'Elevator out at Union Station'],
  ])('a new elevator outage ahead at %s is announced once', (stationId, title) => {
    expect(publishOutage({ stationId })).toMatchObject([{ title }]);
  });

  test.each<[string, Partial<Outage>]>([
    ['at the origin after boarding', { stationId: 'K08' }],
    ['at a station that the train passes', { stationId: 'C05' }],
    ['of an escalator', { unitType: 'escalator' }],
    ['in a garage', { location: 'Garage elevator' }],
  ])('an outage %s is not announced', (_, overrides) => {
    expect(publishOutage(overrides)).toEqual([]);
  });

  test('no outage is announced outside step-free mode', () => {
    expect(publishOutage({}, false)).toEqual([]);
  });

  test('an outage that was in effect at the start is not announced', () => {
    const ride = new TestRide({ settings: { stepFreeOn: true }, incidents: { outages: [buildOutage()] } });

    expect(ride.pollUntil(8).listDelivered('outage')).toEqual([]);
  });
});
