import { expect, onTestFinished, test } from 'vitest';
import { createPool } from '../../db/connection';
import { getDatabaseServerUrl } from '../../dev/database';
import { createLogger } from '../../monitoring/logger';

test('PostgreSQL cancels a pooled statement before pg stops waiting for it', async () => {
  const pool = createPool(getDatabaseServerUrl(), createLogger('silent'));
  onTestFinished(() => pool.end());

  expect((await pool.query('SHOW statement_timeout')).rows).toEqual([{ statement_timeout: '4s' }]);
});
