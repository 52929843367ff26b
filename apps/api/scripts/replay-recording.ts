import { createWriteStream } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { pipeline } from 'node:stream/promises';
import { parseArgs } from 'node:util';
import { stringify } from 'csv-stringify';
import { calibrationSchema, type Calibration } from '../predictions/calibration';
import { requireOption, runCommand } from './command-line';
import { generatePredictionRows, PREDICTION_COLUMNS } from './prediction-rows';
import { FILE_OPTIONS } from './recording-options';
import { openRecording } from './recording-replay';

const USAGE =
  'Usage: npm run replay-recording -- --recording-directory DIRECTORY --gtfs-file ZIP --standard-routes-file JSON ' +
  '--output-file CSV [--calibration-file JSON]';

async function readCalibration(file: string): Promise<Calibration> {
  // TextDecoder removes the byte order mark that some editors add.
  const text = new TextDecoder().decode(await readFile(file));
  try {
    return calibrationSchema.parse(JSON.parse(text));
  } catch (cause) {
    throw new Error(`--calibration-file ${file} is not in the format that calibrate-travel-times writes`, { cause });
  }
}

async function replayRecording(): Promise<void> {
  const { values } = parseArgs({
    options: {
      'recording-directory': { type: 'string' },
      ...FILE_OPTIONS,
      'calibration-file': { type: 'string' },
    },
  });
  const recordingDirectory = requireOption(values, 'recording-directory', USAGE);
  const gtfsFile = requireOption(values, 'gtfs-file', USAGE);
  const standardRoutesFile = requireOption(values, 'standard-routes-file', USAGE);
  const outputFile = requireOption(values, 'output-file', USAGE);
  const calibrationFile = values['calibration-file'];

  const calibration = calibrationFile === undefined ? undefined : await readCalibration(calibrationFile);
  const recording = await openRecording({ recordingDirectory, gtfsFile, standardRoutesFile });
  await pipeline(
    generatePredictionRows(recording, calibration),
    stringify({ header: true, columns: PREDICTION_COLUMNS }),
    createWriteStream(outputFile)
  );
  console.log(`Wrote ${outputFile}`);
}

await runCommand(replayRecording);
