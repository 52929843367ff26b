import { expect, test } from 'vitest';
import { normalizePrediction, serializeArrival, type Prediction } from '../../src';
import { buildArrival, getTestTime, TEST_TIME } from '../../test/builders';
import { network } from '../../test/network-fixture';

const minimalPrediction: Prediction = {
  trainId: 'T412',
  stationId: 'A01',
  lineId: 'RD',
  endStationId: 'A15',
  minutes: 4,
  kind: 'live',
  isDirect: true,
  isRushHourPlus: false,
  cars: 8,
};

test('without arrivesAt, minutes count from the response time', () => {
  expect(normalizePrediction(minimalPrediction, network, TEST_TIME).arrivalTime).toBe(getTestTime(4));
});

test('without direction, the end station determines it', () => {
  expect(normalizePrediction(minimalPrediction, network, TEST_TIME).direction).toBe(2);
});

test('a serialized arrival normalizes to itself at any response time', () => {
  const arrival = buildArrival({ arrivalTime: getTestTime(3.5), scheduledTripId: '100' });

  expect(normalizePrediction(serializeArrival(arrival, TEST_TIME), network, getTestTime(1))).toEqual(arrival);
});
