import { describe, expect, it } from 'vitest';
import { buildSchedule, getLineServiceStatus } from '../../src';
import { getTestTime, TEST_TIME } from '../../test/builders';
import { network } from '../../test/network-fixture';
import { buildTestTimetable } from '../../test/timetable-builder';

describe('getLineServiceStatus', () => {
  const schedule = buildSchedule(buildTestTimetable({ 'OR K08 D13': ['12:05'], 'SV N12 G05': ['14:00'] }));

  it('reports a line with a train in the next hour as running', () => {
    expect(getLineServiceStatus(schedule, network.linesById.get('OR')!, 1, TEST_TIME)).toEqual({ kind: 'running' });
  });

  it("gives the line's own first train while another line runs on its track", () => {
    expect(getLineServiceStatus(schedule, network.linesById.get('SV')!, 1, TEST_TIME)).toEqual({
      kind: 'noService',
      firstTrainTime: getTestTime(120),
    });
  });
});
