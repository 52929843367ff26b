import { expect, test } from 'vitest';
import { formatIsoTime, getDelayBand, listDelaysAhead, type SegmentPerformance } from '../../src';
import { buildLeg, TEST_TIME } from '../../test/builders';
import { network } from '../../test/network-fixture';

/** Lists the delays from Vienna to Union Station, given the current seconds of segments that typically take 120. */
function listDelays(secondsBySegment: Record<string, number>) {
  const segments = Object.entries(secondsBySegment).map(([description, currentSeconds]): SegmentPerformance => {
    const ratio = currentSeconds / 120;
    const updatedAt = formatIsoTime(TEST_TIME);
    return {
      ...buildLeg(description),
      typicalSeconds: 120,
      currentSeconds,
      ratio,
      band: getDelayBand(ratio),
      updatedAt,
    };
  });
  return listDelaysAhead(network, ['OR K08 C01', 'RD A01 B03'].map(buildLeg), segments);
}

test('a slow segment is not a delay', () => {
  expect(listDelays({ 'OR K05 K04': 179 })).toEqual([]);
});

test('a delayed segment is reported with its stations and extra minutes', () => {
  expect(listDelays({ 'OR K05 K04': 180 })).toMatchObject([
    { fromStationId: 'K05', toStationId: 'K04', extraMinutes: 1, band: 'delayed' },
  ]);
});

test('the delayed segments of a leg are summed under the worst band', () => {
  expect(listDelays({ 'OR K04 C05': 420, 'OR K05 K04': 180 })).toMatchObject([
    { fromStationId: 'K05', toStationId: 'C05', extraMinutes: 6, band: 'severe' },
  ]);
});

test('each leg has its own delay', () => {
  expect(listDelays({ 'RD B01 B02': 300, 'OR K05 K04': 300 }).map(delay => delay.leg.lineId)).toEqual(['OR', 'RD']);
});

test('a delay in the other direction is ignored', () => {
  expect(listDelays({ 'OR K04 K05': 600 })).toEqual([]);
});

test('a delay beyond the end of a leg is ignored', () => {
  expect(listDelays({ 'OR C01 D02': 600 })).toEqual([]);
});
