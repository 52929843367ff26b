import { MINUTE_MS } from '@pylon/core';
import express, { type Express, type RequestHandler } from 'express';
import { rateLimit } from 'express-rate-limit';
import helmet from 'helmet';
import type { Logger } from 'pino';
import type { Registry } from 'prom-client';
import type { Clock } from '../clock';
import type { ServerConfig } from '../config/config';
import type { SnapshotReader } from '../ingestion/snapshot';
import { createRequestMonitor } from '../monitoring/request-monitor';
import type { DeviceRegistry } from '../push/device-registry';
import { createDeviceRouter } from './device-routes';
import { createHealthRouter } from './health-routes';
import { createLiveRouter } from './live-routes';
import { createErrorHandler, HttpError } from './problem';
import { createStaticRouter } from './static-routes';

/** Writes cost far more than reads, and a trip makes only two, so they get this share of the rate limit. */
const DEVICE_RATE_LIMIT_SHARE = 0.05;

export interface AppOptions {
  config: Pick<ServerConfig, 'trustProxy' | 'rateLimitPerMinute'>;
  findSnapshot: SnapshotReader;
  isReceivingUpdates: () => boolean;
  devices: DeviceRegistry;
  metricsRegistry: Registry;
  clock: Clock;
  logger: Logger;
  /** Runs before the routes. */
  middleware?: RequestHandler;
}

function createRateLimiter(limit: number): RequestHandler {
  return rateLimit({
    limit,
    windowMs: MINUTE_MS,
    // A CDN would serve one client's counters to the others.
    legacyHeaders: false,
    // The checks print client addresses to the console.
    validate: false,
    handler(_request, response, next) {
      response.set('Retry-After', '60');
      next(new HttpError(429, `This address exceeded ${limit} requests per minute`));
    },
  });
}

/** The app counts minutes down on the `Date` header, so it must come from the clock that the predictions use. */
function createDateMiddleware(clock: Clock): RequestHandler {
  return (_request, response, next) => {
    response.setHeader('Date', new Date(clock()).toUTCString());
    next();
  };
}

export function createApp(options: AppOptions): Express {
  const { config, findSnapshot, isReceivingUpdates, devices, metricsRegistry, clock, logger, middleware } = options;
  const app = express();
  app.set('trust proxy', config.trustProxy);
  // Cacheable bodies have precomputed tags, and the others need none.
  app.disable('etag');

  app.use(createRequestMonitor(metricsRegistry, logger));
  app.use(createDateMiddleware(clock));
  app.use(helmet({ contentSecurityPolicy: { useDefaults: false, directives: { defaultSrc: "'none'" } } }));
  if (middleware) app.use(middleware);

  app.use(createHealthRouter(findSnapshot, isReceivingUpdates));
  app.use(createRateLimiter(config.rateLimitPerMinute));
  app.use(createLiveRouter(findSnapshot));
  app.use(createStaticRouter(findSnapshot));
  app.use('/devices', createRateLimiter(Math.ceil(config.rateLimitPerMinute * DEVICE_RATE_LIMIT_SHARE)));
  app.use(createDeviceRouter(devices));

  app.use((_request, _response, next) => next(new HttpError(404, 'No route matches this method and path')));
  app.use(createErrorHandler(logger));
  return app;
}
