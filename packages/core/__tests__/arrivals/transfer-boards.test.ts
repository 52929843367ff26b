import { expect, test } from 'vitest';
import { listTransferBoards, type Arrival } from '../../src';
import { buildArrival, buildLeg, getTestTime } from '../../test/builders';
import { buildContext, buildResponse } from '../../test/rider-context';

// Rosslyn to Metro Center takes 4 minutes, so the rider gets there at minute 6.
const LEGS = ['OR C05 C01', 'RD A01 B03'].map(buildLeg);
const ORANGE_TRAIN = buildArrival({
  trainId: 'orange',
  stationId: 'C05',
  lineId: 'OR',
  endStationId: 'D13',
  arrivalTime: getTestTime(2),
});

function buildRedTrains(minuteList: number[]) {
  return minuteList.map(minutes => buildArrival({ trainId: `red ${minutes}`, arrivalTime: getTestTime(minutes) }));
}

function getTransferBoard(arrivals: Arrival[], context = buildContext()) {
  return listTransferBoards(LEGS, ORANGE_TRAIN, [buildResponse(arrivals)], context)[0]!;
}

test('a trip of one leg has no transfer board', () => {
  expect(listTransferBoards(LEGS.slice(0, 1), ORANGE_TRAIN, [], buildContext())).toEqual([]);
});

test('the board has the first three trains after the rider gets there', () => {
  const { board } = getTransferBoard(buildRedTrains([5, 7, 11, 15, 19]));

  expect(board.live.map(arrival => arrival.trainId)).toEqual(['red 7', 'red 11', 'red 15']);
});

test('the connection is the first train after the walk', () => {
  const { connection } = getTransferBoard(buildRedTrains([7, 11]));

  expect(connection).toMatchObject({ departure: { trainId: 'red 11' }, waitMinutes: 3 });
});

test("the train's own prediction at the transfer station replaces the scheduled minutes", () => {
  const { arrivalTime } = getTransferBoard([{ ...ORANGE_TRAIN, stationId: 'C01', arrivalTime: getTestTime(9) }]);

  expect(arrivalTime).toBe(getTestTime(9));
});

test('the timetable supplies the trains beyond the response', () => {
  const context = buildContext(0, { timetable: { 'RD A15 B11': ['12:10'] } });

  expect(getTransferBoard(buildRedTrains([5]), context).board.scheduled).toMatchObject([
    { arrivalTime: getTestTime(20) },
  ]);
});

test("without a first train, the board has the station's next trains and no connection", () => {
  const [transfer] = listTransferBoards(LEGS, undefined, [buildResponse(buildRedTrains([5]))], buildContext());

  expect(transfer).toMatchObject({ board: { live: [{ trainId: 'red 5' }] }, connection: undefined });
});

test('a second transfer follows from the connection at the first', () => {
  const legs = ['OR C05 C01', 'RD A01 B01', 'GR F01 E02'].map(buildLeg);

  const transfers = listTransferBoards(legs, ORANGE_TRAIN, [buildResponse(buildRedTrains([7, 11]))], buildContext());

  expect(transfers.map(transfer => transfer.arrivalTime)).toEqual([getTestTime(6), getTestTime(13)]);
});
