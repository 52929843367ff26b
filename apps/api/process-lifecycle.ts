import { once } from 'node:events';
import { setTimeout } from 'node:timers/promises';
import { SECOND_MS } from '@pylon/core';
import { ConfigurationError } from './config/configuration-error';
import { createLogger } from './monitoring/logger';
import type { RunningServer } from './server';

/** pg waits indefinitely for an unreachable PostgreSQL to acknowledge the end of a connection. */
const SHUTDOWN_TIMEOUT_MS = 8 * SECOND_MS;

/** Runs a server until SIGINT or SIGTERM and then ends the process. A failure is logged once, with exit code 1. */
export async function runUntilTerminated(startServer: () => Promise<RunningServer>): Promise<never> {
  try {
    const server = await startServer();
    await Promise.race([once(process, 'SIGINT'), once(process, 'SIGTERM')]);
    await Promise.race([server.close(), setTimeout(SHUTDOWN_TIMEOUT_MS)]);
    // A request to WMATA may still be in flight, and its result would be discarded.
    process.exit(0);
  } catch (error) {
    createLogger('fatal').fatal(error instanceof ConfigurationError ? error.message : error);
    process.exit(1);
  }
}
