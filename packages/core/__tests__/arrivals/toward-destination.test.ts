import { expect, test } from 'vitest';
import { filterTowardDestination } from '../../src';
import { buildArrival } from '../../test/builders';
import { network } from '../../test/network-fixture';

/** Classifies a train described as 'line station end'. */
function classifyTrain(run: string, toStationId: string, destinationId = toStationId) {
  const [lineId, stationId, endStationId] = run.split(' ');
  const arrivals = [buildArrival({ lineId, stationId, endStationId })];
  const [arrival] = filterTowardDestination(network, arrivals, { toStationId, destinationId });
  if (!arrival) return 'hidden';
  return arrival.isDirect ? 'direct' : 'transfer';
}

test('a train that runs past the destination is direct', () => {
  expect(classifyTrain('RD A01 B11', 'B03')).toBe('direct');
});

test('a train that ends at the destination is direct', () => {
  expect(classifyTrain('RD A01 B03', 'B03')).toBe('direct');
});

test('a train that ends one stop before the destination is hidden', () => {
  expect(classifyTrain('RD A01 B02', 'B03')).toBe('hidden');
});

test('a train in the opposite direction is hidden', () => {
  expect(classifyTrain('RD A01 A15', 'B03')).toBe('hidden');
});

test('a Yellow train that ends at Mt Vernon Sq is a transfer from Pentagon to Shaw', () => {
  expect(classifyTrain('YL C07 E01', 'E01', 'E02')).toBe('transfer');
});

test.each(['OR C05 D13', 'BL C05 G05', 'SV C05 G05'])('%s is direct from Rosslyn to Stadium-Armory', run => {
  expect(classifyTrain(run, 'D08')).toBe('direct');
});

test('a train to the other Silver branch is hidden', () => {
  expect(classifyTrain('SV C05 G05', 'D09')).toBe('hidden');
});

test('the destination may be given by the code of its other level', () => {
  expect(classifyTrain('OR K08 D13', 'A01')).toBe('direct');
});
