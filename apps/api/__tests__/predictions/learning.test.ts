import { describe, expect, test } from 'vitest';
import { calibrationSchema } from '../../predictions/calibration';
import defaultCalibration from '../../predictions/default-calibration.json';
import { fitCalibration } from '../../scripts/fit-calibration';
import { buildGtfs, buildReport, getTime, listPositions, standardRoutes } from '../../test/minimal-network';
import { createTestEngine } from '../../test/test-engine';

/** Polls 30 consecutive trains that take 100 s per segment: 50 s at the platform and 10 s on each other circuit. */
function recordTrains(intervalSeconds) {
  const positions = listPositions([...'ABCDEF']);
  return Array.from({ length: (30 * 500) / intervalSeconds }, (_, pollIndex) => {
    const seconds = pollIndex * intervalSeconds;
    const segmentSeconds = seconds % 100;
    const circuitIndex = Math.max(0, Math.floor(segmentSeconds / 10) - 4);
    const report = buildReport(positions[6 * Math.floor((seconds % 500) / 100) + circuitIndex], {
      operatorTrainId: String(Math.floor(seconds / 500)),
      secondsAtLocation: circuitIndex === 0 ? segmentSeconds : segmentSeconds % 10,
    });
    return { rows: [report], droppedRowCount: 0, fetchTime: getTime(seconds) };
  });
}

describe.each([5, 61])('with a poll every %i s', intervalSeconds => {
  test("the running engine moves from the timetable's 120 s to the observed 100 s", () => {
    const engine = createTestEngine();
    recordTrains(intervalSeconds).forEach(engine.applyTrainPositions);
    expect(Math.abs(engine.findSegment(0, 'CD').typicalSeconds - 100)).toBeLessThanOrEqual(3);
  });
});

test('a calibration fitted on a recording gives a new engine the observed times', () => {
  const calibration = fitCalibration({ gtfs: buildGtfs(), standardRoutes }, [recordTrains(61)]);
  expect(createTestEngine({ calibration }).findSegment(0, 'CD').typicalSeconds).toBe(100);
});

test('a delay that lasts for 50 trains does not become typical', () => {
  const { runTrainOverSegment, findSegment } = createTestEngine();
  for (let index = 1; index <= 50; index += 1) runTrainOverSegment(300 * index, 200);
  expect(findSegment(300 * 50 + 200).band).toBe('delayed');
});

test('an exported calibration is unchanged by an import', () => {
  const engine = createTestEngine();
  engine.runTrainOverSegment(0, 130);
  const calibration = calibrationSchema.parse(engine.exportCalibration());
  expect(calibration).not.toEqual(createTestEngine().exportCalibration());
  expect(createTestEngine({ calibration }).exportCalibration()).toEqual(calibration);
});

test('the default calibration has both directions of the 100 segments', () => {
  expect(Object.keys(calibrationSchema.parse(defaultCalibration).circuitSeconds)).toHaveLength(200);
});
