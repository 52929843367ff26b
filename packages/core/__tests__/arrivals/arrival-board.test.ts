import { describe, expect, test } from 'vitest';
import {
  buildStationBoards,
  buildTripBoard,
  getMinutesUntil,
  type ArrivalsResponse,
  type RiderContext,
} from '../../src';
import { buildArrival, buildLeg, getTestTime } from '../../test/builders';
import { buildContext, buildResponse } from '../../test/rider-context';

const timetable = { 'RD A01 B11': ['12:06', '12:16', '12:26'] };
const liveTrain = buildArrival({ arrivalTime: getTestTime(5), scheduledTripId: 'RD A01 B11 12:06' });

function buildScheduled(minutes: number) {
  const scheduledTripId = `RD A01 B11 12:${minutes}`;
  return buildArrival({ kind: 'scheduled', trainId: null, arrivalTime: getTestTime(minutes), scheduledTripId });
}

function listRows(response: ArrivalsResponse | undefined, context: RiderContext) {
  const { live, scheduled } = buildTripBoard([buildLeg('RD A01 B03')], response, context);
  return [...live, ...scheduled].map(row => `${row.kind} ${getMinutesUntil(row.arrivalTime, context.currentTime)}`);
}

describe('buildTripBoard', () => {
  test('a fresh response is listed without the cached timetable', () => {
    const response = buildResponse([liveTrain, buildScheduled(16)]);

    expect(listRows(response, buildContext(0, { timetable }))).toEqual(['live 5', 'scheduled 16']);
  });

  test('a later train in the opposite direction hides no scheduled train', () => {
    const oppositeTrain = buildArrival({ direction: 2, endStationId: 'A15', arrivalTime: getTestTime(20) });
    const response = buildResponse([liveTrain, oppositeTrain, buildScheduled(16)]);

    expect(listRows(response, buildContext())).toEqual(['live 5', 'scheduled 16']);
  });

  test('a train that was 5 minutes away is 2 minutes away after 3 minutes offline', () => {
    expect(listRows(buildResponse([liveTrain]), buildContext(3))).toEqual(['live 2']);
  });

  test('the timetable fills in after the first failed refresh', () => {
    const response = { ...buildResponse([liveTrain]), hasRefreshFailed: true };

    expect(listRows(response, buildContext(0, { timetable }))).toEqual(['live 5', 'scheduled 16', 'scheduled 26']);
  });

  test('a train that left early does not return as its timetable trip', () => {
    const rows = listRows(buildResponse([liveTrain]), buildContext(6, { timetable }));

    expect(rows).toEqual(['scheduled 10', 'scheduled 20']);
  });

  test('a cancelled trip does not return when the response becomes stale', () => {
    const response = buildResponse([liveTrain, buildScheduled(26)]);

    expect(listRows(response, buildContext(3, { timetable }))).toEqual(['live 2', 'scheduled 23']);
  });

  test('a train held at the platform stays listed', () => {
    expect(listRows(buildResponse([liveTrain], 9), buildContext(9.5))).toEqual(['live 0']);
  });

  test.each([
    ['missing', undefined],
    ['empty', buildResponse([], 20)],
  ])('the timetable replaces a response that is %s', (_, response) => {
    expect(listRows(response, buildContext(20, { timetable }))).toEqual(['scheduled 6']);
  });

  test('showScheduled off hides scheduled trains below live ones', () => {
    const response = buildResponse([liveTrain, buildScheduled(16)]);

    expect(listRows(response, buildContext(0, { settings: { showScheduled: false } }))).toEqual(['live 5']);
  });

  test('showScheduled off has no effect once the live trains are stale', () => {
    const response = buildResponse([liveTrain, buildScheduled(16)]);

    expect(listRows(response, buildContext(2, { settings: { showScheduled: false } }))).toEqual([
      'live 3',
      'scheduled 14',
    ]);
  });
});

describe('buildStationBoards', () => {
  test('Metro Center lists the trains of both levels', () => {
    const context = buildContext(0, { timetable: { 'RD A01 B11': ['12:04'], 'OR C01 K08': ['12:02'] } });

    const { departures } = buildStationBoards('A01', undefined, context);

    expect(departures.scheduled.map(arrival => arrival.lineId)).toEqual(['OR', 'RD']);
  });

  test('a train that ends at Vienna is not a departure from Vienna', () => {
    const arrival = buildArrival({ lineId: 'OR', direction: 2, stationId: 'K08', endStationId: 'K08' });

    expect(buildStationBoards('K08', buildResponse([arrival]), buildContext())).toEqual({
      departures: { live: [], scheduled: [] },
      terminating: { live: [arrival], scheduled: [] },
    });
  });
});
