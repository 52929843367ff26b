import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { request as createRequest } from 'node:http';
import { beforeAll, describe, expect, onTestFinished } from 'vitest';
import { waitUntilLive } from '../dev/wait-until';
import { getServiceDate } from '../gtfs/service-day';
import { FEED_NAMES } from '../ingestion/poll-schedule';
import { buildRegistration, test } from '../test/server-fixtures';
import { buildProductionServer, spawnServer, startServerProcess } from '../test/server-process';
import { buildTrainPositionRow, encodeJson, listTrainPositionRows } from '../test/wmata-fixtures';
import { startWmataServer } from '../test/wmata-server';

// These tests run the production build in child processes, on the system clock.

beforeAll(buildProductionServer);

function buildEnvironment({ databaseUrl, wmata }) {
  return { DATABASE_URL: databaseUrl, WMATA_BASE_URL: wmata.baseUrl, WMATA_API_KEY: wmata.apiKey };
}

/** Each replica gets its own stand-in for WMATA, which shows who sent a request. */
async function startReplica({ databaseUrl }) {
  const wmata = await startWmataServer({ gtfsStartDate: getServiceDate(Date.now()) });
  onTestFinished(wmata.close);
  const replica = await startServerProcess(buildEnvironment({ databaseUrl, wmata }));
  onTestFinished(() => replica.stop('SIGKILL'));
  await waitUntilLive(replica.url);
  return { ...replica, wmata };
}

describe('a failed start logs one error and exits with code 1', () => {
  async function getStartError(environment) {
    const server = spawnServer({ ...environment, LOG_LEVEL: 'warn' });
    expect(await server.exitCode).toBe(1);
    expect(server.listOutputLines()).toHaveLength(1);
    return server.listOutputLines()[0];
  }

  test('without an API key', async ({ deployment }) => {
    expect(await getStartError({ ...buildEnvironment(deployment), WMATA_API_KEY: '' })).toContain('WMATA_API_KEY');
  });

  test('when PostgreSQL is unreachable', async ({ deployment, databaseProxy }) => {
    databaseProxy.startOutage();
    const { host } = new URL(databaseProxy.url);
    const line = await getStartError({
      ...buildEnvironment(deployment),
      DATABASE_URL: `postgres://pylon:secret@${host}/pylon`,
    });

    expect(line).toMatch(new RegExp(`${host}.*DATABASE_URL`));
    expect(line).not.toContain('secret');
  });

  test('when the port is in use', async ({ deployment }) => {
    const environment = { ...buildEnvironment(deployment), PORT: new URL(deployment.wmata.baseUrl).port };
    expect(await getStartError(environment)).toMatch(/ HOST and PORT.*EADDRINUSE/);
  });
});

describe('two replicas', () => {
  test('only one polls WMATA', async ({ deployment }) => {
    const replicas = await Promise.all([startReplica(deployment), startReplica(deployment)]);

    const pollers = replicas.filter(({ wmata }) => FEED_NAMES.some(name => wmata.getRequestCount(name) > 0));
    expect(pollers).toHaveLength(1);
  });

  test('the follower takes over from a killed poller with the same train ids and no failed request', async ({
    deployment,
  }) => {
    const poller = await startReplica(deployment);
    const follower = await startReplica(deployment);
    const trainIds = await poller.listTrainIds();
    const rows = [buildTrainPositionRow(), ...listTrainPositionRows()];
    follower.wmata.setResponse('train-positions', { body: encodeJson({ TrainPositions: rows }) });

    void poller.stop('SIGKILL');
    let trains = [];
    while (trains.length < rows.length) {
      const response = await follower.sendRequest('/trains');
      expect(response.status).toBe(200);
      trains = await response.json();
    }

    expect(trains.map(train => train.trainId)).toEqual(expect.arrayContaining(trainIds));
  });
});

test('SIGKILL loses no acknowledged registration', async ({ deployment }) => {
  const replica = await startReplica(deployment);
  const acknowledgedIds = [];

  async function registerUntilKilled() {
    for (;;) {
      const deviceId = randomUUID();
      if ((await replica.putDevice(deviceId, buildRegistration())).ok) acknowledgedIds.push(deviceId);
      if (acknowledgedIds.length === 50) void replica.stop('SIGKILL');
    }
  }
  await Promise.allSettled(Array.from({ length: 20 }, registerUntilKilled));

  const rows = await deployment.queryRows('SELECT device_id FROM device_registrations');
  expect(acknowledgedIds.length).toBeGreaterThanOrEqual(50);
  expect(rows.map(row => row.device_id)).toEqual(expect.arrayContaining(acknowledgedIds));
});

test('SIGTERM lets a request in progress finish, and exits with code 0', async ({ deployment }) => {
  const replica = await startReplica(deployment);
  const request = createRequest(`${replica.url}/devices/${randomUUID()}`, {
    method: 'PUT',
    headers: { Expect: '100-continue' },
  });
  await once(request, 'continue');

  const exitCode = replica.stop('SIGTERM');
  await expect.poll(() => replica.listOutputLines().join()).toContain('Shutting down');
  const [response] = await once(request.end(JSON.stringify(buildRegistration())), 'response');

  expect(response.statusCode).toBe(204);
  expect(await exitCode).toBe(0);
});
