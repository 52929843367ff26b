import { readFile } from 'node:fs/promises';
import { describe, expect, test } from 'vitest';
import { parseIncidents } from '../../feeds/parse-incidents';
import { parseOutages } from '../../feeds/parse-outages';
import { parseStandardRoutes } from '../../feeds/parse-standard-routes';
import { parseTrainPositions } from '../../feeds/parse-train-positions';
import { parseTripUpdates } from '../../feeds/parse-trip-updates';
import { listFetchTimes, readRecordedBody } from '../../feeds/recording';
import { getWmataDataPath, hasWmataData } from '../../test/wmata-data';

describe.skipIf(!hasWmataData)("WMATA's real responses", () => {
  test.each([
    ['2026/TrainPositions.json', parseTrainPositions],
    ['2023/TrainPositions.json', parseTrainPositions],
    ['2026/Incidents.json', parseIncidents],
    ['2026/ElevatorIncidents.json', parseOutages],
    ['2023/ElevatorIncidents.json', parseOutages],
    ['2026/StandardRoutes.json', parseStandardRoutes],
    ['2016/StandardRoutes_with_YLRP.json', parseStandardRoutes],
  ])('lose no row of %s', async (fileName, parseBody) => {
    const { rows, droppedRowCount } = parseBody(await readFile(getWmataDataPath(`api/${fileName}`)));
    expect(rows).not.toEqual([]);
    expect(droppedRowCount).toBe(0);
  });

  test('lose no trip update', async () => {
    const directory = getWmataDataPath('recordings/2026-10-23-afternoon');
    const fetchTimes = await listFetchTimes(directory, 'trip-updates');
    const { rows, droppedRowCount } = parseTripUpdates(
      await readRecordedBody(directory, 'trip-updates', fetchTimes.at(-1)),
      fetchTimes.at(-1)
    );
    expect(rows).not.toEqual([]);
    expect(droppedRowCount).toBe(0);
  });
});
