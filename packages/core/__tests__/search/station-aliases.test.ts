import { expect, test } from 'vitest';
import { findStationGroup, listStationAliases } from '../../src';
import { network } from '../../test/network-fixture';

test('a former name is an alias', () => {
  expect(listStationAliases(findStationGroup(network, 'A12')!)).toEqual(['White Flint']);
});

test('a landmark is not an alias', () => {
  expect(listStationAliases(findStationGroup(network, 'D02')!)).toEqual([]);
});
