import { expect, test } from 'vitest';
import { findTrainPath, listLegLineIds, listLegStationIds, listLegTerminalIds } from '../../src';
import { buildLeg } from '../../test/builders';
import { network } from '../../test/network-fixture';

test('a path follows the branch that contains its last station', () => {
  expect(findTrainPath(network, 'SV', 'D08', 'D13')?.stationIds).toEqual(['D08', 'D09', 'D13']);
});

test("a path starts at the line's own level of a two-level station", () => {
  expect(findTrainPath(network, 'OR', 'A01', 'C05')).toMatchObject({ direction: 2, stationIds: ['C01', 'C04', 'C05'] });
});

test('a train diverted off its line follows the line that reaches its end station', () => {
  expect(findTrainPath(network, 'BL', 'D08', 'D13')?.stationIds).toEqual(['D08', 'D09', 'D13']);
});

test('stations that no single line connects have no path', () => {
  expect(findTrainPath(network, 'OR', 'K08', 'N02')).toBeUndefined();
});

test('a leg on shared track lists every line on that track', () => {
  expect(listLegLineIds(network, buildLeg('OR C05 D08'))).toEqual(['OR', 'BL', 'SV']);
});

test('a leg does not list a line that connects the same stations over other track', () => {
  expect(listLegLineIds(network, buildLeg('RD B01 B06'))).toEqual(['RD']);
});

test('a leg to a station that the network lacks keeps its two ends', () => {
  const leg = { ...buildLeg('RD A01 B03'), toStationId: 'Z99' };

  expect(listLegStationIds(network, leg)).toEqual(['A01', 'Z99']);
});

test('a leg before a junction runs toward the terminals of both branches', () => {
  expect(listLegTerminalIds(network, buildLeg('SV N12 C01'))).toEqual(['G05', 'D13']);
});

test('a leg that ends on a branch runs toward the terminal of that branch', () => {
  expect(listLegTerminalIds(network, buildLeg('SV N12 G01'))).toEqual(['G05']);
});
