import { isStale, MINUTE_MS, SECOND_MS } from '@pylon/core';
import type { Logger } from 'pino';
import { withConnection } from '../../db/connection';
import { readDocuments, writeDocuments } from '../../db/documents';
import { applyMigrations } from '../../db/migrate';
import { createPredictionEngine } from '../../predictions/prediction-engine';
import type { TrackingState } from '../../tracking/tracking-state';
import { createSimulatedFeed } from './simulated-feed';

/** Long enough for a train to have run every segment. */
const HISTORY_DURATION_MS = 20 * MINUTE_MS;
const POLL_INTERVAL_MS = 20 * SECOND_MS;

/**
 * Stores the state of a server that has been tracking the simulation, so that heat maps have data at start-up.
 * A current state is kept, so that train ids survive a restart.
 */
export async function seedSimulatedHistory(databaseUrl: string, currentTime: number, logger: Logger): Promise<void> {
  await applyMigrations(databaseUrl, logger);
  await withConnection(databaseUrl, async client => {
    const { changes } = await readDocuments(client, { names: ['trackingState'], revision: 0 }, logger);
    const observationTime = changes.trackingState?.observationTime;
    if (observationTime && !isStale(observationTime, currentTime)) return;
    await writeDocuments(client, { trackingState: await trackSimulationUntil(currentTime) }, {});
  });
}

async function trackSimulationUntil(endTime: number): Promise<TrackingState> {
  let time = endTime - HISTORY_DURATION_MS;
  const feed = createSimulatedFeed({ clock: () => time });
  const { rows: standardRoutes } = await feed.fetchStandardRoutes();
  const engine = createPredictionEngine({ gtfs: await feed.fetchGtfs(), standardRoutes });
  for (; time < endTime; time += POLL_INTERVAL_MS) {
    engine.applyTripUpdates(await feed.fetchTripUpdates());
    engine.applyTrainPositions(await feed.fetchTrainPositions());
  }
  return engine.exportTrackingState();
}
