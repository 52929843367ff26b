import { expect, test } from 'vitest';
import { findStationGroup, getStationName, isSameStation, findLine, listLineStationGroups } from '../../src';
import { network } from '../../test/network-fixture';

test('the group of a two-level station has the codes and lines of both levels', () => {
  expect(findStationGroup(network, 'C01')).toEqual({
    id: 'A01',
    name: 'Metro Center',
    stationIds: ['A01', 'C01'],
    lineIds: ['RD', 'OR', 'BL', 'SV'],
  });
});

test('the two codes of a two-level station are the same station', () => {
  expect(isSameStation(network, 'A01', 'C01')).toBe(true);
});

test('adjacent stations are not the same station', () => {
  expect(isSameStation(network, 'A01', 'A02')).toBe(false);
});

test('an unknown station is named by its code', () => {
  expect(getStationName(network, 'Z99')).toBe('Z99');
});

test('a line with branches lists each of its stations once', () => {
  const groups = listLineStationGroups(network, findLine(network, 'SV')!);

  expect(groups.map(group => group.id).join(' ')).toBe(
    'N12 N10 N06 N02 K05 K04 C05 C04 A01 D02 D03 D08 G01 G05 D09 D13'
  );
});
