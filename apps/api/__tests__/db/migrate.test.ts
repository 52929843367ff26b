import { expect } from 'vitest';
import { applyMigrations } from '../../db/migrate';
import { createLogger } from '../../monitoring/logger';
import { test } from '../../test/server-fixtures';

const logger = createLogger('silent');

test('applies each migration once when replicas start together', async ({ deployment }) => {
  await Promise.all([1, 2, 3].map(() => applyMigrations(deployment.databaseUrl, logger)));

  expect(await deployment.queryRows('SELECT name FROM pgmigrations ORDER BY id')).toEqual([
    { name: '0001_create_device_registrations' },
    { name: '0002_create_documents' },
  ]);
});

test('keeps the stored rows at a later start', async ({ deployment }) => {
  await applyMigrations(deployment.databaseUrl, logger);
  await deployment.queryRows(`INSERT INTO device_registrations VALUES (gen_random_uuid(), 'token', NULL, now())`);

  await applyMigrations(deployment.databaseUrl, logger);

  expect(await deployment.queryRows('SELECT push_token FROM device_registrations')).toEqual([{ push_token: 'token' }]);
});

test('lets the previous release start after a newer one has migrated', async ({ deployment }) => {
  await applyMigrations(deployment.databaseUrl, logger);
  await deployment.queryRows(`INSERT INTO pgmigrations (name, run_on) VALUES ('9999_newer_release', now())`);

  await expect(applyMigrations(deployment.databaseUrl, logger)).resolves.toBeUndefined();
});
