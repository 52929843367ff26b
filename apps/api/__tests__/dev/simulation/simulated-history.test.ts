import { MINUTE_MS, SECOND_MS } from '@pylon/core';
import { describe, expect, onTestFinished, test } from 'vitest';
import { withConnection } from '../../../db/connection';
import { readDocuments } from '../../../db/documents';
import { createTemporaryDatabase } from '../../../dev/database';
import { seedSimulatedHistory } from '../../../dev/simulation/simulated-history';
import { createLogger } from '../../../monitoring/logger';

const START_TIME = Date.parse('2027-01-07T12:00:00-05:00');

const logger = createLogger('silent');

describe('seedSimulatedHistory', () => {
  async function getObservationTimeAfterRestart(downtimeMs) {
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
    expect(await getObservationTimeAfterRestart(30 * SECOND_MS)).toBeLessThan(START_TIME);
  });

  test('replaces a stale state', async () => {
    expect(await getObservationTimeAfterRestart(5 * MINUTE_MS)).toBeGreaterThan(START_TIME);
  });
});
