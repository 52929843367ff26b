import { expect, test } from 'vitest';
import { listStepFreeAlternatives } from '../../src';
import { buildLeg, buildOutage } from '../../test/builders';
import { network } from '../../test/network-fixture';

// Metro Center, Gallery Place, Judiciary Sq, Union Station.
const legs = [buildLeg('RD A01 B03')];

function listAlternatives(...stationIds: string[]) {
  const outages = stationIds.map(stationId => buildOutage({ stationId }));
  return listStepFreeAlternatives(network, legs, outages);
}

test('the station after the origin replaces an origin whose elevator is out', () => {
  expect(listAlternatives('A01')).toEqual([{ replacedRole: 'origin', stationId: 'B01', stopCount: 1 }]);
});

test('the station before the destination replaces a destination whose elevator is out', () => {
  expect(listAlternatives('B03')).toEqual([{ replacedRole: 'destination', stationId: 'B02', stopCount: 1 }]);
});

test('a station whose own elevator is out is skipped', () => {
  expect(listAlternatives('B03', 'B02')).toEqual([{ replacedRole: 'destination', stationId: 'B01', stopCount: 2 }]);
});

test('the other end of the route is not an alternative', () => {
  expect(listAlternatives('B03', 'B02', 'B01')).toEqual([]);
});

test('an escalator outage needs no alternative', () => {
  const outages = [buildOutage({ stationId: 'B03', unitType: 'escalator' })];

  expect(listStepFreeAlternatives(network, legs, outages)).toEqual([]);
});
