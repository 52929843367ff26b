import { spawn } from 'node:child_process';
import { createInterface } from 'node:readline';
import { EXPO_CLI_FILE, MOBILE_DIRECTORY } from '../expo-cli';

/** No file watcher, no prompt and no request to Expo's servers. */
const UNATTENDED_ENVIRONMENT = { CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' };

export interface Bundler {
  url: string;
  close: () => void;
}

/** Serves the app's development entry point on a free loopback port, with `apiUrl` as its server. */
export async function startBundler(apiUrl: string): Promise<Bundler> {
  const child = spawn(process.execPath, [EXPO_CLI_FILE, 'start', 'dev', '--localhost', '--port', '0'], {
    cwd: MOBILE_DIRECTORY,
    env: { ...process.env, ...UNATTENDED_ENVIRONMENT, NODE_ENV: 'development', EXPO_PUBLIC_API_URL: apiUrl },
    stdio: ['ignore', 'pipe', 'inherit'],
  });

  for await (const line of createInterface({ input: child.stdout })) {
    const [url] = /http:\/\/localhost:\d+/.exec(line) ?? [];
    if (url) return { url, close: () => child.kill() };
  }
  throw new Error('Expo exited before it printed the URL of the preview');
}
