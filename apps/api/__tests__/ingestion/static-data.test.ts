import { MINUTE_MS, SECOND_MS } from '@pylon/core';
import { expect } from 'vitest';
import { FEED_NAMES } from '../../ingestion/poll-schedule';
import { buildGtfsTables, buildGtfsZip } from '../../test/gtfs-fixture';
import { BAD_GATEWAY, findPollError, getPredictionKinds, PREDICTIONS_PATH, waitForPoll } from '../../test/polling';
import { advanceTrains, test } from '../../test/server-fixtures';
import { encodeJson, listStandardRouteRows } from '../../test/wmata-fixtures';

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
