import { expect, test } from 'vitest';
import { normalizeTrainPosition, serializeLiveTrain } from '../../src';
import { buildLiveTrain, getTestTime } from '../../test/builders';
import { network } from '../../test/network-fixture';

test("without stopTimes, stops follow secondsToNext and the line's scheduled minutes", () => {
  const train = buildLiveTrain({ nextStationId: 'A01', secondsToNext: 60, endStationId: 'B02' });

  expect(train.stopTimes).toEqual([
    { stationId: 'A01', arrivalTime: getTestTime(1) },
    { stationId: 'B01', arrivalTime: getTestTime(3) },
    { stationId: 'B02', arrivalTime: getTestTime(5) },
  ]);
});

test('a train approaching its end station has one stop time', () => {
  const train = buildLiveTrain({ lastStationId: 'B06', nextStationId: 'B11', secondsToNext: 30 });

  expect(train.stopTimes).toEqual([{ stationId: 'B11', arrivalTime: getTestTime(0.5) }]);
});

test('a serialized train normalizes to itself', () => {
  const train = buildLiveTrain({ scheduledTripId: '100' });

  expect(normalizeTrainPosition(serializeLiveTrain(train), network)).toEqual(train);
});
