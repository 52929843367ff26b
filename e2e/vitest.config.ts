import path from 'node:path';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  resolve: { alias: { '@': path.resolve(import.meta.dirname, '../apps/mobile') } },
  // The browser test exports the app in a hook, which takes minutes on a slow machine with an empty bundler cache.
  test: { testTimeout: 120_000, hookTimeout: 600_000 },
});
