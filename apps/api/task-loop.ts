export interface TaskLoop {
  /** Starts the next run now, or as soon as the current run ends. */
  skipDelay(): void;
  /** Resolves when the current run has ended. */
  stop(): Promise<void>;
}

/**
 * Runs `runTask` now and then repeatedly, never concurrently.
 * `runTask` handles its own errors and resolves to the milliseconds to wait before the next run.
 */
export function startTaskLoop(runTask: () => Promise<number>): TaskLoop {
  let isStopped = false;
  let endDelay = (): void => {};

  async function runUntilStopped(): Promise<void> {
    while (!isStopped) {
      const delay = new Promise<void>(resolve => (endDelay = resolve));
      const timer = setTimeout(endDelay, await runTask());
      await delay;
      clearTimeout(timer);
    }
  }

  const completion = runUntilStopped();
  return {
    skipDelay: () => endDelay(),
    stop() {
      isStopped = true;
      endDelay();
      return completion;
    },
  };
}
