import { describe, expect, test } from 'vitest';
import { createPlanner, planTrip, type RouteRequest, type Schedule, type TripPlan } from '../../src';
import { network } from '../../test/network-fixture';
import { formatLegs } from '../../test/route-format';
import { buildTestSchedule, getClockTime } from '../../test/schedule-builder';

// An Orange Line train reaches Metro Center 12 minutes after Vienna; a Red Line train, 10 minutes after Shady Grove.
const DEPARTURES = { 'OR K08 D13': ['12:00', '12:20'], 'RD A15 B11': ['12:03', '12:04', '12:10', '12:30'] };
const TWO_DAYS = ['2026-10-28', '2026-10-29'];

/** By default, plans from Vienna to Union Station at noon. */
function plan(schedule: Schedule, request: Partial<RouteRequest> = {}, currentTime = getClockTime('12:00')) {
  return planTrip(createPlanner(network, schedule), { originId: 'K08', destinationId: 'B03', ...request }, currentTime);
}

function listTripIds({ routes }: TripPlan) {
  return routes[0]?.journey?.rides.map(ride => ride.scheduledTripId);
}

function listRoutes({ routes }: TripPlan) {
  return routes.map(route => formatLegs(route.legs));
}

describe('leaving now', () => {
  test("a route has the times of the timetable's trains", () => {
    expect(plan(buildTestSchedule(DEPARTURES))).toMatchObject({
      status: 'scheduled',
      routes: [
        { totalMinutes: 20, journey: { departureTime: getClockTime('12:00'), arrivalTime: getClockTime('12:20') } },
      ],
    });
  });

  test('a connection of 2 minutes is made and one of 1 minute is not', () => {
    expect(listTripIds(plan(buildTestSchedule(DEPARTURES)))).toEqual(['OR K08 D13 12:00', 'RD A15 B11 12:04']);
  });

  test('a train that left a second ago is not offered', () => {
    expect(listTripIds(plan(buildTestSchedule(DEPARTURES), {}, getClockTime('12:00:01')))?.[0]).toBe(
      'OR K08 D13 12:20'
    );
  });

  test('a step-free transfer takes a later connection', () => {
    const schedule: Schedule = {
      ...buildTestSchedule(DEPARTURES),
      transfers: [{ fromStationId: 'C01', fromDirection: 1, toStationId: 'A01', toDirection: 1, stepFreeSeconds: 259 }],
    };

    expect(listTripIds(plan(schedule, { isStepFree: true }))?.[1]).toBe('RD A15 B11 12:10');
  });

  test('a step-free route changes one stop later where the nearer transfer would miss the train', () => {
    const schedule: Schedule = {
      ...buildTestSchedule({ 'YL C07 E01': ['12:00'], 'GR F02 F11': ['12:07', '12:27'] }),
      transfers: [{ fromStationId: 'F03', fromDirection: 1, toStationId: 'F03', toDirection: 2, stepFreeSeconds: 547 }],
    };
    const { routes } = plan(schedule, { originId: 'C07', destinationId: 'F05', isStepFree: true });

    expect(routes[0]?.legs.map(leg => leg.toStationId)).toEqual(['F02', 'F05']);
  });

  test('a leg on shared track takes the first train of any line', () => {
    const schedule = buildTestSchedule({ 'OR K08 D13': ['12:10'], 'BL J03 G05': ['12:00'] });

    expect(listTripIds(plan(schedule, { originId: 'C05', destinationId: 'D08' }))).toEqual(['BL J03 G05 12:00']);
  });

  test('changing from a train that ends early is offered when it beats the direct train', () => {
    const schedule = buildTestSchedule({ 'YL C15 E01': ['12:00'], 'YL C15 E10': ['12:20'], 'GR F11 E10': ['12:08'] });

    expect(listRoutes(plan(schedule, { originId: 'C15', destinationId: 'E10' }))).toEqual([
      'YL C15 E01, GR E01 E10',
      'YL C15 E10',
    ]);
  });

  test('a route does not pass a junction and come back for the same train', () => {
    const schedule = buildTestSchedule({ 'OR K08 D13': ['12:00'], 'SV G05 N12': ['12:10'] });

    expect(listRoutes(plan(schedule, { destinationId: 'N02' }))).toEqual(['OR K08 K05, SV K05 N02']);
  });
});

describe('departing at a time', () => {
  function departAt(clockTime: string) {
    return { timeConstraint: { kind: 'departAt', time: getClockTime(clockTime) } } as const;
  }

  test('the journey begins at or after that time', () => {
    expect(listTripIds(plan(buildTestSchedule(DEPARTURES), departAt('12:05')))?.[0]).toBe('OR K08 D13 12:20');
  });

  test('a time that has passed is read as now', () => {
    const tripPlan = plan(buildTestSchedule(DEPARTURES), departAt('11:55'), getClockTime('12:05'));

    expect(listTripIds(tripPlan)?.[0]).toBe('OR K08 D13 12:20');
  });
});

describe('arriving by a time', () => {
  function arriveBy(clockTime: string, date?: string) {
    return { timeConstraint: { kind: 'arriveBy', time: getClockTime(clockTime, date) } } as const;
  }

  test('a journey that arrives exactly then is offered', () => {
    expect(listTripIds(plan(buildTestSchedule(DEPARTURES), arriveBy('12:46')))?.[0]).toBe('OR K08 D13 12:20');
  });

  test('the latest departure that is in time is followed by its first connection', () => {
    expect(listTripIds(plan(buildTestSchedule(DEPARTURES), arriveBy('12:45:59')))).toEqual([
      'OR K08 D13 12:00',
      'RD A15 B11 12:04',
    ]);
  });

  test('the next journey is offered once the last one in time has left', () => {
    expect(plan(buildTestSchedule(DEPARTURES), arriveBy('12:30'), getClockTime('12:01'))).toMatchObject({
      status: 'tooLate',
      routes: [{ journey: { arrivalTime: getClockTime('12:46') } }],
    });
  });

  test("a time before the first train gives the previous day's last journey", () => {
    expect(plan(buildTestSchedule(DEPARTURES, TWO_DAYS), arriveBy('04:00', '2026-10-29'))).toMatchObject({
      status: 'noService',
      routes: [{ journey: { departureTime: getClockTime('12:20') } }],
    });
  });

  test('a line that is cut short is completed on another line', () => {
    const schedule = buildTestSchedule({ 'SV N12 K05': ['12:00'], 'OR K08 D13': ['12:10'] });

    expect(listRoutes(plan(schedule, { originId: 'N12', destinationId: 'C01', ...arriveBy('12:30') }))).toEqual([
      'SV N12 K05, OR K05 C01',
    ]);
  });
});

describe('outside service hours', () => {
  test('a wait of an hour for the first train is ordinary service', () => {
    expect(plan(buildTestSchedule(DEPARTURES), {}, getClockTime('11:00')).status).toBe('scheduled');
  });

  test('a longer wait is no service, with the first journey', () => {
    expect(plan(buildTestSchedule(DEPARTURES), {}, getClockTime('10:59'))).toMatchObject({
      status: 'noService',
      routes: [{ journey: { departureTime: getClockTime('12:00') } }],
    });
  });

  test("after the last train, the journey is the next day's first", () => {
    expect(plan(buildTestSchedule(DEPARTURES, TWO_DAYS), {}, getClockTime('23:00'))).toMatchObject({
      status: 'noService',
      routes: [{ journey: { departureTime: getClockTime('12:00', '2026-10-29') } }],
    });
  });

  test("after the timetable's last train, the route has no journey", () => {
    expect(plan(buildTestSchedule(DEPARTURES), {}, getClockTime('23:00'))).toMatchObject({
      status: 'noService',
      routes: [{ journey: null }],
    });
  });

  test('an expired timetable still gives a route', () => {
    expect(plan(buildTestSchedule(DEPARTURES, ['2026-10-20']))).toMatchObject({
      status: 'noTimetable',
      routes: [{ journey: null }],
    });
  });
});

test('a direct train that runs hours later is not offered', () => {
  const schedule = buildTestSchedule({ 'YL C15 E01': ['12:00'], 'YL C15 E10': ['16:00'], 'GR F11 E10': ['12:08'] });

  expect(listRoutes(plan(schedule, { originId: 'C15', destinationId: 'E10' }))).toEqual(['YL C15 E01, GR E01 E10']);
});

test("when trains run all night, a journey connects to the next day's first train", () => {
  const schedule = buildTestSchedule({ 'OR K08 D13': ['23:55'], 'RD A15 B11': ['00:00'] }, TWO_DAYS);

  expect(listTripIds(plan(schedule, {}, getClockTime('23:50')))).toEqual(['OR K08 D13 23:55', 'RD A15 B11 00:00']);
});

describe('during a closure', () => {
  const RED_LINE_CLOSED_DOWNTOWN = { 'OR K08 D13': ['12:00'], 'RD A15 A02': ['12:10'], 'RD B11 B03': ['12:40'] };

  test('the route goes around the closed track', () => {
    const schedule = buildTestSchedule({ ...RED_LINE_CLOSED_DOWNTOWN, 'GR F11 E10': ['12:20'] });

    expect(listRoutes(plan(schedule))).toEqual(['OR K08 D03, GR F03 E06, RD B06 B03']);
  });

  test('no route is offered when no train goes around it', () => {
    expect(plan(buildTestSchedule(RED_LINE_CLOSED_DOWNTOWN))).toEqual({ status: 'closed', routes: [] });
  });
});
