import { MINUTE_MS } from '@pylon/core';
import type { FeedName } from '../feeds/feed-source';
import { startTaskLoop, type TaskLoop } from '../task-loop';
import { createIngestion, type IngestionOptions } from './ingestion';
import { FEED_NAMES, getRetryDelayMs, type PollSchedule } from './poll-schedule';
import type { SharedState } from './state-store';

/** A postponed GTFS feed can be imported from 04:00, and the first trains leave at 05:00. */
const MAX_POSTPONEMENT_MS = 30 * MINUTE_MS;

export interface Poller {
  /** Publishes the learned travel times, and discards the results of the requests in flight. */
  stop(): void;
}

/** Trains are tracked on the static network, and alerts name its stations. */
function hasPrerequisites(feedName: FeedName, { gtfs, standardRoutes }: SharedState): boolean {
  if (feedName === 'train-positions') return gtfs !== undefined && standardRoutes !== undefined;
  if (feedName === 'incidents') return gtfs !== undefined;
  return true;
}

/** Polls each feed in a loop of its own, so that a failing feed does not delay the others. */
export function startPoller(schedule: PollSchedule, options: IngestionOptions): Poller {
  const { store, metrics, logger } = options;
  const loops = new Map<FeedName, TaskLoop>();
  let isStopped = false;

  function updateState(changes: SharedState): void {
    if (isStopped) return;
    store.updateState(changes);
    startPendingLoops();
  }

  const ingestion = createIngestion({ ...options, store: { getState: store.getState, updateState } });

  function startPollLoop(feedName: FeedName): TaskLoop {
    let failureCount = 0;
    return startTaskLoop(async () => {
      metrics.recordRequest(feedName);
      try {
        const outcome = await ingestion.pollFeed(feedName);
        failureCount = 0;
        const { intervalMs } = schedule[feedName];
        return outcome === 'postponed' ? Math.min(intervalMs, MAX_POSTPONEMENT_MS) : intervalMs;
      } catch (error) {
        failureCount += 1;
        const retryDelayMs = getRetryDelayMs(schedule[feedName], failureCount, error);
        metrics.recordError(feedName, error);
        logger.warn({ feed: feedName, failureCount, retryDelayMs, err: error }, 'Poll failed');
        return retryDelayMs;
      }
    });
  }

  function startPendingLoops(): void {
    for (const name of FEED_NAMES) {
      if (!loops.has(name) && hasPrerequisites(name, store.getState())) loops.set(name, startPollLoop(name));
    }
  }

  startPendingLoops();
  return {
    stop() {
      ingestion.publishCalibration();
      isStopped = true;
      for (const loop of loops.values()) void loop.stop();
    },
  };
}
