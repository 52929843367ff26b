import { readFile } from 'node:fs/promises';
import gtfsRealtime from 'gtfs-realtime-bindings';
import type { Clock } from '../clock';
import { createOperatorFeed, type FeedSource, type LiveFeedName } from './feed-source';
import type { OperatorFeed } from './operator-feed';
import { listFetchTimes, readRecordedBody } from './recording';

const { FeedMessage } = gtfsRealtime.transit_realtime;

/** What WMATA answers when it has nothing to report. */
const EMPTY_BODIES: Record<LiveFeedName, Buffer> = {
  'train-positions': Buffer.from('{"TrainPositions":[]}'),
  'trip-updates': Buffer.from(FeedMessage.encode({ header: { gtfsRealtimeVersion: '2.0' } }).finish()),
  incidents: Buffer.from('{"Incidents":[]}'),
  'elevator-incidents': Buffer.from('{"ElevatorIncidents":[]}'),
};

export interface RecordedFeedOptions {
  recordingDirectory: string;
  gtfsFile: string;
  standardRoutesFile: string;
  clock: Clock;
}

interface RecordedPolls {
  /** The fetch time of each train positions response, in ascending order. */
  pollTimes: number[];
}

export type RecordedFeed = OperatorFeed & RecordedPolls;

/** Answers with the newest response at or before `clock()`, and with no rows if the recording has none. */
export async function openRecordedFeed(options: RecordedFeedOptions): Promise<RecordedFeed> {
  const source = await openRecordedSource(options);
  return { ...createOperatorFeed(source), pollTimes: source.pollTimes };
}

export async function openRecordedSource(options: RecordedFeedOptions): Promise<FeedSource & RecordedPolls> {
  const { recordingDirectory, gtfsFile, standardRoutesFile, clock } = options;
  const fetchTimes: Record<LiveFeedName, number[]> = {
    'train-positions': await listFetchTimes(recordingDirectory, 'train-positions'),
    'trip-updates': await listFetchTimes(recordingDirectory, 'trip-updates'),
    incidents: await listFetchTimes(recordingDirectory, 'incidents'),
    'elevator-incidents': await listFetchTimes(recordingDirectory, 'elevator-incidents'),
  };
  const pollTimes = fetchTimes['train-positions'];
  if (pollTimes.length === 0) throw new Error(`Recording ${recordingDirectory} has no train-positions responses`);

  return {
    pollTimes,
    async readResponse(feedName) {
      const currentTime = clock();
      if (feedName === 'gtfs') return { body: await readFile(gtfsFile), fetchTime: currentTime };
      if (feedName === 'standard-routes') return { body: await readFile(standardRoutesFile), fetchTime: currentTime };

      const fetchTime = fetchTimes[feedName].findLast(time => time <= currentTime);
      if (fetchTime === undefined) return { body: EMPTY_BODIES[feedName], fetchTime: currentTime };
      return { body: await readRecordedBody(recordingDirectory, feedName, fetchTime), fetchTime };
    },
  };
}
