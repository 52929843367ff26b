import { waitUntilObserved } from '../dev/wait-until';
import { listFetchTimes } from '../feeds/recording';
import { createDeployment } from './deployment';
import { getWmataDataPath } from './wmata-data';

/** The files of Friday 2026-10-23, from 14:30 to 17:45. */
export function getAfternoonRecording() {
  return {
    recordingDirectory: getWmataDataPath('recordings/2026-10-23-afternoon'),
    gtfsFile: getWmataDataPath('gtfs/rail-2026-10-22.zip'),
    standardRoutesFile: getWmataDataPath('api/2026/StandardRoutes.json'),
  };
}

/** Starts one replica, with the production feed client and PostgreSQL, at the first poll of `recording`. */
export async function startRecordedDeployment(recording = getAfternoonRecording()) {
  const pollTimes = await listFetchTimes(recording.recordingDirectory, 'train-positions');
  const deployment = await createDeployment({ recording, startTime: pollTimes[0] });
  const server = await deployment.startLiveReplica({
    // The deployment keeps every log line, which the memory benchmark would read as growth.
    environment: { LOG_LEVEL: 'silent' },
    repeatedFeeds: ['train-positions', 'trip-updates', 'incidents'],
  });

  return {
    server,
    pollTimes,
    /** Sets the clock to one of `pollTimes`, and resolves once the server has processed that poll. */
    stepToPoll: async (pollTime: number) => {
      deployment.setTime(pollTime);
      await waitUntilObserved(`${server.url}/trains`, pollTime);
    },
    close: deployment.close,
  };
}
