import { describe, expect, it } from 'vitest';
import {
  formatIsoTime,
  getDelayBand,
  listDelayedStops,
  listHeatMapStops,
  listHeatMapTrains,
  type SegmentPerformance,
  type TrainPosition,
} from '../../src';
import { buildLiveTrain, TEST_TIME } from '../../test/builders';
import { network } from '../../test/network-fixture';

const redLine = network.linesById.get('RD')!;

function buildPerformance(
  fromStationId: string,
  toStationId: string,
  currentSeconds: number,
  typicalSeconds = 120
): SegmentPerformance {
  const ratio = currentSeconds / typicalSeconds;
  const times = { typicalSeconds, currentSeconds, ratio, band: getDelayBand(ratio) };
  return { lineId: 'RD', direction: 1, fromStationId, toStationId, ...times, updatedAt: formatIsoTime(TEST_TIME) };
}

describe('listHeatMapStops', () => {
  const stops = listHeatMapStops(redLine, 1, [buildPerformance('A15', 'A12', 250)]);

  it('gives a stop the band of the segment that leaves it', () => {
    expect(stops[0]).toMatchObject({ stationId: 'A15', segment: { toStationId: 'A12', band: 'severe' } });
  });

  it('marks an unreported segment as nodata', () => {
    expect(stops[1]?.segment?.band).toBe('nodata');
  });

  it('ends with the terminal, which has no segment', () => {
    expect(stops.at(-1)).toMatchObject({ stationId: 'B11', segment: undefined });
  });

  it('marks a leg that passes a junction on its own branch only', () => {
    const silverStops = listHeatMapStops(network.linesById.get('SV')!, 1, [], ['D03', 'D08', 'D09']);
    expect(silverStops.filter(stop => stop.segment?.isOnLeg).map(stop => stop.key)).toEqual(['0:D03', '2:D08']);
  });
});

describe('listHeatMapTrains', () => {
  function locateOnRedLine(overrides: Partial<TrainPosition>) {
    const stops = listHeatMapStops(redLine, 1, [buildPerformance('A02', 'A01', 120)]);
    return listHeatMapTrains(stops, 1, [buildLiveTrain(overrides)]);
  }

  it('positions a moving train by its time to the next station', () => {
    expect(locateOnRedLine({ secondsToNext: 30 })).toMatchObject([{ stopKey: '0:A02', progress: 0.75 }]);
  });

  it('keeps a held train inside its segment', () => {
    expect(locateOnRedLine({ secondsToNext: 600 })).toMatchObject([{ stopKey: '0:A02', progress: 0 }]);
  });

  it('positions a standing train at its station', () => {
    expect(locateOnRedLine({ secondsToNext: 0 })).toMatchObject([{ stopKey: '0:A01', progress: 0 }]);
  });

  it('positions a train that has not begun its run at the first station', () => {
    expect(locateOnRedLine({ lastStationId: 'A15', nextStationId: 'A15' })).toMatchObject([
      { stopKey: '0:A15', progress: 0 },
    ]);
  });

  it('positions a train that skipped a station before its next stop', () => {
    expect(locateOnRedLine({ lastStationId: 'A03' })).toMatchObject([{ stopKey: '0:A02' }]);
  });

  it('omits trains in the opposite direction', () => {
    expect(locateOnRedLine({ direction: 2, secondsToNext: 0 })).toEqual([]);
  });

  it('positions a train that approaches a junction on its own branch', () => {
    const stops = listHeatMapStops(network.linesById.get('SV')!, 2, []);
    const train = buildLiveTrain({ lineId: 'SV', direction: 2, lastStationId: 'D09', nextStationId: 'D08' });
    expect(listHeatMapTrains(stops, 2, [train])).toMatchObject([{ stopKey: '1:D09' }]);
  });
});

describe('listDelayedStops', () => {
  it('orders segments that are slower than normal by band, then by extra time', () => {
    const stops = listHeatMapStops(redLine, 1, [
      buildPerformance('A15', 'A12', 1400, 1000),
      buildPerformance('A12', 'A04', 120),
      buildPerformance('A04', 'A03', 250),
      buildPerformance('A03', 'A02', 300),
    ]);
    expect(listDelayedStops(stops).map(stop => stop.stationId)).toEqual(['A03', 'A04', 'A15']);
  });
});
