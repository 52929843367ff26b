import { MINUTE_MS, SECOND_MS } from '@pylon/core';
import { afterAll, afterEach, beforeAll, describe, expect } from 'vitest';
import { createDeployment, START_TIME } from '../../test/deployment';
import { BAD_GATEWAY, findPollError, getPredictionKinds, PREDICTIONS_PATH, waitForPoll } from '../../test/polling';
import { advanceTrains, test } from '../../test/server-fixtures';
import { buildIncidentRow, encodeJson, encodeTripUpdates, listTrainPositionRows } from '../../test/wmata-fixtures';

describe('train positions', () => {
  test.for([
    ['a timeout', { hang: true }, 250],
    ['401', { status: 401 }],
    ['403 for the quota', { status: 403 }],
    ['429', { status: 429 }],
    ['502 with an HTML body', BAD_GATEWAY],
    ['truncated JSON', { body: '{"TrainPositions":[{"TrainId":"0' }],
    ['200 with no body', { body: '' }],
    ['200 with no trains', { body: '{"TrainPositions":[]}' }],
    ['an unchanging 200', { body: encodeJson({ TrainPositions: listTrainPositionRows() }) }],
  ])(
    'after a minute of %s, only scheduled trains are served until WMATA recovers',
    async ([, fault, feedTimeoutMs], { deployment }) => {
      const server = await deployment.startLiveReplica({ repeatedFeeds: ['train-positions'], feedTimeoutMs });
      deployment.wmata.setResponse('train-positions', fault);
      deployment.advanceTime(61 * SECOND_MS);
      await waitForPoll(deployment, 'train-positions');

      expect(await getPredictionKinds(server)).toEqual(new Set(['scheduled']));
      expect(await server.getStatus('/trains')).toBe(503);

      advanceTrains(deployment, 5 * SECOND_MS);
      await expect.poll(() => getPredictionKinds(server)).toContain('live');
    }
  );

  test('a malformed row is counted, and the other rows are served', async ({ deployment }) => {
    const body = encodeJson({ TrainPositions: [{ TrainId: null }, ...listTrainPositionRows()] });
    deployment.wmata.setResponse('train-positions', { body });
    const server = await deployment.startLiveReplica();

    expect(await server.getJson('/trains')).toHaveLength(6);
    expect(await server.getMetric('pylon_feed_dropped_rows_total{feed="train-positions"}')).toBe(1);
  });

  test('a request that hangs does not delay the other feeds', async ({ deployment }) => {
    deployment.wmata.setResponse('train-positions', { hang: true });
    const server = await deployment.startReplica({ feedTimeoutMs: 10 * MINUTE_MS });

    await expect.poll(() => server.getStatus('/alerts')).toBe(200);
    await expect.poll(() => server.getStatus('/outages')).toBe(200);
  });
});

test('truncated trip updates do not stop live predictions', async ({ deployment }) => {
  const body = encodeTripUpdates([{ trip: { tripId: '1000_1', routeId: 'RED' } }]).subarray(0, -3);
  deployment.wmata.setResponse('trip-updates', { body });
  const server = await deployment.startLiveReplica();

  await expect.poll(() => findPollError(server, 'trip-updates')).toBeDefined();
  expect(await getPredictionKinds(server)).toContain('live');
});

test('a cancellation expires after 30 min without trip updates', async ({ deployment }) => {
  // The Red Line's 13:00 departure from Shady Grove.
  const trip = { tripId: '1013_1', routeId: 'RED', scheduleRelationship: 'CANCELED' };
  deployment.wmata.setResponse('trip-updates', { body: encodeTripUpdates([{ trip }]) });
  const server = await deployment.startLiveReplica({ repeatedFeeds: ['train-positions', 'trip-updates'] });
  await waitForPoll(deployment, 'trip-updates');
  deployment.wmata.setResponse('trip-updates', BAD_GATEWAY);
  await waitForPoll(deployment, 'trip-updates');

  async function listTripIdsAfter(durationMs) {
    advanceTrains(deployment, durationMs);
    await waitForPoll(deployment, 'train-positions');
    return (await server.getJson('/predictions?stationId=A15')).map(row => row.scheduledTripId);
  }
  expect(await listTripIdsAfter(30 * MINUTE_MS)).not.toContain('1013');
  expect(await listTripIdsAfter(5 * SECOND_MS)).toContain('1013');
});

describe('alerts and outages', () => {
  test.for([
    ['/alerts', 'incidents', BAD_GATEWAY],
    ['/outages', 'elevator-incidents', BAD_GATEWAY],
    ['/outages', 'elevator-incidents', { body: '{"ElevatorIncidents":[{"RenamedField":1}]}' }],
  ])('%s is a 503, not an empty list, until %s is usable', async ([path, feedName, fault], { deployment }) => {
    deployment.wmata.setResponse(feedName, fault);
    const server = await deployment.startReplica();
    await expect.poll(() => server.getStatus('/trains')).toBe(200);
    await expect.poll(() => findPollError(server, feedName)).toBeDefined();

    expect(await server.getStatus(path)).toBe(503);
  });

  test('an alert keeps its start when WMATA updates it', async ({ deployment }) => {
    const server = await deployment.startLiveReplica({ repeatedFeeds: ['incidents'] });
    const [{ startsAt }] = await server.getJson('/alerts');
    const row = buildIncidentRow({ Description: 'Residual delays.', DateUpdated: '2026-10-22T11:00:00' });
    deployment.wmata.setResponse('incidents', { body: encodeJson({ Incidents: [row] }) });

    await expect.poll(() => server.getJson('/alerts')).toMatchObject([{ text: 'Residual delays.', startsAt }]);
  });
});

describe('when no poll succeeds', () => {
  let deployment;
  let server;

  beforeAll(async () => {
    deployment = await createDeployment();
    server = await deployment.startLiveReplica();
  });
  afterEach(() => deployment.setTime(START_TIME));
  afterAll(() => deployment.close());

  test('trains are live for exactly 60 s', async () => {
    deployment.advanceTime(MINUTE_MS);
    expect(await getPredictionKinds(server)).toContain('live');
    deployment.advanceTime(1);
    expect(await getPredictionKinds(server)).not.toContain('live');
  });

  test.each([
    ['/trains', 1],
    ['/segments', 1],
    ['/alerts', 10],
    ['/outages', 10],
  ])('%s becomes a 503 after %i min', async (path, maxAgeMinutes) => {
    deployment.advanceTime(maxAgeMinutes * MINUTE_MS);
    expect(await server.getStatus(path)).toBe(200);
    deployment.advanceTime(10 * SECOND_MS);
    expect(await server.getStatus(path)).toBe(503);
  });

  test('Feed-Observed-At keeps the time of the last observation', async () => {
    deployment.advanceTime(5 * MINUTE_MS);
    expect(await server.getObservationTime(PREDICTIONS_PATH)).toBe(START_TIME);
  });

  test('scheduled trains still count down', async () => {
    deployment.advanceTime(2 * MINUTE_MS);
    const [{ minutes }] = await server.getJson(PREDICTIONS_PATH);
    deployment.advanceTime(MINUTE_MS);
    expect((await server.getJson(PREDICTIONS_PATH))[0].minutes).toBe(minutes - 1);
  });

  test('the replica stays ready', async () => {
    deployment.advanceTime(30 * MINUTE_MS);
    expect(await server.getStatus('/health/ready')).toBe(200);
  });
});
