// Runs the development server, Expo for the phone and the browser preview, until any of them exits.
import { spawn, type SpawnOptions } from 'node:child_process';
import { createRequire } from 'node:module';
import path from 'node:path';
import { parseServerConfig } from '@pylon/api/config/config';
import { loadDevelopmentEnvironment } from '@pylon/api/dev/environment';
import { runCommand } from '@pylon/api/scripts/command-line';
import type * as LanNetwork from 'lan-network';
import { EXPO_CLI_FILE, MOBILE_DIRECTORY } from './expo-cli';

// Expo finds its own address with this package, which has no ES module entry point.
const { lanNetwork } = createRequire(import.meta.url)('lan-network') as typeof LanNetwork;

const SERVER_ENTRY_FILE = path.join(import.meta.dirname, '../apps/api/dev/main.ts');
const PREVIEW_PORT = '8082';

function startNodeProcess(nodeArguments: string[], options: SpawnOptions): void {
  const child = spawn(process.execPath, nodeArguments, options);
  child.on('exit', exitCode => process.exit(exitCode ?? 1));
  process.on('exit', () => child.kill());
}

async function startDevelopment(): Promise<void> {
  const environment = loadDevelopmentEnvironment();
  const { port } = parseServerConfig(environment);
  const { address: lanAddress } = await lanNetwork({ noDhcp: true });
  const phoneApiUrl = environment.EXPO_PUBLIC_API_URL ?? `http://${lanAddress}:${port}`;
  const previewApiUrl = environment.EXPO_PUBLIC_API_URL ?? `http://localhost:${port}`;

  startNodeProcess(['--import', 'tsx', SERVER_ENTRY_FILE], { stdio: ['ignore', 'inherit', 'inherit'] });

  startNodeProcess([EXPO_CLI_FILE, 'start', 'dev', '--localhost', '--port', PREVIEW_PORT], {
    cwd: MOBILE_DIRECTORY,
    env: { ...environment, EXPO_PUBLIC_API_URL: previewApiUrl },
    stdio: ['ignore', 'ignore', 'inherit'],
  });

  // Expo prints its QR code and reads its shortcut keys only when it has the terminal.
  startNodeProcess([EXPO_CLI_FILE, 'start'], {
    cwd: MOBILE_DIRECTORY,
    env: { ...environment, EXPO_PUBLIC_API_URL: phoneApiUrl },
    stdio: 'inherit',
  });

  console.log(`Browser preview: http://localhost:${PREVIEW_PORT}`);
  console.log(`API for the phone: ${phoneApiUrl}`);
}

// A signal's default action skips the `exit` listeners, which stop the child processes.
process.on('SIGINT', () => process.exit());
process.on('SIGTERM', () => process.exit());

await runCommand(startDevelopment);
