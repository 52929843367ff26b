import { execFile } from 'node:child_process';
import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { describe, expect, test } from 'vitest';
import { writeRecordedResponse } from '../../feeds/recording';
import { generatePredictionRows } from '../../scripts/prediction-rows';
import { openRecording } from '../../scripts/recording-replay';
import { buildGtfsTables, buildGtfsZip } from '../../test/gtfs-fixture';
import { createTemporaryDirectory } from '../../test/temporary-directory';
import {
  buildTrainPositionRow,
  encodeJson,
  encodeTripUpdates,
  getPlatformCircuitId,
  listStandardRouteRows,
} from '../../test/wmata-fixtures';

const START_SECOND = Date.parse('2026-10-22T12:30:00-04:00') / 1000;
const POLL_INTERVAL_SECONDS = 100;
const STATION_IDS = ['A04', 'A03', 'A02', 'A01', 'B01'];

/** Records one Red Line train that reaches the next of `STATION_IDS` at each poll. */
async function writeRecording(pollCount = STATION_IDS.length) {
  const recordingDirectory = await createTemporaryDirectory();
  const gtfsFile = path.join(recordingDirectory, 'gtfs.zip');
  const standardRoutesFile = path.join(recordingDirectory, 'standard-routes.json');
  await writeFile(gtfsFile, await buildGtfsZip(buildGtfsTables()));
  await writeFile(standardRoutesFile, encodeJson({ StandardRoutes: listStandardRouteRows() }));
  for (const [index, stationId] of STATION_IDS.slice(0, pollCount).entries()) {
    const body = encodeJson({
      TrainPositions: [buildTrainPositionRow({ CircuitId: getPlatformCircuitId(stationId, 1) })],
    });
    await writeResponse({ recordingDirectory }, 'train-positions', index * POLL_INTERVAL_SECONDS, body);
  }
  return { recordingDirectory, gtfsFile, standardRoutesFile };
}

function writeResponse({ recordingDirectory }, feedName, seconds, body) {
  return writeRecordedResponse(recordingDirectory, feedName, { body, fetchTime: (START_SECOND + seconds) * 1000 });
}

async function listRows(files) {
  const rows = [];
  for await (const row of generatePredictionRows(await openRecording(files))) rows.push(row);
  return rows;
}

async function runScript(name, files, ...extraOptions) {
  const outputFile = path.join(files.recordingDirectory, `${name}.output`);
  const options = [
    `--recording-directory=${files.recordingDirectory}`,
    `--gtfs-file=${files.gtfsFile}`,
    `--standard-routes-file=${files.standardRoutesFile}`,
    `--output-file=${outputFile}`,
    ...extraOptions,
  ];
  const scriptFile = path.join(import.meta.dirname, `../../scripts/${name}.ts`);
  const { stderr } = await promisify(execFile)(process.execPath, ['--import', 'tsx', scriptFile, ...options]);
  return { outputFile, stderr, lines: (await readFile(outputFile, 'utf8')).split('\n') };
}

describe('replay-recording', () => {
  test('a truncated recording gives identical earlier rows', async () => {
    const truncatedRows = await listRows(await writeRecording(3));
    const files = await writeRecording();
    const { trip_id: tripId } = truncatedRows.findLast(row => row.train_id === '');
    const cancellation = encodeTripUpdates([{ trip: { tripId, routeId: 'RED', scheduleRelationship: 'CANCELED' } }]);
    await writeResponse(files, 'trip-updates', 2 * POLL_INTERVAL_SECONDS + 1, cancellation);

    const rows = await listRows(files);
    expect(rows.slice(0, truncatedRows.length)).toEqual(truncatedRows);
    expect(rows.slice(truncatedRows.length).map(row => row.trip_id)).not.toContain(tripId);
  });

  test("writes a CSV under WMATA's ids, with the times that calibrate-travel-times fitted", async () => {
    const files = await writeRecording();
    const { outputFile } = await runScript('calibrate-travel-times', files);
    const { lines } = await runScript('replay-recording', files, `--calibration-file=${outputFile}`);
    const uncalibratedRow = (await listRows(files)).find(row => row.train_id === '042' && row.station_id === 'B01');
    const calibratedLine = lines.find(line => new RegExp(`^${START_SECOND},042,.*,B01,1,`).test(line));

    expect(lines[0]).toBe('sampled_at,train_id,trip_id,station_id,direction,arrives_at');
    expect(Number(calibratedLine.split(',')[5])).toBeLessThan(Number(uncalibratedRow.arrives_at));
  });

  test('skips a response that cannot be parsed, and reports its time', async () => {
    const files = await writeRecording(2);
    await writeResponse(files, 'train-positions', 30, Buffer.from('Bad Gateway'));
    const { stderr, lines } = await runScript('replay-recording', files);
    expect(stderr).toContain('Skipped a response at 2026-10-22T16:30:30Z');
    expect(lines.at(-2)).toMatch(new RegExp(`^${START_SECOND + POLL_INTERVAL_SECONDS},`));
  });

  test('fails and names the option whose file is not a calibration', async () => {
    const files = await writeRecording(1);
    await expect(
      runScript('replay-recording', files, `--calibration-file=${files.standardRoutesFile}`)
    ).rejects.toMatchObject({
      code: 1,
      stderr: expect.stringMatching(/^--calibration-file .* is not in the format/),
    });
  });
});
