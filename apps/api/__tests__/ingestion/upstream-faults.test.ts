import { MINUTE_MS, SECOND_MS } from '@pylon/core';
import { afterAll, afterEach, beforeAll, describe, expect } from 'vitest';
import { FEED_NAMES } from '../../ingestion/poll-schedule';
import { createDeployment, START_TIME } from '../../test/deployment';
import { buildGtfsTables, buildGtfsZip } from '../../test/gtfs-fixture';
import { advanceTrains, test } from '../../test/server-fixtures';
import {
  buildIncidentRow,
  encodeJson,
  encodeTripUpdates,
  listStandardRouteRows,
  listTrainPositionRows,
} from '../../test/wmata-fixtures';

const PREDICTIONS_PATH = '/predictions?stationId=A01';
const BAD_GATEWAY = { status: 502, headers: { 'Content-Type': 'text/html' }, body: '<h1>Bad Gateway</h1>' };

async function getPredictionKinds(server) {
  return new Set((await server.getJson(PREDICTIONS_PATH)).map(row => row.kind));
}

function findPollError(server, feedName) {
  return server.listLogEntries().findLast(entry => entry.msg === 'Poll failed' && entry.feed === feedName)?.err.message;
}

/** Polls of one feed never overlap, so the second request from now shows that the first has been processed. */
async function waitForPoll({ wmata }, feedName) {
  const requestCount = wmata.getRequestCount(feedName);
  await expect.poll(() => wmata.getRequestCount(feedName)).toBeGreaterThanOrEqual(requestCount + 2);
}

describe('train positions', () => {
  test.for([
    ['a timeout', { hang: true }],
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
    async ([, fault], { deployment }) => {
      const server = await deployment.startLiveReplica({ repeatedFeeds: ['train-positions'], feedTimeoutMs: 250 });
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

describe('static data', async () => {
  const expiredZip = await buildGtfsZip(buildGtfsTables({ startDate: '2026-09-01' }));

  test.for([
    ['corrupt', expiredZip.subarray(0, 1000), 'corrupt'],
    ['expired', expiredZip, 'not valid on 2026-10-22'],
  ])('a GTFS zip that is %s does not replace the timetable', async ([, body, reason], { deployment }) => {
    const server = await deployment.startLiveReplica({ repeatedFeeds: ['gtfs'] });
    const timetable = await server.getJson('/timetable');
    deployment.wmata.setResponse('gtfs', { body });

    await expect.poll(() => findPollError(server, 'gtfs')).toMatch(reason);
    expect(await server.getJson('/timetable')).toEqual(timetable);
  });

  test('a new GTFS zip replaces the timetable and keeps the train ids', async ({ deployment }) => {
    const server = await deployment.startLiveReplica({ repeatedFeeds: ['gtfs', 'train-positions'] });
    const trainIds = await server.listTrainIds();
    deployment.wmata.setResponse('gtfs', { body: await buildGtfsZip(buildGtfsTables({ dayCount: 2 })) });
    await expect.poll(async () => (await server.getJson('/timetable')).serviceDays).toHaveLength(2);

    advanceTrains(deployment, 5 * SECOND_MS);
    await expect.poll(() => server.getObservationTime('/trains')).toBe(deployment.clock());
    expect(await server.listTrainIds()).toEqual(trainIds);
  });

  test("a GTFS zip that begins today waits until yesterday's last trains have run", async ({ deployment }) => {
    deployment.setTime(Date.parse('2026-10-23T01:00:00-04:00'));
    const server = await deployment.startLiveReplica({ repeatedFeeds: ['gtfs'] });
    const getFirstDate = async () => (await server.getJson('/timetable')).serviceDays[0].date;
    deployment.wmata.setResponse('gtfs', { body: await buildGtfsZip(buildGtfsTables({ startDate: '2026-10-23' })) });

    await waitForPoll(deployment, 'gtfs');
    expect(await getFirstDate()).toBe('2026-10-22');
    deployment.setTime(Date.parse('2026-10-23T04:00:00-04:00'));
    await expect.poll(getFirstDate).toBe('2026-10-23');
  });

  test('a GTFS zip that begins tomorrow is not a failed poll', async ({ deployment }) => {
    const server = await deployment.startLiveReplica({ repeatedFeeds: ['gtfs'] });
    deployment.wmata.setResponse('gtfs', { body: await buildGtfsZip(buildGtfsTables({ startDate: '2026-10-23' })) });

    await waitForPoll(deployment, 'gtfs');
    expect(findPollError(server, 'gtfs')).toBeUndefined();
  });

  test('an unknown rail route_id is logged as an error', async ({ deployment }) => {
    const tables = buildGtfsTables({ trips: [{ lineId: 'PINK', stationIds: ['A03', 'A02'] }] });
    const body = await buildGtfsZip({ ...tables, 'routes.txt': 'route_id,route_type\nPINK,1' });
    deployment.wmata.setResponse('gtfs', { body });
    const server = await deployment.startReplica();

    const expectedEntry = expect.objectContaining({ level: 'error', routeId: 'PINK' });
    await expect.poll(server.listLogEntries).toContainEqual(expectedEntry);
  });

  test('StandardRoutes with a malformed track does not replace the stored routes', async ({ deployment }) => {
    const server = await deployment.startLiveReplica({ repeatedFeeds: ['standard-routes', 'train-positions'] });
    const rows = listStandardRouteRows().map(row => (row.LineCode === 'RD' ? { ...row, TrackNum: null } : row));
    deployment.wmata.setResponse('standard-routes', { body: encodeJson({ StandardRoutes: rows }) });
    await waitForPoll(deployment, 'standard-routes');
    advanceTrains(deployment, 5 * MINUTE_MS);
    await waitForPoll(deployment, 'train-positions');

    expect(await server.getJson('/trains?lineId=RD')).toHaveLength(1);
  });

  test('with only an expired GTFS zip, live trains are served and no scheduled ones', async ({ deployment }) => {
    deployment.wmata.setResponse('gtfs', { body: expiredZip });
    const server = await deployment.startLiveReplica();

    expect(await getPredictionKinds(server)).toContain('live');
    expect((await server.getJson('/timetable')).serviceDays).toEqual([]);
  });

  test('a restart while WMATA is down serves the stored timetable', async ({ deployment }) => {
    await (await deployment.startLiveReplica()).close();
    for (const feedName of FEED_NAMES) deployment.wmata.setResponse(feedName, BAD_GATEWAY);
    deployment.advanceTime(2 * MINUTE_MS);
    const server = await deployment.startReplica();

    await expect.poll(() => server.getStatus('/health/ready')).toBe(200);
    expect(await getPredictionKinds(server)).toEqual(new Set(['scheduled']));
  });

  test('a first start is not ready until WMATA delivers GTFS', async ({ deployment }) => {
    deployment.wmata.setResponse('gtfs', BAD_GATEWAY);
    const server = await deployment.startReplica();
    const paths = ['/health/live', '/health/ready', '/stations', PREDICTIONS_PATH];
    expect(await Promise.all(paths.map(server.getStatus))).toEqual([200, 503, 503, 503]);

    deployment.wmata.resetResponse('gtfs');
    await expect.poll(() => server.getStatus('/health/ready')).toBe(200);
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
