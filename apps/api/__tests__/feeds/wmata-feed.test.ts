import { inspect } from 'node:util';
import { gzipSync } from 'node:zlib';
import { afterEach, beforeEach, describe, expect, test } from 'vitest';
import { createWmataFeed } from '../../feeds/wmata-feed';
import { encodeTripUpdates } from '../../test/wmata-fixtures';
import { startWmataServer } from '../../test/wmata-server';

const CURRENT_TIME = Date.parse('2026-10-23T12:00:00Z');

const TRIP_UPDATES_BODY = encodeTripUpdates([{ trip: { tripId: '1000_1', routeId: 'RED' } }]);

let server;
beforeEach(async () => {
  server = await startWmataServer();
});
afterEach(() => server.close());

const createFeed = (options = {}) =>
  createWmataFeed({ baseUrl: server.baseUrl, apiKey: server.apiKey, clock: () => CURRENT_TIME, ...options });

describe('WmataFeed', () => {
  test.each([
    ['fetchTrainPositions', 6],
    ['fetchTripUpdates', 0],
    ['fetchIncidents', 1],
    ['fetchOutages', 1],
    ['fetchStandardRoutes', 14],
  ])('%s returns the rows and the fetch time', async (method, length) => {
    const response = await createFeed()[method]();
    expect(response).toEqual({
      rows: expect.objectContaining({ length }),
      droppedRowCount: 0,
      fetchTime: CURRENT_TIME,
    });
  });

  test('fetchGtfs imports the zip', async () => {
    expect((await createFeed().fetchGtfs()).lines).toHaveLength(6);
  });

  test('accepts a base URL with a trailing slash', async () => {
    expect((await createFeed({ baseUrl: `${server.baseUrl}/` }).fetchIncidents()).rows).toHaveLength(1);
  });

  test('returns an empty list as such, for the caller to judge', async () => {
    server.setResponse('train-positions', { body: '{"TrainPositions":[]}' });
    expect(await createFeed().fetchTrainPositions()).toMatchObject({ rows: [], droppedRowCount: 0 });
  });
});

describe.each([
  { fault: 'no response', response: { hang: true }, timeoutMs: 50, message: 'timed out after 50 ms' },
  {
    fault: 'a body that never ends',
    response: { hang: true, body: '{' },
    timeoutMs: 50,
    message: 'timed out after 50 ms',
  },
  { fault: 'an invalid key', response: { status: 401, body: 'Unknown key test-api-key' }, message: 'status 401' },
  { fault: 'an exhausted quota', response: { status: 403 }, message: 'status 403' },
  { fault: 'the rate limit', response: { status: 429 }, message: 'status 429' },
  { fault: 'an HTML error page', response: { status: 502, body: '<h1>Bad Gateway</h1>' }, message: 'status 502' },
  { fault: 'a page that echoes the key', response: { body: '<p>test-api-key</p>' }, message: 'not valid JSON' },
  { fault: 'truncated JSON', response: { body: '{"TrainPositions":[{"Tr' }, message: 'not valid JSON' },
  { fault: 'an empty body', response: { body: '' }, message: '0 bytes is not valid JSON' },
])('WmataFeed with $fault', ({ response, timeoutMs, message }) => {
  beforeEach(() => server.setResponse('train-positions', response));

  test('rejects with the cause', async () => {
    await expect(createFeed({ timeoutMs }).fetchTrainPositions()).rejects.toThrow(message);
  });

  test('keeps the API key out of the error', async () => {
    const error = await createFeed({ timeoutMs })
      .fetchTrainPositions()
      .catch(error => error);
    expect(inspect(error, { depth: null })).not.toContain(server.apiKey);
  });
});

describe('WmataFeed with other faults', () => {
  test.each([
    ['truncated', TRIP_UPDATES_BODY.subarray(0, -3)],
    ['empty', ''],
  ])('rejects %s protobuf', async (_, body) => {
    server.setResponse('trip-updates', { body });
    await expect(createFeed().fetchTripUpdates()).rejects.toThrow('not valid GTFS-Realtime');
  });

  test('rejects a corrupt GTFS zip', async () => {
    server.setResponse('gtfs', { body: 'PK' });
    await expect(createFeed().fetchGtfs()).rejects.toThrow('GTFS zip is corrupt');
  });

  test('rejects a body that inflates beyond the limit', async () => {
    server.setResponse('incidents', {
      headers: { 'Content-Encoding': 'gzip' },
      body: gzipSync(Buffer.alloc(6_000_000)),
    });
    await expect(createFeed().fetchIncidents()).rejects.toHaveProperty(
      'cause.message',
      'Response body exceeds 5000000 bytes'
    );
  });

  test.each([
    ['7', 7000],
    ['Fri, 23 Oct 2026 12:01:00 GMT', 60_000],
    ['later', null],
  ])('reads Retry-After: %s', async (retryAfter, retryAfterMs) => {
    server.setResponse('incidents', { status: 429, headers: { 'Retry-After': retryAfter } });
    await expect(createFeed().fetchIncidents()).rejects.toMatchObject({ status: 429, retryAfterMs });
  });

  test('does not follow a redirect, which would pass the key on', async () => {
    server.setResponse('incidents', { status: 302, headers: { Location: '/Incidents.svc/json/ElevatorIncidents' } });
    await expect(createFeed().fetchIncidents()).rejects.toThrow('status 302');
    expect(server.getRequestCount('elevator-incidents')).toBe(0);
  });

  test('does not retry, so that one call is one request against the quota', async () => {
    server.setResponse('incidents', { status: 503 });
    await expect(createFeed().fetchIncidents()).rejects.toThrow('status 503');
    expect(server.getRequestCount('incidents')).toBe(1);
  });
});
