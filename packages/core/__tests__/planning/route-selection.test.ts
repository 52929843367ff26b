import { expect, test } from 'vitest';
import { selectRoutes } from '../../src/planning/route-selection';
import { buildLeg } from '../../test/builders';
import { network } from '../../test/network-fixture';
import { formatLegs } from '../../test/route-format';

function select(minutesByRoute: Record<string, number>) {
  const candidates = Object.entries(minutesByRoute).map(([description, minutes]) => ({
    route: { legs: description.split(', ').map(buildLeg), totalMinutes: minutes, journey: null },
    costMinutes: minutes,
  }));
  return selectRoutes(network, candidates).map(route => formatLegs(route.legs));
}

test('a detour of 12 minutes is offered', () => {
  expect(select({ 'GR F01 E06': 10, 'RD B01 B06': 22 })).toEqual(['GR F01 E06', 'RD B01 B06']);
});

test('a detour of 13 minutes is not offered', () => {
  expect(select({ 'GR F01 E06': 10, 'RD B01 B06': 23 })).toEqual(['GR F01 E06']);
});

test('a longer detour is offered when it saves a transfer', () => {
  expect(select({ 'YL C07 F03, OR D03 D08': 10, 'BL C07 D08': 30 })).toContain('BL C07 D08');
});

test('of two routes that change at different stations of shared track, only the faster is offered', () => {
  expect(select({ 'OR K08 C05, BL C05 G05': 31, 'OR K08 D08, SV D08 G05': 30 })).toEqual(['OR K08 D08, SV D08 G05']);
});

test('at most three routes are offered', () => {
  const minutesByRoute = {
    'YL C07 F03, OR D03 C01, RD A01 B04': 9,
    'YL C07 F01, RD B01 B04': 10,
    'YL C07 E06, RD B06 B04': 11,
    'BL C07 C01, RD A01 B04': 12,
  };

  expect(select(minutesByRoute)).toEqual(Object.keys(minutesByRoute).slice(0, 3));
});
