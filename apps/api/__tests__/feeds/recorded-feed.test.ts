import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { describe, expect, test } from 'vitest';
import { openRecordedFeed } from '../../feeds/recorded-feed';
import { writeRecordedResponse } from '../../feeds/recording';
import { createTemporaryDirectory } from '../../test/temporary-directory';
import { buildTrainPositionRow, encodeJson } from '../../test/wmata-fixtures';

/** Records one train whose circuit id is the fetch time. */
async function writeRecording(fetchTimes) {
  const directory = await createTemporaryDirectory();
  for (const fetchTime of fetchTimes) {
    const body = encodeJson({ TrainPositions: [buildTrainPositionRow({ CircuitId: fetchTime })] });
    await writeRecordedResponse(directory, 'train-positions', { body, fetchTime });
  }
  return directory;
}

const openFeed = (recordingDirectory, currentTime = 1000) =>
  openRecordedFeed({ recordingDirectory, clock: () => currentTime });

describe('RecordedFeed', () => {
  test('lists the poll times in numeric order', async () => {
    const feed = await openFeed(await writeRecording([1000, 900]));
    expect(feed.pollTimes).toEqual([900, 1000]);
  });

  test('ignores files that are not responses', async () => {
    const directory = await writeRecording([900]);
    await writeFile(path.join(directory, 'train-positions', '.DS_Store'), '');
    expect((await openFeed(directory)).pollTimes).toEqual([900]);
  });

  test.each([
    [999, 900],
    [1000, 1000],
  ])('at time %i returns the response of time %i', async (currentTime, fetchTime) => {
    const feed = await openFeed(await writeRecording([800, 900, 1000]), currentTime);
    expect(await feed.fetchTrainPositions()).toMatchObject({ rows: [{ circuitId: fetchTime }], fetchTime });
  });

  test.each(['fetchTripUpdates', 'fetchIncidents', 'fetchOutages'])(
    '%s returns no rows if the feed was not recorded',
    async method => {
      const feed = await openFeed(await writeRecording([900]));
      expect((await feed[method]()).rows).toEqual([]);
    }
  );

  test('rejects a directory without train positions', async () => {
    await expect(openFeed(await writeRecording([]))).rejects.toThrow('has no train-positions responses');
  });

  test('names a file that is corrupt', async () => {
    const directory = await writeRecording([900]);
    await writeFile(path.join(directory, 'train-positions', '900.json.gz'), 'not gzip');
    await expect((await openFeed(directory)).fetchTrainPositions()).rejects.toThrow('900.json.gz');
  });
});
