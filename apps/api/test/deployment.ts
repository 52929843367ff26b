import type { RequestHandler } from 'express';
import { parseServerConfig } from '../config/config';
import { withConnection } from '../db/connection';
import { createTemporaryDatabase } from '../dev/database';
import { buildFastPollSchedule, FAST_INTERVAL_MS } from '../dev/fast-poll-schedule';
import { waitUntilLive } from '../dev/wait-until';
import type { FeedName } from '../feeds/feed-source';
import type { RecordedFeedOptions } from '../feeds/recorded-feed';
import { createWmataFeed } from '../feeds/wmata-feed';
import { createLogger } from '../monitoring/logger';
import { startServer, type RunningServer } from '../server';
import { createServerClient } from './server-client';
import { startWmataServer } from './wmata-server';

/** A Thursday on which the fixture timetable is valid, while its noon trips are running. */
export const START_TIME = Date.parse('2026-10-22T12:02:00-04:00');

interface DeploymentOptions {
  startTime?: number;
  /** Replaces the fixture feeds. */
  recording?: Omit<RecordedFeedOptions, 'clock'>;
}

interface ReplicaOptions {
  environment?: Record<string, string>;
  /** These feeds are polled continuously. The others are polled until they succeed once. */
  repeatedFeeds?: FeedName[];
  feedTimeoutMs?: number;
  middleware?: RequestHandler;
}

export type Deployment = Awaited<ReturnType<typeof createDeployment>>;

/** An empty database, a stand-in for WMATA and a manual clock, shared by replicas that run in this process. */
export async function createDeployment({ startTime = START_TIME, recording }: DeploymentOptions = {}) {
  let currentTime = startTime;
  const clock = () => currentTime;
  const database = await createTemporaryDatabase();
  const wmata = await startWmataServer({ recording: recording && { ...recording, clock } });
  const servers = new Set<RunningServer>();

  async function startReplica({ environment, repeatedFeeds = [], feedTimeoutMs, middleware }: ReplicaOptions = {}) {
    const logLines: string[] = [];
    const config = parseServerConfig({ DATABASE_URL: database.url, PORT: '0', METRICS_PORT: '0', ...environment });
    const server = await startServer({
      config,
      feed: createWmataFeed({ baseUrl: wmata.baseUrl, apiKey: wmata.apiKey, clock, timeoutMs: feedTimeoutMs }),
      clock,
      logger: createLogger(config.logLevel, { write: line => logLines.push(line) }),
      middleware,
      pollSchedule: buildFastPollSchedule(repeatedFeeds),
      electionIntervalMs: FAST_INTERVAL_MS,
    });
    servers.add(server);
    return {
      ...createServerClient(server),
      listLogEntries: () => logLines.map(line => JSON.parse(line)),
      async close() {
        servers.delete(server);
        await server.close();
      },
    };
  }

  return {
    databaseUrl: database.url,
    wmata,
    clock,
    setTime: (time: number) => (currentTime = time),
    advanceTime: (durationMs: number) => (currentTime += durationMs),
    queryRows: (sql: string, values?: unknown[]) =>
      withConnection(database.url, async client => (await client.query(sql, values)).rows),
    startReplica,
    /** Resolves once the replica has data from every feed. */
    async startLiveReplica(options?: ReplicaOptions) {
      const replica = await startReplica(options);
      await waitUntilLive(replica.url);
      return replica;
    },
    async close() {
      await Promise.all([...servers].map(server => server.close()));
      await Promise.all([wmata.close(), database.drop()]);
    },
  };
}
