import { Router } from 'express';
import type { SnapshotReader } from '../ingestion/snapshot';
import { createBodyCache, encodeBody, sendBody } from './body-cache';
import { buildOpenApiDocument } from './openapi';
import { requireSnapshot } from './require-snapshot';

/** Static data changes once a day at most. */
const MAX_AGE_SECONDS = 3600;

export function createStaticRouter(findSnapshot: SnapshotReader): Router {
  const router = Router();
  const cache = createBodyCache();
  const openApiBody = encodeBody(buildOpenApiDocument());

  router.get('/stations', (_request, response) => {
    const { staticData } = requireSnapshot(findSnapshot);
    const body = cache.getBody(staticData, 'stations', () => staticData.network.stations);
    sendBody(response, body, MAX_AGE_SECONDS);
  });

  router.get('/lines', (_request, response) => {
    const { staticData } = requireSnapshot(findSnapshot);
    const body = cache.getBody(staticData, 'lines', () => staticData.network.lines);
    sendBody(response, body, MAX_AGE_SECONDS);
  });

  router.get('/timetable', (_request, response) => {
    const { staticData } = requireSnapshot(findSnapshot);
    const body = cache.getBody(staticData, 'timetable', () => staticData.timetable);
    sendBody(response, body, MAX_AGE_SECONDS);
  });

  router.get('/openapi.json', (_request, response) => sendBody(response, openApiBody, MAX_AGE_SECONDS));

  return router;
}
