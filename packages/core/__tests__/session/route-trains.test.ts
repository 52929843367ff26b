import { expect, test } from 'vitest';
import { listRouteLineIds, listRouteTrains } from '../../src';
import { buildLeg } from '../../test/builders';
import { network } from '../../test/network-fixture';
import { ORANGE_1, ORANGE_2, RED_1 } from '../../test/test-ride';
import { listRunTrains, type TrainRun } from '../../test/train-runs';

const LEGS = ['OR K08 C01', 'RD A01 B03'].map(buildLeg);

function listTrainIds(runs: TrainRun[], minute: number) {
  return listRouteTrains(network, LEGS, listRunTrains(runs, minute)).map(({ train }) => train.trainId);
}

test('trains are listed from the origin to the destination', () => {
  expect(listTrainIds([{ ...RED_1, startMinute: 3 }, ORANGE_1, ORANGE_2], 14)).toEqual(['O2', 'O1', 'R1']);
});

test('a train in the other direction is not listed', () => {
  expect(listTrainIds([{ ...ORANGE_1, path: 'OR D13 K08' }], 14)).toEqual([]);
});

test('a train that turns back before the end of the leg is not listed', () => {
  expect(listTrainIds([{ ...ORANGE_1, path: 'OR K08 K04' }], 6)).toEqual([]);
});

test('a train is listed from its approach to the first station of the leg', () => {
  expect([20, 21].map(minute => listTrainIds([RED_1], minute))).toEqual([[], ['R1']]);
});

test('a train is listed until it reaches the last station of the leg', () => {
  expect([16, 17].map(minute => listTrainIds([ORANGE_1], minute))).toEqual([['O1'], []]);
});

test('every line on shared track is requested', () => {
  expect(listRouteLineIds(network, [buildLeg('OR C05 D08')])).toEqual(['OR', 'BL', 'SV']);
});
