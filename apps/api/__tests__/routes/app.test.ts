import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { afterAll, describe, expect, test } from 'vitest';
import { createDeployment } from '../../test/deployment';
import { buildRegistration } from '../../test/server-fixtures';

const deployment = await createDeployment();
afterAll(deployment.close);
const server = await deployment.startLiveReplica({ environment: { TRUST_PROXY: '1' } });

describe('defaults', () => {
  test.each(['/lines', '/unknown'])('%s has the security headers', async path => {
    const response = await server.sendRequest(path);
    expect(Object.fromEntries(response.headers)).toMatchObject({
      'content-security-policy': "default-src 'none';frame-ancestors 'none'",
      'strict-transport-security': expect.stringContaining('max-age='),
      'x-content-type-options': 'nosniff',
    });
  });

  test.each(['X-Powered-By', 'Access-Control-Allow-Origin'])('responses have no %s header', async name => {
    expect(await server.getHeader('/lines', name)).toBeNull();
  });

  test.each(['/', '/metrics'])('%s is a 404 problem on the public port', async path => {
    expect(await server.getJson(path)).toMatchObject({ title: 'Not Found', status: 404 });
  });

  test('an unexpected error is logged, and its response has no message or stack trace', async () => {
    const replica = await deployment.startReplica({ middleware: () => Promise.reject(new Error('Internal detail')) });

    const detail = 'The server failed to answer the request';
    expect(await replica.getJson('/lines')).toEqual({ title: 'Internal Server Error', status: 500, detail });
    expect(replica.listLogEntries().find(entry => entry.level === 'error').err.message).toBe('Internal detail');
  });
});

describe('rate limit', () => {
  function startLimitedReplica(limit, environment = {}) {
    return deployment.startReplica({ environment: { RATE_LIMIT_PER_MINUTE: String(limit), ...environment } });
  }

  /** Sends one request for each `X-Forwarded-For` value. */
  async function listStatuses(replica, forwardedAddresses) {
    const statuses = [];
    for (const address of forwardedAddresses) {
      const init = { method: 'HEAD', headers: { 'X-Forwarded-For': address } };
      statuses.push((await replica.sendRequest('/openapi.json', init)).status);
    }
    return statuses;
  }

  test('answers 429 with Retry-After beyond the limit', async () => {
    const replica = await startLimitedReplica(1);
    await replica.getStatus('/openapi.json');

    const response = await replica.sendRequest('/openapi.json');
    expect([response.status, response.headers.get('Retry-After')]).toEqual([429, '60']);
  });

  test('ignores X-Forwarded-For without TRUST_PROXY', async () => {
    const replica = await startLimitedReplica(1);
    expect(await listStatuses(replica, ['192.0.2.1', '192.0.2.2'])).toEqual([200, 429]);
  });

  test('counts by the address that the trusted proxy appended', async () => {
    const replica = await startLimitedReplica(1, { TRUST_PROXY: '1' });
    expect(await listStatuses(replica, ['192.0.2.1', '192.0.2.2', '192.0.2.3, 192.0.2.1'])).toEqual([200, 200, 429]);
  });

  test('does not apply to health checks', async () => {
    const replica = await startLimitedReplica(1);
    await replica.getStatus('/openapi.json');
    expect(await replica.getStatus('/health/live')).toBe(200);
  });

  test('allows registrations a twentieth of the limit', async () => {
    const replica = await startLimitedReplica(20);
    const firstResponse = await replica.putDevice(randomUUID(), buildRegistration());
    const secondResponse = await replica.putDevice(randomUUID(), buildRegistration());
    expect([firstResponse.status, secondResponse.status]).toEqual([204, 429]);
  });
});

describe('malformed input causes no server error', () => {
  const unicodeText = fc.string({ unit: 'binary' });
  const parameterValue = fc.oneof(
    fc.constantFrom('A01', 'C01', 'N12', 'RD', 'SV', '1', '', '%', '%00', '%E0%A4', '__proto__', 'constructor'),
    unicodeText.map(encodeURIComponent)
  );

  function assertNoServerError(requests) {
    const property = fc.asyncProperty(requests, async ({ path, ...init }) => {
      const response = await server.sendRequest(path, init);
      await response.arrayBuffer();
      expect(response.status).toBeLessThan(500);
      expect(response.status).not.toBe(429);
    });
    return fc.assert(property, { seed: 1, numRuns: 100 });
  }

  test('in a query', async () => {
    const route = fc.constantFrom('/predictions?', '/predictions?stationId=A01&', '/trains?', '/segments?');
    const name = fc.constantFrom('stationId', 'lineId', 'toId', 'direction', 'lineId[]', '__proto__');
    const query = fc.array(
      fc.tuple(name, parameterValue).map(pair => pair.join('=')),
      { maxLength: 3 }
    );
    const path = fc.tuple(route, query).map(([prefix, pairs]) => prefix + pairs.join('&'));
    await assertNoServerError(fc.record({ path }));
  });

  test('in a path', async () => {
    const path = fc.tuple(fc.constantFrom('/', '/devices/', '/trains/'), parameterValue).map(parts => parts.join(''));
    await assertNoServerError(fc.record({ path, method: fc.constantFrom('GET', 'PUT', 'POST', 'DELETE', 'OPTIONS') }));
  });

  test('in a body', async () => {
    const field = fc.oneof(fc.jsonValue(), unicodeText, fc.uuid());
    const registration = fc.record({ pushToken: field, sessionId: field }).map(value => JSON.stringify(value));
    const body = fc.oneof(registration, fc.json(), fc.uint8Array());
    await assertNoServerError(body.map(body => ({ path: `/devices/${randomUUID()}`, method: 'PUT', body })));
  });

  test('in a header', async () => {
    const name = fc.constantFrom(
      'Accept-Encoding',
      'Content-Encoding',
      'Content-Type',
      'If-None-Match',
      'X-Forwarded-For'
    );
    const value = fc.oneof(fc.constantFrom('gzip', 'br', '*', 'text/plain; charset=utf-99'), fc.ipV6(), fc.string());
    const request = fc.constantFrom(
      { path: '/trains' },
      { path: `/devices/${randomUUID()}`, method: 'PUT', body: JSON.stringify(buildRegistration()) }
    );
    const headers = fc.dictionary(name, value, { maxKeys: 2 });
    await assertNoServerError(fc.tuple(request, headers).map(([init, headers]) => ({ ...init, headers })));
  });
});
