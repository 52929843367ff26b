import path from 'node:path';
import dotenv from 'dotenv';
import { normalizeEnvironment } from '../config/config';

const ENV_FILE = path.join(import.meta.dirname, '../../../.env');

const DEFAULTS = {
  DATABASE_URL: 'postgres://postgres:postgres@localhost:5432/postgres',
  // Every interface, so that a phone on the same network can connect.
  HOST: '0.0.0.0',
  // The line that each poll logs would scroll Expo's QR code off the terminal.
  LOG_LEVEL: 'warn',
};

/** Merges, in rising precedence, the development defaults, the repository's `.env` file and the process's variables. */
export function loadDevelopmentEnvironment(): Record<string, string> {
  const { parsed = {} } = dotenv.config({ path: ENV_FILE, processEnv: {}, quiet: true });
  return { ...DEFAULTS, ...normalizeEnvironment(parsed), ...normalizeEnvironment(process.env) };
}
