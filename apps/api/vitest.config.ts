import { defineConfig } from 'vitest/config';

/** Tests that start processes or import the real GTFS feed take several times longer on a loaded machine. */
const TIMEOUT_MS = 120_000;

export default defineConfig({
  test: {
    include: ['__tests__/**/*.test.ts'],
    globalSetup: 'test/check-database.ts',
    // No test mocks a module, so the files of a worker can share the imports, which take a second to load.
    isolate: false,
    // The default leaves one core unused, which on two cores means a single worker.
    maxWorkers: 2,
    testTimeout: TIMEOUT_MS,
    hookTimeout: TIMEOUT_MS,
    expect: { poll: { interval: 20, timeout: TIMEOUT_MS / 2 } },
  },
});
