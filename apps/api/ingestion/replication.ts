import { SECOND_MS } from '@pylon/core';
import pg from 'pg';
import type { Logger } from 'pino';
import type { Clock } from '../clock';
import { openReplicaSession, type ReplicaSession } from '../db/replica-session';
import { startTaskLoop } from '../task-loop';
import type { Poller } from './poller';
import type { StateStore } from './state-store';

/** Outlasts a failover or a restart of PostgreSQL, and ends well before the last forecast becomes stale. */
const HEARTBEAT_TIMEOUT_MS = 15 * SECOND_MS;

/**
 * After an outage of PostgreSQL, only the replica that kept polling has the current train ids.
 * The others skip this many elections, which is longer than it needs to reconnect.
 */
const SKIPPED_ELECTION_COUNT = 7;

interface ReplicationOptions {
  databaseUrl: string;
  store: StateStore;
  /** The interval between elections and heartbeats. Changes are passed on without waiting for it. */
  intervalMs: number;
  startPoller: (store: StateStore) => Poller;
  clock: Clock;
  logger: Logger;
}

export interface Replication {
  isPoller: () => boolean;
  /** Whether `store` is being kept current, by this replica's poller or by another's. */
  isReceivingUpdates: () => boolean;
  /** Stores the final state and releases the lock. */
  stop: () => Promise<void>;
}

/**
 * Keeps `store` current. The replica that holds the lock polls and writes its state; the others read it.
 * A poller that loses its connection continues until it finds that another replica holds the lock.
 */
export function startReplication(options: ReplicationOptions): Replication {
  const { databaseUrl, store, intervalMs, startPoller, clock, logger } = options;
  let session: ReplicaSession | undefined;
  let poller: Poller | undefined;
  let heartbeatTime = clock();
  let isFailing = false;
  let electionsToSkip = 0;

  const pollerStore: StateStore = {
    getState: store.getState,
    updateState(changes) {
      store.updateState(changes);
      loop.skipDelay();
    },
  };

  async function runElection(session: ReplicaSession): Promise<void> {
    const storedState = await session.tryAcquireLock();
    if (storedState && !poller) {
      logger.info('Elected as the poller');
      store.updateState(storedState);
      poller = startPoller(pollerStore);
    } else if (!storedState && poller) {
      logger.warn('Stopped polling because another replica holds the lock');
      poller.stop();
      poller = undefined;
    }
  }

  function handleHeartbeat(): void {
    heartbeatTime = clock();
    loop.skipDelay();
  }

  async function synchronizeState(): Promise<void> {
    session ??= await openReplicaSession(databaseUrl, logger, handleHeartbeat);
    if (electionsToSkip > 0) electionsToSkip -= 1;
    else if (!session.hasLock()) await runElection(session);

    if (session.hasLock()) await session.writeState(store.getState());
    else store.updateState(await session.readChanges());

    if (isFailing) logger.info('Replication through PostgreSQL resumed');
    isFailing = false;
  }

  async function handleFailure(error: unknown): Promise<void> {
    if (!isFailing) logger.error({ err: error }, 'Replication through PostgreSQL failed');
    isFailing = true;
    // A full or read-only database rejects every replica's writes. If the lock were released, all would start to poll.
    if (error instanceof pg.DatabaseError && poller && session?.hasLock()) return;

    electionsToSkip = poller ? 0 : SKIPPED_ELECTION_COUNT;
    await session?.close();
    session = undefined;
  }

  const loop = startTaskLoop(async () => {
    await synchronizeState().catch(handleFailure);
    return intervalMs;
  });

  return {
    isPoller: () => poller !== undefined,
    isReceivingUpdates: () => poller !== undefined || clock() - heartbeatTime <= HEARTBEAT_TIMEOUT_MS,
    async stop() {
      await loop.stop();
      poller?.stop();
      if (session?.hasLock()) await session.writeState(store.getState()).catch(handleFailure);
      await session?.close();
    },
  };
}
