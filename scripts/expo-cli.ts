import { createRequire } from 'node:module';
import path from 'node:path';

export const MOBILE_DIRECTORY = path.join(import.meta.dirname, '../apps/mobile');

/** Running this file with Node.js, and not through `npx`, leaves no intermediate process that a signal would miss. */
export const EXPO_CLI_FILE = createRequire(import.meta.url).resolve('expo/bin/cli');
