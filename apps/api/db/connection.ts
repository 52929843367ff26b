import { SECOND_MS } from '@pylon/core';
import pg from 'pg';
import type { Logger } from 'pino';
import { ConfigurationError, describeSystemError } from '../config/configuration-error';

/** Below the app's request timeout of 8 s, so that a rider gets a 503 response when PostgreSQL does not answer. */
const DATABASE_TIMEOUT_MS = 5 * SECOND_MS;

/**
 * `query_timeout` only stops pg from waiting. Without `statement_timeout`, each blocked statement would keep a
 * PostgreSQL connection after pg has replaced it.
 */
export const QUERY_TIMEOUTS: pg.ClientConfig = {
  statement_timeout: DATABASE_TIMEOUT_MS - SECOND_MS,
  query_timeout: DATABASE_TIMEOUT_MS,
};

const BASE_CONFIG: pg.ClientConfig = { application_name: 'pylon', connectionTimeoutMillis: DATABASE_TIMEOUT_MS };

export async function openConnection(config: pg.ClientConfig): Promise<pg.Client> {
  const client = new pg.Client({ ...BASE_CONFIG, ...config });
  // An unhandled 'error' event would end the process. The same failure rejects the current or the next query.
  client.on('error', () => {});
  try {
    await client.connect();
    return client;
  } catch (error) {
    const address = `${client.host}:${client.port}`;
    const reason = describeSystemError(error);
    throw new ConfigurationError(
      `Cannot connect to PostgreSQL at ${address} (${reason}). Start it or correct DATABASE_URL.`
    );
  }
}

/** Runs `operation` on a connection of its own, which has no query timeout. */
export async function withConnection<Result>(
  databaseUrl: string,
  operation: (client: pg.Client) => Promise<Result>
): Promise<Result> {
  const client = await openConnection({ connectionString: databaseUrl });
  try {
    return await operation(client);
  } finally {
    await client.end();
  }
}

export function createPool(databaseUrl: string, logger: Logger): pg.Pool {
  const pool = new pg.Pool({ ...BASE_CONFIG, ...QUERY_TIMEOUTS, connectionString: databaseUrl });
  pool.on('error', error => logger.warn({ err: error }, 'Idle PostgreSQL connection failed'));
  return pool;
}
