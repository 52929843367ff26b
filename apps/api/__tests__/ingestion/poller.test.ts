import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@pylon/core';
import { Registry } from 'prom-client';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { FeedHttpError } from '../../feeds/feed-http-error';
import { createOperatorFeed } from '../../feeds/feed-source';
import { startPollLoop } from '../../ingestion/poll-loop';
import { POLL_SCHEDULE } from '../../ingestion/poll-schedule';
import { startPoller } from '../../ingestion/poller';
import { createStateStore } from '../../ingestion/state-store';
import { createFeedMetrics } from '../../monitoring/feed-metrics';
import { createLogger } from '../../monitoring/logger';

const DAILY_QUOTA = 50_000;
const PER_SECOND_QUOTA = 10;

beforeEach(() => void vi.useFakeTimers({ now: 0 }));
afterEach(() => void vi.useRealTimers());

/** Lists the requests of the production schedule during `durationMs`, if every one fails at once with `error`. */
async function listFailedRequests(error, durationMs) {
  const requests = [];
  const feed = createOperatorFeed({
    readResponse(feedName) {
      requests.push({ feedName, seconds: Date.now() / SECOND_MS });
      return Promise.reject(error);
    },
  });
  const store = createStateStore();
  store.updateState({ gtfs: {}, standardRoutes: [] });
  const metrics = createFeedMetrics(new Registry());
  const poller = startPoller(POLL_SCHEDULE, { feed, store, metrics, clock: Date.now, logger: createLogger('silent') });
  await vi.advanceTimersByTimeAsync(durationMs);
  poller.stop();
  return requests;
}

async function listRequestSeconds(feedName, error, durationMs) {
  const requests = await listFailedRequests(error, durationMs);
  return requests.filter(request => request.feedName === feedName).map(request => request.seconds);
}

describe('quota', () => {
  test('a day of successful polls uses at most half of the daily quota', () => {
    const requestCount = Object.values(POLL_SCHEDULE).reduce((sum, { intervalMs }) => sum + DAY_MS / intervalMs, 0);
    expect(requestCount).toBeLessThanOrEqual(DAILY_QUOTA / 2);
  });

  test('an hour of retries stays within its share of the daily quota', async () => {
    const requests = await listFailedRequests(new Error('Connection refused'), HOUR_MS);
    expect(requests.length).toBeLessThanOrEqual(DAILY_QUOTA / 24);
  });

  test('no second has more than 10 requests', async () => {
    const requests = await listFailedRequests(new Error('Connection refused'), 5 * MINUTE_MS);
    const requestCounts = requests.map(
      ({ seconds }) => requests.filter(other => Math.abs(other.seconds - seconds) < 1).length
    );
    expect(Math.max(...requestCounts)).toBeLessThanOrEqual(PER_SECOND_QUOTA);
  });
});

test('a postponed GTFS feed is polled every 30 min', async () => {
  const pollFeed = vi.fn().mockResolvedValue('postponed');
  const loop = startPollLoop(POLL_SCHEDULE.gtfs, pollFeed, vi.fn());
  await vi.advanceTimersByTimeAsync(HOUR_MS);
  await loop.stop();
  expect(pollFeed).toHaveBeenCalledTimes(3);
});

describe('retries', () => {
  test('continue at the usual interval after a server error', async () => {
    const error = new FeedHttpError('train-positions', 502, null);
    expect(await listRequestSeconds('train-positions', error, 15 * SECOND_MS)).toEqual([0, 5, 10, 15]);
  });

  test.each([401, 403, 429])('back off to 5 min after status %i', async status => {
    const error = new FeedHttpError('train-positions', status, null);
    const expectedSeconds = [0, 10, 30, 70, 150, 310, 610, 910];
    expect(await listRequestSeconds('train-positions', error, 16 * MINUTE_MS)).toEqual(expectedSeconds);
  });

  test('wait as long as Retry-After asks', async () => {
    const error = new FeedHttpError('train-positions', 429, 45 * SECOND_MS);
    expect(await listRequestSeconds('train-positions', error, MINUTE_MS)).toEqual([0, 45]);
  });

  test('of a daily feed begin within seconds', async () => {
    expect(await listRequestSeconds('gtfs', new Error('Connection refused'), MINUTE_MS)).toEqual([0, 5, 15, 35]);
  });

  test('end when the poller stops', async () => {
    const requests = await listFailedRequests(new Error('Connection refused'), 0);
    await vi.advanceTimersByTimeAsync(HOUR_MS);
    expect(requests).toHaveLength(6);
  });
});
