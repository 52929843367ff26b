import type { FeedName } from '../feeds/feed-source';
import type { TaskLoop } from '../task-loop';
import { createIngestion, type IngestionOptions } from './ingestion';
import { startPollLoop, type PollOutcome } from './poll-loop';
import { FEED_NAMES, type PollSchedule } from './poll-schedule';
import type { SharedState } from './state-store';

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

  function startFeedLoop(feedName: FeedName): TaskLoop {
    function pollFeed(): Promise<PollOutcome> {
      metrics.recordRequest(feedName);
      return ingestion.pollFeed(feedName);
    }

    return startPollLoop(schedule[feedName], pollFeed, ({ error, failureCount, retryDelayMs }) => {
      metrics.recordError(feedName, error);
      logger.warn({ feed: feedName, failureCount, retryDelayMs, err: error }, 'Poll failed');
    });
  }

  function startPendingLoops(): void {
    for (const name of FEED_NAMES) {
      if (!loops.has(name) && hasPrerequisites(name, store.getState())) loops.set(name, startFeedLoop(name));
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
