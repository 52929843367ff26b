import { describe, expect, test } from 'vitest';
import { getTimetableWaitMs } from '../../predictions/timetable-wait';
import { buildReport, getCircuitId, getTime } from '../../test/minimal-network';
import { createTestEngine, findStopSeconds, formatStops, OFFLOADED } from '../../test/test-engine';

const FOLLOWER = { operatorTrainId: '002' };

describe('one train', () => {
  test('on unknown circuits takes the scheduled times, less a skew of 4% and at most 10 s', () => {
    const [train] = createTestEngine().applyReports(0, buildReport('B')).trains;
    expect([...'BCDEF'].map(stationId => findStopSeconds(train, stationId))).toEqual([0, 115, 230, 350, 470]);
  });

  test('counts down from its entry into the circuit', () => {
    const [train] = createTestEngine().applyReports(0, buildReport('BC5', { secondsAtLocation: 5 })).trains;
    expect(train.secondsToNext).toBe(10);
  });

  test('held for 400 s is expected to stay for another 100 s', () => {
    const [leavingTrain] = createTestEngine().applyReports(0, buildReport('B', { secondsAtLocation: 45 })).trains;
    const [heldTrain] = createTestEngine().applyReports(0, buildReport('B', { secondsAtLocation: 445 })).trains;
    expect(findStopSeconds(heldTrain, 'F') - findStopSeconds(leavingTrain, 'F')).toBe(100);
  });

  test('that has been slow is expected to stay slow', () => {
    const { applyReports } = createTestEngine();
    applyReports(-15, buildReport('AB5'));
    applyReports(0, buildReport('B'));
    applyReports(135, buildReport('C'));
    const [train] = applyReports(270, buildReport('D')).trains;
    expect(findStopSeconds(train, 'F') - 270).toBe(234);
  });
});

describe('recent trains', () => {
  function getAddedSeconds(traversalSeconds) {
    const learningRates = { normalSegment: 0, delayedSegment: 0, departure: 0 };
    const { applyReports, runTrainOverSegment } = createTestEngine({ learningRates });
    traversalSeconds.forEach((seconds, index) => runTrainOverSegment(-3000 + 600 * index, seconds));
    return findStopSeconds(applyReports(0, buildReport('B')).trains[0], 'F') - 470;
  }

  test('three of them weigh as much as the typical time', () => {
    expect(getAddedSeconds([140, 140, 140])).toBe(10);
  });

  test('an outlier counts as 25 s from the median', () => {
    expect(getAddedSeconds([120, 220])).toBe(5);
  });
});

describe('a train behind a held train', () => {
  test('arrives 85 s after it', () => {
    const reports = [buildReport('BC3', { secondsAtLocation: 1015 }), buildReport('BC1', FOLLOWER)];
    const [heldTrain, follower] = createTestEngine().applyReports(0, ...reports).trains;
    expect(findStopSeconds(follower, 'C') - findStopSeconds(heldTrain, 'C')).toBe(85);
  });

  test('cannot reach the platform that an offloaded train occupies', () => {
    const { applyReports } = createTestEngine();
    applyReports(-845, buildReport('C'));
    const [follower] = applyReports(0, buildReport('C', OFFLOADED), buildReport('BC4', FOLLOWER)).trains;
    expect(findStopSeconds(follower, 'C')).toBeGreaterThan(200);
  });

  test('does not wait once another train has passed it on the opposite track', () => {
    const { applyReports } = createTestEngine();
    const heldReport = buildReport('BC3', { secondsAtLocation: 600 });
    for (const [seconds, position] of [
      [-300, 'AB5'],
      [-285, 'B'],
      [-165, 'C'],
    ]) {
      applyReports(
        seconds,
        heldReport,
        buildReport(position, { operatorTrainId: '003', circuitId: getCircuitId(position, 2) })
      );
    }
    const [, follower] = applyReports(0, heldReport, buildReport('B', FOLLOWER)).trains;
    expect(findStopSeconds(follower, 'C')).toBe(115);
  });
});

test('trains that reach a junction together are spaced apart', () => {
  const reports = [
    buildReport('DE3', { direction: 2 }),
    buildReport('DG3', { ...FOLLOWER, lineId: 'SV', direction: 2 }),
  ];
  const [first, second] = createTestEngine().applyReports(0, ...reports).trains;
  expect(Math.abs(findStopSeconds(second, 'D') - findStopSeconds(first, 'D'))).toBeGreaterThan(80);
});

describe('stops', () => {
  test('a stop that the trip update skips is omitted', () => {
    const { applyReports, applyTripUpdate } = createTestEngine({ trips: [{ id: 'trip', departureSeconds: -120 }] });
    applyTripUpdate({ operatorTrainId: '001', stopTimeUpdates: [{ stationId: 'D', time: null, isSkipped: true }] });
    expect(formatStops(applyReports(0, buildReport('B')).trains[0])).toBe('BCEF');
  });

  test('a station at which no trip stops is omitted', () => {
    const { applyReports } = createTestEngine({ trips: [{ id: 'trip', departureSeconds: 600, stops: 'ABDEF' }] });
    expect(formatStops(applyReports(0, buildReport('B')).trains[0])).toBe('BDEF');
  });
});

describe('getTimetableWaitMs', () => {
  const trip = {
    startTime: getTime(0),
    stationIds: [...'ABC'],
    arrivalOffsets: [0, 245, 365],
    departureOffsets: [0, 245, 725],
  };

  test('an early train gives up 2.5% of its lead at an ordinary stop', () => {
    expect(getTimetableWaitMs(trip, 'B', getTime(0))).toBeCloseTo(5000);
  });

  test('a train waits for the end of a timed stop', () => {
    expect(getTimetableWaitMs(trip, 'C', getTime(380))).toBe(300_000);
  });

  test('a late train does not wait', () => {
    expect(getTimetableWaitMs(trip, 'C', getTime(800))).toBe(0);
  });
});
