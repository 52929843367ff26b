import { MINUTE_MS } from '@pylon/core';
import { FeedHttpError } from '../feeds/feed-http-error';
import { startTaskLoop, type TaskLoop } from '../task-loop';
import type { FeedSchedule } from './poll-schedule';

/** `postponed` is a valid response that cannot be used yet. */
export type PollOutcome = 'applied' | 'postponed';

interface PollFailure {
  error: unknown;
  failureCount: number;
  retryDelayMs: number;
}

/** A postponed GTFS feed can be imported from 04:00, and the first trains leave at 05:00. */
const MAX_POSTPONEMENT_MS = 30 * MINUTE_MS;

/** Bounds how long riders stay without live data after WMATA accepts requests again. */
const MAX_BACKOFF_MS = 5 * MINUTE_MS;

/** An invalid key, the daily quota and the per-second limit. */
const REFUSAL_STATUSES = [401, 403, 429];

/** Returns the delay after `failureCount` consecutive failures, the last of which was `error`. */
function getRetryDelayMs(schedule: FeedSchedule, failureCount: number, error: unknown): number {
  const { intervalMs, retryDelayMs } = schedule;
  const isRefusal = error instanceof FeedHttpError && REFUSAL_STATUSES.includes(error.status);
  if (!isRefusal && !retryDelayMs) return intervalMs;

  const backoffMs = (retryDelayMs ?? 2 * intervalMs) * 2 ** (failureCount - 1);
  const requestedDelayMs = isRefusal ? (error.retryAfterMs ?? 0) : 0;
  return Math.min(Math.max(backoffMs, requestedDelayMs), MAX_BACKOFF_MS);
}

export function startPollLoop(
  schedule: FeedSchedule,
  pollFeed: () => Promise<PollOutcome>,
  onFailure: (failure: PollFailure) => void
): TaskLoop {
  let failureCount = 0;
  return startTaskLoop(async () => {
    try {
      const outcome = await pollFeed();
      failureCount = 0;
      return outcome === 'postponed' ? Math.min(schedule.intervalMs, MAX_POSTPONEMENT_MS) : schedule.intervalMs;
    } catch (error) {
      failureCount += 1;
      const retryDelayMs = getRetryDelayMs(schedule, failureCount, error);
      onFailure({ error, failureCount, retryDelayMs });
      return retryDelayMs;
    }
  });
}
