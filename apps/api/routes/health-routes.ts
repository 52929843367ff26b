import type { Express, Response } from 'express';
import type { SnapshotReader } from '../ingestion/snapshot';
import { HttpError } from './problem';
import { requireSnapshot } from './require-snapshot';

function sendHealthy(response: Response): void {
  response.set('Cache-Control', 'no-store').json({ status: 'ok' });
}

export function registerHealthRoutes(
  app: Express,
  findSnapshot: SnapshotReader,
  isReceivingUpdates: () => boolean
): void {
  app.get('/health/live', (_request, response) => sendHealthy(response));

  // A failure of WMATA affects every replica alike, so they all stay ready and serve the timetable.
  app.get('/health/ready', (_request, response) => {
    requireSnapshot(findSnapshot);
    if (!isReceivingUpdates()) throw new HttpError(503, 'This replica receives no updates from the poller');
    sendHealthy(response);
  });
}
