import { DAY_MS } from '@pylon/core';
import type { FeedName } from '../feeds/feed-source';
import { FEED_NAMES, type PollSchedule } from '../ingestion/poll-schedule';

export const FAST_INTERVAL_MS = 30;

/** For a server on a manual clock: polls `repeatedFeeds` continuously, and each other feed until it succeeds once. */
export function buildFastPollSchedule(repeatedFeeds: FeedName[]): PollSchedule {
  const entries = FEED_NAMES.map(name => [
    name,
    { intervalMs: repeatedFeeds.includes(name) ? FAST_INTERVAL_MS : DAY_MS, retryDelayMs: FAST_INTERVAL_MS },
  ]);
  return Object.fromEntries(entries) as PollSchedule;
}
