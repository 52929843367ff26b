import { execFile } from 'node:child_process';
import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { describe, expect, onTestFinished, test } from 'vitest';
import { createTemporaryDirectory } from '../../test/temporary-directory';
import { startWmataServer } from '../../test/wmata-server';

const SCRIPT_FILE = path.join(import.meta.dirname, '../../scripts/record-feeds.ts');

async function runScript(durationMinutes) {
  const server = await startWmataServer();
  onTestFinished(() => server.close());
  const outputDirectory = await createTemporaryDirectory();
  const options = ['--output-directory', outputDirectory, '--duration-minutes', durationMinutes];
  const env = { ...process.env, WMATA_BASE_URL: server.baseUrl, WMATA_API_KEY: server.apiKey };
  await promisify(execFile)(process.execPath, ['--import', 'tsx', SCRIPT_FILE, ...options], { env });
  return outputDirectory;
}

describe('record-feeds', () => {
  test('records every feed and exits after the duration', async () => {
    const fileNames = await readdir(await runScript('0.001'));
    expect(fileNames.sort()).toEqual([
      'elevator-incidents',
      'gtfs.zip',
      'incidents',
      'standard-routes.json',
      'train-positions',
      'trip-updates',
    ]);
  });

  test('fails and names an invalid option', async () => {
    await expect(runScript('an hour')).rejects.toMatchObject({
      code: 1,
      stderr: expect.stringMatching(/^--duration-minutes must/),
    });
  });
});
