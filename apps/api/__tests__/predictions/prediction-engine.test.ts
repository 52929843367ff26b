import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { findHorizonBucket, isWithinTolerance } from '../../predictions/accuracy';
import { calibrationSchema } from '../../predictions/calibration';
import { forecastSchema } from '../../predictions/forecast';
import { trackingStateSchema } from '../../tracking/tracking-state';
import { buildReport, getTime, OFF_MAIN_LINE_CIRCUIT_ID, standardRoutes } from '../../test/minimal-network';
import { createTestEngine } from '../../test/test-engine';

test('an engine that takes over the stored state gives the same forecast', () => {
  const trips = [{ id: 'trip', departureSeconds: -120 }];
  const engine = createTestEngine({ trips });
  engine.runTrainOverSegment(-600, 120);
  engine.applyReports(0, buildReport('B'));
  const trackingState = trackingStateSchema.parse(JSON.parse(JSON.stringify(engine.exportTrackingState())));
  const successor = createTestEngine({ trips, trackingState });
  expect(successor.applyReports(60, buildReport('BC2'))).toEqual(engine.applyReports(60, buildReport('BC2')));
});

describe('self-scoring', () => {
  test("an arrival scores our earlier prediction and WMATA's", () => {
    const { applyReports, applyTripUpdate } = createTestEngine();
    applyTripUpdate({
      operatorTrainId: '001',
      stopTimeUpdates: [{ stationId: 'C', time: getTime(120), isSkipped: false }],
    });
    applyReports(0, buildReport('BC1'));
    expect(applyReports(85, buildReport('C', { secondsAtLocation: 5 })).accuracySamples).toEqual([
      { predictor: 'pylon', horizon: '0-3 min', errorSeconds: 8, isWithinTolerance: true },
      { predictor: 'operator', horizon: '0-3 min', errorSeconds: -40, isWithinTolerance: false },
    ]);
  });

  test.each([
    [-1, undefined],
    [179, '0-3 min'],
    [180, '3-6 min'],
    [2399, '15-40 min'],
    [2400, undefined],
  ])('a horizon of %i s is in bucket %s', (horizonSeconds, label) => {
    expect(findHorizonBucket(horizonSeconds)?.label).toBe(label);
  });

  test('both limits of the tolerance are inclusive', () => {
    const results = [-31, -30, 90, 91].map(errorSeconds => isWithinTolerance(findHorizonBucket(0), errorSeconds));
    expect(results).toEqual([false, true, true, false]);
  });
});

test('any sequence of reports gives valid documents, unique trains and ordered stop times', () => {
  const circuitIds = standardRoutes.flatMap(route => route.circuits.map(circuit => circuit.circuitId));
  const report = fc.record({
    operatorTrainId: fc.constantFrom('001', '002', '003'),
    trainNumber: fc.constantFrom('901', '902'),
    circuitId: fc.constantFrom(OFF_MAIN_LINE_CIRCUIT_ID, ...circuitIds),
    direction: fc.constantFrom(1, 2),
    destinationStationId: fc.constantFrom(null, ...'ACFGZ'),
    lineId: fc.constantFrom(null, 'OR', 'SV', 'RD'),
    secondsAtLocation: fc.oneof(fc.nat(30), fc.nat(4000)),
    serviceType: fc.constantFrom('normal', 'normal', 'special', 'noPassengers'),
  });
  const polls = fc.array(fc.array(report, { maxLength: 4 }), { minLength: 20, maxLength: 20 });
  const trips = [
    { id: 'long', departureSeconds: 300 },
    { id: 'short', departureSeconds: 600, stops: 'CBA' },
  ];

  fc.assert(
    fc.property(polls, reportsByPoll => {
      const engine = createTestEngine({ trips });
      reportsByPoll.forEach((reports, index) => {
        const rows = reports.map(overrides => buildReport('A', overrides));
        const { trains } = forecastSchema.parse(engine.applyReports(61 * index, ...rows));
        expect(new Set(trains.map(train => train.trainId)).size).toBe(trains.length);
        for (const { stopTimes } of trains) {
          const times = [getTime(61 * index), ...stopTimes.map(stop => stop.arrivalTime)];
          expect(times).toEqual(times.toSorted((first, second) => first - second));
        }
      });
      trackingStateSchema.parse(engine.exportTrackingState());
      calibrationSchema.parse(engine.exportCalibration());
    }),
    { seed: 1, numRuns: 100 }
  );
});
