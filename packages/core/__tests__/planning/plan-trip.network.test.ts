import { describe, expect, test } from 'vitest';
import { buildNetwork, createPlanner, EMPTY_SCHEDULE, planTrip, type RouteRequest, type Schedule } from '../../src';
import { buildLeg, buildOutage, TEST_TIME } from '../../test/builders';
import { lines, network, stations } from '../../test/network-fixture';
import { formatLegs } from '../../test/route-format';

function plan(request: RouteRequest, schedule = EMPTY_SCHEDULE) {
  return planTrip(createPlanner(network, schedule), request, TEST_TIME);
}

function listRoutes(originId: string, destinationId: string, options: Partial<RouteRequest> = {}, schedule?: Schedule) {
  return plan({ originId, destinationId, ...options }, schedule).routes.map(route => formatLegs(route.legs));
}

test('a route without a timetable has its legs and a typical duration', () => {
  expect(plan({ originId: 'K08', destinationId: 'B03' })).toEqual({
    status: 'noTimetable',
    routes: [{ legs: [buildLeg('OR K08 C01'), buildLeg('RD A01 B03')], totalMinutes: 24, journey: null }],
  });
});

test('lines that share the track are one direct route', () => {
  expect(listRoutes('C05', 'D08')).toEqual(['OR C05 D08']);
});

test('a trip between two branches changes at their junction', () => {
  expect(listRoutes('K08', 'N02')).toEqual(['OR K08 K05, SV K05 N02']);
});

test('a change on shared track is one route, at a station that every line from the origin serves', () => {
  expect(listRoutes('G05', 'K08')).toEqual(['SV G05 D08, OR D08 K08']);
});

test('a change on shared track is at a station that every line to the destination serves', () => {
  expect(listRoutes('K08', 'G05')).toEqual(['OR K08 C05, BL C05 G05']);
});

test('direct routes over different track are separate routes', () => {
  expect(listRoutes('B01', 'B06')).toEqual(['GR F01 E06', 'RD B01 B06']);
});

test('a transfer that saves time is offered with the direct route', () => {
  expect(listRoutes('C07', 'D08')).toEqual(['BL C07 D08', 'YL C07 F03, OR D03 D08']);
});

test('a transfer that saves no time is not offered', () => {
  expect(listRoutes('C07', 'D02')).toEqual(['BL C07 D02']);
});

test('either code of a two-level station gives the same routes', () => {
  expect(listRoutes('C01', 'B03')).toEqual(listRoutes('A01', 'B03'));
});

test('there is no route between the two codes of one station', () => {
  expect(listRoutes('A01', 'C01')).toEqual([]);
});

test('there is no route to an unknown station', () => {
  expect(listRoutes('A01', 'Z99')).toEqual([]);
});

test('lines without segment minutes are enough to plan', () => {
  const plainLines = lines.map(line => ({
    ...line,
    stationOrder: line.stationOrder.map(({ direction, stationIds }) => ({ direction, stationIds })),
  }));
  const planner = createPlanner(buildNetwork(stations, plainLines), EMPTY_SCHEDULE);

  expect(planTrip(planner, { originId: 'A01', destinationId: 'B03' }, TEST_TIME).routes).toMatchObject([
    { totalMinutes: 6 },
  ]);
});

describe('outage avoidance', () => {
  function avoid(...stationIds: string[]) {
    return { avoidedOutages: stationIds.map(stationId => buildOutage({ stationId })) };
  }

  test('a route that passes an outage ranks below one that passes none', () => {
    expect(listRoutes('B01', 'B06', avoid('E01'))).toEqual(['RD B01 B06', 'GR F01 E06']);
  });

  test('an outage at a transfer outweighs several at stations passed', () => {
    expect(listRoutes('C07', 'D08', avoid('F03', 'C05', 'C04'))[0]).toBe('BL C07 D08');
  });

  test('an extra transfer is offered when it avoids changing at an outage', () => {
    expect(listRoutes('K08', 'B03', avoid('A01'))[0]).not.toContain('A01');
  });

  test('a change on shared track moves to a station without an outage', () => {
    expect(listRoutes('K08', 'G05', avoid('C05'))).toEqual(['OR K08 C04, BL C04 G05']);
  });

  test('a route is still offered when every route has an outage', () => {
    expect(listRoutes('K08', 'N02', avoid('K05'))).toEqual(['OR K08 K05, SV K05 N02']);
  });
});

test('a long step-free transfer makes the direct route the only one', () => {
  const schedule: Schedule = {
    days: [],
    transfers: [{ fromStationId: 'F03', fromDirection: 1, toStationId: 'D03', toDirection: 1, stepFreeSeconds: 812 }],
  };

  expect(listRoutes('C07', 'D08', { isStepFree: true }, schedule)).toEqual(['BL C07 D08']);
});
