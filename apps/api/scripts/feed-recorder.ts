import { mkdir, readdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { FeedSource, LiveFeedName } from '../feeds/feed-source';
import { parseIncidents } from '../feeds/parse-incidents';
import { parseOutages } from '../feeds/parse-outages';
import { parseTrainPositions } from '../feeds/parse-train-positions';
import { parseTripUpdates } from '../feeds/parse-trip-updates';
import { writeRecordedResponse } from '../feeds/recording';
import { startPollLoop, type PollOutcome } from '../ingestion/poll-loop';
import type { PollSchedule } from '../ingestion/poll-schedule';
import type { TaskLoop } from '../task-loop';

interface FeedRecorderOptions {
  source: FeedSource;
  /** Created if missing. It must be empty. */
  outputDirectory: string;
  schedule: PollSchedule;
  /** Receives each failed poll, after which recording continues. */
  onError: (error: unknown) => void;
}

interface FeedRecorder {
  gtfsFile: string;
  standardRoutesFile: string;
  /** Resolves once the responses in flight are written. */
  stop: () => Promise<void>;
}

/** Saves the static data, then each live response until stopped. Rejects if the static data cannot be fetched. */
export async function startFeedRecorder(options: FeedRecorderOptions): Promise<FeedRecorder> {
  const { source, outputDirectory } = options;
  await mkdir(outputDirectory, { recursive: true });
  if ((await readdir(outputDirectory)).length > 0) throw new Error(`Output directory ${outputDirectory} is not empty`);

  const gtfs = await source.readResponse('gtfs');
  const standardRoutes = await source.readResponse('standard-routes');
  const gtfsFile = path.join(outputDirectory, 'gtfs.zip');
  const standardRoutesFile = path.join(outputDirectory, 'standard-routes.json');
  await writeFile(gtfsFile, gtfs.body);
  await writeFile(standardRoutesFile, standardRoutes.body);

  const loops = [
    startRecordingLoop('train-positions', parseTrainPositions, options),
    startRecordingLoop('trip-updates', parseTripUpdates, options),
    startRecordingLoop('incidents', parseIncidents, options),
    startRecordingLoop('elevator-incidents', parseOutages, options),
  ];
  return {
    gtfsFile,
    standardRoutesFile,
    async stop() {
      await Promise.all(loops.map(loop => loop.stop()));
    },
  };
}

/** A body for which `validateBody` throws is not saved, because it would stop a replay. */
function startRecordingLoop(
  feedName: LiveFeedName,
  validateBody: (body: Buffer, fetchTime: number) => unknown,
  { source, outputDirectory, schedule, onError }: FeedRecorderOptions
): TaskLoop {
  async function recordResponse(): Promise<PollOutcome> {
    const response = await source.readResponse(feedName);
    validateBody(response.body, response.fetchTime);
    await writeRecordedResponse(outputDirectory, feedName, response);
    return 'applied';
  }

  return startPollLoop(schedule[feedName], recordResponse, ({ error }) => onError(error));
}
