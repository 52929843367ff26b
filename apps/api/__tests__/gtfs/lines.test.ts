import { describe, expect, test } from 'vitest';
import { buildGtfsTables, importGtfsTables } from '../../test/gtfs-fixture';

const repeatTrip = (tripCount, lineId, path) => Array(tripCount).fill({ lineId, stationIds: path.split(' ') });

async function listBranchPaths(lineId, ...tripLists) {
  const { lines } = await importGtfsTables(buildGtfsTables({ trips: tripLists.flat() }));
  return lines.find(line => line.id === lineId).stationOrder.map(order => order.stationIds.join(' '));
}

describe('the branches of a line', () => {
  test('are listed busiest first', async () => {
    const paths = await listBranchPaths('SV', repeatTrip(2, 'SV', 'D08 D09 D13'), repeatTrip(3, 'SV', 'D08 G01 G05'));
    expect(paths).toEqual(['D08 G01 G05', 'D08 D09 D13']);
  });

  test('do not include a short turn, however frequent', async () => {
    const paths = await listBranchPaths('YL', repeatTrip(20, 'YL', 'F01 E01'), repeatTrip(1, 'YL', 'F01 E01 E02'));
    expect(paths).toEqual(['F01 E01 E02']);
  });

  test('do not include trips that skip a station', async () => {
    const paths = await listBranchPaths('RD', repeatTrip(5, 'RD', 'A03 A01'), repeatTrip(5, 'RD', 'A03 A02 A01'));
    expect(paths).toEqual(['A03 A02 A01']);
  });

  test("do not include a diversion over another line's track", async () => {
    const regularTrips = [repeatTrip(5, 'BL', 'D08 G01 G05'), repeatTrip(10, 'OR', 'D08 D09 D13')];
    expect(await listBranchPaths('BL', ...regularTrips, repeatTrip(1, 'BL', 'D08 D09 D13'))).toEqual(['D08 G01 G05']);
  });
});
