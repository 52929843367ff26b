import { writeFile } from 'node:fs/promises';
import { parseArgs } from 'node:util';
import { getElement } from '@pylon/core';
import type { FeedResponse, TrainReport } from '../feeds/operator-feed';
import { requireOption, runCommand } from './command-line';
import { fitCalibration } from './fit-calibration';
import { FILE_OPTIONS } from './recording-options';
import { openRecording, type Recording } from './recording-replay';

const USAGE =
  'Usage: npm run calibrate-travel-times -- --recording-directory DIRECTORY [--recording-directory DIRECTORY ...] ' +
  '--gtfs-file ZIP --standard-routes-file JSON --output-file JSON';

async function readPositions(recording: Recording): Promise<FeedResponse<TrainReport>[]> {
  const responses = [];
  for await (const { positions } of recording.readPolls()) responses.push(positions);
  return responses;
}

async function calibrateTravelTimes(): Promise<void> {
  const { values } = parseArgs({
    options: {
      'recording-directory': { type: 'string', multiple: true },
      ...FILE_OPTIONS,
    },
  });
  const recordingDirectories = requireOption(values, 'recording-directory', USAGE);
  const gtfsFile = requireOption(values, 'gtfs-file', USAGE);
  const standardRoutesFile = requireOption(values, 'standard-routes-file', USAGE);
  const outputFile = requireOption(values, 'output-file', USAGE);

  const recordings = await Promise.all(
    recordingDirectories.map(recordingDirectory => openRecording({ recordingDirectory, gtfsFile, standardRoutesFile }))
  );
  const staticData = await getElement(recordings, 0).readStaticData();
  const calibration = fitCalibration(staticData, await Promise.all(recordings.map(readPositions)));
  await writeFile(outputFile, `${JSON.stringify(calibration)}\n`);
  console.log(`Wrote ${outputFile}`);
}

await runCommand(calibrateTravelTimes);
