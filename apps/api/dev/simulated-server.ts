import { EventEmitter, once } from 'node:events';
import type { Clock } from '../clock';
import { parseServerConfig } from '../config/config';
import type { OperatorFeed } from '../feeds/operator-feed';
import { createLogger } from '../monitoring/logger';
import { startServer, type RunningServer } from '../server';
import { corsMiddleware } from './cors';
import { createTemporaryDatabase } from './database';
import { buildFastPollSchedule } from './fast-poll-schedule';
import { createSimulatedFeed } from './simulation/simulated-feed';
import { seedSimulatedHistory } from './simulation/simulated-history';
import { waitUntilLive, waitUntilObserved } from './wait-until';

export interface SimulatedServer {
  url: string;
  getTime: Clock;
  /** Moves the clock, and resolves once the server serves the data of the new time. */
  advanceTime: (durationMs: number) => Promise<void>;
  /** Stops the server and drops its database. */
  close: () => Promise<void>;
}

/** Each live feed answers once for each value of `clock`, so that the server is idle until `clockEvents` emits "change". */
function createSteppedFeed(clock: Clock, clockEvents: EventEmitter): OperatorFeed {
  function createSteppedFetch<Result>(fetchResult: () => Promise<Result>): () => Promise<Result> {
    let fetchTime: number | undefined;
    return async () => {
      if (fetchTime === clock()) await once(clockEvents, 'change');
      fetchTime = clock();
      return fetchResult();
    };
  }

  const feed = createSimulatedFeed({ clock });
  return {
    ...feed,
    fetchTripUpdates: createSteppedFetch(() => feed.fetchTripUpdates()),
    fetchTrainPositions: createSteppedFetch(() => feed.fetchTrainPositions()),
    fetchIncidents: createSteppedFetch(() => feed.fetchIncidents()),
    fetchOutages: createSteppedFetch(() => feed.fetchOutages()),
  };
}

/**
 * Starts the server in this process, on loopback and a temporary database, with a manual clock set to `startTime`.
 * Resolves once it serves live trains.
 */
export async function startSimulatedServer(startTime: number): Promise<SimulatedServer> {
  let currentTime = startTime;
  const clock: Clock = () => currentTime;
  const clockEvents = new EventEmitter();
  const database = await createTemporaryDatabase();
  const logger = createLogger('error');
  let server: RunningServer | undefined;

  async function close(): Promise<void> {
    await server?.close();
    await database.drop();
  }

  try {
    await seedSimulatedHistory(database.url, startTime, logger);
    server = await startServer({
      config: parseServerConfig({ DATABASE_URL: database.url, PORT: '0', METRICS_PORT: '0' }),
      feed: createSteppedFeed(clock, clockEvents),
      clock,
      logger,
      middleware: corsMiddleware,
      pollSchedule: buildFastPollSchedule(['trip-updates', 'train-positions', 'incidents', 'elevator-incidents']),
    });
    const url = `http://127.0.0.1:${server.port}`;
    await waitUntilLive(url);
    return {
      url,
      getTime: clock,
      async advanceTime(durationMs) {
        currentTime += durationMs;
        clockEvents.emit('change');
        for (const path of ['/trains', '/alerts', '/outages']) await waitUntilObserved(url + path, currentTime);
      },
      close,
    };
  } catch (error) {
    await close();
    throw error;
  }
}
