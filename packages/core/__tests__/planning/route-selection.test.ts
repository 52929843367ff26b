import { describe, expect, test } from 'vitest';
import { selectRoutes } from '../../src/planning/route-selection';
import { buildLeg } from '../../test/builders';
import { network } from '../../test/network-fixture';
import { formatLegs } from '../../test/route-format';

function select(minutesByRoute: Record<string, number>) {
  const candidates = Object.entries(minutesByRoute).map(([description, minutes]) => ({
    route: { legs: description.split(', ').map(buildLeg), totalMinutes: minutes, journey: null },
    costMinutes: minutes,
  }));
  return selectRoutes(network, candidates, new Set()).map(route => formatLegs(route.legs));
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

test('a slower route that sets out away from the destination is not offered', () => {
  expect(select({ 'GR E01 F01, RD B01 A01': 10, 'GR E01 E06, RD B06 A01': 11 })).toEqual(['GR E01 F01, RD B01 A01']);
});

test('a transfer that saves 5 minutes ranks below the direct route', () => {
  expect(select({ 'YL C07 F03, OR D03 D08': 11, 'BL C07 D08': 16 })).toEqual(['BL C07 D08', 'YL C07 F03, OR D03 D08']);
});

test('a transfer that saves 6 minutes ranks above the direct route', () => {
  expect(select({ 'BL C07 D08': 16, 'YL C07 F03, OR D03 D08': 10 })).toEqual(['YL C07 F03, OR D03 D08', 'BL C07 D08']);
});

describe('of four sensible routes', () => {
  const FASTEST_ROUTE = 'YL C07 F03, OR D03 C01, RD A01 B04';
  const MINUTES_BY_ROUTE = {
    [FASTEST_ROUTE]: 9,
    'YL C07 F01, RD B01 B04': 10,
    'YL C07 E06, RD B06 B04': 11,
    'BL C07 C01, RD A01 B04': 12,
  };

  test('three are offered', () => {
    expect(select(MINUTES_BY_ROUTE)).toHaveLength(3);
  });

  test('the fastest is offered although it ranks last', () => {
    expect(select(MINUTES_BY_ROUTE).at(-1)).toBe(FASTEST_ROUTE);
  });
});
