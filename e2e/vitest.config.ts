import path from 'node:path';
import { defineConfig } from 'vitest/config';

/** The browser test bundles the app, which takes minutes on a slow machine with an empty bundler cache. */
const TIMEOUT_MS = 600_000;

export default defineConfig({
  resolve: { alias: { '@': path.resolve(import.meta.dirname, '../apps/mobile') } },
  test: { testTimeout: TIMEOUT_MS, hookTimeout: TIMEOUT_MS },
});
