import { expect, test } from 'vitest';
import { EMPTY_OBSERVATION, updateSession, type Arrival } from '../../src';
import { buildArrival, getTestTime } from '../../test/builders';
import { buildContext, buildResponse } from '../../test/rider-context';
import { TestRide } from '../../test/test-ride';

/** The scheduled minutes put the connecting train at Union Station at minute 28. */
function predictArrival(overrides: Partial<Arrival>) {
  const response = buildResponse([buildArrival({ stationId: 'B03', arrivalTime: getTestTime(31), ...overrides })]);
  const observation = { ...EMPTY_OBSERVATION, arrivalsByStationId: new Map([['B03', response]]) };
  return updateSession(new TestRide().session, observation, buildContext());
}

test("a later leg's stops follow its train's prediction at the destination", () => {
  const { stops } = predictArrival({ trainId: 'R1' }).legs[1]!;

  expect(stops.map(stop => stop.arrivalTime)).toEqual([22, 25, 28, 31].map(getTestTime));
});

test("another train's prediction is ignored", () => {
  expect(predictArrival({ trainId: 'R2' }).etaTotal).toBe('2026-10-28T16:28:00Z');
});

test('the predicted duration is kept offline', () => {
  const session = updateSession(predictArrival({ trainId: 'R1' }), EMPTY_OBSERVATION, buildContext(2));

  expect(session.etaTotal).toBe('2026-10-28T16:31:00Z');
});
