import { MINUTE_MS, SECOND_MS } from '@pylon/core';
import { describe, expect, test } from 'vitest';
import { buildTimetable } from '../../gtfs/timetable';
import { buildGtfsTables, importGtfsTables } from '../../test/gtfs-fixture';

const TRIP = { lineId: 'RD', stationIds: ['A03', 'A02'] };

/** The feed is valid from 2026-10-22 to 2026-11-10. */
async function buildTimetableAt(currentAt, trips = [TRIP]) {
  const gtfs = await importGtfsTables(buildGtfsTables({ startDate: '2026-10-22', dayCount: 20, trips }));
  return buildTimetable(gtfs, Date.parse(currentAt));
}

describe('buildTimetable', () => {
  test('covers yesterday to a week ahead', async () => {
    const { serviceDays } = await buildTimetableAt('2026-10-26T12:00:00-04:00');
    expect([serviceDays[0].date, serviceDays.at(-1).date]).toEqual(['2026-10-25', '2026-11-02']);
  });

  test('ends on the last valid date', async () => {
    const { serviceDays } = await buildTimetableAt('2026-11-09T12:00:00-05:00');
    expect(serviceDays.at(-1).date).toBe('2026-11-10');
  });

  test('is empty once the feed has expired', async () => {
    expect(await buildTimetableAt('2026-12-01T12:00:00-05:00')).toMatchObject({
      serviceDays: [],
      services: [],
      patterns: [],
    });
  });

  test("puts Friday's 25:52 trip 12 minutes after 01:40 on Saturday", async () => {
    const currentAt = '2026-10-24T01:40:00-04:00';
    const { serviceDays, services } = await buildTimetableAt(currentAt, [
      { ...TRIP, startSeconds: (25 * 60 + 52) * 60 },
    ]);
    const departureTime = Date.parse(serviceDays[0].startsAt) + services[0].tripGroups[0].startSeconds[0] * SECOND_MS;
    expect(departureTime - Date.parse(currentAt)).toBe(12 * MINUTE_MS);
  });

  test('lists the trips of a pattern in order of departure', async () => {
    const trips = [900, 300].map(startSeconds => ({ ...TRIP, startSeconds }));
    const { services } = await buildTimetableAt('2026-10-26T12:00:00-04:00', trips);
    expect(services[0].tripGroups).toMatchObject([{ startSeconds: [300, 900], tripIds: ['1001', '1000'] }]);
  });

  test('omits the patterns of services that do not run', async () => {
    const holidayTrip = { lineId: 'RD', stationIds: ['A02', 'A01'], serviceId: 'holiday' };
    expect(await buildTimetableAt('2026-10-26T12:00:00-04:00', [holidayTrip, TRIP])).toMatchObject({
      patterns: [{ stationIds: ['A03', 'A02'] }],
      services: [{ id: 'daily', tripGroups: [{ patternIndex: 0 }] }],
    });
  });
});
