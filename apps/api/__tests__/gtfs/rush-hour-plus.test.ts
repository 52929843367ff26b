import { Duration } from 'luxon';
import { describe, expect, test } from 'vitest';
import { buildGtfsTables, importGtfsTables } from '../../test/gtfs-fixture';

const WEDNESDAY = '2026-10-28';
const SATURDAY = '2026-10-24';

function buildTrips(clockTimes, stationIds = ['N06', 'N02']) {
  return clockTimes.map(clockTime => ({
    lineId: 'SV',
    stationIds,
    startSeconds: Duration.fromISOTime(clockTime).as('seconds'),
  }));
}

async function listFlags(trips, startDate = WEDNESDAY) {
  const gtfs = await importGtfsTables(buildGtfsTables({ startDate, dayCount: 1, trips }));
  return gtfs.trips.map(trip => trip.isRushHourPlus);
}

describe('Rush Hour Plus', () => {
  test('marks a route that runs only in the peaks', async () => {
    expect(await listFlags(buildTrips(['06:30', '08:59', '15:30', '17:59']))).toEqual([true, true, true, true]);
  });

  test.each(['06:29', '09:00', '15:29', '18:00'])('does not mark a route that also runs at %s', async clockTime => {
    expect(await listFlags(buildTrips(['07:00', '08:00', clockTime]))).toEqual([false, false, false]);
  });

  test('does not mark a single trip', async () => {
    expect(await listFlags(buildTrips(['07:00']))).toEqual([false]);
  });

  test('does not mark weekend trips', async () => {
    expect(await listFlags(buildTrips(['07:00', '08:00']), SATURDAY)).toEqual([false, false]);
  });

  test('does not mark the peak trips of the all-day route on the same line', async () => {
    const trips = [...buildTrips(['07:00', '08:00']), ...buildTrips(['07:30', '12:00'], ['N10', 'N06', 'N02'])];
    expect(await listFlags(trips)).toEqual([true, true, false, false]);
  });
});
