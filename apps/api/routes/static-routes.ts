import type { Express } from 'express';
import type { SnapshotReader } from '../ingestion/snapshot';
import { createBodyCache, encodeBody, sendBody } from './body-cache';
import { buildOpenApiDocument } from './openapi';
import { requireSnapshot } from './require-snapshot';

/** Static data changes once a day at most. */
const MAX_AGE_SECONDS = 3600;

export function registerStaticRoutes(app: Express, findSnapshot: SnapshotReader): void {
  const cache = createBodyCache();
  const openApiBody = encodeBody(buildOpenApiDocument());

  app.get('/stations', (_request, response) => {
    const { staticData } = requireSnapshot(findSnapshot);
    const body = cache.getBody(staticData, 'stations', () => staticData.network.stations);
    sendBody(response, body, MAX_AGE_SECONDS);
  });

  app.get('/lines', (_request, response) => {
    const { staticData } = requireSnapshot(findSnapshot);
    const body = cache.getBody(staticData, 'lines', () => staticData.network.lines);
    sendBody(response, body, MAX_AGE_SECONDS);
  });

  app.get('/timetable', (_request, response) => {
    const { staticData } = requireSnapshot(findSnapshot);
    const body = cache.getBody(staticData, 'timetable', () => staticData.timetable);
    sendBody(response, body, MAX_AGE_SECONDS);
  });

  app.get('/openapi.json', (_request, response) => sendBody(response, openApiBody, MAX_AGE_SECONDS));
}
