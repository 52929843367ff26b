import { MINUTE_MS, SECOND_MS } from '@pylon/core';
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
import { registerDeviceRoutes } from './device-routes';
import { registerHealthRoutes } from './health-routes';
import { registerLiveRoutes } from './live-routes';
import { createErrorHandler, HttpError } from './problem';
import { registerStaticRoutes } from './static-routes';

/** Writes cost far more than reads, and a trip makes only two, so they get this share of the rate limit. */
const DEVICE_RATE_LIMIT_SHARE = 0.05;

/** Omits the headers that apply only to HTML pages, which would add a sixth to the size of the mean response. */
const setSecurityHeaders = helmet({
  contentSecurityPolicy: { useDefaults: false, directives: { defaultSrc: "'none'", frameAncestors: "'none'" } },
  crossOriginOpenerPolicy: false,
  originAgentCluster: false,
  referrerPolicy: false,
  xDnsPrefetchControl: false,
  xDownloadOptions: false,
  xFrameOptions: false,
  xPermittedCrossDomainPolicies: false,
  xXssProtection: false,
});

interface AppOptions {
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
  let header = { second: NaN, text: '' };
  return (_request, response, next) => {
    const second = Math.floor(clock() / SECOND_MS);
    if (second !== header.second) header = { second, text: new Date(second * SECOND_MS).toUTCString() };
    response.setHeader('Date', header.text);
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
  app.use(setSecurityHeaders);
  if (middleware) app.use(middleware);

  // Routes are registered on the app itself: a request that passes through a nested router waits for an event loop turn.
  registerHealthRoutes(app, findSnapshot, isReceivingUpdates);
  app.use(createRateLimiter(config.rateLimitPerMinute));
  registerLiveRoutes(app, findSnapshot);
  registerStaticRoutes(app, findSnapshot);
  app.use('/devices', createRateLimiter(Math.ceil(config.rateLimitPerMinute * DEVICE_RATE_LIMIT_SHARE)));
  registerDeviceRoutes(app, devices);

  app.use((_request, _response, next) => next(new HttpError(404, 'No route matches this method and path')));
  app.use(createErrorHandler(logger));
  return app;
}
