import { randomUUID } from 'node:crypto';
import { test as baseTest } from 'vitest';
import { createDeployment, START_TIME, type Deployment } from './deployment';
import { startDatabaseProxy, type DatabaseProxy } from './database-proxy';
import { encodeJson, listTrainPositionRows } from './wmata-fixtures';

/** Gives each test that names them a deployment of its own, and a proxy in front of its database. */
export const test = baseTest.extend<{ deployment: Deployment; databaseProxy: DatabaseProxy }>({
  async deployment({}, use) {
    const deployment = await createDeployment();
    await use(deployment);
    await deployment.close();
  },
  async databaseProxy({ deployment }, use) {
    const proxy = await startDatabaseProxy(deployment.databaseUrl);
    await use(proxy);
    proxy.close();
  },
});

export function buildRegistration(overrides: object = {}) {
  return { pushToken: `token-${randomUUID()}`, sessionId: randomUUID(), ...overrides };
}

/** Advances the clock, and has WMATA report that the fixture trains have stood that much longer. */
export function advanceTrains(deployment: Deployment, durationMs: number) {
  deployment.advanceTime(durationMs);
  const elapsedSeconds = Math.round((deployment.clock() - START_TIME) / 1000);
  const rows = listTrainPositionRows().map(row => ({
    ...row,
    SecondsAtLocation: row.SecondsAtLocation + elapsedSeconds,
  }));
  deployment.wmata.setResponse('train-positions', { body: encodeJson({ TrainPositions: rows }) });
}
