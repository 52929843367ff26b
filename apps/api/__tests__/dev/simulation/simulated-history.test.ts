import { MINUTE_MS, SECOND_MS } from '@pylon/core';
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { withConnection } from '../../../db/connection';
import { readDocuments } from '../../../db/documents';
import { createTemporaryDatabase } from '../../../dev/database';
import { startSimulatedServer } from '../../../dev/simulated-server';
import { seedSimulatedHistory } from '../../../dev/simulation/simulated-history';
import { createLogger } from '../../../monitoring/logger';

const START_TIME = Date.parse('2027-01-07T12:00:00-05:00');

const logger = createLogger('silent');

describe('the heat maps of a simulated server that has just started', () => {
  let server;
  let segments;
  beforeAll(async () => {
    server = await startSimulatedServer(START_TIME);
    segments = await (await fetch(`${server.url}/segments`)).json();
  });
  afterAll(() => server.close());

  test('have data for every segment', () => {
    expect(segments.map(segment => segment.band)).not.toContain('nodata');
  });

  test('show the delay that the alert announces', () => {
    expect(segments).toContainEqual(
      expect.objectContaining({ fromStationId: 'A03', toStationId: 'A02', band: 'severe' })
    );
  });
});

describe('seedSimulatedHistory', () => {
  /** Returns the stored observation time after a second start, `downtimeMs` after the first. */
  async function restartAfter(downtimeMs) {
    const database = await createTemporaryDatabase();
    onTestFinished(database.drop);
    await seedSimulatedHistory(database.url, START_TIME, logger);
    await seedSimulatedHistory(database.url, START_TIME + downtimeMs, logger);
    const { changes } = await withConnection(database.url, client =>
      readDocuments(client, { names: ['trackingState'], revision: 0 }, logger)
    );
    return changes.trackingState.observationTime;
  }

  test('keeps a current state', async () => {
    expect(await restartAfter(30 * SECOND_MS)).toBeLessThan(START_TIME);
  });

  test('replaces a stale state', async () => {
    expect(await restartAfter(5 * MINUTE_MS)).toBeGreaterThan(START_TIME);
  });
});
