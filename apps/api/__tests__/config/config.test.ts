import { expect, test } from 'vitest';
import { parseProductionConfig } from '../../config/config';

const REQUIRED_VARIABLES = { DATABASE_URL: 'postgres://pylon:secret@localhost/pylon', WMATA_API_KEY: 'key' };

function parseVariables(variables) {
  return parseProductionConfig({ ...REQUIRED_VARIABLES, ...variables });
}

test('listens on loopback and trusts no proxy by default', () => {
  expect(parseVariables({})).toMatchObject({ host: '127.0.0.1', metricsHost: '127.0.0.1', trustProxy: 0 });
});

test('names every missing variable in one error', () => {
  expect(() => parseProductionConfig({})).toThrow(/DATABASE_URL.*WMATA_API_KEY/);
});

test.each([
  ['DATABASE_URL', 'mysql://localhost/pylon'],
  ['DATABASE_URL', 'localhost:5432'],
  ['WMATA_API_KEY', '  '],
  ['WMATA_BASE_URL', 'localhost'],
  ['HOST', 'http://localhost'],
  ['PORT', '65536'],
  ['PORT', '80.5'],
  ['METRICS_HOST', 'two words'],
  ['METRICS_PORT', '-1'],
  ['LOG_LEVEL', 'verbose'],
  ['TRUST_PROXY', 'true'],
  ['TRUST_PROXY', '10.0.0.0/33'],
  ['TRUST_PROXY', '0.0.0.0/0'],
  ['RATE_LIMIT_PER_MINUTE', '0'],
])('rejects %s=%s and names the variable', (name, value) => {
  expect(() => parseVariables({ [name]: value })).toThrow(` ${name}: `);
});

test.each(['DATABASE_URL', 'WMATA_API_KEY'])('does not quote the invalid value of %s', name => {
  const expectedError = expect.objectContaining({ message: expect.not.stringContaining('secret') });
  expect(() => parseVariables({ [name]: 'my secret' })).toThrow(expectedError);
});

test('ignores letter case and surrounding spaces', () => {
  expect(parseVariables({ LOG_LEVEL: 'WARN', PORT: ' 8080\r' })).toMatchObject({ logLevel: 'warn', port: 8080 });
});

test('reads an empty variable as unset', () => {
  expect(parseVariables({ PORT: '' }).port).toBe(3000);
});

test.each([
  ['2', 2],
  ['Loopback, 10.0.0.0/8', ['loopback', '10.0.0.0/8']],
])('reads TRUST_PROXY=%s', (value, expectedSetting) => {
  expect(parseVariables({ TRUST_PROXY: value }).trustProxy).toEqual(expectedSetting);
});
