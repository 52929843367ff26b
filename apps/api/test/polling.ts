import type { Prediction } from '@pylon/core';
import { expect } from 'vitest';
import type { FeedName } from '../feeds/feed-source';
import type { Deployment } from './deployment';

type Replica = Awaited<ReturnType<Deployment['startReplica']>>;

export const PREDICTIONS_PATH = '/predictions?stationId=A01';
export const BAD_GATEWAY = { status: 502, headers: { 'Content-Type': 'text/html' }, body: '<h1>Bad Gateway</h1>' };

export async function getPredictionKinds(server: Replica) {
  return new Set((await server.getJson(PREDICTIONS_PATH)).map((row: Prediction) => row.kind));
}

export function findPollError(server: Replica, feedName: FeedName) {
  return server.listLogEntries().findLast(entry => entry.msg === 'Poll failed' && entry.feed === feedName)?.err.message;
}

/** Polls of one feed never overlap, so the second request from now shows that the first has been processed. */
export async function waitForPoll({ wmata }: Deployment, feedName: FeedName) {
  const requestCount = wmata.getRequestCount(feedName);
  await expect.poll(() => wmata.getRequestCount(feedName)).toBeGreaterThanOrEqual(requestCount + 2);
}
