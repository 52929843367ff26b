import { expect, test } from 'vitest';
import { SECOND_MS } from '../../src';
import { buildConnection, findConnectingDeparture, formatConnectionWait } from '../../src/arrivals/connection';
import { buildArrival, TEST_TIME } from '../../test/builders';

/** Connects to trains that leave `departureSeconds` after the rider's arrival. Each train's id is its offset. */
function getConnection(departureSeconds: number[], transferSeconds = 120) {
  const timing = { arrivalTime: TEST_TIME, transferSeconds };
  const departures = departureSeconds.map(seconds =>
    buildArrival({ trainId: String(seconds), arrivalTime: TEST_TIME + seconds * SECOND_MS })
  );
  return buildConnection(findConnectingDeparture(departures, timing)!, departures, timing);
}

test.each([
  [120, 'Wait 0 min – may miss'],
  [239, 'Wait 1 min – may miss'],
  [240, 'Wait 2 min – hurry'],
  [300, 'Wait 3 min – hurry'],
  [359, 'Wait 3 min – hurry'],
  [360, 'Wait 4 min – walk'],
])('a train %i s after the arrival reads "%s"', (seconds, expected) => {
  expect(formatConnectionWait(getConnection([seconds]))).toBe(expected);
});

test('a longer step-free walk shortens the wait', () => {
  expect(formatConnectionWait(getConnection([360], 259))).toBe('Wait 1 min – may miss');
});

test('a train that leaves one second before the walk ends is offered but not assumed', () => {
  expect(getConnection([119, 480])).toMatchObject({
    departure: { trainId: '480' },
    earlierDeparture: { trainId: '119' },
  });
});

test('a train that leaves before the rider arrives is not offered', () => {
  expect(getConnection([-1, 480]).earlierDeparture).toBeUndefined();
});

test('a connection that may be missed gives the next train too', () => {
  expect(getConnection([180, 540, 900]).nextDeparture?.trainId).toBe('540');
});

test('a connection with time to hurry gives no next train', () => {
  expect(getConnection([240, 540]).nextDeparture).toBeUndefined();
});
