import { expect, test } from 'vitest';
import { listOutageWarnings } from '../../src';
import { buildLeg, buildOutage } from '../../test/builders';
import { network } from '../../test/network-fixture';

const legs = [buildLeg('OR K08 C01'), buildLeg('RD A01 B03')];

function listWarnings(...stationIds: string[]) {
  const outages = stationIds.map(stationId => buildOutage({ stationId }));
  return listOutageWarnings(network, legs, outages);
}

test('the origin, transfer and destination precede the stations passed', () => {
  expect(listWarnings('C05', 'B03', 'C01', 'K08').map(({ role, stationId }) => `${role} ${stationId}`)).toEqual([
    'origin K08',
    'transfer A01',
    'destination B03',
    'passed C05',
  ]);
});

test('the outages on both levels of a transfer station are one warning', () => {
  expect(listWarnings('A01', 'C01').map(warning => warning.outages.length)).toEqual([2]);
});

test('an outage off the route gives no warning', () => {
  expect(listWarnings('B04')).toEqual([]);
});
