import { expect, test } from 'vitest';
import { getSessionRequests, getStartRequests, startSession, type TrainSelection } from '../../src';
import { buildTrip, getTestTime } from '../../test/builders';
import { buildContext } from '../../test/rider-context';
import { formatLegs } from '../../test/route-format';
import { buildTestSchedule, getClockTime } from '../../test/schedule-builder';
import { ORANGE_1, ORANGE_2, RED_1, TestRide } from '../../test/test-ride';
import { listRunArrivals, listRunTrains, observeRuns, type TrainRun } from '../../test/train-runs';

const TIMETABLE = { 'OR K08 D13': ['12:05', '15:00'], 'RD A15 B11': ['12:12', '15:07'] };
const PLANNED_DEPARTURE: TrainSelection = { kind: 'planned', departureTime: getTestTime(180) };

function selectRow(run: TrainRun, stationId = 'K08'): TrainSelection {
  return { kind: 'departure', departure: listRunArrivals([run], stationId, 0)[0]! };
}

test('a session waits for the next train', () => {
  expect(new TestRide().session).toMatchObject({
    state: 'waiting',
    trainIds: ['O1'],
    etaTotal: '2026-10-28T16:28:00Z',
  });
});

test('the next train is not one that turns back before the end of the leg', () => {
  const ride = new TestRide({ runs: [{ ...ORANGE_1, path: 'OR K08 K04' }, ORANGE_2] });

  expect(ride.session.trainIds).toEqual(['O2']);
});

test('the next train may be of another line on the same track', () => {
  const runs = [ORANGE_1, { trainId: 'B1', path: 'BL J03 G05', startMinute: -8 }];

  expect(new TestRide({ legs: ['OR C05 D08'], runs }).session.trainIds).toEqual(['B1']);
});

test('the next train is not one that reaches the same station over a longer track', () => {
  const runs = [
    { trainId: 'B1', path: 'BL J03 G05', startMinute: -4 },
    { trainId: 'Y1', path: 'YL C15 E10', startMinute: 0 },
  ];

  expect(new TestRide({ legs: ['YL C07 F03'], runs }).session.trainIds).toEqual(['Y1']);
});

test('a tapped train is kept while an earlier one comes and goes', () => {
  const ride = new TestRide({ selection: selectRow(ORANGE_2) }).pollUntil(10);

  expect(ride.session).toMatchObject({ state: 'waiting', trainIds: ['O2'] });
});

test('a tapped direct train removes the transfer', () => {
  const blueRun = { trainId: 'B1', path: 'BL J03 G05', startMinute: 0 };

  const ride = new TestRide({
    legs: ['YL C07 F03', 'OR D03 D08'],
    runs: [blueRun],
    selection: selectRow(blueRun, 'C07'),
  });

  expect(formatLegs(ride.session.legs)).toBe('BL C07 D08');
});

test('a tapped scheduled row waits without becoming lost', () => {
  const run = { ...ORANGE_2, liveMinute: 12 };

  const ride = new TestRide({ runs: [ORANGE_1, run], selection: selectRow(run) }).pollUntil(11);

  expect(ride.session).toMatchObject({ state: 'waiting', trainIds: [''] });
});

test('a scheduled row binds to the train that runs its timetable trip, however late', () => {
  const run = { ...ORANGE_2, liveMinute: 12, scheduledTripId: 'trip-2' };
  const ride = new TestRide({ runs: [run], selection: selectRow(run) }).pollUntil(11.75);

  ride.runs = [{ ...run, startMinute: 17 }];

  expect(ride.pollUntil(12).session.trainIds).toEqual(['O2']);
});

test('a waiting rider keeps the timetable trip when two trains exchange their trips', () => {
  const firstRun = { ...ORANGE_1, scheduledTripId: 'trip-1' };
  const secondRun = { ...ORANGE_2, scheduledTripId: 'trip-2' };
  const ride = new TestRide({ runs: [firstRun, secondRun] });

  ride.runs = [
    { ...firstRun, trainId: 'O2' },
    { ...secondRun, trainId: 'O1' },
  ];

  expect(ride.pollUntil(1).session.trainIds).toEqual(['O2']);
});

test('without timetable ids, a scheduled row binds to the train at its time', () => {
  const run = { ...ORANGE_2, liveMinute: 12 };

  const ride = new TestRide({ runs: [ORANGE_1, run], selection: selectRow(run) }).pollUntil(12);

  expect(ride.session.trainIds).toEqual(['O2']);
});

test('a planned departure takes its times from the timetable', () => {
  const ride = new TestRide({ timetable: TIMETABLE, selection: PLANNED_DEPARTURE });

  expect(ride.session.etaTotal).toBe('2026-10-28T19:23:00Z');
});

test.each([
  [119, []],
  [120, ['OR']],
])('at minute %i, a departure planned for minute 180 polls the lines %j', (minute, expected) => {
  const ride = new TestRide({ timetable: TIMETABLE, selection: PLANNED_DEPARTURE }).resumeAt(minute);

  expect(getSessionRequests(ride.session, ride.context).lineIds).toEqual(expected);
});

test("a departure planned for tomorrow is not bound to today's run of the same timetable trip", () => {
  const trip = buildTrip(['OR K08 C01']);
  const runs = [{ ...ORANGE_1, scheduledTripId: 'OR K08 D13 12:05' }];
  const context = { ...buildContext(), schedule: buildTestSchedule(TIMETABLE, ['2026-10-28', '2026-10-29']) };
  const selection: TrainSelection = { kind: 'planned', departureTime: getClockTime('12:05', '2026-10-29') };
  const observation = observeRuns(runs, getStartRequests(trip, context.network), 0);

  expect(startSession({ id: trip.id, trip, selection }, observation, context).etaTotal).toBe('2026-10-29T16:17:00Z');
});

test('a session that starts offline follows the timetable', () => {
  expect(new TestRide({ timetable: TIMETABLE, isOnline: false }).session.etaTotal).toBe('2026-10-28T16:28:00Z');
});

test('a session that starts without any data takes the first train that is predicted later', () => {
  const ride = new TestRide({ isOnline: false });

  ride.isOnline = true;

  expect(ride.resumeAt(1).session.trainIds).toEqual(['O1']);
});

test('a rider who is already on the second leg starts onboard with only that leg', () => {
  const train = listRunTrains([RED_1], 23)[0]!;

  const { session } = new TestRide({ startMinute: 23, selection: { kind: 'riding', train, legIndex: 1 } });

  expect([session.state, formatLegs(session.legs)]).toEqual(['onboard', 'RD A01 B03']);
});
