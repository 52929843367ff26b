import { spawnSync } from 'node:child_process';
import path from 'node:path';
import { expect, test } from 'vitest';

test('the development command stops at an invalid variable and names it', () => {
  const result = spawnSync(process.execPath, ['--import', 'tsx', 'scripts/dev.ts'], {
    cwd: path.join(import.meta.dirname, '..'),
    env: { ...process.env, PORT: 'abc' },
    encoding: 'utf8',
  });

  expect(result).toMatchObject({ status: 1, stderr: expect.stringContaining('PORT: expected an integer') });
});
