import { once } from 'node:events';
import { createLogger } from './monitoring/logger';
import type { RunningServer } from './server';

/** Runs a server until SIGINT or SIGTERM and then ends the process. A failure is logged once, with exit code 1. */
export async function runUntilTerminated(startServer: () => Promise<RunningServer>): Promise<never> {
  try {
    const server = await startServer();
    await Promise.race([once(process, 'SIGINT'), once(process, 'SIGTERM')]);
    await server.close();
    // A request to WMATA may still be in flight, and its result would be discarded.
    process.exit(0);
  } catch (error) {
    createLogger('fatal').fatal({ err: error });
    process.exit(1);
  }
}
