import { describe, expect, test } from 'vitest';
import { buildReport, getCircuitId, OFF_MAIN_LINE_CIRCUIT_ID } from '../../test/minimal-network';
import { createTestEngine, formatStops } from '../../test/test-engine';

function locateReport(position, overrides = {}) {
  return createTestEngine().applyReports(0, buildReport(position, overrides)).trains[0];
}

describe('line and destination', () => {
  test('a missing line is the one that serves the destination', () => {
    expect(locateReport('B', { lineId: null, destinationStationId: 'G' }).lineId).toBe('SV');
  });

  test('a line that serves neither the position nor the destination is replaced', () => {
    expect(locateReport('E', { lineId: 'SV' }).lineId).toBe('OR');
  });

  test("a missing destination is the line's terminal", () => {
    expect(locateReport('B', { lineId: 'SV', destinationStationId: null }).endStationId).toBe('G');
  });

  test("a destination behind the train is replaced by the line's terminal", () => {
    expect(locateReport('B', { destinationStationId: 'A' }).endStationId).toBe('F');
  });

  test('a short run keeps its destination when the feed omits it', () => {
    const { applyReports } = createTestEngine();
    applyReports(0, buildReport('B', { destinationStationId: 'D' }));
    expect(formatStops(applyReports(60, buildReport('BC2', { destinationStationId: null })).trains[0])).toBe('CD');
  });

  test("after a turn-back, the previous run's line and destination give way to the trip update's", () => {
    const { applyReports, applyTripUpdate } = createTestEngine();
    applyReports(0, buildReport('A', { direction: 2 }));
    const stopTimeUpdates = [{ stationId: 'G', time: null, isSkipped: false }];
    applyTripUpdate({ operatorTrainId: '001', lineId: 'SV', stopTimeUpdates });
    const { trains } = applyReports(60, buildReport('A', { destinationStationId: 'A' }));
    expect(trains).toMatchObject([{ lineId: 'SV', endStationId: 'G' }]);
  });

  test('before a junction, the destination selects the branch', () => {
    expect(locateReport('DE1').nextStationId).toBe('E');
    expect(locateReport('DE1', { lineId: 'SV', destinationStationId: 'G' }).nextStationId).toBe('G');
  });
});

describe('position', () => {
  test('a single-tracking train has the stop times of the circuit alongside', () => {
    expect(locateReport('BC2', { circuitId: getCircuitId('BC2', 2) }).stopTimes).toEqual(locateReport('BC2').stopTimes);
  });

  test('a tail track counts as the terminal', () => {
    expect(locateReport('tail')).toMatchObject({ nextStationId: 'A', secondsToNext: 0 });
  });

  test('an unknown train outside the main line is ignored', () => {
    expect(locateReport('B', { circuitId: OFF_MAIN_LINE_CIRCUIT_ID })).toBeUndefined();
  });

  test('a train on a crossover keeps its last position', () => {
    const { applyReports } = createTestEngine();
    applyReports(0, buildReport('BC2'));
    const { trains } = applyReports(200, buildReport('BC2', { circuitId: OFF_MAIN_LINE_CIRCUIT_ID }));
    expect(trains).toMatchObject([{ lastStationId: 'B', nextStationId: 'C' }]);
  });

  test('a train that is reported one circuit short of the platform that it reached stays there', () => {
    const { applyReports } = createTestEngine();
    applyReports(0, buildReport('C'));
    expect(applyReports(10, buildReport('BC5')).trains).toMatchObject([{ nextStationId: 'C', secondsToNext: 0 }]);
  });

  test('a platform that falls between two polls is passed', () => {
    const { applyReports } = createTestEngine();
    applyReports(0, buildReport('BC5'));
    expect(applyReports(61, buildReport('CD1')).trains).toMatchObject([{ lastStationId: 'C', nextStationId: 'D' }]);
  });
});

describe('a short turn at C', () => {
  const shortRun = { destinationStationId: 'C' };
  const pocketReport = buildReport('C', { ...shortRun, circuitId: OFF_MAIN_LINE_CIRCUIT_ID });
  const returnTrip = { id: 'return', departureSeconds: 600, stops: 'CBA' };

  function finishRun(trips) {
    const engine = createTestEngine({ trips });
    engine.applyReports(0, buildReport('C', shortRun));
    return engine;
  }

  test('is not predicted beyond C when it runs on toward the pocket track', () => {
    expect(formatStops(finishRun([]).applyReports(50, buildReport('CD1', shortRun)).trains[0])).toBe('C');
  });

  test('is live on its return trip from the pocket track', () => {
    const { trains } = finishRun([returnTrip]).applyReports(60, pocketReport);
    expect(trains).toMatchObject([{ scheduledTripId: 'return', nextStationId: 'C', endStationId: 'A' }]);
  });

  test('keeps its id from the pocket track to the platform', () => {
    const { applyReports } = finishRun([returnTrip]);
    const [{ trainId }] = applyReports(60, pocketReport).trains;
    applyReports(500, buildReport('CD3', { ...shortRun, direction: 2 }));
    expect(applyReports(560, buildReport('C', { direction: 2 })).trains).toMatchObject([{ trainId }]);
  });

  test('begins no run in the pocket track when no trip leaves C', () => {
    expect(finishRun([]).applyReports(60, pocketReport).trains).toMatchObject([{ direction: 1, endStationId: 'C' }]);
  });
});
