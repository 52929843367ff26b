import type { RequestHandler } from 'express';
import type { Logger } from 'pino';
import { Histogram, type Registry } from 'prom-client';

/** Returns the pattern, such as `/devices/:deviceId`. The URL holds rider data and is never recorded. */
function getRoutePattern(request: { route?: { path: string } }): string {
  return request.route?.path ?? 'none';
}

export function createRequestMonitor(registry: Registry, logger: Logger): RequestHandler {
  const durations = new Histogram({
    name: 'pylon_http_request_duration_seconds',
    help: 'Time from the start of a request to the end of its response',
    labelNames: ['route', 'status'],
    buckets: [0.001, 0.005, 0.025, 0.1, 0.25, 1, 5],
    registers: [registry],
  });

  return (request, response, next) => {
    const stopTimer = durations.startTimer();
    response.on('finish', () => {
      const route = getRoutePattern(request);
      const status = response.statusCode;
      const durationSeconds = stopTimer({ route, status });
      logger.debug({ method: request.method, route, status, durationSeconds }, 'Answered request');
    });
    next();
  };
}
