import { describe, expect, test } from 'vitest';
import { buildReport } from '../../test/minimal-network';
import { createTestEngine, findStopSeconds } from '../../test/test-engine';

const INBOUND = { direction: 2 };

/** Keeps the positions response from being empty. */
const DISTANT_REPORT = buildReport('DG4', { operatorTrainId: '900', lineId: 'SV', destinationStationId: 'G' });

/** A trip from A, and the trip that brings its train there 4 min earlier. */
function buildBlock(id, departureSeconds) {
  return [
    { id: `${id} inbound`, blockId: id, departureSeconds: departureSeconds - 840, stops: 'FEDCBA' },
    { id, blockId: id, departureSeconds },
  ];
}

describe('the departure time', () => {
  test("is the timetable's when the train arrives in time", () => {
    const { applyReports } = createTestEngine({ trips: buildBlock('trip', 360) });
    expect(findStopSeconds(applyReports(0, buildReport('B', INBOUND)).pendingRuns[0], 'A')).toBe(360);
  });

  test('is 70 s after the arrival of a late train', () => {
    const { applyReports } = createTestEngine({ trips: buildBlock('trip', 60) });
    expect(findStopSeconds(applyReports(0, buildReport('C', INBOUND)).pendingRuns[0], 'A')).toBe(240 + 70);
  });

  test('is later than both when the train is ready just in time', () => {
    const { applyReports } = createTestEngine({ trips: buildBlock('trip', 310) });
    expect(findStopSeconds(applyReports(0, buildReport('C', INBOUND)).pendingRuns[0], 'A')).toBe(339);
  });

  test.each([
    [600, 400],
    [120, 260],
  ])(
    'at a mid-line station with a planned layover of %i s is %i s after a late arrival',
    (layoverSeconds, expectedSeconds) => {
      const trips = [
        { id: 'inbound', blockId: 'block', departureSeconds: -240 - layoverSeconds, stops: 'ABC' },
        { id: 'outbound', blockId: 'block', departureSeconds: 0, stops: 'CBA' },
      ];
      const { pendingRuns } = createTestEngine({ trips }).applyReports(
        0,
        buildReport('C', { destinationStationId: 'C' })
      );
      expect(findStopSeconds(pendingRuns[0], 'C')).toBe(expectedSeconds);
    }
  );

  test('is now for an overdue train that has turned back', () => {
    const [train] = createTestEngine({ trips: buildBlock('trip', -300) }).applyReports(0, buildReport('A')).trains;
    expect([train.scheduledTripId, findStopSeconds(train, 'A')]).toEqual(['trip', 0]);
  });

  test('moves toward the middle of an uneven gap', () => {
    const trips = [600, 1100, 1400].map(departureSeconds => ({ id: String(departureSeconds), departureSeconds }));
    const { pendingRuns } = createTestEngine({ trips }).applyReports(0);
    expect(pendingRuns.map(run => findStopSeconds(run, 'A'))).toEqual([600, 1070, 1400]);
  });

  test('follows the delay with which the last train left', () => {
    const { applyReports } = createTestEngine({
      trips: [
        { id: 'first', departureSeconds: 0 },
        { id: 'second', departureSeconds: 900 },
      ],
    });
    applyReports(-60, buildReport('A'));
    applyReports(50, buildReport('AB3'));
    expect(findStopSeconds(applyReports(95, buildReport('B')).pendingRuns[0], 'A')).toBe(910);
  });
});

describe('the train of a departure', () => {
  function listAssignments(trips, ...reports) {
    const { pendingRuns } = createTestEngine({ trips }).applyReports(0, ...reports);
    return pendingRuns.filter(run => run.direction === 1).map(run => `${run.scheduledTripId}: ${run.operatorTrainId}`);
  }

  test('is the next to arrive', () => {
    const trips = [...buildBlock('first', 360), ...buildBlock('second', 720)];
    const reports = [buildReport('E', INBOUND), buildReport('B', { ...INBOUND, operatorTrainId: '002' })];
    expect(listAssignments(trips, ...reports)).toEqual(['first: 002', 'second: 001']);
  });

  test('is not a surplus train that arrived long before the planned one', () => {
    const reports = [
      buildReport('A', { ...INBOUND, secondsAtLocation: 300 }),
      buildReport('C', { ...INBOUND, operatorTrainId: '002' }),
    ];
    expect(listAssignments(buildBlock('trip', 540), ...reports)).toEqual(['trip: 002']);
  });

  test('is not an inbound train when the block begins at the yard', () => {
    expect(listAssignments([{ id: 'trip', departureSeconds: 360 }], buildReport('B', INBOUND))).toEqual(['trip: null']);
  });

  test('is not one that would delay it by more than 5 min', () => {
    expect(listAssignments(buildBlock('trip', 250), buildReport('E', INBOUND))).toEqual(['trip: 001']);
    expect(listAssignments(buildBlock('trip', 249), buildReport('E', INBOUND))).toEqual(['trip: null']);
  });
});

test('a trip with no train is dropped 3 min after its time', () => {
  const { applyReports } = createTestEngine({ trips: [{ id: 'trip', departureSeconds: 0 }] });
  expect(applyReports(180, DISTANT_REPORT).pendingRuns).toHaveLength(1);
  expect(applyReports(181, { ...DISTANT_REPORT, secondsAtLocation: 1 }).pendingRuns).toEqual([]);
});

describe('the trip of a train under way', () => {
  const trips = [
    { id: 'first', departureSeconds: 0, isRushHourPlus: true },
    { id: 'second', departureSeconds: 600 },
  ];

  function departTrain(seconds) {
    const { applyReports } = createTestEngine({ trips });
    applyReports(seconds - 30, buildReport('A'));
    return applyReports(seconds + 30, buildReport('AB3'));
  }

  test('is the one that it is late for, rather than a nearer one that it is early for', () => {
    expect(departTrain(420).trains).toMatchObject([{ scheduledTripId: 'first' }]);
  });

  test('is the next one when it leaves just before it, and the missed trip is dropped', () => {
    expect(departTrain(550)).toMatchObject({ trains: [{ scheduledTripId: 'second' }], pendingRuns: [] });
  });

  test('gives it the Rush Hour Plus flag', () => {
    expect(departTrain(0).trains).toMatchObject([{ isRushHourPlus: true }]);
  });

  test('is given to no second train', () => {
    const reports = [buildReport('B'), buildReport('AB3', { operatorTrainId: '002' })];
    const { trains } = createTestEngine({ trips }).applyReports(120, ...reports);
    expect(trains.map(train => train.scheduledTripId)).toEqual(['first', null]);
  });
});
