import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { promisify } from 'node:util';
import { waitUntil } from '../dev/wait-until';
import { createServerClient } from './server-client';

const PACKAGE_DIRECTORY = path.join(import.meta.dirname, '..');

export async function buildProductionServer() {
  await promisify(execFile)(process.execPath, ['--import', 'tsx', 'scripts/build.ts'], { cwd: PACKAGE_DIRECTORY });
}

/** Runs the production build on free loopback ports. It inherits no variable, so it cannot reach the real WMATA. */
export function spawnServer(environment: Record<string, string> & { WMATA_BASE_URL: string }) {
  const child = spawn(process.execPath, ['dist/main.js'], {
    cwd: PACKAGE_DIRECTORY,
    env: { PORT: '0', METRICS_PORT: '0', ...environment },
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', chunk => (output += chunk));
  const exitCode: Promise<number | null> = once(child, 'close').then(([code]) => code);

  return {
    exitCode,
    hasExited: () => child.exitCode !== null,
    /** The complete lines of standard output and standard error. */
    listOutputLines: () => output.split('\n').slice(0, -1),
    stop(signal: NodeJS.Signals) {
      child.kill(signal);
      return exitCode;
    },
  };
}

export type ServerProcess = Awaited<ReturnType<typeof startServerProcess>>;

/** Like `spawnServer`, and resolves once the server listens. */
export async function startServerProcess(environment: Parameters<typeof spawnServer>[0]) {
  const server = spawnServer(environment);
  const findListeningLine = () => server.listOutputLines().find(line => line.includes('"msg":"Listening"'));
  await waitUntil('the server listens', () => server.hasExited() || findListeningLine() !== undefined);

  const listeningLine = findListeningLine();
  if (!listeningLine) throw new Error(`The server exited: ${server.listOutputLines().join('\n')}`);
  return { ...server, ...createServerClient(JSON.parse(listeningLine)) };
}
