import { randomBytes } from 'node:crypto';
import pg from 'pg';
import { parseServerConfig } from '../config/config';
import { withConnection } from '../db/connection';
import { loadDevelopmentEnvironment } from './environment';

interface TemporaryDatabase {
  url: string;
  drop: () => Promise<void>;
}

export function getDatabaseServerUrl(): string {
  return parseServerConfig(loadDevelopmentEnvironment()).databaseUrl;
}

/** Creates the database `name` on the server in `DATABASE_URL` unless it exists, and returns its URL. */
export async function ensureDatabase(name: string): Promise<string> {
  const serverUrl = getDatabaseServerUrl();
  await withConnection(serverUrl, async client => {
    const { rowCount } = await client.query('SELECT 1 FROM pg_database WHERE datname = $1', [name]);
    if (rowCount === 0) await client.query(`CREATE DATABASE ${pg.escapeIdentifier(name)}`);
  });
  const url = new URL(serverUrl);
  url.pathname = name;
  return url.href;
}

/** Creates an empty database with a unique name. */
export async function createTemporaryDatabase(): Promise<TemporaryDatabase> {
  const name = `pylon_temporary_${randomBytes(8).toString('hex')}`;
  return {
    url: await ensureDatabase(name),
    async drop() {
      const sql = `DROP DATABASE ${pg.escapeIdentifier(name)} WITH (FORCE)`;
      await withConnection(getDatabaseServerUrl(), client => client.query(sql));
    },
  };
}
