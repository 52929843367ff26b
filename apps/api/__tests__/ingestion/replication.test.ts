import { randomUUID } from 'node:crypto';
import { SECOND_MS } from '@pylon/core';
import { describe, expect } from 'vitest';
import { advanceTrains, buildRegistration, test } from '../../test/server-fixtures';

function startReplica(deployment, databaseUrl = deployment.databaseUrl) {
  return deployment.startLiveReplica({
    repeatedFeeds: ['train-positions'],
    environment: { DATABASE_URL: databaseUrl },
  });
}

/** Has WMATA report new positions, and expects each of `replicas` to serve them. */
async function expectNextObservation(deployment, ...replicas) {
  advanceTrains(deployment, 5 * SECOND_MS);
  for (const replica of replicas)
    await expect.poll(() => replica.getObservationTime('/trains')).toBe(deployment.clock());
}

async function waitForLog(replica, message) {
  await expect.poll(() => replica.listLogEntries().map(entry => entry.msg)).toContain(message);
}

test('a follower serves the same bodies as the poller', async ({ deployment }) => {
  const poller = await startReplica(deployment);
  const follower = await startReplica(deployment);
  await expectNextObservation(deployment, poller, follower);

  const paths = [
    '/stations',
    '/lines',
    '/timetable',
    '/predictions?stationId=A01',
    '/trains',
    '/segments',
    '/alerts',
    '/outages',
  ];
  for (const path of paths)
    expect(await follower.getHeader(path, 'ETag'), path).toBe(await poller.getHeader(path, 'ETag'));
});

test('polls overwrite the stored documents instead of adding rows', async ({ deployment }) => {
  const poller = await startReplica(deployment);
  await expectNextObservation(deployment, poller);
  await expectNextObservation(deployment, poller);
  await poller.close();

  expect(await deployment.queryRows('SELECT name FROM documents')).toHaveLength(7);
});

describe('after a restart', () => {
  test('trains keep their ids', async ({ deployment }) => {
    const firstReplica = await startReplica(deployment);
    const trainIds = await firstReplica.listTrainIds();
    await firstReplica.close();
    advanceTrains(deployment, 20 * SECOND_MS);

    const secondReplica = await startReplica(deployment);
    await expectNextObservation(deployment, secondReplica);
    expect(await secondReplica.listTrainIds()).toEqual(trainIds);
  });

  test('typical times continue from the stored ones', async ({ deployment }) => {
    const firstReplica = await startReplica(deployment);
    const [{ typicalSeconds }] = await firstReplica.getJson('/segments');
    await firstReplica.close();
    const [{ body }] = await deployment.queryRows(`SELECT body FROM documents WHERE name = 'calibration'`);
    for (const circuitSeconds of Object.values(body.circuitSeconds)) circuitSeconds[0] += 30;
    await deployment.queryRows(`UPDATE documents SET body = $1 WHERE name = 'calibration'`, [body]);

    const secondReplica = await startReplica(deployment);
    await expectNextObservation(deployment, secondReplica);
    expect((await secondReplica.getJson('/segments'))[0].typicalSeconds).toBe(typicalSeconds + 30);
  });

  test.for([
    ['of another format version', 'format_version = 999'],
    ['that fail validation', `body = '"invalid"'`],
  ])('stored documents %s are fetched again', async ([, assignment], { deployment }) => {
    await (await startReplica(deployment)).close();
    await deployment.queryRows(`UPDATE documents SET ${assignment}`);

    const replica = await startReplica(deployment);
    await waitForLog(replica, 'Ignored a stored document of an unknown format');
    expect(await replica.listTrainIds()).toHaveLength(6);
  });
});

describe('while PostgreSQL is down', () => {
  test('the poller stays ready and serves new positions', async ({ deployment, databaseProxy }) => {
    const poller = await startReplica(deployment, databaseProxy.url);
    databaseProxy.startOutage();
    await waitForLog(poller, 'Replication through PostgreSQL failed');
    deployment.advanceTime(20 * SECOND_MS);

    await expectNextObservation(deployment, poller);
    expect(await poller.getStatus('/health/ready')).toBe(200);
  });

  test.for(['PUT', 'DELETE'])(
    '%s /devices is a 503 until it returns',
    async (method, { deployment, databaseProxy }) => {
      const poller = await startReplica(deployment, databaseProxy.url);
      const init = { method, body: JSON.stringify(buildRegistration()) };
      const getStatus = async () => (await poller.sendRequest(`/devices/${randomUUID()}`, init)).status;

      databaseProxy.startOutage();
      expect(await getStatus()).toBe(503);
      databaseProxy.endOutage();
      expect(await getStatus()).toBe(204);
    }
  );

  test('a follower is not ready from 15 s on, until it reconnects', async ({ deployment, databaseProxy }) => {
    await startReplica(deployment);
    const follower = await startReplica(deployment, databaseProxy.url);
    databaseProxy.startOutage();
    await waitForLog(follower, 'Replication through PostgreSQL failed');

    deployment.advanceTime(15 * SECOND_MS);
    expect(await follower.getStatus('/health/ready')).toBe(200);
    deployment.advanceTime(1);
    expect(await follower.getStatus('/health/ready')).toBe(503);
    databaseProxy.endOutage();
    await expect.poll(() => follower.getStatus('/health/ready')).toBe(200);
  });

  test('replicas share positions again once it returns', async ({ deployment, databaseProxy }) => {
    const poller = await startReplica(deployment, databaseProxy.url);
    const follower = await startReplica(deployment, databaseProxy.url);
    databaseProxy.startOutage();
    await waitForLog(follower, 'Replication through PostgreSQL failed');
    databaseProxy.endOutage();

    await expectNextObservation(deployment, poller, follower);
  });
});

describe('while PostgreSQL rejects writes', () => {
  async function startReplicasAndRejectWrites(deployment) {
    const poller = await startReplica(deployment);
    const follower = await startReplica(deployment);
    await deployment.queryRows('ALTER TABLE documents ADD CONSTRAINT reject_writes CHECK (false) NOT VALID');
    await expectNextObservation(deployment, poller);
    await waitForLog(poller, 'Replication through PostgreSQL failed');
    return { poller, follower };
  }

  test('a follower becomes unready instead of polling too', async ({ deployment }) => {
    const { poller, follower } = await startReplicasAndRejectWrites(deployment);
    for (let pollCount = 0; pollCount < 5; pollCount += 1) await expectNextObservation(deployment, poller);

    expect(await follower.getStatus('/health/ready')).toBe(503);
  });

  test('the last positions are shared once it accepts them again', async ({ deployment }) => {
    const { follower } = await startReplicasAndRejectWrites(deployment);
    await deployment.queryRows('ALTER TABLE documents DROP CONSTRAINT reject_writes');

    await expect.poll(() => follower.getObservationTime('/trains')).toBe(deployment.clock());
  });
});

test('a poller reconnects after PostgreSQL terminates its session', async ({ deployment }) => {
  const poller = await startReplica(deployment);
  await deployment.queryRows(
    `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
     WHERE datname = current_database() AND application_name = 'pylon' AND pid <> pg_backend_pid()`
  );

  await waitForLog(poller, 'Replication through PostgreSQL resumed');
});

test('a poller that was cut off becomes a follower of its successor', async ({ deployment, databaseProxy }) => {
  const firstReplica = await startReplica(deployment, databaseProxy.url);
  const secondReplica = await startReplica(deployment);
  databaseProxy.startOutage();
  await waitForLog(secondReplica, 'Elected as the poller');
  databaseProxy.endOutage();

  await expect.poll(() => firstReplica.getMetric('pylon_poller')).toBe(0);
  await expectNextObservation(deployment, firstReplica);
});
