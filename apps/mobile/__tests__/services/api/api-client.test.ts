import { formatIsoTime } from '@pylon/core';
import { getTestTime, TEST_TIME } from '@pylon/core/test/builders';
import { network } from '@pylon/core/test/network-fixture';
import { createApiClient, type ApiClient } from '@/services/api/api-client';
import { createServerClock } from '@/services/api/server-clock';
import { createMemoryStorage } from '@/test/memory-storage';
import { buildPrediction } from '@/test/stub-builders';
import { startStubServer, type StubServer } from '@/test/stub-server';

let server: StubServer;

beforeEach(async () => {
  server = await startStubServer();
});

afterEach(async () => {
  jest.useRealTimers();
  await server.close();
});

function createClient(deviceTime = TEST_TIME) {
  const clock = createServerClock(createMemoryStorage(), () => deviceTime);
  const errorReporter = { reportError: jest.fn(), recordFailedRequest: jest.fn() };
  return { api: createApiClient({ apiUrl: server.url, clock, errorReporter }), clock, errorReporter };
}

test('a request without a response fails after 8 s', async () => {
  server.failures = { '/alerts': 'hang' };
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
  const { api, errorReporter } = createClient();
  const result = api.fetchAlerts().catch(error => error);

  await jest.advanceTimersByTimeAsync(7_999);
  expect(errorReporter.recordFailedRequest).not.toHaveBeenCalled();

  await jest.advanceTimersByTimeAsync(1);
  expect(await result).toMatchObject({ message: 'GET /alerts failed: no response', status: null });
});

test.each<[string, (api: ApiClient) => Promise<unknown>]>([
  ['stations', api => api.fetchStations()],
  ['lines', api => api.fetchLines()],
  ['timetable', api => api.fetchTimetable()],
  ['predictions', api => api.fetchArrivals(network, 'A01')],
  ['trains', api => api.fetchTrains(network, 'RD')],
  ['segments', api => api.fetchSegments('RD', 1)],
  ['outages', api => api.fetchOutages()],
  ['alerts', api => api.fetchAlerts()],
])('a body of /%s that does not match its schema is rejected', async (resource, fetchResource) => {
  Object.assign(server, { [resource]: [{ stationId: 'A01', lineId: 'RD', direction: 1 }] });

  await expect(fetchResource(createClient().api)).rejects.toThrow(
    `GET /${resource} failed: the response body does not match its schema`
  );
});

test('an empty station list is rejected', async () => {
  server.stations = [];

  await expect(createClient().api.fetchStations()).rejects.toThrow('does not match its schema');
});

test('an error status carries the explanation of the server', async () => {
  server.failures = { '/alerts': 400 };

  await expect(createClient().api.fetchAlerts()).rejects.toMatchObject({ status: 400, detail: 'Stub error 400' });
});

test('a server without a timetable gives null', async () => {
  expect(await createClient().api.fetchTimetable()).toBeNull();
});

test("a prediction's minutes count from the Date header, not from the phone's clock", async () => {
  server.predictions = [buildPrediction({ minutes: 4 })];

  const { items } = await createClient(getTestTime(6)).api.fetchArrivals(network, 'A01');

  expect(items).toMatchObject([{ arrivalTime: getTestTime(4) }]);
});

test('the observation time comes from the Feed-Observed-At header', async () => {
  server.headers = { 'Feed-Observed-At': formatIsoTime(getTestTime(-2)) };

  expect(await createClient().api.fetchAlerts()).toMatchObject({ observationTime: getTestTime(-2) });
});

test('a response sets the clock to its Date plus its Age', async () => {
  server.headers = { Age: '3' };
  const { api, clock } = createClient(getTestTime(6));

  await api.fetchAlerts();

  expect(clock.getTime()).toBe(TEST_TIME + 3_000);
});

test('a response that the phone may have cached for long does not set the clock', async () => {
  server.headers = { 'Cache-Control': 'public, max-age=3600' };
  const { api, clock } = createClient(getTestTime(30));

  await api.fetchStations();

  expect(clock.getTime()).toBe(getTestTime(30));
});

test('a failed request is recorded without its station or device id', async () => {
  server.failures = { '*': 500 };
  const { api, errorReporter } = createClient();

  await expect(api.fetchArrivals(network, 'A01')).rejects.toThrow();
  await expect(api.unregisterDevice(crypto.randomUUID())).rejects.toThrow();

  expect(errorReporter.recordFailedRequest.mock.calls.flat()).toEqual([
    { method: 'GET', endpoint: '/predictions', status: 500 },
    { method: 'DELETE', endpoint: '/devices', status: 500 },
  ]);
});
