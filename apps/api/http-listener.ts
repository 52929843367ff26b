import { once } from 'node:events';
import { createServer } from 'node:http';
import { SECOND_MS } from '@pylon/core';
import type { Express } from 'express';

/** Longer than the usual 60 s of load balancers, so that they never reuse a connection that is being closed. */
const KEEP_ALIVE_TIMEOUT_MS = 65 * SECOND_MS;

/** Within the 10 s that container runtimes allow between SIGTERM and SIGKILL. */
const DRAIN_TIMEOUT_MS = 5 * SECOND_MS;

const IDLE_CHECK_INTERVAL_MS = 100;

export interface HttpListener {
  port: number;
  /** Stops accepting connections and waits for the requests in progress. */
  close(): Promise<void>;
}

/** Port 0 selects a free port. */
export async function startHttpListener(app: Express, host: string, port: number): Promise<HttpListener> {
  const server = createServer({ keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS }, app).listen(port, host);
  await once(server, 'listening');
  const address = server.address();
  if (!address || typeof address === 'string') throw new Error(`${host}:${port} is not a TCP address`);

  return {
    port: address.port,
    async close() {
      // `server.close` ends only the connections that are idle at this instant. The others would stay in use.
      server.prependListener('request', (_request, response) => response.setHeader('Connection', 'close'));
      const idleTimer = setInterval(() => server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
      const drainTimer = setTimeout(() => server.closeAllConnections(), DRAIN_TIMEOUT_MS);
      await once(server.close(), 'close');
      clearInterval(idleTimer);
      clearTimeout(drainTimer);
    },
  };
}
