import type { Clock } from '../clock';
import { parseServerConfig } from '../config/config';
import { createLogger } from '../monitoring/logger';
import { startServer, type RunningServer } from '../server';
import { corsMiddleware } from './cors';
import { createTemporaryDatabase } from './database';
import { createSimulatedFeed } from './simulation/simulated-feed';
import { seedSimulatedHistory } from './simulation/simulated-history';
import { waitUntilLive } from './wait-until';

interface SimulatedServerOptions {
  /** By default, a free port. */
  port?: number;
  clock?: Clock;
}

export interface SimulatedServer {
  url: string;
  /** Stops the server and drops its database. */
  close: () => Promise<void>;
}

/** Starts the server in this process, on loopback and a temporary database. Resolves once it serves live trains. */
export async function startSimulatedServer(options: SimulatedServerOptions = {}): Promise<SimulatedServer> {
  const { port = 0, clock = Date.now } = options;
  const database = await createTemporaryDatabase();
  const logger = createLogger('error');
  let server: RunningServer | undefined;

  async function close(): Promise<void> {
    await server?.close();
    await database.drop();
  }

  try {
    await seedSimulatedHistory(database.url, clock(), logger);
    server = await startServer({
      config: { ...parseServerConfig({ DATABASE_URL: database.url }), port, metricsPort: 0 },
      feed: createSimulatedFeed({ clock }),
      clock,
      logger,
      middleware: corsMiddleware,
    });
    const url = `http://127.0.0.1:${server.port}`;
    await waitUntilLive(url);
    return { url, close };
  } catch (error) {
    await close();
    throw error;
  }
}
