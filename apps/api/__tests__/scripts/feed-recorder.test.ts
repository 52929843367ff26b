import { readdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { openRecordedFeed } from '../../feeds/recorded-feed';
import { listFetchTimes } from '../../feeds/recording';
import { createWmataFeed, createWmataSource } from '../../feeds/wmata-feed';
import { POLL_SCHEDULE } from '../../ingestion/poll-schedule';
import { startFeedRecorder } from '../../scripts/feed-recorder';
import { createTemporaryDirectory } from '../../test/temporary-directory';
import { startWmataServer } from '../../test/wmata-server';

const clock = () => Date.parse('2026-10-23T12:00:00Z');

let server;
let outputDirectory;
beforeEach(async () => {
  server = await startWmataServer();
  outputDirectory = await createTemporaryDirectory();
});
afterEach(() => server.close());

function startRecorder({ apiKey = server.apiKey, schedule = POLL_SCHEDULE, onError = vi.fn() } = {}) {
  const source = createWmataSource({ baseUrl: server.baseUrl, apiKey, clock });
  return startFeedRecorder({ source, outputDirectory, schedule, onError });
}

describe('startFeedRecorder', () => {
  test.each([
    'fetchTrainPositions',
    'fetchTripUpdates',
    'fetchIncidents',
    'fetchOutages',
    'fetchStandardRoutes',
    'fetchGtfs',
  ])('writes a recording whose %s equals the live one', async method => {
    const { stop, ...files } = await startRecorder();
    await stop();
    const recordedFeed = await openRecordedFeed({ recordingDirectory: outputDirectory, ...files, clock });
    expect(await recordedFeed[method]()).toEqual(await createWmataFeed({ ...server, clock })[method]());
  });

  test('reports an unusable response instead of saving it', async () => {
    server.setResponse('incidents', { body: '{"Incid' });
    const onError = vi.fn();
    await (await startRecorder({ onError })).stop();
    expect(onError.mock.calls[0][0].message).toContain('not valid JSON');
    expect(await listFetchTimes(outputDirectory, 'incidents')).toEqual([]);
  });

  test('continues after a failed poll', async () => {
    server.setResponse('incidents', { status: 500 });
    const schedule = { ...POLL_SCHEDULE, incidents: { intervalMs: 10 } };
    const recorder = await startRecorder({ schedule, onError: () => server.resetResponse('incidents') });
    await expect.poll(() => listFetchTimes(outputDirectory, 'incidents')).toHaveLength(1);
    await recorder.stop();
  });

  test('rejects an invalid key before writing anything', async () => {
    await expect(startRecorder({ apiKey: 'wrong' })).rejects.toThrow('status 401');
    expect(await readdir(outputDirectory)).toEqual([]);
  });

  test('refuses to overwrite another recording', async () => {
    await writeFile(path.join(outputDirectory, 'gtfs.zip'), '');
    await expect(startRecorder()).rejects.toThrow('is not empty');
  });
});
