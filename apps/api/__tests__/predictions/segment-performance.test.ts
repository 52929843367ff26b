import { describe, expect, test } from 'vitest';
import { buildReport, OFF_MAIN_LINE_CIRCUIT_ID } from '../../test/minimal-network';
import { createTestEngine, OFFLOADED } from '../../test/test-engine';

describe('trains that have finished the segment', () => {
  /** The last train reaches C at 0 s. */
  function runTrains(...traversalSeconds) {
    const engine = createTestEngine({ learningRates: { normalSegment: 0, delayedSegment: 0, departure: 0 } });
    traversalSeconds.forEach((seconds, index) => {
      engine.runTrainOverSegment(400 * (index + 1 - traversalSeconds.length) - seconds, seconds);
    });
    return engine;
  }

  test('give the median of the last three', () => {
    const segment = runTrains(120, 180, 220, 210).findSegment(0);
    expect(segment).toMatchObject({ typicalSeconds: 120, currentSeconds: 210, ratio: 1.75, band: 'delayed' });
  });

  test('read normal after one slow train', () => {
    expect(runTrains(120, 220).findSegment(0).band).toBe('normal');
  });

  test('read slow from an excess of 30 s', () => {
    expect(runTrains(149, 149).findSegment(0).band).toBe('normal');
    expect(runTrains(150, 150).findSegment(0).band).toBe('slow');
  });

  test('count for every line on the track', () => {
    expect(runTrains(210, 210).findSegment(0, 'BC', 'SV').band).toBe('delayed');
  });

  test('do not count for the opposite direction', () => {
    expect(runTrains(210, 210).findSegment(0, 'CB').band).toBe('nodata');
  });

  test('are data for 15 min', () => {
    const { findSegment } = runTrains(120);
    expect([findSegment(900).band, findSegment(901).band]).toEqual(['normal', 'nodata']);
  });
});

describe('a train held inside the segment', () => {
  function holdTrain(heldSeconds) {
    const engine = createTestEngine();
    engine.applyReports(-heldSeconds - 75, buildReport('AB5'));
    engine.applyReports(-heldSeconds - 15, buildReport('BC1'));
    engine.applyReports(0, buildReport('BC1', { secondsAtLocation: heldSeconds + 15 }));
    return engine;
  }

  test.each([
    [59, 'nodata'],
    [60, 'delayed'],
    [120, 'delayed'],
    [121, 'severe'],
  ])('for %i s reads %s', (heldSeconds, band) => {
    expect(holdTrain(heldSeconds).findSegment(0).band).toBe(band);
  });

  test('still counts after it is offloaded', () => {
    const { applyReports, findSegment } = holdTrain(300);
    applyReports(60, buildReport('BC1', OFFLOADED));
    expect(findSegment(60).currentSeconds).toBe(120 + 360);
  });

  test('still counts after it jumps back to the platform circuit', () => {
    const { applyReports, findSegment } = holdTrain(300);
    applyReports(60, buildReport('B'));
    expect(findSegment(60).band).toBe('severe');
  });

  test('still counts after it jumps back, is offloaded and jumps forward', () => {
    const { applyReports, findSegment } = holdTrain(300);
    applyReports(60, buildReport('B'));
    applyReports(120, buildReport('BC1', OFFLOADED));
    expect(findSegment(120).band).toBe('severe');
  });

  test('still counts after 30 min', () => {
    const { applyReports, findSegment } = holdTrain(600);
    for (const seconds of [800, 1600]) applyReports(seconds, buildReport('BC1', { secondsAtLocation: seconds + 615 }));
    expect(findSegment(1600).band).toBe('severe');
  });

  test('stops counting when it is moved off the main line', () => {
    const { applyReports, findSegment } = holdTrain(300);
    applyReports(60, buildReport('BC1', { ...OFFLOADED, circuitId: OFF_MAIN_LINE_CIRCUIT_ID }));
    expect(findSegment(60).band).toBe('nodata');
  });
});

describe('time that is no delay', () => {
  test('a layover in progress', () => {
    const { applyReports, findSegment } = createTestEngine();
    applyReports(0, buildReport('AB1', { secondsAtLocation: 600 }));
    expect(findSegment(0, 'AB').band).toBe('nodata');
  });

  test('a finished layover', () => {
    const { applyReports, findSegment } = createTestEngine();
    applyReports(0, buildReport('A', { secondsAtLocation: 600 }));
    applyReports(60, buildReport('AB3'));
    applyReports(105, buildReport('B'));
    expect(findSegment(105, 'AB')).toMatchObject({ currentSeconds: 120, band: 'normal' });
  });

  test('an outage of the feed', () => {
    const { applyReports, findSegment } = createTestEngine();
    applyReports(-15, buildReport('AB5'));
    applyReports(0, buildReport('B'));
    applyReports(400, buildReport('C'));
    expect(findSegment(400).band).toBe('nodata');
  });
});
