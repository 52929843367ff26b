import { expect, test } from 'vitest';
import { mergeArrivals, mergeArrivalsByEndStation, type Arrival } from '../../src';
import { buildArrival, getTestTime } from '../../test/builders';

function buildScheduled(minutes: number, overrides: Partial<Arrival> = {}) {
  return buildArrival({ kind: 'scheduled', trainId: null, arrivalTime: getTestTime(minutes), ...overrides });
}

test('scheduled trains are listed only beyond the last live train', () => {
  const live = [buildArrival({ arrivalTime: getTestTime(9) }), buildArrival({ arrivalTime: getTestTime(2) })];

  const arrivals = mergeArrivals(live, [buildScheduled(10), buildScheduled(9), buildScheduled(5)]);

  expect(arrivals.map(arrival => arrival.arrivalTime)).toEqual([2, 9, 10].map(getTestTime));
});

test('a live train in 4 minutes hides its own timetable trip in 5', () => {
  const live = [buildArrival({ scheduledTripId: 'S1' })];

  expect(mergeArrivals(live, [buildScheduled(5, { scheduledTripId: 'S1' })])).toEqual(live);
});

test('every scheduled train is listed when none is live', () => {
  expect(mergeArrivals([], [buildScheduled(1), buildScheduled(7)])).toHaveLength(2);
});

test('merging by end station keeps an earlier scheduled train to another end station', () => {
  const scheduled = [buildScheduled(2), buildScheduled(3, { endStationId: 'B06' })];

  const arrivals = mergeArrivalsByEndStation([buildArrival()], scheduled);

  expect(arrivals.map(arrival => `${arrival.kind} ${arrival.endStationId}`)).toEqual(['live B11', 'scheduled B06']);
});

test('a live train that is cut short still hides its own timetable trip', () => {
  const live = [buildArrival({ scheduledTripId: 'S1', endStationId: 'B06' })];

  expect(mergeArrivalsByEndStation(live, [buildScheduled(5, { scheduledTripId: 'S1' })])).toEqual(live);
});
