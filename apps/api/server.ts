import { SECOND_MS } from '@pylon/core';
import type { RequestHandler } from 'express';
import type { Logger } from 'pino';
import { collectDefaultMetrics, Registry } from 'prom-client';
import type { Clock } from './clock';
import type { ServerConfig } from './config/config';
import { ConfigurationError, describeSystemError } from './config/configuration-error';
import { createPool } from './db/connection';
import { applyMigrations } from './db/migrate';
import type { OperatorFeed } from './feeds/operator-feed';
import { startHttpListener, type HttpListener } from './http-listener';
import { POLL_SCHEDULE, type PollSchedule } from './ingestion/poll-schedule';
import { startPoller } from './ingestion/poller';
import { startReplication } from './ingestion/replication';
import { createSnapshotReader } from './ingestion/snapshot';
import { createStateStore } from './ingestion/state-store';
import { createFeedMetrics } from './monitoring/feed-metrics';
import { createMetricsApp } from './monitoring/metrics-app';
import { registerStateMetrics } from './monitoring/state-metrics';
import { createDeviceRegistry } from './push/device-registry';
import { startRegistrationPruning } from './push/registration-pruning';
import { createApp } from './routes/app';

/** The longest that the poller lock stays free. */
const ELECTION_INTERVAL_MS = SECOND_MS;

interface ServerOptions {
  config: ServerConfig;
  feed: OperatorFeed;
  clock: Clock;
  logger: Logger;
  /** Runs before the routes. */
  middleware?: RequestHandler;
  pollSchedule?: PollSchedule;
  electionIntervalMs?: number;
}

export interface RunningServer {
  port: number;
  metricsPort: number;
  /** Hands polling over to another replica and finishes the requests in progress. */
  close: () => Promise<void>;
}

/** Migrates the database and starts one replica. It resolves once listening, which is before it is ready. */
export async function startServer(options: ServerOptions): Promise<RunningServer> {
  const { config, feed, clock, logger, middleware } = options;
  const { pollSchedule = POLL_SCHEDULE, electionIntervalMs = ELECTION_INTERVAL_MS } = options;
  await applyMigrations(config.databaseUrl, logger);

  const metricsRegistry = new Registry();
  const metrics = createFeedMetrics(metricsRegistry);
  const store = createStateStore();
  const replication = startReplication({
    databaseUrl: config.databaseUrl,
    store,
    intervalMs: electionIntervalMs,
    startPoller: store => startPoller(pollSchedule, { feed, store, metrics, clock, logger }),
    clock,
    logger,
  });
  const findSnapshot = createSnapshotReader(store, clock);
  registerStateMetrics(metricsRegistry, { store, findSnapshot, isPoller: replication.isPoller, clock });
  collectDefaultMetrics({ register: metricsRegistry });

  const pool = createPool(config.databaseUrl, logger);
  const devices = createDeviceRegistry(pool, clock);
  const pruning = startRegistrationPruning(devices, metricsRegistry, logger);

  const app = createApp({
    config,
    findSnapshot,
    isReceivingUpdates: replication.isReceivingUpdates,
    devices,
    metricsRegistry,
    clock,
    logger,
    middleware,
  });

  let apiListener: HttpListener | undefined;
  let metricsListener: HttpListener | undefined;

  async function releaseResources(): Promise<void> {
    await Promise.all([apiListener?.close(), metricsListener?.close(), replication.stop(), pruning.stop()]);
    await pool.end();
  }

  try {
    metricsListener = await startHttpListener(
      createMetricsApp(metricsRegistry),
      config.metricsHost,
      config.metricsPort
    );
    apiListener = await startHttpListener(app, config.host, config.port);
  } catch (error) {
    await releaseResources();
    const variables = metricsListener ? 'HOST and PORT' : 'METRICS_HOST and METRICS_PORT';
    throw new ConfigurationError(`Cannot listen on the address in ${variables} (${describeSystemError(error)}).`);
  }

  const ports = { port: apiListener.port, metricsPort: metricsListener.port };
  logger.info(ports, 'Listening');
  return {
    ...ports,
    close() {
      logger.info('Shutting down');
      return releaseResources();
    },
  };
}
