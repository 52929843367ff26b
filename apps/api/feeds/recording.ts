import { existsSync } from 'node:fs';
import { mkdir, readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import zlib from 'node:zlib';
import type { LiveFeedName, RawResponse } from './feed-source';

// A recording holds one response body per file: `<recording>/<feed>/<fetch time in Unix ms>.<json|pb>.gz`.

const gzip = promisify(zlib.gzip);
const gunzip = promisify(zlib.gunzip);

/** Lists the times of the recorded responses of one feed in ascending order; none if the recording lacks the feed. */
export async function listFetchTimes(recordingDirectory: string, feedName: LiveFeedName): Promise<number[]> {
  const feedDirectory = path.join(recordingDirectory, feedName);
  const fileNames = existsSync(feedDirectory) ? await readdir(feedDirectory) : [];
  return fileNames
    .flatMap(fileName => {
      const fetchTime = Number.parseInt(fileName, 10);
      return fileName === getFileName(feedName, fetchTime) ? [fetchTime] : [];
    })
    .sort((first, second) => first - second);
}

export async function readRecordedBody(
  recordingDirectory: string,
  feedName: LiveFeedName,
  fetchTime: number
): Promise<Buffer> {
  const file = path.join(recordingDirectory, feedName, getFileName(feedName, fetchTime));
  try {
    return await gunzip(await readFile(file));
  } catch (cause) {
    throw new Error(`Cannot read the recorded response ${file}`, { cause });
  }
}

export async function writeRecordedResponse(
  recordingDirectory: string,
  feedName: LiveFeedName,
  { body, fetchTime }: RawResponse
): Promise<void> {
  const feedDirectory = path.join(recordingDirectory, feedName);
  await mkdir(feedDirectory, { recursive: true });
  await writeFile(path.join(feedDirectory, getFileName(feedName, fetchTime)), await gzip(body));
}

function getFileName(feedName: LiveFeedName, fetchTime: number): string {
  return `${fetchTime}.${feedName === 'trip-updates' ? 'pb' : 'json'}.gz`;
}
