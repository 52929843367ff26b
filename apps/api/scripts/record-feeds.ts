import { once } from 'node:events';
import { setTimeout } from 'node:timers/promises';
import { parseArgs } from 'node:util';
import { MINUTE_MS } from '@pylon/core';
import { parseWmataConfig } from '../config/config';
import { createWmataSource } from '../feeds/wmata-feed';
import { POLL_SCHEDULE } from '../ingestion/poll-schedule';
import { printError, requireOption, runCommand } from './command-line';
import { startFeedRecorder } from './feed-recorder';

const USAGE = 'Usage: npm run record-feeds -- --output-directory DIRECTORY [--duration-minutes 60]';

const MAX_DURATION_MINUTES = 7 * 24 * 60;

function parseOptions(): { outputDirectory: string; durationMinutes: number } {
  const { values } = parseArgs({
    options: { 'output-directory': { type: 'string' }, 'duration-minutes': { type: 'string', default: '60' } },
  });
  const outputDirectory = requireOption(values, 'output-directory', USAGE);
  const durationMinutes = Number(values['duration-minutes']);
  if (!(durationMinutes > 0 && durationMinutes <= MAX_DURATION_MINUTES)) {
    throw new Error(`--duration-minutes must be a positive number up to ${MAX_DURATION_MINUTES}. ${USAGE}`);
  }
  return { outputDirectory, durationMinutes };
}

/** Polls on the server's schedule, which uses under half of the quota, so it can share a key with one server. */
async function recordFeeds(): Promise<void> {
  const { outputDirectory, durationMinutes } = parseOptions();
  const source = createWmataSource({ ...parseWmataConfig(process.env), clock: Date.now });
  const recorder = await startFeedRecorder({ source, outputDirectory, schedule: POLL_SCHEDULE, onError: printError });
  console.log(`Recording for ${durationMinutes} min. Press Ctrl+C to stop earlier.`);

  await Promise.race([setTimeout(durationMinutes * MINUTE_MS, undefined, { ref: false }), once(process, 'SIGINT')]);
  await recorder.stop();
  const { gtfsFile, standardRoutesFile } = recorder;
  console.log('Pass these options to replay-recording or calibrate-travel-times:');
  console.log(
    `--recording-directory ${outputDirectory} --gtfs-file ${gtfsFile} --standard-routes-file ${standardRoutesFile}`
  );
}

await runCommand(recordFeeds);
