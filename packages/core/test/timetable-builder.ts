import { listLegStationIds, type Timetable } from '../src';
import { buildLeg } from './builders';
import { network, SEGMENT_MINUTES } from './network-fixture';

function parseClockSeconds(clockTime: string): number {
  const [hours = 0, minutes = 0] = clockTime.split(':').map(Number);
  return hours * 3600 + minutes * 60;
}

/**
 * Builds a timetable from first departures by run, such as `{ 'RD A15 B11': ['12:00', '25:52'] }`.
 * The trip ids are 'RD A15 B11 12:00' and so on. `dates` must fall in daylight saving time.
 */
export function buildTestTimetable(departuresByRun: Record<string, string[]>, dates = ['2026-10-28']): Timetable {
  const runs = Object.entries(departuresByRun);
  const patterns = runs.map(([run]) => {
    const leg = buildLeg(run);
    const stationIds = listLegStationIds(network, leg);
    const offsets = stationIds.map((_, index) => index * SEGMENT_MINUTES * 60);
    return {
      lineId: leg.lineId,
      direction: leg.direction,
      stationIds,
      arrivalOffsets: offsets,
      departureOffsets: offsets,
    };
  });
  const tripGroups = runs.map(([run, departures], patternIndex) => ({
    patternIndex,
    isRushHourPlus: false,
    startSeconds: departures.map(parseClockSeconds),
    tripIds: departures.map(departure => `${run} ${departure}`),
  }));
  return {
    patterns,
    services: [{ id: 'daily', tripGroups }],
    serviceDays: dates.map(date => ({ date, startsAt: `${date}T00:00:00-04:00`, serviceIds: ['daily'] })),
    transfers: [],
  };
}
