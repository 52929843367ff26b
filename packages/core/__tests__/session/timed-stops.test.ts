import { expect, test } from 'vitest';
import {
  buildSchedule,
  getSessionRequests,
  getStartRequests,
  getTripProgress,
  startSession,
  updateSession,
} from '../../src';
import { buildTrip } from '../../test/builders';
import { buildContext } from '../../test/rider-context';
import { ORANGE_1, RED_1 } from '../../test/test-ride';
import { buildTestTimetable } from '../../test/timetable-builder';
import { observeRuns } from '../../test/train-runs';

// The rider reaches Metro Center at 12:17. The last Red Line train gets there at 12:16.
const trip = buildTrip(['OR K08 C01', 'RD A01 B03']);
const LAST_RED = { ...RED_1, startMinute: 6, scheduledTripId: 'RD A15 B11 12:06' };

function buildHoldContext(holdMinutes: number, minute: number) {
  const timetable = buildTestTimetable({ 'RD A15 B11': ['12:06'] });
  const pattern = timetable.patterns[0]!;
  const stopIndex = pattern.stationIds.indexOf('A01');
  const addHold = (offsets: number[], firstIndex: number) =>
    offsets.map((offset, index) => (index < firstIndex ? offset : offset + holdMinutes * 60));
  pattern.arrivalOffsets = addHold(pattern.arrivalOffsets, stopIndex + 1);
  pattern.departureOffsets = addHold(pattern.departureOffsets, stopIndex);
  return { ...buildContext(minute), schedule: buildSchedule(timetable) };
}

function startRide(holdMinutes: number) {
  const context = buildHoldContext(holdMinutes, 0);
  const observation = observeRuns([ORANGE_1, LAST_RED], getStartRequests(trip, context.network), 0);
  const session = startSession({ id: trip.id, trip, selection: { kind: 'next' } }, observation, context);
  return { session, progress: getTripProgress(session, context) };
}

test('a train that arrives before the rider and is not held is missed', () => {
  expect(startRide(0).progress.lastTrainWarning?.kind).toBe('noConnection');
});

test('a train that the timetable holds connects at its departure', () => {
  expect(startRide(8).progress.legs[1]?.connection).toMatchObject({ waitMinutes: 5, departure: { trainId: 'R1' } });
});

test('the wait does not shrink while the held train stands at the platform', () => {
  const { session } = startRide(8);
  const context = buildHoldContext(8, 18);
  const requests = { ...getSessionRequests(session, context), lineIds: ['OR', 'RD'] };
  const observation = observeRuns([ORANGE_1, { ...LAST_RED, startMinute: 8 }], requests, 18);

  const progress = getTripProgress(updateSession(session, observation, context), context);

  expect(progress).toMatchObject({ state: 'transferring', legs: [{}, { connection: { waitMinutes: 5 } }] });
});
