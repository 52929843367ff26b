import express, { type Express } from 'express';
import type { Registry } from 'prom-client';

/** Serves `/metrics` on a port of its own, so that the public proxy cannot expose it. */
export function createMetricsApp(registry: Registry): Express {
  const app = express();
  app.get('/metrics', async (_request, response) => {
    response.type(registry.contentType).send(await registry.metrics());
  });
  return app;
}
