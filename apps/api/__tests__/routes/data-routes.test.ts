import {
  alertSchema,
  lineSchema,
  outageSchema,
  predictionSchema,
  segmentPerformanceSchema,
  stationSchema,
  timetableSchema,
  trainPositionSchema,
} from '@pylon/core';
import { afterAll, describe, expect, test } from 'vitest';
import { createDeployment, START_TIME } from '../../test/deployment';

const LIVE_PATHS = ['/predictions?stationId=A01', '/trains', '/segments', '/alerts', '/outages'];
const STATIC_PATHS = ['/stations', '/lines', '/timetable', '/openapi.json'];

const deployment = await createDeployment();
afterAll(deployment.close);
const server = await deployment.startLiveReplica();

async function getFieldValues(path, field) {
  return new Set((await server.getJson(path)).map(row => row[field]));
}

test.each([
  ['/stations', stationSchema],
  ['/lines', lineSchema],
  ['/predictions?stationId=A01', predictionSchema],
  ['/trains', trainPositionSchema],
  ['/segments', segmentPerformanceSchema],
  ['/alerts', alertSchema],
  ['/outages', outageSchema],
])('%s returns a bare array with only the documented fields', async (path, rowSchema) => {
  const rows = await server.getJson(path);
  expect(rows).toEqual(rowSchema.array().min(1).parse(rows));
});

test('/timetable covers today and the next 7 days', async () => {
  const { serviceDays } = timetableSchema.parse(await server.getJson('/timetable'));
  expect([serviceDays[0].date, serviceDays.at(-1).date]).toEqual(['2026-10-22', '2026-10-29']);
});

test.each(['/health/live', '/health/ready'])('%s answers 200 and is never cached', async path => {
  const response = await server.sendRequest(path);
  expect([response.status, response.headers.get('Cache-Control')]).toEqual([200, 'no-store']);
});

describe('/predictions', () => {
  test('lists live trains before scheduled ones', async () => {
    const kinds = (await server.getJson('/predictions?stationId=A01')).map(row => row.kind);
    expect(kinds.join(' ')).toMatch(/^(live )+(scheduled ?)+$/);
  });

  test.each(['A01', 'C01'])('lists both levels of Metro Center for %s', async stationId => {
    expect(await getFieldValues(`/predictions?stationId=${stationId}`, 'stationId')).toEqual(new Set(['A01', 'C01']));
  });

  test('keeps only the trains toward toId', async () => {
    expect(await getFieldValues('/predictions?stationId=A01&toId=B03&lineId=RD', 'endStationId')).toEqual(
      new Set(['B11'])
    );
  });

  test('keeps the trains of every line that reaches toId', async () => {
    expect(await getFieldValues('/predictions?stationId=C05&toId=D08', 'lineId')).toEqual(new Set(['OR', 'BL', 'SV']));
  });

  test('keeps only the trains toward the transfer station when toId is on another line', async () => {
    expect(await getFieldValues('/predictions?stationId=A03&toId=K08', 'endStationId')).toEqual(new Set(['B11']));
  });

  test.each([
    ['B03', true],
    ['K08', false],
  ])('from Dupont Circle to %s has isDirect %s', async (toId, isDirect) => {
    expect(await getFieldValues(`/predictions?stationId=A03&toId=${toId}`, 'isDirect')).toEqual(new Set([isDirect]));
  });

  test('lists a train once when it serves several routes to toId', async () => {
    const tripIds = (await server.getJson('/predictions?stationId=A03&toId=D03')).map(row => row.scheduledTripId);
    expect(tripIds).not.toEqual([]);
    expect(tripIds).toEqual([...new Set(tripIds)]);
  });
});

describe('query parameters', () => {
  test.each(['/predictions?stationId=A01&lineId=OR', '/trains?lineId=OR', '/segments?lineId=OR'])(
    '%s keeps only that line',
    async path => expect(await getFieldValues(path, 'lineId')).toEqual(new Set(['OR']))
  );

  test('/segments?direction=2 keeps only that direction', async () => {
    expect(await getFieldValues('/segments?lineId=RD&direction=2', 'direction')).toEqual(new Set([2]));
  });

  test.each(['stationId=a01', 'stationId=%20A01+', 'stationId=A01&lineId=&toId=', 'stationId=A01&unknown=1'])(
    '%s means the same as stationId=A01',
    async query => {
      expect(await server.getJson(`/predictions?${query}`)).toEqual(await server.getJson('/predictions?stationId=A01'));
    }
  );

  test.each([
    ['/predictions', 'stationId'],
    ['/predictions?stationId=', 'stationId'],
    ['/predictions?stationId=Z99', 'stationId'],
    ['/predictions?stationId=A01&stationId=A02', 'stationId'],
    ['/predictions?stationId=A01&lineId=PK', 'lineId'],
    ['/predictions?stationId=A01&toId=Z99', 'toId'],
    ['/predictions?stationId=A01&toId=C01', 'toId'],
    ['/trains?lineId=PK', 'lineId'],
    ['/segments?lineId=PK', 'lineId'],
    ['/segments?lineId=RD&direction=0', 'direction'],
    ['/segments?lineId=RD&direction=north', 'direction'],
  ])('%s is a 400 problem that names %s', async (path, parameter) => {
    const response = await server.sendRequest(path);
    expect(response.status).toBe(400);
    expect(response.headers.get('Content-Type')).toContain('application/problem+json');
    const detail = expect.stringContaining(parameter);
    expect(await response.json()).toEqual({ title: 'Bad Request', status: 400, detail, parameter });
  });
});

describe('caching', () => {
  test.each(LIVE_PATHS)('%s is cacheable for 5 s', async path => {
    expect(await server.getHeader(path, 'Cache-Control')).toBe('public, max-age=5');
  });

  test.each(STATIC_PATHS)('%s is cacheable for an hour', async path => {
    expect(await server.getHeader(path, 'Cache-Control')).toBe('public, max-age=3600');
  });

  test('an error is not cacheable', async () => {
    expect(await server.getHeader('/trains?lineId=PK', 'Cache-Control')).toBe('no-store');
  });

  test.each([...LIVE_PATHS, ...STATIC_PATHS])('%s answers 304 to its own ETag', async path => {
    // Without a Cache-Control header, fetch adds "no-cache", which asks for the full response.
    const headers = { 'If-None-Match': await server.getHeader(path, 'ETag'), 'Cache-Control': 'max-age=0' };
    expect((await server.sendRequest(path, { headers })).status).toBe(304);
  });

  test('different bodies have different ETags', async () => {
    const redTag = await server.getHeader('/trains?lineId=RD', 'ETag');
    expect(await server.getHeader('/trains?lineId=OR', 'ETag')).not.toBe(redTag);
  });

  test.each(LIVE_PATHS)('%s gives the time of its upstream data', async path => {
    expect(await server.getObservationTime(path)).toBe(START_TIME);
  });

  test('the Date header comes from the clock of the predictions', async () => {
    expect(await server.getHeader('/trains', 'Date')).toBe('Thu, 22 Oct 2026 16:02:00 GMT');
  });
});

describe('compression', () => {
  test.each([
    ['gzip, deflate, br', 'gzip'],
    ['identity', null],
    ['gzip;q=0', null],
  ])('Accept-Encoding: %s gives the same JSON with Content-Encoding: %s', async (accepted, expectedEncoding) => {
    const response = await server.sendRequest('/lines', { headers: { 'Accept-Encoding': accepted } });
    expect(response.headers.get('Content-Encoding')).toBe(expectedEncoding);
    expect(await response.json()).toEqual(await server.getJson('/lines'));
  });

  test('a shared cache keeps the encodings apart', async () => {
    expect(await server.getHeader('/lines', 'Vary')).toBe('Accept-Encoding');
  });
});

describe('/openapi.json', () => {
  test('describes every route', async () => {
    const { paths } = await server.getJson('/openapi.json');
    const operations = Object.entries(paths).map(([path, methods]) => `${Object.keys(methods)} ${path}`);
    expect(operations.sort()).toEqual([
      'get /alerts',
      'get /health/live',
      'get /health/ready',
      'get /lines',
      'get /outages',
      'get /predictions',
      'get /segments',
      'get /stations',
      'get /timetable',
      'get /trains',
      'put,delete /devices/{deviceId}',
    ]);
  });

  test('says which parameters are required', async () => {
    const { paths } = await server.getJson('/openapi.json');
    expect(paths['/predictions'].get.parameters).toMatchObject([
      { name: 'stationId', required: true },
      { name: 'lineId', required: false },
      { name: 'toId', required: false },
    ]);
  });

  test("takes a response's fields from its zod schema", async () => {
    const { paths } = await server.getJson('/openapi.json');
    const { items } = paths['/predictions'].get.responses[200].content['application/json'].schema;
    expect(Object.keys(items.properties)).toEqual(Object.keys(predictionSchema.shape));
  });
});
