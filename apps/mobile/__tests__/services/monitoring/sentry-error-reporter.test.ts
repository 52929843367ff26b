import { addBreadcrumb, flush } from '@sentry/react-native';
import { createSentryErrorReporter } from '@/services/monitoring/sentry-error-reporter';

// Loading the SDK starts an interval, which would keep the Jest worker alive.
jest.mock('@sentry/react-native', () => {
  jest.useFakeTimers();
  const sdk = jest.requireActual('@sentry/react-native');
  jest.useRealTimers();
  return sdk;
});

const DEVICE_ID = '6f1d2c3b-9a4e-4b7f-8c5d-0e1f2a3b4c5d';
const RIDER_TEXT = `Home to Work: Vienna (K08), device ${DEVICE_ID}`;
const RIDER_DATA_PATTERN = new RegExp(`Home to Work|Vienna|K08|${DEVICE_ID}`);

// The real SDK runs as in a release build. Only its last step, the HTTP request, is replaced.
const fetchMock = jest.fn();
Object.assign(globalThis, { __DEV__: false, fetch: fetchMock });
const errorReporter = createSentryErrorReporter('http://key@127.0.0.1/1');

beforeEach(() => {
  fetchMock.mockReset().mockResolvedValue({ status: 200, headers: new Map() });
});

/** Returns the text of the only envelope sent: its headers and its event, one JSON document a line. */
async function getSentEnvelope(): Promise<string> {
  await flush();
  expect(fetchMock).toHaveBeenCalledTimes(1);
  return fetchMock.mock.calls[0][1].body;
}

async function getSentEvent() {
  return JSON.parse((await getSentEnvelope()).split('\n').at(-1)!);
}

test.each([
  ['an error', new Error(RIDER_TEXT)],
  ["an error's cause", new TypeError('Wrapper', { cause: new Error(RIDER_TEXT) })],
  ['a thrown string', RIDER_TEXT],
  ['a thrown object', { name: 'Home to Work', originId: 'K08', deviceId: DEVICE_ID }],
])('no station, favorite name or device id in %s is sent', async (_, error) => {
  errorReporter.reportError(error);

  expect(await getSentEnvelope()).not.toMatch(RIDER_DATA_PATTERN);
});

test('an event has the type and the stack trace of its error', async () => {
  errorReporter.reportError(new RangeError('Index 3 is out of range'));

  const [exception] = (await getSentEvent()).exception.values;
  expect(exception.type).toBe('RangeError');
  expect(exception.stacktrace.frames).not.toHaveLength(0);
});

test('an event identifies neither the user nor the address of the phone', async () => {
  errorReporter.reportError(new Error('Failure'));

  const event = await getSentEvent();
  expect(event.user).toBeUndefined();
  expect(event.contexts.device).toBeUndefined();
  expect(event.sdk.settings.infer_ip).toBe('never');
});

test('failed requests are the only breadcrumbs', async () => {
  const request = { method: 'GET', endpoint: '/predictions', status: 503 };
  addBreadcrumb({ category: 'xhr', data: { url: '/predictions?stationId=K08' } });
  errorReporter.recordFailedRequest(request);

  errorReporter.reportError(new Error('Failure'));

  expect((await getSentEvent()).breadcrumbs).toMatchObject([{ category: 'failed-request', data: request }]);
});
