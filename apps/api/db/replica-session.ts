import type { Logger } from 'pino';
import type { SharedState } from '../ingestion/state-store';
import { openConnection, QUERY_TIMEOUTS } from './connection';
import { DOCUMENT_FORMATS, type DocumentName } from './document-formats';
import { readDocuments, writeDocuments } from './documents';

/** "PYLN" in ASCII. Advisory locks are scoped to one database. */
const POLLER_LOCK_KEY = 0x50594c4e;

/**
 * PostgreSQL ends the session, and so releases its lock, after 10 s without a query or a keepalive response.
 * Otherwise a frozen process would keep the lock forever, and an unreachable host for hours.
 */
const SESSION_TIMEOUTS_SQL = `
  SET idle_session_timeout = '10s';
  SET tcp_keepalives_idle = '5s';
  SET tcp_keepalives_interval = '1s';
  SET tcp_keepalives_count = 5`;

/** The documents from which requests are answered. Only the poller needs the others. */
const SERVED_DOCUMENT_NAMES: DocumentName[] = ['gtfs', 'forecast', 'alerts', 'outages'];

/** One connection both holds the poller lock and writes, so a replica that has lost the lock cannot write. */
export interface ReplicaSession {
  hasLock(): boolean;
  /** Resolves to the whole stored state if the lock was free, and otherwise to undefined. */
  tryAcquireLock(): Promise<SharedState | undefined>;
  /** Reads the served documents that have changed since the previous call. */
  readChanges(): Promise<SharedState>;
  /** Writes the changed fields of `state`, if any, and then sends the followers a heartbeat. */
  writeState(state: SharedState): Promise<void>;
  /** Releases the lock. */
  close(): Promise<void>;
}

export async function openReplicaSession(
  databaseUrl: string,
  logger: Logger,
  onHeartbeat: () => void
): Promise<ReplicaSession> {
  const client = await openConnection({ ...QUERY_TIMEOUTS, connectionString: databaseUrl });
  try {
    await client.query(SESSION_TIMEOUTS_SQL);
    await client.query('LISTEN poller_heartbeat');
  } catch (error) {
    await client.end();
    throw error;
  }

  let hasLock = false;
  let readRevision = 0;
  let storedState: SharedState = {};

  // PostgreSQL also delivers a notification to the session that sent it.
  client.on('notification', () => {
    if (!hasLock) onHeartbeat();
  });

  return {
    hasLock: () => hasLock,

    async tryAcquireLock() {
      const { rowCount } = await client.query('SELECT 1 WHERE pg_try_advisory_lock($1)', [POLLER_LOCK_KEY]);
      hasLock = rowCount === 1;
      if (!hasLock) return undefined;

      const names = DOCUMENT_FORMATS.map(format => format.name);
      storedState = (await readDocuments(client, { names, revision: 0 }, logger)).changes;
      return storedState;
    },

    async readChanges() {
      const result = await readDocuments(client, { names: SERVED_DOCUMENT_NAMES, revision: readRevision }, logger);
      readRevision = result.revision;
      return result.changes;
    },

    async writeState(state) {
      await writeDocuments(client, state, storedState);
      storedState = state;
      await client.query('NOTIFY poller_heartbeat');
    },

    close: () => client.end(),
  };
}
