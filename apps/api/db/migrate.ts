import path from 'node:path';
import { runner } from 'node-pg-migrate';
import type { Logger } from 'pino';
import { withConnection } from './connection';

/** The build copies this directory next to the bundle. */
export const MIGRATIONS_DIRECTORY = path.join(import.meta.dirname, 'migrations');

/** Applies the pending migrations. An advisory lock serializes the replicas that start together. */
export async function applyMigrations(databaseUrl: string, logger: Logger): Promise<void> {
  const migrations = await withConnection(databaseUrl, client =>
    runner({
      dbClient: client,
      dir: MIGRATIONS_DIRECTORY,
      direction: 'up',
      migrationsTable: 'pgmigrations',
      advisoryLockMode: 'wait',
      log: message => logger.debug(message),
    })
  );
  for (const { name } of migrations) logger.info({ migration: name }, 'Applied migration');
}
