import { DAY_MS, MINUTE_MS, SECOND_MS } from '@pylon/core';
import type { FeedName } from '../feeds/feed-source';

/** Each feed comes after those that it depends on. */
export const FEED_NAMES: FeedName[] = [
  'gtfs',
  'standard-routes',
  'trip-updates',
  'train-positions',
  'incidents',
  'elevator-incidents',
];

export interface FeedSchedule {
  /** The delay between the end of a successful poll and the next one. */
  intervalMs: number;
  /** For a daily feed, the delay after its first failure. Other feeds retry at `intervalMs`. */
  retryDelayMs?: number;
}

export type PollSchedule = Record<FeedName, FeedSchedule>;

/**
 * 24,482 requests a day: under half of WMATA's quota of 50,000, because a network partition can leave two pollers.
 * Each feed has one request in flight at most, so no second has more than 6 of the 10 requests allowed.
 */
export const POLL_SCHEDULE: PollSchedule = {
  gtfs: { intervalMs: DAY_MS, retryDelayMs: 5 * SECOND_MS },
  'standard-routes': { intervalMs: DAY_MS, retryDelayMs: 5 * SECOND_MS },
  'trip-updates': { intervalMs: 30 * SECOND_MS },
  'train-positions': { intervalMs: 5 * SECOND_MS },
  incidents: { intervalMs: 30 * SECOND_MS },
  'elevator-incidents': { intervalMs: MINUTE_MS },
};
